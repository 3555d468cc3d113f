import { sql } from 'drizzle-orm';
import { integer, pgTable } from 'drizzle-orm/pg-core';
import type { Store } from './database';
import { encryptPlainChunks } from './encryptPlainChunks';

type Step = string | ((store: Store) => Promise<void>);

/** One list of steps per version. Append a list; never edit a released one. */
const MIGRATIONS: Step[][] = [
  [
    `CREATE TABLE users (id uuid PRIMARY KEY DEFAULT gen_random_uuid(), subject text NOT NULL UNIQUE)`,
    `CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      signed_in_at timestamptz NOT NULL,
      expires_at timestamptz NOT NULL)`,
    `CREATE INDEX ON sessions (user_id)`,
    `CREATE TABLE used_id_tokens (hash text PRIMARY KEY, expires_at timestamptz NOT NULL)`,
    `CREATE TABLE rate_windows (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      action text NOT NULL,
      ends_at timestamptz NOT NULL,
      hits integer NOT NULL,
      PRIMARY KEY (user_id, action))`,
    `CREATE TABLE uploads (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      started_at timestamptz NOT NULL)`,
    `CREATE INDEX ON uploads (user_id)`,
    `CREATE TABLE chunks (
      upload_id uuid NOT NULL REFERENCES uploads ON DELETE CASCADE,
      position integer NOT NULL,
      bytes bytea NOT NULL,
      PRIMARY KEY (upload_id, position))`,
    // The bytes are compressed already.
    `ALTER TABLE chunks ALTER bytes SET STORAGE EXTERNAL`,
    // upload_id does not cascade: the database itself refuses to drop the bytes of a current backup.
    `CREATE TABLE backups (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      upload_id uuid NOT NULL UNIQUE REFERENCES uploads DEFERRABLE INITIALLY DEFERRED,
      size integer NOT NULL,
      schema_version integer NOT NULL,
      created_at bigint NOT NULL,
      device_id text NOT NULL,
      records integer NOT NULL)`,
  ],
  [
    `CREATE TABLE orphaned_sessions (token_hash text PRIMARY KEY, expires_at timestamptz NOT NULL)`,
    // A new table, since updated rows stay readable in the old one's files, which dropping it removes.
    `CREATE TABLE encrypted_chunks (
      upload_id uuid NOT NULL REFERENCES uploads ON DELETE CASCADE,
      position integer NOT NULL,
      bytes bytea NOT NULL,
      PRIMARY KEY (upload_id, position))`,
    `ALTER TABLE encrypted_chunks ALTER bytes SET STORAGE EXTERNAL`,
    `ALTER TABLE backups ADD key_id text, ADD wrapped_key bytea`,
    encryptPlainChunks,
    `ALTER TABLE backups ALTER key_id SET NOT NULL, ALTER wrapped_key SET NOT NULL`,
    `DROP TABLE chunks`,
  ],
];

const applied = pgTable('migrations', { version: integer('version').notNull() });

/** Instances that start together take turns, and all but the first find nothing to do. */
export async function migrate({ db, keys }: Store): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.execute(sql`SELECT pg_advisory_xact_lock(hashtext('ledger migrations'))`);
    await tx.execute(sql`CREATE TABLE IF NOT EXISTS migrations (version integer PRIMARY KEY)`);
    for (let done = await tx.$count(applied); done < MIGRATIONS.length; done++) {
      for (const step of MIGRATIONS[done]!) {
        await (typeof step === 'string' ? tx.execute(sql.raw(step)) : step({ db: tx, keys }));
      }
      await tx.insert(applied).values({ version: done + 1 });
    }
  });
}
