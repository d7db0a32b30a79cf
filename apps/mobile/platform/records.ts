import { openDatabaseSync } from 'expo-sqlite';
import type { OpenRecords } from './twins';

/** Sorts after every character that a key can hold. */
const LAST = '\uffff';

/** The calls are synchronous, so nothing can come between the statements of a write. */
export const openRecords: OpenRecords = () => {
  const db = openDatabaseSync('family-chores.db');
  db.execSync(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma secure_delete = on;
    create table if not exists records (key text primary key, value text not null) without rowid`);

  const between = (from: string, to: string): [string, string][] =>
    db
      .getAllSync<{ key: string; value: string }>(
        'select * from records where key between ? and ? order by key',
        from,
        to,
      )
      .map(({ key, value }) => [key, value]);

  return {
    read: async (prefix) => between(prefix, prefix + LAST),
    async write({ expect = {}, clear = [], remove = [], put = [] }) {
      const holds = ([key, value]: [string, string | null]): boolean =>
        (between(key, key)[0]?.[1] ?? null) === value;
      if (!Object.entries(expect).every(holds)) return false;
      db.withTransactionSync(() => {
        for (const prefix of clear)
          db.runSync('delete from records where key between ? and ?', prefix, prefix + LAST);
        for (const key of remove) db.runSync('delete from records where key = ?', key);
        for (const [key, value] of put)
          db.runSync('insert or replace into records values (?, ?)', key, value);
      });
      return true;
    },
    // A phone runs one copy of the app.
    onChange: () => () => undefined,
  };
};
