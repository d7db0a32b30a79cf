import {
  byDue,
  DUE_GROUPS,
  dueGroup,
  HOUR_MS,
  isOpen,
  isWaitingForApproval,
  wallClock,
  type DueGroup,
  type Id,
  type Instant,
  type Task,
} from '@family-chores/core';

export type Segment = 'mine' | 'to_approve' | 'all';

export type SectionName = DueGroup | 'waiting' | 'up_for_grabs' | 'finished';

export interface Section {
  name: SectionName;
  tasks: Task[];
}

export interface Moment {
  now: Instant;
  timeZone: string;
}

const LONGEST_DAY_MS = 26 * HOUR_MS;

const ORDER: SectionName[] = [...DUE_GROUPS, 'up_for_grabs', 'finished'];

/** The chart on the fridge: everything still in play, and what was approved today. */
function chart(tasks: Task[], { now, timeZone }: Moment): Section[] {
  const clock = wallClock(now, timeZone);

  // Reading a wall clock is slow, and most approvals are plainly too old to need it.
  const isToday = (instant: Instant): boolean =>
    now - instant < LONGEST_DAY_MS && wallClock(instant, timeZone).date === clock.date;

  function place(task: Task): SectionName | null {
    if (task.deletedAt !== null || task.state === 'missed' || task.state === 'skipped') return null;
    if (task.state === 'approved') {
      return isToday(task.decidedAt ?? 0) ? 'finished' : null;
    }
    if (task.assigneeId === null) return 'up_for_grabs';
    const group = dueGroup(task, clock);
    // Work that waits for a parent is not the doer's to be late with.
    return group === 'overdue' && task.state === 'done' ? 'today' : group;
  }

  const sections = ORDER.map((name): Section => ({ name, tasks: [] }));
  for (const task of tasks) {
    const name = place(task);
    if (name) sections[ORDER.indexOf(name)]?.tasks.push(task);
  }
  for (const section of sections) section.tasks.sort(byDue);
  return sections;
}

/** Longest wait first. Nobody approves their own. */
export function toApprove(tasks: Task[], parentId: Id): Task[] {
  return tasks
    .filter((task) => isWaitingForApproval(task) && task.assigneeId !== parentId)
    .sort((one, other) => (one.completedAt ?? 0) - (other.completedAt ?? 0));
}

function isFor(memberId: Id, task: Task): boolean {
  return (task.doneBy ?? task.assigneeId ?? memberId) === memberId;
}

export function taskSections(
  tasks: Task[],
  segment: Segment,
  memberId: Id,
  moment: Moment,
): Section[] {
  const sections: Section[] =
    segment === 'to_approve'
      ? [{ name: 'waiting', tasks: toApprove(tasks, memberId) }]
      : chart(segment === 'mine' ? tasks.filter((task) => isFor(memberId, task)) : tasks, moment);
  return sections.filter((section) => section.tasks.length > 0);
}

/** How far a member has got with what could be done today. */
export function progressToday(
  tasks: Task[],
  memberId: Id,
  moment: Moment,
): { done: number; total: number } {
  const todays = taskSections(tasks, 'mine', memberId, moment)
    .filter(({ name }) => name !== 'later' && name !== 'up_for_grabs')
    .flatMap((section) => section.tasks);
  const done = todays.filter((task) => !isOpen(task) && task.state !== 'rejected');
  return { done: done.length, total: todays.length };
}
