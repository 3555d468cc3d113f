import type { Screen } from '.';
import type { App } from '../driver';
import { SAMPLE } from '../sampleBook';

async function editTransaction(app: App): Promise<void> {
  await app.row(SAMPLE.note).click();
  await app.heading('transaction.edit').waitFor();
}

export const screens: Screen[] = [
  {
    name: 'transaction-add',
    async open(app) {
      await app.tap('transaction.add');
      await app.type('common.amount', app.locale.digits('120+45×2'));
    },
  },
  {
    name: 'transaction-refused',
    async open(app) {
      await app.go('home', 'transaction.addOpening', 'common.save');
      await app.message('amount.needed').waitFor();
    },
  },
  {
    name: 'transaction-calendar',
    async open(app) {
      await app.go('home', 'transaction.add', 'common.otherDay');
      await app.button('common.nextMonth').waitFor();
    },
  },
  { name: 'transaction-edit', open: editTransaction },
  {
    name: 'transaction-delete',
    async open(app) {
      await editTransaction(app);
      await app.tap('common.delete');
      await app.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'categories',
    async open(app) {
      await app.go('more', 'category.title');
      await app.message('preset.food').waitFor();
    },
  },
  {
    name: 'category-add',
    async open(app) {
      await app.go('more', 'category.title', 'category.add');
      await app.field('common.name').waitFor();
    },
  },
];
