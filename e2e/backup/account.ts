import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { openEmptyPage } from '../bookFile';
import type { App } from '../driver';

export async function openAccount(app: App): Promise<void> {
  await app.go('more', 'account.title');
  await app.button('backup.now').waitFor();
}

/** Taps the sign-in button, and chooses the named account on the demo issuer's page. */
export async function signIn(app: App, name: string): Promise<void> {
  const [popup] = await Promise.all([app.page.waitForEvent('popup'), app.tap('account.signIn')]);
  await popup.getByLabel('Demo account name').fill(name);
  await Promise.all([popup.waitForEvent('close'), popup.getByRole('button', { name: 'Continue' }).click()]);
}

export async function saveFile(app: App): Promise<Buffer> {
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('backup.saveFile')]);
  return readFile(await download.path());
}

/** Picks a file with this content, or the file at this path. */
export async function restoreFile(app: App, file: Buffer | string): Promise<void> {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap('restore.fromFile')]);
  await chooser.setFiles(
    typeof file === 'string' ? file : { name: 'backup.json.gz', mimeType: 'application/gzip', buffer: file },
  );
}

export async function leaveAndReturn(app: App): Promise<void> {
  for (const value of ['hidden', 'visible']) {
    await app.page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  }
}

/** From Account: makes the day's copy due, and leaves the app for it to be made. */
export async function makeCopy(app: App): Promise<void> {
  await restoreFile(app, await saveFile(app));
  await app.heading('restore.question').waitFor();
  await app.tap('restore.action');
  await app.message('restore.done').waitFor();
  await leaveAndReturn(app);
  await app.heading('restore.copies').waitFor();
}

/** Overwrites the start of every database, and opens the app again. */
export async function ruinBook({ page }: App): Promise<void> {
  await openEmptyPage(page);
  const ruin = () =>
    page.evaluate(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const file of (
        pool as unknown as { values(): AsyncIterable<FileSystemFileHandle> }
      ).values()) {
        const stream = await file.createWritable({ keepExistingData: true });
        await stream.write({ type: 'write', position: 4096, data: 'x'.repeat(100) });
        await stream.close();
      }
    });
  await expect(ruin).toPass({ timeout: 60_000 });
  await page.goto('/');
}
