:root {
  color-scheme: light dark;
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--color-background);
  color: var(--color-text);
  font: var(--font-body);
}

h1 {
  font: var(--font-title);
  letter-spacing: -0.3px;
}

h2 {
  font: var(--font-heading);
}

h3 {
  font: var(--font-label);
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.muted {
  color: var(--color-textMuted);
  font: var(--font-small);
}

.caption {
  color: var(--color-textMuted);
  font: var(--font-caption);
}

.warning {
  color: var(--color-accentText);
}

.app-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-sm) var(--space-lg);
  background: var(--color-appBar);
  color: var(--color-onAppBar);
}

.app-name {
  flex: 1;
  font: var(--font-heading);
  white-space: nowrap;
}

.app-name::before {
  content: '';
  display: inline-block;
  width: 44px;
  height: 44px;
  margin-right: var(--space-sm);
  background: url('/ops/icon.svg');
  vertical-align: middle;
}

.app-bar-account {
  padding-inline: var(--space-sm);
  color: var(--color-onAppBarMuted);
  font: var(--font-small);
  overflow-wrap: anywhere;
}

@media (max-width: 700px) {
  .app-bar-account {
    display: none;
  }

  .app-bar {
    gap: 0;
  }

  .app-name {
    font: var(--font-label);
  }
}

.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  max-width: 1128px;
  margin-inline: auto;
  padding: clamp(var(--space-md), 2vw, var(--space-xl));
}

.page-narrow {
  max-width: 488px;
  padding-top: 10vh;
}

.panel {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: clamp(var(--space-lg), 2vw, var(--space-xl));
  border: 1px solid var(--color-border);
  border-radius: var(--radius-lg);
  background: var(--color-surface);
}

.banner {
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-md);
  font: var(--font-label);
}

.tone-notice {
  background: var(--color-accentSoft);
  color: var(--color-accentText);
}

.tone-danger {
  background: var(--color-dangerSoft);
  color: var(--color-danger);
}

.state-panel {
  align-items: center;
  justify-content: center;
  min-height: 60vh;
  text-align: center;
}

.drawn-card {
  fill: var(--color-surfaceMuted);
  stroke: var(--color-border);
}

.drawn-crop {
  fill: var(--color-accentSoft);
  stroke: var(--color-accent);
  stroke-width: 2;
}

.drawn-lines {
  opacity: 0.35;
  stroke: var(--color-inputBorder);
  stroke-linecap: round;
  stroke-width: 6;
}

.drawn-lines-cropped {
  opacity: 1;
  stroke: var(--color-primary);
}
