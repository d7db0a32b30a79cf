import { DAY_MS } from '@family-chores/core';
import type { FastifyReply } from 'fastify';
import type { Identity } from './identity';

/** The longest that browsers keep a cookie. A session lasts as long since its last use. */
export const SESSION_IDLE_MS = 400 * DAY_MS;

/** Cookies ignore ports, so two servers on one host need two names. */
export function cookieName({ serverId }: Identity): string {
  return `session-${serverId}`;
}

export function setSessionCookie(reply: FastifyReply, identity: Identity, token: string): void {
  reply.setCookie(cookieName(identity), token, {
    httpOnly: true,
    sameSite: 'lax',
    // Over plain HTTP at home, a browser would drop a secure cookie.
    secure: reply.request.headers.origin?.startsWith('https:') ?? false,
    path: '/',
    maxAge: SESSION_IDLE_MS / 1000,
  });
}
