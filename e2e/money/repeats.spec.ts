import { addRepeat } from '#/db/money/repeats/save';
import { today } from '#/lib/time/clock';
import { shiftDay } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import { expect, test } from '../app';
import { tapDue } from './repeats';

const WEEKLY = { unit: 'week', every: 1, until: null, savesItself: false } as const;
const daysAgo = (days, note) => ({ transaction: transactionDraft({ date: shiftDay(today(), -days), note }) });

test('an expense is set to repeat, paid with another amount, skipped, paused and ended', async ({ app }) => {
  await app.start();
  const balance = app.page.getByTestId('balance-USD');
  await app.tap('transaction.add');
  await app.type('common.amount', '100');
  await app.type('common.note', 'Milk');
  await app.choose('repeat.one', 'week');
  await app.type('repeat.every', '0');
  await app.tap('common.save');
  await expect(app.message('repeat.badEvery', { most: 99 })).toBeVisible();
  await app.type('repeat.every', '1');
  await app.tap('common.save');
  await expect(balance).toContainText('100.00');

  await tapDue(app, 'Milk', 'repeat.skip');
  await expect(app.message('repeat.due')).toBeHidden();
  await app.tap('common.undo');
  await tapDue(app, 'Milk', 'repeat.paid');
  await app.type('common.amount', '120');
  await app.tap('common.save');
  await expect(balance).toContainText('220.00');
  await expect(app.message('repeat.due')).toBeHidden();

  await app.go('more', 'repeat.title');
  await app.row(/^Milk, Every week, Next.*100\.00/).click();
  await app.tap('repeat.pause');
  await app.row(/^Milk, Every week, Paused/).click();
  await app.tap('repeat.end');
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.t('repeat.end') })
    .click();
  await expect(app.row(/^Milk, Every week, Ended/)).toBeVisible();
});

test('after months away a repeat has saved itself once for each date, and one that asks has waited', async ({
  app,
}) => {
  await app.start({}, async (db) => {
    await addRepeat(db, daysAgo(100, 'Bus'), { ...WEEKLY, savesItself: true });
    await addRepeat(db, daysAgo(15, 'Milk'), WEEKLY);
  });
  const balance = app.page.getByTestId('balance-USD');
  await expect(balance).toContainText('150.00');
  await app.reload();
  await tapDue(app, 'Milk', 'repeat.saveAll', { number: 3 });
  await app.page
    .getByRole('dialog')
    .getByRole('button', { name: app.t('repeat.saveAll', { number: 3 }) })
    .click();
  await expect(balance).toContainText('180.00');
});
