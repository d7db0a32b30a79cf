import {
  currentMembers,
  groupChanges,
  isVisible,
  NOBODY,
  TABLE_NAMES,
  type Effect,
  type Id,
  type Instant,
  type Row,
  type Rows,
  type TableRow,
} from '@family-chores/core';
import { randomBytes } from 'node:crypto';
import type { Db } from '../db/database';
import { queuePushes } from '../notifications/queue-pushes';
import type { News } from './live';
import { upsertRows } from './row-sql';

/** What a transaction has done to one household, and has yet to write. */
export interface Pending {
  householdId: Id;
  /** Undefined for a household that is being started. */
  head: { version: number; resetVersion: number } | undefined;
  before: Rows;
  after: Rows;
  effects: Effect[];
}

function changedRows({ before, after }: Pending): TableRow[] {
  return TABLE_NAMES.filter((table) => after[table] !== before[table]).flatMap((table) =>
    Object.values<Row>(after[table])
      .filter((row) => row !== before[table][row.id])
      .map((row) => ({ table, row })),
  );
}

/** Members who left or changed role. */
function evictedMemberIds({ before, after }: Pending): Id[] {
  return currentMembers(before)
    .filter(
      ({ id, role }) => after.members[id]?.role !== role || after.members[id].removedAt !== null,
    )
    .map(({ id }) => id);
}

/** A device is never told which row it has lost, since that too would say something. It starts over. */
function hidesARow({ before }: Pending, changed: TableRow[]): boolean {
  const viewers = [...currentMembers(before), NOBODY];
  return changed.some(({ table, row }) => {
    const old = before[table][row.id];
    return (
      old &&
      viewers.some((viewer) => isVisible(table, old, viewer) && !isVisible(table, row, viewer))
    );
  });
}

async function cancelInvites(trx: Db, householdId: Id, { memberId }: Effect): Promise<void> {
  await trx
    .deleteFrom('invites')
    .where('householdId', '=', householdId)
    .where('createdBy', '=', memberId)
    .where('usedBy', 'is', null)
    .execute();
}

export async function commit(
  trx: Db,
  pending: Pending,
  now: Instant,
): Promise<{ news: News; hasPushes: boolean } | null> {
  const { householdId, head, before, effects } = pending;
  const changed = changedRows(pending);
  if (changed.length === 0) return null;

  const version = (head?.version ?? 0) + 1;
  const changes = groupChanges(changed);
  for (const table of TABLE_NAMES) {
    const rows = changes[table];
    if (rows) await upsertRows(trx, table, rows, { householdId, version });
  }
  for (const effect of effects) await cancelInvites(trx, householdId, effect);

  const evicted = evictedMemberIds(pending);
  const needsReset = evicted.length > 0 || hidesARow(pending, changed);
  const token = randomBytes(9).toString('base64url');
  const newHead = {
    version,
    token,
    resetVersion: needsReset ? version : (head?.resetVersion ?? 0),
  };
  await trx
    .with('logged', (db) =>
      db.insertInto('commits').values({ householdId, version, token, committedAt: now }),
    )
    .insertInto('heads')
    .values({ householdId, ...newHead })
    .onConflict((conflict) => conflict.column('householdId').doUpdateSet(newHead))
    .execute();

  const fresh = (changes.notifications ?? []).filter(({ id }) => !before.notifications[id]);
  await queuePushes(trx, householdId, fresh, now);
  return {
    news: { household: { id: householdId, version }, evicted },
    hasPushes: fresh.length > 0,
  };
}
