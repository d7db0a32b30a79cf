import { accept, refuse, type Context } from '../commands/command';
import { isOnlyParent, parentIds } from '../members/members';
import { notify } from '../notifications/notify';
import type { Rows } from '../tables/rows';
import type { Id } from '../values.schema';
import { checkClaim, checkDoer, claimed } from './claim';
import { record } from './record';
import { openAgain } from './reopen';
import { isAutoApproved, isFreshlyAutoApproved, isOpen } from './task';
import { checkChangeable, checkCurrency, mayActFor, movedOn, taskCommand } from './task-command';
import type { Task } from './task.schema';

function markedDone(task: Task, doneBy: Id, { actor, tappedAt }: Context): Task {
  return {
    ...task,
    state: 'done',
    attempt: task.attempt + 1,
    needsParent: task.needsParent || task.state === 'missed',
    doneBy,
    recordedBy: actor.id,
    completedAt: tappedAt,
  };
}

function autoApproved(task: Task, now: number): Task {
  return { ...task, state: 'approved', decidedBy: null, decidedAt: now };
}

/** The only parent's own task has nobody else to approve it. */
function approvesItself(rows: Rows, task: Task, doerId: Id, { household }: Context): boolean {
  return (household.autoApprove && !task.needsParent) || isOnlyParent(rows, doerId);
}

export const finish = taskCommand<'task.finish'>('members', (task, { doerId }, context, rows) => {
  const wrongDoer = checkDoer(rows, context.actor, task, doerId);
  if (wrongDoer) return refuse(wrongDoer);

  const tooLate = checkClaim(task, doerId);
  if (tooLate) {
    const claim = { ...task, doneBy: doerId };
    return refuse(tooLate, {
      ...record(context, task, { kind: 'claim_refused', subjectId: doerId }),
      notifications: notify(rows, context, 'claim_refused', parentIds(rows), claim),
    });
  }

  const isRepeatedTap = task.doneBy === doerId && task.state !== 'rejected';
  if (isRepeatedTap) return accept();
  if (!isOpen(task) && task.state !== 'missed') return refuse(movedOn(task));
  const wrongCurrency = checkCurrency(task, context);
  if (wrongCurrency) return refuse(wrongCurrency);

  const done = markedDone(claimed(rows, task, doerId), doerId, context);
  const doneStep = { kind: 'done', subjectId: doerId } as const;
  const recorded = approvesItself(rows, done, doerId, context)
    ? record(context, autoApproved(done, context.now), doneStep, {
        kind: 'approved',
        actorId: null,
      })
    : record(context, done, doneStep);
  const notifications = notify(rows, context, 'task_done', parentIds(rows), done);
  return accept({ ...recorded, notifications });
});

/** A parent does someone else's task. It leaves their list, and nobody earns. */
export const doMyself = taskCommand<'task.doMyself'>('parents', (task, _args, context) => {
  const { actor, now } = context;
  const refusal = checkChangeable(task);
  if (refusal) return refuse(refusal);
  if (task.assigneeId === actor.id) return refuse('own_task');
  if (!isOpen(task) && task.state !== 'rejected') return refuse(movedOn(task));

  const done = autoApproved(markedDone(task, actor.id, context), now);
  return accept(record(context, done, { kind: 'done', subjectId: actor.id }));
});

export const undoDone = taskCommand<'task.undoDone'>(
  'members',
  (task, { doerId }, context, rows) => {
    const { actor, now } = context;
    if (!mayActFor(actor, doerId)) return refuse('forbidden');
    const refusal = checkChangeable(task) ?? checkCurrency(task, context);
    if (refusal) return refuse(refusal);
    if (isOpen(task)) return accept();
    if (task.doneBy !== doerId) return refuse('task_changed');
    if (task.state !== 'done' && !isFreshlyAutoApproved(task, now)) {
      return refuse(isAutoApproved(task) ? 'too_late_to_undo' : movedOn(task));
    }

    return accept(record(context, openAgain(rows, task, context), { kind: 'done_undone' }));
  },
);
