import { z } from 'zod';
import { currencyCode, id, instant, minorUnits } from '../values.schema';
import { NOTIFICATION_KINDS } from './kinds';

export const notificationKind = z.enum(NOTIFICATION_KINDS);

export const notification = z
  .object({
    id,
    recipientId: id,
    kind: notificationKind,
    actorId: id.nullable().describe('Whom it is about'),
    taskId: id.nullable(),
    task: z
      .object({
        title: z.string(),
        emoji: z.string(),
        attempt: z.int(),
        rewardMinor: minorUnits,
        currency: currencyCode,
        rejectReason: z.string().nullable(),
      })
      .nullable()
      .describe('The task as it was then, which is what a decision made from here has seen'),
    createdAt: instant,
    readAt: instant.nullable(),
  })
  .meta({ id: 'Notification' });

export type Notification = z.infer<typeof notification>;

export const notificationArgs = {
  'notification.read': z.object({ notificationIds: z.array(id) }),
  'notification.mute': z.object({ kind: notificationKind, muted: z.boolean() }),
};
