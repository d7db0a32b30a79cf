import { accept, refuse, type Context } from '../commands/command';
import { notify } from '../notifications/notify';
import type { Refusal } from '../refusals/refusal.schema';
import { checkText, cleanText } from '../text';
import { record } from './record';
import { NOT_DECIDED } from './task';
import { checkChangeable, checkSeen, movedOn, taskCommand } from './task-command';
import type { SeenWork, Task } from './task.schema';

/** A decision made on an old screen, or after the other parent's, changes nothing. */
function checkDecision(task: Task, seen: SeenWork, { actor }: Context): Refusal | null {
  if (task.deletedAt !== null) return { code: 'task_deleted' };
  if (task.state !== 'done') return movedOn(task);
  return task.assigneeId === actor.id ? { code: 'own_task' } : checkSeen(task, seen);
}

function decided(task: Task, state: 'approved' | 'rejected', { actor, now }: Context): Task {
  return { ...task, state, decidedBy: actor.id, decidedAt: now };
}

export const approve = taskCommand<'task.approve'>('parents', (task, seen, context, rows) => {
  const refusal = checkDecision(task, seen, context);
  if (refusal) return refuse(refusal);

  const approved = decided(task, 'approved', context);
  return accept({
    ...record(context, approved, { kind: 'approved' }),
    notifications: notify(rows, context, 'task_approved', [task.assigneeId], approved),
  });
});

export const reject = taskCommand<'task.reject'>('parents', (task, args, context, rows) => {
  const refusal = checkDecision(task, args, context) ?? checkText('reason', args.reason);
  if (refusal) return refuse(refusal);

  const reason = cleanText('reason', args.reason) || null;
  const rejected = {
    ...decided(task, 'rejected', context),
    needsParent: true,
    rejectReason: reason,
  };
  return accept({
    ...record(context, rejected, { kind: 'rejected', reason }),
    notifications: notify(rows, context, 'task_rejected', [task.assigneeId], rejected),
  });
});

export const undoDecision = taskCommand<'task.undoDecision'>('parents', (task, seen, context) => {
  const refusal = checkChangeable(task);
  if (refusal) return refuse(refusal);
  if (task.assigneeId === context.actor.id) return refuse('own_task');
  if (task.state !== seen.decision || task.decidedBy === null) return refuse(movedOn(task));
  if (task.attempt !== seen.attempt) return refuse('task_changed');

  const waiting: Task = {
    ...task,
    ...NOT_DECIDED,
    state: 'done',
    currency: context.household.currency,
    rejectReason: task.state === 'rejected' ? null : task.rejectReason,
  };
  return accept(record(context, waiting, { kind: 'decision_undone' }));
});
