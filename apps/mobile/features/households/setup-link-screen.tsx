import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useClient } from '@/features/shell/client';

/** Where a setup link lands. Its token is kept for later, and taken out of the address bar. */
export function SetupLinkScreen(): null {
  const client = useClient();
  const { setup = '' } = useLocalSearchParams<{ setup?: string }>();
  useEffect(() => {
    void client.keepSetupToken(setup).then(() => router.replace('/'));
  }, [client, setup]);
  return null;
}
