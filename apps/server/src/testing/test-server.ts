import { pino } from 'pino';
import type { Database } from '../db/database';
import type { MailSender } from '../mail/mail-sender';
import { recordingPushSender, type Push } from '../notifications/push-sender';
import type { Services } from '../services';
import { startServer, type ServerOptions } from '../start-server';
import { openTestDatabase } from './test-database';

export interface TestServer {
  url: string;
  port: number;
  database: Database;
  services: Services;
  /** The latest sign-in code sent to an address. */
  codeFor: (email: string) => string;
  /** Every push so far, once the outbox has caught up. */
  pushes: () => Promise<Push[]>;
  advanceClock: (delayMs: number) => void;
  /** What the server has logged as a warning or worse. */
  logged: string[];
  /** Stops serving and keeps the database, until `resume` serves it on the same port. */
  pause: () => Promise<void>;
  resume: () => Promise<void>;
  stop: () => Promise<void>;
}

export type TestServerOptions = Partial<Omit<ServerOptions, 'host'>> & {
  delivery?: MailSender['delivery'];
};

/** The real server on loopback, with a throwaway database and a clock that can be moved on. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const { delivery = 'terminal', now = Date.now, ...overrides } = options;
  const database = options.database ?? (await openTestDatabase());
  const codes = new Map<string, string>();
  const push = recordingPushSender();
  const logged: string[] = [];
  let advancedMs = 0;

  const settings: ServerOptions = {
    database,
    push,
    mail: {
      delivery,
      sendSignInCode: (email, code) => Promise.resolve(void codes.set(email, code)),
    },
    now: () => now() + advancedMs,
    log: pino({ level: 'warn' }, { write: (line) => logged.push(line) }),
    host: '127.0.0.1',
    port: 0,
    publicUrl: null,
    lanAddress: () => null,
    openSignUp: false,
    webDir: null,
    ...overrides,
  };
  let running = await startServer(settings);
  const { port } = running;

  return {
    url: `http://127.0.0.1:${port}`,
    port,
    database,
    logged,
    get services() {
      return running.services;
    },
    codeFor(email) {
      const code = codes.get(email);
      if (code === undefined) throw new Error(`No code was sent to ${email}`);
      return code;
    },
    async pushes() {
      await running.services.outbox.drain();
      return push.sent;
    },
    advanceClock(delayMs) {
      advancedMs += delayMs;
    },
    pause: () => running.stop(),
    async resume() {
      running = await startServer({ ...settings, port });
    },
    async stop() {
      await running.stop();
      if (!options.database) await database.close();
    },
  };
}
