import { formatMoney } from '../money/format-money';
import type { Reader } from '../refusals/describe-refusal';
import type { NotificationKind } from './kinds';
import type { Notification } from './notification.schema';

export interface NotificationWords {
  title: string;
  body: string;
}

/** Names are looked up when a notification is shown, so a deleted account's name is in none. */
export function describeNotification(
  { kind, actorId, task }: Notification,
  reader: Reader,
): NotificationWords {
  const who = reader.nameOf(actorId);
  if (!task) return { title: `${who} joined`, body: 'They are now in your household' };

  const reward = formatMoney(task.rewardMinor, task.currency, reader.locale);
  const worth = task.rewardMinor > 0 ? ` · ${reward}` : '';
  const bodies: Partial<Record<NotificationKind, string>> = {
    task_assigned: `${who} gave you a task${worth}`,
    task_done: `${who} finished it${worth}`,
    task_approved: `${who} approved it${worth}`,
    task_rejected: `${who} rejected it${task.rejectReason ? `: ${task.rejectReason}` : ''}`,
    task_reminder: `${who} sent you a reminder`,
    reward_changed: `${who} changed the reward to ${reward}`,
    claim_refused: `${who} marked it done when it was no longer theirs`,
  };
  return { title: task.title, body: bodies[kind] ?? '' };
}

const BURSTS: Record<NotificationKind, string> = {
  task_assigned: 'new tasks',
  task_done: 'tasks done',
  task_approved: 'tasks approved',
  task_rejected: 'tasks rejected',
  task_reminder: 'reminders',
  reward_changed: 'rewards changed',
  claim_refused: 'tasks done too late',
  member_joined: 'people joined',
};

const TITLES_IN_A_BURST = 3;

/** Several notifications of one kind, as one. */
export function describeBurst(
  burst: readonly [Notification, ...Notification[]],
  reader: Reader,
): NotificationWords {
  if (burst.length === 1) return describeNotification(burst[0], reader);
  const titles = burst
    .slice(0, TITLES_IN_A_BURST)
    .map((notification) => describeNotification(notification, reader).title);
  const more = burst.length > titles.length ? ` and ${burst.length - titles.length} more` : '';
  return { title: `${burst.length} ${BURSTS[burst[0].kind]}`, body: titles.join(', ') + more };
}
