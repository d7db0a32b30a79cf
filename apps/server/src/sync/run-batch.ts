import {
  needsOf,
  runCommand,
  type CommandResult,
  type Id,
  type Refusal,
  type SentCommand,
} from '@family-chores/core';
import { sql } from 'kysely';
import { limitOpenTasks } from '../tasks/open-task-limit';
import { loadReceipts } from './receipts';
import { transact, type Door } from './transact';

/** A command, or one that cannot be run and needs only its receipt. */
export type Attempt = SentCommand | { id: Id; refusal: Refusal };

/** One device's commands, in the order that they were tapped. */
export interface Submission {
  sessionId: Id;
  memberId: Id | null;
  attempts: Attempt[];
}

/** Runs several devices' commands in one transaction, and gives each device's results. */
export function runBatch(
  door: Door,
  householdId: Id,
  submissions: Submission[],
): Promise<CommandResult[][]> {
  const attempts = submissions.flatMap((submission) => submission.attempts);
  const needs = attempts.flatMap((attempt) => ('type' in attempt ? needsOf(attempt) : []));

  return transact(door, async ({ trx, now, open }) => {
    const household = await open(householdId, needs);
    const receipts = await loadReceipts(
      trx,
      householdId,
      attempts.map(({ id }) => id),
    );
    const liveSessions = await trx
      .selectFrom('sessions')
      .select('id')
      .where(sql<boolean>`id = any(${submissions.map(({ sessionId }) => sessionId)})`)
      .where('revokedAt', 'is', null)
      .execute();
    const withinLimit = limitOpenTasks(trx, household);

    async function run(attempt: Attempt, memberId: Id | null): Promise<CommandResult> {
      if ('refusal' in attempt) return attempt;
      const outcome = await withinLimit(runCommand(household.rows, attempt, memberId, now));
      household.apply(outcome);
      return { id: attempt.id, refusal: outcome.refusal };
    }

    async function runOnce({
      sessionId,
      memberId,
      attempts,
    }: Submission): Promise<CommandResult[]> {
      if (!liveSessions.some(({ id }) => id === sessionId)) return [];
      const actorId = memberId ?? sessionId;
      const results: CommandResult[] = [];
      for (const attempt of attempts) {
        const receipt = receipts.find(actorId, attempt.id);
        const result = receipt ?? (await run(attempt, memberId));
        if (!receipt) receipts.add(actorId, result);
        results.push(result);
      }
      return results;
    }

    const results: CommandResult[][] = [];
    for (const submission of submissions) results.push(await runOnce(submission));
    await receipts.save();
    return results;
  });
}
