import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

interface Props extends ViewProps {
  gap?: number;
  /** Takes up the room that is left. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: Props): ReactNode {
  return <View {...props} style={[{ gap }, fill && styles.fill, style]} />;
}

export function Row({ gap = 12, wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return <Column {...props} gap={gap} style={[styles.row, wrap && styles.wrap, style]} />;
}
