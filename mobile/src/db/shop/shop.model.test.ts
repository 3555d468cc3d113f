import { MAX_AMOUNT } from '@ledger/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { wrongTotals } from '#/db/derived';
import { balances } from '#/db/money/totals';
import { addRecord } from '#/db/records';
import { daysBetween, monthPeriod, shiftDay } from '#/lib/time/days';
import { restore } from '#testing/deletions';
import { customerDraft, transactionDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { ageing } from './ageing';
import { pageCustomers } from './customerList';
import { addCustomers, getCustomer } from './customers';
import { ledgerDues } from './dues';
import { addEntries, changeEntry } from './entries';
import { listEntries, periodStandings } from './statements';

const TODAY = '2026-06-30';
const MAY = monthPeriod('2026-05');
const CURRENCIES = ['BDT', 'BDT', 'BDT', 'USD'];

const entryFields = fc
  .record({
    kind: fc.constantFrom('credit', 'credit', 'payment'),
    mark: fc.constantFrom(null, null, null, 'opening', 'discount', 'writeOff'),
    amount: fc.oneof(
      { weight: 20, arbitrary: fc.integer({ min: 1, max: 9 }) },
      { weight: 1, arbitrary: fc.constant(MAX_AMOUNT) },
    ),
    age: fc.constantFrom(-3, 0, 1, 29, 30, 31, 45, 60, 61, 90, 91, 400),
    wait: fc.constantFrom(null, null, 0, 1, 29, 30, 31, 60, 500),
  })
  .map(({ kind, mark, amount, age, wait }) => ({
    kind,
    mark: kind === 'credit' && mark !== 'opening' ? null : mark,
    amount,
    date: shiftDay(TODAY, -age),
    promisedDate: kind === 'credit' && wait !== null ? shiftDay(TODAY, wait - age) : null,
    description: '',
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
  reduced: amountOf(entries, ({ mark }) => mark && mark !== 'opening'),
  openingDue: amountOf(entries, ({ kind, mark }) => kind === 'credit' && mark === 'opening'),
  openingAdvance: amountOf(entries, ({ kind, mark }) => kind === 'payment' && mark === 'opening'),
});

/** Spends all payments on the credits, oldest first, as one would on paper. */
function naiveStanding(entries) {
  let paid = amountOf(entries, ({ kind }) => kind === 'payment');
  const unpaid = [];
  for (const credit of entries.filter(({ kind }) => kind === 'credit')) {
    const cleared = Math.min(paid, credit.amount);
    paid -= cleared;
    const age = daysBetween(credit.date, TODAY);
    if (cleared < credit.amount) unpaid.push({ ...credit, age, amount: credit.amount - cleared });
  }
  const bandOf = (age) => [30, 60, 90, Infinity].findIndex((end) => age <= end);
  return {
    balance: net(entries),
    overdue: amountOf(unpaid, ({ promisedDate, age }) => (promisedDate ? promisedDate < TODAY : age > 30)),
    bands: [0, 1, 2, 3].map((band) => amountOf(unpaid, ({ age }) => bandOf(age) === band)),
    oldestDue: unpaid[0]?.date ?? null,
  };
}

async function play(book, people, entries, { action, who, which, fields }) {
  const person = people[who];
  const entry = entries[which % entries.length];
  const isOpen = entry && !entry.deletion && !entry.person.deletion;

  if (action === 'toggleCustomer') {
    if (person.deletion) person.deletion = await book.write(restore, person.deletion);
    else if (which % 2) person.deletion = await book.write(deleteRecords, 'customers', [person.id]);
  } else if (action === 'add' && !person.deletion) {
    const [id] = await book.write(addEntries, [{ ...fields, customerId: person.id }]);
    entries.push({ id, person, ...fields });
  } else if ((action === 'edit' || action === 'move') && isOpen) {
    const to = action === 'move' ? person : entry.person;
    const change = book.write(changeEntry, entry.id, { ...fields, customerId: to.id });
    if (to.deletion || to.currency !== entry.person.currency) return expect(change).rejects.toThrow();
    await change;
    Object.assign(entry, fields, { person: to });
  } else if (action === 'delete' && isOpen) {
    entry.deletion = await book.write(deleteRecords, 'ledgerEntries', [entry.id]);
  } else if (action === 'undo') {
    const deleted = entries.find(({ deletion }) => deletion);
    if (!deleted) return;
    const undo = book.write(restore, deleted.deletion);
    if (deleted.person.deletion) return expect(undo).rejects.toThrow();
    deleted.deletion = await undo;
  }
}

async function expectCustomer(book, { id, entries, balance, overdue }) {
  expect(await book.read(getCustomer, id, TODAY)).toMatchObject({
    balance,
    overdue,
    entryCount: entries.length,
  });

  const running = entries.map((entry, index) => ({ ...entry, balance: net(entries.slice(0, index + 1)) }));
  const inMay = running.filter(({ date }) => date.startsWith('2026-05'));
  const idAndBalance = (entry) => [entry.id, entry.balance];
  expect((await book.read(listEntries, id, MAY)).map(idAndBalance)).toEqual(inMay.map(idAndBalance));
  expect(await book.read(periodStandings, MAY, { customerId: id })).toMatchObject([
    {
      broughtForward: net(entries.filter(({ date }) => date < MAY.from)),
      trade: naiveTrade(inMay),
      closing: net(entries.filter(({ date }) => date <= MAY.to)),
      count: inMay.length,
    },
  ]);
}

async function expectCurrency(book, currency, accounts) {
  const entries = accounts.flatMap((account) => account.entries);
  const dues = (await book.read(ledgerDues, TODAY)).find((row) => row.currency === currency);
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
  expect(await book.read(ageing, currency, TODAY)).toEqual({
    bands: [0, 1, 2, 3].map((band) => sum(accounts.map(({ bands }) => bands[band]))),
    overdue: sum(accounts.map(({ overdue }) => overdue)),
  });

  const listed = async (query, field) => {
    const { rows } = await book.read(pageCustomers, { today: TODAY, currency, ...query }, null);
    return Object.fromEntries(rows.map((row) => [row.id, row[field]]));
  };
  const nonZero = (valueOf) =>
    Object.fromEntries(accounts.filter(valueOf).map((account) => [account.id, valueOf(account)]));
  expect(await listed({ filter: 'overdue' }, 'overdue')).toEqual(nonZero(({ overdue }) => overdue));
  expect(await listed({ filter: 'owing', sort: 'oldest' }, 'oldestDue')).toEqual(
    nonZero(({ oldestDue }) => oldestDue),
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
      const people = ids.map((id, index) => ({ id, currency: CURRENCIES[index], deletion: undefined }));
      const written = [];
      for (const next of steps) await play(book, people, written, next);

      const accounts = people
        .filter(({ deletion }) => !deletion)
        .map((person) => {
          const entries = written
            .filter((entry) => entry.person === person && !entry.deletion)
            .sort((a, b) => daysBetween(b.date, a.date));
          return { ...person, entries, ...naiveStanding(entries) };
        });
      for (const account of accounts) await expectCustomer(book, account);
      for (const currency of ['BDT', 'USD'])
        await expectCurrency(
          book,
          currency,
          accounts.filter((account) => account.currency === currency),
        );
      expect(await book.read(wrongTotals)).toEqual([]);
      expect(await book.read(balances)).toEqual([{ currency: 'BDT', balance: 77 }]);
    }),
    { seed: 4, numRuns: 40 },
  );
}, 60_000);
