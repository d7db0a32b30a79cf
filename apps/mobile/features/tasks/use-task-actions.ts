import {
  nameOf,
  owedMinor,
  seenWork,
  taskActions,
  type Intent,
  type Task,
  type TaskAction,
  type TaskActions,
} from '@family-chores/core';
import { useCallback, useMemo } from 'react';
import { useHome } from '@/features/shell/home';
import { useSend } from '@/features/shell/use-attempt';
import { useConfirm } from '@/ui/confirm';
import { money } from '@/ui/money';
import { useToast } from '@/ui/toast';

export function useTaskActions(task: Task): TaskActions {
  const home = useHome();
  return useMemo(() => taskActions(task, home, home.me.id, home.now), [task, home]);
}

function undoing({ id: taskId, attempt }: Task, decision: 'approved' | 'rejected'): Intent {
  return { type: 'task.undoDecision', args: { taskId, attempt, decision } };
}

export interface Doer {
  /** Sends one of `taskActions`, says so where the screen does not, and offers Undo. */
  act: (task: Task, action: TaskAction, intent: Intent) => Promise<boolean>;
  approveAll: (tasks: Task[]) => Promise<void>;
  offerUndoOfReject: (task: Task) => void;
}

export function useDoer(): Doer {
  const home = useHome();
  const send = useSend();
  const toast = useToast();
  const confirm = useConfirm();

  const say = useCallback(
    (message: string, undo?: Intent | Intent[]) =>
      toast({ message, undo: undo && (() => void send(undo)) }),
    [send, toast],
  );

  /** Deleting always asks first, and reopening does if it takes earnings back. */
  async function isSure(task: Task, action: TaskAction): Promise<boolean> {
    const owed = owedMinor(task);
    const earned = `${nameOf(home, task.assigneeId)} has earned ${money(owed, task.currency)} for it`;
    if (action === 'delete') {
      const detail =
        owed > 0
          ? `${earned}, and will no longer be paid that.`
          : 'It stays in History, marked as deleted.';
      return confirm({ title: `Delete “${task.title}”?`, detail, yes: 'Delete task' });
    }
    if (action !== 'reopen' || owed === 0) return true;
    return confirm({
      title: `Reopen “${task.title}”?`,
      detail: `${earned}, and will have to earn it again.`,
      yes: 'Reopen task',
    });
  }

  return {
    async act(task, action, intent) {
      if (!(await isSure(task, action)) || !(await send(intent))) return false;
      const args = { taskId: task.id };
      if (action === 'finish')
        say(`Done: “${task.title}”`, {
          type: 'task.undoDone',
          args: { ...args, doerId: task.assigneeId ?? home.me.id },
        });
      if (action === 'approve') say(`Approved “${task.title}”`, undoing(task, 'approved'));
      if (action === 'delete') say(`Deleted “${task.title}”`, { type: 'task.restore', args });
      if (action === 'remind') say(`Reminder sent to ${nameOf(home, task.assigneeId)}`);
      return true;
    },
    async approveAll(tasks) {
      const isSent = await send(
        tasks.map((task) => ({ type: 'task.approve', args: seenWork(task) })),
      );
      if (isSent)
        say(
          `Approved ${tasks.length} tasks`,
          tasks.map((task) => undoing(task, 'approved')),
        );
    },
    offerUndoOfReject: (task) => say(`Rejected “${task.title}”`, undoing(task, 'rejected')),
  };
}
