import { currentMember } from '../members/members';
import { checkAmount } from '../money/check-amount';
import type { Refusal } from '../refusals/refusal.schema';
import type { Rows } from '../tables/rows';
import { checkText, cleanText } from '../text';
import type { Id } from '../values.schema';
import type { TaskFields } from './task.schema';

export function checkFields(fields: TaskFields): Refusal | null {
  if (fields.dueTime !== null && fields.dueDate === null) return { code: 'time_without_date' };
  return (
    checkText('title', fields.title) ??
    checkText('notes', fields.notes) ??
    checkText('emoji', fields.emoji) ??
    checkAmount(fields.rewardMinor)
  );
}

export function cleanFields<Fields extends TaskFields>(fields: Fields): Fields {
  return {
    ...fields,
    title: cleanText('title', fields.title),
    notes: cleanText('notes', fields.notes),
    emoji: cleanText('emoji', fields.emoji),
  };
}

export function checkAssignee(rows: Rows, assigneeId: Id | null): Refusal | null {
  return assigneeId === null || currentMember(rows, assigneeId) ? null : { code: 'assignee_gone' };
}

/** Only children earn. */
export function checkReward(
  rows: Rows,
  assigneeId: Id | null,
  rewardMinor: number,
): Refusal | null {
  return isAdult(rows, assigneeId) && rewardMinor > 0 ? { code: 'adult_reward' } : null;
}

/** A task that lands with an adult loses its reward. */
export function withoutAdultReward<Fields extends TaskFields>(rows: Rows, task: Fields): Fields {
  return isAdult(rows, task.assigneeId) ? { ...task, rewardMinor: 0 } : task;
}

function isAdult(rows: Rows, memberId: Id | null): boolean {
  return memberId !== null && rows.members[memberId]?.role === 'parent';
}
