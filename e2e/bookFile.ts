import type { Settings } from '@ledger/shared';
import { expect, type Page } from '@playwright/test';
import { writeBackupState } from '#/db/backup/state';
import type { Db } from '#/db/book';
import { changeCount } from '#/db/changes';
import { connect, startedBook } from '#testing/sqlite';

/** Writes a book that is past onboarding, through the app's own queries. Returns what `fill` does. */
export async function writeBookFile<Result>(
  file: string,
  settings: Partial<Settings>,
  fill: (db: Db) => Promise<Result>,
): Promise<Result> {
  const connection = connect(file);
  const book = await startedBook(settings, connection);
  const result = await book.write(fill);
  // Today's copy would otherwise be made in the middle of whatever is being timed.
  await book.write(writeBackupState, { lastCopy: { changes: await book.read(changeCount), at: Date.now() } });
  // SQLite's browser build cannot open a file that is marked as having a write-ahead log.
  await connection.exec('PRAGMA journal_mode = DELETE');
  await book.close();
  return result;
}

/**
 * expo-sqlite keeps a pool of files in the browser's storage (its AccessHandlePoolVFS). Each starts with one
 * sector: a path, SQLite's open flags, and a digest of the two.
 */
function poolHeader(): number[] {
  const header = Buffer.alloc(4096);
  header.write('/book.db');
  header.writeUInt32BE(0x106, 512);
  header.writeUInt32LE(0xc50b310c, 516);
  header.writeUInt32LE(0x1db90d3f, 520);
  return [...header];
}

async function replacePool({ files }: HTMLInputElement, header: number[]): Promise<void> {
  const storage = await navigator.storage.getDirectory();
  for (const folder of ['expo-sqlite', 'files']) {
    await storage.getDirectoryHandle(folder, { create: true });
    await storage.removeEntry(folder, { recursive: true });
  }
  const book = files?.[0];
  if (!book) return;

  const pool = await storage.getDirectoryHandle('expo-sqlite', { create: true });
  const stream = await (await pool.getFileHandle('book', { create: true })).createWritable();
  await stream.write(new Blob([new Uint8Array(header), book]));
  await stream.close();
}

/** A page of the app's origin, from which its storage can be changed. */
export async function openEmptyPage(page: Page): Promise<void> {
  await page.route('/empty', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<input type=file>' }),
  );
  await page.goto('/empty');
  await page.unroute('/empty');
}

/** Makes this file the app's book. Null leaves the app with none. */
export async function installBookFile(page: Page, file: string | null): Promise<void> {
  await openEmptyPage(page);
  const input = page.locator('input');
  await input.setInputFiles(file ?? []);
  // The page before holds its files for a moment after it has gone.
  await expect(() => input.evaluate(replacePool, poolHeader())).toPass({ timeout: 60_000 });
}
