import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { changeCount } from '#/db/changes';
import { setDeleted } from '#/db/records';
import { DAY_MS } from '#/lib/backup/age';
import { unwatched } from '#/lib/progress';
import { backUpIfDue, inspectCloud } from '#/services/backup/backup';
import { addTransactions, backUpNow, signedIn } from '#testing/cloud';
import { createMemoryBackend } from '#testing/memoryBackend';
import { startedPhone } from '#testing/shelves';
import { riskToShow } from './risk';
import { noteFileSaved, writeBackupState } from './state';

let book;
const days = (count) => vi.setSystemTime(Date.now() + count * DAY_MS);
const risk = (isSignedIn = false) => book.read(riskToShow, isSignedIn, '');

async function backedUp(records) {
  const ids = await addTransactions(book, records);
  const cloud = await signedIn(book, createMemoryBackend());
  await backUpNow(cloud);
  return { ...cloud, ids };
}

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['Date'] });
  book = await startedPhone();
});
afterEach(() => vi.useRealTimers());

it('a book that was never backed up is at risk from 20 records on', async () => {
  await addTransactions(book, 19);
  expect(await risk()).toBeNull();
  await addTransactions(book, 1);
  expect(await risk()).toBe('never');
});

it('or from three days on, unless it is empty', async () => {
  days(3);
  expect(await risk()).toBeNull();
  await addTransactions(book, 1);
  expect(await risk()).toBe('never');
});

it('a saved file counts, until a later change is three days old', async () => {
  await addTransactions(book, 20);
  await book.write(noteFileSaved, await book.read(changeCount), Date.now());
  days(60);
  expect(await risk()).toBeNull();
  for (const expected of [null, 'behind']) {
    await addTransactions(book, 1);
    days(2);
    expect(await risk()).toBe(expected);
  }
});

it.each([
  ['signed out', false, { backupFailed: false }, 'behind'],
  ['paused', true, { backupSuspended: true }, 'behind'],
  ['failing', true, { backupFailed: true }, 'behind'],
  ['about to run', true, { backupFailed: false }, null],
])('old changes, with backup %s', async (_why, isSignedIn, state, expected) => {
  await backedUp(1);
  await addTransactions(book, 1);
  await book.write(writeBackupState, state);
  days(4);
  expect(await risk(isSignedIn)).toBe(expected);
});

it('a book whose backup another phone has replaced is in no backup', async () => {
  const cloud = await backedUp(1);
  await backUpNow(await signedIn(await startedPhone(), cloud.backend));
  days(4);
  await inspectCloud(cloud);
  expect(await risk(true)).toBe('behind');
});

it('a backup that is waiting to ask about lost records says so at once', async () => {
  const cloud = await backedUp(30);
  days(1);
  await book.write(setDeleted, 'transactions', cloud.ids, true);
  await backUpIfDue(cloud, unwatched);
  expect(await risk(true)).toBe('shrunk');
});

it('can be put off for a week, but not for ten years by a wrong clock', async () => {
  await backedUp(1);
  days(3650);
  await addTransactions(book, 1);
  days(4);
  await book.write(writeBackupState, { warningPutOffAt: Date.now() });
  days(6);
  expect(await risk()).toBeNull();
  days(1);
  expect(await risk()).toBe('behind');
  days(-3650);
  expect(await risk()).toBe('behind');
});
