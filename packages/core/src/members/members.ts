import type { Rows } from '../tables/rows';
import type { Id } from '../values.schema';
import type { Member } from './member.schema';

type Members = Pick<Rows, 'members'>;

export const FORMER_MEMBER = 'Former member';

/** Everyone in the household today, in the order that they joined. */
export function currentMembers(rows: Members): Member[] {
  return Object.values(rows.members)
    .filter((member) => member.removedAt === null)
    .sort((one, other) => one.joinedAt - other.joinedAt || (one.id < other.id ? -1 : 1));
}

export function currentMember(rows: Members, id: Id | null): Member | undefined {
  const member = id === null ? undefined : rows.members[id];
  return member?.removedAt === null ? member : undefined;
}

/** The parents who can sign in. One who cannot is of no use in approving, or in running the house. */
export function parentIds(rows: Members): Id[] {
  return currentMembers(rows)
    .filter((member) => member.role === 'parent' && member.userId !== null)
    .map((member) => member.id);
}

export function isOnlyParent(rows: Members, id: Id): boolean {
  const parents = parentIds(rows);
  return parents.length === 1 && parents[0] === id;
}

export function nameOf(rows: Members, id: Id | null): string {
  return currentMember(rows, id)?.name ?? FORMER_MEMBER;
}
