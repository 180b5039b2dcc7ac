import { build } from 'esbuild';
import { cp } from 'node:fs/promises';

await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: { console: 'src/main.tsx' },
  outdir: 'dist',
  bundle: true,
  minify: true,
  format: 'esm',
  target: 'es2022',
  jsx: 'automatic',
  loader: { '.ttf': 'file', '.woff2': 'file' },
  logLevel: 'warning',
});
await cp(new URL('public', import.meta.url), new URL('dist', import.meta.url), { recursive: true });
