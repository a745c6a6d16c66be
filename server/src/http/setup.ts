import compress from '@fastify/compress';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { requireSessions } from '../accounts/sessions';
import { guardStandIn } from '../accounts/standIn';
import type { Config } from '../config';
import { documentApi } from './apiDocument';
import { handleError } from './errorHandler';
import { badInput, notFound } from './errors';
import { addSafeHeaders } from './headers';
import { loggingOptions, logRequests } from './logging';
import { limitRates } from './rateLimits';
import { serveWebApp } from './webApp';

export const MAX_BODY_BYTES = 1024 * 1024;
/** Long enough for a video on a weak signal. */
const REQUEST_TIMEOUT_MS = 20 * 60_000;
/** A reply under this fits a packet or two as it is. */
const COMPRESS_FROM_BYTES = 2048;

/** Many clients declare JSON on every request, also where they send no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') return done(null, undefined);
    void parse(request, body, (error, value) => done(error && badInput('body', 'Must be valid JSON'), value));
  });
}

/** Closing waits for every connection, and a kept-alive one whose reply ends just after would hold it up. */
function closeConnectionsAsTheyFinish(app: FastifyInstance): void {
  // Node lets go of a connection that asks for an upgrade, so nothing else would close one that gets a plain reply.
  app.addHook('onRequest', async ({ headers, socket }, reply) => {
    if (headers.upgrade) reply.header('connection', 'close').raw.once('finish', () => socket.destroySoon());
  });
  app.addHook('preClose', async () => {
    const timer = setInterval(() => app.server.closeIdleConnections(), 100).unref();
    app.server.once('close', () => clearInterval(timer));
  });
}

/** A Fastify instance with everything that is not a subject's own: guards, errors, the API document, the web app. */
export async function createHttpServer(config: Config): Promise<FastifyInstance> {
  const app = Fastify({
    ...loggingOptions(config),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY ?? false,
    frameworkErrors: handleError,
    // A first start sets up the starter courses or the demo, which a slow machine may take a while over.
    pluginTimeout: 0,
  });
  app.setValidatorCompiler(validatorCompiler);
  // A reply keeps only its schema's fields. The type provider's serialiser encodes, which zod does not compile.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(schema.parse(reply)),
  );
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => Promise.reject(notFound('route')));
  acceptEmptyJson(app);
  logRequests(app);
  closeConnectionsAsTheyFinish(app);

  guardStandIn(app, config);
  await addSafeHeaders(app, config);
  requireSessions(app);
  await limitRates(app);
  await app.register(compress, {
    threshold: COMPRESS_FROM_BYTES,
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
  await documentApi(app);
  await serveWebApp(app);

  app.get('/health', { config: { public: true }, schema: { summary: 'Whether the server is ready' } }, async () => {
    await app.db.execute(sql`select 1`);
    return { status: 'ok' };
  });
  return app;
}
