import { sql } from 'kysely';
import { Refused } from '../http/refused';
import type { Services } from '../services';

export interface Throttle {
  name: string;
  tries: number;
  windowMs: number;
}

type Needs = Pick<Services, 'db' | 'identity' | 'now'>;

/** Counts one try by an address or a person, and refuses once they are used up. */
export async function spendTry(
  { db, identity, now }: Needs,
  { name, tries, windowMs }: Throttle,
  who: string,
): Promise<void> {
  const isRunning = sql`throttles.expires_at > ${now()}`;
  const { count, expiresAt } = await db
    .insertInto('throttles')
    .values({ key: identity.hash(name, who), count: 1, expiresAt: now() + windowMs })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({
        count: sql`case when ${isRunning} then throttles.count + 1 else 1 end`,
        expiresAt: sql`case when ${isRunning} then throttles.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['count', 'expiresAt'])
    .executeTakeFirstOrThrow();
  if (count > tries) throw new Refused({ code: 'too_many_tries', retryInMs: expiresAt - now() });
}

/** Only wrong guesses count. The try is spent first, so that racing ones cannot slip past. */
export async function guess<Value>(
  services: Needs,
  throttle: Throttle,
  who: string,
  check: () => Promise<Value>,
): Promise<Value> {
  await spendTry(services, throttle, who);
  const value = await check();
  await services.db
    .updateTable('throttles')
    .set((eb) => ({ count: eb('count', '-', 1) }))
    .where('key', '=', services.identity.hash(throttle.name, who))
    .execute();
  return value;
}
