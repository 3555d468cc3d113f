import { addCopy } from '#/db/backup/copies';
import type { Shelf } from '#/db/backup/shelf';
import type { Packed } from '#/db/backup/snapshot/pack';
import { readBackupState, writeBackupState } from '#/db/backup/state';
import { summarizeBook } from '#/db/backup/summary';
import { changeCount } from '#/db/changes';
import { HOUR_MS, isRecent } from '#/lib/backup/age';
import { today } from '#/lib/time/clock';
import { dayOf } from '#/lib/time/days';
import { note } from './backup';

/** Copies a book that has changed: at the first chance on a new day, and then at most once an hour. */
export async function copyIfDue(shelf: Shelf, pack: () => Promise<Packed>): Promise<void> {
  const { lastCopy } = await shelf.read(readBackupState);
  if (lastCopy?.changes === (await shelf.read(changeCount))) return;
  if (lastCopy && dayOf(lastCopy.at) === today() && isRecent(lastCopy.at, HOUR_MS)) return;
  if ((await shelf.read(summarizeBook)).records === 0) return;
  const { bytes, summary, changes, header } = await pack();
  await addCopy(shelf.storage, bytes, summary);
  await note(shelf, writeBackupState, { lastCopy: { changes, at: header.createdAt } });
}
