import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { startFamily } from './people';
import { startTestServer, type TestServerOptions } from './test-server';

export async function server(options?: TestServerOptions) {
  const started = await startTestServer(options);
  onTestFinished(started.stop);
  return started;
}

export async function home(options?: TestServerOptions) {
  const started = await server(options);
  return { server: started, ...(await startFamily(started)) };
}

/** Opens the live socket, and waits for its first message or its end. */
export async function listen({ url }: { url: string }, { token }: { token: string }) {
  const socket = new WebSocket(`${url}/api/live`, {
    headers: { authorization: `Bearer ${token}` },
  });
  const versions: number[] = [];
  socket.on('message', (data: Buffer) => versions.push(JSON.parse(data.toString()).version));
  await Promise.race([once(socket, 'message'), once(socket, 'close')]);
  return { versions, isClosed: () => socket.readyState === WebSocket.CLOSED };
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'family-chores-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}
