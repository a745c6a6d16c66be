import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const statisticsRoutes: FastifyPluginAsyncZod = async () => {};
