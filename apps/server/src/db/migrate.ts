import { Migrator } from 'kysely/migration';
import { HostError } from '../host-error';
import type { Db } from './database';
import { migrations } from './migrations';

/** Kysely takes a lock, so several processes may start at once. */
export async function migrate(db: Db): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(migrations) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(String(error))) {
    throw new HostError('This data was last used by a newer release. Update Family Chores.');
  }
  if (error instanceof Error) throw error;
}
