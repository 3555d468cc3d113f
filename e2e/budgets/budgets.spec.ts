import { expect, SAMPLE, test } from '../app';
import { addTransaction } from '../money/transactions';

test('acceptance check 6: Food expenses of 85 turn a budget of 100 amber at 85%', async ({ app, page }) => {
  await app.onboard();
  await app.go('more', 'budget.title', 'budget.add');
  await app.type('common.name', 'Meals');
  await app.choose('common.category', 'Food');
  await app.type('common.amount', '100');
  await app.tap('common.save');
  await app.go('home');
  await addTransaction(app, '85', 'preset.food');
  await addTransaction(app, '40', 'preset.rent');
  await expect(app.row('Meals')).toHaveText('Meals85%$85.00 of $100.00$15.00 left');
  const fill = page.getByRole('progressbar', { name: 'Meals' }).locator('div');
  await expect(fill).toHaveCSS('background-color', 'rgb(245, 166, 35)');
});

test('a budget with no name takes that of its category', async ({ app }) => {
  await app.start();
  await app.go('more', 'budget.title', 'budget.add');
  await app.choose('common.category', 'Rent');
  await app.type('common.amount', '100');
  await app.tap('common.save');
  await expect(app.page.getByRole('progressbar', { name: 'Rent' })).toBeVisible();
});

test('deleting Food says that its budget goes with it', async ({ app }) => {
  await app.startWithSample();
  await app.go('more', 'category.title');
  await app.tap('category.deleteNamed', { name: 'Food' });
  await expect(app.text('1 budget uses it, and will be deleted with it.')).toBeVisible();
  await app.tap('common.delete');
  await app.go('home');
  await expect(app.row('This season')).toBeVisible();
  await expect(app.row(SAMPLE.budget)).toHaveCount(0);
});
