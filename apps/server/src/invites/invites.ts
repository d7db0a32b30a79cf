import {
  cleanInviteCode,
  INVITE_ALPHABET,
  INVITE_CODE_LENGTH,
  MINUTE_MS,
  type Id,
  type Instant,
  type Invite,
  type InviteRequest,
} from '@family-chores/core';
import { randomInt, randomUUID } from 'node:crypto';
import type { HouseholdCaller } from '../auth/caller';
import type { Identity } from '../auth/identity';
import type { Db } from '../db/database';
import type { Schema } from '../db/schema';
import { Refused } from '../http/refused';
import type { Services } from '../services';
import { transact } from '../sync/transact';

const LIFETIME_MS = 15 * MINUTE_MS;

export type StoredInvite = Schema['invites'];

function randomCode(): string {
  const pick = (): string => INVITE_ALPHABET.charAt(randomInt(INVITE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pick).join('');
}

export function createInvite(
  services: Services,
  { household: { id: householdId, viewer } }: HouseholdCaller,
  { role, replaces }: InviteRequest,
): Promise<Omit<Invite, 'link'>> {
  return transact(services, async ({ trx, now, open }) => {
    // The role is read under the lock, so an invite cannot slip past its creator's demotion.
    const creator = (await open(householdId)).rows.members[viewer.id ?? ''];
    if (creator?.role !== 'parent' || creator.removedAt !== null) throw new Refused('forbidden');
    if (replaces !== undefined) {
      await trx
        .deleteFrom('invites')
        .where('id', '=', replaces)
        .where('householdId', '=', householdId)
        .where('usedBy', 'is', null)
        .execute();
    }

    const id: Id = randomUUID();
    const code = randomCode();
    const codeHash = services.identity.hash('invite', code);
    await trx
      .insertInto('invites')
      .values({
        id,
        householdId,
        codeHash,
        role,
        createdBy: creator.id,
        expiresAt: now + LIFETIME_MS,
      })
      .execute();
    return { id, role, code, expiresInMs: LIFETIME_MS };
  });
}

/**
 * An invite that is unused and in time, or one that this very secret has just used and whose reply
 * may have been lost. Unknown, used and expired codes all look the same.
 */
export async function findInvite(
  db: Db,
  identity: Identity,
  { code, secret }: { code: string; secret: string },
  now: Instant,
): Promise<StoredInvite> {
  const invite = await db
    .selectFrom('invites')
    .selectAll()
    .where('codeHash', '=', identity.hash('invite', cleanInviteCode(code)))
    .executeTakeFirst();
  if (invite?.usedBy === null && now < invite.expiresAt) return invite;
  const isResend = invite?.secretHash === identity.hash('join secret', secret);
  if (isResend && now < invite.expiresAt + LIFETIME_MS) return invite;
  throw new Refused('invite_invalid');
}
