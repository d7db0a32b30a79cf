import { currentMembers, markPaidIntent, unpaidLines } from '@family-chores/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../db/postgres';
import { home, listen, server } from '../testing/home.fixture';
import { call, HOME, invite, personFrom, signIn } from '../testing/people';
import { approved, assign } from '../testing/tasks';
import { openTestDatabase, silentLog } from '../testing/test-database';

/** Two servers on one database, as two processes would be. Sam uses one, and Alex the other. */
async function twoServers() {
  const database = await openTestDatabase();
  onTestFinished(database.close);
  const second = await openPostgres(database.url, silentLog);
  onTestFinished(second.close);
  const family = await home({ database });
  const other = await server({ database: second });
  const onOther = (person) => personFrom(other, { token: person.token, account: person });

  /** Holds the household's lock until every racer is waiting for it, so that they truly overlap. */
  async function race(...racers) {
    const lock = await database.db.startTransaction().execute();
    await lock.selectFrom('heads').selectAll().forUpdate().execute();
    const results = Promise.all(racers.map((racer) => racer()));
    const waiting = sql`select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await expect
      .poll(async () => (await waiting.execute(second.db)).rows.length)
      .toBe(racers.length);
    await lock.commit().execute();
    return results;
  }
  return { ...family, alex: onOther(family.alex), other, onOther, race };
}

test('two parents paying at once make one payout', async () => {
  const { sam, alex, leo, race } = await twoServers();
  await approved(sam, 'Feed cat', leo, 200);
  const { type, args } = markPaidIntent(
    leo.memberId,
    unpaidLines(await sam.rows(), leo.memberId),
    'USD',
    200,
  );
  const refusals = await race(
    () => sam.send(type, args),
    () => alex.send(type, args),
  );
  expect(refusals.filter(Boolean)).toEqual([
    { code: 'total_changed', totalMinor: 0, currency: 'USD' },
  ]);
  expect(Object.values((await sam.rows()).payouts)).toHaveLength(1);
});

test('of two joins with one code, one wins', async () => {
  const { server: one, other, sam, race } = await twoServers();
  const { code } = await invite(sam, 'child');
  const join = (at) => () =>
    call(at, 'POST', '/invites/join', { code, name: 'Pip', secret: randomUUID() });
  const answers = await race(join(one), join(other));
  expect(answers.map(({ body }) => body.error?.code).sort()).toEqual(['invite_invalid', undefined]);
  expect(currentMembers(await sam.rows())).toHaveLength(5);
});

test.each([
  ['leaving', (self) => self.send('member.leave', {})],
  [
    'removing each other',
    (self, other) => self.send('member.remove', { memberId: other.memberId }),
  ],
  [
    'stepping down',
    (self) => self.send('member.changeRole', { memberId: self.memberId, role: 'child' }),
  ],
])('two parents %s at once leave one', async (_how, act) => {
  const { sam, alex, leo, race } = await twoServers();
  await race(
    () => act(sam, alex),
    () => act(alex, sam),
  );
  expect(currentMembers(await leo.rows()).filter(({ role }) => role === 'parent')).toHaveLength(1);
});

test('one person starting two households at once gets one', async () => {
  const { server: one, onOther } = await twoServers();
  const kim = await signIn(one, 'kim@example.com');
  const start = (person) => person.call('POST', '/households', { ...HOME, displayName: 'Kim' });
  const answers = await Promise.all([start(kim), start(onOther(kim))]);
  expect(answers.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 409]);
});

test('a change on one server reaches a socket on the other, and is pushed once', async () => {
  const { server: one, other, sam, leo } = await twoServers();
  const listeners = sql`select from pg_stat_activity where datname = current_database() and query like 'listen%'`;
  await expect.poll(async () => (await listeners.execute(one.database.db)).rows.length).toBe(2);
  const socket = await listen(other, leo);
  await assign(sam, 'Feed cat', leo);
  await expect.poll(() => socket.versions.at(-1)).toBe(5);
  const pushes = (await Promise.all([one.pushes(), other.pushes()])).flat();
  expect(pushes.filter(({ title }) => title === 'Feed cat')).toHaveLength(1);
});

test('the server carries on after losing every connection', async () => {
  const { server: one, other, sam, leo, onOther } = await twoServers();
  const socket = await listen(other, leo);
  await sql`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()`.execute(one.database.db);
  await expect.poll(socket.isClosed).toBe(true);
  await assign(onOther(sam), 'Feed cat', leo);
});
