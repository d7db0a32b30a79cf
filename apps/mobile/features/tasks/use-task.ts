import { selectRows } from '@family-chores/client';
import type { Id, Refusal, Task, TaskEvent } from '@family-chores/core';
import { useMemo } from 'react';
import { useClient, useStored } from '@/features/shell/client';
import { usePage } from '@/features/shell/use-page';

export interface Story {
  task: Task | undefined;
  events: TaskEvent[];
  /** Why what is not on this device could not be fetched. */
  refusal: Refusal | null;
}

/** A task and its timeline: what the device holds, filled in from the server if that is not all. */
export function useTask(taskId: Id): Story {
  const client = useClient();
  const task = useStored((state) => selectRows(state).tasks[taskId]);
  const recent = useStored((state) => selectRows(state).taskEvents);
  const held = useMemo(
    () => Object.values(recent).filter((event) => event.taskId === taskId),
    [recent, taskId],
  );

  const isWhole = task !== undefined && held.length >= task.steps;
  const { value, refusal } = usePage(
    useMemo(() => (isWhole ? null : client.taskStory(taskId)), [client, isWhole, taskId]),
  );
  const byId = new Map([...(value?.events ?? []), ...held].map((event) => [event.id, event]));
  return {
    task: task ?? value?.task,
    events: [...byId.values()].sort((one, other) => one.step - other.step),
    refusal,
  };
}
