import {
  fail,
  NOBODY,
  ok,
  type Cursor,
  type Id,
  type Instant,
  type Result,
  type Viewer,
} from '@family-chores/core';
import type { FastifyRequest } from 'fastify';
import { jwtVerify } from 'jose';
import { Refused } from '../http/refused';
import type { Services } from '../services';
import { toCursor } from '../sync/cursor';
import type { Identity } from './identity';
import { cookieName, SESSION_IDLE_MS } from './session-cookie';

/** Who is asking. The token names only a session, and the rest is read on every request. */
export interface Caller {
  sessionId: Id;
  userId: Id | null;
  email: string | null;
  mayStartHousehold: boolean;
  lastSeenAt: Instant;
  household: { id: Id; viewer: Viewer; version: number; cursor: Cursor } | null;
}

export type HouseholdCaller = Caller & { household: NonNullable<Caller['household']> };

type Needs = Pick<Services, 'db' | 'identity' | 'now'>;

async function sessionIdOf(request: FastifyRequest, identity: Identity): Promise<Id | undefined> {
  const token =
    request.headers.authorization?.replace(/^Bearer /i, '') ??
    request.cookies[cookieName(identity)];
  if (token === undefined) return undefined;
  const verifying = jwtVerify(token, identity.signingKey, { algorithms: ['HS256'] });
  return verifying.then(
    ({ payload }) => payload.sub,
    () => undefined,
  );
}

export async function readCaller({ db, now }: Needs, sessionId: Id): Promise<Result<Caller>> {
  const found = await db
    .selectFrom('sessions')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('members', (join) =>
      join.onRef('members.userId', '=', 'users.id').on('members.removedAt', 'is', null),
    )
    .leftJoin('heads', (join) =>
      join.on(({ eb, fn }) =>
        eb('heads.householdId', '=', fn.coalesce('members.householdId', 'sessions.householdId')),
      ),
    )
    .select(['sessions.userId', 'mayStartHousehold', 'lastSeenAt', 'revokedAt', 'users.email'])
    .select(['members.id as memberId', 'members.role'])
    .select(['heads.householdId', 'heads.version', 'heads.token'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirst();
  if (!found) return fail('unknown_session');

  const { revokedAt, memberId, role, householdId, version, token, ...session } = found;
  if (revokedAt !== null) return fail('signed_out');
  if (now() - session.lastSeenAt > SESSION_IDLE_MS) return fail('unknown_session');
  const viewer = memberId && role ? { id: memberId, role } : NOBODY;
  const household =
    householdId && version && token
      ? { id: householdId, viewer, version, cursor: toCursor({ version, token }) }
      : null;
  return ok({ ...session, sessionId, household });
}

async function identify(request: FastifyRequest, services: Needs): Promise<Result<Caller>> {
  const sessionId = await sessionIdOf(request, services.identity);
  return sessionId === undefined ? fail('unknown_session') : readCaller(services, sessionId);
}

export async function findCaller(request: FastifyRequest, services: Needs): Promise<Caller | null> {
  const caller = await identify(request, services);
  return caller.ok ? caller.value : null;
}

export async function requireCaller(request: FastifyRequest, services: Needs): Promise<Caller> {
  const caller = await identify(request, services);
  if (!caller.ok) throw new Refused(caller.refusal);
  return caller.value;
}

export async function requireUser(
  request: FastifyRequest,
  services: Needs,
): Promise<Caller & { userId: Id }> {
  const { userId, ...caller } = await requireCaller(request, services);
  if (userId === null) throw new Refused('forbidden');
  return { ...caller, userId };
}

export async function requireHousehold(
  request: FastifyRequest,
  services: Needs,
): Promise<HouseholdCaller> {
  const { household, ...caller } = await requireCaller(request, services);
  if (household === null) throw new Refused('forbidden');
  return { ...caller, household };
}
