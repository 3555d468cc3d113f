import type { App } from '../driver';

/** On the Import screen, picks a file with this content. */
export async function chooseCsv(app: App, content: string | Buffer): Promise<void> {
  const chooser = app.page.waitForEvent('filechooser');
  await app.tap('import.chooseFile');
  await (await chooser).setFiles({ name: 'book.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}
