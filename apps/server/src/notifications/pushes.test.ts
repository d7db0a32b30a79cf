import { MINUTE_MS, seenWork } from '@family-chores/core';
import { expect, test } from 'vitest';
import { home } from '../testing/home.fixture';
import { command } from '../testing/people';
import { assign, finished } from '../testing/tasks';

const take = async (server) =>
  (await server.pushes()).splice(0).map(({ to, data, body }) => [to.memberId, data.type, body]);

test('each step is pushed to those whom it concerns, and never to whoever took it', async () => {
  const { server, sam, alex, leo } = await home();
  const task = await assign(sam, 'Feed cat', leo, 200);
  const [householdId] = Object.keys((await sam.rows()).households);
  expect((await server.pushes())[0].data).toEqual({
    type: 'task_assigned',
    taskId: task.id,
    householdId,
    title: 'Feed cat',
  });
  expect(await take(server)).toEqual([
    [leo.memberId, 'task_assigned', 'Sam gave you a task · $2.00'],
  ]);

  await sam.send('task.finish', { taskId: task.id, doerId: leo.memberId });
  expect(await take(server)).toEqual([[alex.memberId, 'task_done', 'Leo finished it · $2.00']]);
  await sam.send('task.changeReward', { ...seenWork(task), attempt: 1, toMinor: 100 });
  expect(await take(server)).toEqual([
    [leo.memberId, 'reward_changed', 'Sam changed the reward to $1.00'],
  ]);
  await alex.send('task.reject', {
    ...seenWork(task),
    attempt: 1,
    rewardMinor: 100,
    reason: 'Not finished',
  });
  expect(await take(server)).toEqual([
    [leo.memberId, 'task_rejected', 'Alex rejected it: Not finished'],
  ]);
});

test('a Done on a deleted task is refused, and the parents hear of the claim', async () => {
  const { server, sam, alex, leo } = await home();
  const { id: taskId } = await assign(sam, 'Feed cat', leo, 200);
  await sam.send('task.delete', { taskId, owedMinor: 0 });
  await take(server);
  expect(await leo.send('task.finish', { taskId, doerId: leo.memberId })).toEqual({
    code: 'task_deleted',
  });
  const told = (await take(server)).map(([memberId, type]) => `${type} ${memberId}`);
  expect(told.sort()).toEqual(
    [sam, alex].map(({ memberId }) => `claim_refused ${memberId}`).sort(),
  );
});

test('ten chores approved together arrive as one push, and ten lines in the list', async () => {
  const { server, sam, leo } = await home();
  const commands = [];
  for (let count = 1; count <= 10; count += 1) {
    commands.push(
      command('task.approve', seenWork(await finished(sam, `Chore ${count}`, leo, 50))),
    );
  }
  await take(server);
  await sam.sync({ commands });
  expect(await server.pushes()).toMatchObject([
    { title: '10 tasks approved', body: 'Chore 1, Chore 2, Chore 3 and 7 more' },
  ]);
  const listed = Object.values((await leo.rows()).notifications);
  expect(listed.filter(({ kind }) => kind === 'task_approved')).toHaveLength(10);
});

test('a muted kind is listed and not pushed', async () => {
  const { server, sam, leo } = await home();
  await leo.send('notification.mute', { kind: 'task_assigned', muted: true });
  await assign(sam, 'Feed cat', leo);
  expect(await take(server)).toEqual([]);
  expect(Object.values((await leo.rows()).notifications)).toHaveLength(1);
});

test('a failing push never fails the change, and is retried three times under one id', async () => {
  const tries = [];
  const send = async (push) => {
    if (push.title !== 'Feed cat') return;
    tries.push(push.collapseId);
    throw new Error('The gateway is down');
  };
  const { server, sam, leo } = await home({ push: { send } });
  await assign(sam, 'Feed cat', leo);
  for (let minutes = 0; minutes < 6; minutes += 1) {
    await server.pushes();
    server.advanceClock(MINUTE_MS);
    await server.pause().then(server.resume);
  }
  expect(tries).toEqual(Array(4).fill(tries[0]));
});
