import type { FastifyInstance } from 'fastify';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { renderUnicodeCompact } from 'uqr';
import { isLoopback, isOpenToAnyone } from '../accounts/standIn';
import { createApp } from '../app';
import type { Config } from '../config';
import { OperatorError } from '../operatorError';
import { webAddresses } from './addresses';

/** How long requests under way get to finish once the server is told to stop. */
const DRAIN_MS = 8000;
const NPM_LAUNCHES = ['start', 'demo', 'phone', 'npx'];

const NEEDS_HTTPS = `Over plain http, a phone's browser withholds location (distances, activity tracking), the share sheet,
installing to the home screen and reopening with no signal. Scoring, trips and photos all work.`;

interface ServeOptions {
  showCode?: boolean;
  /** Runs before the server listens. */
  prepare?: (app: FastifyInstance) => Promise<void>;
}

/** Tries the address first, so that a busy port is reported at once and before any data is touched. */
async function checkAddress({ HOST, PORT }: Config): Promise<void> {
  const probe = createServer((socket) => socket.destroy());
  await once(probe.listen(PORT, HOST), 'listening').catch(({ code }: NodeJS.ErrnoException) => {
    if (code === 'EADDRINUSE')
      throw new OperatorError(`Port ${PORT} is in use. Stop what has it, or set another PORT.`);
    if (code === 'EACCES') throw new OperatorError(`This user may not listen on port ${PORT}. Set a PORT above 1023.`);
    throw new OperatorError(`HOST must be an address of this machine, and ${HOST} is not (${code})`);
  });
  await once(probe.close(), 'close');
}

function stopOnSignal(app: FastifyInstance): void {
  let stopping = false;
  async function stop(): Promise<void> {
    // Ctrl+C arrives twice under npm: from the terminal, and passed on.
    if (stopping) return;
    stopping = true;
    setTimeout(() => {
      app.server.closeAllConnections();
      app.hub.sockets.forEach((own) => own.forEach((socket) => socket.terminate()));
    }, DRAIN_MS);
    await app.close();
    process.exit(0);
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stop);

  // npm passes a stop signal only to the shell that it started us with, which then ends and leaves us running.
  const parent = process.ppid;
  if (NPM_LAUNCHES.includes(process.env.npm_lifecycle_event ?? '')) {
    setInterval(() => process.ppid === parent || stop(), 200).unref();
  }
}

function announce(config: Config, port: number, showCode: boolean): void {
  const key = config.OIDC_ISSUER ? undefined : config.STAND_IN_KEY;
  const addresses = config.PUBLIC_URL ? [config.PUBLIC_URL] : webAddresses(config.HOST, port);
  // The key is printed only when asked for, since a service's output ends up in logs.
  const [link, ...others] = addresses.map((address) => (showCode && key ? `${address}/#key=${key}` : address));
  if (showCode) console.log(`\n${renderUnicodeCompact(link!, { border: 2 })}\n`);
  const behindProxy = config.PUBLIC_URL ? ` (listening on ${webAddresses(config.HOST, port)[0]})` : '';
  console.log(`Golf Scorecard Trips is at ${link}${behindProxy}`);
  others.forEach((other) => console.log(`                 and at ${other}`));
  if (isOpenToAnyone(config)) console.log('It answers this machine only. To try it on a phone, start it with --lan.');
  if (showCode && key) console.log(`Key: ${key}. Whoever has it can sign in as anyone, so share it with care.`);
  if (showCode && link!.startsWith('http:')) console.log(NEEDS_HTTPS);
}

export async function serve(config: Config, { showCode = false, prepare }: ServeOptions): Promise<void> {
  if (isOpenToAnyone(config) && !isLoopback(config.HOST)) {
    throw new OperatorError(`HOST=${config.HOST} would let anyone sign in as anyone. Set OIDC_ISSUER, or use --lan.`);
  }
  await checkAddress(config);
  const app = await createApp(config);
  stopOnSignal(app);
  await app.ready();
  // Nobody can reach the server yet, so its own calls need no key.
  const { STAND_IN_KEY } = config;
  config.STAND_IN_KEY = undefined;
  await prepare?.(app);
  config.STAND_IN_KEY = STAND_IN_KEY;
  await app.listen({ host: config.HOST, port: config.PORT });
  announce(config, (app.server.address() as AddressInfo).port, showCode);
}
