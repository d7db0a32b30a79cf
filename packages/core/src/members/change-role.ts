import { accept, refuse, type Command } from '../commands/command';
import { mergeChanges } from '../tables/rows';
import { record } from '../tasks/record';
import { isOpen } from '../tasks/task';
import { currentMember, isOnlyParent } from './members';

export const changeRole: Command<'member.changeRole'> = {
  who: 'parents',
  mayQueue: false,
  needs: ({ memberId }) => [{ table: 'tasks', where: { assigneeId: memberId, settledAt: null } }],
  run(rows, { memberId, role }, context) {
    const member = currentMember(rows, memberId);
    if (!member) return refuse('forbidden');
    if (member.role === role) return accept();

    if (role === 'child') {
      if (isOnlyParent(rows, memberId)) return refuse('last_parent');
      return accept({ members: [{ ...member, role }] }, [{ type: 'cancel_invites', memberId }]);
    }

    if (member.userId === null) return refuse('parent_needs_account');
    // Work finished as a child is still owed. Work not yet done is now an adult's, and earns nothing.
    const unrewarded = Object.values(rows.tasks)
      .filter((task) => task.assigneeId === memberId && isOpen(task) && task.rewardMinor > 0)
      .map((task) =>
        record(
          context,
          { ...task, rewardMinor: 0 },
          {
            kind: 'reward_changed',
            fromMinor: task.rewardMinor,
            toMinor: 0,
          },
        ),
      );
    const promoted = { ...member, role, wasParent: true };
    return accept(mergeChanges([{ members: [promoted] }, ...unrewarded]));
  },
};
