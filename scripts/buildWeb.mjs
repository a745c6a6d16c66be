// Exports the web app to dist/web, with its service worker. `--quick` leaves out the compressed copies.
import { execFileSync } from 'node:child_process';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const app = fileURLToPath(new URL('../app', import.meta.url));
const output = fileURLToPath(new URL('../dist/web', import.meta.url));

/** Addresses that belong to the server even when a browser opens them directly: the API's are plural, but for these. */
const SERVER_PATHS = [
  /^\/(?!settings)[a-z-]+s([/?]|$)/,
  /^\/(auth|health|leaderboard|me|media|route)([/?]|$)/,
  /^[^?]*\.\w{2,4}(\?|$)/,
];

function exportApp() {
  const expo = createRequire(`${app}/`).resolve('expo/bin/cli');
  execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', output], {
    cwd: app,
    stdio: ['ignore', 'inherit', 'inherit'],
    // The web app talks to whichever server serves it, whatever address a phone build is given.
    env: {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: '',
      // With live bindings a default import runs its module at start, not at first use, and the script is 5% larger.
      EXPO_UNSTABLE_LIVE_BINDINGS: 'false',
    },
  });
}

/** It holds the app's own files and nothing else, so no reply of the API is ever served from it. */
async function writeServiceWorker() {
  const { warnings } = await generateSW({
    swDest: path.join(output, 'sw.js'),
    globDirectory: output,
    globPatterns: ['index.html', 'manifest.webmanifest', 'icon.svg', 'icon-192.png', '_expo/**/*.{js,css}'],
    dontCacheBustURLsMatching: /^_expo\//,
    maximumFileSizeToCacheInBytes: 8_000_000,
    navigateFallback: 'index.html',
    navigateFallbackDenylist: SERVER_PATHS,
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** @param {string} file */
async function compress(file) {
  const content = await readFile(file);
  await Promise.all([
    promisify(brotliCompress)(content).then((packed) => writeFile(`${file}.br`, packed)),
    promisify(gzip)(content, { level: 9 }).then((packed) => writeFile(`${file}.gz`, packed)),
  ]);
}

exportApp();
await rm(path.join(output, 'metadata.json'));
await writeServiceWorker();
if (!process.argv.includes('--quick')) {
  const texts = (await readdir(output, { recursive: true })).filter((file) =>
    /\.(js|css|html|svg|webmanifest)$/.test(file),
  );
  await Promise.all(texts.map((file) => compress(path.join(output, file))));
}
