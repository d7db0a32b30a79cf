import { accountReply, deleteAccountRequest, id, sessionList } from '@family-chores/core/schemas';
import { z } from 'zod';
import { Refused } from '../http/refused';
import { emptyReply, type Router } from '../http/router';
import type { Services } from '../services';
import { findCaller, requireUser } from './caller';
import { deleteAccount } from './delete-account';
import { revokeSession } from './revoke-session';
import { accountOf } from './sessions';

export function accountRoutes(app: Router, services: Services): void {
  const liveSessions = services.db.selectFrom('sessions').where('revokedAt', 'is', null);

  app.get(
    '/account',
    { schema: { summary: 'Who the caller is, if anyone', response: { 200: accountReply } } },
    async (request) => {
      const caller = await findCaller(request, services);
      return {
        serverId: services.identity.serverId,
        account: caller && accountOf(caller, services),
      };
    },
  );

  app.delete(
    '/account',
    {
      schema: {
        summary: "Delete the caller's account",
        body: deleteAccountRequest,
        response: { 200: emptyReply },
      },
    },
    async (request) => {
      await deleteAccount(services, await requireUser(request, services), request.body.name);
      return {};
    },
  );

  app.get(
    '/sessions',
    { schema: { summary: "The caller's signed-in devices", response: { 200: sessionList } } },
    async (request) => {
      const { userId } = await requireUser(request, services);
      const sessions = await liveSessions
        .select(['id', 'deviceName', 'lastSeenAt'])
        .where('userId', '=', userId)
        .orderBy('lastSeenAt', 'desc')
        .execute();
      return { sessions };
    },
  );

  app.delete(
    '/sessions/:sessionId',
    {
      schema: {
        summary: "Sign out one of the caller's devices",
        params: z.object({ sessionId: id }),
        response: { 200: emptyReply },
      },
    },
    async (request) => {
      const caller = await requireUser(request, services);
      const session = await liveSessions
        .select('id')
        .where('id', '=', request.params.sessionId)
        .where('userId', '=', caller.userId)
        .executeTakeFirstOrThrow(() => new Refused('forbidden'));
      await revokeSession(services, caller, session.id);
      return {};
    },
  );
}
