import type { Budget } from '@ledger/shared';
import { dayOf, monthOf, monthPeriod, shiftMonth, type Month, type Period } from '#/lib/time/days';

/** The days that a budget covers when `month` is judged. */
export const daysOf = ({ start, end }: Pick<Budget, 'start' | 'end'>, month: Month): Period =>
  start && end ? { from: start, to: end } : monthPeriod(month);

const monthMade = ({ createdAt }: Budget) => monthOf(dayOf(createdAt));

/** Whether its terms were set in `month` or later. */
export const isNewIn = (budget: Budget, month: Month): boolean =>
  (budget.since ?? monthMade(budget)) >= month;

/** The months up to `last` that its terms judge. A monthly one judges none from before it was made. */
export function monthsJudged(budget: Budget, last: Month): Month[] {
  const { since, start, end } = budget;
  const begins = start ? monthOf(start) : monthMade(budget);
  const first = since && (since > begins || !start) ? since : begins;
  const final = end && monthOf(end) < last ? monthOf(end) : last;
  const months = [];
  for (let month = first; month <= final; month = shiftMonth(month, 1)) months.push(month);
  return months;
}
