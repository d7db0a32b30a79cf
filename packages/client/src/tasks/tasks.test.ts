import { expect, test } from 'vitest';
import { progressToday, taskSections } from './sections';
import { usualRewards } from './usual-rewards';

// It is 21:00 on 7 January in New York, and already the 8th in UTC.
const moment = { now: Date.parse('2027-01-08T02:00Z'), timeZone: 'America/New_York' };
const blank = {
  state: 'assigned',
  assigneeId: 'leo',
  doneBy: null,
  dueDate: null,
  dueTime: null,
  deletedAt: null,
  createdAt: 0,
};
const approved = (at, doneBy = 'leo') => ({ state: 'approved', doneBy, decidedAt: Date.parse(at) });

const tasks = Object.entries({
  late: { dueDate: '2027-01-07', dueTime: '20:00' },
  lateButDone: { dueDate: '2027-01-06', state: 'done', doneBy: 'leo' },
  tonight: { dueDate: '2027-01-07' },
  tomorrow: { dueDate: '2027-01-08' },
  someday: {},
  anyones: { assigneeId: null },
  mayas: { assigneeId: 'maya' },
  deleted: { deletedAt: 1 },
  thisMorning: approved('2027-01-07T05:00Z'),
  lastNight: approved('2027-01-07T04:59Z'),
  doneBySam: approved('2027-01-07T12:00Z', 'sam'),
}).map(([id, task]) => ({ ...blank, ...task, id }));

test("a child's list is grouped by the household's own day", () => {
  const sections = taskSections(tasks, 'mine', 'leo', moment);
  expect(
    sections.map(({ name, tasks }) => `${name}: ${tasks.map(({ id }) => id).join(' ')}`),
  ).toEqual([
    'overdue: late',
    'today: lateButDone tonight',
    'later: tomorrow',
    'any_time: someday',
    'up_for_grabs: anyones',
    'finished: thisMorning',
  ]);
  expect(progressToday(tasks, 'leo', moment)).toEqual({ done: 2, total: 5 });
});

test("the rewards on offer become the household's own", () => {
  const given = [5000, 5000, 2000, 0].map((rewardMinor) => ({ rewardMinor, currency: 'HUF' }));
  expect([usualRewards([], 'KWD'), usualRewards(given, 'HUF'), usualRewards(given, 'USD')]).toEqual(
    [
      [500, 1000, 2000],
      [100, 2000, 5000],
      [50, 100, 200],
    ],
  );
});
