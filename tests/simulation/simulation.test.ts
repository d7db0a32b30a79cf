import { openTestDatabase } from '@family-chores/server/testing';
import { expect, onTestFinished, test } from 'vitest';
import { runSeed, type Sabotage } from './run-seed';

async function run(seed: number, sabotage?: Sabotage) {
  const database = await openTestDatabase();
  onTestFinished(() => database.close());
  return runSeed(seed, database, sabotage);
}

test.each([1, 2, 3])('seed %i ends with every device right and the money whole', async (seed) => {
  expect((await run(seed)).accepted).toBeGreaterThan(20);
});

test('a seed replays the same run', async () => {
  expect(await run(4)).toEqual(await run(4));
});

test('a server that forgets its receipts is caught', async () => {
  const forgetful = run(1, {
    afterEachRequest: ({ database }) => database.db.deleteFrom('receipts').execute(),
  });
  await expect(forgetful).rejects.toThrow(/different result|exactly once/);
});
