import { eraseMember, isSameText, type Id } from '@family-chores/core';
import { Refused } from '../http/refused';
import type { Services } from '../services';
import { transact } from '../sync/transact';
import { lockMemberships } from './users';

/** Erases a person from their household and from any that they left, all or nothing. */
export async function deleteAccount(
  services: Services,
  { userId, email }: { userId: Id; email: string | null },
  typedName: string,
): Promise<void> {
  const sessions = await transact(services, async ({ trx, now, open }) => {
    const memberships = await lockMemberships(trx, userId);
    const current = memberships.find(({ removedAt }) => removedAt === null);
    const names = current ? [current.name] : [email ?? '', ...memberships.map(({ name }) => name)];
    if (!names.some((name) => isSameText(name, typedName))) throw new Refused('name_mismatch');

    for (const { householdId, id } of memberships) {
      const household = await open(householdId);
      const member = household.rows.members[id];
      if (member) household.applyOrRefuse(eraseMember(household.rows, member, now));
    }
    const revoked = await trx
      .updateTable('sessions')
      .set({ userId: null, deviceName: '', timeZone: '', revokedAt: now })
      .where('userId', '=', userId)
      .returning('id')
      .execute();
    await trx.deleteFrom('users').where('id', '=', userId).execute();
    return revoked;
  });
  services.live.announce({ evicted: sessions.map(({ id }) => id) });
}
