import { formatMoney } from '@family-chores/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { locale } from '@/platform/locale';
import { Text, type Props as TextProps } from './text';

const styles = StyleSheet.create({
  figures: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});

export function money(amountMinor: number, currency: string): string {
  return formatMoney(amountMinor, currency, locale);
}

interface Props extends Pick<TextProps, 'kind' | 'colour' | 'quiet'> {
  amountMinor: number;
  currency: string;
}

export function Money({ amountMinor, currency, kind = 'strong', ...props }: Props): ReactNode {
  return (
    <Text {...props} kind={kind} style={styles.figures}>
      {money(amountMinor, currency)}
    </Text>
  );
}
