import {
  selectRows,
  taskSections,
  toApprove,
  type SectionName,
  type Segment,
} from '@family-chores/client';
import type { Id, Task } from '@family-chores/core';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { Button } from '@/ui/button';
import { CardSlice, placeIn, SectionHeader, type Place } from '@/ui/card';
import { LIST_PADDING } from '@/ui/picture-row';
import { NoTasks } from './no-tasks';
import { RejectSheet } from './reject-sheet';
import { TaskRow } from './task-row';
import { TodaySoFar } from './today-so-far';
import { useHeldTasks } from './use-held-tasks';
import { useDoer } from './use-task-actions';

const TITLES: Record<SectionName, string> = {
  waiting: 'Waiting for you',
  overdue: 'Overdue',
  today: 'Today',
  later: 'Later',
  any_time: 'Any time',
  up_for_grabs: 'Up for grabs',
  finished: 'Finished today',
};

type Item = SectionName | ({ task: Task } & Place);

export function TaskList({
  segment,
  onOpen,
}: {
  segment: Segment;
  onOpen: (taskId: Id) => void;
}): ReactNode {
  const { me, now, household } = useHome();
  const { approveAll } = useDoer();
  const tasks = useStored((state) => selectRows(state).tasks);
  const [held, hold] = useHeldTasks();
  const [rejecting, setRejecting] = useState<Task | null>(null);

  const items = useMemo(() => {
    const moment = { now, timeZone: household.timeZone };
    return taskSections(
      Object.values(tasks).map((task) => held.get(task.id) ?? task),
      segment,
      me.id,
      moment,
    ).flatMap(({ name, tasks: placed }): Item[] => [
      name,
      ...placed.map((task, index) => ({
        task: tasks[task.id] ?? task,
        ...placeIn(placed, index),
      })),
    ]);
  }, [tasks, held, segment, me.id, now, household.timeZone]);

  function renderItem({ item }: { item: Item }): React.JSX.Element {
    if (typeof item !== 'string') {
      return (
        <CardSlice isFirst={item.isFirst} isLast={item.isLast}>
          <TaskRow
            key={item.task.id}
            task={item.task}
            segment={segment}
            onOpen={onOpen}
            onTap={hold}
            onReject={setRejecting}
          />
        </CardSlice>
      );
    }
    const waiting = item === 'waiting' ? toApprove(Object.values(tasks), me.id) : [];
    const all = (
      <Button compact kind="plain" label="Approve all" onPress={() => void approveAll(waiting)} />
    );
    return <SectionHeader title={TITLES[item]} action={waiting.length > 1 && all} />;
  }

  return (
    <>
      <FlashList
        key={segment}
        data={items}
        renderItem={renderItem}
        drawDistance={100}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.task.id)}
        getItemType={(item) => typeof item}
        contentContainerStyle={LIST_PADDING}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NoTasks segment={segment} />}
        ListFooterComponent={
          segment === 'to_approve' ? <TodaySoFar tasks={Object.values(tasks)} /> : null
        }
      />
      {rejecting && <RejectSheet task={rejecting} onClose={() => setRejecting(null)} />}
    </>
  );
}
