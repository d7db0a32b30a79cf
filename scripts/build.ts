import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { buildCommand } from './build-command';
import { buildWeb } from './build-web';
import { ROOT } from './run';

const SHARED = ['package-lock.json', 'scripts', 'packages/core'];
const NOT_SOURCE = /^(\.|node_modules$|ios$|android$)|\.(test|fixture)\./;

function sourcesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourcesUnder(join(path, name)));
}

async function buildIfStale(
  label: string,
  name: string,
  sources: string[],
  build: (output: string) => Promise<void>,
): Promise<void> {
  const hash = createHash('sha256');
  for (const file of [...SHARED, ...sources].flatMap((path) => sourcesUnder(join(ROOT, path)))) {
    hash.update(file).update(readFileSync(file));
  }
  const fingerprint = hash.digest('hex');
  const output = join(ROOT, 'dist', name);
  const stamp = join(ROOT, 'dist', `.${name}.built`);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint)
    return;

  // Progress goes to standard error, which leaves the benchmark's JSON alone on standard output.
  console.error(`Building ${label}…`);
  for (const path of [stamp, output]) rmSync(path, { recursive: true, force: true });
  await build(output);
  writeFileSync(stamp, fingerprint);
}

mkdirSync(join(ROOT, 'dist'), { recursive: true });
await buildIfStale('the server', 'family-chores.js', ['apps/server'], buildCommand);
await buildIfStale(
  'the web app, which takes about a minute',
  'web',
  ['packages/client', 'apps/mobile'],
  buildWeb,
);
