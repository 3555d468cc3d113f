import { readFile } from 'node:fs/promises';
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
