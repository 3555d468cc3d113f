import { addRecord } from '#/db/records';
import { startCashBox } from '#/db/shop/cash/wallets';
import { today } from '#/lib/time/clock';
import { customerDraft } from '#testing/drafts';
import { productDraft } from '#testing/plans';
import { expect, test, type App } from '../app';
import { settle } from '../phone';

const openShop = (app: App) =>
  app.start({}, async (db) => {
    await addRecord(db, 'customers', customerDraft({ name: 'Rahim' }));
    await startCashBox(db, { currency: 'USD', date: today(), balance: 1000_00 });
    for (const product of [
      { name: 'Rice', sku: 'R-1', quantity: 50_000, cost: 60_00, price: 70_00 },
      { name: 'Oil', unit: 'L', quantity: 20_000, cost: 160_00, price: 180_00 },
      { name: 'Salt', quantity: 2000, price: 30_00 },
    ])
      await addRecord(db, 'products', productDraft(product));
  });

/** Picks the first match, and types the quantity wherever the cursor then is. */
async function addItem(app: App, search: string, name: string, quantity: string) {
  await app.tap('items.add');
  await expect(app.field('items.search')).toBeFocused();
  await app.page.keyboard.type(search);
  await settle(app.page);
  await app.page.getByRole('dialog').getByRole('button', { name }).click();
  await expect(app.page.getByRole('textbox', { name: `${name}, Quantity` })).toBeFocused();
  await app.page.keyboard.type(quantity);
}

test('a three-item sale, part paid, takes at most 10 taps, and moves the due, the cash and the stock', async ({
  app,
  page,
}) => {
  await openShop(app);
  await app.go('ledger');
  await page.evaluate(() => {
    window.taps = 0;
    document.addEventListener('pointerdown', () => window.taps++, true);
  });
  await app.row('Rahim').last().click();
  await app.tap('ledger.creditSale');
  await addItem(app, 'r-1', 'Rice', '10');
  await addItem(app, 'oi', 'Oil', '2');
  await addItem(app, 'sa', 'Salt', '0.5');
  await expect(page.getByTestId('items-total')).toHaveText('Total$1,075.00');
  await app.field('ledger.paidNow').click();
  await page.keyboard.type('400');
  await app.tap('common.save');
  await expect(page.getByTestId('customer-balance')).toHaveText('$675.00due');
  expect(await page.evaluate(() => window.taps)).toBe(10);

  await app.tap('ledger.receipt');
  await expect(app.field('messages.message')).toHaveValue(
    /Rice, 10 kg x \$70.00: \$700.00\nOil, 2 L x \$180.00: \$360.00\nSalt/,
  );
  await app.tap('common.back');

  await app.tap('ledger.payment');
  await app.tap('ledger.return');
  await app.row('Add item, Oil').click();
  await page.keyboard.type('1');
  await app.tap('common.save');
  await expect(page.getByTestId('customer-balance')).toHaveText('$495.00due');

  await app.reload();
  await app.go('ledger', 'wallet.cashBox');
  await expect(app.text('$1,400.00').first()).toBeVisible();
  await app.go('stock');
  await expect(page.getByTestId('stock-value')).toHaveText('Stock value$5,440.00');
  await expect(app.text('No cost, so not counted: Salt')).toBeVisible();
  await app.row(/^Oil, .*19 L/).click();
  await app.row(/Credit sale, .*Rahim/).click();
  await expect(page.getByTestId('items-total')).toHaveText('Total$1,075.00');
});

test('a cash sale of more than is in stock offers to add the rest, and has a receipt', async ({
  app,
  page,
}) => {
  await openShop(app);
  await app.go('ledger', 'wallet.cashBox', 'cash.sale');
  await addItem(app, '', 'Salt', '5');
  await addItem(app, 'Bag', 'Bag', '1');
  await app.tap('common.save');
  await expect(app.message('amount.needed')).toBeVisible();
  await page.getByRole('textbox', { name: 'Bag, Price' }).fill('5');
  await app.tap('common.save');
  await expect(app.text('Salt: 3 kg missing')).toBeVisible();
  await app.tap('items.addMissing');

  await app.row(/Salt, Bag/).click();
  await app.type('ledger.discount', '5');
  await app.tap('ledger.receipt');
  await expect(app.text(/Receipt no. 1.*Bag, 1 x \$5.00: \$5.00.*Discount: \$5.00.*\$150.00/s)).toBeVisible();
  await app.tap('messages.receiptPdf');
  await expect(page.frameLocator('iframe').getByText('Salt, 5 kg x $30.00')).toBeVisible();

  await app.reload();
  await app.go('stock');
  await app.row(/^Salt, .*, 0 kg/).click();
  await app.row('Cash sale').click();
  await app.tap('common.delete');
  await app.tap('common.delete');
  await expect(page.getByTestId('in-stock')).toHaveText('In stock5 kg');
});

test('returning all of a discounted sale leaves nothing owed either way', async ({ app, page }) => {
  await openShop(app);
  await app.go('ledger');
  await app.row('Rahim').last().click();
  await app.tap('ledger.creditSale');
  await addItem(app, 'oi', 'Oil', '2');
  await app.type('ledger.discount', '10');
  await app.tap('common.save');
  await expect(page.getByTestId('customer-balance')).toHaveText('$350.00due');

  await app.tap('ledger.payment');
  await app.tap('ledger.return');
  await app.row('Add item, Oil').click();
  await page.keyboard.type('2');
  await expect(page.getByTestId('items-total')).toHaveText('Total$350.00');
  await expect(page.getByTestId('balance-after')).toContainText(app.t('ledger.settled'));
  await app.tap('common.save');
  await app.tap('ledger.receipt');
  await expect(app.field('messages.message')).toHaveValue(
    /Total: \$360.00\nDiscount: \$10.00\nReturn: \$350.00/,
  );
});
