import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { isAmong } from '#/db/schema/columns';
import { columns, select } from '#/db/select';
import { lineTotal } from '#/lib/shop/lines';
import { ALL_TIME, type Day } from '#/lib/time/days';
import { givenCosts, lastPaid, latestCost, type KnownCost } from './costs';
import { discountsOn } from './discounts';

// First in, first out: what is left of a product is the latest that came in, and then its starting quantity.

export interface ProductValue {
  id: string;
  name: string;
  currency: string;
  /** At the end of which it is valued. */
  day: Day;
  quantity: number;
  /** Of the part whose cost is known. */
  value: number;
  lacksCost: boolean;
}

/** Only a purchase has a cost of its own. */
type Arrival = [quantity: number, day: Day, cost: number | null, seq?: number];

const STARTING_QUANTITY: Arrival = [Infinity, '', null];

interface Held extends Pick<ProductValue, 'id' | 'name' | 'currency'> {
  cost: number | null;
  inStock: number;
  days: [day: Day, movedSince: number][];
  /** The last few arrivals, latest first. If there may be more, the day of the earliest and the last purchase by then. */
  latest: [arrivals: Arrival[], cutOff: [Day, KnownCost | null] | null];
}

export const itsMoves = sql`stock_moves WHERE productId = product.id AND deleted = 0`;

const latestArrivals = (day: Day, most: SQL) => sql`json((SELECT json_array(
    json_group_array(json_array(delta, date, iif(party = 'supplier', price, NULL), seq)),
    iif(count(*) = ${most}, json_array(min(date), ${sql.raw(lastPaid('product.id', 'arrival.date'))}), NULL))
  FROM (SELECT delta, date, party, price, seq FROM stock_moves INDEXED BY stock_arrivals
    WHERE productId = product.id AND deleted = 0 AND delta > 0 AND date <= ${day}
    ORDER BY date DESC, seq DESC LIMIT ${most}) AS arrival))`;

/** The days on which a product is valued: SQL for its `Held['days']`, and a day that none is after. */
interface When {
  days: SQL;
  last: Day;
}

/** Earliest first. */
export function onDays(days: Day[]): When {
  const each = days.map(
    (day) => sql`json_array(${day}, coalesce(sum(delta) FILTER (WHERE date > ${day}), 0))`,
  );
  return {
    days: sql`SELECT json_array(${sql.join(each, sql`, `)}) FROM ${itsMoves} AND date > ${days[0]}`,
    last: days.at(-1)!,
  };
}

export const onLastDaysMoved = (count: number): When => ({
  days: sql`SELECT json_group_array(json_array(date, movedSince))
    FROM (SELECT date, sum(moved) OVER (ORDER BY date DESC) - moved AS movedSince
      FROM (SELECT date, sum(delta) AS moved FROM ${itsMoves} GROUP BY date ORDER BY date DESC LIMIT ${count}))`,
  last: ALL_TIME.to,
});

const held = (db: Db, { days, last }: When, most: number, among: SQL) =>
  select<Held>(
    db,
    {
      ...columns('id', 'name', 'currency', 'cost'),
      inStock: 'quantity + coalesce((SELECT moved FROM stock_totals WHERE productId = product.id), 0)',
      days: sql`json((${days}))`,
      latest: latestArrivals(last, sql.raw(String(most))),
    },
    sql`products AS product WHERE deleted = 0 AND ${among}`,
  );

type Given = Awaited<ReturnType<typeof givenCosts>>;

/** A value before any discount, and how much of it is at the price of which purchased line. */
interface Priced {
  worth: ProductValue;
  bought: { line: number; total: number }[];
}

const paidFor = ([, day, cost, seq]: Arrival): KnownCost => [day, cost!, seq];

/** Null if the arrivals that were read fall short of the quantity. */
function valueOf(product: Held, quantity: number, day: Day, given: Given): Priced | null {
  const { id, name, currency, latest } = product;
  const [arrivals, cutOff] = latest;
  const worth = { id, name, currency, day, quantity, value: 0, lacksCost: false };
  const bought: Priced['bought'] = [];
  if (quantity <= 0) return { worth, bought };
  const purchases = arrivals.filter((arrival) => arrival[2] !== null).map(paidFor);
  let [left, next] = [quantity, 0];
  for (const arrival of cutOff ? arrivals : [...arrivals, STARTING_QUANTITY]) {
    const [arrived, on, price] = arrival;
    if (on > day) continue;
    while ((purchases[next]?.[0] ?? '') > on) next++;
    const paid = purchases[next] ?? cutOff?.[1] ?? null;
    const cost = price === null ? latestCost(paid, given(product, on)) : paidFor(arrival);
    if (cost) {
      const total = lineTotal({ quantity: Math.min(left, arrived), price: cost[1] });
      worth.value += total;
      if (cost[2] !== undefined) bought.push({ line: cost[2], total });
    } else worth.lacksCost = true;
    left -= arrived;
    if (left <= 0) return { worth, bought };
  }
  return null;
}

/** What is left is mostly of the last few arrivals, so one reading serves all days, and few products need another. */
async function valuesOn(db: Db, when: When, among: SQL, given: Given, most = 8): Promise<Priced[]> {
  const values: Priced[] = [];
  const deeper: string[] = [];
  for (const product of await held(db, when, most, among)) {
    const its = product.days.map(([day, moved]) => valueOf(product, product.inStock - moved, day, given));
    if (its.every((value) => value !== null)) values.push(...its);
    else deeper.push(product.id);
  }
  if (deeper.length === 0) return values;
  return values.concat(await valuesOn(db, when, isAmong(sql`id`, deeper), given, most * 8));
}

/** Each product on each of the days. `among` is a condition on `product`. */
export async function productValues(db: Db, when: When, among: SQL): Promise<ProductValue[]> {
  const priced = await valuesOn(db, when, among, await givenCosts(db));
  const lines = new Set<number>();
  for (const { bought } of priced) for (const { line } of bought) lines.add(line);
  const discountOn = await discountsOn(db, lines);
  for (const { worth, bought } of priced)
    for (const { line, total } of bought) worth.value -= discountOn(line, total);
  return priced.map(({ worth }) => worth);
}
