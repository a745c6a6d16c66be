// Installs and builds whatever is out of date, then runs the command with this script's arguments.
import { pathToFileURL } from 'node:url';
import { inRoot, install, run } from './support/steps.mjs';

const NEED_NO_WEB_APP = ['import-courses', 'backup', 'restore', 'help', '--help', '-h', '--version', '-v'];
const serverOnly = NEED_NO_WEB_APP.includes(process.argv[2] ?? '');

try {
  install();
  run(process.execPath, ['scripts/build.mjs', ...(serverOnly ? ['--server-only'] : [])]);
} catch (error) {
  console.error(/** @type {Error} */ (error).message);
  process.exit(1);
}

await import(pathToFileURL(inRoot('dist/server/cli.js')).href);
