import { FIRST_WALLET_ID } from '@ledger/shared';
import { saveTransfer } from '#/db/money/transfers';
import { addRecord } from '#/db/records';
import { today } from '#/lib/time/clock';
import { transactionDraft, transferDraft, walletDraft } from '#testing/drafts';
import { expect, test } from '../app';
import { addWallet, openWallet, pickWallet } from './wallets';

async function saveToHome(app) {
  await app.tap('common.save');
  await app.heading('tab.home').waitFor();
}

async function enter(app, amount, wallet, { taps = [], currency = '', note = '' } = {}) {
  await app.tap('transaction.add');
  for (const key of taps) await app.tap(key);
  await app.type('common.amount', amount);
  await pickWallet(app, 'wallet.one', wallet);
  if (currency) await app.choose('common.currency', currency);
  await app.type('common.note', note);
  await saveToHome(app);
}

async function startTransfer(app, amount, from, to) {
  await app.tap('transaction.add');
  await app.tap('transfer.one');
  await app.type('common.amount', amount);
  await pickWallet(app, 'transfer.from', from);
  await pickWallet(app, 'transfer.to', to);
}

test('a household month in four wallets gives every figure, after a reload', async ({ app, page }) => {
  test.slow();
  await app.onboard();
  await app.tap('transaction.addOpening');
  await app.type('common.amount', '200');
  await saveToHome(app);
  await page.getByTestId('balance-USD').click();
  await addWallet(app, 'wallet.bank', '3,000');
  await addWallet(app, 'wallet.card', '850');
  await addWallet(app, 'wallet.loan');
  await app.tap('common.back');

  await enter(app, '4200', 'Bank', { taps: ['common.income', 'preset.salary'] });
  await enter(app, '1400', 'Bank', { taps: ['preset.rent'] });
  await startTransfer(app, '300', 'Bank', 'Cash');
  await app.type('transfer.fee', '2.50');
  await saveToHome(app);
  await enter(app, '120', 'Card', { taps: ['preset.shopping'], note: 'Shoes' });
  await app.row('Shoes').click();
  await app.tap('refund.one');
  await app.heading('refund.one').waitFor();
  await app.type('common.amount', '121');
  await app.tap('common.save');
  await expect(app.message('refund.tooMuch')).toBeVisible();
  await app.type('common.amount', '45');
  await app.tap('common.save');
  await expect(app.message('refund.done')).toBeVisible();
  await app.tap('common.cancel');
  await startTransfer(app, '850', 'Bank', 'Card');
  await saveToHome(app);
  await startTransfer(app, '540', 'Bank', 'Cash');
  await app.choose('transfer.toCurrency', 'EUR');
  await app.type('transfer.toAmount', '500');
  await expect(app.text('Rate: 1 EUR = 1.08 USD')).toBeVisible();
  await saveToHome(app);
  await enter(app, '62', 'Cash', { currency: 'EUR' });
  await startTransfer(app, '300', 'Cash', 'Loan');
  await expect(app.control('combobox', 'common.currency')).toHaveValue('EUR');
  await app.choose('common.currency', 'USD');
  await saveToHome(app);
  await startTransfer(app, '100', 'Loan', 'Cash');
  await saveToHome(app);

  await app.reload();
  for (const wallet of ['Bank, $4,107.50', 'Cash, $300.00, €438.00', 'Card, -$75.00', 'Loan, $200.00'])
    await expect(page.getByRole('button', { name: wallet, exact: true })).toBeVisible();
  await expect(page.getByTestId(/^balance-/)).toHaveText([/\$4,532\.50$/, /€438\.00$/]);
  for (const figure of ['$4,200.00', '$1,477.50', '€62.00'])
    await expect(page.getByTestId('flow-month')).toContainText(figure);
  await expect(app.row('Transfer, Bank to Card')).toHaveCount(1);
  await app.tap('history.title');
  await expect(app.row('Transfer, Bank to Card')).toHaveCount(1);
  await app.tap('history.byCategory');
  await expect(app.row('Shopping, $75.00')).toBeVisible();
});

const twoWallets = async (db) => {
  const bank = await addRecord(db, 'wallets', walletDraft());
  await addRecord(
    db,
    'transactions',
    transactionDraft({ type: 'income', amount: 50_000, walletId: bank, date: today() }),
  );
  await addRecord(db, 'transactions', transactionDraft({ note: 'Tea', date: today() }));
  await saveTransfer(db, undefined, transferDraft(bank, FIRST_WALLET_ID, 10_000, { date: today() }));
};

test('a count books the difference, and a deleted wallet hands its records on until that is undone', async ({
  app,
  page,
}) => {
  await app.start({}, twoWallets);
  await openWallet(app, 'Bank');
  await app.tap('count.title');
  await app.type('count.real', '390');
  await app.tap('common.save');
  await expect(
    app.row('Difference at count, Today, -$10.00, $390.00 in the wallet afterwards'),
  ).toBeVisible();
  await expect(
    app.row('Transfer, Bank to Cash, Today, -$100.00, $400.00 in the wallet afterwards'),
  ).toBeVisible();

  await app.tap('wallet.edit');
  await app.tap('common.delete');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await expect(app.row('Cash, $480.00')).toBeVisible();
  await app.tap('common.undo');
  await expect(app.row('Bank, $390.00')).toBeVisible();
  await expect(app.row('Cash, $90.00')).toBeVisible();
});

test('History finds a wallet by name, and moves selected rows to another', async ({ app, page }) => {
  await app.start({}, twoWallets);
  await app.tap('history.title');
  await expect(page.getByTestId('record')).toHaveCount(3);
  await page.getByRole('searchbox').fill('cash');
  await expect(page.getByTestId('record')).toHaveCount(2);
  await expect(app.message('history.records', { count: 2 })).toBeVisible();
  await app.row('Tea').click({ delay: 700 });
  await app.tap('wallet.moveRecords');
  await page.getByRole('radio', { name: 'Bank' }).click();
  await expect(page.getByTestId('record')).toHaveCount(1);
  await app.tap('common.undo');
  await expect(app.row('Tea, Uncategorized, Cash')).toBeVisible();
});

test('the form starts in the last wallet, and a transfer is refused, corrected and deleted whole', async ({
  app,
  page,
}) => {
  await app.start({}, twoWallets);
  await enter(app, '5', 'Bank');
  await startTransfer(app, '20', 'Bank', 'Bank');
  await app.tap('common.save');
  await expect(app.message('transfer.sameSides')).toBeVisible();
  await app.tap('common.expense');
  await app.tap('transaction.saveAndAdd');
  await expect(app.message('transaction.saved', { amount: '$20.00' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Wallet, Bank' })).toBeChecked();
  await app.reload();
  await app.tap('transaction.add');
  await expect(page.getByRole('checkbox', { name: 'Wallet, Bank' })).toBeChecked();
  await app.tap('common.cancel');

  await app.row('Transfer, Bank to Cash').click();
  await app.type('common.amount', '150');
  await app.type('transfer.fee', '1');
  await saveToHome(app);
  await expect(app.row('Bank, $324.00')).toBeVisible();
  await app.row('Transfer fee').click();
  await app.tap('common.delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(app.row('Bank, $475.00')).toBeVisible();
  await expect(app.row(/^Cash, -\$10.00$/)).toBeVisible();
});

test('a new loan is a debt', async ({ app, page }) => {
  await app.start();
  await app.go('more', 'wallet.title');
  await addWallet(app, 'wallet.loan', '300');
  await app.go('home');
  await expect(page.getByTestId('balance-USD')).toContainText(app.money(-300_00));
});
