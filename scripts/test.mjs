// Runs every suite and ends with one line of totals. What cannot run here is named; in CI that is a failure.
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { providePostgres } from './support/postgres.mjs';
import { inRoot, install, node, run } from './support/steps.mjs';

const totals = { passed: 0, failed: 0, skipped: 0 };
/** @type {string[]} */
const notes = [];
const reports = mkdtempSync(path.join(tmpdir(), 'golf-reports-'));
const report = path.join(reports, 'report.json');
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
process.on('exit', () => rmSync(reports, { recursive: true }));

/** @param {string[]} names */
function findProgram(...names) {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  return folders.flatMap((folder) => names.map((name) => path.join(folder, name))).find(existsSync);
}

/**
 * @param {string | undefined} found
 * @param {string} otherwise
 */
function need(found, otherwise) {
  if (!found) notes.push(`${process.env.CI ? 'Failed' : 'Skipped'}: ${otherwise}`);
  if (!found && process.env.CI) totals.failed++;
  return found;
}

/**
 * @param {string} title
 * @param {string[]} args
 * @param {{ cwd?: string, env?: NodeJS.ProcessEnv }} options
 */
async function suite(title, args, { cwd = inRoot(), env }) {
  console.log(`\n== ${title}`);
  rmSync(report, { force: true });
  const code = await node(args, { cwd, env: { ...process.env, ...env } });
  // Vitest and Jest write one shape of report, and Playwright another.
  const { stats, ...counts } = existsSync(report) ? JSON.parse(readFileSync(report, 'utf8')) : {};
  totals.passed += stats?.expected ?? counts.numPassedTests ?? 0;
  totals.skipped += stats?.skipped ?? counts.numPendingTests ?? 0;
  // A suite can fail outside any test, as when a file does not load.
  totals.failed += Math.max(stats?.unexpected ?? counts.numFailedTests ?? 0, Number(code !== 0));
  if (code !== 0) notes.push(`Failed: ${title}`);
}

install();
run(process.execPath, ['scripts/build.mjs']);

const postgres = need(await providePostgres(), 'the tests on PostgreSQL. Install it, or set TEST_DATABASE_URL.');
const browser = need(
  process.env.CHROMIUM_PATH ?? findProgram('chromium', 'chromium-browser', 'google-chrome'),
  'the browser tests. Install Chromium, or set CHROMIUM_PATH.',
);
const TEST_WEED = process.env.TEST_WEED ?? findProgram('weed');
if (!TEST_WEED) notes.push('Skipped: the S3 tests. Install SeaweedFS, or set TEST_WEED.');

const vitest = [
  'node_modules/vitest/vitest.mjs',
  'run',
  '--reporter=default',
  '--reporter=json',
  `--outputFile=${report}`,
];
await suite('Rules, sync and the server on PGlite', vitest, { env: { TEST_DATABASE_URL: undefined, TEST_WEED } });
if (postgres) {
  const env = { TEST_DATABASE_URL: postgres, TEST_WEED };
  await suite('The server on PostgreSQL', [...vitest, '--project=server'], { env });
}

const jest = [inRoot('node_modules/jest/bin/jest.js'), '--json', `--outputFile=${report}`];
await suite('The app, as iOS and as Android', jest, { cwd: inRoot('app') });

if (browser) {
  const env = { CHROMIUM_PATH: browser, TEST_DATABASE_URL: postgres, PLAYWRIGHT_JSON_OUTPUT_FILE: report };
  await suite('The web app in Chromium', ['node_modules/@playwright/test/cli.js', 'test', '--reporter=list,json'], {
    env,
  });
}

console.log(['', ...notes].join('\n'));
console.log(`${totals.passed} passed, ${totals.failed} failed${totals.skipped ? `, ${totals.skipped} skipped` : ''}`);
process.exit(Number(totals.failed > 0));
