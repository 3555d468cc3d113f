import { and, eq, lt, notExists, type SQL } from 'drizzle-orm';
import type { Database } from './database';
import { backups, chunks, uploads, users } from './schema';

// An upload is stored chunk by chunk as it arrives. It becomes the backup when the user's row points at it.

export type StoredBackup = typeof backups.$inferSelect;

export async function findBackup(db: Database, userId: string): Promise<StoredBackup | undefined> {
  return (await db.select().from(backups).where(eq(backups.userId, userId)))[0];
}

export async function startUpload(db: Database, userId: string): Promise<string> {
  const [upload] = await db.insert(uploads).values({ userId, startedAt: new Date() }).returning();
  return upload!.id;
}

export async function addChunk(db: Database, chunk: typeof chunks.$inferInsert): Promise<void> {
  await db.insert(chunks).values(chunk);
}

/** Fails if the backup is replaced in mid-read, so that two snapshots are never joined. */
export async function* readChunks(
  db: Database,
  { uploadId, size }: StoredBackup,
): AsyncGenerator<Uint8Array> {
  for (let position = 0; position < size;) {
    const [chunk] = await db
      .select()
      .from(chunks)
      .where(and(eq(chunks.uploadId, uploadId), eq(chunks.position, position)));
    if (!chunk) throw new Error('The backup was replaced during its download');
    yield chunk.bytes;
    position += chunk.bytes.length;
  }
}

/** Swaps the backup for `next`, or for none, in one transaction, unless `approve` throws at the current one. */
export async function replaceBackup(
  db: Database,
  userId: string,
  next: StoredBackup | null,
  approve: (current: StoredBackup | undefined) => void,
): Promise<void> {
  await db.transaction(async (tx) => {
    // Locks the user, since a first backup has no row of its own to lock.
    await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    const current = await findBackup(tx, userId);
    approve(current);
    if (current) {
      await tx.delete(backups).where(eq(backups.userId, userId));
      await discardUpload(tx, current.uploadId);
    }
    if (next) await tx.insert(backups).values(next);
  });
}

async function discardUnused(db: Database, which: SQL): Promise<void> {
  const unused = notExists(db.select().from(backups).where(eq(backups.uploadId, uploads.id)));
  await db.delete(uploads).where(and(which, unused));
}

export const discardUpload = (db: Database, id: string) => discardUnused(db, eq(uploads.id, id));

export const sweepUploads = (db: Database, startedBefore: Date) =>
  discardUnused(db, lt(uploads.startedAt, startedBefore));
