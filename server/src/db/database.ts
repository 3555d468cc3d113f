import { sql } from 'drizzle-orm';
import { customType, type PgDatabase, type PgQueryResultHKT } from 'drizzle-orm/pg-core';
import type { Keyring } from '../encryption/keyring';

export type Database = PgDatabase<PgQueryResultHKT>;

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });

/** A database, and the keys to the backups in it. */
export interface Store {
  db: Database;
  keys: Keyring;
}

export interface Connection extends Store {
  close(): Promise<void>;
}

export async function ping(db: Database): Promise<void> {
  await db.execute(sql`SELECT 1`);
}
