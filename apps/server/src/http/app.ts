import { LIMITS, PROTOCOL } from '@family-chores/core';
import { refusal } from '@family-chores/core/schemas';
import cookie from '@fastify/cookie';
import swagger from '@fastify/swagger';
import websocket from '@fastify/websocket';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  jsonSchemaTransformObject,
  validatorCompiler,
  type FastifyPluginCallbackZod,
} from 'fastify-type-provider-zod';
import { sql } from 'kysely';
import { z } from 'zod';
import { accountRoutes } from '../auth/account-routes';
import { signInRoutes } from '../auth/sign-in-routes';
import { historyRoutes } from '../history/routes';
import { householdRoutes } from '../households/routes';
import { inviteRoutes } from '../invites/routes';
import type { Services } from '../services';
import { syncRoutes } from '../sync/routes';
import { sendError } from './errors';
import { checkOrigin } from './origin';

const errorReply = z.object({ error: refusal, message: z.string() }).meta({ id: 'Error' });

const api: FastifyPluginCallbackZod<Services> = (app, services, done) => {
  app.addHook('onRoute', (route) => {
    Object.assign(route.schema?.response ?? {}, { default: errorReply });
  });
  app.addHook('onRequest', (request, reply, next) => {
    reply.header('cache-control', 'no-store');
    checkOrigin(request, services);
    next();
  });

  const health = z.object({ status: z.literal('ok'), protocol: z.int() });
  app.get('/health', { schema: { response: { 200: health } } }, async () => {
    await sql`select 1`.execute(services.db);
    return { status: 'ok', protocol: PROTOCOL } as const;
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());

  signInRoutes(app, services);
  accountRoutes(app, services);
  householdRoutes(app, services);
  inviteRoutes(app, services);
  syncRoutes(app, services);
  historyRoutes(app, services);
  done();
};

export async function buildApp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: services.log.child({}, { level: 'warn' }) as FastifyBaseLogger,
    bodyLimit: LIMITS.requestBytes,
    forceCloseConnections: true,
  });
  app.setValidatorCompiler(validatorCompiler);
  // Replies are checked by their types. Their schemas are there for the OpenAPI document.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
  app.setErrorHandler(sendError);
  app.addHook('onRequest', (_request, reply, next) => {
    reply.headers({
      'referrer-policy': 'same-origin',
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
    });
    next();
  });

  await app.register(cookie);
  await app.register(websocket, { options: { maxPayload: 1024 } });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Family Chores', version: String(PROTOCOL) },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }, {}],
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  await app.register((scope, _options, done) => api(scope, services, done), { prefix: '/api' });
  return app;
}
