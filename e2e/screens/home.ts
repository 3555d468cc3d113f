import { addRecord } from '#/db/records';
import { today } from '#/lib/time/clock';
import { shiftDay } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import type { Screen } from '.';
import { addBusyShop } from '../home/busyShop';
import { SAMPLE } from '../sampleBook';

export const screens: Screen[] = [
  { name: 'home', open: (app) => app.row(SAMPLE.note).waitFor() },
  {
    name: 'home-full',
    book: 'empty',
    async open(app) {
      await app.start({}, (db) => addBusyShop(db, app.settings.defaultCurrency));
      await app.page.getByTestId('shop-card').waitFor();
    },
  },
  { name: 'home-empty', book: 'empty', open: (app) => app.message('home.empty').waitFor() },
  {
    name: 'home-ahead',
    book: 'empty',
    async open(app) {
      const draft = transactionDraft({ date: shiftDay(today(), 40), amount: 1200_00 });
      await app.start({}, (db) => addRecord(db, 'transactions', draft));
      await app.message('home.allAhead').waitFor();
    },
  },
];
