import fastifyStatic from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { requireSessions } from '../accounts/sessions';
import { packageFile } from '../packageFiles';
import type { Config } from '../config';
import { handleError } from './errorHandler';
import { notFound } from './errors';
import { limitRates } from './rateLimits';

/** A Fastify instance with everything that is not a subject's own: guards, errors, the API document, the web app. */
export async function createHttpServer(config: Config): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: config.LOG_LEVEL } });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  requireSessions(app);
  await limitRates(app);
  await app.register(swagger, { openapi: {}, transform: jsonSchemaTransform });
  await app.register(fastifyStatic, { root: packageFile('dist/web'), serve: false, preCompressed: true });

  const open = { config: { public: true } };
  app.get('/health', open, async () => ({ status: 'ok' }));
  app.get('/openapi.json', open, async () => app.swagger());
  app.get('/*', { ...open, schema: { hide: true } }, async (request, reply) => {
    const path = (request.params as { '*': string })['*'];
    if (path.includes('.')) return reply.sendFile(path);
    if (request.headers.accept?.includes('text/html')) return reply.sendFile('index.html');
    throw notFound('route');
  });
  return app;
}
