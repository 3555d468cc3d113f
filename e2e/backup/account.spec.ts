import { UNCOUNTED_TABLES } from '@ledger/shared';
import { randomUUID } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';
import { addRecord } from '#/db/records';
import { transactionDraft } from '#testing/drafts';
import { addEveryRecord } from '#testing/everyRecord';
import { expect, test, type App } from '../app';
import { leaveAndReturn, openAccount, restoreFile, saveFile, signIn } from './account';

const documentOf = (file: Buffer) => JSON.parse(gunzipSync(file).toString());
const tablesOf = async (app: App) => documentOf(await saveFile(app)).tables;
const records = (app: App, count: number) => app.t('backup.records', { count });
const countOf = (tables: Record<string, unknown[]>) =>
  Object.entries(tables).flatMap(([name, rows]) => (UNCOUNTED_TABLES.includes(name) ? [] : rows)).length;
const dialog = (app: App) => app.page.getByRole('dialog');

const startWithOne = (app: App) =>
  app.start({}, (db) => addRecord(db, 'transactions', transactionDraft({ note: 'Only here' })));

/** Starts with every kind of record, signed in to a new account. Returns the account's name. */
async function startSignedIn(app: App): Promise<string> {
  const name = randomUUID();
  await app.start({}, addEveryRecord);
  await openAccount(app);
  await signIn(app, name);
  await expect(app.message('account.signedIn')).toBeVisible();
  return name;
}

async function backUp(app: App): Promise<void> {
  await app.tap('backup.now');
  await expect(app.message('backup.done')).toBeVisible();
}

async function confirmRestore(app: App): Promise<void> {
  await dialog(app)
    .getByRole('button', { name: app.t('restore.action') })
    .click();
  await expect(app.message('restore.done')).toBeVisible();
}

test('acceptance 10: in airplane mode, Back up now says "No internet connection" and the book is intact', async ({
  app,
  context,
}) => {
  await startSignedIn(app);
  const before = await tablesOf(app);
  await context.setOffline(true);
  await app.tap('backup.now');
  await expect(app.text('No internet connection')).toBeVisible();
  await expect(app.message('backup.failed')).toBeVisible();
  expect(await tablesOf(app)).toEqual(before);
});

test('acceptance 11: after a reinstall, signing in and restoring brings back all records', async ({
  app,
}) => {
  const name = await startSignedIn(app);
  const before = await tablesOf(app);
  expect(before.transactions[1].note).toContain('\u0000 end');
  await backUp(app);

  await app.install();
  await signIn(app, name);
  await expect(dialog(app)).toContainText(records(app, countOf(before)));
  await confirmRestore(app);
  await expect(app.page.getByTestId('balance-USD')).toContainText(app.money(6950));

  await app.reload();
  await openAccount(app);
  await expect(app.message('account.signedIn')).toBeVisible();
  expect(await tablesOf(app)).toEqual(before);
});

test('acceptance 12: deleting the account removes the backup and signs out, and a restore finds none', async ({
  app,
}) => {
  const name = await startSignedIn(app);
  await backUp(app);
  await app.tap('account.delete');
  await app.tap('common.delete');
  await app.tap('account.keepRecords');
  await expect(app.message('account.signedOut')).toBeVisible();

  await signIn(app, name);
  await expect(app.message('account.signedIn')).toBeVisible();
  await app.tap('restore.action');
  await expect(app.message('backup.none')).toBeVisible();
  expect((await tablesOf(app)).customers).toHaveLength(2);
});

test('erasing the book after deleting the account returns to onboarding', async ({ app }) => {
  await startSignedIn(app);
  await app.tap('account.delete');
  await app.tap('common.delete');
  await app.heading('account.wipeQuestion').waitFor();
  await app.tap('account.wipe');
  await app.tap('onboarding.continue');
  await expect(app.message('home.empty')).toBeVisible();
});

test("leaving the app backs up, but never over another phone's backup", async ({ app, otherPhone }) => {
  const name = await startSignedIn(app);
  await expect(app.button('backup.now')).toBeEnabled();
  await leaveAndReturn(app);
  await expect(app.message('backup.noneYet')).toBeHidden();

  await startWithOne(otherPhone);
  await openAccount(otherPhone);
  await signIn(otherPhone, name);
  await expect(otherPhone.heading('restore.question')).toBeVisible();
  await otherPhone.tap('common.cancel');
  await leaveAndReturn(otherPhone);
  await expect(otherPhone.message('backup.suspended')).toBeVisible();

  await otherPhone.tap('backup.now');
  await expect(dialog(otherPhone)).toContainText(records(app, countOf(await tablesOf(app))));
  await expect(dialog(otherPhone)).toContainText(records(app, 1));
  await otherPhone.tap('backup.replace');
  await expect(otherPhone.message('backup.done')).toBeVisible();
  await expect(otherPhone.message('backup.suspended')).toBeHidden();
});

test('a backup file is restored with no account, and the restore can be undone after a restart', async ({
  app,
}) => {
  await app.start({}, addEveryRecord);
  await openAccount(app);
  const file = await saveFile(app);
  await startWithOne(app);
  await openAccount(app);
  const before = await tablesOf(app);

  for (const [content, message] of [
    [Buffer.from('date,amount\n2026-03-10,5\n'), 'backup.notABackup'],
    [file.subarray(0, -20), 'backup.damaged'],
    [gzipSync(JSON.stringify({ ...documentOf(file), schemaVersion: 99 })), 'backup.newer'],
  ] as const) {
    await restoreFile(app, content);
    await expect(app.message(message)).toBeVisible();
  }
  await restoreFile(app, file);
  await confirmRestore(app);
  expect(await tablesOf(app)).toEqual(documentOf(file).tables);

  await app.reload();
  await openAccount(app);
  await app.tap('restore.undo');
  await confirmRestore(app);
  expect(await tablesOf(app)).toEqual(before);
});
