import { joinHousehold, type Id, type JoinRequest } from '@family-chores/core';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../auth/caller';
import { insertSession } from '../auth/sessions';
import { findOrAddUser, lockUserWithoutHousehold } from '../auth/users';
import type { Services } from '../services';
import { transact } from '../sync/transact';
import { findInvite, type StoredInvite } from './invites';

/** Joins the caller, or with no caller a new user who needs no email. Gives the session's id. */
export function join(
  services: Services,
  caller: Caller | null,
  { householdId, usedBy }: StoredInvite,
  request: JoinRequest,
): Promise<Id> {
  const { identity } = services;
  return transact(services, async ({ trx, now, open }) => {
    if (caller?.userId && usedBy === null) await lockUserWithoutHousehold(trx, caller.userId);
    const household = await open(householdId);
    // Read again under the household's lock: of two racing joins, only the first finds it unused.
    const invite = await findInvite(trx, identity, request, now);
    // A resend gets the session that its lost reply held, and leaves no second one behind.
    if (invite.sessionId !== null) return invite.sessionId;

    const userId = caller?.userId ?? (await findOrAddUser(trx, null, now));
    const newcomer = { userId, role: invite.role, name: request.name, avatar: request.avatar };
    const joined = joinHousehold(household.rows, newcomer, { now, newId: () => randomUUID() });
    household.applyOrRefuse(joined);
    const sessionId =
      caller?.userId === userId
        ? caller.sessionId
        : await insertSession(trx, { userId, mayStartHousehold: false }, request, now);
    await trx
      .updateTable('invites')
      .set({
        sessionId,
        usedBy: joined.changes.members?.[0]?.id,
        secretHash: identity.hash('join secret', request.secret),
      })
      .where('id', '=', invite.id)
      .execute();
    return sessionId;
  });
}
