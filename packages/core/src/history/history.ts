import { wallClock } from '../calendar/wall-clock';
import type { Task } from '../tasks/task.schema';
import { cleanText } from '../text';
import type { PlainDate } from '../values.schema';

/** The day that History shows for a task, and that its date filter goes by. */
export function historyDate(task: Task, timeZone: string): PlainDate {
  return task.dueDate ?? wallClock(task.createdAt, timeZone).date;
}

export function searchWords(text: string): string[] {
  return cleanText('title', text).split(/\s+/).filter(Boolean);
}
