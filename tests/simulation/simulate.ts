import { openTestDatabase } from '@family-chores/server/testing';
import { parseArgs } from 'node:util';
import { runSeed } from './run-seed';

const SEEDS_PER_DATABASE = 25;

const { values } = parseArgs({
  options: { seeds: { type: 'string', default: '20' }, from: { type: 'string', default: '1' } },
});
const first = Number(values.from);
const count = Number(values.seeds);
if (!Number.isInteger(first) || !Number.isInteger(count) || count < 1) {
  throw new RangeError('--seeds and --from take whole numbers');
}

const totals = { accepted: 0, refused: 0, payouts: 0 };
for (let done = 0; done < count;) {
  const database = await openTestDatabase();
  const until = Math.min(count, done + SEEDS_PER_DATABASE);
  for (; done < until; done += 1) {
    const seed = first + done;
    const counts = await runSeed(seed, database).catch((cause: unknown) => {
      throw new Error(`Seed ${seed} failed. Replay it with --from ${seed} --seeds 1`, { cause });
    });
    totals.accepted += counts.accepted;
    totals.refused += counts.refused;
    totals.payouts += counts.payouts;
  }
  await database.close();
  console.log(
    `${done} of ${count} seeds passed: ${totals.accepted} commands applied, ` +
      `${totals.refused} refused, ${totals.payouts} payouts`,
  );
}
