import { accept, refuse, type Context } from '../commands/command';
import { notify } from '../notifications/notify';
import type { Rows } from '../tables/rows';
import { withoutAdultReward } from './fields';
import { record } from './record';
import { isOpen, NOT_DONE, owedMinor } from './task';
import { checkChangeable, checkCurrency, mayActFor, movedOn, taskCommand } from './task-command';
import type { Task } from './task.schema';

export function openAgain(rows: Rows, task: Task, { household }: Context): Task {
  return withoutAdultReward(rows, { ...task, ...NOT_DONE, currency: household.currency });
}

/** The reason for the rejection stays, so that the doer still knows what to put right. */
export const retry = taskCommand<'task.retry'>('members', (task, _args, context, rows) => {
  if (!mayActFor(context.actor, task.assigneeId)) return refuse('forbidden');
  const refusal = checkChangeable(task);
  if (refusal) return refuse(refusal);
  if (isOpen(task)) return accept();
  if (task.state !== 'rejected') return refuse(movedOn(task));

  const step = { kind: 'retried', subjectId: task.assigneeId } as const;
  return accept(record(context, openAgain(rows, task, context), step));
});

export const reopen = taskCommand<'task.reopen'>('parents', (task, seen, context, rows) => {
  const refusal = checkChangeable(task) ?? checkCurrency(task, context);
  if (refusal) return refuse(refusal);
  if (isOpen(task)) return accept();
  if (seen.attempt !== task.attempt || seen.owedMinor !== owedMinor(task))
    return refuse('task_changed');

  const open = { ...openAgain(rows, task, context), needsParent: true };
  return accept({
    ...record(context, open, { kind: 'reopened' }),
    notifications: notify(rows, context, 'task_assigned', [open.assigneeId], open),
  });
});
