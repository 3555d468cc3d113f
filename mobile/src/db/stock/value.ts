import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select } from '#/db/select';
import { shiftDay, type Day, type Period } from '#/lib/time/days';
import { wallClockAt } from '#/lib/time/zone';
import { itsMoves, onDays, productValues, type ProductValue } from './fifo';

export interface StockValue {
  currency: string;
  value: number;
  /** The products of which some or all is left out of the value. */
  withoutCost: Pick<ProductValue, 'id' | 'name'>[];
}

function endOf(day: Day): number {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(year, month - 1, date + 1).getTime() - wallClockAt(0).getTime();
}

/** A product is in the book from the day on which it was entered, or that of an earlier move. */
const isThereBy = (day: Day) =>
  sql`(product.createdAt < ${endOf(day)} OR EXISTS (SELECT 1 FROM ${itsMoves} AND date <= ${day}))`;

function byCurrency(kept: StockValue[], products: ProductValue[]): StockValue[] {
  const totals = new Map(
    kept.map((total) => [total.currency, { ...total, withoutCost: [...total.withoutCost] }]),
  );
  for (const { id, name, currency, value, lacksCost, quantity } of products) {
    if (quantity <= 0) continue;
    const total = totals.get(currency) ?? { currency, value: 0, withoutCost: [] };
    total.value += value;
    if (lacksCost) total.withoutCost.push({ id, name });
    totals.set(currency, total);
  }
  return [...totals.values()].sort((a, b) => (a.currency < b.currency ? -1 : 1));
}

/** Days come earliest first. Only a product whose kept values do not reach back to the first is valued afresh. */
async function stockOn(db: Db, days: Day[], wanted = sql`TRUE`): Promise<StockValue[][]> {
  const keptOn = (day: Day | undefined) =>
    sql`stock_values WHERE until > ${day} AND since <= ${day} AND keptSince <= ${days[0]}`;
  const others = await productValues(
    db,
    onDays(days),
    sql`${wanted} AND id NOT IN (SELECT productId FROM ${keptOn(days[0])}) AND ${isThereBy(days.at(-1)!)}`,
  );
  const everyDay = [];
  for (const day of days) {
    const kept = await select<StockValue>(
      db,
      {
        ...columns('currency'),
        value: 'CAST(total(value) AS INTEGER)',
        withoutCost: `json_group_array(json_object('id', productId,
          'name', (SELECT name FROM products WHERE id = productId))) FILTER (WHERE lacksCost)`,
      },
      sql`${keptOn(day)} AND ${wanted} AND quantity > 0 GROUP BY currency`,
    );
    everyDay.push(
      byCurrency(
        kept,
        others.filter((product) => product.day === day),
      ),
    );
  }
  return everyDay;
}

/** The stock at the end of a day. A currency with none is left out. */
export const stockValue = async (db: Db, day: Day): Promise<StockValue[]> => (await stockOn(db, [day]))[0]!;

/** The stock at a period's two ends. The starting quantity of a product entered in it is stock at the start. */
export async function stockAtEnds(
  db: Db,
  { from, to }: Period,
  currency: string,
): Promise<Record<'start' | 'end', StockValue>> {
  const [start, end] = await stockOn(db, [shiftDay(from, -1), to], sql`currency = ${currency}`);
  const none = { currency, value: 0, withoutCost: [] };
  return { start: start![0] ?? none, end: end![0] ?? none };
}
