import { selectMe, selectMembers, selectRows, type Client } from '@family-chores/client';
import {
  markPaidIntent,
  seenWork,
  taskActions,
  totalMinor,
  unpaidLines,
  type Intent,
} from '@family-chores/core';
import { newTask } from '@family-chores/server/testing';
import type { Random } from './random';

const REWARDS = [0, 50, 100, 150, 200, 500];

/** How much likelier some buttons are than others, so that tasks get far enough to be paid. */
const LIKELY: Record<string, number> = { finish: 8, approve: 12, retry: 4, reject: 3 };

/** Something that a person might do next, going only by what their own screen shows. */
export function chooseIntent(client: Client, random: Random): Intent | undefined {
  const state = client.store.getState();
  const me = selectMe(state);
  if (!me) return undefined;
  const rows = selectRows(state);
  // Ids are random on the server, so anything picked is first put in an order that is not.
  const members = selectMembers(state).sort((a, b) => a.name.localeCompare(b.name));
  const tasks = Object.values(rows.tasks).sort((a, b) => a.notes.localeCompare(b.notes));
  const member = random.pick(members)!;
  const task = random.pick(tasks.filter(({ paidAt }) => paidAt === null));
  const rewardMinor = random.pick(REWARDS)!;
  const roll = random.below(100);

  if (me.role === 'parent' && (roll < 14 || !task)) {
    const assigneeId = random.chance(0.15) ? null : member.id;
    const reward = member.role === 'child' ? rewardMinor : 0;
    return {
      type: 'task.create',
      args: { ...newTask('Chore', assigneeId, reward), notes: random.id() },
    };
  }
  if (me.role === 'parent' && roll < 34) {
    const owed = members.map(({ id }) => ({ id, lines: unpaidLines(rows, id) }));
    const child = random.pick(owed.filter(({ lines }) => lines.length > 0));
    if (child) {
      const offBy = random.pick([0, 0, 0, -25, 100])!;
      return markPaidIntent(
        child.id,
        child.lines,
        'USD',
        Math.max(0, totalMinor(child.lines) + offBy),
      );
    }
  }
  if (me.role === 'parent' && roll >= 34 && roll < 37) {
    const role = member.role === 'parent' ? 'child' : 'parent';
    return { type: 'member.changeRole', args: { memberId: member.id, role } };
  }
  if (me.role === 'parent' && roll >= 37 && roll < 40) {
    return { type: 'household.update', args: { autoApprove: random.chance(0.4) } };
  }
  if (!task) return undefined;
  if (me.role === 'parent' && roll >= 40 && roll < 50) {
    const changes = random.pick([
      { title: `Chore ${roll}` },
      { rewardMinor },
      { assigneeId: member.id },
    ])!;
    return random.chance(0.3)
      ? { type: 'task.changeReward', args: { ...seenWork(task), toMinor: rewardMinor } }
      : { type: 'task.edit', args: { taskId: task.id, changes, currency: 'USD' } };
  }

  const buttons = tasks.flatMap((each) =>
    Object.entries(taskActions(each, rows, me.id, client.now())).flatMap(([action, intent]) =>
      Array<Intent>(LIKELY[action] ?? 1).fill(intent),
    ),
  );
  return random.pick(buttons);
}
