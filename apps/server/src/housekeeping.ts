import { DAY_MS, HOUR_MS, type Instant } from '@family-chores/core';
import type { Db } from './db/database';

export const HOUSEKEEPING_MS = HOUR_MS;

/** A device that has been away for longer gets a snapshot, which by then is the smaller. */
const COMMITS_KEPT_MS = 30 * DAY_MS;

/** Deletes what has expired. Nothing depends on it having run. */
export async function keepHouse(db: Db, now: Instant): Promise<void> {
  for (const table of ['emailCodes', 'invites', 'setupLinks', 'throttles'] as const) {
    await db
      .deleteFrom(table)
      .where('expiresAt', '<', now - DAY_MS)
      .execute();
  }
  await db
    .deleteFrom('commits')
    .where('committedAt', '<', now - COMMITS_KEPT_MS)
    .execute();
}
