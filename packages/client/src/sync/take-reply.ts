import {
  groupChanges,
  isInWindow,
  listChanges,
  noRows,
  SYNCED_TABLES,
  withChanges,
  type CommandResult,
  type Row,
  type Rows,
  type SyncReply,
  type TableRow,
} from '@family-chores/core';
import type { State } from '../state';
import { memberKeys } from '../storage/keys';
import type { Save } from '../storage/local';

export function agedOut(rows: Rows, now: number): TableRow[] {
  return SYNCED_TABLES.flatMap((table) =>
    Object.values<Row>(rows[table])
      .filter((row) => !isInWindow(table, row, now))
      .map((row) => ({ table, row })),
  );
}

function without(rows: Rows, gone: TableRow[]): Rows {
  // Writing the rows first makes private copies of their tables.
  const remaining = withChanges(rows, groupChanges(gone));
  for (const { table, row } of gone) delete remaining[table][row.id];
  return remaining;
}

/** Answered commands leave the queue, and the refused ones become notices. */
export function takeResults(
  state: State,
  results: CommandResult[],
): Required<Omit<Save, 'expect' | 'clear'>> {
  const keys = memberKeys(state.login);
  const refusals = new Map(results.map(({ id, refusal }) => [id, refusal]));
  const notices = state.queue.flatMap(({ command }) => {
    const refusal = refusals.get(command.id);
    return refusal ? [{ command, refusal }] : [];
  });
  return {
    remove: results.map(({ id }) => keys.queue + id),
    put: notices.map((notice) => [keys.notices + notice.command.id, notice]),
    state: {
      queue: state.queue.filter(({ command }) => !refusals.has(command.id)),
      notices: notices.length > 0 ? [...state.notices, ...notices] : state.notices,
    },
  };
}

/** Commands leave the queue in the same write that stores the rows which confirm them. */
export function takeReply(state: State, reply: SyncReply, clockOffsetMs: number): Save {
  const keys = memberKeys(state.login);
  const keyOf = ({ table, row }: TableRow): string => `${keys.rows}${table}/${row.id}`;
  const answered = takeResults(state, reply.results);
  const rows = withChanges(reply.isSnapshot ? noRows() : state.confirmed, reply.rows);
  const gone = agedOut(rows, reply.now);
  const arrived = listChanges(reply.rows).filter(({ table, row }) =>
    isInWindow(table, row, reply.now),
  );

  return {
    clear: reply.isSnapshot ? [keys.rows, keys.pages] : [],
    remove: [...answered.remove, ...gone.map(keyOf)],
    put: [
      ...answered.put,
      ...arrived.map((each): [string, Row] => [keyOf(each), each.row]),
      [keys.cursor, reply.cursor],
      [keys.clockOffset, clockOffsetMs],
    ],
    state: {
      ...answered.state,
      confirmed: without(rows, gone),
      cursor: reply.cursor,
      clockOffsetMs,
    },
  };
}
