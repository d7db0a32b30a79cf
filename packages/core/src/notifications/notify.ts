import type { Context } from '../commands/command';
import { currentMember } from '../members/members';
import type { Rows } from '../tables/rows';
import type { Task } from '../tasks/task.schema';
import type { Id } from '../values.schema';
import type { NotificationKind } from './kinds';
import type { Notification } from './notification.schema';

/** When a parent records a child's work, the news is still about the child. */
const NAMES_THE_DOER = new Set<NotificationKind>(['task_done', 'claim_refused']);

/** Nobody is told of their own action, and nobody who has left or cannot sign in is told at all. */
export function notify(
  rows: Rows,
  { actor, now, newId }: Pick<Context, 'actor' | 'now' | 'newId'>,
  kind: NotificationKind,
  recipientIds: (Id | null)[],
  task?: Task,
): Notification[] {
  return recipientIds
    .flatMap((id) => currentMember(rows, id) ?? [])
    .filter((recipient) => recipient.id !== actor.id && recipient.userId !== null)
    .map((recipient) => ({
      id: newId(`${kind} ${recipient.id}`),
      recipientId: recipient.id,
      kind,
      actorId: NAMES_THE_DOER.has(kind) && task ? task.doneBy : actor.id,
      taskId: task?.id ?? null,
      task: task
        ? {
            title: task.title,
            emoji: task.emoji,
            attempt: task.attempt,
            rewardMinor: task.rewardMinor,
            currency: task.currency,
            rejectReason: task.rejectReason,
          }
        : null,
      createdAt: now,
      readAt: null,
    }));
}
