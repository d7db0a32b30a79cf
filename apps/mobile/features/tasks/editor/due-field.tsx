import { addDays } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { useHome } from '@/features/shell/home';
import { deviceTimeZone } from '@/platform/locale';
import { MomentField } from '@/platform/moment-field';
import { Chips } from '@/ui/choices';
import { Field } from '@/ui/field';
import { zonePlace } from '@/ui/format-date';
import { Column, Row } from '@/ui/layout';
import type { Draft } from './draft';

const PICK = 'pick';

type Due = Pick<Draft, 'dueDate' | 'dueTime'>;

export function DueField({
  due: { dueDate, dueTime },
  onChange,
}: {
  due: Due;
  onChange: (due: Due) => void;
}): ReactNode {
  const { today, household } = useHome();
  const options = [
    { value: null, label: 'Any time' },
    { value: today, label: 'Today' },
    { value: addDays(today, 1), label: 'Tomorrow' },
    { value: PICK, label: 'Pick…' },
  ];
  const [isPicking, setIsPicking] = useState(() => !options.some(({ value }) => value === dueDate));
  const setDate = (date: string | null): void =>
    onChange({ dueDate: date, dueTime: date === null ? null : dueTime });

  function choose(chosen: string | null): void {
    setIsPicking(chosen === PICK);
    setDate(chosen === PICK ? (dueDate ?? today) : chosen);
  }

  const isElsewhere = dueDate !== null && household.timeZone !== deviceTimeZone();
  return (
    <Field label="Due" hint={isElsewhere ? `In ${zonePlace(household.timeZone)} time.` : undefined}>
      <Chips label="Due" options={options} value={isPicking ? PICK : dueDate} onChange={choose} />
      <Row gap={8} style={{ paddingTop: 4 }}>
        {isPicking && (
          <Column fill>
            <MomentField mode="date" label="Date" value={dueDate} onChange={setDate} />
          </Column>
        )}
        {dueDate !== null && (
          <Column fill>
            <MomentField
              mode="time"
              label="Time (optional)"
              value={dueTime}
              onChange={(time) => onChange({ dueDate, dueTime: time })}
            />
          </Column>
        )}
      </Row>
    </Field>
  );
}
