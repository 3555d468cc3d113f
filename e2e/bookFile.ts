import type { Settings } from '@ledger/shared';
import { expect, type Page } from '@playwright/test';
import type { Db } from '#/db/book';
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
  await storage.getDirectoryHandle('expo-sqlite', { create: true });
  await storage.removeEntry('expo-sqlite', { recursive: true });
  const book = files?.[0];
  if (!book) return;

  const pool = await storage.getDirectoryHandle('expo-sqlite', { create: true });
  // The pool never grows, and SQLite needs spare files for its journals.
  for (let spare = 1; spare < 6; spare++) await pool.getFileHandle(`spare${spare}`, { create: true });
  const stream = await (await pool.getFileHandle('book', { create: true })).createWritable();
  await stream.write(new Blob([new Uint8Array(header), book]));
  await stream.close();
}

/** Makes this file the app's book, from an empty page of the same origin. Null leaves the app with none. */
export async function installBookFile(page: Page, file: string | null): Promise<void> {
  await page.route('/empty', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<input type=file>' }),
  );
  await page.goto('/empty');
  await page.unroute('/empty');
  const input = page.locator('input');
  await input.setInputFiles(file ?? []);
  // The page before holds its files for a moment after it has gone.
  await expect(() => input.evaluate(replacePool, poolHeader())).toPass({ timeout: 60_000 });
}
