import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const friendRoutes: FastifyPluginAsyncZod = async () => {};
