import { selectRows } from '@family-chores/client';
import { isWaitingForApproval, unpaidLines } from '@family-chores/core';
import type { ReactNode } from 'react';
import { useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { TabHeader } from '@/features/shell/tab-header';
import { Card, Section } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { ScrollingBody } from '@/ui/screen';
import { EarningsCard } from './earnings-card';
import { Line, UnpaidLines } from './lines';
import { PayDayScreen } from './pay-day-screen';
import { RecentPayouts } from './recent-payouts';

function OwnMoney(): ReactNode {
  const { me, now } = useHome();
  const rows = useStored(selectRows);
  const lines = unpaidLines(rows, me.id);
  const waiting = Object.values(rows.tasks).filter(
    (task) => task.assigneeId === me.id && task.rewardMinor > 0 && isWaitingForApproval(task),
  );
  return (
    <Column fill>
      <TabHeader eyebrow="What you've earned" title="Money" />
      <ScrollingBody>
        <EarningsCard />
        {lines.length > 0 && (
          <Section title="To be paid">
            <Card>
              <UnpaidLines lines={lines} />
            </Card>
          </Section>
        )}
        {waiting.length > 0 && (
          <Section title="Waiting for a parent">
            <Card>
              {waiting.map(({ id, emoji, title, completedAt, rewardMinor, currency }) => (
                <Line
                  key={id}
                  emoji={emoji}
                  label={title}
                  at={completedAt ?? now}
                  amountMinor={rewardMinor}
                  currency={currency}
                />
              ))}
            </Card>
          </Section>
        )}
        {lines.length + waiting.length === 0 && (
          <EmptyState
            emoji="🐷"
            title="Nothing to be paid yet"
            advice="Finish a task with a reward, and it adds up here."
          />
        )}
        <RecentPayouts />
      </ScrollingBody>
    </Column>
  );
}

export function MoneyScreen(): ReactNode {
  return useHome().isParent ? <PayDayScreen /> : <OwnMoney />;
}
