import type { Context } from '../commands/command';
import { isSettled } from './task';
import type { Task, TaskEvent } from './task.schema';

export type Step = Pick<TaskEvent, 'kind'> &
  Partial<Pick<TaskEvent, 'actorId' | 'subjectId' | 'reason' | 'fromMinor' | 'toMinor'>>;

/** A changed task together with the entries that the change adds to its timeline. */
export function record(
  { actor, now, tappedAt, newId }: Context,
  task: Task,
  ...steps: Step[]
): { tasks: [Task]; taskEvents: TaskEvent[] } {
  const taskEvents = steps.map((step, index) => ({
    id: newId(`${step.kind} ${task.id}`),
    taskId: task.id,
    step: task.steps + index,
    actorId: actor.id,
    subjectId: null,
    reason: null,
    fromMinor: null,
    toMinor: null,
    currency: task.currency,
    tappedAt,
    createdAt: now,
    ...step,
  }));
  const settledAt = isSettled(task) ? (task.settledAt ?? now) : null;
  return { tasks: [{ ...task, steps: task.steps + steps.length, settledAt }], taskEvents };
}
