// What the scripts share. It runs before anything is installed, so it uses Node alone.
import { spawn, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const EXPO_QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Files that no build reads. */
const NOT_INPUT = /^(node_modules|dist|testing|ios|android|\..*|expo-env\.d\.ts)$|\.test\.tsx?$/;

/** @param {string[]} parts */
export const inRoot = (...parts) => path.resolve(root, ...parts);

/**
 * Runs a program to its end, and throws if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnSyncOptions} [options]
 */
export function run(program, args, options) {
  const { status, error } = spawnSync(program, args, { cwd: root, stdio: 'inherit', ...options });
  if (status !== 0) throw error ?? new Error(`${path.basename(program)} ${args.join(' ')} failed`);
}

/**
 * Starts Node on a script and passes stop signals on to it. Resolves to its exit code.
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<number>}
 */
export function node(args, options) {
  const child = spawn(process.execPath, args, { cwd: root, stdio: 'inherit', ...options });
  const passOn = () => child.kill();
  process.on('SIGINT', passOn).on('SIGTERM', passOn).on('exit', passOn);
  return new Promise((resolve) =>
    child.on('exit', (code) => {
      process.off('SIGINT', passOn).off('SIGTERM', passOn).off('exit', passOn);
      resolve(code ?? 1);
    }),
  );
}

/**
 * @param {string} entry
 * @returns {string[]}
 */
function inputFiles(entry) {
  if (!statSync(inRoot(entry)).isDirectory()) return [entry];
  const names = readdirSync(inRoot(entry)).filter((name) => !NOT_INPUT.test(name));
  return names.sort().flatMap((name) => inputFiles(`${entry}/${name}`));
}

/**
 * Does the work unless its inputs are as they were when it last finished.
 * @param {{ stamp: string, inputs: string[], saying: string, work: () => unknown }} step
 */
export async function unlessCurrent({ stamp, inputs, saying, work }) {
  function digest() {
    const hash = createHash('sha256');
    for (const file of inputs.flatMap(inputFiles)) hash.update(file).update(readFileSync(inRoot(file)));
    return hash.digest('hex');
  }
  const before = digest();
  if (existsSync(inRoot(stamp)) && readFileSync(inRoot(stamp), 'utf8') === before) return;
  console.error(saying);
  rmSync(inRoot(stamp), { force: true });
  await work();
  mkdirSync(path.dirname(inRoot(stamp)), { recursive: true });
  writeFileSync(inRoot(stamp), before);
}

/** Installs the packages, unless npm's own record of the last install is newer than the lock file. */
export function install() {
  const record = statSync(inRoot('node_modules/.package-lock.json'), { throwIfNoEntry: false });
  if (record && record.mtimeMs >= statSync(inRoot('package-lock.json')).mtimeMs) return;
  console.error('Installing packages. The first time, this takes a few minutes.');
  // No package needs its install script, and Bugsnag's would download a program.
  const args = ['ci', '--include=dev', '--ignore-scripts', '--no-audit', '--no-fund', '--loglevel=error'];
  run('npm', args, { shell: process.platform === 'win32' });
}
