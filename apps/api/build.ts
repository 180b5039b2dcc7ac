import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { dependencies } from './package.json';

const OUTPUT_DIRECTORY = join(import.meta.dirname, 'dist');

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: [
    'src/index.ts',
    'src/worker.ts',
    'src/cli.ts',
    // Worker threads, which the bundles look for in their own directory.
    'src/pipeline/image/heicWorker.js',
    'src/runtime/watchdogWorker.ts',
  ],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The shared package is TypeScript source, so it is inlined.
  external: Object.keys(dependencies).filter((name) => name !== '@deckle/shared'),
  logLevel: 'warning',
});
