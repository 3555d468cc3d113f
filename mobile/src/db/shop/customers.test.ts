import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { restore } from '#testing/deletions';
import { customerDraft, entryDraft } from '#testing/drafts';
import { addEntries, customerWith, payment, sale } from '#testing/shop';
import { startedBook } from '#testing/sqlite';
import { pageCustomers } from './customerList';
import { changeCustomer, findLookalikes, getCustomer, setArchived } from './customers';
import { ledgerDues } from './dues';
import { listEarlierVersions } from './edits';
import { saveEntry } from './saveEntry';

const TODAY = '2026-06-30';
const account = (book, id) => book.read(getCustomer, id, TODAY);

test('a sale with a part payment is saved as two entries or none', async () => {
  const book = await startedBook();
  const { id } = await customerWith(book, {});
  await expect(
    book.write(saveEntry, undefined, { ...entryDraft(id, sale(500)), paidNow: { amount: 0 } }),
  ).rejects.toThrow();
  expect(await account(book, id)).toMatchObject({ balance: 0, entryCount: 0 });
});

test('an edit keeps what the entry said, and saving it unchanged is no edit', async () => {
  const book = await startedBook();
  const { id, entryIds } = await customerWith(book, { name: 'A' }, sale(500));
  const other = await customerWith(book, { name: 'B' });
  await book.write(saveEntry, entryIds[0], entryDraft(id, sale(500)));
  await book.write(saveEntry, entryIds[0], entryDraft(id, sale(50)));
  await book.write(saveEntry, entryIds[0], entryDraft(other.id, sale(50)));
  expect(await book.read(listEarlierVersions, entryIds[0])).toMatchObject([
    { amount: 50, customerName: 'A' },
    { amount: 500, customerName: 'A' },
  ]);
});

test('the currency is fixed by an entry, and an undo never brings an amount back in another', async () => {
  const book = await startedBook();
  const { id, entryIds } = await customerWith(book, {}, sale(500));
  const toEuros = () => book.write(changeCustomer, id, customerDraft({ currency: 'EUR' }));
  await expect(toEuros()).rejects.toThrow('ledger.currencyFixed');
  const deletion = await book.write(deleteRecords, 'ledgerEntries', entryIds);
  await toEuros();
  await expect(book.write(restore, deletion)).rejects.toThrow('ledger.undoCurrency');
  expect(await book.read(ledgerDues, TODAY)).toMatchObject([{ currency: 'EUR', toCollect: 0 }]);
});

test('undoing a customer’s deletion brings back only the entries that went with it', async () => {
  const book = await startedBook();
  const { id, entryIds } = await customerWith(book, {}, sale(500), sale(200));
  await book.write(deleteRecords, 'ledgerEntries', [entryIds[1]]);
  const deletion = await book.write(deleteRecords, 'customers', [id]);
  expect(await book.read(ledgerDues, TODAY)).toEqual([]);
  await book.write(restore, deletion);
  expect(await account(book, id)).toMatchObject({ balance: 500, entryCount: 1 });
});

test('a customer never comes back without entries that a backup has cleared', async () => {
  const book = await startedBook();
  const { id } = await customerWith(book, {}, sale(500));
  const deletion = await book.write(deleteRecords, 'customers', [id]);
  await book.write((db) => db.run(sql`DELETE FROM ledger_entries WHERE deleted`));
  await expect(book.write(restore, deletion)).rejects.toThrow('error.recordGone');
  expect(await account(book, id)).toBeNull();
});

test('only a settled customer is archived, keeps past totals, and returns once unsettled', async () => {
  const book = await startedBook();
  const listed = async () => (await book.read(pageCustomers, { today: TODAY }, null)).rows.length;
  const { id } = await customerWith(book, {}, sale(500));
  await expect(book.write(setArchived, id, true)).rejects.toThrow('ledger.archiveUnsettled');
  const paid = await book.write(addEntries, [entryDraft(id, payment(500))]);
  await book.write(setArchived, id, true);
  expect(await listed()).toBe(0);
  expect(await book.read(ledgerDues, TODAY)).toMatchObject([{ allTime: { sold: 500, collected: 500 } }]);

  await book.write(deleteRecords, 'ledgerEntries', paid);
  expect(await listed()).toBe(1);
  await book.write(addEntries, [entryDraft(id, payment(500))]);
  expect(await listed()).toBe(1);
});

test('another customer’s name or number is noticed, however it is written', async () => {
  const book = await startedBook();
  const { id } = await customerWith(book, { name: 'José A', phone: '+880 1700-000000' });
  const typed = { name: ' jose  a', phone: '০১৭০০০০০০০০' };
  const none = { sameName: null, samePhone: null };
  expect(await book.read(findLookalikes, typed, 'BD')).toEqual({ sameName: 'José A', samePhone: 'José A' });
  expect(await book.read(findLookalikes, { ...typed, id }, 'BD')).toEqual(none);
  expect(await book.read(findLookalikes, { name: 'José', phone: '0170000' }, 'BD')).toEqual(none);
});
