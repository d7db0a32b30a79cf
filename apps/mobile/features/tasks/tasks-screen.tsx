import { selectRows, toApprove, type Segment } from '@family-chores/client';
import type { Id } from '@family-chores/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { EarningsCard } from '@/features/money/earnings-card';
import { useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { TabHeader } from '@/features/shell/tab-header';
import { EmptyState } from '@/ui/empty-state';
import { Fab } from '@/ui/fab';
import { formatLongDate } from '@/ui/format-date';
import { Column, Row } from '@/ui/layout';
import { Segmented } from '@/ui/segmented';
import { COLUMN, GUTTER, themedStyles, useIsWide } from '@/ui/theme';
import { TaskDetail } from './task-detail';
import { TaskList } from './task-list';

const useStyles = themedStyles((theme) => ({
  panes: { alignItems: 'stretch', justifyContent: 'center' },
  list: { maxWidth: COLUMN.maxWidth },
  controls: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  detail: { justifyContent: 'center', borderLeftWidth: 1, borderColor: theme.line },
}));

const openOnItsOwn = (taskId: Id): void => router.navigate(`/tasks/${taskId}`);

export function TasksScreen(): ReactNode {
  const styles = useStyles();
  const isWide = useIsWide();
  // With large text or a phone on its side, the list needs the room. The Money tab has the total too.
  const { height, fontScale } = useWindowDimensions();
  const hasRoom = height / fontScale > 500;
  const { me, isParent, today } = useHome();
  const waiting = useStored(
    (state) => toApprove(Object.values(selectRows(state).tasks), me.id).length,
  );
  const [chosen, setChosen] = useState<Segment>(() => {
    if (!isParent) return 'mine';
    return waiting > 0 ? 'to_approve' : 'all';
  });
  const [openId, setOpenId] = useState<Id | null>(null);

  const segments: { value: Segment; label: string; count?: number }[] = [
    { value: 'mine', label: 'Mine' },
    ...(isParent ? [{ value: 'to_approve', label: 'To Approve', count: waiting } as const] : []),
    { value: 'all', label: 'All' },
  ];
  const segment = segments.some(({ value }) => value === chosen) ? chosen : 'mine';
  return (
    <Row fill gap={0} style={styles.panes}>
      <Column fill style={styles.list}>
        <TabHeader eyebrow={formatLongDate(today)} title={isParent ? 'Tasks' : `Hi, ${me.name}`} />
        <Column gap={12} style={styles.controls}>
          {!isParent && hasRoom && <EarningsCard />}
          <Segmented options={segments} value={segment} onChange={setChosen} />
        </Column>
        <TaskList segment={segment} onOpen={isWide ? setOpenId : openOnItsOwn} />
        {isParent && <Fab label="Add task" onPress={() => router.navigate('/tasks/new')} />}
      </Column>
      {isWide && (
        <Column fill style={styles.detail}>
          {openId === null ? (
            <EmptyState
              emoji="👈"
              title="Choose a task"
              advice="Its notes and timeline show here."
            />
          ) : (
            <TaskDetail key={openId} taskId={openId} exit="none" />
          )}
        </Column>
      )}
    </Row>
  );
}
