import { selectRows } from '@family-chores/client';
import { currentMember, nameOf } from '@family-chores/core';
import type { ReactNode } from 'react';
import { useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { Card, Section } from '@/ui/card';
import { Line } from './lines';

export function RecentPayouts(): ReactNode {
  const home = useHome();
  const payouts = Object.values(useStored((state) => selectRows(state).payouts)).sort(
    (one, other) => other.paidAt - one.paidAt,
  );
  if (payouts.length === 0) return null;
  return (
    <Section title="Paid lately">
      <Card>
        {payouts.map(({ id, childId, paidBy, paidAt, amountMinor, currency }) => (
          <Line
            key={id}
            emoji={currentMember(home, home.isParent ? childId : paidBy)?.avatar ?? '👤'}
            label={home.isParent ? nameOf(home, childId) : `From ${nameOf(home, paidBy)}`}
            at={paidAt}
            amountMinor={amountMinor}
            currency={currency}
          />
        ))}
      </Card>
    </Section>
  );
}
