import type { RecordStore } from '@family-chores/client';

/** A device's storage, which outlives the app. Each call gives one tab's handle on it. */
export function memoryRecords(records = new Map<string, string>()): () => RecordStore {
  const listeners = new Map<() => void, RecordStore>();
  const keysUnder = (prefix: string) => [...records.keys()].filter((key) => key.startsWith(prefix));

  return () => {
    const store: RecordStore = {
      read: async (prefix) =>
        keysUnder(prefix)
          .sort()
          .map((key) => [key, records.get(key)!]),
      async write({ expect = {}, clear = [], remove = [], put = [] }) {
        const holds = ([key, value]: [string, string | null]) =>
          (records.get(key) ?? null) === value;
        if (!Object.entries(expect).every(holds)) return false;
        for (const key of [...clear.flatMap(keysUnder), ...remove]) records.delete(key);
        for (const [key, value] of put) records.set(key, value);
        for (const [listener, owner] of listeners) if (owner !== store) listener();
        return true;
      },
      onChange(listener) {
        listeners.set(listener, store);
        return () => void listeners.delete(listener);
      },
    };
    return store;
  };
}
