import { expect, test } from 'vitest';
import { listCategories, saveCategory } from '#/db/money/categories';
import { addRecord } from '#/db/records';
import { saveEntry } from '#/db/shop/saveEntry';
import { loadLocale } from '#/i18n';
import { categoryName } from '#/i18n/names/money';
import { searchVocabulary } from '#/i18n/vocabulary/search';
import { choicesBeside, readingsIn } from '#/lib/history/search/choices';
import { readSearch } from '#/lib/history/search/terms';
import { flowsOf, netOf } from '#/lib/history/totals';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import { startedBook, TEST_SETTINGS } from '#testing/sqlite';
import { summarize } from './figures';
import { countEach, settleSearch } from './readings';
import { findRows } from './rows';

async function bookWith(rows, settings = {}) {
  const book = await startedBook();
  const locale = await loadLocale({ ...TEST_SETTINGS, ...settings });
  const add = (fields) => book.write(addRecord, 'transactions', transactionDraft(fields));
  for (const fields of rows) await add(fields);

  async function settle(typed, scope = 'personal', chosen = {}) {
    const stored = await book.read(listCategories);
    const categories = stored.map((category) => ({ id: category.id, name: categoryName(locale, category) }));
    const terms = readSearch(
      typed,
      searchVocabulary(locale, '2026-06-30', { scope, categories, country: 'BD' }),
    );
    let page = { rows: [], next: null };
    while (page.rows.length === 0)
      page = await book.read(settleSearch, { scope, filter: {}, terms, chosen }, page.next);
    const [choice] = page.rows;
    const listing = { scope, filter: { terms: readingsIn(terms, choice) } };
    const others = choicesBeside(terms, choice).map((other) => readingsIn(terms, other.choice));
    return { listing, offered: (await book.read(countEach, { ...listing, others })).filter(Boolean) };
  }
  async function search(...asked) {
    const { scope, filter } = (await settle(...asked)).listing;
    return (await book.read(findRows, scope, filter)).rows.map((row) => row.note ?? row.description).sort();
  }
  const food = (await book.read(listCategories)).find(({ preset }) => preset === 'food');
  return { book, add, settle, search, food };
}

test.each([
  ['Аренда', 'аренда'],
  ['Ärztin', 'arztin'],
  ['İstanbul', 'istanbul'],
  ['Straße', 'strasse'],
  ['أحمد', 'احمد'],
  ['চাল', 'চাল'],
  ['सब्ज़ी', 'सब्जी'],
  ['50% off', '50%'],
  ['a_b', '_'],
  ['Joe\'s "best"', '"best" joe\'s'],
  ['Monthly shop rent', 'ENT onth'],
  ['bill ১২৩', '123'],
])('the note %s, and no other, is found by %s', async (note, typed) => {
  const { search } = await bookWith([
    { note },
    { note: 'চুল' },
    { note: '500' },
    { note: 'rent', amount: 50_00 },
  ]);
  expect(await search(typed)).toEqual([note]);
});

test.each(['30.5', '30,50', '৩০.৫০', '$30.50', '-30.50', '30', '30.'])(
  '30.50 is found by %s',
  async (typed) => {
    const { search } = await bookWith([
      { note: 'this', amount: 30_50 },
      { amount: 305_00 },
      { amount: 130_50 },
    ]);
    expect(await search(typed)).toEqual(['this']);
  },
);

test.each([
  ['>500', ['over']],
  ['>= 500', ['exact', 'over']],
  ['<500', ['under']],
  ['499.99-500', ['exact', 'under']],
  ['100 - 200', []],
  ['500.00', ['exact']],
])('%s finds the amounts %j', async (typed, notes) => {
  const { search } = await bookWith([
    { note: 'under', amount: 499_99 },
    { note: 'exact', amount: 500_00 },
    { note: 'over', amount: 500_01 },
  ]);
  expect(await search(typed)).toEqual(notes);
});

test.each([
  ['30,50 €', 'de', ['this']],
  ['this USD 30.50', 'en', ['this']],
  ['٣٠٫٥٠ ج.م.', 'ar', ['this']],
  ['>100 ج.م', 'ar', ['2 cups']],
  ['2026 €', 'de', ['2 cups']],
  ['2 cup', 'en', ['2 cups']],
])('%s, an amount beside a word in %s, finds %j', async (typed, language, notes) => {
  const { search } = await bookWith(
    [
      { note: 'this', amount: 30_50 },
      { note: '2 cups', amount: 2026_00 },
      { note: 'two', amount: 2_00 },
    ],
    { language },
  );
  expect(await search(typed)).toEqual(notes);
});

test('an opening balance is found by the name that its row shows', async () => {
  const { search } = await bookWith([{ note: 'Cash', type: 'income', opening: true }, { note: 'Tea' }]);
  expect(await search('opening')).toEqual(['Cash']);
});

const DATED = [
  { note: 'a', date: '2025-03-12' },
  { note: 'b', date: '2026-03-12' },
  { note: 'c', date: '2026-03-31' },
  { note: 'd', date: '2026-05-31' },
  { note: 'e', date: '2026-06-29' },
  { note: 'f', date: '2026-12-03' },
];

test.each([
  ['12 march', 'ab', {}],
  ['March 12th, 2026', 'b', {}],
  ['12-mar-2026', 'b', {}],
  ['march 2026', 'bc', {}],
  ['2026-03', 'bc', {}],
  ['03/2026', 'bc', {}],
  ['2025', 'a', {}],
  ['12/03/2026', 'b', { dateFormat: 'dd/MM/yyyy' }],
  ['12/03/2026', 'f', { dateFormat: 'MM/dd/yyyy' }],
  ['31/03/26', 'c', { dateFormat: 'MM/dd/yyyy' }],
  ['yesterday', 'e', {}],
  ['last month', 'd', {}],
  ['31 february', '', {}],
  ['মার্চ', 'abc', { language: 'bn' }],
  ['১২ই মার্চ ২০২৬', 'b', { language: 'bn' }],
  ['গত মাস', 'd', { language: 'bn' }],
  ['last month', 'd', { language: 'bn' }],
  ['march', 'abc', { language: 'ar' }],
  ['١٢ مارس', 'ab', { language: 'ar' }],
  ['امس', 'e', { language: 'ar' }],
])('%s finds the days "%s" with %j', async (typed, notes, settings) => {
  const { search } = await bookWith(DATED, settings);
  expect((await search(typed)).join('')).toBe(notes);
});

test('words, dates and amounts combine', async () => {
  const { search } = await bookWith([
    { note: 'shop rent', amount: 600_00 },
    { note: 'stall rent', amount: 500_00 },
    { note: 'late rent', amount: 600_00, date: '2026-04-01' },
    { note: 'stock', amount: 600_00 },
  ]);
  expect(await search('rent march >500')).toEqual(['shop rent']);
});

test('"20 March" totals that day alone, and offers the amount of 20 in March with its count', async () => {
  const on = (date, amount) => ({ date: `2026-03-${date}`, amount, note: `${date} ${amount}` });
  const { book, settle } = await bookWith([
    on('03', 20_00),
    on('09', 20_00),
    on('20', 20_00),
    on('20', 12_00),
  ]);
  const totals = async ({ listing }) => (await book.read(summarize, listing))[0].totals;
  const day = await settle('20 March');
  expect([await totals(day), day.offered]).toMatchObject([{ count: 2, minus: 32_00 }, [3]]);
  expect(await totals(await settle('20 March', 'personal', { '20 March': 1 }))).toMatchObject({
    count: 3,
    minus: 60_00,
  });
});

test.each([
  ['may', ['spring'], [1]],
  ['jan', ['for Jan'], [2]],
  ['mar', ['market'], [2]],
  ['30', ['thirty'], [1]],
  ['2026', ['Invoice 1307', 'now'], [1]],
  ['march 2026', ['deposit'], []],
  ['12 march', ['lunch'], []],
  ['invoice 30', ['Invoice 1307'], []],
  ['friday', ['Invoice 1307', 'now', 'spring'], []],
])(
  '"%s" is read in the likelier way that finds something, %j, and the other is counted',
  async (typed, notes, counts) => {
    const { search, settle } = await bookWith([
      { note: 'pay May', date: '2025-06-02' },
      { note: 'spring', date: '2025-05-02' },
      { note: 'deposit', date: '2024-03-02', amount: 2026_00 },
      { note: 'lunch', date: '2024-03-02', amount: 12_00 },
      { note: 'now', date: '2026-01-02' },
      { note: 'Invoice 1307', date: '2026-01-09' },
      { note: 'for Jan', date: '2025-06-03' },
      { note: 'market', date: '2025-06-03' },
      { note: 'thirty', date: '2025-06-03', amount: 30_00 },
    ]);
    expect([await search(typed), (await settle(typed)).offered]).toEqual([notes, counts]);
  },
);

test('a category is found by the name that it shows', async () => {
  const { book, add, search, food } = await bookWith([{ note: 'other' }], { language: 'bn' });
  await add({ note: 'rice', categoryId: food.id });
  expect(await search('খাবার')).toEqual(['rice']);
  await book.write(saveCategory, { ...food, name: 'Meals' }, ({ name }) => name);
  expect(await search('meals')).toEqual(['rice']);
  expect(await search('খাবার')).toEqual([]);
});

test('the business book is searched by description, customer and amount, apart from the personal one', async () => {
  const { book, search } = await bookWith([{ note: 'oil at home' }]);
  const id = await book.write(addRecord, 'customers', customerDraft({ name: 'রহিম' }));
  await book.write(addRecord, 'ledgerEntries', entryDraft(id, { description: 'Oil', amount: 200_00 }));
  await book.write(addRecord, 'ledgerEntries', entryDraft(id, { description: 'Rice' }));
  expect(await search('oil', 'business')).toEqual(['Oil']);
  expect(await search('রহি', 'business')).toEqual(['Oil', 'Rice']);
  expect(await search('রহি 200', 'business')).toEqual(['Oil']);
  expect(await search('রহি')).toEqual([]);
});

async function shopWithEveryKind() {
  const shop = await bookWith([]);
  const add = (kind, draft) => shop.book.write(addRecord, kind, draft);
  const id = await add('customers', customerDraft({ phone: '01712-345678' }));
  await add(
    'ledgerEntries',
    entryDraft(await add('customers', customerDraft()), {
      description: 'a',
      promisedDate: '2030-01-01',
      amount: 900_00,
    }),
  );
  for (const [description, mark, amount] of [
    ['b', null, 100_00],
    ['c', 'discount', 20_00],
    ['d', 'writeOff', 300_00],
  ])
    await add('ledgerEntries', entryDraft(id, { kind: 'payment', description, mark, amount }));
  return shop;
}

test.each([
  ['payment', 'b'],
  ['credit sale', 'a'],
  ['promised', 'a'],
  ['write-off', 'd'],
  ['01712345678', 'bcd'],
  ['+880 1712 345678', 'bcd'],
  ['5678 discount', 'c'],
])('in the business book, "%s" finds the entries "%s"', async (typed, found) => {
  expect((await (await shopWithEveryKind()).search(typed, 'business')).join('')).toBe(found);
});

test('a discount and a write-off each have their own name, in an order that adds up, and their own filter', async () => {
  const { book } = await shopWithEveryKind();
  async function figures(filter) {
    const [summary] = await book.read(summarize, { scope: 'business', filter });
    return [
      ...flowsOf('business', summary).map(({ name, amount }) => `${name} ${amount / 100}`),
      netOf(summary.totals) / 100,
    ];
  }
  expect(await figures({})).toEqual([
    'ledger.creditGiven 900',
    'ledger.collected 100',
    'ledger.discount 20',
    'ledger.writeOff 300',
    480,
  ]);
  expect(await figures({ kinds: ['writeOff'] })).toEqual([
    'ledger.creditGiven 0',
    'ledger.collected 0',
    'ledger.writeOff 300',
    -300,
  ]);
});

test('a sale is found by what was sold, and no longer once that is taken off it', async () => {
  const { book, search } = await bookWith([]);
  const customerId = await book.write(addRecord, 'customers', customerDraft());
  const sell = (id, name) => {
    const lines = [{ productId: null, name, quantity: 1000, price: 5_00 }];
    return book.write(saveEntry, id, entryDraft(customerId, { description: 'Feast', lines }));
  };
  await sell(await sell(undefined, 'Lentils'), 'Mustard');
  expect([await search('mustard', 'business'), await search('lentils', 'business')]).toEqual([
    ['Feast — Mustard'],
    [],
  ]);
});
