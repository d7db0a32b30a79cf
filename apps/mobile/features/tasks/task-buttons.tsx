import type { Task, TaskAction } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { Button, type ButtonKind } from '@/ui/button';
import type { IconName } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { usePause } from '@/ui/use-pause';
import { RejectSheet } from './reject-sheet';
import { useDoer, useTaskActions } from './use-task-actions';

type Choice = [action: TaskAction, label: string, kind: ButtonKind, icon?: IconName];

const MAIN: Choice[] = [
  ['start', 'In-Progress', 'secondary', 'play'],
  ['finish', 'Done', 'primary', 'check'],
  ['reject', 'Reject', 'danger', 'close'],
  ['approve', 'Approve', 'primary', 'check'],
  ['retry', 'Retry', 'primary', 'undo'],
  ['restore', 'Bring back', 'primary', 'undo'],
];

const OTHERS: Choice[] = [
  ['remind', 'Remind', 'secondary', 'bell'],
  ['doMyself', 'I did it myself', 'secondary'],
  ['undoDone', 'Take back Done', 'secondary'],
  ['undoDecision', 'Take back decision', 'secondary'],
  ['reopen', 'Reopen', 'secondary'],
];

/** A button for everything that this member can do with the task as it stands. */
export function TaskButtons({ task }: { task: Task }): ReactNode {
  const actions = useTaskActions(task);
  const { act } = useDoer();
  const [isPaused, pause] = usePause();
  const [rejecting, setRejecting] = useState<Task | null>(null);

  function row(choices: Choice[]): ReactNode {
    const buttons = choices.flatMap(([action, label, kind, icon]) => {
      const intent = actions[action];
      if (!intent) return [];
      const press = (): void => {
        if (action === 'reject') return setRejecting(task);
        pause();
        void act(task, action, intent);
      };
      return (
        <Button
          key={action}
          grow
          compact={choices === OTHERS}
          kind={kind}
          icon={icon}
          label={label}
          disabled={isPaused}
          onPress={press}
        />
      );
    });
    return (
      buttons.length > 0 && (
        <Row wrap gap={8}>
          {buttons}
        </Row>
      )
    );
  }

  return (
    <Column gap={8}>
      {row(MAIN)}
      {row(OTHERS)}
      {rejecting && <RejectSheet task={rejecting} onClose={() => setRejecting(null)} />}
    </Column>
  );
}
