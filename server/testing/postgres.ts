import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** A PostgreSQL server whose role may create databases. Without it, tests run on PGlite alone. */
export const POSTGRES = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export async function scratchDatabase() {
  const name = `ledger_${randomUUID().replaceAll('-', '')}`;
  await administer(`CREATE DATABASE ${name}`);
  const url = new URL(POSTGRES!);
  url.pathname = name;
  const dropConnections = () =>
    administer(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = '${name}'`);
  return { url: url.href, dropConnections, drop: () => administer(`DROP DATABASE ${name}`) };
}
