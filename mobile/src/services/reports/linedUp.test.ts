import { expect, test } from 'vitest';
import { addRecord } from '#/db/records';
import { monthPeriod } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import { readReport } from '#testing/reports';
import { startedBook } from '#testing/sqlite';

test('a report in taka has no decimals until one amount needs them, and then all have them', async () => {
  const book = await startedBook();
  const spend = (amount) =>
    book.write(addRecord, 'transactions', transactionDraft({ amount, currency: 'BDT', date: '2026-03-04' }));
  async function amounts() {
    const request = { type: 'transactions', period: monthPeriod('2026-03'), currency: 'BDT' };
    const { table } = await readReport(book, request, { defaultCurrency: 'BDT' });
    return [...new Set(table.join().match(/৳[\d.]+/g))].sort();
  }
  await spend(120_00);
  expect(await amounts()).toEqual(['৳0', '৳120']);
  await spend(50);
  await spend(1_50);
  expect(await amounts()).toEqual(['৳0.00', '৳0.50', '৳1.50', '৳120.00', '৳122.00']);
});
