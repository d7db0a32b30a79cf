import type { Id } from '../values.schema';
import type { Row, TableName } from './rows.schema';
import { TABLE_NAMES } from './tables';

/** Some of one household's rows, by table and id. */
export type Rows = { [Table in TableName]: Record<Id, Row<Table>> };

/** Whole rows, new or changed. Nothing is ever deleted: a row is marked so, and ages out. */
export type Changes = { [Table in TableName]?: Row<Table>[] };

export interface TableRow {
  table: TableName;
  row: Row;
}

export function noRows(): Rows {
  return Object.fromEntries(TABLE_NAMES.map((table) => [table, {}])) as Rows;
}

export function listChanges(changes: Changes): TableRow[] {
  return TABLE_NAMES.flatMap((table) => (changes[table] ?? []).map((row) => ({ table, row })));
}

export function groupChanges(tableRows: readonly TableRow[]): Changes {
  const changes: Partial<Record<TableName, Row[]>> = {};
  for (const { table, row } of tableRows) (changes[table] ??= []).push(row);
  return changes as Changes;
}

export function mergeChanges(all: Changes[]): Changes {
  return groupChanges(all.flatMap(listChanges));
}

/**
 * Rows with changes laid over them. A table is copied when it is first changed, so the rows
 * underneath stay as they were, and any number of changes costs one copy.
 */
export function overlay(base: Rows): { rows: Rows; apply: (changes: Changes) => void } {
  const rows = { ...base };
  const tables: Record<TableName, Record<Id, Row>> = rows;
  const apply = (changes: Changes): void => {
    for (const { table, row } of listChanges(changes)) {
      if (tables[table] === base[table]) tables[table] = { ...base[table] };
      tables[table][row.id] = row;
    }
  };
  return { rows, apply };
}

export function withChanges(base: Rows, changes: Changes): Rows {
  const { rows, apply } = overlay(base);
  apply(changes);
  return rows;
}
