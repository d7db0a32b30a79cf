export const MEMBER_COLOURS = [
  'violet',
  'blue',
  'orange',
  'green',
  'pink',
  'teal',
  'yellow',
  'slate',
] as const;

export type MemberColour = (typeof MEMBER_COLOURS)[number];

export const AVATARS = [
  '🦊',
  '🐙',
  '🐣',
  '🐻',
  '🦉',
  '🐸',
  '🐼',
  '🦄',
  '🐯',
  '🐢',
  '🐰',
  '🦖',
  '🐳',
  '🐝',
  '🐧',
  '🦋',
] as const;

/** The first choice that the fewest others have, so that members are told apart at a glance. */
export function leastUsed<Choice extends string>(
  choices: readonly [Choice, ...Choice[]],
  taken: readonly string[],
): Choice {
  const uses = (choice: Choice): number => taken.filter((other) => other === choice).length;
  return choices.reduce((best, choice) => (uses(choice) < uses(best) ? choice : best));
}
