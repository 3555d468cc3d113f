import type { Screen } from '.';
import type { App } from '../driver';
import { SAMPLE } from '../sampleBook';

async function openProduct(app: App): Promise<void> {
  await app.go('stock');
  await app.row(SAMPLE.product).click();
  await app.heading('stock.history').waitFor();
}

export const screens: Screen[] = [
  { name: 'stock', open: (app) => app.go('stock').then(() => app.row(SAMPLE.product).waitFor()) },
  { name: 'stock-product', open: openProduct },
  { name: 'stock-adjust', open: (app) => openProduct(app).then(() => app.tap('stock.adjust')) },
  { name: 'stock-change', open: (app) => openProduct(app).then(() => app.row('Counter sales').click()) },
  { name: 'stock-edit', open: (app) => openProduct(app).then(() => app.tap('stock.edit')) },
  { name: 'stock-add', open: (app) => app.go('stock', 'stock.add') },
];
