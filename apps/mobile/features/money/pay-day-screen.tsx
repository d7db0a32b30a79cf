import { selectRows, selectUnansweredPayment } from '@family-chores/client';
import {
  FORMER_MEMBER,
  isWaitingForApproval,
  totalMinor,
  unpaidLines,
  type Member,
} from '@family-chores/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { describePayDay } from '@/features/households/pay-day-row';
import { Avatar } from '@/features/members/avatar';
import { useStored } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { TabHeader } from '@/features/shell/tab-header';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Column, Row } from '@/ui/layout';
import { Money, money } from '@/ui/money';
import { Note } from '@/ui/note';
import { ScrollingBody } from '@/ui/screen';
import { Text } from '@/ui/text';
import { UnpaidLines } from './lines';
import { PaySheet } from './pay-sheet';
import { RecentPayouts } from './recent-payouts';

/** A parent has to know whom they owe, even if that child has left. */
function payeeName({ name, removedAt }: Member): string {
  return removedAt === null ? name : `${FORMER_MEMBER}${name && ` (${name})`}`;
}

function MarkPaid({ member, onPress }: { member: Member; onPress: () => void }): ReactNode {
  const unanswered = useStored((state) => selectUnansweredPayment(state, member.id));
  if (!unanswered)
    return (
      <Button label="Mark paid" spokenLabel={`Mark paid: ${payeeName(member)}`} onPress={onPress} />
    );
  const message = `A payment of ${money(unanswered.amountMinor, unanswered.currency)} is waiting for the server`;
  return <Note tone="waiting" words={{ message, advice: 'There is no need to pay again.' }} />;
}

export function PayDayScreen(): ReactNode {
  const home = useHome();
  const rows = useStored(selectRows);
  const [paying, setPaying] = useState<Member | null>(null);
  const payees = Object.values(home.members)
    .sort((one, other) => one.joinedAt - other.joinedAt)
    .map((member) => ({
      member,
      lines: unpaidLines(rows, member.id),
      waiting: Object.values(rows.tasks).filter(
        (task) => task.assigneeId === member.id && isWaitingForApproval(task),
      ).length,
    }))
    .filter(
      ({ member, lines }) =>
        lines.length > 0 || (member.role === 'child' && member.removedAt === null),
    );

  return (
    <Column fill>
      <TabHeader eyebrow={`Next Pay Day: ${describePayDay(home)}`} title="Pay Day" />
      <ScrollingBody>
        {payees.length === 0 && (
          <EmptyState
            emoji="🐷"
            title="Nobody to pay yet"
            advice="Once a child's task is approved, its reward adds up here."
          >
            <Button
              icon="invite"
              label="Invite a child"
              onPress={() => router.navigate('/invite')}
            />
          </EmptyState>
        )}
        {payees.map(({ member, lines, waiting }) => (
          <Column key={member.id} testID="payee">
            <Card>
              <Row wrap>
                <Avatar member={member} size={44} />
                <Column fill style={{ minWidth: '35%' }}>
                  <Text role="heading" aria-level={2} kind="strong">
                    {payeeName(member)}
                  </Text>
                  {waiting > 0 && (
                    <Text kind="small" quiet>{`${waiting} more waiting for approval`}</Text>
                  )}
                </Column>
                <Money
                  kind="figure"
                  amountMinor={totalMinor(lines)}
                  currency={home.household.currency}
                />
              </Row>
              <UnpaidLines lines={lines} />
              {lines.length > 0 && <MarkPaid member={member} onPress={() => setPaying(member)} />}
            </Card>
          </Column>
        ))}
        <RecentPayouts />
      </ScrollingBody>
      {paying && (
        <PaySheet childId={paying.id} name={payeeName(paying)} onClose={() => setPaying(null)} />
      )}
    </Column>
  );
}
