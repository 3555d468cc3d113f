import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { idsOf } from '#/db/deletions/stamps';
import { isAmong } from '#/db/schema/columns';
import { columns, select } from '#/db/select';
import { sumBy } from '#/lib/lists';
import { lineTotal } from '#/lib/shop/lines';
import { shiftDay, type Day, type Period } from '#/lib/time/days';
import { wallClockAt } from '#/lib/time/zone';
import { givenCosts, lastPaid, latestCost, type KnownCost } from './costs';

// First in, first out: what is left of a product is the latest that came in, and then its starting quantity.

export interface ProductValue {
  id: string;
  name: string;
  currency: string;
  quantity: number;
  /** Of the part whose cost is known. */
  value: number;
  lacksCost: boolean;
}

export interface StockValue {
  currency: string;
  value: number;
  /** The products of which some or all is left out of the value. */
  withoutCost: Pick<ProductValue, 'id' | 'name'>[];
}

/** A purchase has its own cost. Anything else has its day, and the latest purchase by then. */
type Arrival = [quantity: number, cost: number] | [quantity: number, day: Day, paid: KnownCost | null];

type Held = Pick<ProductValue, 'id' | 'name' | 'currency' | 'quantity'> & { cost: number | null };

function endOf(day: Day): number {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(year, month - 1, date + 1).getTime() - wallClockAt(0).getTime();
}

const itsMoves = sql`stock_moves WHERE productId = product.id AND deleted = 0`;

/** A product is in the book from the day on which it was entered, or that of an earlier move. */
const isThereBy = (day: Day) =>
  sql`(product.createdAt < ${endOf(day)} OR EXISTS (SELECT 1 FROM ${itsMoves} AND date <= ${day}))`;

const latestArrivals = (day: Day, most: number) => sql`json((SELECT json_group_array(
    iif(party = 'supplier', json_array(delta, price), json_array(delta, date, ${sql.raw(lastPaid('product.id', 'arrival.date'))})))
  FROM (SELECT delta, date, party, price FROM stock_moves INDEXED BY stock_arrivals
    WHERE productId = product.id AND deleted = 0 AND delta > 0 AND date <= ${day}
    ORDER BY date DESC, seq DESC LIMIT ${sql.raw(String(most))}) AS arrival))`;

const heldOn = (db: Db, day: Day, most: number, which: SQL) =>
  select<Held & { arrivals: Arrival[] }>(
    db,
    {
      ...columns('id', 'name', 'currency', 'cost'),
      quantity: sql`quantity + coalesce(moved, 0) - (SELECT coalesce(sum(delta), 0) FROM ${itsMoves} AND date > ${day})`,
      arrivals: latestArrivals(day, most),
    },
    sql`products AS product LEFT JOIN stock_totals ON productId = id WHERE deleted = 0 AND ${which}`,
  );

type Given = Awaited<ReturnType<typeof givenCosts>>;

function valueOf(product: Held, arrivals: Arrival[], given: Given): ProductValue {
  const { id, name, currency, quantity } = product;
  let [left, value, lacksCost] = [quantity, 0, false];
  for (const [arrived, costOrDay, paid = null] of [...arrivals, [left, '', null] as Arrival]) {
    if (left === 0) break;
    const price = typeof costOrDay === 'number' ? costOrDay : latestCost(paid, given(product, costOrDay));
    const taken = Math.min(left, arrived);
    if (price === null) lacksCost = true;
    else value += lineTotal({ quantity: taken, price });
    left -= taken;
  }
  return { id, name, currency, quantity, value, lacksCost };
}

/** Every product that is in stock at the end of a day, in no order. `among` is a condition on `product`. */
export async function productValues(db: Db, day: Day, among = isThereBy(day)): Promise<ProductValue[]> {
  const given = await givenCosts(db);
  const values = [];
  // What is left is mostly of the last few arrivals, so earlier ones are read only where those fall short.
  for (let most = 4, which: SQL | null = among; which; most *= 4) {
    const deeper: string[] = [];
    for (const product of await heldOn(db, day, most, which)) {
      const { arrivals, quantity } = product;
      if (arrivals.length === most && sumBy(arrivals, ([arrived]) => arrived) < quantity)
        deeper.push(product.id);
      else if (quantity > 0) values.push(valueOf(product, arrivals, given));
    }
    which = deeper.length > 0 ? isAmong(sql`id`, deeper) : null;
  }
  return values;
}

function byCurrency(products: ProductValue[]): StockValue[] {
  const totals = new Map<string, StockValue>();
  for (const { id, name, currency, value, lacksCost } of products) {
    const total = totals.get(currency) ?? { currency, value: 0, withoutCost: [] };
    total.value += value;
    if (lacksCost) total.withoutCost.push({ id, name });
    totals.set(currency, total);
  }
  return [...totals.values()].sort((a, b) => (a.currency < b.currency ? -1 : 1));
}

/** The stock at the end of a day. A currency with none is left out. */
export const stockValue = async (db: Db, day: Day): Promise<StockValue[]> =>
  byCurrency(await productValues(db, day));

/** The stock at a period's two ends. The starting quantity of a product entered in it is stock at the start. */
export async function stockAtEnds(
  db: Db,
  { from, to }: Period,
): Promise<Record<'start' | 'end', StockValue[]>> {
  const end = await productValues(db, to);
  // A product that did not move was worth the same at the start.
  const hasMoved = sql`EXISTS (SELECT 1 FROM ${itsMoves} AND date BETWEEN ${from} AND ${to})`;
  const moved = new Set(await idsOf(db, sql`products AS product WHERE ${hasMoved}`));
  const start = await productValues(db, shiftDay(from, -1), isAmong(sql`id`, [...moved]));
  return { start: byCurrency([...start, ...end.filter(({ id }) => !moved.has(id))]), end: byCurrency(end) };
}
