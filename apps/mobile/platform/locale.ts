import { isCurrency } from '@family-chores/core';
import currencyByCountry from 'country-to-currency';
import { getLocales } from 'expo-localization';

const [preferred] = getLocales();

/** Some Linux browsers report tags such as en-US@posix, which Intl refuses. */
export const locale = preferred.languageTag.replace(/[@.].*/, '');

export function deviceTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function regionalCurrency(): string {
  const byCountry: Record<string, string | undefined> = currencyByCountry;
  const currency = preferred.currencyCode ?? byCountry[preferred.regionCode ?? ''] ?? '';
  return isCurrency(currency) ? currency : 'USD';
}
