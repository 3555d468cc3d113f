import { expect, test } from '../app';
import { addTransaction } from '../money/transactions';

test('nothing that she does in the sample book reaches her own', async ({ app }) => {
  await app.install();
  await app.tap('sample.offer');
  await addTransaction(app, '4321');
  await expect(app.row(/4,321/).first()).toBeVisible();
  await expect(app.button('backup.riskNever')).toBeHidden();
  await app.go('ledger');
  await expect(app.row(app.t('sample.tailor')).first()).toBeVisible();
  await app.go('more');
  await expect(app.button('settings.title')).toBeVisible();
  await expect(app.button('account.title')).toBeHidden();
  await app.tap('settings.title');
  await app.tap('settings.themeDark');
  await expect(app.button('settings.themeDark')).toBeChecked();

  await app.tap('sample.leave');
  await app.tap('onboarding.continue');
  await expect(app.message('home.empty')).toBeVisible();
  await expect(app.button('sample.leave')).toBeHidden();
  await app.go('more', 'settings.title');
  await expect(app.button('settings.themeSystem')).toBeChecked();
  await expect(app.message('settings.businessHint')).toBeVisible();
});
