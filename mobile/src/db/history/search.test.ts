import { expect, test } from 'vitest';
import { listCategories, saveCategory } from '#/db/money/categories';
import { addRecord } from '#/db/records';
import { loadLocale } from '#/i18n';
import { categoryName } from '#/i18n/names/money';
import { searchVocabulary } from '#/i18n/vocabulary/search';
import { readSearch } from '#/lib/history/search';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import { startedBook, TEST_SETTINGS } from '#testing/sqlite';
import { findRows } from './rows';

async function bookWith(rows, settings = {}) {
  const book = await startedBook();
  const locale = await loadLocale({ ...TEST_SETTINGS, ...settings });
  const add = (fields) => book.write(addRecord, 'transactions', transactionDraft(fields));
  for (const fields of rows) await add(fields);

  async function search(typed, name = 'personal') {
    const stored = await book.read(listCategories);
    const categories = stored.map((category) => ({ id: category.id, name: categoryName(locale, category) }));
    const terms = readSearch(typed, searchVocabulary(locale, '2026-06-30', categories));
    const found = await book.read(findRows, name, { terms });
    return found.rows.map((row) => row.note ?? row.description).sort();
  }
  const food = (await book.read(listCategories)).find(({ preset }) => preset === 'food');
  return { book, add, search, food };
}

test.each([
  ['Аренда', 'аренда'],
  ['Ärztin', 'arztin'],
  ['İstanbul', 'istanbul'],
  ['Straße', 'strasse'],
  ['أحمد', 'احمد'],
  ['চাল', 'চাল'],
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

test('a word that names a date hides no note or amount', async () => {
  const { search } = await bookWith([
    { note: 'pay May', date: '2025-06-02' },
    { note: 'spring', date: '2025-05-02' },
    { note: 'deposit', date: '2024-03-02', amount: 2026_00 },
    { note: 'lunch', date: '2024-03-02', amount: 12_00 },
    { note: 'now', date: '2026-01-02' },
  ]);
  expect(await search('may')).toEqual(['pay May', 'spring']);
  expect(await search('2026')).toEqual(['deposit', 'now']);
  expect(await search('march 2026')).toEqual(['deposit']);
  expect(await search('12 march')).toEqual(['lunch']);
});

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
