import {
  FORMER_MEMBER,
  TASK_STATUS_LABELS,
  type HistoryQuery,
  type TaskStatus,
} from '@family-chores/core';
import type { ReactNode } from 'react';
import { useHome } from '@/features/shell/home';
import { MomentField } from '@/platform/moment-field';
import { Button } from '@/ui/button';
import { Chips } from '@/ui/choices';
import { Field } from '@/ui/field';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';

export type Filters = Omit<HistoryQuery, 'text' | 'after'>;

const STATUSES = [
  { value: undefined, label: 'Any state' },
  ...Object.entries(TASK_STATUS_LABELS).map(([value, label]) => ({
    value: value as TaskStatus,
    label,
  })),
];

interface Props {
  filters: Filters;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, onChange, onClose }: Props): ReactNode {
  const members = Object.values(useHome().members)
    .sort((one, other) => one.joinedAt - other.joinedAt)
    .map(({ id, name, removedAt }) => ({
      value: id,
      label: removedAt === null ? name : FORMER_MEMBER,
    }));
  return (
    <Sheet title="Filters" onClose={onClose}>
      <Field label="Member">
        <Chips
          label="Member"
          options={[{ value: undefined, label: 'Everyone' }, ...members]}
          value={filters.memberId}
          onChange={(memberId) => onChange({ ...filters, memberId })}
        />
      </Field>
      <Field label="State">
        <Chips
          label="State"
          options={STATUSES}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
      </Field>
      <Row gap={8}>
        {(['from', 'to'] as const).map((end) => (
          <Column key={end} fill>
            <MomentField
              mode="date"
              label={end === 'from' ? 'From' : 'To'}
              value={filters[end] ?? null}
              onChange={(date) => onChange({ ...filters, [end]: date ?? undefined })}
            />
          </Column>
        ))}
      </Row>
      <Button label="Show tasks" onPress={onClose} />
    </Sheet>
  );
}
