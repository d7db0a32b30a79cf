import type { Member } from '../members/member.schema';
import type { Refusal } from '../refusals/refusal.schema';
import type { Rows } from '../tables/rows';
import type { Id } from '../values.schema';
import { checkAssignee, checkReward, withoutAdultReward } from './fields';
import { mayActFor } from './task-command';
import type { Task } from './task.schema';

export function checkDoer(rows: Rows, actor: Member, task: Task, doerId: Id): Refusal | null {
  if (!mayActFor(actor, doerId)) return { code: 'forbidden' };
  // An adult's claim would wipe the reward off the task. "I did it myself" keeps it, and can be undone.
  const onOffer = task.assigneeId === null ? task.rewardMinor : 0;
  return checkAssignee(rows, doerId) ?? checkReward(rows, doerId, onOffer);
}

/** Whether the task is still there for this doer. One with no assignee goes to the first to ask. */
export function checkClaim(task: Task, doerId: Id): Refusal | null {
  if (task.deletedAt !== null) return { code: 'task_deleted' };
  if ((task.assigneeId ?? doerId) !== doerId) return { code: 'task_reassigned' };
  return (task.doneBy ?? doerId) === doerId ? null : { code: 'done_by_another' };
}

export function claimed(rows: Rows, task: Task, doerId: Id): Task {
  return withoutAdultReward(rows, { ...task, assigneeId: doerId });
}
