import { selectRows } from '@family-chores/client';
import type { HistoryPage, HistoryQuery, Refusal, Task } from '@family-chores/core';
import { useMemo, useRef, useState } from 'react';
import { useClient, useStored } from '@/features/shell/client';
import { usePage } from '@/features/shell/use-page';

export interface History {
  /** Null until there is anything to go by. */
  tasks: Task[] | null;
  refusal: Refusal | null;
  loadMore: () => void;
}

/** The pages read so far for a query, which must keep its identity between renders. */
export function useHistory(query: HistoryQuery): History {
  const client = useClient();
  const held = useStored((state) => selectRows(state).tasks);
  const first = usePage(useMemo(() => client.historyPage(query), [client, query]));
  const [read, setRead] = useState<{ query: HistoryQuery; pages: HistoryPage[] }>();
  const isFetching = useRef(false);
  // Once there is a second page, the first stays as it was, or new tasks would push rows between them.
  const pages = read?.query === query ? read.pages : first.value && [first.value];

  async function loadMore(): Promise<void> {
    const after = pages?.at(-1)?.next;
    if (!pages || !after || isFetching.current) return;
    isFetching.current = true;
    const page = client.historyPage({ ...query, after });
    const fetched = await page.fetch();
    const next = fetched.ok ? fetched.value : await page.cached();
    isFetching.current = false;
    if (next) setRead({ query, pages: [...pages, next] });
  }

  function tasks(): Task[] | null {
    if (pages) return pages.flatMap((page) => page.tasks).map((task) => held[task.id] ?? task);
    // With no filter, what the device holds anyway is the start of the answer.
    const recent = Object.values(held).sort((one, other) => other.createdAt - one.createdAt);
    return Object.values(query).some(Boolean) || recent.length === 0 ? null : recent;
  }

  return { tasks: tasks(), refusal: first.refusal, loadMore: () => void loadMore() };
}
