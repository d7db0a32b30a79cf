import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { ROOT, run } from './run';

const DEBIAN = '/usr/lib/postgresql';

function findPrograms(): string {
  const debian = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).map((major) => join(DEBIAN, major, 'bin'))
    : [];
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...debian.toReversed()];
  const found = folders.find((folder) =>
    ['initdb', 'pg_ctl'].every((name) => existsSync(join(folder, name))),
  );
  if (found === undefined)
    throw new Error('PostgreSQL was not found. Install it, or put initdb on PATH.');
  return found;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

const programs = findPrograms();
const port = await freePort();
const folder = mkdtempSync(join(tmpdir(), 'family-chores-postgres-'));

// PostgreSQL refuses to run as root.
const idOfNobody = (flag: string): number =>
  Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
const user =
  process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
if (user) chownSync(folder, user.uid, user.gid);

const postgres = (name: string, ...args: string[]): Promise<void> =>
  run(join(programs, name), ['-D', folder, ...args], {
    ...user,
    cwd: folder,
    stdio: 'pipe',
  });

try {
  await postgres(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'trust',
    '-E',
    'UTF8',
    '--locale=C.UTF-8',
    '--no-sync',
  );
  const settings = `-h 127.0.0.1 -p ${port} -c unix_socket_directories= -c max_connections=300`;
  await postgres('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', settings);
  const env = {
    ...process.env,
    TEST_DATABASE_URL: `postgres://postgres@127.0.0.1:${port}/postgres`,
  };
  const vitest = [join(ROOT, 'node_modules/vitest/vitest.mjs'), 'run', ...process.argv.slice(2)];
  await run(process.execPath, vitest, { env }).finally(() =>
    postgres('pg_ctl', 'stop', '-m', 'immediate'),
  );
} finally {
  rmSync(folder, { recursive: true, force: true });
}
