import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../refusal';

const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\./;

/** Serves the app's web export. Any other page gets the app, whose router knows the address. */
export async function serveWebApp(app: FastifyInstance, webDir: string | undefined): Promise<void> {
  if (webDir) {
    await app.register(fastifyStatic, {
      root: webDir,
      preCompressed: true,
      cacheControl: false,
      setHeaders: (reply, path) => {
        reply.header(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    const isPage =
      ['GET', 'HEAD'].includes(request.method) && !/^\/api\/|^[^?]*\.\w+(\?|$)/.test(request.url);
    if (!webDir || !isPage) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
