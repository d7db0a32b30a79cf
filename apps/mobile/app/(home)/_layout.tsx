import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Banners } from '@/features/shell/banners';
import { useHome, HomeProvider } from '@/features/shell/home';

/** A screen opened by its address still has the tabs behind it. */
export const unstable_settings = { anchor: '(tabs)' };

function Screens(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={useHome().isParent}>
        <Stack.Screen name="invite" />
        <Stack.Screen name="tasks/new" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="tasks/[id]/edit" options={{ animation: 'slide_from_bottom' }} />
      </Stack.Protected>
    </Stack>
  );
}

export default function HomeLayout(): ReactNode {
  return (
    <HomeProvider>
      <Banners />
      <Screens />
    </HomeProvider>
  );
}
