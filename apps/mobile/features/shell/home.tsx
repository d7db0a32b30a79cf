import { selectHousehold, selectMe, selectRows } from '@family-chores/client';
import {
  MINUTE_MS,
  wallClock,
  type Household,
  type Instant,
  type Member,
  type PlainDate,
  type Rows,
} from '@family-chores/core';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useClient, useStored } from './client';

/** What nearly every screen of a household needs. It changes rarely. */
export interface Home extends Pick<Rows, 'households' | 'members'> {
  me: Member;
  isParent: boolean;
  household: Household;
  /** The server's time, to within half a minute. */
  now: Instant;
  /** In the household's zone. */
  today: PlainDate;
}

const HomeContext = createContext<Home | null>(null);

export function useHome(): Home {
  const home = use(HomeContext);
  if (!home) throw new Error('useHome needs a HomeProvider');
  return home;
}

/** The server's time, read afresh at an interval. */
export function useNow(intervalMs: number): Instant {
  const client = useClient();
  const [now, setNow] = useState(client.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(client.now()), intervalMs);
    return () => clearInterval(timer);
  }, [client, intervalMs]);
  return now;
}

/** Its children are gone in the same render as the membership, so they can count on it. */
export function HomeProvider({ children }: { children: ReactNode }): ReactNode {
  const me = useStored(selectMe);
  const household = useStored(selectHousehold);
  const members = useStored((state) => selectRows(state).members);
  const now = useNow(MINUTE_MS / 2);

  const home = useMemo((): Home | null => {
    if (!me || !household) return null;
    const today = wallClock(now, household.timeZone).date;
    const households = { [household.id]: household };
    return { me, isParent: me.role === 'parent', household, households, members, now, today };
  }, [me, household, members, now]);

  return home && <HomeContext value={home}>{children}</HomeContext>;
}
