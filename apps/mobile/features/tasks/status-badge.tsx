import { TASK_STATUS_LABELS, taskStatus, type Task, type TaskStatus } from '@family-chores/core';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/note';
import type { Tone } from '@/ui/theme';

const TONES: Record<TaskStatus, Tone> = {
  assigned: 'neutral',
  in_progress: 'progress',
  done: 'waiting',
  approved: 'good',
  paid: 'good',
  rejected: 'bad',
  missed: 'neutral',
  skipped: 'neutral',
  deleted: 'neutral',
};

export function StatusBadge({ task }: { task: Task }): ReactNode {
  const status = taskStatus(task);
  return <Badge tone={TONES[status]} label={TASK_STATUS_LABELS[status]} />;
}
