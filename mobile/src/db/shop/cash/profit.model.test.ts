import { FIRST_WALLET_ID } from '@ledger/shared';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { wrongTotals } from '#/db/derived';
import { shopCategory } from '#/db/money/categories';
import { addOpening, balanceOn } from '#/db/money/save';
import { balances } from '#/db/money/totals';
import { saveTransfer } from '#/db/money/transfers';
import { addRecord } from '#/db/records';
import { ageing } from '#/db/shop/dues/ageing';
import { saveCashTrade } from '#/db/shop/lines/forCash';
import { saveEntry } from '#/db/shop/saveEntry';
import { periodStandings } from '#/db/shop/statements';
import { getProduct } from '#/db/stock/products';
import { stockValue } from '#/db/stock/value';
import { Refusal } from '#/lib/refusal';
import { stillAgrees } from '#/lib/shop/cash';
import { profitOf } from '#/lib/shop/profit';
import { dayPeriod, daysBetween, shiftDay } from '#/lib/time/days';
import { restore } from '#testing/deletions';
import { customerDraft, entryDraft, transactionDraft, walletDraft } from '#testing/drafts';
import { naiveNets, naiveStanding } from '#testing/paperBook';
import { productDraft } from '#testing/plans';
import { startedBook } from '#testing/sqlite';
import { closeDay, pageClosings } from './closings';
import { addCashMove } from './moves';
import { shopProfit } from './profit';

const TODAY = '2026-06-30';
const CURRENCIES = ['USD', 'EUR'];
const PEOPLE = [
  ['customer', 'USD'],
  ['customer', 'USD'],
  ['supplier', 'USD'],
  ['supplier', 'USD'],
  ['customer', 'EUR'],
];
/** Of each product's starting quantity. Every purchase has a cost of its own. */
const COSTS = [7, 30];
const STARTING_UNITS = 12;

const day = fc.constantFrom(0, 1, 2, 31, 65, 100).map((age) => shiftDay(TODAY, -age));
const step = fc.record({
  action: fc.constantFrom(
    ...[
      'trade',
      'trade',
      'trade',
      'payment',
      'payment',
      'giveBack',
      'giveBack',
      'cashTrade',
      'cashMove',
      'cashMove',
    ],
    ...['transfer', 'opening', 'close', 'edit', 'edit', 'remove', 'undo', 'undo'],
  ),
  which: fc.nat(999),
  who: fc.nat(PEOPLE.length - 1),
  wallet: fc.nat(1),
  currency: fc.constantFrom('USD', 'USD', 'EUR'),
  date: day,
  amount: fc.integer({ min: 1, max: 500 }),
  units: fc.array(fc.nat(4), { minLength: 2, maxLength: 2 }),
  dearer: fc.nat(9),
  discount: fc.constantFrom(0, 0, 3),
  paid: fc.constantFrom(0, 5, 200),
  outside: fc.constantFrom(false, false, true),
  mark: fc.constantFrom(null, null, null, 'discount', 'writeOff', 'opening'),
  kind: fc.constantFrom('sale', 'income', 'gave', 'expense', 'goods', 'took'),
});

const sum = (rows, valueOf) => rows.reduce((total, row) => total + valueOf(row), 0);
const towardsShop = ({ party }) => (party === 'customer' ? 1 : -1);
const COMES_IN = { sale: 1, income: 1, gave: 1, expense: -1, goods: -1, took: -1 };

/**
 * On paper a thing is a list of effects on one day. Each has a `currency`, and any of: `cash` in a `wallet`, `units`
 * of a `product` (with their `cost`, if bought), money `earned`, money that was `brought` in or out without being earned, and the owner's `own`.
 * A thing of a `person` also has that person's `entries`.
 */
async function openShop() {
  vi.setSystemTime(new Date('2026-01-01T12:00'));
  const book = await startedBook();
  const add = (kind, draft) => book.write(addRecord, kind, draft);
  const shop = { book, things: [], turns: 0, closings: new Map(), wallets: [], people: [], products: [] };
  for (const kind of ['cash', 'mobile'])
    shop.wallets.push(await add('wallets', walletDraft({ kind, scope: 'business' })));
  for (const [party, currency] of PEOPLE)
    shop.people.push({ party, currency, id: await add('customers', customerDraft({ party, currency })) });
  for (const cost of COSTS)
    shop.products.push(await add('products', productDraft({ cost, quantity: STARTING_UNITS * 1000 })));
  vi.setSystemTime(new Date(`${TODAY}T12:00`));
  return shop;
}

const live = ({ things }) => things.filter(({ deletion }) => !deletion);
const effectsIn = (shop, currency, { from = '', to = TODAY }) =>
  live(shop)
    .filter(({ date }) => from <= date && date <= to)
    .flatMap(({ effects }) => effects.filter((effect) => effect.currency === currency));
const cashOn = (shop, { walletId, currency, date }) =>
  sum(effectsIn(shop, currency, { to: date }), ({ wallet, cash }) => (wallet === walletId ? cash : 0));

/** A queue of what came in, from whose front all that went out is taken. A return comes in at the latest cost. */
function stockOn(shop, currency, day) {
  const moves = live(shop)
    .filter(({ date }) => date <= day)
    .flatMap(({ date, effects, turns, discount = 0 }) => {
      const lines = effects.filter(({ units }) => units);
      const nets = naiveNets(
        lines.map(({ units, cost }) => units * cost),
        discount,
      );
      return lines.map((move, line) => ({ ...move, date, turn: turns[line], net: nets[line] }));
    })
    .sort((a, b) => a.date.localeCompare(b.date) || a.turn - b.turn);
  return sum(currency === 'USD' ? [...COSTS.keys()] : [], (product) => {
    const its = moves.filter((move) => move.product === product);
    const arrivals = its.filter(({ units }) => units > 0);
    const start = { units: STARTING_UNITS, cost: COSTS[product], net: Number };
    const latest = (by) => arrivals.findLast(({ cost, date }) => cost && date <= by) ?? start;
    let out = sum(its, ({ units }) => Math.max(-units, 0));
    return sum([start, ...arrivals], (lot) => {
      const taken = Math.min(out, lot.units);
      out -= taken;
      const { cost, net } = lot.cost ? lot : latest(lot.date);
      return net((lot.units - taken) * cost);
    });
  });
}

/** After each step: a new line takes the next turn among those of its day, and returns stop at what was charged. */
function settle(shop) {
  for (const thing of live(shop)) {
    const lines = thing.effects.filter(({ units }) => units);
    thing.turns = lines.map((_move, line) => thing.turns?.[line] ?? shop.turns++);
    let left = thing.charged;
    for (const back of live(shop).filter(({ sale }) => sale === thing)) {
      const credit = Math.min(back.total, left);
      back.entries[0].amount = credit;
      back.effects[0].earned = -towardsShop(back.person) * credit;
      left -= credit;
    }
  }
}

/** `outwards` is 1 for goods that leave the shop. Products are priced in dollars. */
function itemsOf(shop, { units, amount, dearer }, currency, outwards) {
  const lines = units.flatMap((count, product) =>
    count && currency === 'USD'
      ? {
          productId: shop.products[product],
          name: `P${product}`,
          quantity: count * 1000,
          price: COSTS[product] + (outwards > 0 ? 5 : 0) + dearer,
          product,
        }
      : [],
  );
  return {
    lines: lines.map(({ product: _product, ...line }) => line),
    total: lines.length ? sum(lines, ({ quantity, price }) => (quantity / 1000) * price) : amount + 3,
    moves: lines.map(({ product, quantity, price }) => ({
      currency,
      product,
      cost: outwards < 0 ? price : undefined,
      units: (-outwards * quantity) / 1000,
    })),
  };
}

function moneyOf(shop, { wallet, outside }, person, amount) {
  const [walletId, change] = [outside ? null : shop.wallets[wallet], towardsShop(person) * amount];
  const { currency } = person;
  return {
    walletId,
    effect: walletId ? { currency, wallet: walletId, cash: change } : { currency, brought: -change },
  };
}

/** Each saves a new thing or, given one, changes it, and returns what it now is on paper. */
const SAVES = {
  async trade(shop, next, old) {
    const picked = shop.people[next.who];
    const fits = !old || (picked.party === old.person.party && picked.currency === old.person.currency);
    const person = fits ? picked : old.person;
    const returns = shop.things.filter((thing) => old && thing.sale === old);
    const { date, units, dearer } = returns.length ? old : next;
    const { discount, paid } = next;
    const { lines, total, moves } = itemsOf(
      shop,
      { ...next, units, dearer },
      person.currency,
      towardsShop(person),
    );
    const { walletId, effect } = moneyOf(shop, next, person, paid);
    const id = await shop.book.write(saveEntry, old?.id, {
      ...entryDraft(person.id, { date, amount: total }),
      lines,
      discount: discount ? { amount: discount } : null,
      paidNow: paid ? { amount: paid, walletId } : null,
    });
    for (const back of returns) if (!back.deletion) back.person = person;
    const earned = { currency: person.currency, earned: towardsShop(person) * (total - discount) };
    const credit = { kind: 'credit', amount: total, date };
    const entries = [credit, { kind: 'payment', amount: discount + paid, date, sale: credit }];
    const terms = { units, dearer, discount, charged: lines.length ? total - discount : Infinity };
    return {
      id,
      table: 'ledgerEntries',
      person,
      date,
      ...terms,
      entries,
      effects: [earned, effect, ...moves],
    };
  },
  async payment(shop, next, old) {
    const person = old?.person ?? shop.people[next.who];
    const { date, amount, mark } = next;
    const { walletId, effect } = moneyOf(shop, next, person, amount);
    const draft = entryDraft(person.id, { kind: 'payment', date, amount, mark, walletId });
    const id = await shop.book.write(saveEntry, old?.id, draft);
    const lost = {
      currency: person.currency,
      [mark === 'opening' ? 'brought' : 'earned']: -towardsShop(person) * amount,
    };
    return {
      id,
      table: 'ledgerEntries',
      person,
      date,
      entries: [{ kind: 'payment', amount, date }],
      effects: [mark ? lost : effect],
    };
  },
  async giveBack(shop, next, old) {
    const sales = live(shop).filter(({ action, date }) => action === 'trade' && date <= next.date);
    const sale = !old && sales[next.which % sales.length];
    if (!sale) return null;
    const { person } = sale;
    const units = sale.units.map((count) => Math.min(count, 1));
    const { lines, total, moves } = itemsOf(
      shop,
      { ...sale, units, amount: 1 },
      person.currency,
      towardsShop(person),
    );
    const fields = { kind: 'payment', mark: 'return', saleId: sale.id, date: next.date, amount: total };
    const id = await shop.book.write(saveEntry, undefined, { ...entryDraft(person.id, fields), lines });
    const effects = [
      { currency: person.currency, earned: -towardsShop(person) * total },
      ...moves.map((move) => ({ ...move, units: -move.units })),
    ];
    return { id, table: 'ledgerEntries', person, sale, total, date: next.date, entries: [fields], effects };
  },
  async cashTrade(shop, next, old) {
    const { date, currency, kind } = next;
    const [sign, walletId] = [COMES_IN[kind], shop.wallets[next.wallet]];
    const { lines, total, moves } = itemsOf(shop, next, currency, sign);
    const categoryId = await shop.book.write(shopCategory, sign > 0 ? 'sales' : 'supplies');
    const input = transactionDraft({
      type: sign > 0 ? 'income' : 'expense',
      amount: total,
      walletId,
      currency,
      date,
      categoryId,
    });
    const id = await shop.book.write(saveCashTrade, old?.id, input, { lines, discount: null });
    return {
      id,
      table: 'transactions',
      date,
      effects: [{ currency, wallet: walletId, cash: sign * total, earned: sign * total }, ...moves],
    };
  },
  async cashMove(shop, { kind, wallet, amount, currency, date }, old) {
    if (old) return null;
    const id = await shop.book.write(addCashMove, {
      kind,
      walletId: shop.wallets[wallet],
      amount,
      currency,
      date,
    });
    const cash = COMES_IN[kind] * amount;
    const source = ['took', 'gave'].includes(kind) ? { brought: cash, own: -cash } : { earned: cash };
    return {
      id,
      table: 'transactions',
      date,
      effects: [{ currency, wallet: shop.wallets[wallet], cash, ...source }],
    };
  },
  async transfer(shop, { wallet, amount, currency, date, discount: fee }, old) {
    const from = { walletId: shop.wallets[wallet], amount, currency: 'USD' };
    const to = {
      walletId: shop.wallets[1 - wallet],
      amount: currency === 'USD' ? amount : amount + 9,
      currency,
    };
    const id = await shop.book.write(saveTransfer, old?.id, { from, to, fee: fee || null, date, note: '' });
    const effects = [
      { currency: 'USD', wallet: from.walletId, cash: -amount - fee, earned: -fee, brought: -amount },
      { currency, wallet: to.walletId, cash: to.amount, brought: to.amount },
    ];
    return { id, table: 'transactions', date, effects };
  },
  async opening(shop, { wallet, amount, currency, date }, old) {
    if (old) return null;
    const id = await shop.book.write(addOpening, {
      walletId: shop.wallets[wallet],
      currency,
      date,
      balance: amount,
    });
    return {
      id,
      table: 'transactions',
      date,
      effects: [{ currency, wallet: shop.wallets[wallet], cash: amount, brought: amount }],
    };
  },
};

async function close(shop, { wallet, currency, date, amount: counted }) {
  const day = { walletId: shop.wallets[wallet], currency, date };
  await shop.book.write(closeDay, { ...day, counted });
  const key = Object.values(day).join();
  const closing = shop.closings.get(key) ?? { ...day };
  if (!shop.closings.has(key)) shop.things.push(closing);
  shop.closings.set(key, Object.assign(closing, { counted, effects: [] }));
  const cash = counted - cashOn(shop, day);
  closing.effects = [{ currency, wallet: day.walletId, cash, earned: cash }];
  return true;
}

/** Returns whether anything was done. */
async function play(shop, next) {
  const { book, things } = shop;
  const pick = (among) => among[next.which % among.length];
  const stored = pick(live(shop).filter(({ id }) => id));
  if (next.action === 'close') return close(shop, next);
  if (next.action === 'edit') {
    const changed = stored && (await SAVES[stored.action](shop, next, stored));
    return changed && Object.assign(stored, changed);
  }
  if (next.action === 'remove') {
    const deletion = stored && (await book.write(deleteRecords, stored.table, [stored.id]));
    for (const thing of live(shop))
      if (stored && (thing === stored || thing.sale === stored)) thing.deletion = deletion;
    return deletion;
  }
  if (next.action === 'undo') {
    const { deletion } = pick(things.filter((thing) => thing.deletion)) ?? {};
    if (deletion) await book.write(restore, deletion);
    for (const thing of things.filter((one) => deletion && one.deletion === deletion)) {
      thing.deletion = undefined;
      if (thing.sale?.person !== thing.person) thing.sale = undefined;
    }
    return deletion;
  }
  const added = await SAVES[next.action](shop, next);
  return added && things.push({ ...added, action: next.action });
}

/** Wallets, plus what customers owe, less what suppliers are owed, plus stock: as the book reads them. */
async function worthOn({ book, wallets }, currency, date) {
  let worth = (await book.read(stockValue, date)).find((stock) => stock.currency === currency)?.value ?? 0;
  for (const walletId of wallets) worth += await book.read(balanceOn, { walletId, currency, date });
  for (const party of ['customer', 'supplier']) {
    const standings = await book.read(periodStandings, dayPeriod(date), { party, currency });
    worth += towardsShop({ party }) * sum(standings, ({ closing }) => closing);
  }
  return worth;
}

function standingsOf(shop, party, currency, by) {
  return shop.people
    .filter((person) => person.party === party && person.currency === currency)
    .map((person) => {
      const theirs = live(shop).filter((thing) => thing.person === person && thing.date <= by);
      const entries = theirs.flatMap(({ entries, sale }) =>
        entries.map((entry) => (sale ? { ...entry, sale: sale.entries[0] } : entry)),
      );
      return naiveStanding(
        entries.sort((a, b) => daysBetween(b.date, a.date)),
        TODAY,
      );
    });
}

async function expectPeriod(shop, currency, period) {
  const read = await shop.book.read(shopProfit, period, currency);
  const during = effectsIn(shop, currency, period);
  const change =
    (await worthOn(shop, currency, period.to)) - (await worthOn(shop, currency, shiftDay(period.from, -1)));
  expect(change).toBe(profitOf(read) + sum(during, ({ brought = 0 }) => brought));
  const [stockAtStart, stockAtEnd] = [shiftDay(period.from, -1), period.to].map((day) =>
    stockOn(shop, currency, day),
  );
  expect(read).toMatchObject({ stockAtStart, stockAtEnd });
  expect(profitOf(read)).toBe(sum(during, ({ earned = 0 }) => earned) + stockAtEnd - stockAtStart);

  const owed = (party) =>
    sum(standingsOf(shop, party, currency, period.to), ({ balance }) => Math.max(balance, 0));
  expect(read).toMatchObject({
    cash: sum(shop.wallets, (walletId) => cashOn(shop, { walletId, currency, date: period.to })),
    willGet: owed('customer'),
    willGive: owed('supplier'),
  });
}

async function expectToday(shop, currency) {
  const { book } = shop;
  const all = effectsIn(shop, currency, {});
  for (const walletId of shop.wallets) {
    const held = { walletId, currency, date: TODAY };
    expect(await book.read(balanceOn, held)).toBe(cashOn(shop, held));
    for (const closed of (await book.read(pageClosings, walletId, null)).rows)
      expect(stillAgrees(closed)).toBe(closed.counted === cashOn(shop, { ...closed, walletId }));
  }
  for (const party of ['customer', 'supplier']) {
    const standings = standingsOf(shop, party, currency, TODAY);
    expect(await book.read(ageing, currency, TODAY, party)).toEqual({
      bands: [0, 1, 2, 3].map((band) => sum(standings, ({ bands }) => bands[band])),
      overdue: sum(standings, ({ overdue }) => overdue),
    });
  }
  const personal = (await book.read(balances)).find((held) => held.currency === currency)?.balance ?? 0;
  expect([
    personal,
    await book.read(balanceOn, { walletId: FIRST_WALLET_ID, currency, date: TODAY }),
  ]).toEqual(Array(2).fill(sum(all, ({ own = 0 }) => own)));
}

beforeAll(() => void vi.useFakeTimers({ toFake: ['Date'] }));
afterAll(() => void vi.useRealTimers());

test('whatever a shop does, its worth changes by its profit and by what was brought in or taken out', async () => {
  const done = new Map();
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 70, size: 'max' }),
      fc.array(fc.tuple(day, day), { minLength: 3, maxLength: 3 }),
      async (steps, periods) => {
        const shop = await openShop();
        for (const next of steps) {
          // A refusal, such as too little stock, must leave the book as the paper is.
          const did = await play(shop, next).catch((error) =>
            error instanceof Refusal ? null : Promise.reject(error),
          );
          settle(shop);
          if (did) done.set(next.action, (done.get(next.action) ?? 0) + 1);
        }
        for (const currency of CURRENCIES) {
          for (const [from, to] of periods.map((ends) => ends.toSorted()))
            await expectPeriod(shop, currency, { from, to });
          await expectToday(shop, currency);
        }
        for (const [index, id] of shop.products.entries()) {
          const moved = sum(effectsIn(shop, 'USD', {}), ({ product, units }) =>
            product === index ? units : 0,
          );
          expect((await shop.book.read(getProduct, id)).inStock).toBe((STARTING_UNITS + moved) * 1000);
        }
        expect(await shop.book.read(wrongTotals)).toEqual([]);
      },
    ),
    { seed: 17, numRuns: 30, endOnFailure: true },
  );
  expect([...done.values()].filter((count) => count >= 20)).toHaveLength(11);
}, 120_000);
