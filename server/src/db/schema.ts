import { bigint, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { bytes } from './database';

// Column types for queries. Keys, cascades and indexes are declared in migrations.ts.
const moment = (name: string) => timestamp(name, { withTimezone: true }).notNull();

export const users = pgTable('users', {
  id: uuid('id').notNull().defaultRandom(),
  subject: text('subject').notNull(),
});

export const sessions = pgTable('sessions', {
  tokenHash: text('token_hash').notNull(),
  userId: uuid('user_id').notNull(),
  signedInAt: moment('signed_in_at'),
  expiresAt: moment('expires_at'),
});

/** The sessions of deleted accounts, with nothing that says whose they were. */
export const orphanedSessions = pgTable('orphaned_sessions', {
  tokenHash: text('token_hash').notNull(),
  expiresAt: moment('expires_at'),
});

export const usedIdTokens = pgTable('used_id_tokens', {
  hash: text('hash').notNull(),
  expiresAt: moment('expires_at'),
});

export const rateWindows = pgTable('rate_windows', {
  userId: uuid('user_id').notNull(),
  action: text('action').notNull(),
  endsAt: moment('ends_at'),
  hits: integer('hits').notNull(),
});

export const uploads = pgTable('uploads', {
  id: uuid('id').notNull().defaultRandom(),
  userId: uuid('user_id').notNull(),
  startedAt: moment('started_at'),
});

export const chunks = pgTable('encrypted_chunks', {
  uploadId: uuid('upload_id').notNull(),
  position: integer('position').notNull(),
  bytes: bytes('bytes').notNull(),
});

export const backups = pgTable('backups', {
  userId: uuid('user_id').notNull(),
  uploadId: uuid('upload_id').notNull(),
  size: integer('size').notNull(),
  schemaVersion: integer('schema_version').notNull(),
  createdAt: bigint('created_at', { mode: 'number' }).notNull(),
  deviceId: text('device_id').notNull(),
  records: integer('records').notNull(),
  keyId: text('key_id').notNull(),
  wrappedKey: bytes('wrapped_key').notNull(),
});
