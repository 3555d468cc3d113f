import type { Budget } from '@ledger/shared';
import {
  dayOf,
  firstDayOf,
  monthOf,
  monthPeriod,
  monthsFrom,
  shiftMonth,
  type Month,
  type Period,
} from '#/lib/time/days';

/** The days that a budget covers when `month` is judged. */
export const daysOf = ({ start, end }: Pick<Budget, 'start' | 'end'>, month: Month): Period =>
  start && end ? { from: start, to: end } : monthPeriod(month);

const monthMade = ({ createdAt }: Budget) => monthOf(dayOf(createdAt));

/** In the book's calendar, which may have changed since the month was stored. */
const monthSince = ({ since }: Budget) => since && monthOf(firstDayOf(since));

/** The book's months that end within a stored one. Each is judged by the terms that stood as it ended. */
export const monthsEndingIn = (stored: Month): Month[] =>
  monthsFrom(monthOf(firstDayOf(stored)), shiftMonth(monthOf(firstDayOf(shiftMonth(stored, 1))), -1));

/** Whether its terms were set in `month` or later. */
export const isNewIn = (budget: Budget, month: Month): boolean =>
  (monthSince(budget) ?? monthMade(budget)) >= month;

/** The months up to `last` that its terms judge. A monthly one judges none from before it was made. */
export function monthsJudged(budget: Budget, last: Month): Month[] {
  const { start, end } = budget;
  const since = monthSince(budget);
  const begins = start ? monthOf(start) : monthMade(budget);
  const first = since && (since > begins || !start) ? since : begins;
  const final = end && monthOf(end) < last ? monthOf(end) : last;
  return monthsFrom(first, final);
}
