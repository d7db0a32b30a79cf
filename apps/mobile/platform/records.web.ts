import { openDB, type IDBPDatabase } from 'idb';
import type { OpenRecords } from './twins';

const NAME = 'family-chores';
const STORE = 'records';

const under = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

export const openRecords: OpenRecords = () => {
  const otherTabs = new BroadcastChannel(NAME);
  let opening: Promise<IDBPDatabase> | undefined;
  const open = (): Promise<IDBPDatabase> =>
    (opening ??= openDB(NAME, 1, {
      upgrade: (db) => void db.createObjectStore(STORE),
      // Safari drops the connection of a page that has been in the background.
      terminated: () => (opening = undefined),
    }));

  return {
    async read(prefix) {
      const { store } = (await open()).transaction(STORE);
      const [keys, values] = await Promise.all([
        store.getAllKeys(under(prefix)),
        store.getAll(under(prefix)),
      ]);
      return keys.map((key, index) => [key as string, values[index] as string]);
    },

    async write({ expect = {}, clear = [], remove = [], put = [] }) {
      const { store, done } = (await open()).transaction(STORE, 'readwrite', {
        durability: 'strict',
      });
      const found: unknown[] = await Promise.all(Object.keys(expect).map((key) => store.get(key)));
      if (!Object.values(expect).every((value, index) => value === (found[index] ?? null)))
        return false;

      await Promise.all([
        ...clear.map((prefix) => store.delete(under(prefix))),
        ...remove.map((key) => store.delete(key)),
        ...put.map(([key, value]) => store.put(value, key)),
        done,
      ]);
      otherTabs.postMessage(null);
      return true;
    },

    onChange(callback) {
      otherTabs.addEventListener('message', callback);
      return () => otherTabs.removeEventListener('message', callback);
    },
  };
};
