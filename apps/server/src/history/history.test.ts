import { DAY_MS } from '@family-chores/core';
import { expect, test } from 'vitest';
import { home } from '../testing/home.fixture';
import { command } from '../testing/people';
import { approved, assign, newTask } from '../testing/tasks';

const page = async (person, query) =>
  (await person.call('GET', `/history?${new URLSearchParams(query)}`)).body;
const titles = async (person, query) =>
  (await page(person, query)).tasks.map(({ title }) => title).sort();

test('pages run newest first, without gaps or repeats, long after devices have let go', async () => {
  const { server, sam, leo } = await home();
  const commands = Array.from({ length: 120 }, (_, index) => ({
    ...command('task.create', newTask(`Chore ${index}`, leo.memberId)),
    tappedAt: Date.now() - DAY_MS + Math.floor(index / 3),
  }));
  await sam.sync({ commands });
  server.advanceClock(100 * DAY_MS);

  const first = await page(leo, {});
  const second = await page(leo, { after: first.next });
  const third = await page(leo, { after: second.next });
  const all = [first, second, third].flatMap(({ tasks }) => tasks);
  expect([new Set(all.map(({ id }) => id)).size, all.length, third.next]).toEqual([120, 120, null]);
  expect(all.map(({ createdAt }) => createdAt)).toEqual(
    commands.map(({ tappedAt }) => tappedAt).reverse(),
  );
});

test('filters by member, state and words, taking the words as plain text', async () => {
  const { sam, leo, maya } = await home();
  await approved(sam, 'École bag', leo, 100);
  await assign(sam, '100% tidy', maya, 0, { notes: 'Under the bed too' });
  await sam.send('task.delete', { taskId: (await assign(sam, 'Gone', maya)).id, owedMinor: 0 });

  expect(await titles(leo, { memberId: maya.memberId })).toEqual(['100% tidy', 'Gone']);
  expect(await titles(leo, { status: 'approved' })).toEqual(['École bag']);
  expect(await titles(leo, { status: 'assigned' })).toEqual(['100% tidy']);
  expect(await titles(leo, { status: 'deleted' })).toEqual(['Gone']);
  expect(await titles(leo, { text: ' BAG école' })).toEqual(['École bag']);
  expect(await titles(leo, { text: '%' })).toEqual(['100% tidy']);
  expect(await titles(leo, { text: 'bed\0' })).toEqual(['100% tidy']);
});

test("dates are the household's: 21:00 on 7 January in New York is the 7th", async () => {
  const evening = Date.parse('2027-01-08T02:00Z');
  const { sam, leo } = await home({ now: () => evening });
  const made = (args) => ({ ...command('task.create', args), tappedAt: evening });
  const due = { ...newTask('Due', leo.memberId), dueDate: '2028-02-29', dueTime: '21:00' };
  await sam.sync({ commands: [made(newTask('Made', leo.memberId)), made(due)] });

  expect(await titles(leo, { from: '2027-01-07', to: '2027-01-07' })).toEqual(['Made']);
  expect((await page(leo, { from: '2027-01-08' })).tasks).toMatchObject([
    { dueDate: '2028-02-29' },
  ]);
  expect(await titles(leo, { from: '2028-02-29', to: '2028-02-29' })).toEqual(['Due']);
  expect((await page(leo, { from: '2027-02-30' })).error.code).toBe('malformed');
});
