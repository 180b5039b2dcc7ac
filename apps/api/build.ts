import { build, type Plugin } from 'esbuild';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = join(import.meta.dirname, 'dist');

/** Leaves packages in node_modules, except what Node cannot import as written: the shared TypeScript source and JSON. */
const externalPackages: Plugin = {
  name: 'external-packages',
  setup({ onResolve }) {
    onResolve({ filter: /^[^./]/ }, ({ path }) =>
      path === '@deckle/shared' || path.endsWith('.json') ? undefined : { external: true },
    );
  },
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  absWorkingDir: import.meta.dirname,
  entryPoints: [
    './src/index.ts',
    './src/worker.ts',
    './src/cli.ts',
    // Worker threads, which the bundles look for in their own directory.
    './src/pipeline/image/heicWorker.js',
    './src/runtime/watchdogWorker.ts',
  ],
  entryNames: '[name]',
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  plugins: [externalPackages],
  logLevel: 'warning',
});
