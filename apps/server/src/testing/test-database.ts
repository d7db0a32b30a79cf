import { PGlite } from '@electric-sql/pglite';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import type { Database } from '../db/database';
import { openInMemory } from '../db/embedded';
import { openDatabase } from '../db/open-database';
import { openPostgres } from '../db/postgres';

export const silentLog = pino({ level: 'silent' });

let emptyImage: Promise<Blob> | undefined;

async function makeEmptyImage(): Promise<Blob> {
  const pglite = await PGlite.create();
  const image = await pglite.dumpDataDir('none');
  await pglite.close();
  return image;
}

async function administer(serverUrl: string, statement: string): Promise<void> {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new database: on the server at TEST_DATABASE_URL, which gives it a `url`, or else in memory. */
export async function openTestDatabase(): Promise<Database & { url?: string }> {
  const serverUrl = process.env.TEST_DATABASE_URL;
  if (serverUrl === undefined)
    return openInMemory(silentLog, await (emptyImage ??= makeEmptyImage()));

  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(serverUrl, `create database ${name}`);
  const url = new URL(`/${name}`, serverUrl).href;
  const database = await openPostgres(url, silentLog);
  const drop = (): Promise<void> => administer(serverUrl, `drop database ${name} with (force)`);
  return { ...database, url, close: () => database.close().then(drop) };
}

/** The embedded engine as a family runs it, with every sync to disk, in a folder that is thrown away. */
export async function openOnDisk(): Promise<Database> {
  const dataDir = await mkdtemp(join(tmpdir(), 'family-chores-'));
  const database = await openDatabase({ dataDir }, silentLog);
  return {
    ...database,
    close: () => database.close().then(() => rm(dataDir, { recursive: true })),
  };
}
