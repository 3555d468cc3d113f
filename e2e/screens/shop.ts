import type { Screen } from '.';
import type { App } from '../driver';
import { SAMPLE } from '../sampleBook';
import { cashScreens } from '../shop/cashScreens';

const customerRow = (app: App) => app.row(SAMPLE.customer).last();

async function openLedger(app: App) {
  await app.go('ledger');
  await app.row(SAMPLE.customer).nth(1).waitFor();
}

async function openDues(app: App) {
  await openLedger(app);
  await app.row(app.t('ledger.totalDues')).click();
  await app.heading('ledger.ageing').waitFor();
}

async function openCustomer(app: App) {
  await openLedger(app);
  await customerRow(app).click();
  await app.row('Milk powder').waitFor();
}

const onCustomer = (name: string, open: (app: App) => Promise<unknown>): Screen => ({
  name,
  open: (app) => openCustomer(app).then(() => open(app)),
});

/** The sample book has no supplier, so one is made of a customer. */
async function askToTurn(app: App) {
  await app.tap('ledger.editCustomer');
  await app.tap('ledger.turnRound');
  await app.page.getByRole('dialog').waitFor();
}

async function openSupplier(app: App) {
  await askToTurn(app);
  await app.page
    .getByRole('dialog')
    .getByRole('button')
    .filter({ hasText: app.t('ledger.creditSale') })
    .click();
  await app.button('suppliers.bought').waitFor();
}

export const screens: Screen[] = [
  ...cashScreens,
  { name: 'ledger', open: openLedger },
  {
    name: 'ledger-empty',
    book: 'empty',
    open: (app) => app.go('ledger').then(() => app.message('ledger.empty').waitFor()),
  },
  { name: 'ledger-filter', open: (app) => app.go('ledger', 'ledger.filterAndSort') },
  {
    name: 'ledger-overdue',
    async open(app) {
      await app.go('ledger', 'ledger.filterAndSort', 'ledger.overdue');
      await app.button('ledger.remindAll').waitFor();
    },
  },
  { name: 'ledger-dues', open: openDues },
  {
    name: 'ledger-band',
    async open(app) {
      await openDues(app);
      await app.row(app.t('ledger.band2')).click();
      await customerRow(app).waitFor();
    },
  },
  { name: 'customer', open: openCustomer },
  onCustomer('customer-dates', async (app) => {
    await app.tap('ledger.dates');
    await app.message('ledger.broughtForward').waitFor();
  }),
  {
    name: 'customer-add',
    async open(app) {
      await app.go('ledger', 'ledger.addCustomer');
      await app.type('ledger.name', SAMPLE.customer);
      await app.type('ledger.openingAmount', '250');
    },
  },
  onCustomer('customer-edit', async (app) => {
    await app.tap('ledger.editCustomer');
    await app.button('common.delete').waitFor();
  }),
  onCustomer('customer-turn', askToTurn),
  onCustomer('supplier', openSupplier),
  onCustomer('suppliers', async (app) => {
    await openSupplier(app);
    await app.tap('common.back');
    await app.tap('suppliers.title');
    await app.row(app.t('suppliers.totalPaid')).waitFor();
  }),
  onCustomer('suppliers-history', async (app) => {
    await openSupplier(app);
    await app.tap('common.back');
    await app.tap('suppliers.title');
    await app.tap('history.title');
    await app.row(app.t('suppliers.bought')).first().waitFor();
  }),
  onCustomer('entry-return', async (app) => {
    await app.tap('ledger.payment');
    await app.tap('ledger.return');
    await app.message('ledger.returnOf').waitFor();
  }),
  onCustomer('bill-pdf', async (app) => {
    await app.row('Milk powder').click();
    await app.tap('ledger.receipt');
    await app.tap('messages.receiptPdf');
    await app.page.frameLocator('iframe').getByText('Milk powder').waitFor();
  }),
  onCustomer('entry-sale', async (app) => {
    await app.tap('ledger.creditSale');
    await app.type('common.amount', '500');
  }),
  onCustomer('entry-payment', async (app) => {
    await app.tap('ledger.payment');
    await app.type('common.amount', '2500');
  }),
  onCustomer('entry-edited', async (app) => {
    await app.row('Milk powder').click();
    await app.type('common.amount', '460');
    await app.tap('common.save');
    await app.row(app.t('ledger.edited')).click();
    await app.heading('ledger.earlierVersions').waitFor();
  }),
];
