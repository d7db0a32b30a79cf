import { nameOf, unpaidLines } from '@family-chores/core';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { home } from '../testing/home.fixture';
import { call, invite, signIn, startHome } from '../testing/people';
import { approved } from '../testing/tasks';

test('deleting an account erases the name, and keeps the tasks and what is owed', async () => {
  const { server, sam, leo } = await home();
  await approved(sam, 'Feed cat', leo, 200);
  expect((await leo.call('DELETE', '/account', { name: 'Maya' })).body.error.code).toBe(
    'name_mismatch',
  );
  expect((await leo.call('DELETE', '/account', { name: ' leo' })).status).toBe(200);

  const rows = await sam.rows();
  expect(JSON.stringify(rows)).not.toContain('Leo');
  expect(nameOf(rows, leo.memberId)).toBe('Former member');
  expect(unpaidLines(rows, leo.memberId)).toHaveLength(1);
  expect((await leo.sync()).body.error.code).toBe('signed_out');
  expect(await server.database.db.selectFrom('users').selectAll().execute()).toHaveLength(3);
});

test('it reaches households that the person left, unless they are a last parent', async () => {
  const { server, sam, alex } = await home();
  await sam.send('member.leave', {});
  const again = await startHome(server, 'Sam');
  expect((await again.call('DELETE', '/account', { name: 'Sam' })).body.error.code).toBe(
    'last_parent',
  );
  expect((await alex.rows()).members[sam.memberId].name).toBe('Sam');

  const { code } = await invite(again, 'parent');
  await call(server, 'POST', '/invites/join', { code, name: 'Kim', secret: randomUUID() });
  expect((await again.call('DELETE', '/account', { name: 'Sam' })).status).toBe(200);
  expect((await alex.rows()).members[sam.memberId].name).toBe('');
  expect((await signIn(server, 'sam@example.com')).memberId).toBe('');
});
