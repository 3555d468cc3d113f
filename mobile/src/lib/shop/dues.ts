import type { LedgerEntry } from '@ledger/shared';
import type { Day } from '#/lib/time/days';

/** A sale with no promised date falls due after this many days. */
export const DAYS_TO_PAY = 30;

/** The last day of age in each ageing band. One more band holds all that is older. */
export const BAND_ENDS = [30, 60, 90] as const;

/** `seq` is the order of writing. */
export interface UnpaidSale {
  seq: number;
  date: Day;
  dueDate: Day;
  amount: number;
}

/** An entry, with the `seq` of the sale that it names. */
export type DueEntry = UnpaidSale & { kind: LedgerEntry['kind']; saleSeq: number | null };

function byDay(entries: readonly DueEntry[]): DueEntry[][] {
  const days: DueEntry[][] = [];
  for (const entry of entries) {
    if (days.at(-1)?.[0]?.date !== entry.date) days.push([]);
    days.at(-1)!.push(entry);
  }
  return days;
}

/** Returns the money that is left over. */
function clear(sale: UnpaidSale | undefined, money: number): number {
  if (!sale) return money;
  const cleared = Math.min(sale.amount, money);
  sale.amount -= cleared;
  return money - cleared;
}

/**
 * Which sale a payment clears. A payment that names a sale lowers that one. Any other clears first what falls
 * due first among the sales made by its day, and what is left over waits as an advance for the next sale.
 * Takes one party's entries by date and then as written; returns what stays unpaid, the first to fall due first.
 */
export function unpaidSales(entries: readonly DueEntry[], advance = 0): UnpaidSale[] {
  const bySeq = new Map<number | null, UnpaidSale>();
  const waiting: UnpaidSale[] = [];
  let spare = advance;

  for (const day of byDay(entries)) {
    const sales = day
      .filter(({ kind }) => kind === 'credit')
      .map(({ seq, date, dueDate, amount }) => ({ seq, date, dueDate, amount }));
    for (const sale of sales) {
      bySeq.set(sale.seq, sale);
      waiting.splice(waiting.findLastIndex(({ dueDate }) => dueDate <= sale.dueDate) + 1, 0, sale);
    }

    let paid = 0;
    for (const { kind, saleSeq, amount } of day)
      if (kind === 'payment') paid += clear(bySeq.get(saleSeq), amount);
    for (const sale of sales) spare = clear(sale, spare);
    spare += paid;
    while (spare > 0 && waiting.length > 0) {
      spare = clear(waiting[0], spare);
      if (waiting[0]!.amount === 0) waiting.shift();
    }
  }
  return waiting.filter(({ amount }) => amount > 0);
}
