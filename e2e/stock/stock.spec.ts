import { addRecord } from '#/db/records';
import { saveMove } from '#/db/stock/moves';
import { productDraft } from '#testing/plans';
import { expect, test } from '../app';

test('acceptance check 5: removing 6 of 5 says "Not enough stock", and 5 stay', async ({ app, page }) => {
  await app.onboard();
  await app.go('stock', 'stock.add');
  await app.type('common.name', 'Soap');
  await app.type('stock.starting', '5');
  await app.type('stock.lowAt', '4');
  await app.tap('common.save');
  await app.row('Soap').click();
  await app.tap('stock.adjust');
  await app.type('stock.quantity', '-6');
  await app.tap('common.save');
  await expect(app.text('Not enough stock')).toBeVisible();
  await expect(app.field('stock.quantity')).toHaveValue('-6');
  await app.tap('common.cancel');
  await app.tap('form.discard');
  await expect(page.getByTestId('in-stock')).toHaveText('In stock5');

  await app.tap('stock.adjust');
  await app.tap('stock.removeFrom');
  await app.type('stock.quantity', '১.২৫০');
  await app.type('stock.reason', 'Damaged');
  await app.tap('common.save');
  await expect(page.getByTestId('in-stock')).toHaveText('In stock3.75');
  await expect(app.text('Damaged')).toBeVisible();
  await expect(app.message('stock.low')).toBeVisible();

  await app.row('Damaged').click();
  await app.field('stock.quantity').fill('');
  await app.field('stock.quantity').pressSequentially('-1-2');
  await expect(app.text('= -3').or(app.text('= −3'))).toBeVisible();
  await app.tap('common.save');
  await expect(page.getByTestId('in-stock')).toHaveText('In stock2');
  await app.row('Damaged').click();
  await app.tap('common.delete');
  await app.tap('common.delete');
  await expect(page.getByTestId('in-stock')).toHaveText('In stock5');
});

test('deleting a product that a finished month holds empties and archives it, and Undo puts it back', async ({
  app,
  page,
}) => {
  await app.start({}, async (db) => {
    const productId = await addRecord(db, 'products', productDraft());
    await saveMove(db, undefined, { productId, delta: 1700, reason: '', date: '2020-01-10' });
  });
  await app.go('stock');
  await app.row('Rice').click();
  await app.tap('stock.edit');
  await app.tap('common.delete');
  await expect(app.text(/earlier reports.*2 kg/)).toBeVisible();
  await app.tap('common.delete');
  await expect(page.getByTestId('in-stock')).toHaveText('In stock0 kg');
  await app.tap('common.undo');
  await expect(page.getByTestId('in-stock')).toHaveText('In stock2 kg');

  await app.tap('stock.edit');
  await app.tap('ledger.archive');
  await app.tap('common.back');
  await expect(app.button('ledger.archived')).toBeVisible();
  await expect(app.row('Rice')).toHaveCount(0);
  await app.tap('ledger.archived');
  await expect(app.row(/^Rice, .*2 kg, Archived/)).toBeVisible();
});
