import type { Id, Instant, Notification } from '@family-chores/core';
import type { Db } from '../db/database';
import { addJobs } from '../outbox/outbox';

export interface PushPayload {
  householdId: Id;
  notificationIds: Id[];
}

/** What one commit has to tell one member about one kind of thing becomes one push. */
export function queuePushes(
  trx: Db,
  householdId: Id,
  notifications: Notification[],
  now: Instant,
): Promise<void> {
  const bursts = new Map<string, { key: Id; kind: 'push'; payload: PushPayload }>();
  for (const { id, recipientId, kind } of notifications) {
    const burst = bursts.get(recipientId + kind) ?? {
      key: id,
      kind: 'push',
      payload: { householdId, notificationIds: [] },
    };
    burst.payload.notificationIds.push(id);
    bursts.set(recipientId + kind, burst);
  }
  return addJobs(trx, [...bursts.values()], now);
}
