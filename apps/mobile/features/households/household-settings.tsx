import type { Args } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { useClient } from '@/features/shell/client';
import { useHome } from '@/features/shell/home';
import { useAttempt, useSend } from '@/features/shell/use-attempt';
import { Button } from '@/ui/button';
import { CardOfRows, Section } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { TextField } from '@/ui/field';
import { LinkRow, SwitchRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { PayDayRow } from './pay-day-row';
import { CurrencyRow, TimeZoneRow } from './pickers';

function RenameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const client = useClient();
  const { run, problem } = useAttempt();
  const [name, setName] = useState(useHome().household.name);
  async function save(): Promise<void> {
    if (await run(() => client.send({ type: 'household.update', args: { name } }))) onClose();
  }
  return (
    <Sheet title="Rename the household" onClose={onClose}>
      <TextField
        label="Household name"
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => void save()}
        problem={problem}
      />
      <Button label="Save" onPress={() => void save()} />
    </Sheet>
  );
}

export function HouseholdSettings(): ReactNode {
  const { household } = useHome();
  const send = useSend();
  const confirm = useConfirm();
  const [isRenaming, setIsRenaming] = useState(false);
  const update = (args: Args<'household.update'>): void =>
    void send({ type: 'household.update', args });

  async function changeCurrency(currency: string): Promise<void> {
    if (currency === household.currency) return;
    const detail = `Nothing is converted: an open reward of 2 ${household.currency} becomes 2 ${currency}.`;
    const isYes = await confirm({
      title: `Use ${currency}?`,
      detail,
      yes: 'Change currency',
      isSafe: true,
    });
    if (isYes) await send({ type: 'household.changeCurrency', args: { currency } });
  }

  return (
    <Section title="Household">
      <CardOfRows>
        <LinkRow label="Name" value={household.name} onPress={() => setIsRenaming(true)} />
        <SwitchRow
          label="Auto-approve"
          detail="Finished tasks count at once, without waiting for a parent."
          isOn={household.autoApprove}
          onChange={(autoApprove) => update({ autoApprove })}
        />
        <PayDayRow />
        <CurrencyRow
          value={household.currency}
          onPick={(currency) => void changeCurrency(currency)}
        />
        <TimeZoneRow value={household.timeZone} onPick={(timeZone) => update({ timeZone })} />
      </CardOfRows>
      {isRenaming && <RenameSheet onClose={() => setIsRenaming(false)} />}
    </Section>
  );
}
