import fc from 'fast-check';
import { expect, test } from 'vitest';
import { summarize } from '#/db/history/figures';
import { listCategories } from '#/db/money/categories';
import { addRecord, setDeleted } from '#/db/records';
import { netOf, NO_TOTALS } from '#/lib/history/totals';
import { recordsOf, SIDES, watchedSide } from '#/lib/history/trends/figures';
import { firstOfPastYear, yearPeriodFrom } from '#/lib/history/trends/periods';
import { filterOf, firstView } from '#/lib/history/view';
import { monthPeriod, shiftDay } from '#/lib/time/days';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { readComparison, readGroupMonths, readMonths } from './pictures';
import { readMonthTable } from './table';

const today = fc.constantFrom('2026-03-01', '2026-03-12', '2026-03-31');
const currency = fc.constantFrom('BDT', 'BDT', 'USD');
const records = fc.array(
  fc.record({
    daysAgo: fc.oneof(fc.integer({ min: -5, max: 62 }), fc.integer({ min: 330, max: 400 }), fc.nat(500)),
    amount: fc.constantFrom(1, 30_50, 500_00, 99_999_999_999),
    plus: fc.boolean(),
    currency,
    group: fc.nat(2),
    mark: fc.constantFrom(null, null, null, 'opening', 'discount', 'refund'),
    ofShop: fc.boolean(),
    gone: fc.constantFrom(false, false, false, true),
  }),
  { minLength: 60, maxLength: 100 },
);

/** Each row is stored as a transaction and as an entry, so all four books have records. */
async function store(rows, day) {
  const book = await startedBook();
  const add = (kind, draft) => book.write(addRecord, kind, draft);
  const categories = [null, ...(await book.read(listCategories)).map(({ id }) => id)];
  const box = { name: 'Till', kind: 'cash', scope: 'business', position: 1, archived: false };
  const inShop = { walletId: await add('wallets', box), scope: 'business' };
  const parties = {};
  for (const { daysAgo, amount, plus, currency, group, mark, ofShop, gone } of rows) {
    const [date, party] = [shiftDay(day, -daysAgo), ofShop ? 'supplier' : 'customer'];
    const name = `${party} ${group} ${currency}`;
    parties[name] ??= await add('customers', customerDraft({ name, currency, party }));
    const id = await add(
      'transactions',
      transactionDraft({
        ...{ date, amount, currency, type: plus ? 'income' : 'expense', categoryId: categories[group] },
        ...{
          opening: mark === 'opening',
          mark: mark === 'refund' && !plus ? mark : null,
          ...(ofShop && inShop),
        },
      }),
    );
    const marked = mark === 'opening' || (mark === 'discount' && !plus);
    const entry = { date, amount, kind: plus ? 'credit' : 'payment', mark: marked ? mark : null };
    const entryId = await add('ledgerEntries', entryDraft(parties[name], entry));
    if (!gone) continue;
    await book.write(setDeleted, 'transactions', [id], true);
    await book.write(setDeleted, 'ledgerEntries', [entryId], true);
  }
  return book;
}

async function expectAsInHistory(book, asked, day) {
  const year = await book.read(readMonths, asked);
  /** What History shows once the bar is tapped. */
  async function opened(bar) {
    const view = firstView(recordsOf(year, bar), day);
    const summaries = await book.read(summarize, { scope: view.scope, filter: filterOf(view) });
    expect(summaries.map((summary) => summary.currency)).toEqual(summaries.map(() => year.currency));
    return summaries[0] ?? { totals: NO_TOTALS };
  }

  for (const { month, plus, minus, balance } of year.months) {
    const shown = await opened({ period: monthPeriod(month) });
    expect(shown.totals).toMatchObject({ plus, minus });
    expect(balance).toBe(asked.scope === 'cash' ? undefined : (shown.balance?.closing ?? 0));
  }

  const { compared, rises } = await book.read(readComparison, asked, day);
  for (const { period, totals } of compared)
    for (const side of SIDES) expect((await opened({ period, side })).totals[side]).toBe(totals[side]);
  const side = watchedSide(asked.scope);
  for (const { groupId, amount, before } of rises)
    for (const [index, figure] of [amount, before].entries())
      expect((await opened({ period: compared[index].period, side, groupId })).totals[side]).toBe(figure);

  const table = await book.read(readMonthTable, year, asked.first);
  const whole = (await opened({ period: yearPeriodFrom(asked.first) })).totals;
  expect([table.net.total, table.reduced.total]).toEqual([netOf(whole), whole.reduced]);
  for (const side of SIDES) {
    const { amounts, groups } = table.sides[side];
    expect(amounts).toEqual(year.months.map((figures) => figures[side]));
    expect(groups.reduce((sum, { total }) => sum + total, 0)).toBe(whole[side]);
    for (const { groupId, amounts } of groups) {
      const { months } = await book.read(readGroupMonths, asked, groupId);
      expect(months.map((figures) => figures[side])).toEqual(amounts);
      for (const { month, plus, minus } of months)
        expect((await opened({ period: monthPeriod(month), groupId })).totals).toMatchObject({ plus, minus });
    }
  }
  return rises.length;
}

test('every figure of every chart is the one that History shows when its bar is tapped', async () => {
  let rises = 0;
  await fc.assert(
    fc.asyncProperty(records, today, currency, async (rows, day, currency) => {
      const book = await store(rows, day);
      for (const scope of ['personal', 'business', 'suppliers', 'cash'])
        rises += await expectAsInHistory(book, { scope, currency, first: firstOfPastYear(day) }, day);
    }),
    { seed: 18, numRuns: 6 },
  );
  expect(rises).toBeGreaterThan(5);
}, 60_000);

test('the categories that rose most come by amount, and days after today’s date count in neither month', async () => {
  const book = await startedBook();
  const [tea, rent, fuel] = (await book.read(listCategories)).map(({ id }) => id);
  for (const [categoryId, date, amount] of [
    [tea, '2026-02-03', 1_00],
    [tea, '2026-03-03', 9_00],
    [tea, '2026-03-13', 900_00],
    [rent, '2026-02-12', 500_00],
    [rent, '2026-02-13', 500_00],
    [rent, '2026-03-12', 550_00],
    [fuel, '2026-02-01', 40_00],
    [fuel, '2026-03-01', 30_00],
  ])
    await book.write(
      addRecord,
      'transactions',
      transactionDraft({ categoryId, date, amount, currency: 'BDT' }),
    );
  expect(await book.read(readComparison, { scope: 'personal', currency: 'USD' }, '2026-03-12')).toMatchObject(
    {
      currency: 'BDT',
      largestId: rent,
      rises: [
        { groupId: rent, amount: 550_00, before: 500_00 },
        { groupId: tea, amount: 9_00, before: 1_00 },
      ],
    },
  );
});
