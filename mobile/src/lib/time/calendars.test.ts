import { CALENDARS } from '@ledger/shared';
import { expect, test } from 'vitest';
import { numbersByReference } from '#testing/calendars';
import {
  ALL_TIME,
  daysBetween,
  makeDay,
  monthOf,
  monthPeriod,
  monthsFrom,
  numbersOf,
  shiftDay,
  weeksOf,
  yearPeriod,
} from './days';

const everyMonth = (calendar, { from, to } = ALL_TIME) =>
  monthsFrom(monthOf(from, calendar), monthOf(to, calendar)).map(monthPeriod);

test.each([
  ['persian', 1399, '2020-03-20'],
  ['persian', 1403, '2024-03-20'],
  ['persian', 1404, '2025-03-21'],
  ['persian', 1405, '2026-03-21'],
  ['bikram', 2077, '2020-04-13'],
  ['bikram', 2080, '2023-04-14'],
  ['bikram', 2081, '2024-04-13'],
  ['bikram', 2082, '2025-04-14'],
  ['bikram', 2083, '2026-04-14'],
  ['ethiopic', 2000, '2007-09-12'],
  ['ethiopic', 2016, '2023-09-12'],
  ['ethiopic', 2017, '2024-09-11'],
  ['ethiopic', 2019, '2026-09-11'],
  ['buddhist', 2570, '2027-01-01'],
])('the %s year %i begins on its published day, %s', (calendar, year, day) => {
  expect(yearPeriod(year, calendar).from).toBe(day);
  expect(numbersOf(day, calendar)).toEqual({ year, month: 1, date: 1 });
});

const COMPARABLE = {
  bikram: { from: '1943-05-01', to: '2034-03-01' },
  // From 2124 Intl moves some leap days, by a forecast of the equinox.
  persian: { ...ALL_TIME, to: '2123-12-31' },
};

test.each(CALENDARS)('each %s month begins and ends on the days that a reference gives', (calendar) => {
  const known = COMPARABLE[calendar] ?? ALL_TIME;
  const ends = everyMonth(calendar, known).flatMap(({ from, to }) => [from, to]);
  expect(ends.map((day) => numbersOf(day, calendar))).toEqual(
    ends.map((day) => numbersByReference(day, calendar)),
  );
});

test('outside the published table, Bikram Sambat keeps months of a usual length and its new year in April', () => {
  const lengths = new Set(everyMonth('bikram').map(({ from, to }) => daysBetween(from, to) + 1));
  expect([...lengths].sort()).toEqual([29, 30, 31, 32]);
  for (let year = 1957; year <= 2256; year++) expect(yearPeriod(year, 'bikram').from).toMatch(/-04-1[1-8]$/);
});

test.each(CALENDARS)('a day is found again from its %s numbers, at the ends of time too', (calendar) => {
  for (const start of [ALL_TIME.from, '2026-12-01', '2198-11-27'])
    for (let days = 0; days < 400; days++) {
      const day = shiftDay(start, days);
      const { year, month, date } = numbersOf(day, calendar);
      expect(makeDay(year, month, date, calendar)).toBe(day);
    }
});

test.each([
  ['persian', 1403, 12, 30, '2025-03-20'],
  ['persian', 1404, 12, 30, null],
  ['persian', 1405, 13, 1, null],
  ['persian', 2027, 1, 1, null],
  ['ethiopic', 2019, 13, 6, '2027-09-11'],
  ['ethiopic', 2018, 13, 6, null],
  ['bikram', 2083, 3, 32, '2026-07-16'],
  ['bikram', 9999, 1, 1, null],
  ['buddhist', 2027, 1, 1, null],
])('%s %i/%i/%i is %s', (calendar, year, month, date, day) => {
  expect(makeDay(year, month, date, calendar)).toBe(day);
});

test('the five days of Pagume are one row of a calendar', () => {
  const days = ['06', '07', '08', '09', '10'].map((date) => `2026-09-${date}`);
  expect(weeksOf(monthOf('2026-09-08', 'ethiopic'), 0)).toEqual([[...days, null, null]]);
});
