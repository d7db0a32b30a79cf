import { fail, ok, type Result } from '../refusals/result';
import { checkAmount } from './check-amount';
import { decimalsOf } from './currencies';
import { decimalSeparator, formatMoney } from './format-money';

/** The zeros of the Arabic-Indic, Persian, Devanagari and Bengali digits. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6];

function withWesternDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/٫/g, '.')
    .replace(/٬/g, ' ')
    .replace(/\p{Nd}/gu, (digit) => {
      const point = digit.charCodeAt(0);
      const zero = ZEROS.find((start) => point >= start && point <= start + 9);
      return zero === undefined ? digit : String(point - zero);
    });
}

function bareSign(text: string): string {
  return text.replace(/[\d\s.,'’]/g, '').toLowerCase();
}

/** "50p", "50¢" and "2k" are not 50, 50 and 2, so other letters are never just dropped. */
function isCurrencySign(sign: string, currency: string, locale: string | undefined): boolean {
  return (
    /^\p{Sc}?$/u.test(sign.replace('¢', 'c')) ||
    sign === currency.toLowerCase() ||
    sign === bareSign(withWesternDigits(formatMoney(1, currency, locale)))
  );
}

/** Whole units: bare, or grouped by one mark in threes, or in India's twos and then a three. */
const WHOLE = /^(\d*|[1-9]\d{0,2}([., ])(\d{2,3}\2)*\d{3})$/;

/** Reads an amount as people type it. It never rounds and never guesses. */
export function parseAmount(
  typed: string,
  currency: string,
  locale: string | undefined,
): Result<number> {
  const text = withWesternDigits(typed).trim();
  if (/^[^\d]*[-−–(]/.test(text) || /\d\s*[-−]$/.test(text)) return fail('amount_negative');

  const number = /(?:(?<!\p{L})[.,])?\d(?:[\d\s.,'’]*\d)?/u.exec(text)?.[0];
  if (number === undefined) return fail('amount_unreadable');
  const around = text.replace(number, '').replace(/[.,][-–]$/, '');
  if (/\d/.test(around) || !isCurrencySign(bareSign(around), currency, locale)) {
    return fail('amount_unreadable');
  }

  const digits = number.replace(/[\s'’]+/g, ' ');
  const decimals = decimalsOf(currency);
  const couldBeEither = /^[1-9]\d{0,2}[.,]\d{3}$/.test(digits);
  const isOwnDecimal = decimals === 3 && digits.includes(decimalSeparator(locale));
  if (couldBeEither && decimals > 0 && !isOwnDecimal) return fail('amount_ambiguous');

  const [, before = digits, mark = '', after = ''] = /^(.*)([.,])(\d+)$/.exec(digits) ?? [];
  const isGroupMark = mark === '' || before.includes(mark) || (couldBeEither && decimals === 0);
  const whole = isGroupMark ? digits : before;
  const fraction = isGroupMark ? '' : after.replace(/0+$/, '');
  if (!WHOLE.test(whole)) return fail('amount_unreadable');
  if (fraction.length > decimals) return fail({ code: 'amount_too_precise', currency });

  const amountMinor = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
  const refusal = checkAmount(amountMinor);
  return refusal ? fail(refusal) : ok(amountMinor);
}
