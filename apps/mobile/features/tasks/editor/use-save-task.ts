import {
  hasBeenDone,
  nameOf,
  ok,
  seenWork,
  type Intent,
  type Result,
  type Task,
  type TaskFields,
} from '@family-chores/core';
import { useClient } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { useConfirm } from '@/ui/confirm';
import { money } from '@/ui/money';
import { changesFrom } from './draft';

/** Saves a new task, or the changes to one. The value is false if the parent thought better of it. */
export function useSaveTask(
  opened: Task | undefined,
  current: Task | undefined,
): (fields: TaskFields) => Promise<Result<boolean>> {
  const client = useClient();
  const confirm = useConfirm();
  const home = useHome();

  async function intentsFor(fields: TaskFields): Promise<Intent[] | null> {
    if (!opened || !current)
      return [{ type: 'task.create', args: { ...fields, currency: home.household.currency } }];

    const { rewardMinor: toMinor, ...others } = changesFrom(opened, fields);
    const edit = (changes: Partial<TaskFields>): Intent => ({
      type: 'task.edit',
      args: { taskId: opened.id, changes, currency: opened.currency },
    });
    if (toMinor === undefined) return [edit(others)];
    if (!hasBeenDone(current)) return [edit({ ...others, rewardMinor: toMinor })];

    const [from, to] = [current.rewardMinor, toMinor].map((amount) =>
      money(amount, current.currency),
    );
    const isSure = await confirm({
      title: 'Change the reward for finished work?',
      detail: `${nameOf(home, current.assigneeId)} has already done this for ${from}, and will be told that it is now ${to}.`,
      yes: `Change it to ${to}`,
    });
    return isSure
      ? [edit(others), { type: 'task.changeReward', args: { ...seenWork(current), toMinor } }]
      : null;
  }

  return async (fields) => {
    const intents = await intentsFor(fields);
    if (!intents) return ok(false);
    const sent = await client.sendAll(intents);
    return sent.ok ? ok(true) : sent;
  };
}
