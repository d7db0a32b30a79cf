import type { Instant, PlainDate, PlainTime } from '../values.schema';
import { DAY_MS } from './durations';

export interface WallClock {
  date: PlainDate;
  time: PlainTime;
}

/** Making a formatter costs a hundred times more than using one. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/** What the calendar and the clock on the wall show in a zone at an instant. */
export function wallClock(instant: Instant, timeZone: string): WallClock {
  const [month, day, year, hour, minute] =
    formatterFor(timeZone).format(instant).match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

/** Offsets such as +05:00 are not zones: they know nothing of clock changes. */
export function isTimeZone(name: string): boolean {
  try {
    return /^[A-Za-z]/.test(
      new Intl.DateTimeFormat('en-US', { timeZone: name }).resolvedOptions().timeZone,
    );
  } catch {
    return false;
  }
}

export function addDays(date: PlainDate, days: number): PlainDate {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: PlainDate, to: PlainDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
