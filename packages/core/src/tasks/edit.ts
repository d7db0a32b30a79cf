import type { Args } from '../commands/args.schema';
import { accept, refuse } from '../commands/command';
import { notify } from '../notifications/notify';
import type { Refusal } from '../refusals/refusal.schema';
import type { Rows } from '../tables/rows';
import { checkAssignee, checkFields, checkReward, cleanFields, withoutAdultReward } from './fields';
import { record, type Step } from './record';
import { hasBeenDone, isOpen } from './task';
import { checkChangeable, taskCommand } from './task-command';
import type { Task } from './task.schema';

const DETAILS = ['title', 'notes', 'emoji', 'dueDate', 'dueTime'] as const;

/** Checks a change to who does the task or what it pays. */
function checkTerms(
  rows: Rows,
  task: Task,
  { changes, currency }: Args<'task.edit'>,
): Refusal | null {
  const { assigneeId = task.assigneeId, rewardMinor = task.rewardMinor } = changes;
  if (assigneeId !== task.assigneeId) {
    if (!isOpen(task)) return { code: 'assignee_fixed' };
    const refusal = checkAssignee(rows, assigneeId);
    if (refusal) return refusal;
  }
  if (rewardMinor === task.rewardMinor) return null;
  if (hasBeenDone(task)) return { code: 'reward_needs_confirming' };
  if (currency !== task.currency) return { code: 'currency_changed' };
  return checkReward(rows, assigneeId, rewardMinor);
}

function stepsBetween(task: Task, edited: Task): Step[] {
  const steps: Step[] = [];
  if (DETAILS.some((field) => edited[field] !== task[field])) steps.push({ kind: 'edited' });
  if (edited.assigneeId !== task.assigneeId) {
    steps.push({ kind: 'reassigned', subjectId: edited.assigneeId });
  }
  if (edited.rewardMinor !== task.rewardMinor) {
    steps.push({
      kind: 'reward_changed',
      fromMinor: task.rewardMinor,
      toMinor: edited.rewardMinor,
    });
  }
  return steps;
}

/** An edit carries only the fields that were changed, so two parents' edits merge. */
export const editTask = taskCommand<'task.edit'>('parents', (task, args, context, rows) => {
  const merged = { ...task, ...args.changes };
  if (args.changes.dueDate === null) merged.dueTime = args.changes.dueTime ?? null;
  const refusal = checkChangeable(task) ?? checkFields(merged) ?? checkTerms(rows, task, args);
  if (refusal) return refuse(refusal);

  const isReassigned = merged.assigneeId !== task.assigneeId;
  const edited = cleanFields<Task>(
    isReassigned ? withoutAdultReward(rows, { ...merged, state: 'assigned' }) : merged,
  );
  const steps = stepsBetween(task, edited);
  if (steps.length === 0) return accept();

  const isNews = isReassigned || edited.rewardMinor !== task.rewardMinor;
  const kind = isReassigned ? 'task_assigned' : 'reward_changed';
  return accept({
    ...record(context, edited, ...steps),
    notifications: isNews ? notify(rows, context, kind, [edited.assigneeId], edited) : [],
  });
});
