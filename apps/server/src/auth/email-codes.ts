import { DAY_MS, HOUR_MS, MINUTE_MS } from '@family-chores/core';
import { randomInt } from 'node:crypto';
import { z } from 'zod';
import { Refused } from '../http/refused';
import type { Services } from '../services';
import { guess, spendTry } from './throttle';

const LIFETIME_MS = 10 * MINUTE_MS;
const TRIES_PER_CODE = 5;
const SENDS_TO_ADDRESS = { name: 'sends to', tries: 5, windowMs: 15 * MINUTE_MS };
const DAILY_SENDS_TO_ADDRESS = { name: 'daily sends to', tries: 20, windowMs: DAY_MS };
const SENDS_FROM_NETWORK = { name: 'sends from', tries: 30, windowMs: HOUR_MS };
const GUESSES_AT_ADDRESS = { name: 'guesses at', tries: 20, windowMs: DAY_MS };

const address = z.email({ pattern: z.regexes.html5Email }).max(254);

export function cleanAddress(typed: string): string {
  const parsed = address.safeParse(typed.trim().toLowerCase());
  if (!parsed.success) throw new Refused('email_invalid');
  return parsed.data;
}

/** It never looks at `users`, so the reply cannot tell who has an account. */
export async function sendCode(services: Services, email: string, ip: string): Promise<void> {
  const { db, identity, mail, log, now } = services;
  await spendTry(services, SENDS_FROM_NETWORK, ip);
  await spendTry(services, SENDS_TO_ADDRESS, email);
  await spendTry(services, DAILY_SENDS_TO_ADDRESS, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: identity.hash('email code', `${email} ${code}`),
    tries: 0,
    expiresAt: now() + LIFETIME_MS,
  };
  await db
    .insertInto('emailCodes')
    .values({ emailHash: identity.hash('email', email), ...fresh })
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(fresh))
    .execute();

  try {
    await mail.sendSignInCode(email, code);
  } catch (error) {
    log.error(`A sign-in code could not be mailed: ${String(error)}`);
    throw new Refused('mail_failed');
  }
}

export async function useCode(services: Services, email: string, typed: string): Promise<void> {
  const { db, identity, now } = services;
  const emailHash = identity.hash('email', email);
  const code = typed.normalize('NFKC').replace(/[\s-]/g, '');

  const live = await db
    .updateTable('emailCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('expiresAt', '>', now())
    .where('tries', '<', TRIES_PER_CODE)
    .returning('tries')
    .executeTakeFirst();
  if (!live) throw new Refused('code_expired');

  await guess(services, GUESSES_AT_ADDRESS, email, () =>
    db
      .deleteFrom('emailCodes')
      .where('emailHash', '=', emailHash)
      .where('codeHash', '=', identity.hash('email code', `${email} ${code}`))
      .returning('tries')
      .executeTakeFirstOrThrow(() => new Refused('code_wrong')),
  );
}
