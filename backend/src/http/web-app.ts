import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;
const NOT_A_SCREEN = /^\/(api|_expo|assets|mailbox)(\/|\?|$)/;

/** Serves the web export. Any other page address is one of the app's own screens. */
export async function serveWebApp(app: FastifyInstance, root: string | undefined) {
  if (root) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      wildcard: false,
      globIgnore: ['**/*.br', '**/*.gz'],
      cacheControl: false,
      setHeaders: (reply, path) =>
        reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    if (!root || request.method !== 'GET' || NOT_A_SCREEN.test(request.url)) throw notFound('route');
    return reply.sendFile('index.html');
  });
}
