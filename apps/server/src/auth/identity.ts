import type { Id } from '@family-chores/core';
import { createHmac, randomBytes, randomUUID, webcrypto } from 'node:crypto';
import type { Db } from '../db/database';

/** What makes this server this one. It is in the database, which every process shares. */
export interface Identity {
  serverId: Id;
  signingKey: webcrypto.CryptoKey;
  /** A keyed hash, for what must be recognised but never read back. */
  hash: (purpose: string, text: string) => string;
}

export async function loadIdentity(db: Db): Promise<Identity> {
  await db
    .insertInto('identity')
    .values({ isOnly: true, serverId: randomUUID(), secret: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { serverId, secret } = await db
    .selectFrom('identity')
    .selectAll()
    .executeTakeFirstOrThrow();

  const hash = (purpose: string, text: string): string =>
    createHmac('sha256', secret).update(`${purpose}\n${text}`).digest('base64url');
  const signingKey = await webcrypto.subtle.importKey(
    'raw',
    Buffer.from(hash('signing key', ''), 'base64url'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return { serverId, signingKey, hash };
}
