import type { Words } from '@family-chores/core';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shell } from '@/platform/shell';
import { Column, Row } from './layout';
import { Text } from './text';
import { GUTTER, RADIUS, themedStyles, TOUCH, useTheme } from './theme';
import { Touchable } from './touchable';

const SHOWN_MS = 6000;

/** Clear of the tab bar, and of a form's pinned button. */
const RAISED_BY = 80;

const useStyles = themedStyles((theme) => ({
  dock: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    paddingLeft: 16,
    paddingRight: 4,
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    backgroundColor: theme.toast.tint,
  },
  undo: { minHeight: TOUCH, paddingHorizontal: 12, justifyContent: 'center' },
}));

type Toast = Words & { undo?: () => void };

const ShowContext = createContext<(toast: Toast) => void>(() => undefined);
const IsShownContext = createContext(false);

export function useToast(): (toast: Toast) => void {
  return use(ShowContext);
}

export function useIsToastShown(): boolean {
  return use(IsShownContext);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { ink, action } = useTheme().toast;
  const { bottom } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (!toast) return undefined;
    shell.announce(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  function undo(): void {
    setToast(null);
    toast?.undo?.();
  }

  return (
    <ShowContext value={setToast}>
      <IsShownContext value={toast !== null}>{children}</IsShownContext>
      <View role="status" style={[styles.dock, { bottom: bottom + RAISED_BY }]}>
        {toast && (
          <Row style={styles.toast}>
            <Column fill>
              <Text colour={ink} numberOfLines={2}>
                {toast.message}
              </Text>
              {toast.advice !== undefined && (
                <Text kind="small" colour={ink}>
                  {toast.advice}
                </Text>
              )}
            </Column>
            {toast.undo && (
              <Touchable onPress={undo} style={styles.undo}>
                <Text kind="strong" colour={action}>
                  Undo
                </Text>
              </Touchable>
            )}
          </Row>
        )}
      </View>
    </ShowContext>
  );
}
