import type { Refusal } from '@family-chores/core';
import type { ReactNode } from 'react';
import { useWords } from '@/features/shell/use-attempt';
import { EmptyState } from '@/ui/empty-state';

/** Shows nothing while the task is still being fetched. */
export function MissingTask({ refusal }: { refusal: Refusal | null }): ReactNode {
  const words = useWords();
  if (!refusal) return null;
  if (refusal.code === 'forbidden' || refusal.code === 'malformed') {
    return <EmptyState emoji="🔍" title="There is no such task" advice="Look for it in History." />;
  }
  const { message, advice } = words(refusal);
  return <EmptyState emoji="📡" title={message} advice={advice} />;
}
