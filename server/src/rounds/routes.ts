import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const roundRoutes: FastifyPluginAsyncZod = async () => {};
