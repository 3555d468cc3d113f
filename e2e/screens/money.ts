import type { Screen } from '.';
import type { App } from '../driver';
import { addRepeats, tapDue, typeRepeat } from '../money/repeats';
import { addWallet, openWallet } from '../money/wallets';
import { SAMPLE } from '../sampleBook';

async function editTransaction(app: App): Promise<void> {
  await app.row(SAMPLE.note).click();
  await app.heading('transaction.edit').waitFor();
}

/** Leaves the Wallets screen in front, with a card beside the cash. */
async function withCard(app: App): Promise<void> {
  await app.go('more', 'wallet.title');
  await addWallet(app, 'wallet.card', app.locale.digits(850));
}

const openCard = async (app: App) => {
  await withCard(app);
  await app.row(app.t('wallet.card')).click();
  await app.button('count.title').waitFor();
};

export const screens: Screen[] = [
  { name: 'wallets', open: withCard },
  {
    name: 'wallet-order',
    async open(app) {
      await withCard(app);
      await app.tap('wallet.reorder');
    },
  },
  {
    name: 'wallet-add',
    async open(app) {
      await app.go('more', 'wallet.title', 'wallet.add', 'wallet.loan');
    },
  },
  { name: 'wallet', open: (app) => openWallet(app, app.t('wallet.cash')) },
  {
    name: 'wallet-delete',
    async open(app) {
      await openCard(app);
      await app.tap('wallet.edit');
      await app.tap('common.delete');
      await app.page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'wallet-count',
    async open(app) {
      await openCard(app);
      await app.tap('count.title');
      await app.type('count.real', app.locale.digits(900));
    },
  },
  {
    name: 'transfer',
    async open(app) {
      await withCard(app);
      await app.tap('transfer.one');
      await app.type('common.amount', app.locale.digits(540));
      await app.choose('transfer.toCurrency', 'GBP');
      await app.type('transfer.toAmount', app.locale.digits(400));
    },
  },
  {
    name: 'refund',
    async open(app) {
      await editTransaction(app);
      await app.tap('refund.one');
      await app.message('refund.hint').waitFor();
    },
  },
  {
    name: 'repeats',
    async open(app) {
      await addRepeats(app, [app.t('preset.rent')]);
    },
  },
  {
    name: 'repeat-add',
    async open(app) {
      await app.go('more', 'repeat.title');
      await typeRepeat(app, app.t('preset.rent'), 1400);
    },
  },
  {
    name: 'repeat-edit',
    async open(app) {
      await addRepeats(app, [app.t('preset.rent')]);
      await app.row(app.t('repeat.monthly')).click();
      await app.button('repeat.pause').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'repeat-due',
    async open(app) {
      await addRepeats(app, [app.t('preset.rent')]);
      await app.go('home');
      await app.button('repeat.skip').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'repeat-all-due',
    async open(app) {
      await addRepeats(
        app,
        [...'ABCD'].map((letter) => `${app.t('preset.rent')} ${letter}`),
      );
      await app.go('home');
      await app
        .row(app.t('repeat.seeAll', { number: 4 }).split('(')[0]!.trim())
        .filter({ hasText: '(' })
        .click();
      await app.button('common.back').waitFor();
    },
  },
  {
    name: 'repeat-paid',
    async open(app) {
      await addRepeats(app, [app.t('preset.rent')]);
      await app.go('home');
      await tapDue(app, app.t('preset.rent'), 'repeat.paid');
      await app.field('common.amount').waitFor();
    },
  },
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
