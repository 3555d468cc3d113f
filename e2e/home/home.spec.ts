import { addRecord } from '#/db/records';
import { transactionDraft } from '#testing/drafts';
import { expect, test } from '../app';
import { addBusyShop } from './busyShop';

test.use({ viewport: { width: 360, height: 640 } });

test('at 360×640 the first screenful says how she is doing', async ({ app, page }) => {
  await app.start({ defaultCurrency: 'BDT' }, (db) => addBusyShop(db, 'BDT'));
  const cards = ['balance-BDT', 'flow-month', 'shop-card'].map((id) => page.getByTestId(id));
  for (const part of [...cards, app.row(/^Bank, /), app.row('Due and coming, 1'), app.row('Low stock, 1')])
    await expect(part).toBeInViewport({ ratio: 1 });
  await expect(cards[1]).toContainText('Income৳21,500৳18,000Expense৳6,250৳9,400');
});

test('money in and out are one tap away, and a picture files it above the keyboard', async ({
  app,
  page,
}) => {
  await app.start();
  for (const [button, amount, category] of [
    ['home.addIncome', '100', 'Salary'],
    ['home.addExpense', '30', 'Rent'],
  ]) {
    await app.tap(button);
    await expect(app.field('common.amount')).toBeFocused();
    await page.keyboard.type(amount);
    await page.getByRole('checkbox', { name: category }).click();
    await app.tap('common.save');
    await expect(app.row(`${category}, Today`)).toBeVisible();
  }
  await expect(page.getByTestId('balance-USD')).toHaveText('Balance$70.00');
});

test('the first of a month is set against one day', async ({ app, page }) => {
  await page.clock.setFixedTime('2026-04-01T12:00');
  await app.start({}, (db) => addRecord(db, 'transactions', transactionDraft({ date: '2026-03-01' })));
  await expect(app.text('against Mar 1')).toBeVisible();
});
