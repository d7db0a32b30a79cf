import { inviteLink, MINUTE_MS } from '@family-chores/core';
import {
  accountReply,
  invite,
  invitePreview,
  invitePreviewRequest,
  inviteRequest,
  joinRequest,
} from '@family-chores/core/schemas';
import { findCaller, requireHousehold } from '../auth/caller';
import { replyWithAccount } from '../auth/sessions';
import { guess } from '../auth/throttle';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { createInvite, findInvite, type StoredInvite } from './invites';
import { join } from './join';
import { reachableUrl } from './reachable-url';

const GUESSES_FROM_NETWORK = { name: 'invite guesses', tries: 10, windowMs: 10 * MINUTE_MS };

export function inviteRoutes(app: Router, services: Services): void {
  const { db, identity, now } = services;
  const guessInvite = (
    ip: string,
    typed: { code: string; secret: string },
  ): Promise<StoredInvite> =>
    guess(services, GUESSES_FROM_NETWORK, ip, () => findInvite(db, identity, typed, now()));

  app.post(
    '/invites',
    {
      schema: {
        summary: 'Make an invite (parents)',
        body: inviteRequest,
        response: { 200: invite },
      },
    },
    async (request) => {
      const made = await createInvite(
        services,
        await requireHousehold(request, services),
        request.body,
      );
      const serverUrl = reachableUrl(request, services);
      return { ...made, link: serverUrl && inviteLink(serverUrl, made.code) };
    },
  );

  app.post(
    '/invites/preview',
    {
      schema: {
        summary: 'See what a code would join',
        body: invitePreviewRequest,
        response: { 200: invitePreview },
      },
    },
    async ({ ip, body }) => {
      const { householdId, role } = await guessInvite(ip, body);
      const { name } = await db
        .selectFrom('households')
        .select('name')
        .where('id', '=', householdId)
        .executeTakeFirstOrThrow();
      return { householdName: name, role };
    },
  );

  app.post(
    '/invites/join',
    {
      schema: {
        summary: 'Join, with or without a session',
        body: joinRequest,
        response: { 200: accountReply },
      },
    },
    async (request, reply) => {
      const { ip, body } = request;
      const found = await guessInvite(ip, body);
      const sessionId = await join(services, await findCaller(request, services), found, body);
      return replyWithAccount(services, reply, sessionId, body.carrier);
    },
  );
}
