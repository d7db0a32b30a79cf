import { PROTOCOL, type Id, type SentCommand, type SyncReply } from '@family-chores/core';
import { sentCommand, syncReply, syncRequest } from '@family-chores/core/schemas';
import { z } from 'zod';
import { findCaller, readCaller, requireCaller, type Caller } from '../auth/caller';
import { renewSession } from '../auth/sessions';
import type { Db } from '../db/database';
import { Refused } from '../http/refused';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { createBatcher } from './batcher';
import { readChanges } from './read-changes';
import type { Attempt } from './run-batch';

function toAttempt(command: { id: Id }): Attempt {
  const parsed = sentCommand.safeParse(command);
  if (parsed.success) return parsed.data as SentCommand;
  const detail = z.prettifyError(new z.ZodError(parsed.error.issues.slice(0, 1)));
  return { id: command.id, refusal: { code: 'malformed', detail } };
}

/** A device names a member that its session is not. Only their own past membership is `removed`. */
async function refuseStranger(db: Db, { userId }: Caller, memberId: Id | null): Promise<never> {
  const past = await db
    .selectFrom('members')
    .select('id')
    .where('userId', '=', userId)
    .where('id', '=', memberId)
    .executeTakeFirst();
  throw new Refused(past ? 'removed' : 'wrong_member');
}

export function syncRoutes(app: Router, services: Services): void {
  const { db, live, now } = services;
  const submit = createBatcher(services);

  app.post(
    '/sync',
    {
      schema: {
        summary: 'Send commands and fetch changes',
        body: syncRequest,
        response: { 200: syncReply },
      },
      // Before the shape is checked, since the shape is what protocols differ in.
      preValidation(request, _reply, next) {
        const { protocol = PROTOCOL } =
          z.object({ protocol: z.int() }).safeParse(request.body).data ?? {};
        if (protocol === PROTOCOL) return next();
        next(new Refused(protocol < PROTOCOL ? 'update_app' : 'update_server'));
      },
    },
    async (request, reply): Promise<SyncReply> => {
      const { memberId, cursor, commands } = request.body;
      const caller = await requireCaller(request, services);
      const { household, sessionId } = caller;
      if (household?.viewer.id !== memberId) return refuseStranger(db, caller, memberId);
      await renewSession(services, reply, caller);
      if (commands.length === 0 && cursor === household.cursor) {
        return { results: [], cursor, isSnapshot: false, rows: {}, now: now() };
      }

      const attempts = commands.map(toAttempt);
      const results =
        attempts.length > 0 ? await submit(household.id, { sessionId, memberId, attempts }) : [];
      const changes = await readChanges(
        db,
        { householdId: household.id, memberId, now: now() },
        cursor,
      );
      return { results, ...changes, now: now() };
    },
  );

  app.get('/live', { websocket: true, schema: { hide: true } }, async (socket, request) => {
    const caller = await findCaller(request, services);
    if (!caller?.household || socket.readyState !== socket.OPEN) return socket.close();
    const { sessionId, household } = caller;
    const memberId = household.viewer.id;
    const tell = live.add({ socket, sessionId, memberId, householdId: household.id });

    // Read again now that news can arrive, so no change and no revocation falls in between.
    const again = await readCaller(services, sessionId);
    const current = again.ok ? again.value.household : null;
    if (current?.viewer.id === memberId) tell(current.version);
    else socket.close();
  });
}
