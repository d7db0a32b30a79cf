import { wouldAccept, type Intent } from '../commands/run-command';
import { noRows, type Rows } from '../tables/rows';
import type { Id, Instant } from '../values.schema';
import { owedMinor, seenWork } from './task';
import type { Task } from './task.schema';

function intentsFor(task: Task, actorId: Id): Record<TaskAction, Intent> {
  const { id: taskId, attempt } = task;
  const doerId = task.assigneeId ?? actorId;
  const decision = task.state === 'rejected' ? 'rejected' : 'approved';
  return {
    start: { type: 'task.start', args: { taskId, doerId } },
    finish: { type: 'task.finish', args: { taskId, doerId } },
    doMyself: { type: 'task.doMyself', args: { taskId } },
    undoDone: { type: 'task.undoDone', args: { taskId, doerId: task.doneBy ?? doerId } },
    approve: { type: 'task.approve', args: seenWork(task) },
    reject: { type: 'task.reject', args: { ...seenWork(task), reason: '' } },
    undoDecision: { type: 'task.undoDecision', args: { taskId, attempt, decision } },
    retry: { type: 'task.retry', args: { taskId } },
    reopen: { type: 'task.reopen', args: { taskId, attempt, owedMinor: owedMinor(task) } },
    remind: { type: 'task.remind', args: { taskId } },
    delete: { type: 'task.delete', args: { taskId, owedMinor: owedMinor(task) } },
    restore: { type: 'task.restore', args: { taskId } },
  };
}

export type TaskAction =
  | 'start'
  | 'finish'
  | 'doMyself'
  | 'undoDone'
  | 'approve'
  | 'reject'
  | 'undoDecision'
  | 'retry'
  | 'reopen'
  | 'remind'
  | 'delete'
  | 'restore';

export type TaskActions = Partial<Record<TaskAction, Intent>>;

/**
 * What a member can do with a task as it stands, each ready to send. It tries the commands
 * themselves, so a screen's buttons cannot disagree with the rules.
 */
export function taskActions(
  task: Task,
  { households, members }: Pick<Rows, 'households' | 'members'>,
  actorId: Id,
  now: Instant,
): TaskActions {
  const rows = { ...noRows(), households, members, tasks: { [task.id]: task } };
  const intents = Object.entries(intentsFor(task, actorId));
  return Object.fromEntries(
    intents.filter(([, intent]) => wouldAccept(rows, intent, actorId, now)),
  );
}
