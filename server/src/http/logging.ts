import { DrizzleQueryError } from 'drizzle-orm';
import { LogController, type FastifyInstance, type FastifyRequest, type FastifyServerOptions } from 'fastify';
import type { Config } from '../config';

/** PostgreSQL's messages of this class quote the value at fault. */
const DATA_EXCEPTION = /^22[0-9A-Z]{3}$/;

/** An error without the values that it was about. Drizzle's own message lists a query's parameters. */
function describeError(thrown: Error): { type: string; message: string; code?: string; stack: string } {
  const error: NodeJS.ErrnoException = thrown instanceof DrizzleQueryError ? (thrown.cause ?? new Error()) : thrown;
  const frames = error.stack?.split('\n').filter((line) => line.startsWith('    at ')) ?? [];
  return {
    type: error.name,
    code: error.code,
    message: DATA_EXCEPTION.test(error.code ?? '') ? 'The database refused a value' : error.message,
    stack: frames.join('\n'),
    ...(error.cause instanceof Error && { cause: describeError(error.cause) }),
  };
}

/** The route's pattern stands for the address, which may hold a search, a position, an invitation or a signature. */
function describeRequest({ method, routeOptions }: FastifyRequest): { method: string; route: string | undefined } {
  return { method, route: routeOptions?.url };
}

export function loggingOptions(config: Config): FastifyServerOptions {
  return {
    logger: { level: config.LOG_LEVEL, base: null, serializers: { err: describeError, req: describeRequest } },
    logController: new LogController({ disableRequestLogging: true }),
  };
}

export function logRequests(app: FastifyInstance): void {
  if (!['info', 'debug'].includes(app.log.level)) return;
  app.addHook('onResponse', async (req, { statusCode, elapsedTime }) => {
    req.log.info({ req, status: statusCode, ms: Math.round(elapsedTime) }, 'Request');
  });
}
