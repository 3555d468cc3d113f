import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { listCopies } from '#/db/backup/copies';
import { summarizeBook } from '#/db/backup/summary';
import { setDeleted } from '#/db/records';
import { unwatched } from '#/lib/progress';
import { dayOf } from '#/lib/time/days';
import { addTransactions } from '#testing/cloud';
import { startedPhone } from '#testing/shelves';
import { packBook } from './backup';
import { copyIfDue } from './dailyCopy';
import { fromCopy, restore } from './restore';

let book;
const at = (day, hour = 12) => vi.setSystemTime(new Date(2026, 2, day, hour));
const visit = () => copyIfDue(book, () => packBook(book, unwatched));
const copies = async () =>
  (await listCopies(book.storage)).map(({ summary }) => `${dayOf(summary.at).slice(-2)}: ${summary.records}`);

async function work(days) {
  for (const day of days) {
    at(day);
    await addTransactions(book, 1);
    await visit();
  }
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  at(1);
  book = await startedPhone();
});
afterEach(() => vi.useRealTimers());

it('keeps the last seven days on which the book changed', async () => {
  await work([1, 2, 3, 5, 8, 13, 14, 20]);
  at(28);
  await visit();
  expect(await copies()).toEqual(['20: 8', '14: 7', '13: 6', '08: 5', '05: 4', '03: 3', '02: 2']);
});

it('copies at most once an hour, and next morning completes the day before', async () => {
  await work([1, 1]);
  expect(await copies()).toEqual(['01: 1']);
  at(2, 8);
  await visit();
  expect(await copies()).toEqual(['01: 2']);
});

it('gives back the book as it was before most of it was deleted, even on the same day', async () => {
  const ids = await addTransactions(book, 30);
  await visit();
  at(1, 15);
  await book.write(setDeleted, 'transactions', ids.slice(2), true);
  await visit();
  expect(await copies()).toEqual(['01: 2', '01: 30']);
  await restore(book, await fromCopy(book, (await listCopies(book.storage))[1], unwatched));
  expect(await book.read(summarizeBook)).toMatchObject({ records: 30 });
});

it('goes on after the clock was years ahead', async () => {
  await work([4000, 2, 3]);
  expect((await copies()).slice(0, 2)).toEqual(['03: 3', '02: 2']);
});

const roomFor = (count) =>
  (book.storage.freeBytes = async () => ((await listCopies(book.storage)).length > count ? 0 : Infinity));

it('lets the oldest go when storage is short', async () => {
  await work([1, 2, 3, 4]);
  roomFor(2);
  await work([5]);
  expect(await copies()).toEqual(['05: 5', '04: 4', '03: 3']);
});

it('lets copies go for a save that finds the disk full', async () => {
  await work([1, 2, 3]);
  roomFor(1);
  const save = vi
    .fn()
    .mockRejectedValueOnce(new Error('database or disk is full'))
    .mockResolvedValue('saved');
  expect(await book.write(save)).toBe('saved');
  expect(await copies()).toEqual(['03: 3']);
});
