import { daySchema } from '@ledger/shared';
import { sumBy } from '#/lib/lists';
import type { Day } from '#/lib/time/days';
import { readNumber } from '#/lib/files/import/money';
import { rejectCell } from '#/lib/files/import/rows';

/** What is still owed of one sale or, below zero, a payment that is dated ahead. */
export interface UnpaidPart {
  date: Day;
  promisedDate: Day | null;
  amount: number;
}

const PART = /^(\S+?)(?:>(\S+))? = (-?\d+\.\d\d)$/;
const isDay = (text: string) => daySchema.safeParse(text).success;

/** One cell of our own file of customers: `2026-09-01 = 500.00 | 2026-12-30>2027-01-02 = 200.00`. */
export const unpaidText = (parts: UnpaidPart[]): string =>
  parts
    .map(
      ({ date, promisedDate, amount }) =>
        `${date}${promisedDate ? `>${promisedDate}` : ''} = ${(amount / 100).toFixed(2)}`,
    )
    .join(' | ');

export function readUnpaid(cell: string): UnpaidPart[] {
  return (cell ? cell.split(' | ') : []).map((text) => {
    const [, date = '', promisedDate = null, figure = ''] = PART.exec(text) ?? [];
    const amount = readNumber(figure, '.', 2)?.value;
    return amount && isDay(date) && isDay(promisedDate ?? date) && (promisedDate ?? date) >= date
      ? { date, promisedDate, amount }
      : rejectCell('unpaid', text);
  });
}

/** The balance is what counts, since it may have been corrected in a spreadsheet. Payments dated ahead are kept, and the newest sales make up the rest. Below zero, a part is a payment. */
export function partsOf(balance: number, parts: UnpaidPart[], date: Day): UnpaidPart[] {
  const ahead = parts.filter(({ amount }) => amount < 0);
  let left = balance - sumBy(ahead, ({ amount }) => amount);
  const kept = parts
    .filter(({ amount }) => amount > 0)
    .reverse()
    .flatMap((part) => {
      const amount = Math.min(part.amount, left);
      if (amount <= 0) return [];
      left -= amount;
      return [{ ...part, amount }];
    });
  return [...kept.reverse(), ...(left ? [{ date, promisedDate: null, amount: left }] : []), ...ahead];
}
