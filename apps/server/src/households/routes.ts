import { startHousehold } from '@family-chores/core';
import { accountReply, newHousehold } from '@family-chores/core/schemas';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { requireUser } from '../auth/caller';
import { accountOf, replyWithAccount } from '../auth/sessions';
import { lockUserWithoutHousehold } from '../auth/users';
import type { Router } from '../http/router';
import type { Services } from '../services';
import { transact } from '../sync/transact';
import { useSetupToken } from './setup-link';

export function householdRoutes(app: Router, services: Services): void {
  const body = newHousehold.extend({ setupToken: z.string().optional() });

  app.post(
    '/households',
    { schema: { summary: 'Start a household', body, response: { 200: accountReply } } },
    async (request, reply) => {
      const caller = await requireUser(request, services);
      await transact(services, async ({ trx, now, open }) => {
        await lockUserWithoutHousehold(trx, caller.userId);
        if (!accountOf(caller, services).mayStartHousehold) {
          await useSetupToken(trx, request.body.setupToken ?? '', now);
        }
        const household = await open(randomUUID());
        const stamp = { now, newId: () => randomUUID() };
        household.applyOrRefuse(startHousehold(household.id, request.body, caller.userId, stamp));
      });
      return replyWithAccount(services, reply, caller.sessionId);
    },
  );
}
