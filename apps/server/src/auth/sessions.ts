import {
  cleanText,
  HOUR_MS,
  isTimeZone,
  type Account,
  type AccountReply,
  type Id,
  type Instant,
  type NewSession,
} from '@family-chores/core';
import type { FastifyReply } from 'fastify';
import { SignJWT } from 'jose';
import { randomUUID } from 'node:crypto';
import type { Db } from '../db/database';
import { Refused } from '../http/refused';
import type { Services } from '../services';
import { readCaller, type Caller } from './caller';
import type { Identity } from './identity';
import { cookieName, setSessionCookie } from './session-cookie';

const DEVICE_NAME_LENGTH = 60;

export async function insertSession(
  db: Db,
  owner: { userId: Id; mayStartHousehold: boolean },
  { deviceName, timeZone }: Pick<NewSession, 'deviceName' | 'timeZone'>,
  now: Instant,
): Promise<Id> {
  const session = {
    ...owner,
    id: randomUUID(),
    deviceName: cleanText('name', deviceName.slice(0, DEVICE_NAME_LENGTH)),
    timeZone: isTimeZone(timeZone) ? timeZone : 'UTC',
    lastSeenAt: now,
  };
  await db.insertInto('sessions').values(session).execute();
  return session.id;
}

export function signToken({ signingKey }: Identity, sessionId: Id): Promise<string> {
  return new SignJWT().setProtectedHeader({ alg: 'HS256' }).setSubject(sessionId).sign(signingKey);
}

export function accountOf(caller: Caller, { openSignUp }: Pick<Services, 'openSignUp'>): Account {
  return {
    sessionId: caller.sessionId,
    email: caller.email,
    memberId: caller.household?.viewer.id ?? null,
    mayStartHousehold: openSignUp || caller.mayStartHousehold,
  };
}

/** The account as it now stands. With a carrier, the session is handed to its device too. */
export async function replyWithAccount(
  services: Services,
  reply: FastifyReply,
  sessionId: Id,
  carrier?: NewSession['carrier'],
): Promise<AccountReply> {
  const { identity } = services;
  const caller = await readCaller(services, sessionId);
  if (!caller.ok) throw new Refused(caller.refusal);
  const answer = { serverId: identity.serverId, account: accountOf(caller.value, services) };
  if (carrier === undefined) return answer;

  const token = await signToken(identity, sessionId);
  if (carrier === 'token') return { ...answer, token };
  setSessionCookie(reply, identity, token);
  return answer;
}

/** Use renews a session. The token stays the same, so a lost reply cannot sign anyone out. */
export async function renewSession(
  { db, identity, now }: Services,
  reply: FastifyReply,
  { sessionId, lastSeenAt }: Caller,
): Promise<void> {
  if (now() - lastSeenAt < HOUR_MS) return;
  await db.updateTable('sessions').set({ lastSeenAt: now() }).where('id', '=', sessionId).execute();
  const token = reply.request.cookies[cookieName(identity)];
  if (token !== undefined) setSessionCookie(reply, identity, token);
}
