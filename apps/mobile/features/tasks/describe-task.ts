import { nameOf, type Task } from '@family-chores/core';
import type { Home } from '@/features/shell/home';
import { formatDay, formatHouseholdTime } from '@/ui/format-date';

export function describeAssignee(task: Task, home: Home): string {
  return task.assigneeId === null ? 'Anyone' : nameOf(home, task.assigneeId);
}

/** For a list, where today's tasks stand under a heading that says so. */
export function describeDueBriefly(task: Task, home: Home): string | null {
  if (task.dueDate !== home.today) return describeDue(task, home);
  return task.dueTime && formatHouseholdTime(task.dueTime, home.household.timeZone, home.now);
}

export function describeDue(
  { dueDate, dueTime }: Task,
  { today, household, now }: Home,
): string | null {
  if (dueDate === null) return null;
  const day = formatDay(dueDate, today);
  return dueTime === null
    ? day
    : `${day}, ${formatHouseholdTime(dueTime, household.timeZone, now)}`;
}
