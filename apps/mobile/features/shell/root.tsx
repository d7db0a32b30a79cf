import { StatusBar } from 'expo-status-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, useColorScheme } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GestureRoot } from '@/platform/gesture-root';
import { shell } from '@/platform/shell';
import { ConfirmProvider } from '@/ui/confirm';
import { SchemeContext, THEMES } from '@/ui/theme';
import { ToastProvider } from '@/ui/toast';

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: THEMES.light.page } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEMES.dark.page } },
};

/** The theme, the safe area, the keyboard, and the places where toasts and questions appear. */
export function Root({ children }: { children: ReactNode }): ReactNode {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { top, left, right } = useSafeAreaInsets();
  useEffect(() => shell.keepOffline(), []);

  return (
    <SchemeContext value={scheme}>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <GestureRoot style={{ flex: 1, backgroundColor: THEMES[scheme].page }}>
          <StatusBar style="auto" />
          <ConfirmProvider>
            <ToastProvider>
              <KeyboardAvoidingView
                role="main"
                behavior={shell.keyboardBehavior}
                style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}
              >
                {children}
              </KeyboardAvoidingView>
            </ToastProvider>
          </ConfirmProvider>
        </GestureRoot>
      </ThemeProvider>
    </SchemeContext>
  );
}
