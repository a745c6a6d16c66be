import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const plannerRoutes: FastifyPluginAsyncZod = async () => {};
