import { describe, expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../calendar/durations';
import { house } from '../commands/house.fixture';
import { markPaidIntent } from '../money/mark-paid';
import { unpaidLines } from '../money/unpaid';
import { taskActions } from './actions';
import { describeEvent } from './describe-event';
import { dueGroup } from './due';
import { suggestEmoji } from './suggest-emoji';

describe('doing', () => {
  test("a parent records a child's work, a sibling cannot, and the timeline says who did", () => {
    const { sam, leo, maya, assign } = house();
    const task = assign(leo, 200);
    expect(task.finish(maya)).toBe('forbidden');
    expect(task.finish(sam)).toBeNull();
    expect(task.row()).toMatchObject({ state: 'done', doneBy: leo, recordedBy: sam });
    expect(task.timeline().at(-1)).toMatchObject({ kind: 'done', actorId: sam, subjectId: leo });
  });

  test('a second Done changes nothing, and one from before a rejection is refused', () => {
    const { leo, assign } = house();
    const task = assign(leo);
    expect([task.finish(), task.finish(), task.row().attempt]).toEqual([null, null, 1]);
    task.reject();
    expect(task.finish()).toBe('task_moved_on');
  });

  test('"I did it myself" earns nobody anything', () => {
    const { sam, leo, assign, send, owed } = house();
    const task = assign(leo, 100);
    send(sam, 'task.doMyself', { taskId: task.taskId });
    expect([task.row().settledAt !== null, owed(leo), owed(sam)]).toEqual([true, 0, 0]);
    expect(task.finish()).toBe('done_by_another');
    expect(task.timeline().at(-1).kind).toBe('claim_refused');
    expect(send(leo, 'task.undoDone', { taskId: task.taskId, doerId: sam })).toBe('forbidden');
  });

  test('a task for anyone goes to the first to claim it, and pays no adult', () => {
    const { sam, leo, maya, assign } = house();
    const [forChild, forAdult] = [assign(null, 500), assign(null, 500)];
    expect([forChild.finish(leo, leo), forChild.finish(maya, maya)]).toEqual([
      null,
      'task_reassigned',
    ]);
    expect(forAdult.finish(sam, sam)).toBe('adult_reward');
    expect([forChild.row().rewardMinor, forAdult.row().rewardMinor]).toEqual([500, 500]);
  });

  test('a missed task can still be done, and then always waits for a parent; a skipped one cannot', () => {
    const { sam, leo, assign, apply, send } = house();
    send(sam, 'household.update', { autoApprove: true });
    const [missed, skipped] = [assign(leo, 100), assign(leo, 100)];
    apply({
      tasks: [
        { ...missed.row(), state: 'missed', settledAt: 1 },
        { ...skipped.row(), state: 'skipped' },
      ],
    });
    expect([missed.finish(), skipped.finish()]).toEqual([null, 'task_moved_on']);
    expect(missed.row()).toMatchObject({ state: 'done', settledAt: null });
  });
});

describe('deciding', () => {
  test("nobody decides their own task, and the only parent's approves itself", () => {
    const { sam, alex, assign, send } = house();
    const [first, second] = [assign(sam), assign(sam)];
    first.finish();
    expect([first.approve(sam), first.reject(sam), first.approve(alex)]).toEqual([
      'own_task',
      'own_task',
      null,
    ]);
    send(alex, 'member.leave', {});
    second.finish();
    expect(second.row()).toMatchObject({ state: 'approved', decidedBy: null });
  });

  test('an approval of an earlier attempt, or of another reward, changes nothing', () => {
    const { sam, alex, leo, assign, send } = house();
    const task = assign(leo, 200);
    task.finish();
    const firstAttempt = task.seen();
    send(leo, 'task.undoDone', { taskId: task.taskId, doerId: leo });
    task.finish();
    expect(send(sam, 'task.approve', firstAttempt)).toBe('task_changed');
    const oldReward = task.seen();
    send(alex, 'task.changeReward', { ...oldReward, toMinor: 900 });
    expect(send(sam, 'task.approve', oldReward)).toBe('task_changed');
  });

  test('auto-approve passes over what was waiting, rejected or reopened', () => {
    const { sam, leo, assign, send } = house();
    const [waiting, rejected, reopened] = [assign(leo), assign(leo), assign(leo)];
    for (const task of [waiting, rejected, reopened]) task.finish();
    rejected.reject();
    send(leo, 'task.retry', { taskId: rejected.taskId });
    send(sam, 'task.reopen', { ...reopened.seen(), owedMinor: 0 });
    send(sam, 'household.update', { autoApprove: true });
    for (const task of [rejected, reopened]) task.finish();
    expect([waiting, rejected, reopened].map((task) => task.row().state)).toEqual([
      'done',
      'done',
      'done',
    ]);
    expect(rejected.row().rejectReason).toBe('Not finished');
  });

  test('Done can be taken back until a parent decides, or for ten minutes if nobody did', () => {
    const { sam, leo, assign, send, clock } = house();
    const [decided, quick, slow] = [assign(leo), assign(leo), assign(leo)];
    const undo = ({ taskId }) => send(leo, 'task.undoDone', { taskId, doerId: leo });
    decided.finish();
    decided.approve();
    send(sam, 'household.update', { autoApprove: true });
    for (const task of [quick, slow]) task.finish();
    clock.now += 10 * MINUTE_MS;
    expect([undo(decided), undo(quick)]).toEqual(['task_moved_on', null]);
    clock.now += 1;
    expect(undo(slow)).toBe('too_late_to_undo');
  });
});

describe('stale taps', () => {
  test("an Undo meant for one child leaves another's Done standing", () => {
    const { sam, leo, maya, assign, send, owed } = house();
    send(sam, 'household.update', { autoApprove: true });
    const task = assign(leo, 500);
    task.edit({ assigneeId: maya });
    task.finish(maya, maya);
    expect([send(sam, 'task.undoDone', { taskId: task.taskId, doerId: leo }), owed(maya)]).toEqual([
      'task_changed',
      500,
    ]);
  });

  test('a Reopen from before the approval leaves the earnings standing', () => {
    const { rows, clock, sam, alex, leo, assign, send, owed } = house();
    const task = assign(leo, 400);
    task.finish();
    const { type, args } = taskActions(task.row(), rows, sam, clock.now).reopen;
    task.approve(alex);
    expect([send(sam, type, args), owed(leo)]).toEqual(['task_changed', 400]);
  });
});

describe('editing', () => {
  test('the timeline keeps old rewards in the currency that they were in', () => {
    const { sam, leo, assign, send } = house();
    const task = assign(leo, 200);
    task.edit({ rewardMinor: 300 });
    send(sam, 'household.changeCurrency', { currency: 'JPY' });
    expect(describeEvent(task.timeline().at(-1), { locale: 'en-US', nameOf: () => 'Sam' })).toBe(
      'Sam changed the reward from $2.00 to $3.00',
    );
  });

  test('from Done on, the assignee and the reward hold, and the rest does not', () => {
    const { sam, leo, maya, assign, send } = house();
    const task = assign(leo, 500);
    task.finish();
    const edits = [{ assigneeId: maya }, { rewardMinor: 100 }, { title: 'Renamed' }];
    expect(edits.map((changes) => task.edit(changes))).toEqual([
      'assignee_fixed',
      'reward_needs_confirming',
      null,
    ]);
    send(sam, 'task.reopen', { ...task.seen(), owedMinor: 0 });
    expect(task.edit({ assigneeId: maya })).toBeNull();
  });

  test("an adult's task has no reward, however it comes to them", () => {
    const { sam, alex, leo, assign, send, owed } = house();
    const [handedOver, open, earned] = [assign(leo, 100), assign(leo, 100), assign(leo, 100)];
    handedOver.edit({ assigneeId: alex });
    expect(handedOver.edit({ rewardMinor: 50 })).toBe('adult_reward');
    earned.finish();
    earned.approve();
    send(sam, 'member.changeRole', { memberId: leo, role: 'parent' });
    expect([handedOver.row().rewardMinor, open.row().rewardMinor, owed(leo)]).toEqual([0, 0, 100]);
  });

  test('a delete that did not know of the earnings is refused, and a paid task takes no change', () => {
    const { rows, sam, leo, assign, send } = house();
    const task = assign(leo, 200);
    task.finish();
    task.approve();
    expect(send(sam, 'task.delete', { taskId: task.taskId, owedMinor: 0 })).toBe('task_changed');
    send(sam, 'payout.markPaid', markPaidIntent(leo, unpaidLines(rows, leo), 'USD', 200).args);
    expect(task.edit({ title: 'Renamed' })).toBe('task_paid');
    expect(taskActions(task.row(), rows, sam, 0)).toEqual({});
  });

  test('a title counts what a person sees as characters, after trimming', () => {
    const { leo, assign } = house();
    const task = assign(leo);
    expect(task.edit({ title: ` ${'👨‍👩‍👧‍👦'.repeat(80)} ` })).toBeNull();
    expect(task.edit({ title: 'x'.repeat(81) })).toBe('text_too_long');
    expect(task.edit({ title: `x${'\u0301'.repeat(5000)}` })).toBe('text_too_long');
    expect(task.edit({ title: ' \n ' })).toBe('text_missing');
  });
});

test('each sender can remind once an hour, and a refused try does not restart the hour', () => {
  const { sam, leo, maya, assign, send, clock } = house();
  const { taskId } = assign(leo);
  const remind = (by) => send(by, 'task.remind', { taskId });
  expect([remind(sam), remind(maya), remind(leo)]).toEqual([null, null, 'nobody_to_remind']);
  clock.now += HOUR_MS - 1;
  expect(remind(sam)).toBe('reminder_already_sent');
  clock.now += 1;
  expect(remind(sam)).toBeNull();
});

test('a task with no time is due all day', () => {
  const clock = { date: '2027-01-07', time: '21:01' };
  const group = (dueDate, dueTime = null) => dueGroup({ dueDate, dueTime }, clock);
  expect([
    group('2027-01-07'),
    group('2027-01-07', '21:00'),
    group('2027-01-06'),
    group('2027-01-08'),
    group(null),
  ]).toEqual(['today', 'overdue', 'overdue', 'later', 'any_time']);
});

test('an emoji is suggested by whole words, things before actions', () => {
  expect(['Feed the cats', 'WASH CAR', 'Carpet', 'Dishes'].map(suggestEmoji)).toEqual([
    '🐈',
    '🚗',
    '⭐',
    '🍽️',
  ]);
});
