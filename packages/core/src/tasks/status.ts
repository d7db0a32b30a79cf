import type { Task } from './task.schema';

export const TASK_STATUS_LABELS = {
  assigned: 'Assigned',
  in_progress: 'In-Progress',
  done: 'Done',
  approved: 'Approved',
  paid: 'Paid',
  rejected: 'Rejected',
  missed: 'Missed',
  skipped: 'Skipped',
  deleted: 'Deleted',
} as const;

/** A task's state as people see it, where paid and deleted count as states too. */
export type TaskStatus = keyof typeof TASK_STATUS_LABELS;

export function taskStatus(task: Task): TaskStatus {
  if (task.deletedAt !== null) return 'deleted';
  return task.paidAt === null ? task.state : 'paid';
}
