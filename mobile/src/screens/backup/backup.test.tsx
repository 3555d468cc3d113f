import { API_LIMITS } from '@ledger/shared';
import { screen, waitFor } from '@testing-library/react-native';
import { backend } from '#/api';
import { writeBackupState } from '#/db/backup/state';
import { addRecord } from '#/db/records';
import { askForCredential } from '#/platform/account/signIn';
import { clearToken, readToken, saveToken } from '#/platform/account/token';
import { setCrashUser } from '#/platform/crashes';
import { clearCachedFiles } from '#/platform/files/files';
import { writeBook } from '#/stores/book';
import { jobStore } from '#/stores/job';
import { see, startApp, tap } from '#testing/app';
import { transactionDraft } from '#testing/drafts';
import { addEveryRecord, contentsOf } from '#testing/everyRecord';
import { credentialFor } from '#testing/memoryBackend';

jest.mock('#/api', () => ({ backend: require('#testing/memoryBackend').createMemoryBackend() }));
jest.mock('#/platform/account/signIn', () => ({ askForCredential: jest.fn() }));
jest.mock('#/platform/nextTurn', () => ({ nextTurn: async () => undefined }));
jest.mock('#/platform/files/files');
jest.mock('#/platform/crashes');
jest.mock('expo-secure-store', () => {
  const stored = new Map();
  return {
    getItemAsync: async (key) => stored.get(key) ?? null,
    setItemAsync: async (key, value) => stored.set(key, value),
    deleteItemAsync: async (key) => stored.delete(key),
  };
});

const chooses = (name) => askForCredential.mockImplementation(async () => credentialFor(name));
const idle = () => waitFor(() => expect(jobStore.getState().busy).toBe(false));

async function openAccount(fill = addEveryRecord) {
  const { book } = await startApp({}, fill);
  await tap(/^More/);
  await tap('Account');
  return book;
}

async function openSignedIn(fill?) {
  const book = await openAccount(fill);
  await tap('Sign in with Google');
  await see('owner@demo.invalid');
  await see(/demo sign-in, not Google/);
  await idle();
  return book;
}

beforeEach(async () => {
  backend.fault = null;
  backend.backups.clear();
  chooses('owner');
  await clearToken();
});

it.each([
  ['offline', 'No internet connection', 'Signed in'],
  [500, /Try again\.$/, 'Signed in'],
  [401, /Sign in again\.$/, 'Not signed in'],
])('a backup that meets %s says so, and leaves the book as it was', async (fault, message, state) => {
  const book = await openSignedIn();
  const before = await contentsOf(book);
  backend.fault = fault;
  await tap('Back up now');
  await see(message);
  await see(state);
  await see(/last backup did not finish/);
  expect(await contentsOf(book)).toEqual(before);
});

it('a backup that is days old is shown as out of date', async () => {
  await openSignedIn((db) => writeBackupState(db, { lastBackupAt: Date.now() - 3 * 86_400_000 }));
  await see(/out of date/);
  await tap('Back up now');
  await see('Your book is backed up');
  await waitFor(() => expect(screen.queryByText(/out of date/)).toBeNull());
});

it('a record made while a restore is downloading is not replaced unasked', async () => {
  const book = await openSignedIn(async () => undefined);
  await tap('Back up now');
  await see('Your book is backed up');
  const { getBackup } = backend;
  jest.spyOn(backend, 'getBackup').mockImplementationOnce(async (token) => {
    await writeBook(addRecord, 'transactions', transactionDraft());
    return getBackup(token);
  });
  await tap('Restore');
  await see('Book on this phone');
  await tap('Restore');
  await see('1 record');
  await tap('Cancel');
  await idle();
  expect((await contentsOf(book)).transactions).toHaveLength(1);
});

it('a token left by an earlier install is not used', async () => {
  await saveToken((await backend.signIn(credentialFor('owner'))).token);
  await openAccount();
  await see('Not signed in');
  expect(await readToken()).toBeNull();
});

it('signing out works offline, and takes the user out of crash reports', async () => {
  await openSignedIn();
  expect(setCrashUser).toHaveBeenLastCalledWith(expect.any(String));
  backend.fault = 'offline';
  await tap('Sign out');
  await see('Not signed in');
  await idle();
  expect(setCrashUser).toHaveBeenLastCalledWith(null);
  expect(await readToken()).toBeNull();
});

it('deleting the account long after signing in needs the same account again, then offers to erase', async () => {
  const book = await openSignedIn();
  await tap('Back up now');
  await see('Your book is backed up');
  const realNow = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + API_LIMITS.recentSignInMs + 1);

  async function deleteAs(name) {
    chooses(name);
    for (const label of ['Delete account', 'Delete', 'Sign in with Google']) await tap(label);
  }
  await deleteAs('other');
  await see(/different account/);
  expect(backend.backups.size).toBe(1);

  await deleteAs('owner');
  await tap('Erase everything');
  await see('Continue without sign-in');
  clock.mockRestore();
  expect(backend.backups.size).toBe(0);
  expect(await contentsOf(book)).toMatchObject({ settings: [null], transactions: [], customers: [] });
  expect(clearCachedFiles).toHaveBeenCalled();
});
