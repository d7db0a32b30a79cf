import type { z } from 'zod';
import { household } from '../households/household.schema';
import { member } from '../members/member.schema';
import { entry, payout, payoutLine } from '../money/money.schema';
import { notification } from '../notifications/notification.schema';
import { reminder, task, taskEvent } from '../tasks/task.schema';

/** Every table that commands read or write. A row's fields are its columns. */
export const rowSchemas = {
  households: household,
  members: member,
  tasks: task,
  taskEvents: taskEvent,
  reminders: reminder,
  payouts: payout,
  entries: entry,
  payoutLines: payoutLine,
  notifications: notification,
};

export type TableName = keyof typeof rowSchemas;
export type RowTypes = { [Table in TableName]: z.infer<(typeof rowSchemas)[Table]> };
export type Row<Table extends TableName = TableName> = RowTypes[Table];
