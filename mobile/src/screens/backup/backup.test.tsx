import { API_LIMITS } from '@ledger/shared';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { backend } from '#/api';
import { BackendFailure } from '#/api/backend';
import { listCopies } from '#/db/backup/copies';
import { restartUnsaved } from '#/db/changes';
import { addRecord, changeRecords } from '#/db/records';
import { unwatched } from '#/lib/progress';
import { askForCredential } from '#/platform/account/signIn';
import { clearToken, readToken, saveToken } from '#/platform/account/token';
import { setCrashUser } from '#/platform/crashes';
import { clearCachedFiles } from '#/platform/files/files';
import { packBook } from '#/services/backup/backup';
import { shelf, writeBook } from '#/stores/book';
import { jobStore } from '#/stores/job';
import { see, startApp, tap } from '#testing/app';
import { addTransactions } from '#testing/cloud';
import { transactionDraft } from '#testing/drafts';
import { addEveryRecord, contentsOf } from '#testing/everyRecord';
import { credentialFor } from '#testing/memoryBackend';
import { startedBook } from '#testing/sqlite';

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

async function openBackedUp(fill?) {
  const book = await openSignedIn(fill);
  await tap('Back up now');
  await see('Your book is backed up');
  await idle();
  return book;
}

const become = (state) =>
  act(async () =>
    AppState.addEventListener.mock.calls.forEach(([event, tell]) => event === 'change' && tell(state)),
  );
const otherPhone = async () => (await backend.signIn(credentialFor('owner'))).token;

beforeEach(async () => {
  AppState.addEventListener.mockClear();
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
  await openBackedUp();
  await act(() => writeBook(addRecord, 'transactions', transactionDraft()));
  await act(() => writeBook(restartUnsaved, Date.now() - 3 * 86_400_000));
  await see(/out of date/);
  await tap('Back up now');
  await see('Your book is backed up');
  await waitFor(() => expect(screen.queryByText(/out of date/)).toBeNull());
});

it('a record made while a restore is downloading is not replaced unasked', async () => {
  const book = await openBackedUp(async () => undefined);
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

it('nor is a budget that was changed in that time, whatever the clock says', async () => {
  const book = await openBackedUp();
  const { getBackup } = backend;
  jest.spyOn(backend, 'getBackup').mockImplementationOnce(async (token) => {
    const clock = jest.spyOn(Date, 'now').mockReturnValue(1);
    await writeBook(changeRecords, 'budgets', undefined, { amount: 77 }).finally(() => clock.mockRestore());
    return getBackup(token);
  });
  for (const answer of ['Restore', 'Restore']) await tap(answer);
  await see(/1970/);
  await tap('Cancel');
  await idle();
  expect((await contentsOf(book)).budgets[0].amount).toBe(77);
});

it('a backup that is due runs soon after she returns, with the day’s copy, and holds up no button', async () => {
  await openSignedIn();
  await see('This account has no backup.');
  await become('active');
  await waitFor(() => expect(backend.backups.size).toBe(1), { timeout: 20_000 });
  await see(/^Last backup/);
  await see('Copies on this phone');
  expect(await listCopies(shelf.storage)).toHaveLength(1);
}, 60_000);

it('turning down the restore at sign-in still shows what the cloud holds', async () => {
  const book = await startedBook();
  await addTransactions(book, 12);
  const { bytes } = await packBook(book, unwatched);
  await backend.putBackup(await otherPhone(), { bytes, replaces: null });
  await openAccount();
  for (const label of ['Sign in with Google', 'Cancel']) await tap(label);
  await see(/^Last backup/);
  await see('12 records');
  await idle();
});

it('signing out other phones leaves this one signed in', async () => {
  await openBackedUp();
  const lost = await otherPhone();
  await tap('Sign out other phones');
  await see('Your other phones are signed out');
  await expect(backend.getBackup(lost)).rejects.toMatchObject({ kind: 'signedOut' });
  await see('Signed in');
});

describe('a deleted account', () => {
  function loseAnswer() {
    const { deleteAccount } = backend;
    jest.spyOn(backend, 'deleteAccount').mockImplementationOnce(async (token) => {
      await deleteAccount(token);
      backend.fault = outage;
      throw new BackendFailure('unavailable');
    });
  }
  let outage;
  afterEach(() => jest.mocked(backend.deleteAccount).mockRestore?.());

  it.each([
    [null, 'Account deleted'],
    [500, /may or may not be deleted/],
  ])('whose answer was lost is not said to be unchanged (then: %s)', async (fault, message) => {
    await openBackedUp();
    outage = fault;
    loseAnswer();
    for (const label of ['Delete account', 'Delete']) await tap(label);
    await see(message);
    if (!fault) await tap('Keep my book');
    await idle();
  });

  it('shows no last backup on the other phones', async () => {
    await openBackedUp();
    await backend.deleteAccount(await otherPhone());
    for (const label of ['Back', 'Account']) await tap(label);
    await see('Not signed in');
    await see('No backup yet');
  });
});

it('the book can be erased with no account', async () => {
  await openAccount();
  for (const label of ['Erase everything', 'Erase everything']) await tap(label);
  await see('Continue without sign-in');
  expect((await contentsOf(shelf)).transactions).toEqual([]);
});

it('Home says that a book has no backup, leads to Account, and can put that off', async () => {
  await startApp({}, (db) =>
    Promise.all(Array.from({ length: 20 }, () => addRecord(db, 'transactions', transactionDraft()))),
  );
  await tap('Your book has no backup yet.');
  await see('Cloud backup');
  for (const label of ['Back', 'Remind me in a week']) await tap(label);
  await waitFor(() => expect(screen.queryByText('Your book has no backup yet.')).toBeNull());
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
  await openBackedUp();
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
  expect(await contentsOf(shelf)).toMatchObject({ settings: [null], transactions: [], customers: [] });
  expect(clearCachedFiles).toHaveBeenCalled();
});
