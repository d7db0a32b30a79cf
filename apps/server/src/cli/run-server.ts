import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { pino } from 'pino';
import { renderANSI } from 'uqr';
import type { Database } from '../db/database';
import { errorCode, HostError } from '../host-error';
import { recordingPushSender } from '../notifications/push-sender';
import { startServer, type RunningServer, type ServerOptions } from '../start-server';
import { lanAddress } from './address';
import type { Settings } from './settings';

export const log = pino({ base: null }, pino.destination({ dest: 2, sync: true }));

/** The build puts the web app beside the command. */
const WEB_DIR = fileURLToPath(new URL('web', import.meta.url));

function explain(error: unknown, { host, port }: Settings): unknown {
  const lines: Record<string, string> = {
    EADDRINUSE: `Port ${port} is in use. Stop what is using it, or choose another --port.`,
    EACCES: `This user may not listen on port ${port}. Choose a --port above 1023.`,
    EADDRNOTAVAIL: `${host} is not an address of this machine. Check --host.`,
    ENOTFOUND: `${host} is not an address of this machine. Check --host.`,
    EAI_AGAIN: `${host} is not an address of this machine. Check --host.`,
  };
  const line = lines[errorCode(error)];
  return line === undefined ? error : new HostError(line);
}

/** Serves until a signal comes, and then closes the server and the database in order. */
export async function runServer(
  settings: Settings,
  database: Database,
  parts: Pick<ServerOptions, 'mail' | 'extend'>,
): Promise<RunningServer> {
  const { host, port, openSignUp, publicUrl = null } = settings;
  const server = await startServer({
    ...parts,
    database,
    host,
    port,
    openSignUp,
    publicUrl,
    log,
    push: recordingPushSender(),
    now: Date.now,
    lanAddress: () => lanAddress(host),
    webDir: existsSync(WEB_DIR) ? WEB_DIR : null,
  }).catch(async (error: unknown) => {
    await database.close();
    throw explain(error, settings);
  });

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => void (stopping ??= server.stop().then(database.close)));
  }
  return server;
}

export function printLink(label: string, url: string): void {
  console.log(`\n${label}\n\n  ${url}\n\n${renderANSI(url, { border: 2 })}\n`);
}
