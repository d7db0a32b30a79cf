import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { loadIdentity } from './auth/identity';
import type { Database } from './db/database';
import { HOUSEKEEPING_MS, keepHouse } from './housekeeping';
import { buildApp } from './http/app';
import type { PushSender } from './notifications/push-sender';
import { sendPush } from './notifications/send-push';
import { startOutbox } from './outbox/outbox';
import type { Services } from './services';
import { createLive } from './sync/live';
import { serveWebApp } from './web/serve-web-app';

export interface ServerOptions extends Pick<
  Services,
  'mail' | 'now' | 'log' | 'publicUrl' | 'lanAddress' | 'openSignUp'
> {
  database: Database;
  push: PushSender;
  host: string;
  port: number;
  webDir: string | null;
  /** Runs before the server listens, and may add routes. */
  extend?: (app: FastifyInstance, services: Services) => Promise<void>;
}

export interface RunningServer {
  port: number;
  services: Services;
  /** Leaves the database open. */
  stop: () => Promise<void>;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { database, push, host, port, webDir, extend, ...settings } = options;
  const { db } = database;
  const { now, log } = settings;
  const identity = await loadIdentity(db);
  const live = createLive(database, log);
  const outbox = startOutbox(db, { push: (job) => sendPush(db, push, job) }, now, log);
  const services = { ...settings, db, identity, live, outbox };
  const housekeeping = setInterval(() => {
    keepHouse(db, now()).catch((error: unknown) =>
      log.warn(`Housekeeping failed: ${String(error)}`),
    );
  }, HOUSEKEEPING_MS);
  const app = await buildApp(services);

  async function stop(): Promise<void> {
    clearInterval(housekeeping);
    live.stop();
    await app.close();
    await outbox.stop();
  }

  try {
    if (webDir !== null) await serveWebApp(app, webDir);
    await extend?.(app, services);
    await app.listen({ host, port });
  } catch (error) {
    await stop();
    throw error;
  }
  return { port: (app.server.address() as AddressInfo).port, services, stop };
}
