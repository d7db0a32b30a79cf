import { expect, test } from 'vitest';
import { addDays, isTimeZone, wallClock } from './wall-clock';

test.each([
  ['2027-01-08T02:00Z', 'America/New_York', '2027-01-07', '21:00'],
  ['2027-03-14T07:00Z', 'America/New_York', '2027-03-14', '03:00'],
  ['2026-12-31T18:30Z', 'Asia/Kolkata', '2027-01-01', '00:00'],
])('%s in %s is %s %s', (instant, zone, date, time) => {
  expect(wallClock(Date.parse(instant), zone)).toEqual({ date, time });
});

test('days are added on the calendar, and only named zones are zones', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
  expect(['Europe/Kyiv', 'UTC', '+05:00', 'Mars/Base', ''].map(isTimeZone)).toEqual([
    true,
    true,
    false,
    false,
    false,
  ]);
});
