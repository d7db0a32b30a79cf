import {
  overlay,
  type Id,
  type Instant,
  type Need,
  type Outcome,
  type Rows,
} from '@family-chores/core';
import type { Db } from '../db/database';
import { Refused } from '../http/refused';
import type { Services } from '../services';
import { commit, type Pending } from './commit';
import { loadRows } from './load-rows';

/** A household that is locked until the transaction ends. */
export interface OpenHousehold {
  id: Id;
  /** As loaded, with what has been applied since. */
  rows: Rows;
  apply: (outcome: Outcome) => void;
  applyOrRefuse: (outcome: Outcome) => void;
}

export interface Work {
  trx: Db;
  now: Instant;
  open: (householdId: Id, needs?: Need[]) => Promise<OpenHousehold>;
}

export type Door = Pick<Services, 'db' | 'live' | 'outbox' | 'now'>;

/**
 * The one door through which a household changes. What `work` applies is written with a new
 * version, in the same transaction as its pushes, and devices are told after the commit.
 */
export async function transact<Value>(
  { db, live, outbox, now: clock }: Door,
  work: (work: Work) => Promise<Value>,
): Promise<Value> {
  const { value, commits } = await db.transaction().execute(async (trx) => {
    const now = clock();
    const opened = new Map<Id, { pending: Pending; household: OpenHousehold }>();

    async function open(id: Id, needs: Need[] = []): Promise<OpenHousehold> {
      const known = opened.get(id);
      if (known) return known.household;
      // Loading is a statement of its own: one that waited for the lock would see stale rows.
      const head = await trx
        .selectFrom('heads')
        .select(['version', 'resetVersion'])
        .where('householdId', '=', id)
        .forUpdate()
        .executeTakeFirst();
      const before = await loadRows(trx, id, needs);
      const { rows, apply: lay } = overlay(before);
      const pending: Pending = { householdId: id, head, before, after: rows, effects: [] };

      const apply = ({ changes, effects }: Outcome): void => {
        lay(changes);
        pending.effects.push(...effects);
      };
      const applyOrRefuse = (outcome: Outcome): void => {
        if (outcome.refusal) throw new Refused(outcome.refusal);
        apply(outcome);
      };
      const household = { id, rows, apply, applyOrRefuse };
      opened.set(id, { pending, household });
      return household;
    }

    const result = await work({ trx, now, open });
    const made = [];
    for (const { pending } of opened.values()) made.push(await commit(trx, pending, now));
    return { value: result, commits: made.filter((each) => each !== null) };
  });

  for (const { news } of commits) live.announce(news);
  if (commits.some(({ hasPushes }) => hasPushes)) outbox.wake();
  return value;
}
