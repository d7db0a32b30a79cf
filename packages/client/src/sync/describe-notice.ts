import {
  describeRefusal,
  type CommandType,
  type Reader,
  type Rows,
  type Words,
} from '@family-chores/core';
import type { Notice } from '../state';

const ATTEMPTS: Record<CommandType, string> = {
  'household.update': "change the household's settings",
  'household.changeCurrency': 'change the currency',
  'member.update': 'change the profile',
  'member.changeRole': 'change the role',
  'member.remove': 'remove the member',
  'member.leave': 'leave the household',
  'notification.read': 'mark notifications as read',
  'notification.mute': 'change your notifications',
  'payout.markPaid': 'record the payment',
  'task.create': 'add %',
  'task.edit': 'edit %',
  'task.changeReward': 'change the reward for %',
  'task.delete': 'delete %',
  'task.restore': 'bring back %',
  'task.start': 'start %',
  'task.finish': 'mark % done',
  'task.doMyself': 'mark % done',
  'task.undoDone': 'take back Done on %',
  'task.approve': 'approve %',
  'task.reject': 'reject %',
  'task.undoDecision': 'take back the decision on %',
  'task.retry': 'retry %',
  'task.reopen': 'reopen %',
  'task.remind': 'send a reminder about %',
};

/** Why a queued change was rolled back, and which change that was. */
export function describeNotice(
  { command, refusal }: Notice,
  rows: Pick<Rows, 'tasks'>,
  reader: Reader,
): Words & { attempt: string } {
  const { type, args } = command;
  const known = 'taskId' in args ? rows.tasks[args.taskId]?.title : undefined;
  const title = type === 'task.create' ? args.title : known;
  const attempt = ATTEMPTS[type].replace('%', () => (title ? `“${title}”` : 'a task'));
  return { ...describeRefusal(refusal, reader), attempt: `Couldn't ${attempt}` };
}
