import { v5 as uuidFrom } from 'uuid';
import { DAY_MS } from '../calendar/durations';
import { householdOf } from '../households/household';
import { currentMember } from '../members/members';
import { listChanges, type Rows } from '../tables/rows';
import type { Id, Instant } from '../values.schema';
import type { Args, CommandType } from './args.schema';
import { refuse, type Context, type Need, type Outcome } from './command';
import { COMMANDS } from './commands';

/** What someone wants done. */
export type Intent<Type extends CommandType = CommandType> = {
  [Each in Type]: { type: Each; args: Args<Each> };
}[Type];

/** One tap, as it is queued and sent. */
export type SentCommand = Intent & { id: Id; tappedAt: Instant };

const OLDEST_TAP_MS = 30 * DAY_MS;

export function needsOf<Type extends CommandType>({ type, args }: Intent<Type>): Need[] {
  return COMMANDS[type].needs(args);
}

export function mayQueue({ type }: Intent): boolean {
  return COMMANDS[type].mayQueue;
}

function run<Type extends CommandType>(
  rows: Rows,
  { type, args }: Intent<Type>,
  actorId: Id | null,
  stamp: Omit<Context, 'actor' | 'household'>,
): Outcome {
  const command = COMMANDS[type];
  const household = householdOf(rows);
  const actor = currentMember(rows, actorId);
  if (!household || !actor) return refuse('forbidden');
  if (command.who === 'parents' && actor.role !== 'parent') return refuse('forbidden');
  return command.run(rows, args, { ...stamp, actor, household });
}

/** Runs a command as a member, or as a session with no member, which no command admits. */
export function runCommand(
  rows: Rows,
  sent: SentCommand,
  actorId: Id | null,
  now: Instant,
): Outcome {
  return run(rows, sent, actorId, {
    now,
    tappedAt: Math.min(now, Math.max(sent.tappedAt, now - OLDEST_TAP_MS)),
    // With the actor in the id, borrowing another's command id cannot overwrite their rows.
    newId: (label) => uuidFrom(`${actorId} ${label}`, sent.id),
  });
}

/** Whether the rules would let this through, and it would change something. */
export function wouldAccept(rows: Rows, intent: Intent, actorId: Id, now: Instant): boolean {
  const outcome = run(rows, intent, actorId, { now, tappedAt: now, newId: (label) => label });
  return outcome.refusal === null && listChanges(outcome.changes).length > 0;
}
