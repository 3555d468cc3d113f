import { and, eq, sql } from 'drizzle-orm';
import { integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { encrypt, newKey } from '../encryption/cipher';
import { wrapKey } from '../encryption/keyring';
import { bytes, type Store } from './database';

// Part of a migration, so it declares the tables as they were then.
const backups = pgTable('backups', {
  userId: uuid('user_id').notNull(),
  uploadId: uuid('upload_id').notNull(),
  size: integer('size').notNull(),
});
const chunks = pgTable('chunks', {
  uploadId: uuid('upload_id').notNull(),
  position: integer('position').notNull(),
  bytes: bytes('bytes').notNull(),
});

/** Copies each backup of store 1 into `encrypted_chunks`, a chunk at a time. Unfinished uploads stay behind. */
export async function encryptPlainChunks({ db, keys }: Store): Promise<void> {
  for (const backup of await db.select().from(backups)) {
    const [{ userId, uploadId }, key] = [backup, newKey()];
    const own = eq(chunks.uploadId, uploadId);
    for (const { position } of await db.select({ position: chunks.position }).from(chunks).where(own)) {
      const [chunk] = await db
        .select()
        .from(chunks)
        .where(and(own, eq(chunks.position, position)));
      const encrypted = encrypt(key, chunk!.bytes, [userId, uploadId, position]);
      await db.execute(sql`INSERT INTO encrypted_chunks VALUES (${uploadId}, ${position}, ${encrypted})`);
    }
    const { keyId, wrappedKey } = wrapKey(keys, key, backup);
    await db.execute(
      sql`UPDATE backups SET key_id = ${keyId}, wrapped_key = ${wrappedKey} WHERE user_id = ${userId}`,
    );
  }
}
