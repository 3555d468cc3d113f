import { MAX_AMOUNT, PARTIES } from '@ledger/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { wrongTotals } from '#/db/derived';
import { unpaid } from '#/db/derived/unpaidSales';
import { balances } from '#/db/money/totals';
import { addRecord } from '#/db/records';
import { daysBetween, monthPeriod, shiftDay } from '#/lib/time/days';
import { restore } from '#testing/deletions';
import { customerDraft, transactionDraft } from '#testing/drafts';
import { naiveStanding } from '#testing/paperBook';
import { startedBook } from '#testing/sqlite';
import { ageing } from './dues/ageing';
import { pageCustomers } from './customerList';
import { addCustomers, getCustomer } from './customers';
import { ledgerDues } from './dues';
import { saveEntry } from './saveEntry';
import { turnRound } from './turnRound';
import { listEntries, periodStandings } from './statements';

const TODAY = '2026-06-30';
const MAY = monthPeriod('2026-05');
const CURRENCIES = ['BDT', 'BDT', 'BDT', 'USD'];

const entryFields = fc
  .record({
    kind: fc.constantFrom('credit', 'credit', 'payment'),
    mark: fc.constantFrom(null, null, null, 'opening', 'discount', 'return', 'return', 'writeOff'),
    amount: fc.oneof(
      { weight: 20, arbitrary: fc.integer({ min: 1, max: 9 }) },
      { weight: 1, arbitrary: fc.constant(MAX_AMOUNT) },
    ),
    age: fc.constantFrom(-3, 0, 1, 29, 30, 31, 45, 60, 61, 90, 91, 400),
    wait: fc.constantFrom(null, null, 0, 1, 29, 30, 31, 60, 500),
    paid: fc.constantFrom(0, 0, 1, 4, 9),
  })
  .map(({ kind, mark, amount, age, wait, paid }) => ({
    kind,
    mark: kind === 'credit' && mark !== 'opening' ? null : mark,
    amount,
    date: shiftDay(TODAY, -age),
    promisedDate: kind === 'credit' && wait !== null ? shiftDay(TODAY, wait - age) : null,
    description: '',
    saleId: null,
    paidNow: paid ? { amount: paid } : null,
  }));

const step = fc.record({
  action: fc.constantFrom(
    'add',
    'add',
    'add',
    'add',
    'add',
    'edit',
    'move',
    'delete',
    'undo',
    'toggleCustomer',
    'turnRound',
  ),
  who: fc.nat(CURRENCIES.length - 1),
  which: fc.nat(),
  fields: entryFields,
});

const sum = (values) => values.reduce((total, value) => total + value, 0);
const amountOf = (entries, isCounted) => sum(entries.filter(isCounted).map(({ amount }) => amount));
const net = (entries) => sum(entries.map(({ kind, amount }) => (kind === 'credit' ? amount : -amount)));

const naiveTrade = (entries) => ({
  sold: amountOf(entries, ({ kind, mark }) => kind === 'credit' && !mark),
  collected: amountOf(entries, ({ kind, mark }) => kind === 'payment' && !mark),
  discounts: amountOf(entries, ({ mark }) => mark === 'discount'),
  returns: amountOf(entries, ({ mark }) => mark === 'return'),
  writeOffs: amountOf(entries, ({ mark }) => mark === 'writeOff'),
  openingDue: amountOf(entries, ({ kind, mark }) => kind === 'credit' && mark === 'opening'),
  openingAdvance: amountOf(entries, ({ kind, mark }) => kind === 'payment' && mark === 'opening'),
});

const isSale = ({ kind, mark }) => kind === 'credit' && !mark;
const byDate = (a, b) => daysBetween(b.date, a.date);

/** What saving does to the paper book. `entry.sale` is the sale that a payment names. */
function writeOnPaper(entries, entry, person, { paidNow, ...fields }) {
  const live = entries.filter(({ deletion }) => !deletion);
  const earlierSales = live.filter(
    (other) => other !== entry && other.person === person && isSale(other) && other.date <= fields.date,
  );
  const latest = earlierSales.sort(byDate).at(-1);
  Object.assign(entry, fields, { person, sale: fields.mark === 'return' ? latest : undefined });

  const part = live.find(({ sale, mark }) => sale === entry && !mark);
  const paid = isSale(entry) &&
    paidNow && { ...paidNow, kind: 'payment', sale: entry, person, date: entry.date };
  if (paid && part) Object.assign(part, paid);
  else if (paid) entries.push(paid);
  else if (part) entries.splice(entries.indexOf(part), 1);
  for (const back of live.filter(({ sale, mark }) => sale === entry && mark))
    Object.assign(back, { person, sale: isSale(entry) && entry.date <= back.date ? entry : undefined });
}

async function undo(book, entries) {
  const { deletion, person } = entries.find((entry) => entry.deletion) ?? {};
  if (!deletion) return;
  const back = entries.filter((entry) => entry.deletion === deletion);
  const lacksSale = back.some(({ sale }) => sale?.deletion && sale.deletion !== deletion);
  const undoing = book.write(restore, deletion);
  if (person.deletion || lacksSale) return expect(undoing).rejects.toThrow();
  await undoing;
  for (const entry of back) entry.deletion = undefined;
  for (const entry of back) {
    const { sale } = entry;
    if (sale && (!isSale(sale) || sale.person !== person || sale.date > entry.date)) entry.sale = undefined;
  }
}

async function play(book, people, entries, { action, who, which, fields }) {
  const person = people[who];
  const entry = entries[which % entries.length];
  // A "Paid now" has no id here: it is reached through its sale.
  const isOpen = entry?.id && !entry.deletion && !entry.person.deletion;

  if (action === 'toggleCustomer') {
    if (person.deletion) person.deletion = await book.write(restore, person.deletion);
    else if (which % 2) person.deletion = await book.write(deleteRecords, 'customers', [person.id]);
  } else if (action === 'turnRound' && !person.deletion) {
    await book.write(turnRound, person.id, false);
    person.party = PARTIES.find((party) => party !== person.party);
  } else if (action === 'add' && !person.deletion) {
    const added = { id: await book.write(saveEntry, undefined, { ...fields, customerId: person.id }) };
    entries.push(added);
    writeOnPaper(entries, added, person, fields);
  } else if ((action === 'edit' || action === 'move') && isOpen) {
    const to = action === 'move' ? person : entry.person;
    const change = book.write(saveEntry, entry.id, { ...fields, customerId: to.id });
    if (to.deletion || to.currency !== entry.person.currency) return expect(change).rejects.toThrow();
    await change;
    writeOnPaper(entries, entry, to, fields);
  } else if (action === 'delete' && isOpen) {
    const deletion = await book.write(deleteRecords, 'ledgerEntries', [entry.id]);
    for (const other of entries) if (other === entry || other.sale === entry) other.deletion ??= deletion;
  } else if (action === 'undo') await undo(book, entries);
}

async function expectCustomer(book, { id, entries, balance, overdue }) {
  expect(await book.read(getCustomer, id, TODAY)).toMatchObject({
    balance,
    overdue,
    ahead: net(entries.filter(({ date }) => date > TODAY)),
    entryCount: entries.length,
  });

  const running = entries.map((entry, index) => ({ ...entry, balance: net(entries.slice(0, index + 1)) }));
  const inMay = running.filter(({ date }) => date.startsWith('2026-05'));
  const figures = (entry) => [entry.kind, entry.amount, entry.balance];
  expect((await book.read(listEntries, id, MAY)).map(figures)).toEqual(inMay.map(figures));
  expect(await book.read(periodStandings, MAY, { customerId: id })).toMatchObject([
    {
      broughtForward: net(entries.filter(({ date }) => date < MAY.from)),
      trade: naiveTrade(inMay),
      closing: net(entries.filter(({ date }) => date <= MAY.to)),
      count: inMay.length,
    },
  ]);
}

async function expectTotals(book, party, currency, accounts) {
  const entries = accounts.flatMap((account) => account.entries);
  const dues = (await book.read(ledgerDues, TODAY, party)).find((row) => row.currency === currency);
  if (accounts.length === 0) return expect(dues).toBeUndefined();
  expect(dues).toEqual({
    currency,
    customers: accounts.length,
    toCollect: sum(accounts.map(({ balance }) => Math.max(balance, 0))),
    advances: sum(accounts.map(({ balance }) => Math.max(-balance, 0))),
    allTime: naiveTrade(entries),
    month: naiveTrade(entries.filter(({ date }) => date.startsWith('2026-06'))),
    day: naiveTrade(entries.filter(({ date }) => date === TODAY)),
  });
  expect(await book.read(ageing, currency, TODAY, party)).toEqual({
    bands: [0, 1, 2, 3].map((band) => sum(accounts.map(({ bands }) => bands[band]))),
    overdue: sum(accounts.map(({ overdue }) => overdue)),
  });

  const listed = async (query, field) => {
    const { rows } = await book.read(pageCustomers, { today: TODAY, party, currency, ...query }, null);
    return Object.fromEntries(rows.map((row) => [row.id, row[field]]));
  };
  const nonZero = (valueOf) =>
    Object.fromEntries(accounts.filter(valueOf).map((account) => [account.id, valueOf(account)]));
  expect(await listed({ filter: 'overdue' }, 'overdue')).toEqual(nonZero(({ overdue }) => overdue));
  expect(await listed({ sort: 'oldest' }, 'oldestDue')).toEqual(
    Object.fromEntries(accounts.map(({ id, oldestDue }) => [id, oldestDue])),
  );
  const latestDay = (id) => accounts.find((account) => account.id === id).entries.at(-1)?.date ?? '';
  const byActivity = Object.keys(await listed({ sort: 'activity' }, 'id')).map(latestDay);
  expect(byActivity).toEqual([...byActivity].sort().reverse());
  for (const band of [0, 1, 2, 3])
    expect(await listed({ band }, 'inBand')).toEqual(nonZero(({ bands }) => bands[band]));
}

test('after any adds, edits, moves, deletes and undos, every figure equals the paper sum', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 90, size: 'max' }), async (steps) => {
      const book = await startedBook();
      await book.write(
        addRecord,
        'transactions',
        transactionDraft({ type: 'income', amount: 77, currency: 'BDT' }),
      );
      const ids = await book.write(
        addCustomers,
        CURRENCIES.map((currency) => customerDraft({ currency })),
      );
      const people = ids.map((id, index) => ({
        id,
        party: 'customer',
        currency: CURRENCIES[index],
        deletion: undefined,
      }));
      const written = [];
      for (const next of steps) await play(book, people, written, next);

      const accounts = people
        .filter(({ deletion }) => !deletion)
        .map((person) => {
          const entries = written.filter((entry) => entry.person === person && !entry.deletion).sort(byDate);
          return { ...person, entries, ...naiveStanding(entries, TODAY) };
        });
      for (const account of accounts) await expectCustomer(book, account);
      for (const party of PARTIES)
        for (const currency of ['BDT', 'USD']) {
          const theirs = accounts.filter(
            (account) => account.party === party && account.currency === currency,
          );
          await expectTotals(book, party, currency, theirs);
        }
      expect(await book.read(wrongTotals)).toEqual([]);
      expect(await book.read(balances)).toEqual([{ currency: 'BDT', balance: 77 }]);
    }),
    { seed: 4, numRuns: 40 },
  );
}, 60_000);

test('entries made day after day leave the same sales unpaid as the paper does', async () => {
  const days = fc.array(fc.record({ fields: entryFields, later: fc.constantFrom(0, 0, 0, 1, 5) }), {
    maxLength: 70,
    size: 'max',
  });
  await fc.assert(
    fc.asyncProperty(days, fc.constantFrom(1, 1, 4), async (steps, saleSize) => {
      const book = await startedBook();
      const [id] = await book.write(addCustomers, [customerDraft()]);
      const [person, entries] = [{ id }, []];
      let date = shiftDay(TODAY, -sum(steps.map(({ later }) => later)));
      for (const { fields, later } of steps) {
        date = shiftDay(date, later);
        const promisedDate =
          fields.promisedDate && shiftDay(date, daysBetween(fields.date, fields.promisedDate));
        const amount = Math.min(fields.amount, 30) * (fields.kind === 'credit' ? saleSize : 2);
        await play(book, [person], entries, {
          action: 'add',
          who: 0,
          fields: { ...fields, amount, date, promisedDate },
        });
        expect(await book.read(unpaid.isRight)).toBe(true);
      }
      const { bands, overdue } = naiveStanding(entries, TODAY);
      expect(await book.read(ageing, 'USD', TODAY)).toEqual({ bands, overdue });
    }),
    { seed: 4, numRuns: 30 },
  );
}, 60_000);
