import type { Screen } from '.';
import type { App } from '../driver';
import { SAMPLE } from '../sampleBook';

async function openProduct(app: App): Promise<void> {
  await app.go('stock');
  await app.row(SAMPLE.product).click();
  await app.heading('stock.history').waitFor();
}

const inSheet = (app: App, name: string) => app.page.getByRole('dialog').getByRole('button', { name });

async function openPicker(app: App) {
  await app.go('ledger');
  await app.row(SAMPLE.customer).nth(1).waitFor();
  await app.row(SAMPLE.customer).last().click();
  await app.tap('ledger.creditSale');
  await app.tap('items.add');
  await inSheet(app, SAMPLE.product).waitFor();
}

async function addItems(app: App) {
  await inSheet(app, SAMPLE.product).click();
  await app
    .row(`${app.t('items.add')}, `)
    .and(app.row(SAMPLE.lowProduct))
    .click();
}

async function sellForCash(app: App) {
  await app.go('ledger', 'wallet.cashBox', 'cash.start');
  await app.type('common.amount', '500');
  await app.tap('common.save');
  await app.tap('cash.sale');
  await app.tap('items.add');
  await addItems(app);
  await app.type('ledger.discount', '5');
  await app.tap('common.save');
}

export const screens: Screen[] = [
  { name: 'stock', open: (app) => app.go('stock').then(() => app.row(SAMPLE.product).waitFor()) },
  { name: 'stock-product', open: openProduct },
  { name: 'stock-adjust', open: (app) => openProduct(app).then(() => app.tap('stock.adjust')) },
  { name: 'stock-change', open: (app) => openProduct(app).then(() => app.row('Counter sales').click()) },
  { name: 'stock-edit', open: (app) => openProduct(app).then(() => app.tap('stock.edit')) },
  { name: 'stock-add', open: (app) => app.go('stock', 'stock.add') },
  { name: 'items-picker', open: openPicker },
  { name: 'items-sale', open: (app) => openPicker(app).then(() => addItems(app)) },
  {
    name: 'items-short',
    async open(app) {
      await openPicker(app);
      await inSheet(app, SAMPLE.lowProduct).click();
      await app.page.getByRole('textbox', { name: SAMPLE.lowProduct }).first().fill('9');
      await app.tap('common.save');
      await app.button('items.addMissing').waitFor();
    },
  },
  {
    name: 'items-cash-sale',
    async open(app) {
      await sellForCash(app);
      await app.row(`${SAMPLE.product}, ${SAMPLE.lowProduct}`).click();
      await app.button('common.delete').waitFor();
    },
  },
  {
    name: 'items-cash-receipt',
    async open(app) {
      await sellForCash(app);
      await app.tap('ledger.receipt');
      await app.button('messages.receiptPdf').waitFor();
    },
  },
];
