import type { Db } from '#/db/book';
import type { Side } from '#/lib/history/filter';
import { netOf, type KeyedTotals, type Totals } from '#/lib/history/totals';
import type { Pictured } from '#/lib/history/trends/figures';
import { yearOfMonthsFrom } from '#/lib/history/trends/periods';
import { monthPeriod, type Month } from '#/lib/time/days';
import { groupsIn } from './pictures';

/** An amount for each month, and their sum. */
export interface TableLine {
  amounts: number[];
  total: number;
}

export interface MonthTable {
  months: Month[];
  /** In each, the categories or parties that have an amount, largest first. */
  sides: Record<Side, TableLine & { groups: (TableLine & { groupId: string })[] }>;
  reduced: TableLine;
  net: TableLine;
}

const sum = (amounts: number[]) => amounts.reduce((total, amount) => total + amount, 0);
const lineOf = (amounts: number[]): TableLine => ({ amounts, total: sum(amounts) });

/** A year of one book and currency, by category or party and by month. */
export async function readMonthTable(
  db: Db,
  pictured: Pick<Pictured, 'scope' | 'currency'>,
  first: Month,
): Promise<MonthTable> {
  const months = yearOfMonthsFrom(first);
  const found: Map<string, KeyedTotals>[] = [];
  for (const month of months)
    found.push(
      new Map((await groupsIn(db, pictured, monthPeriod(month))).map((group) => [group.key, group])),
    );

  const groupIds = [...new Set(found.flatMap((groups) => [...groups.keys()]))];
  const ofAll = (figure: (totals: Totals) => number) =>
    lineOf(found.map((groups) => sum([...groups.values()].map(figure))));
  const ofSide = (side: Side) => ({
    ...ofAll((totals) => totals[side]),
    groups: groupIds
      .map((groupId) => ({ groupId, ...lineOf(found.map((groups) => groups.get(groupId)?.[side] ?? 0)) }))
      .filter(({ amounts }) => amounts.some(Boolean))
      .sort((a, b) => b.total - a.total),
  });
  return {
    months,
    sides: { plus: ofSide('plus'), minus: ofSide('minus') },
    reduced: ofAll(({ reduced }) => reduced),
    net: ofAll(netOf),
  };
}
