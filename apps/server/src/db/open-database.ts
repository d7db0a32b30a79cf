import { join } from 'node:path';
import type { Logger } from 'pino';
import { errorCode, HostError } from '../host-error';
import type { Database } from './database';
import { openEmbedded } from './embedded';
import { lockFolder, type FolderLock } from './folder-lock';
import { openPostgres } from './postgres';

export interface Location {
  databaseUrl?: string;
  dataDir: string;
}

/** A PostgreSQL server if there is one, or else the embedded engine, under its folder's lock. */
export async function openDatabase(
  { databaseUrl, dataDir }: Location,
  log: Logger,
): Promise<Database & { lock?: FolderLock }> {
  if (databaseUrl !== undefined) return openPostgres(databaseUrl, log);

  const lock = await lockFolder(dataDir).catch((error: unknown) => {
    if (errorCode(error) === '') throw error;
    throw new HostError(`${dataDir} cannot be used as the data folder (${errorCode(error)}).`);
  });
  try {
    const database = await openEmbedded(join(dataDir, 'database'), log);
    return { ...database, lock, close: () => database.close().finally(lock.release) };
  } catch (error) {
    await lock.release();
    throw error;
  }
}
