import {
  mergeChanges,
  noRows,
  TABLE_NAMES,
  withChanges,
  type Changes,
  type Id,
  type Need,
  type Rows,
  type TableName,
} from '@family-chores/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { selectChanges, type Condition } from './row-sql';

function matching(where: Record<string, Id | null>): Condition {
  const tests = Object.entries(where).map(([field, value]) =>
    value === null ? sql`${sql.ref(field)} is null` : sql`${sql.ref(field)} = ${value}`,
  );
  return sql.join(tests, sql` and `);
}

/** The household, its members, and whatever else is needed. */
export async function loadRows(db: Db, householdId: Id, needs: Need[]): Promise<Rows> {
  const byId: [TableName, Condition][] = [
    ['households', sql`true`],
    ['members', sql`true`],
  ];
  for (const table of TABLE_NAMES) {
    const ids = needs.flatMap((need) => (need.table === table && 'ids' in need ? need.ids : []));
    if (ids.length > 0) byId.push([table, sql`id = any(${ids})`]);
  }
  const searches = new Map<string, [TableName, Condition]>();
  for (const need of needs) {
    if ('where' in need) searches.set(JSON.stringify(need), [need.table, matching(need.where)]);
  }

  const found: Changes[] = [];
  for (const conditions of [byId, ...[...searches.values()].map((search) => [search])]) {
    const { changes } = await db
      .selectNoFrom(selectChanges(householdId, conditions).as('changes'))
      .executeTakeFirstOrThrow();
    found.push(changes);
  }
  return withChanges(noRows(), mergeChanges(found));
}
