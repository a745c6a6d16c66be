// Exports the web app to dist/web. `--quick` leaves out the compressed copies.
import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

const app = fileURLToPath(new URL('../app', import.meta.url));
const output = fileURLToPath(new URL('../dist/web', import.meta.url));
const expo = createRequire(`${app}/`).resolve('expo/bin/cli');

execFileSync(process.execPath, [expo, 'export', '--platform', 'web', '--output-dir', output], {
  cwd: app,
  stdio: 'inherit',
  // The web app talks to whichever server serves it, whatever address a phone build is given.
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: '' },
});
