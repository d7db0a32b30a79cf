import { seenWork } from '@family-chores/core';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { addMember, assign, startHome, taskTitled, type Person } from './people';
import { startTestServer, type TestServerOptions } from './test-server';

export async function server(options?: TestServerOptions) {
  const started = await startTestServer(options);
  onTestFinished(started.stop);
  return started;
}

/** Sam and Alex are the parents, and Leo and Maya the children. */
export async function home(options?: TestServerOptions) {
  const started = await server(options);
  const sam = await startHome(started, 'Sam');
  const alex = await addMember(started, sam, 'Alex', 'parent');
  const leo = await addMember(started, sam, 'Leo', 'child');
  const maya = await addMember(started, sam, 'Maya', 'child');
  (await started.pushes()).length = 0;
  return { server: started, sam, alex, leo, maya };
}

export async function finished(parent: Person, title: string, child: Person, rewardMinor = 0) {
  const { id } = await assign(parent, title, child, rewardMinor);
  await child.send('task.finish', { taskId: id, doerId: child.memberId });
  return taskTitled(parent, title);
}

export async function approved(parent: Person, title: string, child: Person, rewardMinor = 0) {
  await parent.send('task.approve', seenWork(await finished(parent, title, child, rewardMinor)));
  return taskTitled(parent, title);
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
