// Turns the output of `expo export --platform web` into an installable app whose shell loads offline.
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

const BASE_URL = '/app';
const MAX_PRECACHED_FILE_BYTES = 20 * 1024 * 1024;

// The Content-Security-Policy allows no inline script, so the registration is a file of its own.
const HEAD_TAGS = `
  <link rel="manifest" href="${BASE_URL}/manifest.webmanifest" />
  <link rel="apple-touch-icon" href="${BASE_URL}/icons/apple-touch-icon.png" />
  <script src="${BASE_URL}/registerServiceWorker.js" defer></script>
`;

const outputDirectory = process.argv[2];
const indexPath = join(outputDirectory, 'index.html');
await writeFile(indexPath, (await readFile(indexPath, 'utf8')).replace('</head>', `${HEAD_TAGS}</head>`));

const { count, size, warnings } = await generateSW({
  globDirectory: outputDirectory,
  // Fonts are exported under assets/node_modules, which the default patterns ignore.
  globIgnores: [],
  globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico,webmanifest}'],
  maximumFileSizeToCacheInBytes: MAX_PRECACHED_FILE_BYTES,
  dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
  navigateFallback: 'index.html',
  // The scope is a plain prefix, so it also covers paths such as /apple-app-site-association.
  navigateFallbackAllowlist: [new RegExp(`^${BASE_URL}(?:[/?]|$)`)],
  swDest: join(outputDirectory, 'sw.js'),
  inlineWorkboxRuntime: true,
  cleanupOutdatedCaches: true,
  clientsClaim: true,
  skipWaiting: true,
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(`The precache manifest is incomplete: ${warnings.join('; ')}`);
console.log(`The service worker precaches ${count} files, ${(size / 2 ** 20).toFixed(1)} MB.`);
