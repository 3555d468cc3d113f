import { FIRST_WALLET_ID as CASH } from '@ledger/shared';
import { expect, test } from 'vitest';
import { saveRefund } from '#/db/money/refunds';
import { saveTransfer } from '#/db/money/transfers';
import { addRecord } from '#/db/records';
import { monthPeriod } from '#/lib/time/days';
import { transactionDraft, transferDraft, walletDraft } from '#testing/drafts';
import { readReport } from '#testing/reports';
import { startedBook } from '#testing/sqlite';

test('the transactions report names wallets, keeps a transfer out of its totals, and takes off a refund', async () => {
  const book = await startedBook();
  const bank = await book.write(addRecord, 'wallets', walletDraft());
  await book.write(saveTransfer, undefined, transferDraft(bank, CASH, 300_00, { fee: 2_50 }));
  const expenseId = await book.write(addRecord, 'transactions', transactionDraft({ amount: 120_00 }));
  await book.write(saveRefund, undefined, {
    expenseId,
    walletId: bank,
    amount: 45_00,
    date: '2026-03-11',
    note: '',
  });

  const { table } = await readReport(book, { type: 'transactions', period: monthPeriod('2026-03') }, {});
  expect(table.map((cells) => cells.slice(1).join('|'))).toEqual([
    expect.stringMatching(/^Transfer.*Bank to Cash\|\$300\.00\|*$/s),
    expect.stringMatching(/^Transfer fee.*Bank\|\|\|\$2\.50$/s),
    expect.stringMatching(/^Uncategorized.*Cash\|\|\|\$120\.00$/s),
    expect.stringMatching(/^Refund.*Bank\|\|\|-\$45\.00$/s),
    'Total||$0.00|$77.50',
  ]);
});
