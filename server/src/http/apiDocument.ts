import swagger from '@fastify/swagger';
import { errorReply } from '@golf/core/schemas/common';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../packageFiles';

/** Serves /openapi.json, made from the schemas of the routes that are added after this. */
export async function documentApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Golf Scorecard Trips', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, ...route }) {
      const security = route.route.config?.public ? [] : [{ session: [] }];
      const response = { ...(schema?.response as object), default: errorReply.describe('A refusal or a failure') };
      return jsonSchemaTransform({ ...route, schema: { ...schema, security, response } });
    },
  });
  // The routes never change once the server listens, and nor does the text.
  let text: string | undefined;
  app.get('/openapi.json', { config: { public: true }, schema: { summary: 'This document' } }, (_request, reply) =>
    reply.type('application/json').send((text ??= JSON.stringify(app.swagger()))),
  );
}
