import { dinero, toDecimal } from 'dinero.js';
import { decimalsOf } from './currencies';

/** Making a formatter costs a hundred times more than using one. */
const formatters = new Map<string, Intl.NumberFormat>();

function toDecimalText(amountMinor: number, code: string): string {
  const currency = { code, base: 10, exponent: decimalsOf(code) };
  return toDecimal(dinero({ amount: amountMinor, currency }));
}

export function formatMoney(
  amountMinor: number,
  currency: string,
  locale: string | undefined,
): string {
  const key = `${locale} ${currency}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: decimalsOf(currency),
      maximumFractionDigits: decimalsOf(currency),
    });
  formatters.set(key, formatter);
  return formatter.format(Number(toDecimalText(amountMinor, currency)));
}

export function decimalSeparator(locale: string | undefined): '.' | ',' {
  return (1.5).toLocaleString(locale).includes(',') ? ',' : '.';
}

/** An amount as it stands in a text field, which `parseAmount` reads back exactly. */
export function amountText(
  amountMinor: number,
  currency: string,
  locale: string | undefined,
): string {
  return toDecimalText(amountMinor, currency).replace('.', decimalSeparator(locale));
}
