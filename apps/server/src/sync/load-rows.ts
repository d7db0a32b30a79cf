import {
  mergeChanges,
  noRows,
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
  const idsByTable = new Map<TableName, Id[]>();
  const searches = new Map<string, [TableName, Condition]>();
  for (const need of needs) {
    if ('ids' in need)
      idsByTable.set(need.table, [...(idsByTable.get(need.table) ?? []), ...need.ids]);
    else searches.set(JSON.stringify(need), [need.table, matching(need.where)]);
  }

  const byId: [TableName, Condition][] = [
    ['households', sql`true`],
    ['members', sql`true`],
    ...[...idsByTable].map(([table, ids]): [TableName, Condition] => [
      table,
      sql`id = any(${ids})`,
    ]),
  ];
  const found: Changes[] = [];
  for (const conditions of [byId, ...[...searches.values()].map((search) => [search])]) {
    const { changes } = await db
      .selectNoFrom(selectChanges(householdId, conditions).as('changes'))
      .executeTakeFirstOrThrow();
    found.push(changes);
  }
  return withChanges(noRows(), mergeChanges(found));
}
