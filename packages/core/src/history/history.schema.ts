import { z } from 'zod';
import { TASK_STATUS_LABELS, type TaskStatus } from '../tasks/status';
import { task, taskEvent } from '../tasks/task.schema';
import { id, plainDate } from '../values.schema';

export const historyQuery = z
  .object({
    memberId: id,
    status: z.enum(Object.keys(TASK_STATUS_LABELS) as TaskStatus[]),
    from: plainDate.describe('By due date, or for a task with none, the day that it was made'),
    to: plainDate,
    text: z.string().max(2000).describe('Every word must be in the title or the notes'),
    after: id.describe('The `next` of the page before'),
  })
  .partial();

export const historyPage = z.object({ tasks: z.array(task), next: id.nullable() });

export const taskStory = z.object({ task, events: z.array(taskEvent) });

export type HistoryQuery = z.infer<typeof historyQuery>;
export type HistoryPage = z.infer<typeof historyPage>;
export type TaskStory = z.infer<typeof taskStory>;
