import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { msUntilTomorrow, today } from './clock';
import {
  dayOf,
  daysBetween,
  makeDay,
  monthOf,
  monthPeriod,
  shiftDay,
  shiftMonth,
  weekdayOf,
  weekPeriod,
  weeksOf,
  withEnd,
} from './days';

const HOUR = 3_600_000;

afterEach(() => {
  vi.unstubAllEnvs();
  vi.useRealTimers();
});

function liveIn(zone, moment) {
  vi.stubEnv('TZ', zone);
  vi.useFakeTimers({ now: new Date(moment) });
}

test('half past midnight in Dhaka is already the new day, while Los Angeles is still in January', () => {
  liveIn('Asia/Dhaka', '2026-02-01T00:30+06:00');
  expect(today()).toBe('2026-02-01');
  vi.stubEnv('TZ', 'America/Los_Angeles');
  expect(today()).toBe('2026-01-31');
});

test('midnight is awaited correctly on a day of 25 hours', () => {
  liveIn('Europe/Berlin', '2026-10-25T00:00+02:00');
  expect(msUntilTomorrow()).toBe(25 * HOUR);
  expect(dayOf(Date.now() + msUntilTomorrow())).toBe('2026-10-26');
});

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
describe.each([
  'Asia/Dhaka',
  'America/Los_Angeles',
  'Europe/Berlin',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
])('in %s', (zone) => {
  beforeEach(() => void vi.stubEnv('TZ', zone));

  test('1 September is a day of September', () => {
    expect(makeDay(2026, 9, 1)).toBe('2026-09-01');
    expect(monthPeriod(monthOf('2026-09-01'))).toEqual({ from: '2026-09-01', to: '2026-09-30' });
  });

  test('stepping by month from 31 January skips no month', () => {
    let month = monthOf('2027-01-31');
    expect([1, 1, -1, -1].map((step) => (month = shiftMonth(month, step)))).toEqual([
      '2027-02',
      '2027-03',
      '2027-02',
      '2027-01',
    ]);
  });

  test('stepping by day meets every date of a year once', () => {
    let day = '2025-12-31';
    const stepped = Array.from({ length: 365 }, () => (day = shiftDay(day, 1)));
    expect(stepped).toEqual(
      stepped.map((_, at) => new Date(Date.UTC(2026, 0, 1 + at)).toISOString().slice(0, 10)),
    );
  });

  test('distances and weekdays agree with the calendar', () => {
    const dateAt = (days) => new Date(days * 24 * HOUR);
    const dayAt = (days) => dateAt(days).toISOString().slice(0, 10);
    const since2000 = fc.integer({ min: 10_957, max: 40_000 });
    fc.assert(
      fc.property(since2000, since2000, (a, b) => {
        expect(daysBetween(dayAt(a), dayAt(b))).toBe(b - a);
        expect(shiftDay(dayAt(a), b - a)).toBe(dayAt(b));
        expect(weekdayOf(dayAt(a))).toBe(dateAt(a).getUTCDay());
      }),
      { seed: 3 },
    );
  });
});

test('days that the calendar lacks are refused', () => {
  expect(makeDay(2028, 2, 29)).toBe('2028-02-29');
  for (const parts of [
    [2027, 2, 29],
    [2026, 13, 1],
    [2026, 4, 0],
    [26, 4, 1],
    [2026, 4, 100],
  ]) {
    expect(makeDay(...parts)).toBeNull();
  }
});

test('a week and a calendar page start on the chosen day', () => {
  expect(weekPeriod('2027-01-01', 6)).toEqual({ from: '2026-12-26', to: '2027-01-01' });
  expect(weeksOf('2027-02', 1)).toHaveLength(4);
  expect(weeksOf('2027-02', 0)[0].slice(0, 2)).toEqual([null, '2027-02-01']);
  expect(weeksOf('2027-02', 0).flat().filter(Boolean)).toHaveLength(28);
});

test.each([
  ['from', '2026-03-12', { from: '2026-03-12', to: '2026-03-20' }],
  ['from', '2026-03-25', { from: '2026-03-25', to: '2026-03-25' }],
  ['to', '2026-03-01', { from: '2026-03-01', to: '2026-03-01' }],
])('moving a period\'s "%s" to %s never leaves it backwards', (end, day, moved) => {
  expect(withEnd({ from: '2026-03-10', to: '2026-03-20' }, end, day)).toEqual(moved);
});
