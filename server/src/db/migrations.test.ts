import { createHash } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { ENGINES, outcome } from '../../testing/api';
import { demoCredential } from '../../testing/demoSignIn';
import { scratchDatabase } from '../../testing/postgres';
import { packed } from '../../testing/snapshots';
import { startLocal } from '../local';

// Written by the released server and dumped with `pg_dump --inserts`; it must never change.
// It holds the app's own snapshot, a readable one of three chunks, and an upload left unfinished.
const FIXTURE = join(__dirname, '../../testing/fixtures/store-1');
const DUMP = gunzipSync(readFileSync(join(FIXTURE, 'dump.sql.gz'))).toString();
const { madeAt, accounts } = JSON.parse(readFileSync(join(FIXTURE, 'accounts.json'), 'utf8'));
const NAME = 'Readable Customer';

/** Each gives the options that serve the released store, and a search of it for the customer's name. */
const LOADERS = {
  async PGlite() {
    const dataDir = mkdtempSync(join(tmpdir(), 'ledger-store-'));
    onTestFinished(() => rmSync(dataDir, { recursive: true }));
    const client = await PGlite.create(dataDir);
    await client.exec(DUMP);
    await client.close();
    const tableFiles = () =>
      readdirSync(join(dataDir, 'base'), { recursive: true, withFileTypes: true }).filter((entry) =>
        entry.isFile(),
      );
    const showsName = () =>
      tableFiles().some((file) => readFileSync(join(file.parentPath, file.name)).includes(NAME));
    return { options: { dataDir }, showsName };
  },
  async PostgreSQL() {
    const { url, drop } = await scratchDatabase();
    const client = new pg.Client(url);
    onTestFinished(() => client.end().then(drop));
    await client.connect();
    await client.query(DUMP);
    async function showsName() {
      const { rows } = await client.query(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
      const everyRow = rows
        .map(({ tablename }) => `SELECT t::text AS text FROM ${tablename} t`)
        .join(' UNION ALL ');
      const hex = Buffer.from(NAME).toString('hex');
      return (await client.query(everyRow)).rows.some(({ text }) => text.includes(hex));
    }
    return { options: { databaseUrl: url }, showsName };
  },
};

async function expectWhole(url, { name, userId, token, backup }) {
  const body = JSON.stringify(await demoCredential(url, name));
  expect(await (await fetch(`${url}/auth/google`, { method: 'POST', body })).json()).toMatchObject({
    userId,
  });
  const headers = { Authorization: `Bearer ${token}` };
  const answer = await fetch(`${url}/backup`, { headers });
  if (!backup) return expect(await outcome(answer)).toBe('404 no_backup');
  expect(Object.fromEntries(answer.headers)).toMatchObject(backup.headers);
  const bytes = Buffer.from(await answer.arrayBuffer());
  expect(createHash('sha256').update(bytes).digest('hex')).toBe(backup.sha256);
}

describe.each(ENGINES)('store 1 on %s', (engine) => {
  test('opens with every account, session and backup, and keeps no readable book', async () => {
    vi.setSystemTime(madeAt);
    onTestFinished(() => void vi.useRealTimers());
    const { options, showsName } = await LOADERS[engine]();
    expect(await showsName()).toBe(true);
    const { url, close } = await startLocal({ port: 0, ...options });
    try {
      for (const account of accounts) await expectWhole(url, account);
      const [{ token, backup }] = accounts;
      const headers = { Authorization: `Bearer ${token}`, 'If-Match': backup.headers.etag };
      expect(await outcome(fetch(`${url}/backup`, { method: 'PUT', headers, body: packed() }))).toBe('200');
    } finally {
      await close();
    }
    expect(await showsName()).toBe(false);
  });
});
