import { z } from 'zod';
import { taskState } from '../tasks/task.schema';
import { TEXT_FIELDS, type TextField } from '../text';
import { currencyCode, id, minorUnits } from '../values.schema';

const plainCodes = z.enum([
  'forbidden',
  'own_task',
  'task_paid',
  'task_deleted',
  'task_reassigned',
  'task_changed',
  'done_by_another',
  'assignee_fixed',
  'assignee_gone',
  'assignee_missing',
  'adult_reward',
  'reward_needs_confirming',
  'time_without_date',
  'too_late_to_undo',
  'reminder_already_sent',
  'nobody_to_remind',
  'too_many_tasks',
  'amount_unreadable',
  'amount_negative',
  'amount_ambiguous',
  'amount_too_large',
  'nothing_to_pay',
  'currency_unknown',
  'currency_changed',
  'money_owed',
  'time_zone_unknown',
  'last_parent',
  'parent_needs_account',
  'too_many_members',
  'already_in_household',
  'invite_invalid',
  'setup_link_needed',
  'email_invalid',
  'code_wrong',
  'code_expired',
  'mail_failed',
  'name_mismatch',
  'unknown_session',
  'signed_out',
  'removed',
  'wrong_member',
  'wrong_origin',
  'update_app',
  'update_server',
  'not_found',
  'too_large',
  'server_busy',
  'server_fault',
  'needs_connection',
  'cannot_sign_in',
  'unconfirmed',
  'not_a_server',
  'storage_failed',
]);

export const refusal = z
  .discriminatedUnion('code', [
    z.object({ code: plainCodes }),
    z.object({
      code: z.enum(['text_missing', 'text_too_long']),
      field: z.enum(Object.keys(TEXT_FIELDS) as TextField[]),
    }),
    z.object({ code: z.literal('task_moved_on'), state: taskState, byId: id.nullable() }),
    z.object({ code: z.literal('total_changed'), totalMinor: minorUnits, currency: currencyCode }),
    z.object({ code: z.enum(['amount_too_precise', 'reward_inexact']), currency: currencyCode }),
    z.object({ code: z.literal('too_many_tries'), retryInMs: z.int() }),
    z.object({ code: z.literal('malformed'), detail: z.string() }),
  ])
  .meta({ id: 'Refusal' });

/** Why something was not done. `describeRefusal` puts each into words. */
export type Refusal = z.infer<typeof refusal>;
export type PlainCode = z.infer<typeof plainCodes>;
