import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FrontDoor } from '@/features/auth/front-door';
import { useSignOut } from '@/features/auth/use-sign-out';
import { useClient, useStored } from '@/features/shell/client';
import { useWords } from '@/features/shell/use-attempt';
import { Button } from '@/ui/button';
import { Problem } from '@/ui/note';

/** Between getting in and the first sync, which is a moment unless the connection drops just then. */
export function FetchingScreen(): ReactNode {
  const client = useClient();
  const words = useWords();
  const signOut = useSignOut();
  const trouble = useStored((state) => state.trouble);
  const retry = (): void =>
    trouble?.code === 'unknown_session' ? router.push('/welcome') : void client.sync();
  return (
    <FrontDoor title="Nearly there" line="Fetching your household…">
      {trouble && (
        <>
          <Problem words={words(trouble)} />
          <Button label="Try again" onPress={retry} />
          <Button kind="plain" label="Sign out" onPress={signOut} />
        </>
      )}
    </FrontDoor>
  );
}
