import type { Household } from '../households/household.schema';
import type { Member } from '../members/member.schema';
import type { PlainCode, Refusal } from '../refusals/refusal.schema';
import { toRefusal } from '../refusals/result';
import type { Changes, Rows } from '../tables/rows';
import type { Row, TableName } from '../tables/rows.schema';
import type { Id, Instant } from '../values.schema';
import type { Args, CommandType } from './args.schema';

/** A rule for changing a household. The device runs it at once, and the server runs it for real. */
export interface Command<Type extends CommandType> {
  who: 'parents' | 'members';
  /** False when only the server's word will do: it is neither predicted nor accepted offline. */
  mayQueue: boolean;
  /** The rows to load, besides the household and its members. `run` may be given more. */
  needs: (args: Args<Type>) => Need[];
  run: (rows: Rows, args: Args<Type>, context: Context) => Outcome;
}

export type Need = {
  [Table in TableName]:
    | { table: Table; ids: Id[] }
    | { table: Table; where: Partial<Record<keyof Row<Table>, Id | null>> };
}[TableName];

export interface Stamp {
  now: Instant;
  /** The same label gives the same id on the device and on the server. */
  newId: (label: string) => Id;
}

export interface Context extends Stamp {
  actor: Member;
  household: Household;
  /** When the person tapped. It is shown, and decides nothing. */
  tappedAt: Instant;
}

/** Work outside the household's rows, which the server does in the same transaction. */
export interface Effect {
  type: 'cancel_invites';
  memberId: Id;
}

export interface Outcome {
  refusal: Refusal | null;
  changes: Changes;
  effects: Effect[];
}

export function accept(changes: Changes = {}, effects: Effect[] = []): Outcome {
  return { refusal: null, changes, effects };
}

/** A refusal may still leave a trace, as when parents are told of a claim that came too late. */
export function refuse(refusal: Refusal | PlainCode, changes: Changes = {}): Outcome {
  return { refusal: toRefusal(refusal), changes, effects: [] };
}

export const needsNothing = (): Need[] => [];
