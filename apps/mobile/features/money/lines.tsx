import { ENTRY_LABELS, wallClock, type Instant, type UnpaidLine } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { useHome } from '@/features/shell/home';
import { Button } from '@/ui/button';
import { formatDay } from '@/ui/format-date';
import { Column, Row } from '@/ui/layout';
import { Money } from '@/ui/money';
import { Text } from '@/ui/text';

const SHOWN_AT_FIRST = 8;

interface LineProps {
  emoji: string;
  label: string;
  at: Instant;
  amountMinor: number;
  currency: string;
}

export function Line({ emoji, label, at, amountMinor, currency }: LineProps): ReactNode {
  const { today, household } = useHome();
  return (
    <Row gap={8}>
      <Text aria-hidden style={{ flexShrink: 0 }}>
        {emoji}
      </Text>
      <Column fill>
        <Text>
          {`${label}  `}
          <Text kind="small" quiet>
            {formatDay(wallClock(at, household.timeZone).date, today)}
          </Text>
        </Text>
      </Column>
      <Money amountMinor={amountMinor} currency={currency} />
    </Row>
  );
}

export function UnpaidLines({ lines }: { lines: UnpaidLine[] }): ReactNode {
  const { currency } = useHome().household;
  const [isAll, setIsAll] = useState(false);
  const shown = isAll ? lines : lines.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map(({ id, task, entry, earnedAt, amountMinor }) => (
        <Line
          key={id}
          emoji={task?.emoji ?? '🪙'}
          label={task ? task.title : ENTRY_LABELS[entry.kind]}
          at={earnedAt}
          amountMinor={amountMinor}
          currency={currency}
        />
      ))}
      {shown.length < lines.length && (
        <Button
          compact
          kind="plain"
          label={`Show all ${lines.length}`}
          onPress={() => setIsAll(true)}
        />
      )}
    </>
  );
}
