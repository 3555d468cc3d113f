import { addRecord } from '#/db/records';
import { transactionDraft } from '#testing/drafts';
import { expect, test } from '../app';

/** The third of Pagume, Ethiopia's thirteenth month, which runs from 6 to 10 September. */
const NOW = new Date('2026-09-08T12:00');

test('an old book stays Gregorian, and once Ethiopian its months, pickers and search are too', async ({
  app,
  page,
}) => {
  await page.clock.setFixedTime(NOW);
  await app.start({ country: 'ET' }, async (db) => {
    await addRecord(
      db,
      'transactions',
      transactionDraft({ date: '2026-09-05', amount: 700_00, note: 'Teff' }),
    );
    await addRecord(
      db,
      'transactions',
      transactionDraft({ date: '2026-09-06', amount: 40_00, note: 'Coffee' }),
    );
  });
  await expect(app.text(app.money(740_00)).first()).toBeVisible();

  // A page that is left open on September must not stay.
  await app.tap('history.title');
  await app.go('more', 'settings.title');
  await app.choose('history.calendar', 'Ethiopic Calendar');
  await expect(app.control('combobox', 'settings.dateFormat')).toContainText('30 Nehasse 2018');
  await app.go('home');
  await expect(app.text(app.money(40_00)).first()).toBeVisible();
  await expect(app.text(app.money(740_00))).toBeHidden();

  await app.tap('history.title');
  await expect(app.row('Pagumen 2018')).toBeVisible();
  await expect(app.row('Coffee')).toBeVisible();
  await expect(app.row('Teff')).toBeHidden();
  await page.getByRole('searchbox').fill('30 nehase');
  await expect(app.row('Teff')).toBeVisible();
  await expect(app.row('Coffee')).toBeHidden();

  await app.row('Teff').click();
  await app.row(app.t('common.otherDay')).click();
  await app.tap('common.nextMonth');
  await expect(page.getByTestId('calendar-day')).toHaveText(['1', '2', '3', '4', '5']);
  await app.tap('common.nextMonth');
  await expect(app.row(/Friday,? 1 Meskerem 2019/)).toBeVisible();
});

test('a new book in Nepal starts in Bikram Sambat, and keeps it', async ({ app, page }) => {
  await page.clock.setFixedTime(NOW);
  await app.install();
  await expect(app.control('combobox', 'history.calendar')).toBeHidden();
  await app.choose('common.currency', 'NPR');
  await expect(app.control('combobox', 'history.calendar')).toHaveValue('bikram');
  await app.tap('onboarding.continue');
  await app.tab('home').waitFor();
  await app.reload();
  await app.go('home', 'history.title');
  await expect(app.row('Bhadra 2083')).toBeVisible();
});
