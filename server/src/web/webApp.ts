import path from 'node:path';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {RequestError} from '../requestError';

const CONTENT_HASH = /[0-9a-f]{8,}\./;

/** Serves the web build. Any other page address gets index.html, where the app routes it. */
export async function registerWebApp(app: FastifyInstance, webDirectory: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDirectory,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, filePath) => {
      const isImmutable = CONTENT_HASH.test(path.basename(filePath));
      reply.header(
        'cache-control',
        isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.setNotFoundHandler((request, reply) => {
    const acceptsHtml = request.headers.accept?.includes('text/html');
    if (request.method === 'GET' && acceptsHtml && !request.url.startsWith('/api/')) {
      return reply.sendFile('index.html');
    }
    throw new RequestError('not_found', `No ${request.method} route matches the URL`);
  });
}
