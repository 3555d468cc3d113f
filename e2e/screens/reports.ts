import type { Screen } from '.';
import type { App } from '../driver';
import { SAMPLE } from '../sampleBook';

async function openCustomer(app: App) {
  await app.go('ledger');
  await app.row(SAMPLE.customer).last().click();
}

const composer = (app: App) => app.field('messages.message').waitFor();

async function startRound(app: App) {
  await app.go('ledger', 'ledger.filterAndSort', 'ledger.overdue', 'ledger.remindAll');
  await composer(app);
}

export const screens: Screen[] = [
  {
    name: 'reports',
    open: (app) =>
      app.go('more', 'reports.title').then(() => app.page.getByTestId('month-bar').last().waitFor()),
  },
  {
    name: 'report-preview',
    async open(app) {
      await openCustomer(app);
      await app.tap('ledger.statement');
      await app.page.frameLocator('iframe').getByText('Milk powder').waitFor();
    },
  },
  {
    name: 'reminder',
    async open(app) {
      await openCustomer(app);
      await app.tap('ledger.remind');
      await composer(app);
    },
  },
  {
    name: 'receipt',
    async open(app) {
      await openCustomer(app);
      await app.tap('ledger.payment');
      await app.type('common.amount', '500');
      await app.tap('common.save');
      await app.tap('ledger.receipt');
      await composer(app);
    },
  },
  { name: 'reminder-round', open: startRound },
  {
    name: 'reminder-round-done',
    async open(app) {
      await startRound(app);
      await app.tap('messages.skip');
      await app.button('common.done').waitFor();
    },
  },
];
