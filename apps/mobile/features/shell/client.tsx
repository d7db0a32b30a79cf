import { createClient, type Client, type State } from '@family-chores/client';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { Provider, useSelector } from 'react-redux';
import { openDevice } from '@/platform/device';

const ClientContext = createContext<Client | null>(null);

export const useStored = useSelector.withTypes<State>();

export function useClient(): Client {
  const client = use(ClientContext);
  if (!client) throw new Error('useClient needs a ClientProvider');
  return client;
}

export function ClientProvider({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(() => createClient(openDevice()));
  const [failure, setFailure] = useState<Error | null>(null);

  useEffect(() => {
    client.start().catch(setFailure);
    return client.stop;
  }, [client]);

  if (failure) throw failure;
  return (
    <ClientContext value={client}>
      <Provider store={client.store}>{children}</Provider>
    </ClientContext>
  );
}
