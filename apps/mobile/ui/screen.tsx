import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { COLUMN, GUTTER } from './theme';
import { useIsToastShown } from './toast';

const styles = StyleSheet.create({
  header: { ...COLUMN, minHeight: 60, paddingHorizontal: 6 },
  side: { minWidth: 76 },
  end: { justifyContent: 'flex-end' },
  title: { flex: 1 },
  body: {
    ...COLUMN,
    flexGrow: 1,
    gap: 16,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 32,
  },
  clearOfToast: { paddingBottom: 150 },
  list: { ...COLUMN, flex: 1 },
  footer: { ...COLUMN, paddingHorizontal: GUTTER, paddingVertical: 12 },
});

/** A screen that was opened by its address has nothing behind it. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function ScrollingBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.body, useIsToastShown() && styles.clearOfToast]}
    >
      {children}
    </ScrollView>
  );
}

interface Props {
  title: string;
  /** A form is cancelled, a pane beside its list has no way out, and any other screen has Back. */
  exit?: 'back' | 'cancel' | 'none';
  action?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Leaves scrolling to the list inside it. */
  holdsList?: boolean;
  children?: ReactNode;
}

export function Screen({
  title,
  exit = 'back',
  action,
  footer,
  holdsList,
  children,
}: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Column fill style={{ paddingBottom: bottom }}>
      <Row gap={4} style={styles.header}>
        <Row style={styles.side}>
          {exit === 'back' && <IconButton icon="back" label="Back" onPress={goBack} />}
          {exit === 'cancel' && <Button kind="plain" compact label="Cancel" onPress={goBack} />}
        </Row>
        <Text role="heading" kind="heading" centred numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <Row style={[styles.side, styles.end]}>{action}</Row>
      </Row>
      {holdsList ? (
        <View style={styles.list}>{children}</View>
      ) : (
        <ScrollingBody>{children}</ScrollingBody>
      )}
      {footer && (
        <Column gap={8} style={styles.footer}>
          {footer}
        </Column>
      )}
    </Column>
  );
}
