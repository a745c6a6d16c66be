// Runs the server and Expo's bundler, both reloading on a change. Arguments go to `expo start`.
import { randomBytes } from 'node:crypto';
import { createRequire } from 'node:module';
import { EXPO_QUIET, inRoot, install, node } from './support/steps.mjs';

const BUNDLER_PORT = '8081';
const args = process.argv.slice(2);
const port = process.env.PORT || '3000';

/** A phone or an emulator is another machine, so the server opens to the network behind a key that the app is given. */
async function forPhones() {
  const { tsImport } = await import('tsx/esm/api');
  const { webAddresses } = await tsImport('../server/src/cli/addresses.ts', import.meta.url);
  const HOST = process.env.HOST || '0.0.0.0';
  const key = process.env.STAND_IN_KEY || randomBytes(12).toString('hex');
  return {
    HOST,
    STAND_IN_KEY: key,
    EXPO_PUBLIC_STAND_IN_KEY: key,
    EXPO_PUBLIC_SERVER_URL: webAddresses(HOST, port)[0],
  };
}

install();
const onPhone = args.some((arg) => ['--android', '--ios', '--lan'].includes(arg));
const env = {
  DEV_ORIGIN: `http://localhost:${BUNDLER_PORT}`,
  ...(onPhone ? await forPhones() : { EXPO_PUBLIC_SERVER_URL: `http://127.0.0.1:${port}` }),
  ...process.env,
};

const { resolve } = createRequire(inRoot('app/package.json'));
const bundler = [resolve('expo/bin/cli'), 'start', '--port', BUNDLER_PORT, ...args];
process.exit(
  await Promise.race([
    node([resolve('tsx/cli'), 'watch', '--clear-screen=false', 'server/src/cli/main.ts'], {
      env,
      stdio: ['ignore', 1, 2],
    }),
    node(bundler, { env: { ...EXPO_QUIET, ...env }, cwd: inRoot('app') }),
  ]),
);
