import { currentMember, describeBurst, isVisible, nameOf } from '@family-chores/core';
import type { Db } from '../db/database';
import type { Job } from '../outbox/outbox';
import { loadRows } from '../sync/load-rows';
import type { PushSender } from './push-sender';
import type { PushPayload } from './queue-pushes';

/** Who may be told, and in what words, is decided now and not when the push was queued. */
export async function sendPush(db: Db, sender: PushSender, job: Job): Promise<void> {
  const { householdId, notificationIds } = job.payload as PushPayload;
  const rows = await loadRows(db, householdId, [{ table: 'notifications', ids: notificationIds }]);
  const [first, ...others] = notificationIds.flatMap((id) => rows.notifications[id] ?? []);
  const member = first && currentMember(rows, first.recipientId);
  if (!first || !member || !isVisible('notifications', first, member)) return;
  if (member.mutedKinds.includes(first.kind)) return;

  const words = describeBurst([first, ...others], {
    locale: 'en',
    nameOf: (id) => nameOf(rows, id),
  });
  const taskId = others.length === 0 ? first.taskId : null;
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', member.userId)
    .where('revokedAt', 'is', null)
    .execute();
  await Promise.all(
    sessions.map((session) =>
      sender.send({
        ...words,
        to: { sessionId: session.id, memberId: member.id },
        collapseId: job.key,
        data: { type: first.kind, householdId, taskId, title: words.title },
      }),
    ),
  );
}
