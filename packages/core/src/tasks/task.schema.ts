import { z } from 'zod';
import { currencyCode, id, instant, minorUnits, plainDate, plainTime } from '../values.schema';

export const taskState = z.enum([
  'assigned',
  'in_progress',
  'done',
  'approved',
  'rejected',
  'missed',
  'skipped',
]);

/** What a parent fills in. */
const taskFields = z.object({
  title: z.string(),
  notes: z.string(),
  emoji: z.string(),
  assigneeId: id.nullable().describe('Null until somebody claims it'),
  rewardMinor: minorUnits,
  dueDate: plainDate.nullable().describe("In the household's zone"),
  dueTime: plainTime.nullable(),
});

export const task = taskFields
  .extend({
    id,
    currency: currencyCode,
    state: taskState,
    attempt: z.int().describe('How many times it has been marked done'),
    steps: z.int().describe('How many entries its timeline has'),
    needsParent: z.boolean().describe('Auto-approve passes over it'),
    rejectReason: z.string().nullable(),
    creatorId: id.nullable(),
    createdAt: instant,
    doneBy: id.nullable().describe('Who did the work'),
    recordedBy: id.nullable().describe('Who marked it done'),
    completedAt: instant.nullable(),
    decidedBy: id.nullable().describe('Null on an approved task means that it was auto-approved'),
    decidedAt: instant.nullable(),
    paidAt: instant.nullable(),
    deletedAt: instant.nullable(),
    settledAt: instant.nullable().describe('When nothing more was left to do or to pay'),
  })
  .meta({ id: 'Task' });

export const taskEvent = z
  .object({
    id,
    taskId: id,
    kind: z.enum([
      'created',
      'edited',
      'reassigned',
      'reward_changed',
      'started',
      'done',
      'done_undone',
      'approved',
      'rejected',
      'decision_undone',
      'retried',
      'reopened',
      'reminded',
      'claim_refused',
      'deleted',
      'restored',
      'paid',
    ]),
    step: z.int().describe("Its place in the task's timeline"),
    actorId: id.nullable().describe('Who recorded it; null when it happened by itself'),
    subjectId: id.nullable().describe('Whom it was done for, or given to'),
    reason: z.string().nullable(),
    fromMinor: minorUnits.nullable(),
    toMinor: minorUnits.nullable(),
    currency: currencyCode,
    tappedAt: instant.describe('When the device says it happened; only ever shown'),
    createdAt: instant,
  })
  .meta({ id: 'TaskEvent' });

export const reminder = z.object({ id, taskId: id, fromId: id, toId: id, sentAt: instant });

export type TaskState = z.infer<typeof taskState>;
export type TaskFields = z.infer<typeof taskFields>;
export type Task = z.infer<typeof task>;
export type TaskEvent = z.infer<typeof taskEvent>;
export type Reminder = z.infer<typeof reminder>;

const aboutTask = z.object({ taskId: id });
const byDoer = aboutTask.extend({ doerId: id.describe('Whose task the device took it to be') });
const seenAttempt = aboutTask.extend({ attempt: z.int() });
const seenWork = seenAttempt.extend({ rewardMinor: minorUnits, currency: currencyCode });

const owedMinor = minorUnits.describe('What the parent saw owed for it');

export type SeenWork = z.infer<typeof seenWork>;

export const taskArgs = {
  'task.create': taskFields.extend({ currency: currencyCode }),
  'task.edit': aboutTask.extend({ changes: taskFields.partial(), currency: currencyCode }),
  'task.changeReward': seenWork.extend({ toMinor: minorUnits }),
  'task.delete': aboutTask.extend({ owedMinor }),
  'task.restore': aboutTask,
  'task.start': byDoer,
  'task.finish': byDoer,
  'task.doMyself': aboutTask,
  'task.undoDone': byDoer,
  'task.approve': seenWork,
  'task.reject': seenWork.extend({ reason: z.string() }),
  'task.undoDecision': seenAttempt.extend({ decision: z.enum(['approved', 'rejected']) }),
  'task.retry': aboutTask,
  'task.reopen': seenAttempt.extend({ owedMinor }),
  'task.remind': aboutTask,
};
