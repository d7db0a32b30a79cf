import { accept, refuse } from '../commands/command';
import { checkAmount } from '../money/check-amount';
import { notify } from '../notifications/notify';
import { checkReward } from './fields';
import { record } from './record';
import { checkChangeable, checkCurrency, checkSeen, taskCommand } from './task-command';

/** The confirmed step that changes the reward for work that the parent knows is done. */
export const changeReward = taskCommand<'task.changeReward'>(
  'parents',
  (task, { toMinor, ...seen }, context, rows) => {
    const changed = { ...task, rewardMinor: toMinor };
    const refusal =
      checkChangeable(task) ??
      checkSeen(task, seen) ??
      checkAmount(toMinor) ??
      checkCurrency(changed, context) ??
      checkReward(rows, task.assigneeId, toMinor);
    if (refusal) return refuse(refusal);
    if (toMinor === task.rewardMinor) return accept();

    return accept({
      ...record(context, changed, { kind: 'reward_changed', fromMinor: task.rewardMinor, toMinor }),
      notifications: notify(rows, context, 'reward_changed', [task.assigneeId], changed),
    });
  },
);
