import { accept, refuse } from '../commands/command';
import { withoutAdultReward } from './fields';
import { record } from './record';
import { hasBeenDone, owedMinor } from './task';
import { checkChangeable, checkCurrency, taskCommand } from './task-command';

export const deleteTask = taskCommand<'task.delete'>('parents', (task, seen, context) => {
  if (task.deletedAt !== null) return accept();
  const refusal = checkChangeable(task);
  if (refusal) return refuse(refusal);
  // Earned money is taken away only by a parent who was shown the amount.
  if (seen.owedMinor !== owedMinor(task)) return refuse('task_changed');
  return accept(record(context, { ...task, deletedAt: context.now }, { kind: 'deleted' }));
});

export const restoreTask = taskCommand<'task.restore'>('parents', (task, _args, context, rows) => {
  if (task.deletedAt === null) return accept();
  const refusal = checkCurrency(task, context);
  if (refusal) return refuse(refusal);

  const restored = { ...task, deletedAt: null, currency: context.household.currency };
  const asItStands = hasBeenDone(task) ? restored : withoutAdultReward(rows, restored);
  return accept(record(context, asItStands, { kind: 'restored' }));
});
