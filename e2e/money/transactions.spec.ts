import { expect, test } from '../app';

async function fillForm(app, { amount, income = false, currency = '', note = '' }) {
  await app.tap('transaction.add');
  if (income) await app.tap('common.income');
  await app.type('common.amount', amount);
  if (currency) await app.choose('common.currency', currency);
  await app.type('common.note', note);
}

async function save(app) {
  await app.tap('common.save');
  await app.heading('tab.home').waitFor();
}

async function add(app, transaction) {
  await fillForm(app, transaction);
  await save(app);
}

async function beforeAndAfterReload(app, check) {
  await check();
  await app.reload();
  await check();
}

const balance = (app, currency = 'USD') => app.page.getByTestId(`balance-${currency}`);
const expectExpense = (app, period, amount) =>
  expect(app.page.getByTestId(`flow-${period}`)).toContainText(`Expense${amount}`);

test('acceptance check 1: a fresh install shows balance 0 and the empty state', async ({ app }) => {
  await app.onboard();
  await beforeAndAfterReload(app, async () => {
    await expect(balance(app)).toHaveText('Balance$0.00');
    await expect(app.text('No transactions yet – add your first one.')).toBeVisible();
  });
});

test('acceptance check 2: income 100 and expense 30.50 leave 69.50', async ({ app }) => {
  await app.onboard();
  await add(app, { amount: '100', income: true });
  await add(app, { amount: '30.50' });
  await beforeAndAfterReload(app, () => expect(balance(app)).toHaveText('Balance$69.50'));
});

test('acceptance check 3: USD and EUR have separate balances, never summed', async ({ app, page }) => {
  await app.onboard();
  await add(app, { amount: '100', income: true });
  await add(app, { amount: '20', income: true, currency: 'EUR' });
  await beforeAndAfterReload(app, async () => {
    await expect(page.getByTestId(/^balance-/)).toHaveText([/\$100\.00$/, /€20\.00$/]);
    await expect(page.locator('body')).not.toContainText('120');
  });
});

test('an expense is "+", the digits and Save', async ({ app, page }) => {
  await app.start();
  await app.tap('transaction.add');
  await expect(app.field('common.amount')).toBeFocused();
  await page.keyboard.type('45');
  await save(app);
  await expectExpense(app, 'today', '$45.00');
});

test('two quick taps on Save make one record, and the same entry made again makes two', async ({ app }) => {
  await app.start();
  await fillForm(app, { amount: '5', note: 'Tea' });
  // Both land before the first write can finish.
  await app.button('common.save').evaluate((button) => [button.click(), button.click()]);
  await beforeAndAfterReload(app, () => expect(app.row('Tea')).toHaveCount(1));
  await add(app, { amount: '5', note: 'Tea' });
  await expect(app.row('Tea')).toHaveCount(2);
});

test('a second tab explains itself, and opens once the first is closed', async ({ app, page, context }) => {
  await app.start();
  await add(app, { amount: '100', income: true });

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(app.t('error.otherTab'))).toBeVisible();
  await add(app, { amount: '30' });

  await page.close();
  await expect(async () => {
    await second
      .getByRole('button', { name: app.t('common.tryAgain') })
      .click({ timeout: 1000 })
      .catch(() => {});
    await expect(second.getByTestId('balance-USD')).toHaveText('Balance$70.00', { timeout: 5000 });
  }).toPass();
});

test.describe('in Dhaka', () => {
  test.use({ timezoneId: 'Asia/Dhaka' });

  test('half past midnight on 1 February is 1 February, though it is January in UTC', async ({
    app,
    page,
  }) => {
    await page.clock.install({ time: '2026-02-01T00:30:00+06:00' });
    await app.start();
    await add(app, { amount: '10', note: 'Tea' });
    await expectExpense(app, 'month', '$10.00');

    await page.clock.setSystemTime('2026-02-20T12:00:00+06:00');
    await app.reload();
    await expect(app.row('Tea')).toContainText('Feb 1');
  });

  test('at midnight on the last of the month, totals start again and forms take the new day', async ({
    app,
    page,
  }) => {
    await page.clock.install({ time: '2026-01-31T23:30:00+06:00' });
    await app.start();
    await add(app, { amount: '10', note: 'Tea' });
    await expectExpense(app, 'today', '$10.00');

    await page.clock.fastForward('31:00');
    await expectExpense(app, 'today', '$0.00');
    await expectExpense(app, 'month', '$0.00');
    await expect(app.row('Tea')).toContainText('Yesterday');

    await add(app, { amount: '3' });
    await expectExpense(app, 'today', '$3.00');
    await expectExpense(app, 'month', '$3.00');
    await expect(balance(app)).toContainText('13.00');
  });
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('1 September, picked on the calendar, stays 1 September and counts in September', async ({
    app,
    page,
  }) => {
    await page.clock.install({ time: '2026-09-15T20:00:00-07:00' });
    await app.start();
    await fillForm(app, { amount: '25', note: 'Rent' });
    await app.tap('common.otherDay');
    await app.row('September 1, 2026').click();
    await save(app);
    await beforeAndAfterReload(app, async () => {
      await expect(app.row('Rent')).toContainText(/Sep 1(?!\d)/);
      await expectExpense(app, 'month', '$25.00');
      await expectExpense(app, 'today', '$0.00');
    });
  });
});

test('entries made on 10 March in Dhaka and in Los Angeles share one total', async ({
  app,
  page,
  context,
}) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Dhaka' });
  await page.clock.install({ time: '2026-03-10T01:00:00+06:00' });
  await app.start();
  await add(app, { amount: '10' });

  await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await page.clock.setSystemTime('2026-03-10T22:00:00-07:00');
  await app.reload();
  await add(app, { amount: '5' });
  await expectExpense(app, 'today', '$15.00');
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('the calendar has every date once in the month when the clocks go back', async ({ app, page }) => {
    await page.clock.install({ time: '2026-10-25T02:30:00+02:00' });
    await app.start();
    await app.go('home', 'transaction.add', 'common.otherDay');
    const dates = Array.from({ length: 31 }, (_item, index) => String(index + 1));
    await expect(page.getByTestId('calendar-day')).toHaveText(dates);
  });
});

test('from 31 January the calendar steps to February and March, and back', async ({ app, page }) => {
  await page.clock.install({ time: '2027-01-31T12:00:00' });
  await app.start();
  await app.go('home', 'transaction.add', 'common.otherDay');
  for (const [arrow, month] of [
    ['common.nextMonth', 'February'],
    ['common.nextMonth', 'March'],
    ['common.previousMonth', 'February'],
    ['common.previousMonth', 'January'],
  ]) {
    await app.tap(arrow);
    await expect(app.row(`${month} 1, 2027`)).toBeVisible();
  }
});
