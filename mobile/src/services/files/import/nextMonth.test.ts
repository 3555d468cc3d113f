import { expect, test } from 'vitest';
import { recategorize } from '#/db/history/recategorize';
import { findRows } from '#/db/history/rows';
import { listCategories } from '#/db/money/categories';
import { saveTransaction } from '#/db/money/save';
import { balances } from '#/db/money/totals';
import { importCsv, previewCsv } from '#testing/csv';
import { transactionDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';

const rowsOf = async (book) => (await book.read(findRows, 'personal', {})).rows;
const balanceOf = async (book) => (await book.read(balances))[0].balance;
const spent = (date, amount, note) => transactionDraft({ type: 'expense', date, amount, note });

const HEADER = 'Date,Description,Amount,Balance';
const MARCH = `${HEADER}
2026-03-01,RENT,-500.00,500.00
2026-03-20,CARD 4711 BAKERY,-4.50,495.50
2026-03-28,CARD 4711 MARKET,-20.00,475.50`;
const OVERLAPPING = `${MARCH}
2026-03-28,CARD 4711 KIOSK,-20.00,455.50
2026-04-02,CARD 4711 MARKET,-30.00,425.50`;

test('a statement with balances does not repeat what she reworded or typed in herself', async () => {
  const book = await startedBook();
  await importCsv(book, MARCH);
  const [, bakery] = await rowsOf(book);
  await book.write(saveTransaction, bakery.id, spent('2026-03-20', 4_50, 'Bread'));
  await book.write(saveTransaction, undefined, spent('2026-04-02', 30_00, 'Vegetables'));
  const { drafts } = await importCsv(book, OVERLAPPING);
  expect(drafts.map(({ note }) => note)).toEqual(['CARD 4711 KIOSK']);
  expect(await balanceOf(book)).toBe(425_50);
});

test('a statement that starts where the last one ended keeps a like amount of that day', async () => {
  const book = await startedBook();
  await importCsv(book, MARCH);
  await importCsv(book, [HEADER, ...OVERLAPPING.split('\n').slice(-2)].join('\n'));
  expect(await balanceOf(book)).toBe(425_50);
});

test('a row is held although its other columns made another note last time, and its neighbour is not', async () => {
  const book = await startedBook();
  const header = 'Date,Description,Payee,Debit,Ref';
  await importCsv(book, `${header}\n2026-03-01,Wages,Ali,50,4711`);
  const next = `${header}\n2026-03-01,Wages,Bob,50,A-17\n2026-03-01,Wages,Ali,50,4711\n2026-03-02,Tea,Cem,5,B-18`;
  const { drafts } = await importCsv(book, next);
  expect(drafts.map(({ note }) => note)).toEqual(['Wages · Bob · A-17', 'Tea · Cem · B-18']);
});

test('a payment that was pending in one file and is booked in the next counts once, under its payee', async () => {
  const book = await startedBook();
  const file = (
    info,
  ) => `Auftragskonto;Buchungstag;Verwendungszweck;Beguenstigter/Zahlungspflichtiger;Betrag;Info
DE02120300000000202051;29.01.26;girocard;Bäckerei;-4,50;${info}
DE02120300000000202051;28.01.26;Miete;Schmidt;-500,00;Umsatz gebucht`;
  const { question } = await previewCsv(book, file('Umsatz vorgemerkt'), { direction: 1 });
  await importCsv(book, file('Umsatz vorgemerkt'), { direction: 1, meanings: { [question.key]: 'done' } });
  await importCsv(book, file('Umsatz gebucht'), { direction: 1 });
  expect(await balanceOf(book)).toBe(-504_50);
  expect((await rowsOf(book))[0].note).toMatch(/^girocard · Bäckerei/);
});

test('a row takes the category that its note last had, unless the file has its own', async () => {
  const book = await startedBook();
  await importCsv(book, MARCH);
  const [market] = await rowsOf(book);
  const { id: categoryId } = (await book.read(listCategories)).find(({ preset }) => preset === 'food');
  await book.write(recategorize, [{ ids: [market.id], categoryId }]);
  await importCsv(book, OVERLAPPING);
  await importCsv(book, 'Date,Description,Credit\n2026-04-03,CARD 4711 MARKET,1');
  await importCsv(book, 'Date,Description,Debit,Category\n2026-04-04,CARD 4711 MARKET,1,');
  const filed = (await rowsOf(book)).filter((row) => row.categoryId === categoryId);
  expect(filed.map(({ date }) => date)).toEqual(['2026-04-02', '2026-03-28']);
});
