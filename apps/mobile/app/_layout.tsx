import type { ReactNode } from 'react';
import { ClientProvider } from '@/features/shell/client';
import { Doors } from '@/features/shell/doors';
import { Root } from '@/features/shell/root';

export { CrashScreen as ErrorBoundary } from '@/features/shell/dead-ends';

export default function AppLayout(): ReactNode {
  return (
    <Root>
      <ClientProvider>
        <Doors />
      </ClientProvider>
    </Root>
  );
}
