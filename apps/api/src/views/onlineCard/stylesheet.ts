import { DARK_COLORS, LIGHT_COLORS } from '@deckle/shared';

function declareColors(colors: typeof LIGHT_COLORS): string {
  return Object.entries(colors)
    .map(([name, color]) => `--${name}: ${color};`)
    .join(' ');
}

export const STYLESHEET = `
:root { color-scheme: light dark; ${declareColors(LIGHT_COLORS)} }
@media (prefers-color-scheme: dark) { :root { ${declareColors(DARK_COLORS)} } }
* { box-sizing: border-box; margin: 0; }
body { display: flex; flex-direction: column; align-items: center; gap: 24px; min-height: 100dvh; padding: 16px;
  background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 1rem/1.4 Inter, system-ui, "Hiragino Sans", "Noto Sans JP", sans-serif; }
main { display: grid; gap: 16px; width: 100%; max-width: 440px; }
h1 { font-size: 1.75rem; line-height: 1.25; letter-spacing: -.02em; }
a { color: var(--primary); text-decoration: none; }
a:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px; }
a:active { opacity: .7; }
.face { display: flex; flex-direction: column; justify-content: space-between; gap: 24px; min-height: min(55vw, 266px);
  padding: 24px; border-radius: 16px; background: var(--appBar); color: var(--onAppBar); }
.face, .scan { box-shadow: 0 1px 2px #08120f1f, 0 8px 24px #08120f24; }
.face p { color: var(--onAppBarMuted); }
.face .company { color: inherit; font-weight: 600; }
.face small { display: block; font-size: .875rem; color: var(--onAppBarMuted); }
.top { display: flex; justify-content: space-between; gap: 16px; }
.person::before { content: ""; display: block; width: 32px; height: 3px; margin-bottom: 12px; background: var(--accent); }
.portrait { flex: none; border-radius: 50%; }
.scan { justify-self: center; max-width: 100%; max-height: 360px; border-radius: 8px; }
.actions { display: grid; gap: 8px; }
.button { padding: 13px 16px; border-radius: 12px; background: var(--primary); color: var(--onPrimary);
  font-weight: 600; text-align: center; }
.secondary { background: var(--primarySoft); color: var(--primary); }
dl { border: 1px solid var(--border); border-radius: 16px; background: var(--surface); }
dl div { position: relative; padding: 12px 16px; }
dl div + div { border-top: 1px solid var(--border); }
dt { font-size: .75rem; font-weight: 500; color: var(--textMuted); }
dd { white-space: pre-line; }
dd a::after { content: ""; position: absolute; inset: 0; }
dd a:hover, footer a { text-decoration: underline; }
.notice { justify-items: center; margin-block: auto; text-align: center; text-wrap: balance; }
.notice::before { content: ""; width: 112px; height: 68px; margin-bottom: 8px; rotate: -8deg;
  border: 2px dashed var(--textMuted); border-radius: 8px; }
.notice h1 { font-size: 1.375rem; }
.notice p, footer { color: var(--textMuted); }
footer { font-size: .875rem; text-align: center; }
footer a { display: inline-block; padding: 13px 8px; }
@media (min-width: 600px) { body { justify-content: center; padding: 32px; } }
`;
