import fc from 'fast-check';
import { describe, expect, onTestFinished, test } from 'vitest';
import { wrongTotals } from '#/db/derived';
import { undoImport } from '#/db/files/imports';
import { listWallets, walletsWithBalances } from '#/db/money/wallets';
import { transactions } from '#/db/schema/money';
import { importCsv, previewCsv } from '#testing/csv';
import { fuzzRuns } from '#testing/fuzz';
import { startedBook } from '#testing/sqlite';

const csv = (...lines) => lines.join('\n');
const asked = async (content, options) => (await previewCsv(await startedBook(), content, options)).question;
const walletsOf = async (book) =>
  Object.fromEntries(
    (await book.read(walletsWithBalances)).flatMap(({ name, balances }) =>
      balances.map(({ balance }) => [name ?? 'Cash', balance / 100]),
    ),
  );

/** What the book holds after an import, in whole units. */
async function imported(content, options, into) {
  const book = into ?? (await startedBook());
  const { totals, checks, items, counts } = await importCsv(book, content, options);
  const figures = Object.values(totals)[0] ?? {};
  const wallets = await walletsOf(book);
  return {
    book,
    checks,
    counts,
    wallets,
    balance: wallets.Cash,
    income: figures['common.income'] / 100,
    expense: figures['common.expense'] / 100,
    opening: (figures['transaction.opening'] ?? 0) / 100,
    leftOut: items.flatMap(({ row, cause }) => (cause ? `${row.line} ${cause.key.slice(7)}` : [])),
    records: await book.read((db) => db.select().from(transactions)),
  };
}
const AGREES = [{ result: 'agrees' }];

describe('balance rows', () => {
  const rows = ['2026-05-04,Wages,640', '2026-05-19,Gas bill,-90'];
  const file = (...lines) => csv('Date,Details,Amount', ...lines);

  test.each(
    Object.entries({
      'opening and closing': file('2026-05-01,Opening balance,75', ...rows, '2026-05-31,Closing balance,625'),
      'newest first': file(
        '2026-05-31,Balance carried forward,625',
        rows[1],
        rows[0],
        '2026-05-01,Balance b/f,75',
      ),
      'spaced letters': file('2026-05-01,Anfangssaldo,75', ...rows, '2026-05-31,S A L D O,625'),
      'no dates': file(',Opening Balance,75', ...rows, 'Closing balance,625,'),
      'a place above the header': csv(
        'Opening balance as on 01.05.2026,75',
        'Closing balance: 625',
        file(...rows),
      ),
      'two pages': file(
        ',Brought forward,75',
        rows[0],
        ',Carried forward,715',
        'Date,Details,Amount',
        ',Brought forward,715',
        rows[1],
      ),
    }),
  )('with %s check the file and are no records', async (_name, content) => {
    expect(await imported(content)).toMatchObject({
      opening: 75,
      income: 640,
      expense: 90,
      balance: 625,
      checks: AGREES,
    });
  });

  test('one above the header that cannot be read is listed', async () => {
    const content = csv('Opening balance,$75', file(...rows));
    expect((await imported(content, { direction: 1, currency: 'EUR' })).leftOut).toEqual(['1 otherCurrency']);
  });

  test('a dated total is no record, and a shop of that name is asked about', async () => {
    const direction = 1;
    expect(await imported(file(...rows, '2026-05-31,Total,550'), { direction })).toMatchObject({
      balance: 550,
      leftOut: ['4 total'],
    });
    const fuel = file(...rows, '2026-05-31,TOTAL,-45');
    const { about, key } = await asked(fuel, { direction });
    expect(about).toBe('row');
    expect((await imported(fuel, { direction, meanings: { [key]: 'record' } })).balance).toBe(505);
  });

  test('a last row that adds up the others is asked about, whatever it is called', async () => {
    const content = file(...rows, '2026-05-20,Tea,-5', '2026-05-31,Razem,545');
    expect(await asked(content, { direction: 1 })).toMatchObject({
      about: 'row',
      text: '2026-05-31 · Razem · 545',
    });
  });

  test('each month’s total is left out, whatever else its name holds', async () => {
    const months = [
      '2026-05-31,May total,550',
      '2026-06-02,Total Fitness,-20',
      '2026-06-03,Tea,-5',
      '2026-06-30,Total for June,-25',
    ];
    expect(await imported(file(...rows, ...months), { direction: 1 })).toMatchObject({
      balance: 525,
      leftOut: ['4 total', '7 total'],
    });
  });

  test('a total that is not the sum of its rows is pointed out', async () => {
    const { checks } = await imported(file(...rows, 'Total,,900'), { direction: 1 });
    expect(checks).toEqual([{ result: 'wrongTotal', line: 4 }]);
  });

  test.each([
    [550, 'follows'],
    [600, 'leavesGap'],
  ])('%i brought forward into a wallet with records is only compared with it', async (figure, result) => {
    const { book } = await imported(file(...rows), { direction: 1 });
    const next = await imported(
      file(`2026-06-01,Balance brought forward,${figure}`, '2026-06-02,Tea,-5'),
      {},
      book,
    );
    expect(next).toMatchObject({ balance: 545, checks: [{ result, stated: figure * 100, inBook: 55000 }] });
  });
});

describe('a running balance', () => {
  const file = (...lines) => csv('Date,Details,Amount,Balance', ...lines);

  test('gives the opening balance, and finds a row that did not happen', async () => {
    const content = file(
      '2026-05-01,Tea,-5,95',
      '2026-05-02,Bus,-20,95',
      '2026-05-02,Bus,-20,75',
      '2026-05-03,Hold,-9,',
      '2026-05-04,Tea,-5,70',
    );
    const result = await imported(content);
    expect(result).toMatchObject({
      opening: 100,
      balance: 70,
      checks: AGREES,
      leftOut: ['3 balanceStill', '5 balanceStill'],
    });
    expect(await imported(content, {}, result.book)).toMatchObject({
      balance: 70,
      checks: [{ result: 'follows' }, ...AGREES],
    });
  });

  test('gives the signs of all rows but the first', async () => {
    const content = file('2026-05-01,Tea,5,95', '2026-05-02,Tip,20,115', '2026-05-03,Bus,8,107');
    expect(await asked(content)).toMatchObject({ about: 'firstDirection', example: { text: 'Tea' } });
    expect(await imported(content, { firstDirection: -1 })).toMatchObject({
      opening: 100,
      income: 20,
      balance: 107,
    });
  });

  test('of what is owed on a card does not make its charges income', async () => {
    const content = file('2026-05-01,Tea,5,105', '2026-05-02,Bus,8,113', '2026-05-03,Paid,-50,63');
    expect(await asked(content)).toMatchObject({ about: 'direction' });
    expect(await imported(content, { direction: -1 })).toMatchObject({
      opening: -100,
      balance: -63,
      checks: AGREES,
    });
  });

  test('shows where the rows first differ from it, also when she drops one', async () => {
    const lines = [
      '2026-05-01,Tea,-5,95',
      '2026-05-02,Bus,-8,87',
      '2026-05-03,Egg,-7,80',
      '2026-05-04,Tea,-5,75',
    ];
    const differs = [{ result: 'differs', line: 4, stated: 7500, computed: 8200 }];
    expect((await imported(file(lines[0], lines[1], lines[3]), { direction: 1 })).checks).toMatchObject(
      differs,
    );
    expect((await imported(file(...lines), { chosen: { 4: false } })).checks).toMatchObject([
      { result: 'differs', line: 4 },
    ]);
  });

  test('is reached by any statement, in either order', async () => {
    const amounts = fc.array(fc.integer({ min: -9999, max: 9999 }).filter(Boolean), {
      minLength: 2,
      maxLength: 12,
    });
    const property = fc.asyncProperty(
      amounts,
      fc.nat(99999),
      fc.boolean(),
      async (changes, start, newestFirst) => {
        let balance = start;
        const lines = changes.map((change, at) => {
          const sides = change < 0 ? `${-change / 100},` : `,${change / 100}`;
          return `2026-05-${10 + Math.ceil(at / 3)},${sides},${(balance += change) / 100}`;
        });
        const result = await imported(
          csv('Date,Debit,Credit,Balance', ...(newestFirst ? lines.reverse() : lines)),
        );
        expect(result).toMatchObject({ balance: balance / 100, opening: start / 100, checks: AGREES });
      },
    );
    await fc.assert(property, fuzzRuns({ seed: 19, numRuns: 25 }));
  });
});

describe('the direction of money', () => {
  test('is asked with a real row when only the signs give it, and is remembered', async () => {
    const card = (day) =>
      csv('Posted,Date,Details,Amount', `x,${day},Cinema,18`, `x,${day},Books,42`, `x,${day},Books back,-12`);
    expect(await asked(card('2026-05-01'))).toMatchObject({
      about: 'direction',
      example: { text: 'Cinema', amount: 1800 },
      moneyIn: 1,
    });
    const { signs } = await asked(card('2026-05-01'));
    const { book } = await imported(card('2026-05-01'), { direction: -1, signs });
    const fromBank = csv('Posted,Date,Details,Amount', 'x,2026-06-01,Rent,-300');
    expect((await previewCsv(book, fromBank)).question.about).toBe('direction');
    expect((await imported(card('2026-06-01'), {}, book)).balance).toBe(-96);
    await book.write(undoImport);
    expect((await previewCsv(book, card('2026-06-01'))).question.about).toBe('direction');
  });

  test('follows the sign where the known words agree with it', async () => {
    const content = csv(
      'Date,Type,Amount',
      '2026-05-01,CREDIT,300',
      '2026-05-02,DEBIT,-25',
      '2026-05-03,TRANSFER,-110',
      '2026-05-04,ATM,-40',
    );
    expect(await imported(content)).toMatchObject({ balance: 125, counts: { 'import.loneTransfers': 1 } });
  });

  test('is out for every row that a card statement does not mark', async () => {
    expect((await imported(csv('Date,Amount', '2026-05-01,30.00', '2026-05-02,12.00 Cr'))).balance).toBe(-18);
  });

  test('may stand in a column of unknown words, each of which is asked about', async () => {
    const content = csv('Datum;Smer;Betrag', '20260501;Odliv;8,20', '20260502;Priliv;50,00');
    expect(await asked(content)).toMatchObject({ about: 'direction', columns: [1] });
    const columns = { date: 0, type: 1, amount: 2 };
    expect(await asked(content, { columns })).toMatchObject({ about: 'word', text: 'Odliv' });
    const meanings = { 'type odliv': 'expense', 'type priliv': 'income' };
    expect((await imported(content, { columns, meanings })).balance).toBe(41.8);
  });

  test('a minus among the debits is a refund of its expense', async () => {
    const content = csv(
      'Date,Details,Debit,Credit',
      '2026-05-01,Kettle,35,',
      '2026-05-02,Milk,35,',
      '2026-05-03,Kettle back,-35,',
    );
    const { records, ...result } = await imported(content);
    expect(result).toMatchObject({ income: 0, expense: 35, balance: -35 });
    expect(records[2]).toMatchObject({ mark: 'refund', linkId: records[0].id });
  });
});

describe('nothing that looks like money is passed over', () => {
  test.each([
    ['on top of the amount', '-60.00,1.50,138.50', 61.5],
    ['within the amount', '-60.00,1.50,140.00', 60],
  ])('the balance shows a fee to be %s', async (_name, cells, expense) => {
    const content = csv('Date,Amount,Fee,Balance', '2026-05-01,200,0,200', `2026-05-02,${cells}`);
    expect(await imported(content)).toMatchObject({ expense, balance: 200 - expense, checks: AGREES });
  });

  test('a fee that no balance confirms is asked about, and one with no amount counts', async () => {
    const content = csv('Date,Debit,Credit,Charges', '2026-05-01,60,,1.50', '2026-05-02,0,,3.00');
    expect(await asked(content)).toMatchObject({ about: 'fee', fee: 150 });
    expect((await imported(content, { feeInside: false })).balance).toBe(-64.5);
  });

  test('the unknown one of two columns of amounts is the other side', async () => {
    const content = csv(
      'Date,Paid in,Taken,Left',
      '2026-05-01,"1,400.00",,"1,400.00"',
      '2026-05-02,,-350.00,"1,050.00"',
    );
    expect(await asked(content)).toMatchObject({ about: 'column', column: 3 });
    expect((await imported(content, { passed: [3] })).balance).toBe(1050);
  });

  test.each([
    ['amounts', 'Levy', ['0.20', '0.35', '']],
    ['currency codes', 'Unit', ['USD', 'GBP', 'USD']],
    ['two unknown words', 'Stav', ['Hotovo', 'Chyba', 'Hotovo']],
  ])('an unused column of %s is asked about', async (_name, name, cells) => {
    const content = csv(`Date,${name},Debit,Credit`, ...cells.map((cell) => `2026-05-01,${cell},5,`));
    expect(await asked(content)).toMatchObject({ about: 'column', column: 1 });
  });

  test('a failed row is listed and can be taken, and an unknown status is asked about', async () => {
    const content = csv('Date,Debit,Credit,Status', '2026-05-01,,90,Success', '2026-05-02,15,,Declined');
    expect(await imported(content)).toMatchObject({ balance: 90, leftOut: ['3 didNotHappen'] });
    expect((await imported(content, { chosen: { 3: true } })).balance).toBe(75);
    expect(await asked(`${content}\n2026-05-03,4,,On hold`)).toMatchObject({
      about: 'word',
      text: 'On hold',
    });
  });

  test('a status is known by its words, and amounts stay amounts among lines of stars', async () => {
    const content = csv(
      'Date,Debit,Credit,Outcome',
      '***,***,***,',
      '2026-05-01,,90,OK',
      '2026-05-02,15,,Bounced',
    );
    expect(await asked(content)).toMatchObject({ about: 'word', text: 'Bounced' });
    expect((await imported(content, { meanings: { 'status bounced': 'failed' } })).balance).toBe(90);
  });

  test('long decimals are rounded and counted, but a dinar’s third decimal waits for her', async () => {
    const file = (...amounts) =>
      csv('Date,Debit,Credit', ...amounts.map((amount) => `2026-05-01,${amount},`));
    const content = file('7.126503', '4.200000000000001', '2.5025E+02', '１０．２５');
    expect(await imported(content)).toMatchObject({ expense: 271.83, counts: { 'import.rounded': 2 } });
    const { preview } = await previewCsv(await startedBook(), file('0.875', '1.250'), { currency: 'KWD' });
    expect(preview.items.map(({ cause }) => cause?.key)).toEqual(['amount.twoDecimals', undefined]);
  });
});

test('the text of every column is kept', async () => {
  const content = csv(
    'date,title,memo,tag,shared,debit',
    '2026-05-01,Tailor,,null,false,9',
    '2026-05-02,Bus,to town,work,true,2',
  );
  expect((await imported(content)).records.map(({ note }) => note)).toEqual([
    'Tailor',
    'to town · Bus · work',
  ]);
});

test('a time in UTC falls on the day that it was on the phone', async () => {
  const zone = process.env.TZ;
  process.env.TZ = 'Asia/Dhaka';
  onTestFinished(() => void (zone ? (process.env.TZ = zone) : delete process.env.TZ));
  const times = [
    '2026-05-31T19:15:00Z',
    '2026-05-31 22:00:00+00:00',
    '2026-05-31T23:00:00-04:00',
    '2026-05-31 23:00',
  ];
  const { records } = await imported(csv('Date,Debit', ...times.map((time, at) => `${time},${at + 1}`)));
  expect(records.map(({ amount, date }) => `${amount} ${date}`).sort()).toEqual([
    '100 2026-06-01',
    '200 2026-06-01',
    '300 2026-05-31',
    '400 2026-05-31',
  ]);
});

describe('wallets', () => {
  const BY_PAYEE = csv(
    'Account,Date,Payee,Outflow,Inflow',
    'Giro,2026-05-01,Starting Balance,0,900',
    'Giro,2026-05-02,Chemist,12,0',
    'Giro,2026-05-03,Transfer : Jar,150,0',
    'Jar,2026-05-04,Transfer : Giro,0,150',
  );

  test('two rows that are one transfer become one', async () => {
    const { book, records, ...result } = await imported(BY_PAYEE);
    expect(result).toMatchObject({ opening: 900, income: 0, expense: 12, wallets: { Giro: 738, Jar: 150 } });
    expect(records.filter(({ mark }) => mark === 'transfer').map(({ linkId }) => linkId)).toEqual([
      records[2].id,
      records[2].id,
    ]);
    expect(await book.read(wrongTotals)).toEqual([]);
    await book.write(undoImport);
    expect(await book.read(listWallets)).toHaveLength(1);
  });

  test('a file with transfers adds nothing the second time', async () => {
    const { book } = await imported(BY_PAYEE);
    expect((await previewCsv(book, BY_PAYEE)).preview.drafts).toEqual([]);
  });

  test('a transfer of one row names its other wallet', async () => {
    const content = csv(
      'Date,Mode,Category,Amount,Type',
      '2026-05-01,Bank,Pay,80,Income',
      '2026-05-02,Bank,cash,30,Transfer-Out',
      '2026-05-03,Cash,Food,4,Expense',
    );
    expect(await imported(content)).toMatchObject({
      income: 80,
      expense: 4,
      wallets: { Bank: 50, Cash: 26 },
    });
  });

  test('a category that quotes another wallet is a transfer', async () => {
    const content = csv(
      'Date,Account,Category,Amount',
      "2026-05-01,Card,To 'Jar',-40",
      "2026-05-01,Jar,From 'Card',40",
    );
    expect(await imported(content, { direction: 1 })).toMatchObject({
      income: 0,
      expense: 0,
      wallets: { Card: -40, Jar: 40 },
    });
  });

  test('another bank’s identical fee is no repeat', async () => {
    const content = csv('Date,Details,Debit', '2026-05-01,Monthly fee,3');
    const { book } = await imported(content);
    expect((await imported(content, { walletId: null }, book)).wallets).toEqual({ Cash: -3, book: -3 });
  });

  test('ways to pay are no wallets when one balance runs through them', async () => {
    const content = csv(
      'Date,Mode,Debit,Credit,Balance',
      '2026-05-01,UPI,5,,95',
      '2026-05-02,ATM,20,,75',
      '2026-05-03,UPI,5,,70',
    );
    expect((await imported(content)).wallets).toEqual({ Cash: 70 });
  });
});
