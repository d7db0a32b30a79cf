import type { Page } from '@family-chores/client';
import type { Refusal } from '@family-chores/core';
import { useEffect, useState } from 'react';
import { useStored } from './client';

export interface Fetched<Value> {
  value: Value | null;
  refusal: Refusal | null;
}

/**
 * A page from the server: its last copy at once, then a fresh one, and another whenever the
 * household changes or the connection comes back. `page` must keep its identity between renders.
 */
export function usePage<Value>(page: Page<Value> | null): Fetched<Value> {
  const freshness = useStored(({ cursor, trouble }) => `${cursor} ${trouble?.code}`);
  const [state, setState] = useState<Fetched<Value> & { page: typeof page }>({
    page,
    value: null,
    refusal: null,
  });

  useEffect(() => {
    let isCurrent = true;
    async function load(wanted: Page<Value>): Promise<void> {
      const fetching = wanted.fetch();
      const cached = await wanted.cached().catch(() => null);
      if (isCurrent)
        setState((old) =>
          old.page === wanted && old.value ? old : { page: wanted, value: cached, refusal: null },
        );
      const fresh = await fetching;
      if (isCurrent)
        setState((old) =>
          fresh.ok
            ? { page: wanted, value: fresh.value, refusal: null }
            : { ...old, refusal: fresh.refusal },
        );
    }
    if (page) void load(page);
    return () => void (isCurrent = false);
  }, [page, freshness]);

  return state.page === page ? state : { value: null, refusal: null };
}
