import { addRecord } from '#/db/records';
import { LANGUAGES } from '#/i18n/languages';
import { today } from '#/lib/time/clock';
import { transactionDraft } from '#testing/drafts';
import { expect, test } from '../app';
import { localeFor } from '../locale';
import { fromLeftToRight } from './measure';

const CODES = LANGUAGES.map(({ code }) => code);
const nameOf = (language) => LANGUAGES.find(({ code }) => code === language).name;
const middleOf = async (locator) => locator.boundingBox().then(({ x, width }) => x + width / 2);

async function chooseLanguage(app, language) {
  await app.row(nameOf(app.settings.language)).click();
  await app.field('common.search').fill(nameOf(language));
  await app.page.getByRole('radio', { name: nameOf(language) }).click();
  app.expectSettings({ language });
}

test('switching into and out of right-to-left is instant, and keeps the place', async ({ app, page }) => {
  await app.start();
  await app.go('more', 'settings.title');
  let loads = 0;
  page.on('load', () => loads++);

  for (const [language, backIsAtRight] of [
    ['ar', true],
    ['bn', false],
  ]) {
    await chooseLanguage(app, language);
    await expect(app.heading('settings.title')).toBeVisible();
    expect((await middleOf(app.button('common.back'))) > 195).toBe(backIsAtRight);
    expect((await middleOf(app.tab('home'))) > 195).toBe(backIsAtRight);
  }
  await app.tap('common.back');
  await expect(app.heading('tab.more')).toBeVisible();
  expect(loads).toBe(0);

  await app.reload();
  await expect(app.message('home.empty')).toBeVisible();
});

test('only the language in use is fetched at start', async ({ app, page }) => {
  const scripts = [];
  page.on('response', (response) => response.url().endsWith('.js') && scripts.push(response.text()));
  await app.start({ language: 'bn' });
  // The bundler writes other scripts' letters as escapes.
  const code = (await Promise.all(scripts))
    .join()
    .replace(/\\u(\w{4})|\\x(\w\w)/g, (_escape, long, short) =>
      String.fromCharCode(parseInt(long ?? short, 16)),
    );
  const fetched = (textOf) =>
    CODES.filter((language) => code.includes(textOf(localeFor({ ...app.settings, language }))));
  expect(fetched(({ t }) => t('amount.dividedByZero'))).toEqual(['bn']);
  expect(fetched(({ countryName }) => countryName('AE'))).toEqual(['bn']);
});

test.describe('on a device set to Bengali in India', () => {
  test.use({ locale: 'bn-IN' });

  test('the book starts in Bengali and rupees', async ({ app, page }) => {
    app.expectSettings({ language: 'bn' });
    await app.onboard();
    await expect(page.getByTestId('balance-INR')).toHaveText(/₹০\W*$/);
  });
});

const spend = (db, fields) =>
  addRecord(db, 'transactions', transactionDraft({ type: 'expense', date: today(), ...fields }));

test('Arabic with 0–9 chosen uses them in lists, fields and dates', async ({ app, page }) => {
  await app.start({ language: 'ar', country: 'EG' }, (db) =>
    spend(db, { amount: 123450, note: 'Tea', date: '2026-03-15' }),
  );
  await expect(app.row('Tea')).toContainText('١٬٢٣٤٫٥٠');

  await app.go('more', 'settings.title');
  await page.getByRole('radio', { name: '123' }).click();
  await app.go('home');
  await expect(app.row('Tea')).toContainText('1,234.50');
  await app.row('Tea').click();
  await expect(app.field('common.amount')).toHaveValue('1234.50');
  await app.row(app.t('common.otherDay')).click();
  await expect(page.getByTestId('calendar-day').last()).toHaveText('31');
  expect(await page.locator('body').innerText()).not.toMatch(/[٠-٩]/);
});

for (const [language, digits, seen] of [
  ['ar', 'latin', 'US$-39,805.57'],
  // With Arabic digits the minus is read first, and so stands at the right.
  ['ar', 'local', 'US$٣٩٬٨٠٥٫٥٧-'],
  ['he', 'latin', '$-39,805.57'],
  ['fa', 'local', '$−۳۹٬۸۰۵٫۵۷'],
  ['ur', 'latin', '-$39,805.57'],
  ['ur', 'local', '-$۳۹٬۸۰۵٫۵۷'],
]) {
  test(`a negative amount beside a Latin note keeps its order in ${language} with ${digits} digits`, async ({
    app,
  }) => {
    await app.start({ language, digits }, (db) => spend(db, { amount: 3980557, note: 'Invoice 7' }));
    expect(await fromLeftToRight(app.row('Invoice 7'))).toContain(seen);
    // In a sentence too.
    await app.row('Invoice 7').click();
    await app.tap('common.delete');
    const question = app.page.getByText(app.t('transaction.deleteQuestion', { amount: app.money(3980557) }));
    expect(await fromLeftToRight(question)).toContain(seen.replace(/[-−]/, ''));
  });
}

/** An arrow's tip is the middle point of its bent line. */
const pointsRight = (button) =>
  button.locator('svg').evaluate((svg) => {
    const line = [...svg.querySelectorAll('path')].find((path) => path.getBBox().height > 0);
    const xAt = (share) =>
      line.getPointAtLength(line.getTotalLength() * share).matrixTransform(line.getScreenCTM()).x;
    return xAt(0.5) > xAt(0);
  });

for (const [language, rightToLeft] of [
  ['en', false],
  ['ar', true],
]) {
  test(`arrows point the way they move in ${language}`, async ({ app, page }) => {
    await app.start({ language });
    await app.go('more', 'settings.title');
    expect(await pointsRight(app.button('common.back'))).toBe(rightToLeft);

    await app.go('home', 'transaction.add', 'common.otherDay');
    const [previous, next] = [app.button('common.previousMonth'), app.button('common.nextMonth')];
    expect([await pointsRight(previous), await pointsRight(next)]).toEqual([rightToLeft, !rightToLeft]);
    expect((await middleOf(previous)) > (await middleOf(next))).toBe(rightToLeft);

    // Of three days in a row, at least two share a week.
    const [first, second, third] = await Promise.all(
      [0, 1, 2].map((at) => middleOf(page.getByTestId('calendar-day').nth(at))),
    );
    const step = [second - first, third - second].sort((a, b) => Math.abs(a) - Math.abs(b))[0];
    expect(step < 0).toBe(rightToLeft);
  });
}
