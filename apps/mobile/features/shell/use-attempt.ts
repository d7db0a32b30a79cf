import { selectRows } from '@family-chores/client';
import {
  describeRefusal,
  nameOf,
  type Intent,
  type Reader,
  type Refusal,
  type Result,
  type Rows,
  type Words,
} from '@family-chores/core';
import { useCallback, useRef, useState } from 'react';
import { locale } from '@/platform/locale';
import { useToast } from '@/ui/toast';
import { useClient } from './client';

export function readerOf(rows: Pick<Rows, 'members'>): Reader {
  return { locale, nameOf: (id) => nameOf(rows, id) };
}

export function useWords(): (refusal: Refusal) => Words {
  const { store } = useClient();
  return useCallback(
    (refusal) => describeRefusal(refusal, readerOf(selectRows(store.getState()))),
    [store],
  );
}

export interface Attempt {
  /** Resolves to null if it was refused, or if another is still under way. */
  run: <Value>(work: () => Promise<Result<Value>>) => Promise<{ value: Value } | null>;
  isBusy: boolean;
  refusal: Refusal | null;
  problem: Words | null;
  clear: () => void;
}

/** One thing at a time that may be refused, with the words to show if it is. */
export function useAttempt(): Attempt {
  const words = useWords();
  const [isBusy, setIsBusy] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const isRunning = useRef(false);

  const run: Attempt['run'] = useCallback(async (work) => {
    if (isRunning.current) return null;
    isRunning.current = true;
    setIsBusy(true);
    setRefusal(null);
    // The client rejects only when the device's storage fails.
    const result = await work().catch(
      () => ({ ok: false, refusal: { code: 'storage_failed' } }) as const,
    );
    isRunning.current = false;
    setIsBusy(false);
    if (result.ok) return result;
    setRefusal(result.refusal);
    return null;
  }, []);

  return {
    run,
    isBusy,
    refusal,
    problem: refusal && words(refusal),
    clear: () => setRefusal(null),
  };
}

/** Sends a command from a button or a switch, and shows a refusal as a toast. */
export function useSend(): (intent: Intent | Intent[]) => Promise<boolean> {
  const client = useClient();
  const words = useWords();
  const toast = useToast();
  return useCallback(
    async (intent) => {
      const result = await (Array.isArray(intent) ? client.sendAll(intent) : client.send(intent));
      if (!result.ok) toast(words(result.refusal));
      return result.ok;
    },
    [client, toast, words],
  );
}
