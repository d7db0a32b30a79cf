import type { Segment } from '@family-chores/client';
import type { Id, Task, TaskAction } from '@family-chores/core';
import { memo, type ReactNode } from 'react';
import { useHome } from '@/features/shell/home';
import { SwipeRow } from '@/platform/swipe-row';
import { Button, IconButton } from '@/ui/button';
import { formatMoment } from '@/ui/format-date';
import { Tick } from '@/ui/tick';
import { usePause } from '@/ui/use-pause';
import { describeDueBriefly } from './describe-task';
import { hasSwipes, SwipeActions } from './swipe-actions';
import { TaskSummary } from './task-summary';
import { useDoer, useTaskActions } from './use-task-actions';

interface Props {
  task: Task;
  segment: Segment;
  onOpen: (taskId: Id) => void;
  onTap: (task: Task) => void;
  onReject: (task: Task) => void;
}

export const TaskRow = memo(function TaskRow({
  task,
  segment,
  onOpen,
  onTap,
  onReject,
}: Props): ReactNode {
  const home = useHome();
  const actions = useTaskActions(task);
  const { act } = useDoer();
  const [disabled, pause] = usePause();
  const { title, state } = task;

  function press(action: TaskAction): void {
    const intent = actions[action];
    if (!intent) return;
    pause();
    onTap(task);
    void act(task, action, intent);
  }

  function buttons(): ReactNode {
    const wordy = (action: TaskAction, label: string): ReactNode => (
      <Button
        compact
        kind="secondary"
        label={label}
        spokenLabel={`${label}: ${title}`}
        disabled={disabled}
        onPress={() => press(action)}
      />
    );
    if (actions.approve) {
      return (
        <>
          <IconButton
            kind="secondary"
            icon="close"
            label={`Reject ${title}`}
            disabled={disabled}
            onPress={() => onReject(task)}
          />
          <IconButton
            kind="primary"
            icon="check"
            label={`Approve ${title}`}
            disabled={disabled}
            onPress={() => press('approve')}
          />
        </>
      );
    }
    if (actions.retry) return wordy('retry', 'Retry');
    if (task.assigneeId === null) return !home.isParent && wordy('start', "I'll do it");

    const isTicked = state === 'done' || state === 'approved';
    const action = isTicked ? 'undoDone' : 'finish';
    if (!actions[action] && !isTicked) return null;
    return (
      <Tick
        label={`Done: ${title}`}
        checked={isTicked}
        disabled={disabled || !actions[action]}
        onPress={() => press(action)}
      />
    );
  }

  const swipes = (close: () => void): ReactNode => (
    <SwipeActions
      actions={actions}
      onPress={(action) => {
        close();
        press(action);
      }}
    />
  );
  const isDeciding = segment === 'to_approve';
  return (
    <SwipeRow renderActions={hasSwipes(actions) ? swipes : null}>
      <TaskSummary
        task={task}
        when={
          isDeciding
            ? formatMoment(task.completedAt ?? home.now, home.now)
            : describeDueBriefly(task, home)
        }
        showsAssignee={segment !== 'mine'}
        showsStatus={state !== (isDeciding ? 'done' : 'assigned')}
        onOpen={() => onOpen(task.id)}
        buttons={buttons()}
      />
    </SwipeRow>
  );
});
