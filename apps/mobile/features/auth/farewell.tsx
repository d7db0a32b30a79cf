import type { ReactNode } from 'react';
import { useClient, useStored } from '@/features/shell/client';
import { useWords } from '@/features/shell/use-attempt';
import { IconButton } from '@/ui/button';
import { Note } from '@/ui/note';

/** Says why this device was wiped, until it is dismissed. */
export function Farewell(): ReactNode {
  const client = useClient();
  const words = useWords();
  const farewell = useStored((state) => state.farewell);
  if (!farewell) return null;

  const { refusal, unsent } = farewell;
  const advice =
    unsent > 0
      ? `${unsent === 1 ? '1 change was' : `${unsent} changes were`} not sent.`
      : undefined;
  const dismiss = (
    <IconButton icon="close" label="Dismiss" onPress={() => void client.dismissFarewell()} />
  );
  return <Note tone="waiting" isAlert words={{ ...words(refusal), advice }} action={dismiss} />;
}
