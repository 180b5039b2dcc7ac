import { build } from 'esbuild';
import { cp, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LOGO_PATHS, LOGO_TRANSFORM } from '../mobile/src/theme/logo';
import { darkTheme, lightTheme } from '../mobile/src/theme/tokens';

const OUTPUT_DIRECTORY = join(import.meta.dirname, 'dist');

function declareVariables(prefix: string, tokens: Record<string, string | number>): string {
  return Object.entries(tokens)
    .map(([name, value]) => `--${prefix}-${name}:${typeof value === 'number' ? `${value}px` : value};`)
    .join('');
}

/** The console takes its look from the app's tokens, as CSS variables. */
function renderTokens(): string {
  const { colors, spacing, radius, typography } = lightTheme;
  const fonts = Object.entries(typography).map(([name, { fontWeight, fontSize, lineHeight }]) => [
    name,
    `${fontWeight} ${fontSize / 16}rem/${lineHeight / 16}rem 'Inter Variable',system-ui,sans-serif`,
  ]);
  const groups = { color: colors, space: spacing, radius, font: Object.fromEntries(fonts) };
  const variables = Object.entries(groups).map(([prefix, tokens]) => declareVariables(prefix, tokens));
  return `:root{${variables.join('')}}@media(prefers-color-scheme:dark){:root{${declareVariables('color', darkTheme.colors)}}}`;
}

function renderIcon(): string {
  const { appBar, onAppBar, accent } = lightTheme.colors;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-10 -10 120 120">
<rect x="-10" y="-10" width="120" height="120" rx="26" fill="${appBar}"/><g transform="${LOGO_TRANSFORM}">
<path d="${LOGO_PATHS.card}" fill="${onAppBar}"/><path d="${LOGO_PATHS.lines}" fill="${appBar}"/>
<path d="${LOGO_PATHS.dot}" fill="${accent}"/></g></svg>`;
}

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { console: 'src/main.tsx', styles: 'src/styles/index.css' },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  minify: true,
  format: 'esm',
  target: 'es2022',
  external: ['/ops/icon.svg'],
  loader: { '.woff2': 'file' },
  logLevel: 'warning',
});
await cp(join(import.meta.dirname, 'public'), OUTPUT_DIRECTORY, { recursive: true });
await writeFile(join(OUTPUT_DIRECTORY, 'tokens.css'), renderTokens());
await writeFile(join(OUTPUT_DIRECTORY, 'icon.svg'), renderIcon());
