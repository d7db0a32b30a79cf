import type { Args, CommandType } from '../commands/args.schema';
import { refuse, type Command, type Context, type Outcome } from '../commands/command';
import type { Member } from '../members/member.schema';
import type { Refusal } from '../refusals/refusal.schema';
import type { Rows } from '../tables/rows';
import type { Id } from '../values.schema';
import type { SeenWork, Task } from './task.schema';

type TaskCommandType = Exclude<Extract<CommandType, `task.${string}`>, 'task.create'>;

/** A command about one existing task. A missing task looks the same as a forbidden one. */
export function taskCommand<Type extends TaskCommandType>(
  who: Command<Type>['who'],
  run: (task: Task, args: Args<Type>, context: Context, rows: Rows) => Outcome,
): Command<Type> {
  return {
    who,
    mayQueue: true,
    needs: ({ taskId }) => [{ table: 'tasks', ids: [taskId] }],
    run(rows, args, context) {
      const task = rows.tasks[args.taskId];
      return task ? run(task, args, context, rows) : refuse('forbidden');
    },
  };
}

/** People record their own work, and a parent may record anyone's. */
export function mayActFor(actor: Member, memberId: Id | null): boolean {
  return actor.role === 'parent' || actor.id === memberId;
}

/** Paid and deleted tasks take no changes. */
export function checkChangeable(task: Task): Refusal | null {
  if (task.deletedAt !== null) return { code: 'task_deleted' };
  return task.paidAt === null ? null : { code: 'task_paid' };
}

/** A task settled before the currency changed cannot bring its reward back into play. */
export function checkCurrency(task: Task, { household }: Context): Refusal | null {
  const isForeign = task.rewardMinor > 0 && task.currency !== household.currency;
  return isForeign ? { code: 'currency_changed' } : null;
}

export function checkSeen(task: Task, seen: SeenWork): Refusal | null {
  const isSame =
    seen.attempt === task.attempt &&
    seen.rewardMinor === task.rewardMinor &&
    seen.currency === task.currency;
  return isSame ? null : { code: 'task_changed' };
}

/** The task is no longer in the state that the command expects: says where it is, and who by. */
export function movedOn(task: Task): Refusal {
  return { code: 'task_moved_on', state: task.state, byId: task.decidedBy };
}
