import { seenWork, type Args, type Id, type Task } from '@family-chores/core';
import { HOME, type Person } from './people';

export function newTask(
  title: string,
  assigneeId: Id | null,
  rewardMinor = 0,
): Args<'task.create'> {
  const blank = { notes: '', emoji: '⭐', dueDate: null, dueTime: null };
  return { ...blank, title, assigneeId, rewardMinor, currency: HOME.currency };
}

export async function taskTitled(person: Person, title: string): Promise<Task> {
  const task = Object.values((await person.rows()).tasks).find((each) => each.title === title);
  if (!task) throw new Error(`There is no task "${title}"`);
  return task;
}

export async function assign(
  parent: Person,
  title: string,
  assignee: Person,
  rewardMinor = 0,
  extra: Partial<Args<'task.create'>> = {},
): Promise<Task> {
  const refusal = await parent.send('task.create', {
    ...newTask(title, assignee.memberId, rewardMinor),
    ...extra,
  });
  if (refusal) throw new Error(`"${title}" was refused: ${refusal.code}`);
  return taskTitled(parent, title);
}

export async function finished(
  parent: Person,
  title: string,
  child: Person,
  rewardMinor = 0,
): Promise<Task> {
  const { id } = await assign(parent, title, child, rewardMinor);
  await child.send('task.finish', { taskId: id, doerId: child.memberId });
  return taskTitled(parent, title);
}

export async function approved(
  parent: Person,
  title: string,
  child: Person,
  rewardMinor = 0,
): Promise<Task> {
  await parent.send('task.approve', seenWork(await finished(parent, title, child, rewardMinor)));
  return taskTitled(parent, title);
}
