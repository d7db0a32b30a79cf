import { DAY_MS, type Instant } from '@family-chores/core';
import { createHash, randomBytes } from 'node:crypto';
import type { Db } from '../db/database';
import { Refused } from '../http/refused';

const LIFETIME_MS = 7 * DAY_MS;

/** The token is long and random, so its hash needs no key. */
function hashOf(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function hasHousehold(db: Db): Promise<boolean> {
  return (await db.selectFrom('households').select('id').limit(1).executeTakeFirst()) !== undefined;
}

/** The path of a link that lets whoever opens it start one household. */
export async function makeSetupPath(db: Db, now: Instant): Promise<string> {
  const token = randomBytes(16).toString('hex');
  const link = { tokenHash: hashOf(token), expiresAt: now + LIFETIME_MS };
  await db.insertInto('setupLinks').values(link).execute();
  return `/start?setup=${token}`;
}

export async function useSetupToken(trx: Db, token: string, now: Instant): Promise<void> {
  await trx
    .deleteFrom('setupLinks')
    .where('tokenHash', '=', hashOf(token))
    .where('expiresAt', '>', now)
    .returning('expiresAt')
    .executeTakeFirstOrThrow(() => new Refused('setup_link_needed'));
}
