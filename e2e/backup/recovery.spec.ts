import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { addEveryRecord } from '#testing/everyRecord';
import { connect } from '#testing/sqlite';
import { expect, test, type App } from '../app';
import { installBookFile } from '../bookFile';
import { makeCopy, openAccount, ruinBook } from './account';

async function restoreCopy(app: App, caption: RegExp): Promise<void> {
  await app.row(caption).click();
  await app.heading('restore.question').waitFor();
  await app.tap('restore.action');
  await expect(app.message('restore.done')).toBeVisible();
  await app.reload();
  await expect(app.page.getByTestId('balance-USD')).toContainText(app.money(6950));
}

test("a book that will not open comes back from the phone's own copy", async ({ app }) => {
  await app.start({}, addEveryRecord);
  await openAccount(app);
  await makeCopy(app);
  await ruinBook(app);
  await expect(app.message('error.bookDamaged')).toBeVisible();
  await restoreCopy(app, /\d+ records/);
});

test('a book of the first release is copied before its upgrade, and comes back from that', async ({
  app,
}, info) => {
  const file = info.outputPath('book.db');
  copyFileSync(path.join(__dirname, '../../mobile/testing/fixtures/database-5/book.sqlite'), file);
  const connection = connect(file);
  await connection.exec('PRAGMA journal_mode = DELETE').finally(connection.close);
  await app.startFromFile(file);
  await openAccount(app);
  await restoreCopy(app, /14 records · Before an app update/);
});

test('a first start that was cut off while making its files still opens', async ({ app, page }) => {
  await installBookFile(page, null);
  await page.evaluate(async () => {
    const storage = await navigator.storage.getDirectory();
    const pool = await storage.getDirectoryHandle('expo-sqlite', { create: true });
    await pool.getFileHandle('first', { create: true });
  });
  await page.goto('/');
  await app.tap('onboarding.continue');
  await expect(app.message('home.empty')).toBeVisible();
});
