import { FIRST_WALLET_ID } from '@ledger/shared';
import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { pageDeletions } from '#/db/deletions/list';
import { dueAndComing } from '#/db/home/due';
import { balances } from '#/db/money/totals';
import { latestTransactions } from '#/db/money/transactions';
import { archiveWallet } from '#/db/money/wallets';
import { addRecord, changeRecord, getRecord } from '#/db/records';
import { restore } from '#testing/deletions';
import { customerDraft, entryDraft, transactionDraft, transferDraft, walletDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { dueRepeats, listRepeats, walletHasRepeats } from './list';
import { addRepeat, addWithRepeat, changeRepeat, endRepeat, pauseRepeat, resumeRepeat } from './save';
import { saveItself, saveWaiting, settleDay, unsettleDay } from './settle';
import { repeatStart } from './start';

const ASKS = { unit: 'month', every: 1, until: null, savesItself: false };
const ITSELF = { ...ASKS, savesItself: true };
const rent = (fields = {}) => ({
  transaction: transactionDraft({ date: '2026-01-31', note: 'Rent', ...fields }),
});
const saved = async (book) => (await book.read(latestTransactions, 100)).reverse();
const days = async (book) => (await saved(book)).map(({ date }) => date);
const only = async (book, today = '2026-01-01') => (await book.read(listRepeats, today))[0];

async function withRepeat(plan = ITSELF, entry = rent()) {
  const book = await startedBook();
  return { book, id: await book.write(addRepeat, entry, plan) };
}

test('nothing counts until she confirms it, and then with the amount that she gives', async () => {
  const { book, id } = await withRepeat(ASKS);
  await book.write(saveItself, id, '2026-03-01');
  expect(await book.read(balances)).toEqual([]);
  expect(await book.read(dueRepeats, '2026-03-01')).toMatchObject([{ next: '2026-01-31', waiting: 2 }]);

  await book.write(settleDay, id, '2026-01-31', rent({ amount: 1234 }));
  await expect(book.write(settleDay, id, '2026-01-31', rent())).rejects.toThrow('repeat.settled');
  await book.write(settleDay, id, '2026-02-28', null);
  expect(await book.read(balances)).toEqual([{ currency: 'USD', balance: -1234 }]);
  expect(await only(book)).toMatchObject({ amount: 1000, next: '2026-03-31' });
});

test('Undo opens the day again, and leaves nothing to restore', async () => {
  const { book, id } = await withRepeat(ASKS);
  const settling = await book.write(settleDay, id, '2026-01-31', rent());
  await book.write(unsettleDay, settling);
  await expect(book.write(unsettleDay, settling)).rejects.toThrow('repeat.settled');
  expect([await days(book), (await book.read(pageDeletions, null)).rows]).toEqual([[], []]);
  expect((await only(book)).next).toBe('2026-01-31');
});

test('a new entry is its own first day, and one dated ahead waits for it', async () => {
  const book = await startedBook();
  await book.write(addWithRepeat, rent(), ASKS, '2026-01-31');
  await book.write(addWithRepeat, rent({ date: '2026-02-03' }), ASKS, '2026-01-31');
  expect(await days(book)).toEqual(['2026-01-31']);
  expect(await book.read(listRepeats, '2026-01-31')).toMatchObject([
    { next: '2026-02-03' },
    { next: '2026-02-28' },
  ]);
  await expect(
    book.write(addWithRepeat, rent(), { ...ASKS, until: '2026-01-30' }, '2026-01-31'),
  ).rejects.toThrow('repeat.endsEarly');
  expect(await days(book)).toHaveLength(1);
});

test('a clock set years ahead saves nothing unasked, and the right days follow once it is back', async () => {
  const { book, id } = await withRepeat();
  await book.write(saveItself, id, '2026-02-01');
  for (const wrong of ['2027-02-01', '2036-02-01', '1999-01-01']) await book.write(saveItself, id, wrong);
  expect((await only(book, '2036-02-01')).held).toBe('clock');
  await book.write(saveItself, id, '2026-04-30');
  expect(await days(book)).toEqual(['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30']);

  await book.write(saveWaiting, id, '2028-04-30');
  expect(await days(book)).toHaveLength(28);
});

test('an edit keeps the 31st, and does not bring back a day that was saved while the form was open', async () => {
  const { book, id } = await withRepeat();
  await book.write(saveItself, id, '2026-01-31');
  await book.write(changeRepeat, id, rent({ amount: 2000 }), ITSELF, false);
  await book.write(saveItself, id, '2026-03-31');
  expect(await saved(book)).toMatchObject([
    { amount: 1000 },
    { date: '2026-02-28', amount: 2000 },
    { date: '2026-03-31' },
  ]);
  await book.write(changeRepeat, id, rent(), { ...ITSELF, unit: 'week' }, false);
  expect((await only(book)).next).toBe('2026-04-30');
  await book.write(changeRepeat, id, rent({ date: '2026-05-05' }), ITSELF, true);
  expect((await only(book)).next).toBe('2026-05-05');
});

test('a pause passes over its own days, a short one loses none, and an end leaves nothing due', async () => {
  const { book, id } = await withRepeat(ASKS);
  await book.write(pauseRepeat, id, '2026-02-02');
  expect(await book.read(dueRepeats, '2026-02-02')).toEqual([]);
  await book.write(resumeRepeat, id, '2026-02-03');
  expect((await only(book)).next).toBe('2026-01-31');
  await book.write(pauseRepeat, id, '2026-02-03');
  await book.write(resumeRepeat, id, '2026-04-30');
  expect((await only(book)).next).toBe('2026-04-30');
  await book.write(endRepeat, id, '2026-06-15');
  expect([(await only(book)).next, await book.read(dueRepeats, '2030-01-01')]).toEqual([null, []]);
});

test('it follows a deleted wallet to its heir, lets go of a category and project, and goes back with them', async () => {
  const book = await startedBook();
  const walletId = await book.write(addRecord, 'wallets', walletDraft());
  const categoryId = await book.write(addRecord, 'categories', {
    name: 'Tea',
    kind: 'expense',
    preset: null,
    icon: null,
    color: null,
  });
  const projectId = await book.write(addRecord, 'projects', {
    name: 'A',
    client: null,
    status: 'active',
    currency: 'USD',
  });
  const id = await book.write(addRepeat, rent({ walletId, categoryId, projectId }), ITSELF);
  const deletions = [
    await book.write(deleteRecords, 'repeats', [id]),
    await book.write(deleteRecords, 'wallets', [walletId], { moveTo: FIRST_WALLET_ID }),
    await book.write(deleteRecords, 'categories', [categoryId]),
    await book.write(deleteRecords, 'projects', [projectId]),
  ];
  expect(deletions[0]).toMatchObject({ kind: 'repeats', name: 'Rent', amount: 1000 });
  await book.write(restore, deletions.shift());
  expect(await only(book)).toMatchObject({ walletId: FIRST_WALLET_ID, categoryId: null, projectId: null });
  for (const deletion of deletions) await book.write(restore, deletion);
  expect(await book.read(getRecord, 'repeats', id)).toMatchObject({ walletId, categoryId, projectId });

  await book.write(changeRecord, 'projects', projectId, { status: 'closed' });
  await book.write(saveItself, id, '2026-01-31');
  expect(await saved(book)).toMatchObject([{ walletId, categoryId, projectId: null }]);
});

test('a transfer saves both sides and its fee, and waits while a wallet is archived or gone', async () => {
  const book = await startedBook();
  const bank = await book.write(addRecord, 'wallets', walletDraft());
  const transfer = transferDraft(FIRST_WALLET_ID, bank, 5000, { fee: 50, date: '2026-01-31' });
  const id = await book.write(addRepeat, { transfer }, ITSELF);
  await book.write(saveItself, id, '2026-01-31');
  expect(await book.read(walletHasRepeats, bank)).toBe(true);
  await book.write(archiveWallet, bank, true);
  await book.write(saveItself, id, '2026-02-28');
  await book.write(deleteRecords, 'wallets', [bank], { moveTo: FIRST_WALLET_ID });
  await book.write(saveItself, id, '2026-02-28');
  expect(await book.read(balances)).toEqual([{ currency: 'USD', balance: -50 }]);
  expect(await only(book)).toMatchObject({ next: '2026-02-28', held: 'wallet' });
});

test('a saved record repeats from its next day to come, and leads to its repeat from then on', async () => {
  const book = await startedBook();
  const like = await book.write(addRecord, 'transactions', rent().transaction);
  const { booking, following } = await book.read(repeatStart, { like }, '2026-04-10');
  expect(booking.transaction.date).toBe('2026-04-30');
  const id = await book.write(addRepeat, booking, ITSELF, following);
  await book.write(saveItself, id, '2026-05-31');
  expect(await days(book)).toEqual(['2026-01-31', '2026-04-30', '2026-05-31']);
  expect((await book.read(repeatStart, { like }, '2026-06-01')).repeat.id).toBe(id);
});

test("Home lists repeats among the coming week's promised dues, oldest first", async () => {
  const { book } = await withRepeat(ASKS);
  await book.write(addRepeat, rent({ date: '2026-02-09' }), ASKS);
  await book.write(addRepeat, rent({ date: '2026-02-08' }), ASKS);
  const customerId = await book.write(addRecord, 'customers', customerDraft());
  await book.write(
    addRecord,
    'ledgerEntries',
    entryDraft(customerId, { date: '2026-01-20', promisedDate: '2026-02-03' }),
  );
  expect(await book.read(dueAndComing, '2026-02-01')).toMatchObject([
    { day: '2026-01-31' },
    { day: '2026-02-03', bill: { amount: 1000 } },
    { day: '2026-02-08' },
  ]);
});
