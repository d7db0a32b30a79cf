import type { HistoryPage, HistoryQuery, Id, Result, TaskStory } from '@family-chores/core';
import type { Parts } from '../parts';
import { LOGIN, memberKeys } from '../storage/keys';
import { readValue, valuesUnder } from '../storage/read-stored';

/** Something too old to be on every device: the last copy seen, and a way to get it afresh. */
export interface Page<Value> {
  cached: () => Promise<Value | null>;
  fetch: () => Promise<Result<Value>>;
}

export interface History {
  historyPage: (query: HistoryQuery) => Page<HistoryPage>;
  taskStory: (taskId: Id) => Page<TaskStory>;
}

const PAGES_KEPT = 40;

interface Fetched {
  path: string;
  at: number;
}

export function createHistory({ local, api }: Parts): History {
  const { device, store } = local;

  function page<Value>(path: string): Page<Value> {
    const { login } = store.getState();
    const { pages } = memberKeys(login);
    const bodies = `${pages}body`;
    const index = `${pages}index`;

    async function keep(value: Value): Promise<void> {
      const stale = valuesUnder<Fetched>(await device.records.read(index), index)
        .sort((one, other) => other.at - one.at)
        .slice(PAGES_KEPT - 1);
      await local.save(() => ({
        expect: { [LOGIN]: login },
        remove: stale.flatMap((old) => [index + old.path, bodies + old.path]),
        put: [
          [index + path, { path, at: device.now() }],
          [bodies + path, value],
        ],
        state: {},
      }));
    }

    return {
      cached: () => readValue<Value>(device.records, bodies + path),
      async fetch() {
        const reply = await api<Value>('GET', path);
        // A copy that cannot be kept is only missed offline, and must not hide the page now.
        if (reply.ok) keep(reply.value).catch(() => undefined);
        return reply;
      },
    };
  }

  return {
    historyPage(query) {
      const filters = Object.entries(query).filter(([, value]) => value);
      return page(`/history?${new URLSearchParams(filters).toString()}`);
    },
    taskStory: (taskId) => page(`/history/${encodeURIComponent(taskId)}`),
  };
}
