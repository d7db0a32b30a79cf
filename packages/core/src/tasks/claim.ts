import type { Member } from '../members/member.schema';
import type { Refusal } from '../refusals/refusal.schema';
import type { Rows } from '../tables/rows';
import type { Id } from '../values.schema';
import { checkAssignee, withoutAdultReward } from './fields';
import { mayActFor } from './task-command';
import type { Task } from './task.schema';

export function checkDoer(rows: Rows, actor: Member, doerId: Id): Refusal | null {
  return mayActFor(actor, doerId) ? checkAssignee(rows, doerId) : { code: 'forbidden' };
}

/** Whether the task is still there for this doer. One with no assignee goes to the first to ask. */
export function checkClaim(task: Task, doerId: Id): Refusal | null {
  if (task.deletedAt !== null) return { code: 'task_deleted' };
  return (task.assigneeId ?? doerId) === doerId ? null : { code: 'task_reassigned' };
}

export function claimed(rows: Rows, task: Task, doerId: Id): Task {
  return withoutAdultReward(rows, { ...task, assigneeId: doerId });
}
