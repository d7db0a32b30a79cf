import { MINUTE_MS } from '../calendar/durations';
import { LIMITS } from '../limits';
import { decimalsOf } from '../money/currencies';
import { formatMoney } from '../money/format-money';
import type { TaskState } from '../tasks/task.schema';
import { TEXT_FIELDS } from '../text';
import type { Id } from '../values.schema';
import type { PlainCode, Refusal } from './refusal.schema';

/** A message, and what to do about it, which goes on a line of its own. */
export interface Words {
  message: string;
  advice?: string;
}

/** What it takes to put ids and amounts into a reader's words. */
export interface Reader {
  locale: string | undefined;
  nameOf: (memberId: Id | null) => string;
}

const PLAIN: Record<PlainCode, [message: string, advice?: string]> = {
  forbidden: ["You don't have permission"],
  own_task: ['This is your own task', 'Another parent has to decide on it.'],
  task_paid: ['This task is already paid', 'Paid tasks stay as they are.'],
  task_deleted: ['This task was deleted'],
  task_reassigned: ['This task now belongs to someone else'],
  done_by_another: ['A parent already did this one'],
  task_changed: ['This task changed in the meantime', 'Have another look, then try again.'],
  assignee_fixed: ['This task has been done', 'Reopen it to give it to someone else.'],
  assignee_gone: ['That person is no longer in the household', 'Choose someone else.'],
  assignee_missing: ['Choose who does it'],
  adult_reward: ['Only children earn rewards'],
  reward_needs_confirming: [
    'This task has been done, so its reward stands',
    'To change it anyway, edit the task again and confirm the new reward.',
  ],
  time_without_date: ['A due time needs a date'],
  too_late_to_undo: ["It's too late to undo this", 'A parent can reopen the task.'],
  reminder_already_sent: ['Reminder already sent', 'You can send one an hour for each task.'],
  nobody_to_remind: ['There is nobody to remind about this task'],
  too_many_tasks: [
    `A household can have ${LIMITS.openTasks.toLocaleString('en')} open tasks`,
    'Pay, finish or delete some first.',
  ],
  amount_unreadable: ["That doesn't look like an amount", 'Type a number, such as 2 or 2.50.'],
  amount_negative: ["The amount can't be negative"],
  amount_ambiguous: [
    'That could be thousands or decimals',
    'Leave out the thousands separator, as in 1234 or 1.23.',
  ],
  amount_too_large: ['That amount is too large'],
  nothing_to_pay: ['There is nothing to pay'],
  currency_unknown: ["That isn't a currency in use", 'Choose one from the list.'],
  currency_changed: [
    "The household's currency has changed",
    'Amounts in the earlier one no longer apply.',
  ],
  money_owed: ['Some money is still unpaid', 'Settle up on Pay Day, then change the currency.'],
  time_zone_unknown: ["That isn't a time zone", 'Choose one from the list.'],
  last_parent: [
    "You're the only parent",
    'A household always needs one. Invite another parent, or make a member a parent, first.',
  ],
  parent_needs_account: ['A parent needs a way to sign in'],
  too_many_members: [`A household can have ${LIMITS.members} members`],
  already_in_household: ["You're already in a household", 'Leave it in Settings first.'],
  invite_invalid: [
    'This code is no longer valid',
    'Check the code, or ask a parent for a new one.',
  ],
  setup_link_needed: [
    'Starting a household here takes a setup link',
    'Ask whoever runs this server for a new one, or join with a code.',
  ],
  email_invalid: ["That doesn't look like an email address"],
  code_wrong: ["That code isn't right", 'Check it and try again.'],
  code_expired: ['That code has run out', 'Ask for a new one.'],
  mail_failed: ["The email couldn't be sent", 'Try again, or tell whoever runs this server.'],
  name_mismatch: ["That isn't the name on this account"],
  unknown_session: ['Please sign in again', 'Your unsent changes are kept.'],
  signed_out: ['This device was signed out'],
  removed: ["You're no longer in that household"],
  wrong_member: ['Someone else has signed in on this device'],
  wrong_origin: ['That request came from another site'],
  update_app: ['This app is too old for the server', 'Update the app. Your changes are kept.'],
  update_server: [
    'The server is too old for this app',
    'Update the server. Your changes are kept.',
  ],
  not_found: ['There is nothing at this address'],
  too_large: ['That is too much to send at once'],
  server_busy: ["The server can't save right now", 'Try again in a moment.'],
  server_fault: ['Something went wrong on the server', 'Nothing was changed. Please try again.'],
  needs_connection: ['This needs a connection', "Try again when you're back online."],
  cannot_sign_in: ["Can't sign in right now, try again"],
  unconfirmed: [
    "The server's answer didn't arrive",
    "This will go through, once only, when you're back online.",
  ],
  not_a_server: ['No Family Chores server answered there', 'Check the address and your Wi-Fi.'],
  storage_failed: ["This device couldn't save the change", 'Free some space, then try again.'],
};

function describeMovedOn(state: TaskState, by: string | null): string {
  switch (state) {
    case 'approved':
      return by === null ? 'Already approved automatically' : `Already approved by ${by}`;
    case 'rejected':
      return `Already rejected by ${by}`;
    case 'done':
      return 'This task is done and waiting for a parent';
    case 'assigned':
    case 'in_progress':
      return 'This task is open again';
    case 'missed':
    case 'skipped':
      return `This task was ${state}`;
  }
}

function describeWait(delayMs: number): string {
  const minutes = Math.ceil(delayMs / MINUTE_MS);
  if (minutes <= 1) return 'a minute';
  return minutes <= 90 ? `${minutes} minutes` : `${Math.ceil(minutes / 60)} hours`;
}

export function describeRefusal(refusal: Refusal, reader: Reader): Words {
  switch (refusal.code) {
    case 'text_missing':
      return { message: `Enter a ${TEXT_FIELDS[refusal.field].label}` };
    case 'text_too_long': {
      const { label, max } = TEXT_FIELDS[refusal.field];
      const limit = max === 1 ? 'one emoji' : `at most ${max} characters`;
      return { message: `The ${label} can be ${limit}` };
    }
    case 'task_moved_on': {
      const by = refusal.byId === null ? null : reader.nameOf(refusal.byId);
      return { message: describeMovedOn(refusal.state, by) };
    }
    case 'total_changed': {
      const total = formatMoney(refusal.totalMinor, refusal.currency, reader.locale);
      return { message: `The total is now ${total}`, advice: 'Nothing was paid this time.' };
    }
    case 'amount_too_precise': {
      const decimals = decimalsOf(refusal.currency) || 'no';
      return { message: `${refusal.currency} amounts have ${decimals} decimal places` };
    }
    case 'reward_inexact':
      return {
        message: `An open reward can't be written in ${refusal.currency}`,
        advice: 'Change or delete that task first.',
      };
    case 'too_many_tries':
      return {
        message: 'Too many tries',
        advice: `Try again in ${describeWait(refusal.retryInMs)}.`,
      };
    case 'malformed':
      return { message: "The server couldn't understand that", advice: refusal.detail };
    default: {
      const [message, advice] = PLAIN[refusal.code];
      return { message, advice };
    }
  }
}
