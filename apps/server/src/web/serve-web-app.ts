import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refused } from '../http/refused';

/** Expo names these files after their contents. */
const NEVER_CHANGES = /^\/(_expo\/static|assets)\//;

const NOT_A_SCREEN = /^\/api(\/|$)|\.\w+$/;

export async function serveWebApp(app: FastifyInstance, webDir: string): Promise<void> {
  await app.register(async (web) => {
    web.addHook('onSend', async (request, reply) => {
      const isForGood = reply.statusCode === 200 && NEVER_CHANGES.test(request.url);
      reply.header('cache-control', isForGood ? 'public, max-age=31536000, immutable' : 'no-cache');
    });
    await web.register(fastifyStatic, { root: webDir, preCompressed: true, cacheControl: false });

    // Every screen's address is the same page, which then finds its way.
    web.setNotFoundHandler((request, reply) => {
      const [path = ''] = request.url.split('?');
      const isRead = request.method === 'GET' || request.method === 'HEAD';
      if (!isRead || NOT_A_SCREEN.test(path)) throw new Refused('not_found');
      return reply.sendFile('index.html');
    });
  });
}
