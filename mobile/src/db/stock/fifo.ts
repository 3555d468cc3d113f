import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isAmong } from '#/db/schema/columns';
import { columns, select } from '#/db/select';
import { lineTotal } from '#/lib/shop/lines';
import type { Day } from '#/lib/time/days';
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

/** Only a purchase has a cost of its own. */
type Arrival = [quantity: number, day: Day, cost: number | null];

const STARTING_QUANTITY: Arrival = [Infinity, '', null];

interface Held extends Pick<ProductValue, 'id' | 'name' | 'currency'> {
  cost: number | null;
  inStock: number;
  /** What has moved since each of the days that were asked for. */
  movedSince: number[];
  /** The last few arrivals, latest first. If there may be more, the day of the earliest and the last purchase by then. */
  latest: [arrivals: Arrival[], cutOff: [Day, KnownCost | null] | null];
}

export const itsMoves = sql`stock_moves WHERE productId = product.id AND deleted = 0`;

const latestArrivals = (day: Day, most: SQL) => sql`json((SELECT json_array(
    json_group_array(json_array(delta, date, iif(party = 'supplier', price, NULL))),
    iif(count(*) = ${most}, json_array(min(date), ${sql.raw(lastPaid('product.id', 'arrival.date'))}), NULL))
  FROM (SELECT delta, date, party, price FROM stock_moves INDEXED BY stock_arrivals
    WHERE productId = product.id AND deleted = 0 AND delta > 0 AND date <= ${day}
    ORDER BY date DESC, seq DESC LIMIT ${most}) AS arrival))`;

function heldOn(db: Db, days: Day[], most: number, which: SQL): Promise<Held[]> {
  const sums = days.map((day) => sql`coalesce(sum(delta) FILTER (WHERE date > ${day}), 0)`);
  return select<Held>(
    db,
    {
      ...columns('id', 'name', 'currency', 'cost'),
      inStock: 'quantity + coalesce((SELECT moved FROM stock_totals WHERE productId = product.id), 0)',
      movedSince: sql`json((SELECT json_array(${sql.join(sums, sql`, `)}) FROM ${itsMoves} AND date > ${days[0]}))`,
      latest: latestArrivals(days.at(-1)!, sql.raw(String(most))),
    },
    sql`products AS product WHERE deleted = 0 AND ${which}`,
  );
}

type Given = Awaited<ReturnType<typeof givenCosts>>;

/** Null if the arrivals that were read fall short of the quantity. */
function valueOf(product: Held, quantity: number, day: Day, given: Given): ProductValue | null {
  const { id, name, currency, latest } = product;
  const [arrivals, cutOff] = latest;
  const worth = { id, name, currency, quantity, value: 0, lacksCost: false };
  if (quantity <= 0) return worth;
  const purchases = arrivals.filter((arrival) => arrival[2] !== null);
  let [left, next] = [quantity, 0];
  for (const [arrived, on, cost] of cutOff ? arrivals : [...arrivals, STARTING_QUANTITY]) {
    if (on > day) continue;
    while ((purchases[next]?.[1] ?? '') > on) next++;
    const purchase = purchases[next];
    const paid: KnownCost | null = purchase ? [purchase[1], purchase[2]!] : (cutOff?.[1] ?? null);
    const price = cost ?? latestCost(paid, given(product, on));
    if (price === null) worth.lacksCost = true;
    else worth.value += lineTotal({ quantity: Math.min(left, arrived), price });
    left -= arrived;
    if (left <= 0) return worth;
  }
  return null;
}

/** What is left is mostly of the last few arrivals, so one reading serves all days, and few products need another. */
async function valuesOn(db: Db, days: Day[], among: SQL, given: Given, most = 8): Promise<ProductValue[][]> {
  const products = await heldOn(db, days, most, among);
  const everyDay = [];
  for (const [index, day] of days.entries()) {
    const values: ProductValue[] = [];
    const deeper: string[] = [];
    for (const product of products) {
      const quantity = product.inStock - product.movedSince[index]!;
      const value = valueOf(product, quantity, day, given);
      if (value) values.push(value);
      else deeper.push(product.id);
    }
    const rest =
      deeper.length > 0 ? await valuesOn(db, [day], isAmong(sql`id`, deeper), given, most * 8) : [];
    everyDay.push(values.concat(...rest));
  }
  return everyDay;
}

/** For each of the days, earliest first, the products at its end. `among` is a condition on `product`. */
export const productValues = async (db: Db, days: Day[], among: SQL): Promise<ProductValue[][]> =>
  valuesOn(db, days, among, await givenCosts(db));
