import {
  groupChanges,
  isVisible,
  listChanges,
  NOBODY,
  SYNCED_TABLES,
  TABLES,
  windowStart,
  type Cursor,
  type Id,
  type Instant,
  type SyncReply,
  type TableName,
} from '@family-chores/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { Refused } from '../http/refused';
import { fromCursor, toCursor, type Commit } from './cursor';
import { selectChanges, type Condition } from './row-sql';

type Read = Pick<SyncReply, 'cursor' | 'isSnapshot' | 'rows'>;

interface Reader {
  householdId: Id;
  memberId: Id | null;
  now: Instant;
}

function inWindow(table: TableName, now: Instant): Condition {
  const { window } = TABLES[table];
  if (!window) return sql`true`;
  const column = sql.ref(window.column);
  return sql`${column} is null or ${column} > ${windowStart(window, now)}`;
}

/** Whether everything after this commit is enough to bring a device up to date. */
function followsOn({ version, token }: Commit): Condition {
  return sql`heads.reset_version <= ${version} and ${token} in (
    select token from commits where household_id = heads.household_id and version = ${version})`;
}

/** One statement, so the rows, the cursor and the reader's role are all of the same moment. */
async function read(
  db: Db,
  { householdId, memberId, now }: Reader,
  since: Commit | null,
): Promise<Read | null> {
  const conditions = SYNCED_TABLES.map((table): [TableName, Condition] => [
    table,
    since ? sql`version > ${since.version}` : inWindow(table, now),
  ]);
  const found = await db
    .selectFrom('heads')
    .leftJoin('members', (join) =>
      join
        .onRef('members.householdId', '=', 'heads.householdId')
        .on('members.id', '=', memberId)
        .on('members.removedAt', 'is', null),
    )
    .select(['heads.version', 'heads.token', 'members.role'])
    .select(selectChanges(householdId, conditions).as('changes'))
    .where('heads.householdId', '=', householdId)
    .where(sql<boolean>`${since ? followsOn(since) : sql`true`}`)
    .executeTakeFirst();
  if (!found) return null;

  if (memberId !== null && found.role === null) throw new Refused('removed');
  const viewer =
    memberId !== null && found.role !== null ? { id: memberId, role: found.role } : NOBODY;
  const visible = listChanges(found.changes).filter(({ table, row }) =>
    isVisible(table, row, viewer),
  );
  return { cursor: toCursor(found), isSnapshot: since === null, rows: groupChanges(visible) };
}

/** What changed after the cursor, or, if that will not do, the whole working set. */
export async function readChanges(db: Db, reader: Reader, cursor: Cursor | null): Promise<Read> {
  const changes =
    (cursor && (await read(db, reader, fromCursor(cursor)))) || (await read(db, reader, null));
  if (!changes) throw new Refused('removed');
  return changes;
}
