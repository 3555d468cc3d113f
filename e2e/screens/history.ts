import { addRecord } from '#/db/records';
import type { MessageKey } from '#/i18n/messages';
import { today } from '#/lib/time/clock';
import { monthOf, shiftDay } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import type { App } from '../driver';
import { trendsScreens } from '../history/trendsScreens';
import { SAMPLE } from '../sampleBook';
import type { Screen } from '.';

async function open(app: App, ...keys: MessageKey[]): Promise<void> {
  await app.go('home', 'history.title');
  await app.message('history.net').first().waitFor();
  for (const key of keys) await app.tap(key);
}

async function search(app: App, text: string): Promise<void> {
  await open(app);
  await app.type('common.search', text);
}

export const screens: Screen[] = [
  { name: 'history', open },
  { name: 'history-calendar', open: (app) => open(app, 'history.calendar') },
  { name: 'history-day', open: (app) => open(app, 'history.day') },
  { name: 'history-by-category', open: (app) => open(app, 'history.byCategory') },
  { name: 'history-business', open: (app) => open(app, 'history.business') },
  { name: 'history-actions', open: (app) => open(app, 'history.actions') },
  { name: 'history-dates', open: (app) => open(app, 'history.dates') },
  { name: 'history-amount', open: (app) => open(app, 'common.amount') },
  { name: 'history-categories', open: (app) => open(app, 'common.category') },
  {
    name: 'history-empty',
    book: 'empty',
    async open(app) {
      await app.go('home', 'history.title');
      await app.message('history.empty').waitFor();
    },
  },
  {
    name: 'history-year',
    async open(app) {
      await open(app);
      await app.row(app.locale.month(monthOf(today()))).click();
    },
  },
  {
    name: 'history-search',
    async open(app) {
      await search(app, 'sales >=500');
      await app.message('history.records', { count: 2 }).waitFor();
    },
  },
  {
    name: 'history-readings',
    book: 'empty',
    async open(app) {
      await app.start(app.settings, async (db) => {
        for (const fields of [{ note: 'Invoice 1307' }, { amount: 30_00 }])
          await addRecord(db, 'transactions', transactionDraft({ date: today(), ...fields }));
      });
      await search(app, app.locale.digits(30));
      await app.message('history.records', { count: 1 }).waitFor();
    },
  },
  {
    name: 'history-no-match',
    async open(app) {
      await search(app, 'rent yesterday');
      await app.message('history.drop', { filter: app.locale.dayInFull(shiftDay(today(), -1)) }).waitFor();
    },
  },
  {
    name: 'history-selection',
    async open(app) {
      await open(app, 'history.actions', 'history.select');
      await app.page.getByRole('checkbox', { name: SAMPLE.note }).click();
    },
  },
  ...trendsScreens,
];
