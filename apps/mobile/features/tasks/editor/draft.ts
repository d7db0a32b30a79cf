import {
  amountText,
  checkText,
  parseAmount,
  suggestEmoji,
  type Id,
  type Refusal,
  type Task,
  type TaskFields,
} from '@family-chores/core';
import { locale } from '@/platform/locale';

/** The editor's fields, as typed. */
export interface Draft extends Pick<TaskFields, 'title' | 'notes' | 'dueDate' | 'dueTime'> {
  /** Until one is picked, it follows the title. */
  emoji: string | undefined;
  /** Null is "anyone", and undefined is not chosen yet. */
  assigneeId: Id | null | undefined;
  reward: string;
}

export type Problems = Partial<Record<'title' | 'notes' | 'assigneeId' | 'reward', Refusal | null>>;

export const BLANK: Draft = {
  title: '',
  notes: '',
  emoji: undefined,
  assigneeId: undefined,
  reward: '',
  dueDate: null,
  dueTime: null,
};

export function draftOf({
  title,
  notes,
  emoji,
  assigneeId,
  dueDate,
  dueTime,
  rewardMinor,
  currency,
}: Task): Draft {
  const reward = rewardMinor > 0 ? amountText(rewardMinor, currency, locale) : '';
  return { title, notes, emoji, assigneeId, dueDate, dueTime, reward };
}

export function emojiOf(draft: Draft): string {
  return draft.emoji ?? suggestEmoji(draft.title);
}

/** The fields to save, or null with what is wrong. The checks are the commands' own. */
export function readDraft(
  draft: Draft,
  currency: string,
): { fields: TaskFields | null; problems: Problems } {
  const { reward, assigneeId, ...rest } = draft;
  const amount = parseAmount(reward.trim() || '0', currency, locale);
  const problems: Problems = {
    title: checkText('title', draft.title),
    notes: checkText('notes', draft.notes),
    assigneeId: assigneeId === undefined ? { code: 'assignee_missing' } : null,
    reward: amount.ok ? null : amount.refusal,
  };
  if (!amount.ok || assigneeId === undefined || problems.title || problems.notes)
    return { fields: null, problems };
  return {
    fields: { ...rest, assigneeId, emoji: emojiOf(draft), rewardMinor: amount.value },
    problems,
  };
}

/** Only what this parent changed is sent, so that the other's edits stand. */
export function changesFrom(opened: Task, fields: TaskFields): Partial<TaskFields> {
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => opened[name as keyof TaskFields] !== value),
  );
}
