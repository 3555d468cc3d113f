import { strFromU8, strToU8 } from 'fflate';
import type { Account } from './state';
import { labelledFiles, type Storage } from './storage';

/** What the app must still know when the book cannot be read. It is written again beside the book. */
export interface Essentials {
  appLock: boolean;
  account: Account | null;
  language: string;
}

const files = labelledFiles<object>('essentials', []);

export async function readEssentials(storage: Storage): Promise<Partial<Essentials>> {
  try {
    const [latest] = await files.list(storage);
    return latest ? JSON.parse(strFromU8(await storage.readFile(latest.file))) : {};
  } catch {
    return {};
  }
}

export async function writeEssentials(storage: Storage, essentials: Essentials): Promise<void> {
  const text = JSON.stringify(essentials);
  if (text === JSON.stringify(await readEssentials(storage))) return;
  for (const { file } of await files.add(storage, {}, strToU8(text))) await storage.deleteFile(file);
}
