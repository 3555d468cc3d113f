import { and, eq, lt, notExists, type SQL } from 'drizzle-orm';
import { type Binding, decrypt, encrypt, newKey } from '../encryption/cipher';
import { unwrapKey } from '../encryption/keyring';
import type { Database, Store } from './database';
import { backups, chunks, uploads, users } from './schema';

// An upload is encrypted and stored chunk by chunk as it arrives.
// It becomes the backup when the user's row points at it.

export type StoredBackup = typeof backups.$inferSelect;

export async function findBackup(db: Database, userId: string): Promise<StoredBackup | undefined> {
  return (await db.select().from(backups).where(eq(backups.userId, userId)))[0];
}

/** An upload's own key is stored only with the finished backup, so an abandoned upload can never be read. */
interface Upload {
  userId: string;
  uploadId: string;
  key: Buffer;
}

const bindingOf = ({ userId, uploadId }: Upload, position: number): Binding => [userId, uploadId, position];

export async function startUpload(db: Database, userId: string): Promise<Upload> {
  const [upload] = await db.insert(uploads).values({ userId, startedAt: new Date() }).returning();
  return { userId, uploadId: upload!.id, key: newKey() };
}

export async function addChunk(db: Database, upload: Upload, position: number, plain: Buffer): Promise<void> {
  const bytes = encrypt(upload.key, plain, bindingOf(upload, position));
  await db.insert(chunks).values({ uploadId: upload.uploadId, position, bytes });
}

async function* decryptedChunks(db: Database, upload: Upload, size: number): AsyncGenerator<Uint8Array> {
  for (let position = 0; position < size;) {
    const [chunk] = await db
      .select()
      .from(chunks)
      .where(and(eq(chunks.uploadId, upload.uploadId), eq(chunks.position, position)));
    if (!chunk) throw new Error('The backup was replaced during its download');
    const plain = decrypt(upload.key, chunk.bytes, bindingOf(upload, position));
    yield plain;
    position += plain.length;
  }
}

/** Throws at once if the key does not fit, and later if the backup is replaced: two are never joined. */
export const readChunks = ({ db, keys }: Store, backup: StoredBackup) =>
  decryptedChunks(db, { ...backup, key: unwrapKey(keys, backup) }, backup.size);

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
