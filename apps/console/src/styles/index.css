@import '@fontsource-variable/inter/wght.css';
@import './base.css';
@import './controls.css';
@import './operator.css';
@import './supervisor.css';
