import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Root } from './root';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Family Chores" exit="none">
      <EmptyState
        emoji="🧭"
        title="There is nothing here"
        advice="The link may be old, or mistyped."
      >
        <Button label="Go to the start" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Root>
      <Screen title="Family Chores" exit="none">
        <EmptyState
          emoji="🛠️"
          title="Something went wrong"
          advice={`What you had saved is kept. (${error.message})`}
        >
          <Button label="Try again" onPress={() => void retry()} />
        </EmptyState>
      </Screen>
    </Root>
  );
}
