import { expect, test } from 'vitest';
import { firstOfYear, soFar, yearPeriodFrom } from './periods';

test.each([
  ['2027-01-06', ['2026-12-01', '2026-12-06'], ['2026-01-01', '2026-01-06']],
  ['2027-03-31', ['2027-02-01', '2027-02-28'], ['2026-03-01', '2026-03-31']],
  ['2028-02-29', ['2028-01-01', '2028-01-29'], ['2027-02-01', '2027-02-28']],
])('on %s, the earlier months count up to the same day, or to their last', (today, last, yearAgo) => {
  const periods = soFar(today);
  expect(periods.thisMonth.to).toBe(today);
  expect([periods.lastMonth, periods.yearAgo].map(Object.values)).toEqual([last, yearAgo]);
});

test.each([
  ['2027-01-01', 1, '2027-01-01', '2027-12-31'],
  ['2027-03-31', 4, '2026-04-01', '2027-03-31'],
  ['2027-04-01', 4, '2027-04-01', '2028-03-31'],
  ['2028-01-06', 3, '2027-03-01', '2028-02-29'],
])('on %s, a year that begins in month %i runs from %s to %s', (today, yearStart, from, to) => {
  expect(yearPeriodFrom(firstOfYear(today, yearStart))).toEqual({ from, to });
});
