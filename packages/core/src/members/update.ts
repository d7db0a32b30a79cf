import { accept, needsNothing, refuse, type Command } from '../commands/command';
import { cleanText } from '../text';
import { checkNewcomer } from './join';
import type { Member } from './member.schema';
import { currentMember } from './members';

export function mayUpdateMember(actor: Member, member: Member): boolean {
  return actor.id === member.id || (actor.role === 'parent' && member.role === 'child');
}

export const updateMember: Command<'member.update'> = {
  who: 'members',
  mayQueue: true,
  needs: needsNothing,
  run(rows, { memberId, ...changes }, { actor }) {
    const member = currentMember(rows, memberId);
    if (!member || !mayUpdateMember(actor, member)) return refuse('forbidden');

    const updated = { ...member, ...changes };
    const refusal = checkNewcomer(updated);
    if (refusal) return refuse(refusal);
    const name = cleanText('name', updated.name);
    return accept({ members: [{ ...updated, name, avatar: cleanText('emoji', updated.avatar) }] });
  },
};
