import { PostgresDialect } from 'kysely';
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import type { Logger } from 'pino';
import { errorCode, HostError } from '../host-error';
import { connect, PARSERS, type Database } from './database';
import { migrate } from './migrate';

const CHANNEL = 'family_chores';
const RECONNECT_MS = 1000;

/** Listens on a connection of its own, and takes a new one whenever that is lost. */
function keepListening(
  config: pg.ClientConfig,
  onMessage: (payload: string) => void,
  onGap: () => void,
): () => Promise<void> {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function listen(): Promise<void> {
    const current = new pg.Client(config);
    client = current;
    current.on('notification', ({ payload }) => onMessage(payload ?? ''));
    current.on('error', () => void current.end());
    current.once('end', () => {
      if (!isStopped) retry = setTimeout(() => void listen(), RECONNECT_MS);
    });
    try {
      await current.connect();
      await current.query(`listen ${CHANNEL}`);
      onGap();
    } catch {
      await current.end();
    }
  }

  const first = listen();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await first;
    await client.end();
  };
}

export async function openPostgres(url: string, log: Logger): Promise<Database> {
  const types = new pg.TypeOverrides();
  for (const [oid, parse] of Object.entries(PARSERS)) types.setTypeParser(Number(oid), parse);
  const config = { connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true, types };
  const pool = new pg.Pool(config);
  pool.on('error', (error) => log.warn(`A database connection was lost: ${error.message}`));
  // A connection in use reports its loss through the query too. Unheard, the event would crash us.
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = connect(new PostgresDialect({ pool }));

  try {
    await migrate(db);
  } catch (error) {
    await pool.end();
    if (error instanceof HostError) throw error;
    const cause = (error instanceof Error && error.message) || errorCode(error);
    throw new HostError(`The database at DATABASE_URL cannot be used: ${cause}`);
  }

  const sender = `${randomUUID()} `;
  let stopListening: (() => Promise<void>) | undefined;
  return {
    db,
    async broadcast(message) {
      await pool.query('select pg_notify($1, $2)', [CHANNEL, sender + message]);
    },
    onBroadcast(onMessage, onGap) {
      void stopListening?.();
      const fromOthers = (payload: string): void => {
        if (!payload.startsWith(sender)) onMessage(payload.slice(sender.length));
      };
      stopListening = keepListening(config, fromOthers, onGap);
    },
    async close() {
      await stopListening?.();
      await db.destroy();
    },
  };
}
