import { addRecord } from '#/db/records';
import { customerDraft, entryDraft } from '#testing/drafts';
import { expect, test } from '../app';

test('a deleted customer comes back with her due after a restart, and a category goes for good', async ({
  app,
  page,
}) => {
  await app.start({}, async (db) => {
    const id = await addRecord(db, 'customers', customerDraft({ name: 'Debtor' }));
    await addRecord(db, 'ledgerEntries', entryDraft(id, { amount: 700_00 }));
  });
  await app.go('ledger');
  await app.row('Debtor').last().click();
  await app.tap('ledger.editCustomer');
  await app.tap('common.delete');
  await app.tap('common.delete');
  await expect(app.text('Deleted: Debtor')).toBeVisible();

  await app.reload();
  await app.go('more', 'category.title');
  await page.getByRole('button', { name: 'Delete Food' }).click();
  await app.tap('common.delete');
  await expect(app.text('Deleted: Food')).toBeVisible();
  await app.tap('common.back');
  await app.tap('deleted.title');
  await app.row('Food').click();
  await app.tap('deleted.forGood');
  await expect(app.message('deleted.forGoodWarning')).toBeVisible();
  await app.tap('deleted.forGood');
  await app.row('Debtor').click();
  await app.tap('restore.action');
  await expect(app.message('deleted.empty')).toBeVisible();

  await app.tap('common.back');
  await app.go('ledger');
  await expect(app.row('Debtor').last()).toContainText('$700.00');
});
