import type { WallClock } from '../calendar/wall-clock';
import type { Task } from './task.schema';

export const DUE_GROUPS = ['overdue', 'today', 'later', 'any_time'] as const;

export type DueGroup = (typeof DUE_GROUPS)[number];

/** `clock` is the household's. A task with no time is due by the end of its day. */
export function dueGroup({ dueDate, dueTime }: Task, clock: WallClock): DueGroup {
  if (dueDate === null) return 'any_time';
  if (dueDate !== clock.date) return dueDate < clock.date ? 'overdue' : 'later';
  return dueTime !== null && dueTime < clock.time ? 'overdue' : 'today';
}

function compare<Value extends string | number>(one: Value, other: Value): number {
  if (one === other) return 0;
  return one < other ? -1 : 1;
}

/** Soonest first. It ignores the state, so a row stays in its place when it is ticked. */
export function byDue(one: Task, other: Task): number {
  return (
    compare(one.dueDate ?? '9999', other.dueDate ?? '9999') ||
    compare(one.dueTime ?? '24:00', other.dueTime ?? '24:00') ||
    compare(one.createdAt, other.createdAt) ||
    compare(one.id, other.id)
  );
}
