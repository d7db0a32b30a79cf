import type { Id, Instant } from '@family-chores/core';
import { randomUUID } from 'node:crypto';
import type { Db } from '../db/database';
import { Refused } from '../http/refused';

/** The user with this address, made if need be. With no address, always a new user. */
export async function findOrAddUser(db: Db, email: string | null, now: Instant): Promise<Id> {
  const { id } = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, createdAt: now })
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export interface Membership {
  householdId: Id;
  id: Id;
  name: string;
  removedAt: Instant | null;
}

/** Every member that a user is or was. The user is locked, so no other can appear meanwhile. */
export async function lockMemberships(trx: Db, userId: Id): Promise<Membership[]> {
  await trx
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => new Refused('signed_out'));
  return trx
    .selectFrom('members')
    .select(['householdId', 'id', 'name', 'removedAt'])
    .where('userId', '=', userId)
    .orderBy('householdId')
    .execute();
}

export async function lockUserWithoutHousehold(trx: Db, userId: Id): Promise<void> {
  const memberships = await lockMemberships(trx, userId);
  if (memberships.some(({ removedAt }) => removedAt === null)) {
    throw new Refused('already_in_household');
  }
}
