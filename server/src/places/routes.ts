import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const placeRoutes: FastifyPluginAsyncZod = async () => {};
