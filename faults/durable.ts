import assert from 'node:assert/strict';
import type { Storage } from '#/db/backup/storage';
import type { connect } from '#testing/sqlite';

const FULL = 2;

/**
 * A kill leaves the system's cache intact, so it cannot show what a dead battery would lose. This can: it
 * fails a commit that does not wait for the disk, and an acknowledgement that does not wait for its commit.
 */
export function watched(storage: Storage) {
  const connections: ReturnType<typeof connect>[] = [];

  async function connectWatched(name: string) {
    const connection = (await storage.connect(name)) as ReturnType<typeof connect>;
    connections.push(connection);
    async function exec(script: string) {
      if (script.includes('COMMIT')) {
        const level = connection.database.pragma('synchronous', { simple: true }) as number;
        assert(level >= FULL, 'A commit does not wait for the disk: `synchronous` is below FULL.');
      }
      return connection.exec(script);
    }
    return { ...connection, exec };
  }

  function assertCommitted(): void {
    const open = connections.some(({ database }) => database.inTransaction);
    assert(!open, 'A step was acknowledged before its commit.');
  }

  return { storage: { ...storage, connect: connectWatched }, assertCommitted };
}
