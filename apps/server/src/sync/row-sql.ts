import { TABLE_NAMES, type Changes, type Id, type Row, type TableName } from '@family-chores/core';
import { rowSchemas } from '@family-chores/core/schemas';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../db/database';
import { jsonb } from '../db/json';

export type Condition = RawBuilder<unknown>;

function snakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** The names come from the row schemas and never from a request, so they can stand in SQL. */
function describeTable(table: TableName): Record<'name' | 'selected' | 'updated', string> & {
  columns: [field: string, column: string][];
} {
  const columns = Object.keys(rowSchemas[table].shape).map((field): [string, string] => [
    field,
    snakeCase(field),
  ]);
  return {
    name: snakeCase(table),
    columns,
    selected: columns.map(([field, column]) => `${column} as "${field}"`).join(', '),
    updated: columns.map(([, column]) => `${column} = excluded.${column}`).join(', '),
  };
}

const SQL_NAMES = Object.fromEntries(
  TABLE_NAMES.map((table) => [table, describeTable(table)]),
) as Record<TableName, ReturnType<typeof describeTable>>;

/** A query for one household's rows, with just the fields that the rules know. */
export function selectRows<Table extends TableName>(
  table: Table,
  householdId: Id,
  condition: Condition,
): RawBuilder<Row<Table>> {
  const { name, selected } = SQL_NAMES[table];
  return sql`select ${sql.raw(selected)} from ${sql.raw(name)}
    where household_id = ${householdId} and (${condition})`;
}

/** Rows of several tables as one JSON value, so that one statement reads them at one moment. */
export function selectChanges(
  householdId: Id,
  conditions: [TableName, Condition][],
): RawBuilder<Changes> {
  const pairs = conditions.map(
    ([table, condition]) => sql`${sql.lit(table)},
      (select coalesce(json_agg(found), '[]') from (${selectRows(table, householdId, condition)}) found)`,
  );
  return sql`json_build_object(${sql.join(pairs)})`;
}

export async function upsertRows(
  trx: Db,
  table: TableName,
  rows: Row[],
  { householdId, version }: { householdId: Id; version: number },
): Promise<void> {
  const { name, columns, updated } = SQL_NAMES[table];
  const records = rows.map((row: Record<string, unknown>) => ({
    ...Object.fromEntries(columns.map(([field, column]) => [column, row[field]])),
    household_id: householdId,
    version,
  }));
  await sql`insert into ${sql.raw(name)}
    select * from jsonb_populate_recordset(null::${sql.raw(name)}, ${jsonb(records)})
    on conflict (household_id, id) do update set version = excluded.version, ${sql.raw(updated)}`.execute(
    trx,
  );
}
