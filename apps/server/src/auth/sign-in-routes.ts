import {
  accountReply,
  emailReply,
  emailRequest,
  signOutRequest,
  verifyRequest,
} from '@family-chores/core/schemas';
import { emptyReply, type Router } from '../http/router';
import type { Services } from '../services';
import { findCaller } from './caller';
import { cleanAddress, sendCode, useCode } from './email-codes';
import { revokeSession } from './revoke-session';
import { insertSession, replyWithAccount } from './sessions';
import { findOrAddUser } from './users';

export function signInRoutes(app: Router, services: Services): void {
  const { db, mail, now } = services;

  app.post(
    '/auth/email',
    {
      schema: { summary: 'Send a sign-in code', body: emailRequest, response: { 200: emailReply } },
    },
    async ({ body, ip }) => {
      await sendCode(services, cleanAddress(body.email), ip);
      return { delivery: mail.delivery };
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Trade a code for a session',
        body: verifyRequest,
        response: { 200: accountReply },
      },
    },
    async ({ body }, reply) => {
      const email = cleanAddress(body.email);
      await useCode(services, email, body.code);
      const userId = await findOrAddUser(db, email, now());
      // Whoever has read the server's terminal is no stranger.
      const mayStartHousehold = mail.delivery === 'terminal';
      const sessionId = await insertSession(db, { userId, mayStartHousehold }, body, now());
      return replyWithAccount(services, reply, sessionId, body.carrier);
    },
  );

  app.post(
    '/auth/sign-out',
    {
      schema: {
        summary: "Revoke the caller's session",
        body: signOutRequest,
        response: { 200: emptyReply },
      },
    },
    async (request) => {
      // A sign-out that waited offline names its session, and so cannot end a newer one.
      const caller = await findCaller(request, services);
      if (caller?.sessionId === request.body.sessionId)
        await revokeSession(services, caller, caller.sessionId);
      return {};
    },
  );
}
