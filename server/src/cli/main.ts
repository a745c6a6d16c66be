#!/usr/bin/env node
import { Command } from 'commander';
import { randomBytes } from 'node:crypto';
import { resolve } from 'node:path';
import { IN_MEMORY, readConfig, type Config } from '../config';
import { OperatorError } from '../operatorError';
import { version } from '../packageFiles';

const SETTINGS_HELP = `
Settings are environment variables:
  PORT, HOST               where to listen (3000, 127.0.0.1)
  DATA_DIR                 the folder for the database and media (./data), or :memory:
  DATABASE_URL             use this PostgreSQL, not the embedded database
  PUBLIC_URL, TRUST_PROXY  the address people open, and the proxy in front
  OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, OIDC_NAME
                           the sign-in provider
  S3_BUCKET, S3_ENDPOINT, S3_REGION, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY
                           keep media in an S3-compatible store
  PHOTON_URL, OSRM_URL, PLANNER_URL, PLANNER_MODEL, PLANNER_KEY
                           self-hosted place search, driving times and planner
  RATE_LIMIT_PER_MINUTE    raises every rate limit
  LOG_LEVEL                silent, error, warn (default), info or debug`;

const program = new Command('golf-scorecard-trips')
  .description('Serves the Golf Scorecard Trips web app and its API.')
  .version(version, '-v, --version')
  .option('--lan', 'serve the local network, and print a QR code for phones')
  .addHelpText('after', SETTINGS_HELP);

function settings(overrides: NodeJS.ProcessEnv = {}): Config {
  const { env } = process;
  const lan = program.opts().lan && {
    HOST: env.HOST || '0.0.0.0',
    STAND_IN_KEY: env.STAND_IN_KEY || randomBytes(12).toString('hex'),
  };
  return readConfig({ ...env, ...lan, ...overrides });
}

/** npm runs a script in the project's root, and says in INIT_CWD where it was typed. */
const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

// Each command loads its own code, so that --help and a bad setting answer at once.
program.action(async () => {
  const config = settings();
  await (await import('./serve')).serve(config, { showCode: program.opts().lan });
});

program
  .command('demo')
  .description('serve a fictional group, season and trip from a data folder of their own')
  .action(async () => {
    // Fictional people must never reach a real database, media store or provider.
    const real = Object.keys(process.env).filter((name) => /^(DATABASE_URL|S3_|OIDC_)/.test(name));
    const folder = process.env.DATA_DIR || 'data';
    const config = settings({
      ...Object.fromEntries(real.map((name) => [name, ''])),
      DATA_DIR: folder === IN_MEMORY ? folder : `${resolve(folder)}-demo`,
    });
    const [{ serve }, { seedDemo }] = await Promise.all([import('./serve'), import('../demo/seedDemo')]);
    await serve(config, { showCode: program.opts().lan, prepare: seedDemo });
  });

program
  .command('import-courses')
  .description('load course files into the database')
  .argument('<files...>')
  .action(async (files: string[]) => {
    const { importCourses } = await import('../courses/import/importCourses');
    const database = await (await import('../database/open')).openDatabase(settings());
    await importCourses(database.db, files.map(typedPath), console.log).finally(database.close);
  });

program
  .command('backup')
  .description('write the database and media to one file')
  .argument(
    '[file]',
    'where to write it',
    `golf-backup-${new Date().toISOString().slice(0, 19).replaceAll(':', '')}.tgz`,
  )
  .action(async (file: string) =>
    console.log(await (await import('../backup/backup')).backUp(settings(), typedPath(file))),
  );

program
  .command('restore')
  .description('load a backup into a database that has no accounts')
  .argument('<file>')
  .action(async (file: string) =>
    console.log(await (await import('../backup/restore')).restore(settings(), typedPath(file))),
  );

try {
  await program.parseAsync();
} catch (error) {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
