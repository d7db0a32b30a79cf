import {
  DAY_MS,
  LIMITS,
  markPaidIntent,
  PROTOCOL,
  seenWork,
  unpaidLines,
} from '@family-chores/core';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { signToken } from '../auth/sessions';
import { keepHouse } from '../housekeeping';
import { home } from '../testing/home.fixture';
import { command, personFrom, startHome } from '../testing/people';
import { approved, assign, finished, newTask, taskTitled } from '../testing/tasks';

const titles = async (person) =>
  Object.values((await person.rows()).tasks)
    .map(({ title }) => title)
    .sort();
const codes = (reply) => reply.body.results.map(({ refusal }) => refusal?.code ?? null);

test('a resent command gets its stored result and changes nothing', async () => {
  const { sam, leo } = await home();
  const commands = [command('task.create', newTask('Feed cat', leo.memberId, 200))];
  const first = await sam.sync({ commands });
  const again = await sam.sync({ commands: [...commands, ...commands], cursor: first.body.cursor });
  expect(codes(again)).toEqual([null, null]);
  expect(again.body).toMatchObject({ cursor: first.body.cursor, rows: {} });
});

test("borrowing another member's command id overwrites nothing", async () => {
  const { sam, alex, leo } = await home();
  const first = command('task.create', newTask('Feed cat', leo.memberId));
  await sam.sync({ commands: [first] });
  await alex.sync({ commands: [{ ...first, args: newTask('Other', leo.memberId) }] });
  expect(await titles(sam)).toEqual(['Feed cat', 'Other']);
});

test('a malformed, refused or failing command fails alone', async () => {
  const { server, sam, leo } = await home();
  await sql`alter table tasks add check (title <> 'Poison')`.execute(server.database.db);
  const create = (title) => command('task.create', newTask(title, leo.memberId));
  const commands = [
    create('One'),
    { id: randomUUID(), type: 'task.fly' },
    create(' '),
    create('Poison'),
    create('Two'),
  ];
  const expected = [null, 'malformed', 'text_missing', 'server_fault', null];
  expect(codes(await sam.sync({ commands }))).toEqual(expected);
  expect(codes(await sam.sync({ commands }))).toEqual(expected);
  expect(await titles(sam)).toEqual(['One', 'Two']);
});

test("a passing failure holds back the device's later commands, which go through on a resend", async () => {
  const { server, sam, leo } = await home();
  const { db } = server.database;
  await sql`create function full_disk() returns trigger language plpgsql as
    $$ begin raise exception 'No space' using errcode = '53100'; end $$`.execute(db);
  await sql`create trigger full_disk before insert on tasks for each row
    when (new.title = 'Two') execute function full_disk()`.execute(db);
  const commands = ['One', 'Two', 'Three'].map((title) =>
    command('task.create', newTask(title, leo.memberId)),
  );
  expect(codes(await sam.sync({ commands }))).toEqual([null]);

  await sql`drop trigger full_disk on tasks`.execute(db);
  expect(codes(await sam.sync({ commands }))).toEqual([null, null, null]);
  expect(await titles(sam)).toEqual(['One', 'Three', 'Two']);
});

test("another household's task looks like one that does not exist", async () => {
  const { server, sam, leo } = await home();
  const task = await finished(sam, 'Feed cat', leo, 200);
  const eve = await startHome(server, 'Eve');
  expect(await eve.send('task.approve', seenWork(task))).toEqual({ code: 'forbidden' });
  expect(await eve.send('task.approve', { ...seenWork(task), taskId: randomUUID() })).toEqual({
    code: 'forbidden',
  });
  expect(await eve.send('task.create', newTask('Mine', leo.memberId))).toEqual({
    code: 'assignee_gone',
  });
  expect(await eve.call('GET', `/history/${task.id}`)).toEqual(
    await eve.call('GET', `/history/${randomUUID()}`),
  );
  expect((await eve.sync({ memberId: sam.memberId })).body.error.code).toBe('wrong_member');
});

test("money reaches its child and the parents, and a demoted parent's device starts over", async () => {
  const { sam, alex, leo, maya } = await home();
  await approved(sam, 'Feed cat', leo, 200);
  const { type, args } = markPaidIntent(
    leo.memberId,
    unpaidLines(await sam.rows(), leo.memberId),
    'USD',
    150,
  );
  await sam.send(type, args);
  const moneyOf = ({ body }) => [body.rows.payouts?.length ?? 0, body.rows.entries?.length ?? 0];
  const before = await alex.sync();
  expect([before, await leo.sync(), await maya.sync()].map(moneyOf)).toEqual([
    [1, 1],
    [1, 1],
    [0, 0],
  ]);

  await sam.send('member.changeRole', { memberId: alex.memberId, role: 'child' });
  const after = await alex.sync({ cursor: before.body.cursor });
  expect([after.body.isSnapshot, moneyOf(after)]).toEqual([true, [0, 0]]);
});

test('a removed member is told so, and their commands do nothing', async () => {
  const { sam, leo } = await home();
  const task = await assign(sam, 'Feed cat', leo);
  await sam.send('member.remove', { memberId: leo.memberId });
  expect(await leo.send('task.finish', { taskId: task.id, doerId: leo.memberId })).toEqual({
    code: 'removed',
  });
  expect((await leo.call('GET', '/history')).status).toBe(403);
  expect((await taskTitled(sam, 'Feed cat')).state).toBe('assigned');
});

test('a session with no member sees the chart, and no money, notifications or commands', async () => {
  const { server, sam, leo } = await home();
  const task = await assign(sam, 'Feed cat', leo);
  const [householdId] = Object.keys((await sam.rows()).households);
  const session = {
    id: randomUUID(),
    householdId,
    deviceName: '',
    timeZone: 'UTC',
    mayStartHousehold: false,
  };
  await server.database.db
    .insertInto('sessions')
    .values({ ...session, lastSeenAt: Date.now() })
    .execute();
  const board = personFrom(server, {
    token: await signToken(server.services.identity, session.id),
  });

  const reply = await board.sync({
    memberId: null,
    commands: [command('task.delete', { taskId: task.id, owedMinor: 0 })],
  });
  expect(codes(reply)).toEqual(['forbidden']);
  expect(Object.keys(reply.body.rows)).toEqual(['households', 'members', 'tasks', 'taskEvents']);
});

test('a cursor gets only what changed, unless it is foreign or too old', async () => {
  const { server, sam, leo } = await home();
  await assign(sam, 'One', leo);
  const { cursor } = (await leo.sync()).body;
  await assign(sam, 'Two', leo);
  expect((await leo.sync({ cursor })).body).toMatchObject({
    isSnapshot: false,
    rows: { tasks: [{ title: 'Two' }] },
  });
  expect((await leo.sync({ cursor: cursor.replace(/\..*/, '.restored') })).body.isSnapshot).toBe(
    true,
  );
  await keepHouse(server.database.db, Date.now() + 31 * DAY_MS);
  expect((await leo.sync({ cursor })).body.isSnapshot).toBe(true);
});

test('a snapshot holds everything unsettled, and two weeks of the rest', async () => {
  const { server, sam, leo } = await home();
  await approved(sam, 'Owed', leo, 100);
  await approved(sam, 'Settled', leo, 0);
  server.advanceClock(15 * DAY_MS);
  expect(await titles(leo)).toEqual(['Owed']);
});

test('text that a database would choke on is stored as text', async () => {
  const { sam, leo } = await home();
  expect(
    await sam.send('task.create', newTask("Rob'); drop table tasks;--\0\ud800", leo.memberId)),
  ).toBeNull();
  expect(await titles(sam)).toEqual(["Rob'); drop table tasks;-- \ufffd"]);
});

test('requests past the limits, and other protocols, are refused by name', async () => {
  const { sam, leo } = await home();
  const create = (notes = '') =>
    command('task.create', { ...newTask('Chore', leo.memberId), notes });
  expect((await sam.sync({ commands: Array.from({ length: 201 }, () => create()) })).status).toBe(
    400,
  );
  expect((await sam.sync({ protocol: PROTOCOL - 1, commands: 7 })).body.error.code).toBe(
    'update_app',
  );
  expect((await sam.sync({ protocol: PROTOCOL + 1 })).body.error.code).toBe('update_server');
  expect(
    (await sam.sync({ commands: [create('x'.repeat(LIMITS.requestBytes))] })).body.error.code,
  ).toBe('too_large');
  expect(await titles(sam)).toEqual([]);
});

test('open tasks stop at their limit, and settling one makes room', async () => {
  const { server, sam, leo } = await home();
  const task = await assign(sam, 'First', leo);
  await sql`insert into tasks select (jsonb_populate_record(tasks, jsonb_build_object('id', gen_random_uuid()))).*
    from tasks, generate_series(3, ${sql.lit(LIMITS.openTasks)})`.execute(server.database.db);
  const create = () => command('task.create', newTask('More', leo.memberId));
  const commands = [
    create(),
    create(),
    command('task.delete', { taskId: task.id, owedMinor: 0 }),
    create(),
  ];
  expect(codes(await sam.sync({ commands }))).toEqual([null, 'too_many_tasks', null, null]);
});
