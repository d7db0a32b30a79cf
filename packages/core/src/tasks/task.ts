import { MINUTE_MS } from '../calendar/durations';
import type { Instant } from '../values.schema';
import type { SeenWork, Task } from './task.schema';

const UNDO_AUTO_APPROVAL_MS = 10 * MINUTE_MS;

/** Waiting to be done. A rejected task is not, until it is retried. */
export function isOpen(task: Task): boolean {
  return task.deletedAt === null && (task.state === 'assigned' || task.state === 'in_progress');
}

/** From Done on, who did the task and what it pays no longer change by an ordinary edit. */
export function hasBeenDone(task: Task): boolean {
  return task.state === 'done' || task.state === 'approved' || task.state === 'rejected';
}

export function isWaitingForApproval(task: Task): boolean {
  return task.deletedAt === null && task.state === 'done';
}

export function isAutoApproved(task: Task): boolean {
  return task.state === 'approved' && task.decidedBy === null;
}

export function isFreshlyAutoApproved(task: Task, now: Instant): boolean {
  return isAutoApproved(task) && now - (task.decidedAt ?? 0) <= UNDO_AUTO_APPROVAL_MS;
}

/** What the task has earned its assignee, paid or not. Doing it for them earns nobody anything. */
export function earnedMinor(task: Task): number {
  const hasEarned =
    task.state === 'approved' && task.deletedAt === null && task.doneBy === task.assigneeId;
  return hasEarned ? task.rewardMinor : 0;
}

export function owedMinor(task: Task): number {
  return task.paidAt === null ? earnedMinor(task) : 0;
}

export function isSettled(task: Task): boolean {
  if (task.deletedAt !== null || task.state === 'missed' || task.state === 'skipped') return true;
  return task.state === 'approved' && owedMinor(task) === 0;
}

/** What a decision says that the parent was looking at. */
export function seenWork({ id, attempt, rewardMinor, currency }: Task): SeenWork {
  return { taskId: id, attempt, rewardMinor, currency };
}

export const NOT_DECIDED = { decidedBy: null, decidedAt: null } as const;

export const NOT_DONE = {
  ...NOT_DECIDED,
  state: 'assigned',
  doneBy: null,
  recordedBy: null,
  completedAt: null,
} as const;
