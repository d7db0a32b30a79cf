import { selectMembers, type Segment } from '@family-chores/client';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

export function NoTasks({ segment }: { segment: Segment }): ReactNode {
  const { isParent } = useHome();
  const isAlone = useStored(selectMembers).length === 1;
  if (segment === 'to_approve') {
    return (
      <EmptyState
        emoji="☕"
        title="Nothing to approve"
        advice="Finished tasks wait for you here."
      />
    );
  }
  if (!isParent)
    return (
      <EmptyState emoji="🎈" title="No tasks yet" advice="When you get one, it shows up here." />
    );
  return (
    <EmptyState
      emoji="🧺"
      title="No tasks yet"
      advice={
        isAlone ? 'Invite your family, then add the first.' : 'Add one, and choose who does it.'
      }
    >
      <Button label="Create task" onPress={() => router.navigate('/tasks/new')} />
      {isAlone && (
        <Button
          kind="secondary"
          icon="invite"
          label="Invite your family"
          onPress={() => router.navigate('/invite')}
        />
      )}
    </EmptyState>
  );
}
