import { expect, test } from 'vitest';
import { home, listen } from '../testing/home.fixture';
import { startHome } from '../testing/people';
import { assign } from '../testing/tasks';

test("a change is announced to its own household's devices only", async () => {
  const { server, sam, leo } = await home();
  const [leos, eves] = [
    await listen(server, leo),
    await listen(server, await startHome(server, 'Eve')),
  ];
  await assign(sam, 'Feed cat', leo);
  await expect.poll(() => leos.versions).toEqual([4, 5]);
  expect(eves.versions).toEqual([1]);
});

test('sign-out, removal and a role change each close the socket', async () => {
  const { server, sam, alex, leo, maya } = await home();
  const sockets = [
    await listen(server, alex),
    await listen(server, leo),
    await listen(server, maya),
  ];
  const sams = await listen(server, sam);
  await sam.send('member.changeRole', { memberId: alex.memberId, role: 'child' });
  await sam.send('member.remove', { memberId: leo.memberId });
  await maya.call('POST', '/auth/sign-out', { sessionId: maya.sessionId });
  await expect.poll(() => sockets.map(({ isClosed }) => isClosed())).toEqual([true, true, true]);
  expect(sams.isClosed()).toBe(false);
});

test('a socket without a session hears nothing', async () => {
  const { server } = await home();
  const stranger = await listen(server, { token: 'nonsense' });
  expect([stranger.versions, stranger.isClosed()]).toEqual([[], true]);
});
