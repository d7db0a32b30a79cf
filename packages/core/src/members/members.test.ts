import { expect, test } from 'vitest';
import { house } from '../commands/house.fixture';
import { readInviteLink } from '../invites/invite-code';
import { joinHousehold } from './join';
import { currentMembers, nameOf } from './members';

test('the last parent can neither leave nor step down', () => {
  const { sam, alex, send } = house();
  expect(send(sam, 'member.remove', { memberId: alex })).toBeNull();
  expect(send(alex, 'member.remove', { memberId: sam })).toBe('forbidden');
  expect(send(sam, 'member.leave', {})).toBe('last_parent');
  expect(send(sam, 'member.changeRole', { memberId: sam, role: 'child' })).toBe('last_parent');
});

test('a member with no user can be acted for, is sent nothing, and cannot be made a parent', () => {
  const { rows, apply, sam, assign, send } = house();
  const { changes } = joinHousehold(
    rows,
    { userId: null, name: 'Pip', role: 'child' },
    { now: 1, newId: (label) => label },
  );
  apply(changes);
  const pip = changes.members[0].id;
  expect(assign(pip, 50).finish(sam)).toBeNull();
  expect(
    Object.values(rows.notifications).filter(({ recipientId }) => recipientId === pip),
  ).toEqual([]);
  expect(send(sam, 'member.changeRole', { memberId: pip, role: 'parent' })).toBe(
    'parent_needs_account',
  );
});

test("a removed member's open task stays theirs until a parent hands it on", () => {
  const { rows, sam, leo, maya, assign, send } = house();
  const task = assign(leo, 100);
  send(sam, 'member.remove', { memberId: leo });
  expect(nameOf(rows, task.row().assigneeId)).toBe('Former member');
  expect([
    task.finish(sam),
    task.edit({ title: 'Renamed' }),
    task.edit({ assigneeId: maya }),
  ]).toEqual(['assignee_gone', null, null]);
});

test("people edit their own profile, and parents a child's", () => {
  const { rows, sam, alex, leo, maya, send } = house();
  const rename = (by, memberId) => send(by, 'member.update', { memberId, name: 'New' });
  expect([rename(leo, leo), rename(sam, leo), rename(maya, leo), rename(sam, alex)]).toEqual([
    null,
    null,
    'forbidden',
    'forbidden',
  ]);
  expect(new Set(currentMembers(rows).map(({ colour }) => colour)).size).toBe(4);
});

test('an invite link gives its server and code, and any other QR code gives nothing', () => {
  expect(readInviteLink('http://192.168.1.20:4280/join?code=abcd2345')).toEqual({
    serverUrl: 'http://192.168.1.20:4280',
    code: 'ABCD2345',
  });
  expect(readInviteLink('WIFI:S:Home;;')).toBeNull();
});
