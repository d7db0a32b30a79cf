import { selectRows } from '@family-chores/client';
import { totalMinor, unpaidLines } from '@family-chores/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { EmojiTile } from '@/ui/emoji-tile';
import { formatWeekday } from '@/ui/format-date';
import { Column, Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';
import { RADIUS, useTheme } from '@/ui/theme';

const styles = StyleSheet.create({
  card: { paddingHorizontal: 18, paddingVertical: 12, borderRadius: RADIUS.card },
});

/** A child's own unpaid total, which is the only one that they are shown. */
export function EarningsCard(): ReactNode {
  const { tint, ink } = useTheme().hero;
  const { me, household } = useHome();
  const total = useStored((state) => totalMinor(unpaidLines(selectRows(state), me.id)));
  return (
    <Row testID="earnings" style={[styles.card, { backgroundColor: tint }]}>
      <Column fill>
        <Text kind="small" colour={ink}>
          {total < 0 ? 'Paid ahead' : 'Yours so far'}
        </Text>
        <Money
          kind="title"
          colour={ink}
          amountMinor={Math.abs(total)}
          currency={household.currency}
        />
        <Text
          kind="small"
          colour={ink}
        >{`Pay Day is ${formatWeekday(household.payDayWeekday)}`}</Text>
      </Column>
      <EmojiTile emoji={me.avatar} colour={me.colour} size={60} round />
    </Row>
  );
}
