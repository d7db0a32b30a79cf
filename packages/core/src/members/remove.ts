import { accept, needsNothing, refuse, type Command, type Outcome } from '../commands/command';
import type { Rows } from '../tables/rows';
import type { Instant } from '../values.schema';
import type { Member } from './member.schema';
import { currentMember, isOnlyParent } from './members';

/** Their tasks and money stay where they are, under "Former member". */
function depart(rows: Rows, member: Member, now: Instant): Outcome {
  if (isOnlyParent(rows, member.id)) return refuse('last_parent');
  return accept({ members: [{ ...member, removedAt: member.removedAt ?? now }] }, [
    { type: 'cancel_invites', memberId: member.id },
  ]);
}

export const removeMember: Command<'member.remove'> = {
  who: 'parents',
  mayQueue: false,
  needs: needsNothing,
  run(rows, { memberId }, { now }) {
    const member = currentMember(rows, memberId);
    return member ? depart(rows, member, now) : refuse('forbidden');
  },
};

export const leave: Command<'member.leave'> = {
  who: 'members',
  mayQueue: false,
  needs: needsNothing,
  run: (rows, _args, { actor, now }) => depart(rows, actor, now),
};

/** What deleting an account does to each member that it is or was. */
export function eraseMember(rows: Rows, member: Member, now: Instant): Outcome {
  return depart(rows, { ...member, userId: null, name: '', avatar: '👤', mutedKinds: [] }, now);
}

/** Someone with no email has signed out of their last device. They stay, with no way to sign in. */
export function loseAccount(member: Member): Outcome {
  return accept({ members: [{ ...member, userId: null }] });
}
