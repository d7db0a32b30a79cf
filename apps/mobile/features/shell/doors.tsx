import { selectPhase } from '@family-chores/client';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStored } from './client';

const STARTS = {
  signed_out: '/welcome',
  no_household: '/setup',
  fetching: '/fetching',
  member: '/',
} as const;

/** Which screens are open to someone depends on how far in they are. */
export function Doors(): ReactNode {
  const phase = useStored(selectPhase);
  const hasLapsed = useStored(({ trouble }) => trouble?.code === 'unknown_session');
  if (phase === 'loading') return null;

  const behind = (guard: boolean, ...names: string[]): ReactNode => (
    <Stack.Protected guard={guard} redirectTo={STARTS[phase]}>
      {names.map((name) => (
        <Stack.Screen key={name} name={name} />
      ))}
    </Stack.Protected>
  );
  return (
    <Stack screenOptions={{ headerShown: false }}>
      {behind(phase === 'member', '(home)')}
      {behind(phase === 'signed_out' || hasLapsed, 'welcome', 'sign-in')}
      {behind(phase === 'no_household', 'setup', 'create')}
      {behind(phase === 'fetching', 'fetching')}
    </Stack>
  );
}
