import { closeDay } from '#/db/shop/cash/closings';
import type { MessageKey } from '#/i18n';
import { today } from '#/lib/time/clock';
import { addShopDay } from '#testing/shopDay';
import type { Screen } from '../screens';
import type { App } from '../driver';

const startShop = (app: App, counted?: number) =>
  app.start({}, async (db) => {
    const currency = app.settings.defaultCurrency;
    const { box } = await addShopDay(db, currency);
    if (counted) await closeDay(db, { walletId: box, currency, date: today(), counted });
  });

const inCashBox = (name: string, open: (app: App) => Promise<unknown>, counted?: number): Screen => ({
  name,
  book: 'empty',
  async open(app) {
    await startShop(app, counted);
    await app.go('ledger', 'wallet.cashBox');
    await app.page.getByTestId('cash-day').waitFor();
    await open(app);
  },
});

const form = (key: MessageKey) => (app: App) => app.tap(key).then(() => app.field('common.amount').waitFor());

export const cashScreens: Screen[] = [
  {
    name: 'cash-empty',
    book: 'empty',
    open: (app) => app.go('ledger', 'wallet.cashBox').then(() => app.button('cash.start').waitFor()),
  },
  {
    name: 'cash-start',
    book: 'empty',
    open: (app) => app.go('ledger', 'wallet.cashBox').then(() => form('cash.start')(app)),
  },
  inCashBox('cash-box', async () => undefined),
  inCashBox('cash-closed', async () => undefined, 3420_00),
  inCashBox('cash-expense', form('common.expense')),
  inCashBox('cash-close', (app) => app.tap('cash.close').then(() => app.type('cash.counted', '3420'))),
  inCashBox(
    'cash-closings',
    (app) => app.tap('cash.closings').then(() => app.row(app.locale.day(today())).waitFor()),
    3420_00,
  ),
  inCashBox(
    'profit',
    (app) => app.tap('project.profit').then(() => app.page.getByTestId('profit').waitFor()),
    3420_00,
  ),
  inCashBox('history-cash', (app) =>
    app.tap('history.title').then(() => app.page.getByTestId('record').first().waitFor()),
  ),
  {
    name: 'home-cash-box',
    book: 'empty',
    open: (app) => startShop(app).then(() => app.page.getByTestId('shop-card').waitFor()),
  },
];
