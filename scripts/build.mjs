// Builds dist/: the server's bundle, a blank embedded database and the web app. Each is skipped while it is current.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { inRoot, run, unlessCurrent } from './support/steps.mjs';

async function bundleServer() {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(inRoot('package.json'), 'utf8'));
  rmSync(inRoot('dist/server'), { recursive: true, force: true });
  await build({
    absWorkingDir: inRoot(),
    entryPoints: { cli: 'server/src/cli/main.ts' },
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  });
}

async function makeBlankDatabase() {
  const { PGlite } = await import('@electric-sql/pglite');
  const database = await PGlite.create();
  await database.exec('checkpoint');
  const archive = await database.dumpDataDir('gzip');
  await database.close();
  mkdirSync(inRoot('dist/database'), { recursive: true });
  writeFileSync(inRoot('dist/database/blank.tgz'), Buffer.from(await archive.arrayBuffer()));
}

await unlessCurrent({
  stamp: 'dist/server/.built',
  inputs: ['package-lock.json', 'scripts/build.mjs', 'core/src', 'server/src'],
  saying: 'Building the server.',
  work: bundleServer,
});

await unlessCurrent({
  stamp: 'dist/database/.built',
  inputs: ['node_modules/@electric-sql/pglite/package.json'],
  saying: 'Preparing the embedded database.',
  work: makeBlankDatabase,
});

if (!process.argv.includes('--server-only')) {
  await unlessCurrent({
    stamp: 'dist/web/.built',
    inputs: ['package-lock.json', 'scripts/buildWeb.mjs', 'core/src', 'app'],
    saying: 'Building the web app. The first time, this takes a minute or two.',
    // Progress goes to stderr, since `npm pack` prints its result on stdout.
    work: () => run(process.execPath, ['scripts/buildWeb.mjs'], { stdio: ['ignore', 2, 2] }),
  });
}
