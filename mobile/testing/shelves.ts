import type { Settings } from '@ledger/shared';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { createShelf, type Shelf } from '#/db/backup/shelf';
import type { Book } from '#/db/book';
import { startBook } from '#/db/settings';
import { unwatched } from '#/lib/progress';
import { packBook } from '#/services/backup/backup';
import { fromFile, restore } from '#/services/backup/restore';
import { TEST_SETTINGS } from './sqlite';
import { folderStorage } from './storage';

/** A device with nothing on it, which goes when the Vitest test ends. */
export function newPhone(): Shelf & { folder: string } {
  const folder = mkdtempSync(path.join(tmpdir(), 'ledger-'));
  const shelf = createShelf(folderStorage(folder));
  onTestFinished(() => shelf.close().then(() => rmSync(folder, { recursive: true })));
  return { ...shelf, folder };
}

export async function startedPhone(settings: Partial<Settings> = {}) {
  const phone = newPhone();
  await phone.write(startBook, { ...TEST_SETTINGS, ...settings });
  return phone;
}

export async function restoreBytes<Phone extends Shelf>(phone: Phone, bytes: Uint8Array): Promise<Phone> {
  await restore(phone, await fromFile(phone, bytes, unwatched));
  return phone;
}

/** Backs up the book, and restores that on a device. */
export const restoredFrom = async (book: Book, phone = newPhone()) =>
  restoreBytes(phone, (await packBook(book, unwatched)).bytes);

/** Every byte in the device's folder, to look for what should be gone. */
export const rawContents = ({ folder }: { folder: string }): string =>
  readdirSync(folder)
    .map((name) => readFileSync(path.join(folder, name), 'latin1'))
    .join();

/** Of `contentsOf`, or of a snapshot's tables, what is not deleted. */
export const liveOnly = (tables: object) =>
  Object.fromEntries(
    Object.entries(tables).map(([name, rows]) => [
      name,
      (rows as { deleted?: boolean }[]).filter((row) => !row?.deleted),
    ]),
  );
