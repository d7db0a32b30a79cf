import type { CommandResult, Id } from '@family-chores/core';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { jsonb } from '../db/json';

/** The results of a household's commands, by who sent them. A resend gets the same result. */
export interface Receipts {
  find: (actorId: Id, commandId: Id) => CommandResult | undefined;
  add: (actorId: Id, result: CommandResult) => void;
  save: () => Promise<void>;
}

export async function loadReceipts(trx: Db, householdId: Id, commandIds: Id[]): Promise<Receipts> {
  const stored = await trx
    .selectFrom('receipts')
    .select(['actorId', 'commandId', 'refusal'])
    .where('householdId', '=', householdId)
    .where(sql<boolean>`command_id = any(${commandIds})`)
    .execute();
  const results = new Map<string, CommandResult>(
    stored.map(({ actorId, commandId, refusal }) => [
      actorId + commandId,
      { id: commandId, refusal },
    ]),
  );
  const added: object[] = [];

  return {
    find: (actorId, commandId) => results.get(actorId + commandId),
    add(actorId, result) {
      results.set(actorId + result.id, result);
      added.push({
        household_id: householdId,
        actor_id: actorId,
        command_id: result.id,
        refusal: result.refusal,
      });
    },
    async save() {
      if (added.length === 0) return;
      await sql`insert into receipts
        select * from jsonb_populate_recordset(null::receipts, ${jsonb(added)})`.execute(trx);
    },
  };
}
