import { deleteRecords } from '#/db/deletions/delete';
import { listCategories } from '#/db/money/categories';
import { addRecord } from '#/db/records';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import type { Screen } from '.';
import type { App } from '../driver';

async function openDeleted(app: App): Promise<void> {
  await app.start({}, async (db) => {
    const id = await addRecord(db, 'customers', customerDraft({ name: 'Debtor' }));
    await deleteRecords(db, 'ledgerEntries', [await addRecord(db, 'ledgerEntries', entryDraft(id))]);
    await deleteRecords(db, 'categories', [(await listCategories(db))[0]!.id]);
    const spent = await addRecord(db, 'transactions', transactionDraft({ note: 'Tea' }));
    await deleteRecords(db, 'transactions', [spent]);
  });
  await app.go('more', 'deleted.title');
  await app.row('Debtor').waitFor();
}

export const screens: Screen[] = [
  { name: 'onboarding', book: 'none', open: (app) => app.button('onboarding.continue').waitFor() },
  {
    name: 'sample-book',
    book: 'none',
    async open(app) {
      await app.tap('sample.offer');
      // More shows none of the sample's names, which stay in the language that it was made in.
      await app.go('more');
      await app.heading('tab.more').waitFor();
    },
  },
  {
    name: 'country-question',
    book: 'empty',
    async open(app) {
      const { country } = app.settings;
      await app.start({ country: 'AE' }, async (db) => {
        const id = await addRecord(db, 'customers', customerDraft({ name: 'Debtor', phone: '050 000 0000' }));
        await addRecord(db, 'ledgerEntries', entryDraft(id));
      });
      await app.go('ledger');
      await app.row('Debtor').last().click();
      await app.tap('ledger.remind');
      await app.heading('messages.countryQuestion').waitFor();
      app.expectSettings({ country });
    },
  },
  {
    name: 'more',
    async open(app) {
      await app.go('more');
      await app.heading('tab.more').waitFor();
    },
  },
  { name: 'recently-deleted', book: 'empty', open: openDeleted },
  {
    name: 'recently-deleted-record',
    book: 'empty',
    async open(app) {
      await openDeleted(app);
      await app.row('Debtor').click();
      await app.button('deleted.forGood').waitFor();
    },
  },
  {
    name: 'settings',
    async open(app) {
      await app.go('more', 'settings.title');
      await app.heading('settings.title').waitFor();
    },
  },
  {
    name: 'settings-business',
    async open(app) {
      await app.go('more', 'settings.title');
      await app.row(app.t('settings.business')).click();
      await app.field('settings.businessName').waitFor();
    },
  },
];
