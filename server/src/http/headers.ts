import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

const SELF = "'self'";
/** Photos waiting to be sent and shared images are drawn from the browser's own memory. */
const SELF_OR_MADE_HERE = [SELF, 'blob:', 'data:'];

/** Security headers on every reply. No reply may be cached unless its route says so. */
export async function addSafeHeaders(app: FastifyInstance, { PUBLIC_URL, DEV_ORIGIN }: Config): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // react-native-web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: SELF_OR_MADE_HERE,
        mediaSrc: SELF_OR_MADE_HERE,
        connectSrc: SELF_OR_MADE_HERE,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: PUBLIC_URL?.startsWith('https:') ? { includeSubDomains: false } : false,
    crossOriginResourcePolicy: { policy: DEV_ORIGIN ? 'cross-origin' : 'same-origin' },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));

  if (DEV_ORIGIN) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(import('@fastify/cors'), { origin: DEV_ORIGIN, methods });
  }
}
