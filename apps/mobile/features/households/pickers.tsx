import { CURRENCIES } from '@family-chores/core';
import timeZones from '@vvo/tzdb/time-zones-names.json';
import { useMemo, useState, type ReactNode } from 'react';
import { deviceTimeZone, locale } from '@/platform/locale';
import { zonePlace } from '@/ui/format-date';
import { LinkRow } from '@/ui/list-row';
import { PickerSheet, type PickerOption } from '@/ui/picker-sheet';

interface Props {
  value: string;
  onPick: (value: string) => void;
}

function PickerRow({
  label,
  shown,
  list,
  ...props
}: Props & { label: string; shown: string; list: () => PickerOption[] }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(() => (isOpen ? list() : []), [isOpen, list]);
  return (
    <>
      <LinkRow label={label} value={shown} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PickerSheet {...props} title={label} options={options} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** Hermes has no DisplayNames, so a currency's name is what is left of an amount written out in it. */
function listCurrencies(): PickerOption[] {
  return CURRENCIES.map((currency) => {
    const digits = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
    const written = (1).toLocaleString(locale, {
      style: 'currency',
      currency,
      currencyDisplay: 'name',
      ...digits,
    });
    return { value: currency, label: currency, detail: written.replace(/\p{Nd}/gu, '').trim() };
  });
}

function listTimeZones(): PickerOption[] {
  const zones = new Set([deviceTimeZone(), ...timeZones, 'UTC']);
  return [...zones].map((zone) => ({ value: zone, label: zonePlace(zone), detail: zone }));
}

export function CurrencyRow(props: Props): ReactNode {
  return <PickerRow {...props} label="Currency" shown={props.value} list={listCurrencies} />;
}

export function TimeZoneRow(props: Props): ReactNode {
  return (
    <PickerRow {...props} label="Time zone" shown={zonePlace(props.value)} list={listTimeZones} />
  );
}
