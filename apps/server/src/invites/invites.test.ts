import { LIMITS, MINUTE_MS } from '@family-chores/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { home, server } from '../testing/home.fixture';
import { addMember, call, invite, personFrom, signIn, startHome } from '../testing/people';

const join = async (at, code, secret = randomUUID(), name = 'Pip') =>
  (await call(at, 'POST', '/invites/join', { code, secret, name })).body;
const INVALID = { error: { code: 'invite_invalid' }, message: 'This code is no longer valid' };

test('a child joins with a typed code and no email, and the parents are told', async () => {
  const { server: at, sam, alex } = await home();
  const { code } = await invite(sam, 'child');
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase();
  const preview = await call(at, 'POST', '/invites/preview', { code: typed, secret: randomUUID() });
  expect(preview.body).toEqual({ householdName: 'Home', role: 'child' });

  const pip = personFrom(at, await join(at, typed));
  expect((await pip.rows()).members[pip.memberId]).toMatchObject({ name: 'Pip', role: 'child' });
  const told = (await at.pushes()).map(({ to, title }) => [to.memberId, title]);
  expect(told.sort()).toEqual(
    [
      [sam.memberId, 'Pip joined'],
      [alex.memberId, 'Pip joined'],
    ].sort(),
  );
});

test('unknown, used, expired and regenerated codes get the same answer', async () => {
  const { server: at, sam } = await home();
  const [used, replaced, expired] = [
    await invite(sam, 'child'),
    await invite(sam, 'child'),
    await invite(sam, 'child'),
  ];
  await join(at, used.code);
  await sam.call('POST', '/invites', { role: 'child', replaces: replaced.id });
  for (const code of ['AAAAAAAA', used.code, replaced.code])
    expect(await join(at, code)).toEqual(INVALID);
  at.advanceClock(15 * MINUTE_MS);
  expect(await join(at, expired.code)).toEqual(INVALID);
});

test("a resend with the winner's secret gets the same member, and a bad name uses nothing up", async () => {
  const { server: at, sam } = await home();
  const { code } = await invite(sam, 'child');
  const secret = randomUUID();
  expect((await join(at, code, secret, '  ')).error).toEqual({
    code: 'text_missing',
    field: 'name',
  });
  const [first, second] = [await join(at, code, secret), await join(at, code, secret)];
  expect(second.account).toEqual(first.account);
  expect(Object.keys((await sam.rows()).members)).toHaveLength(5);
});

test('demoting or removing its creator cancels a code, and children make none', async () => {
  const { server: at, sam, alex } = await home();
  const beforeDemotion = await invite(alex, 'parent');
  await sam.send('member.changeRole', { memberId: alex.memberId, role: 'child' });
  expect(await join(at, beforeDemotion.code)).toEqual(INVALID);
  expect((await alex.call('POST', '/invites', { role: 'parent' })).status).toBe(403);

  await sam.send('member.changeRole', { memberId: alex.memberId, role: 'parent' });
  const beforeRemoval = await invite(alex, 'parent');
  await sam.send('member.remove', { memberId: alex.memberId });
  expect(await join(at, beforeRemoval.code)).toEqual(INVALID);
});

test('someone signed in keeps their account, and must leave one household to join another', async () => {
  const { server: at, sam, leo } = await home();
  const request = { code: (await invite(sam, 'parent')).code, name: 'Kim', secret: randomUUID() };
  expect((await leo.call('POST', '/invites/join', request)).body.error.code).toBe(
    'already_in_household',
  );
  const kim = await signIn(at, 'kim@example.com');
  const { account } = (await kim.call('POST', '/invites/join', request)).body;
  expect(account).toMatchObject({ email: 'kim@example.com', sessionId: kim.sessionId });
});

test('wrong guesses are throttled, and a household stops at its limit', async () => {
  const at = await server();
  const sam = await startHome(at, 'Sam');
  for (let count = 1; count < LIMITS.members; count += 1)
    await addMember(at, sam, `Child ${count}`, 'child');
  const { code } = await invite(sam, 'child');
  expect((await join(at, code)).error.code).toBe('too_many_members');
  for (let guesses = 0; guesses < 10; guesses += 1)
    expect(await join(at, 'AAAAAAAA')).toEqual(INVALID);
  expect((await join(at, code)).error.code).toBe('too_many_tries');
});

test('the link names an address that another device can reach, or is left out', async () => {
  const linkFrom = async (options) =>
    (await invite(await startHome(await server(options), 'Sam'), 'child')).link;
  expect(await linkFrom({})).toBeNull();
  expect(await linkFrom({ lanAddress: () => '192.168.1.20' })).toMatch(
    /^http:\/\/192\.168\.1\.20:\d+\/join\?code=\w{8}$/,
  );
  expect(await linkFrom({ publicUrl: 'https://chores.example.org' })).toMatch(
    /^https:\/\/chores\.example\.org\/join/,
  );
});
