import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished, test } from 'vitest';
import { scratchFolder, server } from '../testing/home.fixture';
import { call, HOME, personFrom } from '../testing/people';
import { assign, taskTitled } from '../testing/tasks';
import { lanAddress } from './address';

const MAIN = fileURLToPath(new URL('main.ts', import.meta.url));

function launch(args, variables = {}) {
  const env = { PATH: process.env.PATH, FAMILY_CHORES_HOST: '127.0.0.1', PORT: '0', ...variables };
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, ...args], { env });
  const printed = { out: '', err: '' };
  child.stdout.on('data', (data) => (printed.out += data));
  child.stderr.on('data', (data) => (printed.err += data));
  const ended = once(child, 'close').then(([status]) => ({ status, ...printed }));
  onTestFinished(() => (child.kill('SIGKILL'), ended.then(() => undefined)));

  async function ready() {
    await expect.poll(() => printed.out + printed.err, { timeout: 60_000 }).toMatch(/is ready/);
    return { url: `http://127.0.0.1:${/localhost:(\d+)/.exec(printed.out)[1]}` };
  }
  return { child, printed, ended, ready };
}

test('a second process is refused the folder, and a killed one loses nothing', async () => {
  const serve = ['serve', '--data-dir', scratchFolder()];
  const first = launch(serve);
  const at = await first.ready();
  const signIn = await call(at, 'POST', '/auth/email', { email: 'sam@example.com' });
  expect(signIn.body).toEqual({ delivery: 'terminal' });
  await expect.poll(() => first.printed.out).toMatch(/^Sign-in code for sam@example\.com: \d{6}$/m);
  const code = /example\.com: (\d{6})/.exec(first.printed.out)[1];
  const { token } = (await call(at, 'POST', '/auth/verify', { email: 'sam@example.com', code }))
    .body;
  const started = await call(at, 'POST', '/households', { ...HOME, displayName: 'Sam' }, token);
  const sam = personFrom(at, { ...started.body, token });
  await assign(sam, 'Feed cat', sam);

  expect(await launch(serve).ended).toMatchObject({
    status: 1,
    err: expect.stringMatching(/^Another Family Chores is using .*\n$/),
  });
  const link = await launch(['setup-link', ...serve.slice(1)]).ended;
  expect(link.out).toMatch(
    new RegExp(`^http://localhost:${new URL(at.url).port}/start\\?setup=\\w{32}\n$`),
  );

  first.child.kill('SIGKILL');
  await first.ended;
  const second = launch(serve);
  const again = personFrom(await second.ready(), { ...started.body, token });
  expect((await taskTitled(again, 'Feed cat')).state).toBe('assigned');
  second.child.kill('SIGTERM');
  expect(await second.ended).toMatchObject({ status: 0, err: '' });
});

test('with a mail server and no household, the setup link is printed', async () => {
  const mail = { SMTP_URL: 'smtp://127.0.0.1:1', MAIL_FROM: 'chores@example.org' };
  const { printed, ready } = launch(['serve', '--data-dir', scratchFolder()], mail);
  await ready();
  expect(printed.out).toMatch(/\/start\?setup=\w{32}/);
});

test('a taken port gets one line', async () => {
  const { port } = await server();
  const { status, err } = await launch(['demo', '--port', String(port)]).ended;
  expect([status, err]).toEqual([
    1,
    `Port ${port} is in use. Stop what is using it, or choose another --port.\n`,
  ]);
});

test.each([
  [['--port', 'eighty'], {}, '--port must be a port number'],
  [['--public-url', 'chores.example.org'], {}, '--public-url must be the address'],
  [[], { DATABASE_URL: 'mysql://127.0.0.1' }, 'DATABASE_URL must be a URL'],
  [
    [],
    { DATABASE_URL: 'postgres://me:secret@127.0.0.1:1/chores' },
    'The database at DATABASE_URL cannot be used',
  ],
  [[], { SMTP_URL: 'smtp://127.0.0.1:1' }, 'With SMTP_URL, MAIL_FROM must be'],
  [['--data-dir', MAIN], {}, 'cannot be used as the data folder'],
])('a bad setting gets one line: %j %j', async (args, variables, line) => {
  const { status, err } = await launch(['serve', ...args], {
    DATA_DIR: scratchFolder(),
    ...variables,
  }).ended;
  expect([status, err.trimEnd().split('\n')]).toEqual([1, [expect.stringContaining(line)]]);
  expect(err).not.toContain('secret');
});

test('the home network is preferred to virtual ones, and loopback has no such address', () => {
  const on = (address) => [{ address, family: 'IPv4', internal: false }];
  const interfaces = { docker0: on('172.17.0.1'), wg0: on('10.8.0.2'), wlan0: on('192.168.1.20') };
  expect(lanAddress('0.0.0.0', interfaces)).toBe('192.168.1.20');
  expect(lanAddress('127.0.0.1', interfaces)).toBeNull();
});
