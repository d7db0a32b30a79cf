import { currentMember, loseAccount, type Id } from '@family-chores/core';
import type { Services } from '../services';
import { transact } from '../sync/transact';
import type { Caller } from './caller';
import { lockMemberships } from './users';

/** Ends one of the caller's sessions. With no email and no other, nobody can be them again. */
export async function revokeSession(
  services: Services,
  { userId, email }: Caller,
  sessionId: Id,
): Promise<void> {
  await transact(services, async ({ trx, now, open }) => {
    const memberships = userId !== null && email === null ? await lockMemberships(trx, userId) : [];
    await trx.updateTable('sessions').set({ revokedAt: now }).where('id', '=', sessionId).execute();
    const other = await trx
      .selectFrom('sessions')
      .select('id')
      .where('userId', '=', userId)
      .where('revokedAt', 'is', null)
      .executeTakeFirst();

    for (const { householdId, id } of other ? [] : memberships) {
      const household = await open(householdId);
      const member = currentMember(household.rows, id);
      if (member) household.apply(loseAccount(member));
    }
  });
  services.live.announce({ evicted: [sessionId] });
}
