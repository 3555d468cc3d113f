import { deleteDatabaseAsync } from 'expo-sqlite';
import { v4 as uuid } from 'uuid';
import type { Storage } from '#/db/backup/storage';
import { connect } from './sqlite';

/** Three books, their journals, and copies from before upgrades. */
const POOL_SIZE = 10;
const UNFINISHED = 'unfinished';

type Folder = FileSystemDirectoryHandle & { keys(): AsyncIterable<string> };
type Movable = FileSystemFileHandle & { move(folder: Folder, name: string): Promise<void> };

async function folderNamed(name: string): Promise<Folder> {
  return (await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle(name, { create: true })) as Folder;
}

const files = () => folderNamed('files');

async function namesIn(folder: Folder): Promise<string[]> {
  const names = [];
  for await (const name of folder.keys()) names.push(name);
  return names;
}

/**
 * expo-sqlite keeps databases in a pool of files, which it fills only if it finds it empty. A reload halfway
 * through that would leave too few for good. It takes on any empty file that is there when it starts.
 */
async function fillPool(): Promise<void> {
  const pool = await folderNamed('expo-sqlite');
  const missing = Math.max(POOL_SIZE - (await namesIn(pool)).length, 0);
  await Promise.all(Array.from({ length: missing }, () => pool.getFileHandle(uuid(), { create: true })));
}

let filled: Promise<void> | undefined;

export const storage: Storage = {
  connect: (name) => (filled ??= fillPool()).then(() => connect(name)),
  async deleteDatabase(name) {
    for (const part of [name, `${name}-journal`]) await deleteDatabaseAsync(part);
  },
  listFiles: async () => namesIn(await files()),
  async readFile(name) {
    const file = await (await (await files()).getFileHandle(name)).getFile();
    return new Uint8Array(await file.arrayBuffer());
  },
  async writeFile(name, content) {
    const folder = await files();
    const file = (await folder.getFileHandle(content ? UNFINISHED : name, { create: true })) as Movable;
    if (!content) return;
    const stream = await file.createWritable();
    await stream.write(content as Uint8Array<ArrayBuffer>);
    await stream.close();
    await file.move(folder, name);
  },
  deleteFile: async (name) => (await files()).removeEntry(name),
  async freeBytes() {
    const { quota = Infinity, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
};
