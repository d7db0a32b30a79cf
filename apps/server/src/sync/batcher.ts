import type { CommandResult, Id } from '@family-chores/core';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isTransient } from '../db/database';
import type { Services } from '../services';
import { runBatch, type Attempt, type Submission } from './run-batch';
import type { Door } from './transact';

/** Resolves with the results that are committed. A command without one is to be sent again. */
export type Submit = (householdId: Id, submission: Submission) => Promise<CommandResult[]>;

interface Waiting extends Submission {
  resolve: (results: CommandResult[]) => void;
}

const SUBMISSIONS_PER_BATCH = 64;

/** Commands that wait for the same household share one transaction, and so one sync to disk. */
export function createBatcher(services: Door & Pick<Services, 'log'>): Submit {
  const { log } = services;
  const waitingByHousehold = new Map<Id, Waiting[]>();

  /** A command that fails by itself, and not for a passing reason, is a bug and is set aside. */
  async function runAlone(
    householdId: Id,
    sender: Submission,
    attempt: Attempt,
  ): Promise<CommandResult[]> {
    const run = async (only: Attempt): Promise<CommandResult[]> =>
      (await runBatch(services, householdId, [{ ...sender, attempts: [only] }])).flat();
    try {
      return await run(attempt);
    } catch (error) {
      if (isTransient(error)) throw error;
      log.error(`A command failed and was set aside: ${String(error)}`);
      return run({ id: attempt.id, refusal: { code: 'server_fault' } });
    }
  }

  async function runSingly(householdId: Id, submission: Submission): Promise<CommandResult[]> {
    const results: CommandResult[] = [];
    try {
      for (const attempt of submission.attempts) {
        results.push(...(await runAlone(householdId, submission, attempt)));
      }
    } catch (error) {
      log.warn(`Commands are held back until the database is well: ${String(error)}`);
    }
    return results;
  }

  async function settle(householdId: Id, batch: Waiting[]): Promise<void> {
    const results = await runBatch(services, householdId, batch).catch(() => null);
    for (const [index, waiting] of batch.entries()) {
      waiting.resolve(results?.[index] ?? (await runSingly(householdId, waiting)));
    }
  }

  async function drain(householdId: Id, waiting: Waiting[]): Promise<void> {
    while (waiting.length > 0) {
      // Lets requests that have already arrived join this batch.
      await nextTurn();
      await settle(householdId, waiting.splice(0, SUBMISSIONS_PER_BATCH));
    }
    waitingByHousehold.delete(householdId);
  }

  return (householdId, submission) =>
    new Promise((resolve) => {
      const waiting = waitingByHousehold.get(householdId) ?? [];
      waiting.push({ ...submission, resolve });
      if (waitingByHousehold.has(householdId)) return;
      waitingByHousehold.set(householdId, waiting);
      void drain(householdId, waiting);
    });
}
