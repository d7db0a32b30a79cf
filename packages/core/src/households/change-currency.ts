import { accept, refuse, type Command } from '../commands/command';
import { checkAmount } from '../money/check-amount';
import { isCurrency, sameFaceValue } from '../money/currencies';
import { owedMinor } from '../tasks/task';
import type { Task } from '../tasks/task.schema';

export const changeCurrency: Command<'household.changeCurrency'> = {
  who: 'parents',
  mayQueue: true,
  needs: () => [
    { table: 'tasks', where: { settledAt: null } },
    { table: 'entries', where: { paidAt: null } },
  ],
  run(rows, { currency }, { household }) {
    if (!isCurrency(currency)) return refuse('currency_unknown');
    if (currency === household.currency) return accept();

    const unsettled = Object.values(rows.tasks).filter((task) => task.settledAt === null);
    const isAnythingOwed =
      unsettled.some((task) => owedMinor(task) > 0) ||
      Object.values(rows.entries).some((entry) => entry.paidAt === null);
    if (isAnythingOwed) return refuse('money_owed');

    const tasks: Task[] = [];
    for (const task of unsettled) {
      const rewardMinor = sameFaceValue(task.rewardMinor, task.currency, currency);
      if (rewardMinor === null || checkAmount(rewardMinor)) {
        return refuse({ code: 'reward_inexact', currency });
      }
      tasks.push({ ...task, rewardMinor, currency });
    }
    return accept({ households: [{ ...household, currency }], tasks });
  },
};
