import { v5 as uuidFrom } from 'uuid';
import { startHousehold } from '../households/start';
import { joinHousehold } from '../members/join';
import { totalMinor, unpaidLines } from '../money/unpaid';
import { noRows, overlay } from '../tables/rows';
import { seenWork } from '../tasks/task';
import { runCommand } from './run-command';

/** A household in memory. Sam and Alex are the parents, and Leo and Maya the children. */
export function house() {
  const { rows, apply } = overlay(noRows());
  let ids = 0;
  const newId = () => uuidFrom(String((ids += 1)), uuidFrom.URL);
  const clock = { now: Date.UTC(2027, 0, 6, 12) };
  const admit = ({ changes }) => (apply(changes), changes.members[0].id);
  const stamp = () => ({ now: (clock.now += 1), newId });

  const home = { name: 'Home', currency: 'USD', timeZone: 'America/New_York', displayName: 'Sam' };
  const sam = admit(startHousehold(newId(), home, newId(), stamp()));
  const [alex, leo, maya] = [
    ['Alex', 'parent'],
    ['Leo', 'child'],
    ['Maya', 'child'],
  ].map(([name, role]) => admit(joinHousehold(rows, { name, role, userId: newId() }, stamp())));

  function run(actorId, type, args) {
    const outcome = runCommand(
      rows,
      { id: newId(), type, args, tappedAt: clock.now },
      actorId,
      clock.now,
    );
    apply(outcome.changes);
    return outcome;
  }

  /** Gives the refusal's code, or null. */
  const send = (actorId, type, args) => run(actorId, type, args).refusal?.code ?? null;

  function assign(assigneeId, rewardMinor = 0, extra = {}) {
    const fields = {
      title: 'Chore',
      notes: '',
      emoji: '⭐',
      dueDate: null,
      dueTime: null,
      currency: 'USD',
    };
    const taskId = run(sam, 'task.create', { ...fields, assigneeId, rewardMinor, ...extra }).changes
      .tasks[0].id;
    const row = () => rows.tasks[taskId];
    return {
      taskId,
      row,
      seen: () => seenWork(row()),
      finish: (by = assigneeId, doerId = assigneeId) => send(by, 'task.finish', { taskId, doerId }),
      approve: (by = sam) => send(by, 'task.approve', seenWork(row())),
      reject: (by = sam) => send(by, 'task.reject', { ...seenWork(row()), reason: 'Not finished' }),
      edit: (changes, by = sam) => send(by, 'task.edit', { taskId, changes, currency: 'USD' }),
      timeline: () =>
        Object.values(rows.taskEvents)
          .filter((event) => event.taskId === taskId)
          .sort((one, other) => one.step - other.step),
    };
  }

  const owed = (childId) => totalMinor(unpaidLines(rows, childId));
  return { rows, apply, clock, sam, alex, leo, maya, run, send, assign, owed };
}
