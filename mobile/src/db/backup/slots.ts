import type { BookSummary } from './summary';
import { labelledFiles, type Storage } from './storage';

/** Room for the book, the one that it replaced, and one being built. The first is where every book begins. */
export const SLOTS = ['book.db', 'book-2.db', 'book-3.db'];

/** `summary` is null for a file that could not be read. */
export interface KeptFile {
  database: string;
  summary: BookSummary | null;
}

export interface Slots {
  current: string;
  kept: KeptFile | null;
}

// An empty file, which appears in one step and has no content to be damaged. Making it is the swap.
const pointers = labelledFiles<{
  current: number;
  kept: number | null;
  at: number | null;
  records: number | null;
}>('inuse', ['current', 'kept', 'at', 'records']);

export async function readSlots(storage: Storage): Promise<Slots> {
  const [latest] = await pointers.list(storage);
  const { current = 0, kept = null, at = null, records = null } = latest?.label ?? {};
  const summary = records === null ? null : { at, records };
  return { current: SLOTS[current]!, kept: kept === null ? null : { database: SLOTS[kept]!, summary } };
}

export async function writeSlots(storage: Storage, { current, kept }: Slots): Promise<void> {
  const { at = null, records = null } = kept?.summary ?? {};
  const label = { current: SLOTS.indexOf(current), kept: kept && SLOTS.indexOf(kept.database), at, records };
  for (const { file } of await pointers.add(storage, label)) await storage.deleteFile(file);
}

/** Deletes the databases that are neither in use nor kept. Returns the name of one. */
export async function clearFreeSlots(storage: Storage): Promise<string> {
  const { current, kept } = await readSlots(storage);
  const free = SLOTS.filter((slot) => slot !== current && slot !== kept?.database);
  for (const slot of free) await storage.deleteDatabase(slot);
  return free[0]!;
}
