import {
  addDays,
  searchWords,
  type HistoryQuery,
  type Id,
  type PlainDate,
  type Task,
  type TaskStatus,
} from '@family-chores/core';
import { sql } from 'kysely';
import { Temporal } from 'temporal-polyfill';
import type { Db } from '../db/database';
import { selectRows, type Condition } from '../sync/row-sql';

function hasStatus(status: TaskStatus): Condition {
  if (status === 'deleted') return sql`deleted_at is not null`;
  if (status === 'paid') return sql`paid_at is not null`;
  return sql`state = ${status} and deleted_at is null and paid_at is null`;
}

function hasWord(word: string): Condition {
  return sql`strpos(lower(title || ' ' || notes), lower(${word})) > 0`;
}

/** The SQL for `historyDate(task) < date`. */
function isBefore(date: PlainDate, timeZone: string): Condition {
  const midnight = Temporal.PlainDate.from(date).toZonedDateTime(timeZone).epochMilliseconds;
  return sql`coalesce(due_date < ${date}::text::date, created_at < ${midnight})`;
}

/** A household's tasks that match the query, newest first. */
export async function searchTasks(
  db: Db,
  householdId: Id,
  { memberId, status, from, to, text = '', after }: HistoryQuery,
  limit: number,
): Promise<Task[]> {
  const { timeZone } = await db
    .selectFrom('households')
    .select('timeZone')
    .where('id', '=', householdId)
    .executeTakeFirstOrThrow();

  const conditions = [sql`true`, ...searchWords(text).map(hasWord)];
  if (memberId) conditions.push(sql`assignee_id = ${memberId}`);
  if (status) conditions.push(hasStatus(status));
  if (from) conditions.push(sql`not ${isBefore(from, timeZone)}`);
  if (to) conditions.push(isBefore(addDays(to, 1), timeZone));
  if (after) {
    conditions.push(sql`(created_at, id) <
      (select created_at, id from tasks where household_id = ${householdId} and id = ${after})`);
  }

  const matching = selectRows('tasks', householdId, sql.join(conditions, sql` and `));
  const { rows } =
    await sql<Task>`${matching} order by created_at desc, id desc limit ${sql.lit(limit)}`.execute(
      db,
    );
  return rows;
}
