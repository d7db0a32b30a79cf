import { DAY_MS, MINUTE_MS, PROTOCOL } from '@family-chores/core';
import { expect, test } from 'vitest';
import { makeSetupPath } from '../households/setup-link';
import { home, server } from '../testing/home.fixture';
import { call, HOME, signIn, startHome } from '../testing/people';

const email = 'sam@example.com';
const ask = (at, address = email) => call(at, 'POST', '/auth/email', { email: address });
const verify = async (at, code, address = email) =>
  (await call(at, 'POST', '/auth/verify', { email: address, code })).body;
const wrong = (code) => (code === '000000' ? '000001' : '000000');

test('a code works once, whatever the case of the address and the spaces around it', async () => {
  const at = await server();
  await ask(at, '  Sam@Example.COM ');
  const code = at.codeFor(email);
  expect(code).toMatch(/^\d{6}$/);
  expect(
    JSON.stringify(await at.database.db.selectFrom('emailCodes').selectAll().execute()),
  ).not.toMatch(/sam@/);
  expect(
    await verify(at, ` ${code.slice(0, 3)} ${code.slice(3)}`, 'SAM@example.com'),
  ).toMatchObject({ account: { email } });
  expect((await verify(at, code)).error).toEqual({ code: 'code_expired' });
});

test('a code runs out after ten minutes, or five wrong tries', async () => {
  const at = await server();
  await ask(at);
  at.advanceClock(10 * MINUTE_MS);
  expect((await verify(at, at.codeFor(email))).error.code).toBe('code_expired');

  await ask(at);
  for (let tries = 0; tries < 5; tries += 1) {
    expect((await verify(at, wrong(at.codeFor(email)))).error.code).toBe('code_wrong');
  }
  expect((await verify(at, at.codeFor(email))).error.code).toBe('code_expired');
});

test('an address gets twenty wrong tries a day, however many codes it asks for', async () => {
  const at = await server();
  for (let codes = 0; codes < 4; codes += 1) {
    await ask(at);
    for (let tries = 0; tries < 5; tries += 1) await verify(at, wrong(at.codeFor(email)));
  }
  await ask(at);
  expect((await verify(at, at.codeFor(email))).error.code).toBe('too_many_tries');

  at.advanceClock(DAY_MS);
  await ask(at);
  expect((await verify(at, at.codeFor(email))).account.email).toBe(email);
});

test('sends are throttled, and the reply is the same with or without an account', async () => {
  const at = await server();
  await startHome(at, 'Sam');
  expect(await ask(at)).toEqual(await ask(at, 'nobody@example.com'));
  for (let sends = 0; sends < 3; sends += 1) expect((await ask(at)).status).toBe(200);
  expect((await ask(at)).status).toBe(429);
});

test.each(['', 'sam', 'a@b.org, c@d.org', 'a@b.org\r\nBcc: c@d.org'])(
  '%j is not an address',
  async (typed) => {
    expect((await ask(await server(), typed)).body.error).toEqual({ code: 'email_invalid' });
  },
);

test('with real mail, starting a household takes a setup link, which works once', async () => {
  const at = await server({ delivery: 'mail' });
  const [sam, eve] = [await signIn(at, email), await signIn(at, 'eve@example.com')];
  const start = async (person, extra) =>
    (await person.call('POST', '/households', { ...HOME, displayName: 'Sam', ...extra })).body;
  const setupToken = (await makeSetupPath(at.database.db, Date.now())).split('=')[1];

  expect((await start(eve)).error.code).toBe('setup_link_needed');
  expect((await start(sam, { setupToken, name: ' ' })).error.code).toBe('text_missing');
  expect((await start(sam, { setupToken })).account.memberId).toBeTypeOf('string');
  expect((await start(eve, { setupToken })).error.code).toBe('setup_link_needed');
});

test('with sign-up open, anyone may start one household', async () => {
  const at = await server({ delivery: 'mail', openSignUp: true });
  const sam = await startHome(at, 'Sam');
  const again = await sam.call('POST', '/households', { ...HOME, displayName: 'Sam' });
  expect(again.body.error.code).toBe('already_in_household');
});

test("people sign out their own devices, and nobody else's", async () => {
  const { server: at, sam, alex } = await home();
  const tablet = await signIn(at, email);
  expect((await sam.call('GET', '/sessions')).body.sessions).toHaveLength(2);
  expect((await alex.call('DELETE', `/sessions/${tablet.sessionId}`)).status).toBe(403);
  expect((await tablet.sync()).status).toBe(200);

  await sam.call('DELETE', `/sessions/${tablet.sessionId}`);
  expect((await tablet.sync()).body.error.code).toBe('signed_out');
  await sam.call('POST', '/auth/sign-out', { sessionId: tablet.sessionId });
  expect((await sam.sync()).status).toBe(200);
});

test('a parent with no email who has signed out does not count as the other parent', async () => {
  const { sam, alex } = await home();
  await alex.call('POST', '/auth/sign-out', { sessionId: alex.sessionId });
  expect(await sam.send('member.leave', {})).toEqual({ code: 'last_parent' });
  expect(await sam.send('member.remove', { memberId: alex.memberId })).toBeNull();
});

test('use renews a session, and one left unused lapses without wiping its device', async () => {
  const { server: at, sam, leo } = await home();
  at.advanceClock(300 * DAY_MS);
  await sam.sync();
  at.advanceClock(300 * DAY_MS);
  expect((await sam.sync()).status).toBe(200);
  expect((await leo.sync()).body.error.code).toBe('unknown_session');
});

test("a browser's session is an HttpOnly cookie that only our own pages can use", async () => {
  const at = await server();
  const { memberId } = await startHome(at, 'Sam');
  await ask(at);
  const post = (path, body, headers) =>
    fetch(`${at.url}/api${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    });
  const signedIn = await post(
    '/auth/verify',
    { email, code: at.codeFor(email), carrier: 'cookie' },
    { origin: at.url },
  );
  expect(await signedIn.json()).not.toHaveProperty('token');
  expect(signedIn.headers.get('set-cookie')).toMatch(/HttpOnly/);

  const cookie = signedIn.headers.get('set-cookie').split(';')[0];
  const sync = { protocol: PROTOCOL, memberId, cursor: null, commands: [] };
  expect((await post('/sync', sync, { cookie, origin: at.url })).status).toBe(200);
  expect((await post('/sync', sync, { cookie, origin: 'http://127.0.0.1:1' })).status).toBe(403);
  expect((await post('/sync', sync, { cookie })).status).toBe(403);
});
