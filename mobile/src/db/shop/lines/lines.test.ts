import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { pageDeletions } from '#/db/deletions/list';
import { wrongTotals } from '#/db/derived';
import { saveTransaction } from '#/db/money/save';
import { walletBalances } from '#/db/money/wallets';
import { addRecord, getRecord } from '#/db/records';
import { shopProfit } from '#/db/shop/cash/profit';
import { hasMovedCashOrStock } from '#/db/shop/customers';
import { getWholeEntry } from '#/db/shop/sales';
import { saveEntry } from '#/db/shop/saveEntry';
import { canSwapKinds, turnRound } from '#/db/shop/turnRound';
import { saveMove } from '#/db/stock/moves';
import { offerProducts } from '#/db/stock/picker';
import { getProduct, saveProduct } from '#/db/stock/products';
import { stockAtEnds, stockValue } from '#/db/stock/value';
import { lineTotal, ownWords, spread, withItems } from '#/lib/shop/lines';
import { profitOf } from '#/lib/shop/profit';
import { linesKept } from '#/lib/shop/returns';
import { dayPeriod } from '#/lib/time/days';
import { restore } from '#testing/deletions';
import { customerDraft, entryDraft, transactionDraft, walletDraft } from '#testing/drafts';
import { productDraft } from '#testing/plans';
import { startedBook } from '#testing/sqlite';
import { getCashTrade, saveCashTrade } from './forCash';
import { saleToPickFrom } from './returns';

const [FIRST, DAY] = ['2026-03-01', '2026-03-10'];
const turnTo = (day) => vi.setSystemTime(new Date(`${day}T12:00`));
beforeEach(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterEach(() => void vi.useRealTimers());

const RICE = productDraft({ quantity: 50_000, cost: 60_00, price: 70_00, sku: 'R-1' });
const OIL = productDraft({ name: 'Oil', unit: 'L', quantity: 20_000, cost: 160_00, price: 180_00 });
const RETURN = { kind: 'payment', mark: 'return' };

async function shop() {
  turnTo(FIRST);
  const book = await startedBook();
  const add = (kind, draft) => book.write(addRecord, kind, draft);
  const [riceId, oilId] = [await add('products', RICE), await add('products', OIL)];
  const box = await add('wallets', walletDraft({ scope: 'business' }));
  const customer = await add('customers', customerDraft());
  const supplier = await add('customers', customerDraft({ party: 'supplier' }));
  turnTo(DAY);
  return {
    ...{ book, add, riceId, oilId, box, customer, supplier },
    rice: (kilos, price = 70_00) => ({ productId: riceId, name: 'Rice', quantity: kilos * 1000, price }),
    oil: (litres, price = 180_00) => ({ productId: oilId, name: 'Oil', quantity: litres * 1000, price }),
    enter: (party, fields, id?) => book.write(saveEntry, id, entryDraft(party, fields)),
    sell: (lines, discount = null, id?) =>
      book.write(saveCashTrade, id, transactionDraft({ type: 'income', walletId: box }), { lines, discount }),
    value: async (day = DAY) => (await book.read(stockValue, day))[0]?.value,
    /** The customer's due, the cash, the rice and the oil. */
    figures: async () => [
      (await book.read(getRecord, 'customers', customer)).balance,
      (await book.read(walletBalances, box))[0]?.balance ?? 0,
      (await book.read(getProduct, riceId)).inStock / 1000,
      (await book.read(getProduct, oilId)).inStock / 1000,
    ],
  };
}

test('a line’s total is rounded half up, however large', () => {
  const totals = [
    [500, 1],
    [499, 1],
    [1005, 100],
    [333, 70_00],
    [999_999, 99_999_999],
  ].map(([quantity, price]) => lineTotal({ quantity, price }));
  expect(totals).toEqual([1, 0, 101, 23_31, 99_999_899_000]);
});

test('her own words are told apart from the names of the items, whatever they hold', () => {
  const lines = [{ name: 'Rice — red' }, { name: 'Oil' }];
  for (const words of ['', 'Oil', 'a — b', 'x'.repeat(495), 'x'.repeat(500)])
    expect(ownWords(withItems(words, lines), lines)).toBe(words);
});

test('a shop’s day leaves 135 kg of rice and 19 L of oil, worth 11,340', async () => {
  const { enter, sell, rice, oil, customer, supplier, box, figures, value, book } = await shop();
  await sell([rice(5)]);
  const paidNow = { amount: 400_00, walletId: box };
  await enter(customer, { lines: [rice(10), oil(2)], discount: { amount: 10_00 }, paidNow });
  await enter(supplier, { lines: [rice(100, 62_00)] });
  await enter(customer, { ...RETURN, lines: [oil(1)] });
  expect(await figures()).toEqual([470_00, 750_00, 135, 19]);
  expect([await value('2026-02-28'), await value('2026-03-09'), await value()]).toEqual([
    undefined,
    6200_00,
    11_340_00,
  ]);
  for (const from of ['2026-02-01', FIRST, DAY]) {
    const ends = { start: { value: 6200_00 }, end: { value: 11_340_00 } };
    expect(await book.read(stockAtEnds, { from, to: DAY }, 'USD')).toMatchObject(ends);
  }
  expect((await book.read(stockAtEnds, dayPeriod(FIRST), 'USD')).start.value).toBe(6200_00);
});

test('a sale’s due, cash and stock are edited, deleted and undone together', async () => {
  const { book, enter, rice, oil, customer, box, figures } = await shop();
  const paidNow = { amount: 100_00, walletId: box };
  const id = await enter(customer, { lines: [rice(10), oil(2)], paidNow, description: 'Feast' });
  await enter(customer, { lines: [oil(3)], description: 'Feast' }, id);
  expect(await figures()).toEqual([440_00, 100_00, 50, 17]);
  expect(await book.read(getWholeEntry, id)).toMatchObject({ description: 'Feast — Oil', words: 'Feast' });
  expect((await book.read(pageDeletions, null)).rows).toEqual([]);

  const deletion = await book.write(deleteRecords, 'ledgerEntries', [id]);
  expect(await figures()).toEqual([0, 0, 50, 20]);
  await book.write(restore, deletion);
  expect(await figures()).toEqual([440_00, 100_00, 50, 17]);
});

test('deleting a party is known to touch the cash box or the stock only when it would', async () => {
  const { book, enter, rice, customer, supplier, box } = await shop();
  const touches = () => Promise.all([customer, supplier].map((id) => book.read(hasMovedCashOrStock, id)));
  await enter(customer, { amount: 100 });
  expect(await touches()).toEqual([false, false]);
  await enter(customer, { kind: 'payment', amount: 100, walletId: box });
  await enter(supplier, { lines: [rice(1)] });
  expect(await touches()).toEqual([true, true]);
});

test('too little stock names every product and what is missing, and nothing is saved', async () => {
  const { enter, rice, oil, customer, figures } = await shop();
  await expect(enter(customer, { lines: [rice(30), oil(21), rice(23)] })).rejects.toMatchObject({
    values: { name: 'Rice, Oil' },
    shortages: [{ missing: 3000 }, { missing: 1000 }],
  });
  expect(await figures()).toEqual([0, 0, 50, 20]);
});

test('a purchase that has been sold stays, but one goes whole with its own return', async () => {
  const { book, enter, sell, rice, supplier } = await shop();
  const bought = await enter(supplier, { lines: [rice(100)] });
  await enter(supplier, { ...RETURN, lines: [rice(90)] });
  const sold = await sell([rice(55)]);
  await expect(book.write(deleteRecords, 'ledgerEntries', [bought])).rejects.toThrow('items.notEnough');
  await sell([rice(50)], null, sold);
  await book.write(deleteRecords, 'ledgerEntries', [bought]);
  expect(await book.read(stockValue, DAY)).toMatchObject([{ value: 3200_00 }]);
});

test('a return takes no more than its sale held, at the price of that day', async () => {
  const { book, enter, rice, oil, customer, riceId } = await shop();
  const sale = await enter(customer, { lines: [rice(10), oil(2)] });
  await book.write(saveProduct, riceId, { ...RICE, price: 99_00 });
  await enter(customer, { ...RETURN, lines: [rice(4), oil(2)] });
  const { lines, returns } = await book.read(saleToPickFrom, {
    customerId: customer,
    date: DAY,
    saleId: null,
  });
  expect(linesKept(lines, returns)).toMatchObject([rice(6)]);
  await expect(enter(customer, { ...RETURN, lines: [rice(7)] })).rejects.toThrow('items.returnedTooMuch');
  await expect(enter(customer, { lines: [rice(10)] }, sale)).rejects.toThrow('items.returnedTooMuch');
});

test.each(['customer', 'supplier'])(
  'returning everything of a %s credits what was charged',
  async (party) => {
    const { book, enter, rice, oil, ...people } = await shop();
    /** What each return is worth, after a sale of 1,060. */
    async function credits(discount, ...returns) {
      const sale = await enter(people[party], { lines: [rice(10), oil(2)], discount: { amount: discount } });
      for (const lines of returns) await enter(people[party], { ...RETURN, lines });
      expect((await book.read(getRecord, 'customers', people[party])).balance).toBe(0);
      return (await book.read(getWholeEntry, sale)).returns.map(({ amount }) => amount);
    }
    expect(await credits(10_00, [rice(10), oil(2)])).toEqual([1050_00]);
    expect(await credits(10_00, [oil(1)], [rice(10)], [oil(1)])).toEqual([180_00, 700_00, 170_00]);
    expect(await credits(530_00, [rice(10)], [oil(2)])).toEqual([350_00, 180_00]);
  },
);

test('returns of parts that were each rounded still add up to the sale', async () => {
  const { enter, rice, customer, figures } = await shop();
  for (const price of [1_33, 1_35]) {
    await enter(customer, { lines: [rice(1, price)] });
    for (let part = 0; part < 4; part++) await enter(customer, { ...RETURN, lines: [rice(0.25, price)] });
    expect(await figures()).toEqual([0, 0, 50, 20]);
  }
});

test('a return at a lower price than its sale’s keeps that price', async () => {
  const { enter, rice, customer, figures } = await shop();
  await enter(customer, { lines: [rice(10)], discount: { amount: 10_00 } });
  await enter(customer, { ...RETURN, lines: [rice(10, 60_00)] });
  expect(await figures()).toEqual([90_00, 0, 50, 20]);
});

test('a return’s worth follows its sale’s discount and its other returns', async () => {
  const { book, enter, rice, oil, customer, figures } = await shop();
  const due = async () => (await figures())[0];
  const lines = [rice(10), oil(2)];
  const sale = await enter(customer, { lines, discount: { amount: 10_00 } });
  const first = await enter(customer, { ...RETURN, lines: [oil(2)] });
  await enter(customer, { ...RETURN, lines: [rice(10)] });
  await enter(customer, { lines, discount: { amount: 60_00 } }, sale);
  expect(await due()).toBe(0);

  const deletion = await book.write(deleteRecords, 'ledgerEntries', [first]);
  expect(await due()).toBe(300_00);
  await book.write(restore, deletion);
  expect(await due()).toBe(0);
  await enter(customer, { ...RETURN, lines: [oil(1)] }, first);
  expect(await due()).toBe(120_00);
  await enter(customer, { ...RETURN, lines: [oil(2)] }, first);
  await enter(customer, { lines, discount: null }, sale);
  expect(await due()).toBe(0);
});

test('a cash sale keeps its discount and its number, and changes only with its lines', async () => {
  const { book, sell, rice, box, figures } = await shop();
  const id = await sell([rice(1)]);
  await sell([rice(2), { productId: null, name: 'Bag', quantity: 1000, price: 5_00 }], 5_00, id);
  expect(await book.read(getCashTrade, id)).toMatchObject({
    amount: 140_00,
    discount: 5_00,
    number: 1,
    note: '',
  });
  expect(await figures()).toEqual([0, 140_00, 48, 20]);
  const alone = transactionDraft({ type: 'income', walletId: box, amount: 1 });
  await expect(book.write(saveTransaction, id, alone)).rejects.toThrow('items.changeInCashBox');
  await expect(sell([rice(1)], 70_00)).rejects.toThrow('items.discountTooLarge');
});

test('when a customer turns out to be a supplier, the goods came in, also those of an entry that is brought back', async () => {
  const { book, enter, rice, oil, customer, figures } = await shop();
  await enter(customer, { lines: [rice(10)] });
  const deletion = await book.write(deleteRecords, 'ledgerEntries', [
    await enter(customer, { lines: [oil(1)] }),
  ]);
  await book.write(turnRound, customer, false);
  await book.write(restore, deletion);
  expect((await figures()).slice(2)).toEqual([60, 21]);
});

test.each([
  ['items', ({ rice }) => ({ lines: [rice(10)] })],
  ['a wallet', ({ box }) => ({ kind: 'payment', walletId: box })],
  ['a promised date', () => ({ promisedDate: '2099-01-01' })],
  ['a “Paid now”', () => ({ paidNow: { amount: 1 } })],
  ...['discount', 'return', 'writeOff'].map((mark) => [
    `the mark ${mark}`,
    () => ({ kind: 'payment', mark }),
  ]),
])('payments do not become purchases while an entry, even a deleted one, has %s', async (_what, fields) => {
  const opened = await shop();
  const { book, enter, customer, figures } = opened;
  await enter(customer, { mark: 'opening' });
  expect(await book.read(canSwapKinds, customer)).toBe(true);

  const id = await enter(customer, fields(opened));
  const before = [await figures(), await book.read(getWholeEntry, id)];
  await expect(book.write(turnRound, customer, true)).rejects.toThrow('error.notSaved');
  expect([await figures(), await book.read(getWholeEntry, id)]).toEqual(before);
  await book.write(deleteRecords, 'ledgerEntries', [id]);
  expect(await book.read(canSwapKinds, customer)).toBe(false);
});

test('a product is sold in its own currency, keeps it, and is not deleted from a bill', async () => {
  const { book, add, enter, rice, customer, riceId } = await shop();
  const abroad = await add('customers', customerDraft({ currency: 'EUR' }));
  await expect(enter(abroad, { lines: [rice(1)] })).rejects.toThrow('items.otherCurrency');
  await enter(customer, { lines: [rice(1)] });
  await expect(book.write(saveProduct, riceId, { ...RICE, currency: 'EUR' })).rejects.toThrow(
    'stock.currencyFixed',
  );
  await expect(book.write(deleteRecords, 'products', [riceId])).rejects.toThrow('stock.hasPast');
});

test('a discount’s shares add up to it, however large', () => {
  expect(spread(100, [7, 0, 7, 7])).toEqual([33, 0, 34, 33]);
  expect(spread(99_999_999_998, [99_999_999_998, 1])).toEqual([99_999_999_997, 1]);
});

test('a purchase’s discount is earned only as its goods are sold', async () => {
  const { book, enter, rice, oil, supplier, customer, value } = await shop();
  const profit = async () => profitOf(await book.read(shopProfit, dayPeriod(DAY), 'USD'));
  await enter(supplier, { lines: [rice(100, 60_00), oil(10, 160_00)], discount: { amount: 760_00 } });
  expect([await value(), await profit()]).toEqual([6200_00 + 6840_00, 0]);
  await enter(customer, { lines: [rice(60)] });
  expect(await profit()).toBe(60 * 70_00 - 50 * 60_00 - 10 * 54_00);
  const wanted = { search: 'rice', party: 'supplier', currency: 'USD' };
  expect(await book.read(offerProducts, wanted)).toMatchObject([{ price: 60_00 }]);
});

test('stock that has rested follows a discount that is changed, deleted or brought back', async () => {
  const { book, enter, rice, oil, supplier, box, value } = await shop();
  const forCash = (discount, id?) =>
    book.write(saveCashTrade, id, transactionDraft({ type: 'expense', walletId: box }), {
      lines: [oil(1, 100_00)],
      discount,
    });
  turnTo('2026-03-12');
  const cashId = await forCash(10_00);
  const id = await enter(supplier, { lines: [rice(10, 60_00)], discount: { amount: 50_00 } });
  expect(await value()).toBe(6200_00 + 90_00 + 550_00);
  await forCash(20_00, cashId);
  const { discount } = await book.read(getWholeEntry, id);
  const deletion = await book.write(deleteRecords, 'ledgerEntries', [discount.id]);
  expect(await value()).toBe(6200_00 + 80_00 + 600_00);
  await book.write(restore, deletion);
  expect(await value()).toBe(6200_00 + 80_00 + 550_00);
  expect(await book.read(wrongTotals)).toEqual([]);
});

test('a new cost counts from its day, and a corrected one from the start', async () => {
  const { book, riceId, oilId, value } = await shop();
  await book.write(saveProduct, riceId, { ...RICE, cost: 65_00 });
  await book.write(saveMove, undefined, { productId: riceId, delta: 10_000, reason: '', date: DAY });
  expect([await value(FIRST), await value()]).toEqual([6200_00, 6850_00]);
  await book.write(saveProduct, oilId, { ...OIL, cost: 150_00 }, true);
  expect([await value(FIRST), await value()]).toEqual([6000_00, 6650_00]);
});

test('stock that has rested is worth the same, and follows a later correction', async () => {
  const { book, enter, rice, riceId, customer, supplier, value } = await shop();
  const bought = await enter(supplier, { lines: [rice(10, 62_00)] });
  turnTo('2026-03-11');
  for (let count = 0; count < 70; count++)
    await book.write(saveMove, undefined, { productId: riceId, delta: 1000, reason: '', date: '2026-03-11' });
  const LATER = '2026-04-02';
  turnTo(LATER);
  await book.write(async () => {});
  expect([await value(), await value(LATER)]).toEqual([6820_00, 11_160_00]);
  await enter(supplier, { lines: [rice(10, 63_00)], date: DAY }, bought);
  expect(await value(LATER)).toBe(11_240_00);
  await book.write(saveProduct, riceId, { ...RICE, cost: 50_00 }, true);
  expect(await value(LATER)).toBe(10_740_00);
  await enter(customer, { lines: [rice(127)], date: LATER });
  expect(await value(LATER)).toBe(3389_00);
});

test('a product with no cost is named and not valued, until it is given one', async () => {
  const { book, add, enter, supplier } = await shop();
  const salt = productDraft({ name: 'Salt', quantity: 2000, currency: 'USD' });
  const id = await add('products', salt);
  await enter(supplier, { lines: [{ productId: id, name: 'Salt', quantity: 1000, price: 30_00 }] });
  expect(await book.read(stockValue, DAY)).toEqual([
    { currency: 'USD', value: 6230_00, withoutCost: [{ id, name: 'Salt' }] },
  ]);
  turnTo('2026-04-02');
  await book.write(saveProduct, id, { ...salt, cost: 20_00 });
  expect(await book.read(stockValue, DAY)).toEqual([{ currency: 'USD', value: 6270_00, withoutCost: [] }]);
});

test('the picker offers what was used lately, finds by name or SKU, and prices a purchase at its last cost', async () => {
  const { book, enter, rice, supplier } = await shop();
  const offered = async (search, party = 'customer') =>
    (await book.read(offerProducts, { search, party, currency: 'USD' })).map(
      ({ name, price }) => `${name} ${price / 100}`,
    );
  expect(await offered('')).toEqual(['Oil 180', 'Rice 70']);
  await enter(supplier, { lines: [rice(1, 62_00)] });
  expect(await offered('', 'supplier')).toEqual(['Rice 62', 'Oil 160']);
  expect([await offered(' ÖI'), await offered('r-১'), await offered('%')]).toEqual([
    ['Oil 180'],
    ['Rice 70'],
    [],
  ]);
});
