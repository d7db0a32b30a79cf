import { decimalsOf, type Task } from '@family-chores/core';

const OFFERED = 3;

/** The rewards that a household gives most, smallest first. A new one gets 0.50, 1 and 2, or 50, 100 and 200. */
export function usualRewards(tasks: Task[], currency: string): number[] {
  const one = Math.max(100, 10 ** decimalsOf(currency));
  const uses = new Map([one, 2 * one, one / 2].map((amountMinor) => [amountMinor, 0]));
  for (const { rewardMinor } of tasks.filter(
    (task) => task.currency === currency && task.rewardMinor > 0,
  )) {
    uses.set(rewardMinor, (uses.get(rewardMinor) ?? 0) + 1);
  }
  return [...uses]
    .sort(([, some], [, others]) => others - some)
    .slice(0, OFFERED)
    .map(([amountMinor]) => amountMinor)
    .sort((smaller, larger) => smaller - larger);
}
