import type { Args } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { useHome, type Home } from '@/features/shell/home';
import { useSend } from '@/features/shell/use-attempt';
import { MomentField } from '@/platform/moment-field';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { formatHouseholdTime, formatWeekday } from '@/ui/format-date';
import { LinkRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';

const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export function describePayDay({ household, now }: Home): string {
  const time = formatHouseholdTime(household.payDayTime, household.timeZone, now);
  return `${formatWeekday(household.payDayWeekday)} ${time}`;
}

function PayDaySheet({ onClose }: { onClose: () => void }): ReactNode {
  const { household } = useHome();
  const send = useSend();
  const [changes, setChanges] = useState<Args<'household.update'>>({});
  const { payDayWeekday, payDayTime } = { ...household, ...changes };

  function save(): void {
    onClose();
    void send({ type: 'household.update', args: changes });
  }

  return (
    <Sheet title="Pay Day" onClose={onClose}>
      <Chips
        label="Weekday"
        options={MONDAY_FIRST.map((value) => ({ value, label: formatWeekday(value) }))}
        value={payDayWeekday}
        onChange={(value) => setChanges({ ...changes, payDayWeekday: value })}
      />
      <MomentField
        mode="time"
        label="Time"
        value={payDayTime}
        onChange={(value) => setChanges({ ...changes, payDayTime: value ?? payDayTime })}
      />
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}

export function PayDayRow(): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow label="Pay Day" value={describePayDay(useHome())} onPress={() => setIsOpen(true)} />
      {isOpen && <PayDaySheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
