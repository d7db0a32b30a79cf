import { LIMITS, refuse, type Outcome } from '@family-chores/core';
import type { Db } from '../db/database';
import type { OpenHousehold } from '../sync/transact';

/**
 * Passes outcomes through until a household has as many unsettled tasks as devices should hold.
 * No command sees them all, so they are counted here, and only when one is added.
 */
export function limitOpenTasks(
  trx: Db,
  household: OpenHousehold,
): (outcome: Outcome) => Promise<Outcome> {
  let stored: number | undefined;
  let addedSoFar = 0;

  async function countStored(): Promise<number> {
    const { count } = await trx
      .selectFrom('tasks')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('householdId', '=', household.id)
      .where('settledAt', 'is', null)
      .executeTakeFirstOrThrow();
    return count;
  }

  return async (outcome) => {
    let added = 0;
    for (const { id, settledAt } of outcome.changes.tasks ?? []) {
      added += Number(settledAt === null) - Number(household.rows.tasks[id]?.settledAt === null);
    }
    if (added > 0) {
      stored ??= await countStored();
      if (stored + addedSoFar + added > LIMITS.openTasks) return refuse('too_many_tasks');
    }
    addedSoFar += added;
    return outcome;
  };
}
