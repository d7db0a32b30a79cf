import { createHash, randomBytes, randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, realpath, rename, rm, symlink } from 'node:fs/promises';
import { connect, createServer, type Server, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { setTimeout as pause } from 'node:timers/promises';
import { errorCode, HostError } from '../host-error';

/**
 * Whoever wants a folder listens on a socket of their own inside it, and then looks for others.
 * Of any two, at least one finds the other, and withdraws. A socket dies with its process, so a
 * crash leaves no lock behind. Only the owner can reach it, so it also carries subcommands.
 */
export interface FolderLock {
  answerWith: (answer: (question: string) => Promise<string>) => void;
  release: () => Promise<void>;
}

const TRIES = 12;
const isWindows = process.platform === 'win32';

/** A socket's path may have about 100 bytes, so the folder is reached through a short link. */
async function inLockFolder<Value>(
  dataDir: string,
  work: (path: string) => Promise<Value>,
): Promise<Value> {
  await mkdir(join(dataDir, 'lock'), { recursive: true, mode: 0o700 });
  const folder = await realpath(join(dataDir, 'lock'));
  if (isWindows) return work(`\\\\.\\pipe\\${createHash('sha256').update(folder).digest('hex')}`);
  const scratch = await mkdtemp(join(tmpdir(), 'fc-'));
  try {
    await symlink(folder, join(scratch, 'l'));
    return await work(join(scratch, 'l'));
  } finally {
    await rm(scratch, { recursive: true });
  }
}

/** A connection to some other process in the folder. Sockets of the dead are cleared away. */
async function findOther(path: string, ownName?: string): Promise<Socket | null> {
  const names = isWindows ? [''] : (await readdir(path)).filter((name) => name.endsWith('.sock'));
  for (const name of names.filter((each) => each !== ownName)) {
    const socket = connect(join(path, name));
    try {
      await once(socket, 'connect');
      return socket;
    } catch (error) {
      if (!['ECONNREFUSED', 'ECONNRESET', 'ENOENT'].includes(errorCode(error))) throw error;
      if (!isWindows) await rm(join(path, name), { force: true });
    }
  }
  return null;
}

async function claim(server: Server, path: string, name: string): Promise<boolean> {
  // Windows lets only one process listen on a pipe, which is all that a lock needs.
  if (isWindows)
    return once(server.listen(path), 'listening').then(
      () => true,
      () => false,
    );
  // It gets its name only once it answers, or it could be cleared away as dead.
  await once(server.listen(join(path, `${name}.new`)), 'listening');
  await rename(join(path, `${name}.new`), join(path, name));
  const other = await findOther(path, name);
  other?.destroy();
  return other === null;
}

export async function lockFolder(dataDir: string): Promise<FolderLock> {
  let answer: ((question: string) => Promise<string>) | undefined;

  async function serve(socket: Socket): Promise<void> {
    socket.on('error', () => socket.destroy());
    const [question] = (await Promise.race([once(socket, 'data'), once(socket, 'end')])) as [
      Buffer?,
    ];
    socket.end(question && answer ? await answer(question.toString()) : '');
  }

  for (let tries = 1; tries <= TRIES; tries += 1) {
    const name = `${randomBytes(6).toString('hex')}.sock`;
    const server = createServer((socket) => void serve(socket).catch(() => socket.destroy()));
    const release = async (): Promise<void> => {
      server.close();
      await rm(join(dataDir, 'lock', name), { force: true });
    };
    if (await inLockFolder(dataDir, (path) => claim(server, path, name))) {
      return { answerWith: (given) => void (answer = given), release };
    }
    await release();
    await pause(randomInt(tries * 20));
  }
  throw new HostError(
    `Another Family Chores is using ${dataDir}. Stop it, or choose another --data-dir.`,
  );
}

/** The answer of the process that holds the folder, or null if none does. */
export function askHolder(dataDir: string, question: string): Promise<string | null> {
  return inLockFolder(dataDir, async (path) => {
    const socket = await findOther(path);
    socket?.write(question);
    return socket && text(socket);
  });
}
