import { expect, SAMPLE, test } from '../app';
import { addTransaction } from '../money/transactions';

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
