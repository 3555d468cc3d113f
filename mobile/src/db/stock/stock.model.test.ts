import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { wrongTotals } from '#/db/derived';
import { addRecord, getRecord } from '#/db/records';
import { saveCashTrade } from '#/db/shop/lines/forCash';
import { saveEntry } from '#/db/shop/saveEntry';
import { today } from '#/lib/time/clock';
import { shiftDay } from '#/lib/time/days';
import { restore } from '#testing/deletions';
import { customerDraft, entryDraft, transactionDraft, walletDraft } from '#testing/drafts';
import { naiveNets } from '#testing/paperBook';
import { productDraft } from '#testing/plans';
import { startedBook } from '#testing/sqlite';
import { onDays, productValues } from './fifo';
import { saveMove } from './moves';
import { listProducts } from './products';
import { stockAtEnds, stockValue } from './value';

const DAYS = [-7, -6, -5, -4, -3, -2, -1, 0].map((offset) => shiftDay(today(), offset));
const PRODUCTS = [
  { quantity: 9000, cost: 3_33 },
  { quantity: 2500, cost: null },
  { quantity: 0, cost: 7_00 },
];
const RETURN = { kind: 'payment', mark: 'return' };
/** The sign of each kind's stock, and what it is stored as. */
const KINDS = {
  sale: [-1, 'ledgerEntries'],
  purchase: [1, 'ledgerEntries'],
  returnIn: [1, 'ledgerEntries'],
  returnOut: [-1, 'ledgerEntries'],
  cashSale: [-1, 'transactions'],
  cashPurchase: [1, 'transactions'],
  added: [1, 'stockMoves'],
  removed: [-1, 'stockMoves'],
};

const line = fc.record({
  product: fc.nat(PRODUCTS.length - 1),
  quantity: fc.integer({ min: 100, max: 4000 }),
  price: fc.integer({ min: 10, max: 9_99 }),
});
const step = fc.record({
  action: fc.constantFrom('add', 'add', 'add', 'edit', 'delete', 'undo'),
  kind: fc.constantFrom(...Object.keys(KINDS)),
  which: fc.nat(),
  date: fc.constantFrom(...DAYS),
  lines: fc.array(line, { minLength: 1, maxLength: 3 }),
  percentOff: fc.constantFrom(0, 7, 50),
});

const totalOf = ({ quantity, price }) => Number((BigInt(quantity) * BigInt(price) + 500n) / 1000n);

const isPurchase = ({ kind }) => /purchase/i.test(kind);
const grossOf = ({ lines }) => lines.reduce((sum, item) => sum + totalOf(item), 0);
const discountOf = (record) =>
  isPurchase(record) ? Math.floor((grossOf(record) * record.percentOff) / 100) : 0;

/** A queue of what came in, from whose front each day's outgoings are taken. Null if a day ends below zero. */
function naiveStock(records, product, day) {
  const moves = records
    .filter(({ deletion }) => !deletion)
    .flatMap((record) => {
      const { kind, date, lines } = record;
      const nets = naiveNets(lines.map(totalOf), discountOf(record));
      return lines.map((item, at) => ({ ...item, kind, date, net: nets[at] }));
    })
    .filter((move) => move.product === product)
    .sort((a, b) => a.date.localeCompare(b.date) || a.turn - b.turn);
  const { quantity, cost } = PRODUCTS[product];
  const queue = [{ quantity, price: cost }];
  for (const date of DAYS.filter((earlier) => earlier <= day)) {
    const known = moves.findLast((move) => isPurchase(move) && move.date <= date) ?? { price: cost };
    let out = 0;
    for (const move of moves.filter((other) => other.date === date)) {
      if (KINDS[move.kind][0] < 0) out += move.quantity;
      else queue.push({ ...(isPurchase(move) ? move : known), quantity: move.quantity });
    }
    for (const lot of queue) {
      const taken = Math.min(out, lot.quantity);
      [lot.quantity, out] = [lot.quantity - taken, out - taken];
    }
    if (out > 0) return null;
  }
  const left = queue.filter((lot) => lot.quantity > 0);
  return {
    quantity: left.reduce((sum, lot) => sum + lot.quantity, 0),
    value: left.reduce((sum, lot) => sum + (lot.price ? (lot.net ?? Number)(totalOf(lot)) : 0), 0),
    lacksCost: left.some((lot) => !lot.price),
  };
}

async function openShop() {
  const book = await startedBook();
  const add = (kind, draft) => book.write(addRecord, kind, draft);
  const ids = [];
  for (const product of PRODUCTS) ids.push(await add('products', productDraft(product)));
  const walletId = await add('wallets', walletDraft({ scope: 'business' }));
  // Returns have parties of their own, so that no sale limits them.
  const parties = {};
  for (const kind of ['sale', 'returnIn']) parties[kind] = await add('customers', customerDraft());
  for (const kind of ['purchase', 'returnOut'])
    parties[kind] = await add('customers', customerDraft({ party: 'supplier' }));

  function save(record) {
    const { id, kind, date, lines: items } = record;
    const discount = discountOf(record) || null;
    const [sign, table] = KINDS[kind];
    const lines = items.map(({ product, quantity, price }) => ({
      productId: ids[product],
      name: 'P',
      quantity,
      price,
    }));
    const [{ productId, quantity }] = lines;
    if (table === 'stockMoves')
      return book.write(saveMove, id, { productId, delta: sign * quantity, reason: '', date });
    if (table === 'ledgerEntries')
      return book.write(
        saveEntry,
        id,
        entryDraft(parties[kind], {
          date,
          lines,
          discount: discount && { amount: discount },
          ...(kind.startsWith('return') && RETURN),
        }),
      );
    const type = sign < 0 ? 'income' : 'expense';
    return book.write(saveCashTrade, id, transactionDraft({ type, walletId, date }), { lines, discount });
  }
  return { book, ids, save };
}

test('after any trading, editing, deleting and undoing, every day’s stock and its value are those of a plain queue', async () => {
  const trading = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 40 }), async (steps) => {
    const { book, ids, save } = await openShop();
    let [records, turns] = [[], 0];

    for (const { action, kind, which, date, lines, percentOff } of steps) {
      const fitting = records.filter(({ deletion }) => !!deletion === (action === 'undo'));
      const before = action === 'add' ? { kind, lines: [] } : fitting[which % fitting.length];
      if (!before) continue;
      const table = KINDS[before.kind][1];
      const typed =
        table === 'stockMoves' ? [{ ...lines[0], product: (before.lines[0] ?? lines[0]).product }] : lines;
      const after = ['add', 'edit'].includes(action)
        ? {
            ...before,
            date,
            percentOff,
            lines: typed.map((item, at) => ({ ...item, turn: before.lines[at]?.turn ?? turns++ })),
          }
        : { ...before, deletion: action === 'delete' };
      const wanted = [...records.filter((record) => record !== before), after];

      async function act() {
        if (action === 'undo') await book.write(restore, before.deletion);
        else if (action === 'delete') after.deletion = await book.write(deleteRecords, table, [before.id]);
        else after.id = await save(after);
      }
      if (ids.every((_id, product) => naiveStock(wanted, product, today()))) {
        await act();
        records = wanted;
      } else await expect(act()).rejects.toThrow(/notEnough/);
    }

    const hasMoved = (product, day) =>
      records.some(
        (record) =>
          !record.deletion && record.date <= day && record.lines.some((item) => item.product === product),
      );
    /** The products that are in the book by `last`, as they were on `day`. */
    function naiveValue(day, last) {
      const held = ids
        .map((id, product) => ({ id, ...naiveStock(records, product, day) }))
        .filter(({ quantity }, product) => quantity > 0 && (last === today() || hasMoved(product, last)));
      const withoutCost = held.filter(({ lacksCost }) => lacksCost).map(({ id }) => ({ id }));
      return held.length ? [{ value: held.reduce((sum, { value }) => sum + value, 0), withoutCost }] : [];
    }
    const everyDay = await book.read(productValues, onDays(DAYS), sql`TRUE`);
    for (const [index, to] of DAYS.entries()) {
      for (const [product, id] of ids.entries())
        expect(everyDay.find((value) => value.id === id && value.day === to)).toMatchObject(
          naiveStock(records, product, to),
        );
      expect(await book.read(stockValue, to)).toMatchObject(naiveValue(to, to));
      for (const from of DAYS.slice(0, index + 1))
        expect(await book.read(stockAtEnds, { from, to }, 'USD')).toMatchObject({
          start: naiveValue(shiftDay(from, -1), to)[0] ?? { value: 0 },
          end: naiveValue(to, to)[0] ?? { value: 0 },
        });
    }
    for (const { id, inStock } of await book.read(listProducts))
      expect(inStock).toBe(naiveStock(records, ids.indexOf(id), today()).quantity);
    for (const record of records.filter(({ deletion, kind }) => !deletion && KINDS[kind][1] !== 'stockMoves'))
      expect((await book.read(getRecord, KINDS[record.kind][1], record.id)).amount).toBe(
        grossOf(record) - (record.kind === 'cashPurchase' ? discountOf(record) : 0),
      );
    expect(await book.read(wrongTotals)).toEqual([]);
    await book.close();
  });
  await fc.assert(trading, { seed: 17, numRuns: 40 });
}, 60_000);
