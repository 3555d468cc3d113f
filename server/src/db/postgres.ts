import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Keyring } from '../encryption/keyring';
import { logFault } from '../errors';
import type { Connection } from './database';
import { migrate } from './migrations';

export async function openPostgres(url: string, keys: Keyring): Promise<Connection> {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  // A dropped connection emits an error, idle or not, which would end the process if nothing listened.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', (fault) => logFault('database connection', fault)));
  const store = { db: drizzle(pool), keys };
  await migrate(store);
  return { ...store, close: () => pool.end() };
}
