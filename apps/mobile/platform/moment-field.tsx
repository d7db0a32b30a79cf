import { wallClock } from '@family-chores/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { formatDate, formatTime } from '@/ui/format-date';
import { Sheet } from '@/ui/sheet';
import { deviceTimeZone } from './locale';
import type { MomentFieldProps } from './twins';

/** The pickers work in instants. Keeping them in UTC makes those plain dates and times. */
export function MomentField({ label, mode, value, onChange }: MomentFieldProps): ReactNode {
  const [draft, setDraft] = useState<Date | null>(null);
  const picked = (date: Date): void => onChange(wallClock(date.getTime(), 'UTC')[mode]);

  function open(): void {
    const clock = wallClock(Date.now(), deviceTimeZone());
    clock[mode] = value ?? clock[mode];
    const start = new Date(`${clock.date}T${clock.time}:00Z`);
    if (Platform.OS === 'ios') return setDraft(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      timeZoneName: 'UTC',
      neutralButton: { label: 'Clear' },
      onNeutralButtonPress: () => onChange(null),
      onValueChange: (_event, chosen) => picked(chosen),
    });
  }

  function close(chosen: Date | null): void {
    setDraft(null);
    if (chosen) picked(chosen);
    else onChange(null);
  }

  const shown = value === null ? 'Not set' : (mode === 'date' ? formatDate : formatTime)(value);
  return (
    <Field label={label}>
      <Button kind="secondary" label={shown} spokenLabel={`${label}: ${shown}`} onPress={open} />
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            timeZoneName="UTC"
            value={draft}
            onValueChange={(_event, chosen) => setDraft(chosen)}
          />
          <Button label="Set" onPress={() => close(draft)} />
          <Button kind="plain" label="Clear" onPress={() => close(null)} />
        </Sheet>
      )}
    </Field>
  );
}
