import { screen, waitFor } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { writeEssentials } from '#/db/backup/essentials';
import { startBook } from '#/db/settings';
import { unwatched } from '#/lib/progress';
import { askForCredential } from '#/platform/account/signIn';
import { readToken } from '#/platform/account/token';
import { storage } from '#/platform/storage';
import { backend } from '#/api';
import { packBook } from '#/services/backup/backup';
import { copyIfDue } from '#/services/backup/dailyCopy';
import { lockStore } from '#/stores/appLock';
import { shelf } from '#/stores/book';
import { jobStore } from '#/stores/job';
import { launch, see, tap } from '#testing/app';
import { addTransactions } from '#testing/cloud';
import { credentialFor } from '#testing/memoryBackend';
import { TEST_SETTINGS } from '#testing/sqlite';

jest.mock('#/api', () => ({ backend: require('#testing/memoryBackend').createMemoryBackend() }));
jest.mock('#/platform/account/signIn', () => ({ askForCredential: jest.fn() }));
jest.mock('#/platform/account/token', () => {
  let token = null;
  return {
    readToken: async () => token,
    saveToken: async (saved) => void (token = saved),
    clearToken: async () => void (token = null),
  };
});
jest.mock('#/platform/nextTurn', () => ({ nextTurn: async () => undefined }));
jest.mock('#/platform/crashes');
jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: async () => 1,
}));

const idle = () => waitFor(() => expect(jobStore.getState().busy).toBe(false));

async function bookWithCopy() {
  await shelf.write(startBook, TEST_SETTINGS);
  await addTransactions(shelf, 3);
  await copyIfDue(shelf, () => packBook(shelf, unwatched));
}

async function launchRuined(essentials?) {
  await shelf.close();
  await storage.writeFile('book.db', Buffer.alloc(8192, 'x'));
  if (essentials) await writeEssentials(storage, { account: null, language: 'en', ...essentials });
  launch();
}

async function restoreBy(label) {
  await idle();
  await tap(label);
  await see('Restore this book?');
  await tap('Restore');
  await see('Your book is restored');
  await screen.findByTestId('balance-USD', {}, { timeout: 10_000 });
  await idle();
}

beforeEach(() => authenticateAsync.mockReset());

test('a book that will not open is replaced by the phone’s copy, and is kept', async () => {
  await bookWithCopy();
  await launchRuined({ appLock: false });
  await see('Your book cannot be opened');
  await restoreBy(/3 records/);
  for (const label of [/^More/, 'Account']) await tap(label);
  await see('Cannot be read');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test('or by the cloud’s backup, and the sign-in made for that lasts', async () => {
  await bookWithCopy();
  const { bytes } = await packBook(shelf, unwatched);
  await backend.putBackup((await backend.signIn(credentialFor('owner'))).token, { bytes, replaces: null });
  askForCredential.mockImplementation(async () => credentialFor('owner'));
  await launchRuined({ appLock: false });
  await see('Your book cannot be opened');
  await restoreBy('Restore from the cloud');
  expect(await readToken()).not.toBeNull();
});

test.each([{ appLock: true }, undefined])('damage does not open the lock (known: %j)', async (essentials) => {
  await bookWithCopy();
  authenticateAsync.mockResolvedValue({ success: false });
  await launchRuined(essentials);
  await see('The app is locked');
  expect(screen.queryByText('Copies on this phone', { includeHiddenElements: true })).toBeNull();
  authenticateAsync.mockResolvedValue({ success: true });
  await tap('Unlock');
  await see('Your book cannot be opened');
  await restoreBy(/3 records/);
  expect(lockStore.getState().enabled).toBe(true);
});

test('a book that fails its check says so, and offers the last good copy', async () => {
  await bookWithCopy();
  await shelf.write((db) => db.exec('UPDATE currency_totals SET expense = 1'));
  launch();
  for (const label of [/^More/, 'Account', 'Save file']) await tap(label);
  await idle();
  await tap(/file is damaged/);
  await restoreBy(/3 records/);
  expect(screen.queryByLabelText(/file is damaged/)).toBeNull();
});

test('the first screen offers the copies of a book that has gone', async () => {
  await bookWithCopy();
  await shelf.close();
  await storage.deleteDatabase('book.db');
  launch();
  await tap('Restore a backup');
  await restoreBy(/3 records/);
});
