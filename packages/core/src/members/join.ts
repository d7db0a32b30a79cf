import { accept, refuse, type Outcome, type Stamp } from '../commands/command';
import { LIMITS } from '../limits';
import { notify } from '../notifications/notify';
import type { Refusal } from '../refusals/refusal.schema';
import type { Rows } from '../tables/rows';
import { checkText, cleanText } from '../text';
import { AVATARS, leastUsed, MEMBER_COLOURS } from './looks';
import type { Member } from './member.schema';
import { currentMembers, parentIds } from './members';

export type Newcomer = Pick<Member, 'userId' | 'role' | 'name'> & { avatar?: string };

export function checkNewcomer({ name, avatar }: Pick<Newcomer, 'name' | 'avatar'>): Refusal | null {
  return checkText('name', name) ?? (avatar === undefined ? null : checkText('emoji', avatar));
}

export function newMember(newcomer: Newcomer, others: Member[], stamp: Stamp): Member {
  const avatars = others.map((other) => other.avatar);
  const colours = others.map((other) => other.colour);
  return {
    id: stamp.newId('member'),
    userId: newcomer.userId,
    name: cleanText('name', newcomer.name),
    avatar: cleanText('emoji', newcomer.avatar ?? leastUsed(AVATARS, avatars)),
    colour: leastUsed(MEMBER_COLOURS, colours),
    role: newcomer.role,
    wasParent: newcomer.role === 'parent',
    mutedKinds: [],
    joinedAt: stamp.now,
    removedAt: null,
  };
}

export function joinHousehold(rows: Rows, newcomer: Newcomer, stamp: Stamp): Outcome {
  const refusal = checkNewcomer(newcomer);
  if (refusal) return refuse(refusal);
  const others = currentMembers(rows);
  if (others.length >= LIMITS.members) return refuse('too_many_members');

  const member = newMember(newcomer, others, stamp);
  const notifications = notify(rows, { ...stamp, actor: member }, 'member_joined', parentIds(rows));
  return accept({ members: [member], notifications });
}
