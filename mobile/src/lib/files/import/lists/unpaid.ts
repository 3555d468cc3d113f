import { daySchema } from '@ledger/shared';
import type { Day } from '#/lib/time/days';
import { readNumber } from '#/lib/files/import/money';
import { rejectCell } from '#/lib/files/import/rows';

/** What is still owed of one sale. */
export interface UnpaidPart {
  date: Day;
  promisedDate: Day | null;
  amount: number;
}

const PART = /^(\S+?)(?:>(\S+))? = (\d+\.\d\d)$/;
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
    return amount && isDay(date) && isDay(promisedDate ?? date)
      ? { date, promisedDate, amount }
      : rejectCell('unpaid', text);
  });
}

/** The balance is what counts, since it may have been corrected in a spreadsheet. The newest parts make it up. */
export function partsOf(balance: number, parts: UnpaidPart[], date: Day): UnpaidPart[] {
  let left = balance;
  const kept = [...parts].reverse().flatMap((part) => {
    const amount = Math.min(part.amount, left);
    left -= amount;
    return amount > 0 ? [{ ...part, amount }] : [];
  });
  return [...kept.reverse(), ...(left > 0 ? [{ date, promisedDate: null, amount: left }] : [])];
}
