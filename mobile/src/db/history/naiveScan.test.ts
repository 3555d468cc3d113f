import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listCategories } from '#/db/money/categories';
import { addRecord, changeRecord, setDeleted } from '#/db/records';
import { KINDS, kindsOf } from '#/lib/history/kinds';
import { fold } from '#/lib/text/fold';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { listByDay, periodBalances } from './browse';
import { findRows } from './rows';
import { totalsBy } from './totals';

const day = fc.constantFrom(
  '2025-03-01',
  '2026-02-28',
  '2026-03-01',
  '2026-03-12',
  '2026-03-31',
  '2026-04-30',
);
const amount = fc.constantFrom(1, 30_50, 500_00, 500_01, 99_999_999_999);
const side = fc.constantFrom('plus', 'minus');
const currency = fc.constantFrom('BDT', 'USD');
const ordered = (value, low, high) =>
  fc.tuple(value, value).map(([a, b]) => (a <= b ? { [low]: a, [high]: b } : { [low]: b, [high]: a }));
const [period, range] = [ordered(day, 'from', 'to'), ordered(amount, 'min', 'max')];
const maybe = (value) => fc.option(value, { nil: undefined, freq: 2 });
const seldom = (value) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, value);
const kinds = fc.subarray(Object.keys(KINDS), { minLength: 1 });
const groups = fc.subarray([0, 1, 2], { minLength: 1 });

const text = fc.constantFrom('', 'Shop RENT', 'Café 50%', 'চাল', 'চুল a_b', ' "a",\\  rent\ncafe');

const records = fc.array(
  fc.record({
    date: day,
    amount,
    side,
    currency,
    group: fc.nat(2),
    text,
    firstText: text,
    mark: fc.constantFrom(null, null, 'opening', 'discount', 'writeOff'),
    inProject: fc.boolean(),
    gone: fc.constantFrom(false, false, false, true),
  }),
  { minLength: 70, maxLength: 120 },
);
const dates = fc.oneof(period, fc.constantFrom({ month: 3 }, { month: 3, date: 1 }, { weekday: 0 }));
const word = fc.record({
  text: fc.constantFrom('rent', 'cafe', '%', '_', 'চাল', 'e', 'name 1', 'p r', '",\\', 'absent'),
  groups: seldom(groups),
  kinds: seldom(kinds),
});
const term = fc.oneof(
  fc.record({ words: fc.array(word, { minLength: 1, maxLength: 2 }) }),
  fc.record({ dates, amount: seldom(range) }),
  fc.record({ amount: range }),
);
const filters = fc.record({
  period: maybe(period),
  kinds: seldom(kinds),
  groups: seldom(groups),
  currency: seldom(currency),
  amount: seldom(range),
  inProject: seldom(fc.constant(true)),
  terms: maybe(fc.array(term, { maxLength: 2 })),
});

const inBook = (name, kinds = []) => kindsOf(name).filter((kind) => kinds.includes(kind));

/** Stores the same records in both books. A group is a category (0 is none), or one customer per currency. */
async function store(rows) {
  const book = await startedBook();
  const add = (kind, draft) => book.write(addRecord, kind, draft);
  const categories = ['', ...(await book.read(listCategories)).map(({ id }) => id)];
  const projectId = await add('projects', { name: 'A', client: null, status: 'active', currency: 'USD' });
  const customers = [];
  for (const group of [0, 1, 2]) {
    const named = (currency) => add('customers', customerDraft({ name: `Name ${group}`, currency }));
    customers.push({ BDT: await named('BDT'), USD: await named('USD') });
  }

  const live = { personal: [], business: [] };
  for (const row of rows) {
    const { date, amount, currency, firstText, text, group } = row;
    const [categoryId, customerId] = [categories[group], customers[group][currency]];
    const opening = row.mark === 'opening';
    const mark = opening || row.side === 'minus' ? row.mark : null;
    const type = row.side === 'plus' ? 'income' : 'expense';
    const kind = row.side === 'plus' ? 'credit' : 'payment';
    const fields = { date, amount, currency, type, opening, note: firstText, categoryId: categoryId || null };
    const id = await add(
      'transactions',
      transactionDraft({ ...fields, projectId: row.inProject ? projectId : null }),
    );
    const entryId = await add(
      'ledgerEntries',
      entryDraft(customerId, { date, amount, kind, mark, description: firstText }),
    );
    await book.write(changeRecord, 'transactions', id, { note: text });
    await book.write(changeRecord, 'ledgerEntries', entryId, { description: text });
    if (row.gone) {
      await book.write(setDeleted, 'transactions', [id], true);
      await book.write(setDeleted, 'ledgerEntries', [entryId], true);
      continue;
    }
    live.personal.push({
      ...row,
      id,
      groupId: categoryId,
      mark: opening ? 'opening' : null,
      kind: opening ? 'opening' : type,
    });
    const [plain, carried] = kind === 'credit' ? ['sale', 'openingDue'] : ['payment', 'openingAdvance'];
    live.business.push({
      ...row,
      kind: opening ? carried : (mark ?? plain),
      id: entryId,
      groupId: customerId,
      mark,
      name: `name ${group}`,
    });
  }

  const categoryIds = (chosen) => chosen?.map((group) => categories[group]);
  const filterFor = (name, { groups, inProject, terms, kinds, ...filter }) => ({
    ...filter,
    kinds: inBook(name, kinds),
    groupIds:
      name === 'personal' ? categoryIds(groups) : groups?.flatMap((group) => Object.values(customers[group])),
    projectId: name === 'personal' && inProject ? projectId : undefined,
    terms: terms?.map(({ words, ...reading }) => ({
      ...reading,
      words: words?.map((word) => ({
        ...word,
        categoryIds: categoryIds(word.groups),
        kinds: inBook(name, word.kinds),
      })),
    })),
  });
  return { book, live, filterFor };
}

function passes(row, filter) {
  const inRange = (range) => !range || (row.amount >= range.min && row.amount <= range.max);
  const [, month, date] = row.date.split('-').map(Number);
  const on = (dates) =>
    !dates ||
    (dates.from
      ? row.date >= dates.from && row.date <= dates.to
      : dates.month
        ? month === dates.month && date === (dates.date ?? date)
        : new Date(row.date).getUTCDay() === dates.weekday);
  const has = (word) =>
    fold(row.text).includes(word.text) ||
    (row.name ? row.name.includes(word.text) : word.groups?.includes(row.group) && !row.mark) ||
    word.kinds?.includes(row.kind);
  const kinds = inBook(row.name ? 'business' : 'personal', filter.kinds);
  return (
    on(filter.period) &&
    inRange(filter.amount) &&
    (kinds.length === 0 || kinds.includes(row.kind)) &&
    row.currency === (filter.currency ?? row.currency) &&
    (filter.groups?.includes(row.group) ?? true) &&
    (!filter.inProject || row.name || row.inProject) &&
    (filter.terms ?? []).every(
      ({ words = [], dates, amount }) => words.every(has) && on(dates) && inRange(amount),
    )
  );
}

const signed = (row) => (row.side === 'plus' ? row.amount : -row.amount);
const KEYS = {
  all: () => '',
  day: (row) => row.date,
  month: (row) => row.date.slice(0, 7),
  group: (row) => row.groupId,
};

function sums(rows, by) {
  const totals = new Map();
  for (const row of rows) {
    const [key, { currency }] = [KEYS[by](row), row];
    const sum = totals.get(`${key} ${currency}`) ?? {
      key,
      currency,
      count: 0,
      plus: 0,
      minus: 0,
      reduced: 0,
      opening: 0,
      moved: 0,
    };
    sum.count += 1;
    if (row.mark === 'opening') sum.opening += signed(row);
    else sum[row.mark ? 'reduced' : row.side] += row.amount;
    totals.set(`${key} ${currency}`, sum);
  }
  return [...totals.keys()].sort().map((key) => totals.get(key));
}

async function everyPage(readPage) {
  const rows = [];
  for (let after = null, page; !page || after; after = page.next)
    rows.push(...(page = await readPage(after)).rows);
  return rows;
}

test('any filter gives the rows, order, count and totals of a naive scan, across pages', async () => {
  const asked = fc.array(fc.tuple(filters, fc.integer({ min: 1, max: 20 })), {
    minLength: 25,
    maxLength: 25,
  });
  await fc.assert(
    fc.asyncProperty(records, asked, async (rows, questions) => {
      const { book, live, filterFor } = await store(rows);
      for (const name of ['personal', 'business']) {
        for (const [chosen, size] of questions) {
          const filter = filterFor(name, chosen);
          const oldest = live[name]
            .filter((row) => passes(row, chosen))
            .sort((a, b) => a.date.localeCompare(b.date));
          const ids = (found) => found.flatMap(({ id }) => id ?? []);

          const forwards = await everyPage((after) =>
            book.read(findRows, name, filter, { after, size, oldestFirst: true }),
          );
          const listed = await everyPage((after) => book.read(listByDay, { scope: name, filter }, after));
          expect(ids(forwards)).toEqual(ids(oldest));
          expect(ids(listed)).toEqual(ids(oldest).reverse());
          expect(listed.reverse().flatMap(({ totals }) => totals ?? [])).toEqual(sums(oldest, 'day'));
          for (const by of Object.keys(KEYS))
            expect(await book.read(totalsBy, name, filter, by)).toEqual(sums(oldest, by));
        }
      }
    }),
    { seed: 5, numRuns: 12 },
  );
});

test('opening and closing balances equal a naive sum', async () => {
  await fc.assert(
    fc.asyncProperty(records, period, async (rows, chosen) => {
      const { book, live } = await store(rows);
      for (const name of ['personal', 'business']) {
        const found = await book.read(periodBalances, name, chosen);
        for (const currency of ['BDT', 'USD']) {
          const sum = (counts) =>
            live[name].reduce(
              (total, row) => total + (row.currency === currency && counts(row.date) ? signed(row) : 0),
              0,
            );
          const { opening = 0, closing = 0 } = found.find((balance) => balance.currency === currency) ?? {};
          expect([opening, closing]).toEqual([
            sum((date) => date < chosen.from),
            sum((date) => date <= chosen.to),
          ]);
        }
      }
    }),
    { seed: 5, numRuns: 10 },
  );
});
