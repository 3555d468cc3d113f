import { describe, expect, test } from 'vitest';
import { latestTransactions } from '#/db/money/transactions';
import { MAX_ROWS } from '#/lib/files/csv/read';
import { importCsv, previewCsv } from '#testing/csv';
import { localeSettings } from '#testing/locales';
import { startedBook } from '#testing/sqlite';
import { workbook } from '#testing/workbook';
import { openImportFile } from './file';

const openCsv = async (content, options) => previewCsv(await startedBook(), content, options);

async function read(content, options = {}) {
  const { drafts, items } = await importCsv(await startedBook(), content, { direction: 1, ...options });
  const sideOf = ({ change, mark }) => mark ?? (change < 0 ? 'expense' : 'income');
  return {
    rows: drafts.map((row) =>
      `${row.date} ${sideOf(row)} ${Math.abs(row.change)} ${row.currency} ${row.note}`.trim(),
    ),
    leftOut: items.flatMap(({ row, cause }) =>
      cause ? `${row.line} ${cause.key} ${cause.field ?? ''}`.trim() : [],
    ),
  };
}

const CLEAN = 'Date,Amount,Note\n2026-03-25,-123456.50,Bäckerei\n2026-04-02,20,চাল\n';
const CLEAN_ROWS = ['2026-03-25 expense 12345650 USD Bäckerei', '2026-04-02 income 2000 USD চাল'];

describe('a file as people save it gives the clean result', () => {
  test.each(
    Object.entries({
      clean: CLEAN,
      'byte-order mark and CRLF': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
      'mixed line ends': CLEAN.replace('\n', '\r\n').replace('ei\n', 'ei\r'),
      'UTF-16 with tabs': Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
      'big-endian UTF-16': Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16(),
      'a title and empty rows':
        'sep=;\nMy book, 2026\n\n DATE ;AMOUNT;note\n;;\n25.3.26;-123.456,50;Bäckerei\n\n2.4.26;20;চাল',
      'lakhs, signs and times':
        'Date,Amount,Note\n25 Mar 2026 9:15 PM,"($1,23,456.50)",Bäckerei\n2-Apr-26,$20,চাল',
      'Bengali words and digits':
        'তারিখ,ধরন,Amount,নোট\n২৫/০৩/২০২৬,খরচ,"১,২৩,৪৫৬.৫০",Bäckerei\n০২/০৪/২০২৬,আয়,২০,চাল',
      'a type column of any name':
        'Date,Flow,Amount,Note\n3/25/2026,EXPENSE,123456.5,Bäckerei\n4/2/2026,income,20,চাল',
      'a workbook': workbook({
        Book: [
          ['My book'],
          [],
          ['Date', 'Amount', 'Note'],
          [new Date('2026-03-25'), -123456.5, 'Bäckerei'],
          ['2 Apr 2026', '20,00', 'চাল'],
        ],
      }),
      'Dr and Cr': 'Date,Amount,Narration\n2026-03-25,123456.50 Dr,Bäckerei\n2026-04-02,20.00Cr,চাল',
      French: 'Date opération;Libellé;Débit;Crédit\n25/03/2026;Bäckerei;-123 456,50;\n02/04/2026;চাল;;20,00',
      Spanish:
        'Fecha;Concepto;Importe;Saldo\n25/03/2026;Bäckerei;-123.456,50;-123.456,50\n02/04/2026;চাল;20;-123.436,50',
      Portuguese: 'Data;Histórico;Saída;Entrada\n25/03/2026;Bäckerei;123456,5;-\n02/04/2026;চাল;0;20',
    }),
  )('%s', async (_name, content) => expect(await read(content)).toEqual({ rows: CLEAN_ROWS, leftOut: [] }));

  test('a type column that tells how it was paid joins the note', async () => {
    const { rows } = await read('Date,Amount,Note,Type\n2026-03-25,-5,Tea,Card');
    expect(rows).toEqual(['2026-03-25 expense 500 USD Tea · Card']);
  });

  test('a German statement in an English interface', async () => {
    const { rows } = await read('Datum;Betrag;Notiz\n25.03.2026;-1.234,56;Miete');
    expect(rows).toEqual(['2026-03-25 expense 123456 USD Miete']);
  });

  test.each(
    Object.entries({
      'a sign in the header, Mrz, and a dash for no cents':
        'Belegdatum;Bezeichnung;Art;Betrag in €\n25. Mrz 26;Miete;Ausgabe;1.850,-\n2. Apr 26;Lohn;Einnahme;20,--',
      'S and H': 'Buchungstag;Text （kurz）;Umsatz (€)\n25.03.2026;Miete;1.850,00 S\n02.04.2026;Lohn;20,00 H',
      'the name of the currency':
        'Datum;Notiz;Betrag\n25.03.2026;Miete;-1.850,- Euro\n02.04.2026;Lohn;20 Euro',
      'an empty column of notes':
        'Datum;Beschreibung;Betrag;Notiz\n25.03.2026;Miete;-1850 €;\n02.04.2026;Lohn;20 €;',
      Waehrung: 'Datum;Waehrung;Notiz;Betrag\n25.03.2026;EUR;Miete;-1850\n02.04.2026;EUR;Lohn;20',
      'codes under any name': 'Datum;Notiz;Betrag;Whg\n25.03.2026;Miete;-1850;EUR\n02.04.2026;Lohn;20;EUR',
    }),
  )('a German file with %s', async (_name, content) => {
    const rows = ['2026-03-25 expense 185000 EUR Miete', '2026-04-02 income 2000 EUR Lohn'];
    expect(await read(content)).toEqual({ rows, leftOut: [] });
  });

  test('hours are not taken for a German credit', async () => {
    expect((await read('Datum;Betrag\n25.03.2026;8h\n26.03.2026;-1')).leftOut).toEqual([
      '2 import.unreadable amount',
    ]);
  });

  test('a dash for no cents is not a minus', async () => {
    expect((await openCsv('Datum;Betrag\n25.03.2026;850,-')).question).toMatchObject({
      about: 'direction',
      moneyIn: 1,
    });
  });

  test('a row that is called the opening balance is not income, unless a type column says so', async () => {
    const totalsOf = async (content) => (await importCsv(await startedBook(), content)).totals;
    expect(
      await totalsOf('Datum;Text;Einnahme;Ausgabe\n25.03.2026;Anfangsbestand;25;\n26.03.2026;Lohn;9;'),
    ).toEqual({ USD: { 'common.income': 900, 'common.expense': 0, 'transaction.opening': 2500 } });
    expect(await totalsOf('Date,Type,Amount,Note\n2026-03-25,Income,25,Opening balance')).toEqual({
      USD: { 'common.income': 2500, 'common.expense': 0 },
    });
  });

  test('empty columns at the end are not offered', async () => {
    const { file } = await openCsv(CLEAN.replaceAll('\n', `${','.repeat(5000)}\n`));
    expect(file.table.header).toEqual(['Date', 'Amount', 'Note']);
  });

  test('a file without a header keeps its first row', async () => {
    const columns = { date: 0, amount: 1, note: 2 };
    expect((await read(CLEAN.replace(/.*\n/, ''), { columns })).rows).toEqual(CLEAN_ROWS);
  });
});

describe('what the file cannot tell is asked', () => {
  test.each([
    ['Windows-1252', Buffer.from('Date,Debit,Note\n2026-01-01,5,Crêpe', 'latin1'), 'Crêpe'],
    ['Windows-1251', Buffer.from('Date,Debit,Note\n2026-01-01,5,\xd5\xeb\xe5\xe1', 'latin1'), 'Хлеб'],
    ['Windows-1256', Buffer.from('Date,Debit,Note\n2026-01-01,5,\xce\xc8\xd2', 'latin1'), 'خبز'],
    ['GB18030', Buffer.from('Date,Debit,Note\n2026-01-01,5,\xb4\xf3\xc3\xd7', 'latin1'), '大米'],
    ['Big5', Buffer.from('Date,Debit,Note\n2026-01-01,5,\xc2\xfb\xb3\x4a', 'latin1'), '雞蛋'],
    ['Shift_JIS', Buffer.from('Date,Debit,Note\n2026-01-01,5,\x83\x70\x83\x93', 'latin1'), 'パン'],
    ['EUC-KR', Buffer.from('Date,Debit,Note\n2026-01-01,5,\xbf\xec\xc0\xaf', 'latin1'), '우유'],
    ['UTF-16LE', Buffer.from('Date,Debit,Note\n2026-01-01,5,Tea', 'utf16le'), 'Tea'],
  ])('whether its words read right in %s, and only once', async (encoding, bytes, note) => {
    const book = await startedBook();
    const { samples } = (await previewCsv(book, bytes)).question;
    expect(samples).toContainEqual({ encoding, text: expect.stringContaining(note) });
    expect((await importCsv(book, bytes, { encoding })).drafts).toMatchObject([{ note }]);
    expect((await previewCsv(book, bytes)).preview.repeats).toBe(1);
  });

  test('which sheet of a workbook', async () => {
    const bytes = workbook({
      Cover: [['My book']],
      May: [
        ['Date', 'Debit'],
        [new Date('2026-05-01'), 7],
      ],
    });
    expect((await openCsv(bytes)).question).toEqual({ about: 'sheet', sheets: ['Cover', 'May'] });
    expect((await read(bytes, { sheet: 1 })).rows).toEqual(['2026-05-01 expense 700 USD']);
  });

  test('day first or month first', async () => {
    const content = 'Date,Amount\n03/04/2026,-5\n05/06/2026,-6';
    expect((await openCsv(content)).question).toEqual({
      about: 'order',
      ways: ['dmy', 'mdy'],
      text: '03/04/2026',
    });
    expect((await read(content, { order: 'mdy' })).rows[0]).toBe('2026-03-04 expense 500 USD');
  });

  test.each(['1.500', '1,234'])('whether %s has decimals', async (amount) => {
    const { question } = await openCsv(`Date;Amount\n2026-01-01;${amount}\n2026-01-02;-20`);
    expect(question).toEqual({ about: 'decimal', ways: ['.', ','], text: amount });
  });

  test('income or expenses, when no amount has a minus', async () => {
    const content = 'Date,Amount\n2026-01-01,Rs. 500/-';
    expect((await openCsv(content, { currency: 'INR' })).question.about).toBe('direction');
    expect((await read(content, { direction: -1, currency: 'INR' })).rows).toEqual([
      '2026-01-01 expense 50000 INR',
    ]);
  });
});

test('each row that cannot be taken is listed with its line and cause, and identical rows are kept', async () => {
  const lines = [
    'Date,Type,Amount,Currency,Note',
    '2026-01-01,Expense,5,,"two\nlines"',
    '2026-01-01,Expense,5,,tea',
    '2026-01-01,Expense,5,,tea',
    '',
    '2026-01-01,Expense,0,,',
    '2026-01-01,,9,,',
    '2026-02-30,Expense,5,,',
    '2026-01-01,Expense,3.00E+11,,',
    '2026-01-01,Expense,0.875,KWD,',
    '2026-01-01,Expense,-5,,refund',
    '2026-01-01,Failed,5,,',
    '2026-01-01,Expense,5,XYZ,',
    '2026-01-01,Expense,1,234.50,,',
    `2026-01-01,Expense,5,,${'a'.repeat(501)}`,
    'Total,,40.25,,',
  ];
  const { rows, leftOut } = await read(lines.join('\n'));
  expect(rows).toEqual([
    ...['two\nlines', 'tea', 'tea'].map((note) => `2026-01-01 expense 500 USD ${note}`),
    '2026-01-01 refund 500 USD refund',
    `2026-01-01 expense 500 USD ${'a'.repeat(500)}`,
  ]);
  expect(leftOut).toEqual([
    '7 import.zero',
    '8 import.missing type',
    '9 import.unreadable date',
    '10 amount.tooLarge',
    '11 amount.twoDecimals',
    '13 import.didNotHappen',
    '14 import.unreadable currency',
    '15 import.extraCells',
    '17 import.total',
  ]);
});

test('a row with both a debit and a credit, or above the header, is listed', async () => {
  const { leftOut } = await read('2026-01-01,5,\nDate,Debit,Credit\n2026-01-02,5,6\n2026-01-03,5,');
  expect(leftOut).toEqual(['1 import.aboveHeader', '3 import.bothSides']);
});

test('amounts in several currencies are never taken for one', async () => {
  const content =
    'Date,Amount\n2026-01-01,-৳5\n2026-01-01,-€6\n2026-01-01,-7 GBP\n2026-01-01,-$8\n2026-01-01,-9';
  const { rows, leftOut } = await read(content, { currency: 'BDT' });
  expect(rows.map((row) => row.slice(-7))).toEqual(['500 BDT', '600 EUR', '700 GBP', '900 BDT']);
  expect(leftOut).toEqual(['5 import.otherCurrency']);
  expect((await read('Date,Amount (EUR)\n2026-01-01,-5')).rows).toEqual(['2026-01-01 expense 500 EUR']);
});

describe('a file is refused with its cause', () => {
  test.each([
    ['a PDF', '%PDF-1.7', 'import.isPdf'],
    ['an old workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'import.isXls'],
    ['a web page called .xls', '<html><table><tr><td>Date', 'import.isXls'],
    ['a photo', Buffer.from('ffd8ffe0', 'hex'), 'import.notATable'],
    ['nothing', '', 'import.empty'],
    ['only a header', 'Date,Amount\n', 'import.empty'],
    ['too many rows', `Date,Amount\n${'1,2\n'.repeat(MAX_ROWS + 1)}`, 'import.tooLarge'],
  ])('%s', (_name, content, key) => expect(openCsv(content)).rejects.toMatchObject({ key }));

  test('a quotation mark that would swallow the rows after it', async () => {
    const opening = openCsv('Date,Amount,Note\n2026-01-01,-5,a\n2026-01-02,-5,"b\n2026-01-03,-5,c');
    await expect(opening).rejects.toMatchObject({ key: 'import.badQuote', values: { line: 3 } });
  });

  test('too many bytes, before any is read', async () => {
    const picked = { name: 'big.csv', size: 60e6, bytes: () => Promise.reject(new Error('read')) };
    const book = await startedBook();
    await expect(
      book.read(openImportFile, { picked, kind: 'transactions' }, localeSettings('en')),
    ).rejects.toThrow('import.tooLarge');
  });
});

test.each([
  ['newest', ['2026-03-02,-1,evening', '2026-03-02,-1,morning', '2026-03-01,-1,before']],
  ['oldest', ['2026-03-01,-1,before', '2026-03-02,-1,morning', '2026-03-02,-1,evening']],
])('a day’s rows keep their order in a file that starts with its %s', async (_end, lines) => {
  const book = await startedBook();
  await importCsv(book, ['Date,Amount,Note', ...lines].join('\n'), { direction: 1 });
  const latest = await book.read(latestTransactions, 3);
  expect(latest.map(({ note }) => note)).toEqual(['evening', 'morning', 'before']);
});
