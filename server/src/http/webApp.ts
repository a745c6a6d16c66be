import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { extname } from 'node:path';
import { packageFile } from '../packageFiles';
import { notFound } from './errors';

/** The bundler puts a hash of the content in these files' names, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** The API's paths are plural and the web app's singular, which tells them apart when no browser is asking. */
function wantsPage({ headers, server }: FastifyRequest, path: string): boolean {
  const subject = path.split('/')[0];
  if (path === '' || headers.accept?.includes('text/html')) return true;
  return /^[a-z]+$/.test(subject ?? '') && server.hasRoute({ method: 'GET', url: `/${subject}s` });
}

/** Serves dist/web, from the compressed copies that the build made. Any screen's address gets the app's one page. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: packageFile('dist/web'),
    serve: false,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
  });

  const options = { config: { public: true }, schema: { hide: true }, compress: false } as const;
  app.get<{ Params: { '*': string } }>('/*', options, (request, reply) => {
    const path = request.params['*'];
    const file = extname(path) ? path : wantsPage(request, path) && 'index.html';
    if (!file) throw notFound('route');
    return reply
      .header('cache-control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
      .header('vary', 'accept-encoding')
      .sendFile(file);
  });
}
