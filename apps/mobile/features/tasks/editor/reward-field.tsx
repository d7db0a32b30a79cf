import { selectRows, usualRewards } from '@family-chores/client';
import { amountText, type Words } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
import { useClient } from '@/features/shell/client';
import { locale } from '@/platform/locale';
import { Chips } from '@/ui/choices';
import { Field, Input } from '@/ui/field';
import { money } from '@/ui/money';

const OTHER = 'other';

interface Props {
  currency: string;
  value: string;
  onChange: (reward: string) => void;
  problem: Words | null;
}

export function RewardField({ currency, value, onChange, problem }: Props): ReactNode {
  const { store } = useClient();
  const [usual] = useState(() =>
    usualRewards(Object.values(selectRows(store.getState()).tasks), currency),
  );
  const options = [
    { value: '', label: 'None' },
    ...usual.map((amountMinor) => ({
      value: amountText(amountMinor, currency, locale),
      label: money(amountMinor, currency),
    })),
    { value: OTHER, label: 'Other' },
  ];
  const [isOther, setIsOther] = useState(() => !options.some((option) => option.value === value));

  function choose(chosen: string): void {
    setIsOther(chosen === OTHER);
    onChange(chosen === OTHER ? '' : chosen);
  }

  return (
    <Field label="Reward" problem={problem}>
      <Chips label="Reward" options={options} value={isOther ? OTHER : value} onChange={choose} />
      {isOther && (
        <Input
          label={`Reward in ${currency}`}
          placeholder={amountText(usual[1] ?? 0, currency, locale)}
          inputMode="decimal"
          autoFocus={value === ''}
          isWrong={problem !== null}
          value={value}
          onChangeText={onChange}
        />
      )}
    </Field>
  );
}
