import { formatMoney } from '../money/format-money';
import type { Reader } from '../refusals/describe-refusal';
import type { TaskEvent } from './task.schema';

/** One line of a task's timeline. A rejection's reason is the event's own `reason`. */
export function describeEvent(event: TaskEvent, reader: Reader): string {
  const { actorId, subjectId } = event;
  const actor = reader.nameOf(actorId);
  const subject = subjectId === null ? 'anyone' : reader.nameOf(subjectId);
  const forSubject = subjectId === actorId ? '' : ` for ${subject}`;
  const money = (amountMinor: number | null): string =>
    formatMoney(amountMinor ?? 0, event.currency, reader.locale);

  const lines: Record<TaskEvent['kind'], string> = {
    created: subjectId === actorId ? `${actor} took it on` : `${actor} assigned it to ${subject}`,
    edited: `${actor} edited it`,
    reassigned: `${actor} gave it to ${subject}`,
    reward_changed: `${actor} changed the reward from ${money(event.fromMinor)} to ${money(event.toMinor)}`,
    started: `${actor} started it${forSubject}`,
    done: `${actor} marked it done${forSubject}`,
    done_undone: `${actor} took back Done`,
    approved: actorId === null ? 'Approved automatically' : `${actor} approved it`,
    rejected: `${actor} rejected it`,
    decision_undone: `${actor} took back the decision`,
    retried: `${actor} chose Retry${forSubject}`,
    reopened: `${actor} reopened it`,
    reminded: `${actor} reminded ${subject}`,
    claim_refused: `${actor} marked it done${forSubject} when it was no longer theirs`,
    deleted: `${actor} deleted it`,
    restored: `${actor} brought it back`,
    paid: `${actor} marked it paid`,
  };
  return lines[event.kind];
}
