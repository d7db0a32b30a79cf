import { amountText, decimalsOf, type Words } from '@family-chores/core';
import { useState, type ReactNode } from 'react';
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
  const usual = [50, 100, 200].map((amount) => (decimalsOf(currency) === 3 ? amount * 10 : amount));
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
