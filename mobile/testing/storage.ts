import * as fs from 'node:fs';
import path from 'node:path';
import type { Storage } from '#/db/backup/storage';
import { connect } from './sqlite';

/** Real files and real SQLite in a folder, behind the same interface as the phone's. */
export function folderStorage(folder: string): Storage {
  fs.mkdirSync(folder, { recursive: true });
  const at = (name: string) => path.join(folder, name);
  const deleteFile = async (name: string) => fs.rmSync(at(name), { force: true });
  return {
    connect: async (name) => connect(at(name)),
    async deleteDatabase(name) {
      for (const part of ['', '-wal', '-shm', '-journal']) await deleteFile(name + part);
    },
    listFiles: async () => fs.readdirSync(folder),
    readFile: async (name) => fs.readFileSync(at(name)),
    async writeFile(name, content) {
      fs.writeFileSync(at(content ? 'unfinished' : name), content ?? '');
      if (content) fs.renameSync(at('unfinished'), at(name));
    },
    deleteFile,
    freeBytes: async () => Infinity,
  };
}
