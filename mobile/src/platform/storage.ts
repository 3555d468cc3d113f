import { Directory, File, Paths } from 'expo-file-system';
import type { Storage } from '#/db/backup/storage';
import { connect } from './sqlite';

const DATABASE_PARTS = ['', '-wal', '-shm', '-journal'];
const UNFINISHED = 'unfinished';

// expo-sqlite's own folder: SQLite syncs it at each new log, which expo-file-system has no way to do.
const folder = () => new Directory(Paths.document, 'SQLite');

async function deleteFile(name: string): Promise<void> {
  const file = new File(folder(), name);
  if (file.exists) file.delete();
}

export const storage: Storage = {
  connect,
  // expo-sqlite's own call leaves the log behind, with the book's latest records in it.
  async deleteDatabase(name) {
    for (const part of DATABASE_PARTS) await deleteFile(name + part);
  },
  listFiles: async () =>
    folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [],
  readFile: (name) => new File(folder(), name).bytes(),
  async writeFile(name, content) {
    const file = new File(folder(), content ? UNFINISHED : name);
    file.create({ intermediates: true, overwrite: true });
    if (!content) return;
    try {
      file.write(content);
      await file.move(new File(folder(), name));
    } finally {
      await deleteFile(UNFINISHED);
    }
  },
  deleteFile,
  freeBytes: async () => Paths.availableDiskSpace,
};
