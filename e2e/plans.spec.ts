import { expect, SAMPLE, test } from './app';

async function addTransaction(app, amount, ...taps) {
  await app.tap('transaction.add');
  for (const key of taps) await app.tap(key);
  await app.type('common.amount', amount);
  await app.tap('common.save');
}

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
  await expect(app.field('stock.quantity')).toHaveValue('6');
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
});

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

test('acceptance check 7: a project with income 1000 and expense 400 shows a profit of 600', async ({
  app,
  page,
}) => {
  await app.onboard();
  await app.go('projects', 'project.add');
  await app.type('common.name', 'Project A');
  await app.tap('common.save');
  await app.row('Project A').click();
  await addTransaction(app, '1000', 'common.income');
  await addTransaction(app, '400');
  await expect(page.getByTestId('project-USD').last()).toHaveText(
    'Income$1,000.00Expense$400.00Profit$600.00',
  );
});

test('a closed project is not offered for a new transaction, yet an old one keeps it', async ({ app }) => {
  await app.startWithSample();
  await app.go('projects');
  await app.row(SAMPLE.project).click();
  await app.tap('project.close');
  await app.row('First instalment').click();
  await expect(app.control('combobox', 'project.one').locator('option:checked')).toHaveText(SAMPLE.project);
  await app.tap('common.save');
  await app.go('home', 'transaction.add');
  await expect(app.button('preset.food')).toBeVisible();
  await expect(app.control('combobox', 'project.one')).toHaveCount(0);
});

test('deleting a project returns to the list, and its transactions stay', async ({ app }) => {
  await app.startWithSample();
  await app.go('projects');
  await app.row(SAMPLE.project).click();
  await app.tap('project.edit');
  await app.tap('common.delete');
  await app.tap('common.delete');
  await expect(app.message('project.empty')).toBeVisible();
  await app.go('home');
  await expect(app.row('First instalment')).toBeVisible();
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
