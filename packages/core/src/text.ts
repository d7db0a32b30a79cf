import { countGraphemes } from 'unicode-segmenter/grapheme';
import type { Refusal } from './refusals/refusal.schema';

export const TEXT_FIELDS = {
  title: { label: 'title', required: true, max: 80, multiline: false },
  notes: { label: 'note', required: false, max: 500, multiline: true },
  reason: { label: 'reason', required: false, max: 200, multiline: false },
  name: { label: 'name', required: true, max: 40, multiline: false },
  householdName: { label: 'household name', required: true, max: 60, multiline: false },
  emoji: { label: 'picture', required: true, max: 1, multiline: false },
} as const;

export type TextField = keyof typeof TEXT_FIELDS;

/** The longest emoji take 15 code units. Without a cap, one character could hold a megabyte. */
const MAX_CODE_UNITS_PER_CHARACTER = 20;

/** Text as it is stored: trimmed, and free of what no screen can show and no database will take. */
export function cleanText(field: TextField, typed: string): string {
  const lineBreak = TEXT_FIELDS[field].multiline ? '\n' : ' ';
  return typed
    .replace(/\r\n?|\n/g, lineBreak)
    .replace(/[^\P{Cc}\n]/gu, ' ')
    .replace(/[\uD800-\uDFFF]/gu, '\uFFFD')
    .normalize('NFC')
    .trim();
}

/** Lengths count what a person sees as characters, so a family emoji is one. */
export function checkText(field: TextField, typed: string): Refusal | null {
  const { required, max } = TEXT_FIELDS[field];
  const text = cleanText(field, typed);
  if (required && text === '') return { code: 'text_missing', field };
  const isTooLong =
    text.length > max &&
    (text.length > max * MAX_CODE_UNITS_PER_CHARACTER || countGraphemes(text) > max);
  return isTooLong ? { code: 'text_too_long', field } : null;
}

/** Whether two texts differ only in letter case or surrounding spaces. */
export function isSameText(one: string, other: string): boolean {
  return cleanText('name', one).toLowerCase() === cleanText('name', other).toLowerCase();
}
