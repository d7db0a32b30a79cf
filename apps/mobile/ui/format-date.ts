import {
  addDays,
  daysBetween,
  wallClock,
  type Instant,
  type PlainDate,
  type PlainTime,
} from '@family-chores/core';
import { deviceTimeZone, locale } from '@/platform/locale';

/** Plain dates and times are formatted as if in UTC, so that no zone can move them. */
function formatter(options: Intl.DateTimeFormatOptions): (iso: string) => string {
  let format: Intl.DateTimeFormat | undefined;
  return (iso) => {
    format ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' });
    return format.format(new Date(iso));
  };
}

const clockTime = formatter({ hour: 'numeric', minute: '2-digit' });
const weekday = formatter({ weekday: 'long' });
const dayOfYear = formatter({ weekday: 'short', day: 'numeric', month: 'short' });

export const formatDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
export const formatLongDate = formatter({ weekday: 'long', day: 'numeric', month: 'long' });

export function formatTime(time: PlainTime): string {
  return clockTime(`2000-01-01T${time}:00Z`);
}

const A_SUNDAY = '2023-01-01';

export function formatWeekday(sundayIsZero: number): string {
  return weekday(addDays(A_SUNDAY, sundayIsZero));
}

/** A day in as few words as tell it from today. */
export function formatDay(date: PlainDate, today: PlainDate): string {
  const days = daysBetween(today, date);
  const near = ['Yesterday', 'Today', 'Tomorrow'][days + 1];
  if (near) return near;
  if (days > 0 && days < 7) return weekday(date);
  return date.slice(0, 4) === today.slice(0, 4) ? dayOfYear(date) : formatDate(date);
}

const zone = deviceTimeZone();

/** When something happened, by the device's own clock. Today's things give only the time. */
export function formatMoment(instant: Instant, now: Instant): string {
  const { date, time } = wallClock(instant, zone);
  const today = wallClock(now, zone).date;
  return date === today ? formatTime(time) : `${formatDay(date, today)}, ${formatTime(time)}`;
}

/** The place in a zone's name: America/New_York is New York. */
export function zonePlace(timeZone: string): string {
  return timeZone.replace(/.*\//, '').replace(/_/g, ' ');
}

/** A wall-clock time of the household's, labelled when the device's clock reads otherwise. */
export function formatHouseholdTime(time: PlainTime, timeZone: string, now: Instant): string {
  const isSameClock = wallClock(now, timeZone).time === wallClock(now, zone).time;
  return isSameClock ? formatTime(time) : `${formatTime(time)} ${zonePlace(timeZone)} time`;
}
