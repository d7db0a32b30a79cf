import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useTheme } from './theme';

const styles = StyleSheet.create({
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18 },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  centred: { textAlign: 'center' },
  shrinks: { flexShrink: 1, maxWidth: '100%' },
});

export interface Props extends TextProps {
  kind?: Exclude<keyof typeof styles, 'centred' | 'shrinks'>;
  quiet?: boolean;
  centred?: boolean;
  colour?: string;
}

export function Text({ kind = 'body', quiet, centred, colour, style, ...props }: Props): ReactNode {
  const theme = useTheme();
  const color = colour ?? (quiet ? theme.quiet : theme.text);
  return (
    <NativeText
      {...props}
      style={[styles.shrinks, styles[kind], centred && styles.centred, { color }, style]}
    />
  );
}
