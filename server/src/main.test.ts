import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { POSTGRES, scratchDatabase } from '../testing/postgres';
import { packed } from '../testing/snapshots';
import { findOrAddUser, startSession } from './db/accounts';
import { openPostgres } from './db/postgres';
import { uploads } from './db/schema';
import { newKey } from './encryption/cipher';

const BUNDLE = join(__dirname, '../dist/server.cjs');
const GOOGLE_WEB_CLIENT_ID = '1-a.apps.googleusercontent.com';

beforeAll(() => void execFileSync('npm', ['run', 'build'], { cwd: join(__dirname, '..') }), 60_000);

test('the production build holds neither the demo sign-in nor PGlite', () => {
  const sources = readFileSync(BUNDLE, 'utf8').match(/^\/\/ \S+\.[cm]?[jt]s$/gm);
  expect(sources).toContain('// src/google.ts');
  expect(sources.filter((source) => /demo|local\.ts|pglite/.test(source))).toEqual([]);
});

test.each([
  [{ GOOGLE_WEB_CLIENT_ID }, 'DATABASE_URL is not set'],
  [{ GOOGLE_WEB_CLIENT_ID, DATABASE_URL: 'mysql://u:secret@db' }, 'DATABASE_URL must start with postgres://'],
  [{ GOOGLE_WEB_CLIENT_ID: '' }, 'none of GOOGLE_ANDROID_CLIENT_ID'],
  [{ GOOGLE_WEB_CLIENT_ID: 'demo' }, 'GOOGLE_WEB_CLIENT_ID must be one id'],
  [{ GOOGLE_WEB_CLIENT_ID, DATABASE_URL: 'postgres://127.0.0.1:1' }, 'BACKUP_KEYS is not set'],
  [{ BACKUP_KEYS: 'a-secret-password' }, 'BACKUP_KEYS must be 32 random bytes'],
  [{ BACKUP_KEYS: `${'A'.repeat(43)}=,secret` }, 'BACKUP_KEYS must be 32 random bytes'],
])('production refuses to start with %j', (env, reason) => {
  const { status, stderr } = spawnSync(process.execPath, [BUNDLE], { env, encoding: 'utf8' });
  expect(status).toBe(1);
  expect(stderr).toContain(reason);
  expect(stderr).not.toContain('secret');
});

test('Compose hands the server its keys, and gives it minutes to stop', () => {
  const compose = readFileSync(join(__dirname, '../compose.yaml'), 'utf8');
  expect(compose).toContain('BACKUP_KEYS: ${BACKUP_KEYS:?');
  expect(compose).toMatch(/stop_grace_period: \d+m/);
});

describe.runIf(POSTGRES)('production on PostgreSQL', () => {
  const [OLD, NEW] = [newKey(), newKey()];
  let database, store, headers;
  beforeEach(async () => {
    database = await scratchDatabase();
    store = await openPostgres(database.url, [OLD]);
    const token = await startSession(store.db, await findOrAddUser(store.db, 'grocer'), new Date());
    headers = { Authorization: `Bearer ${token}` };
    return () => store.close().then(database.drop);
  });

  function environment(keys) {
    const BACKUP_KEYS = keys.map((key) => key.toString('base64')).join(', ');
    return { DATABASE_URL: database.url, BACKUP_KEYS, GOOGLE_WEB_CLIENT_ID, PORT: '0' };
  }

  async function start(...keys) {
    const server = spawn(process.execPath, [BUNDLE], { env: environment(keys) });
    onTestFinished(() => void server.kill());
    const address = String(await once(server.stdout, 'data')).match(/\S+:\d+/);
    async function stop() {
      server.kill('SIGTERM');
      expect((await once(server, 'exit'))[0]).toBe(0);
    }
    return { url: `http://${address}`, stop };
  }

  test('starts, outlives lost connections and stops cleanly', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {});
    const { url, stop } = await start(OLD);
    expect((await (await fetch(`${url}/auth/provider?platform=web`)).json()).demo).toBe(false);
    await database.dropConnections();
    await expect.poll(async () => (await fetch(`${url}/health`)).status, { timeout: 20_000 }).toBe(200);
    await stop();
  });

  test('finishes an upload that is under way when it is told to stop', async () => {
    const [{ url, stop }, book] = [await start(OLD), packed()];
    const upload = request(`${url}/backup`, { method: 'PUT', headers });
    upload.write(book.subarray(0, 20));
    await expect.poll(() => store.db.$count(uploads), { timeout: 20_000 }).toBe(1);
    const stopped = stop();
    await vi.waitFor(() => expect(fetch(`${url}/health`)).rejects.toThrow(), 20_000);
    expect((await once(upload.end(book.subarray(20)), 'response'))[0].statusCode).toBe(200);
    await stopped;
  });

  test('refuses to start without the key to its backups, and lets go of it after a rotation', async () => {
    const [first, body] = [await start(OLD), packed()];
    await fetch(`${first.url}/backup`, { method: 'PUT', headers, body });
    await first.stop();
    const refusal = spawnSync(process.execPath, [BUNDLE], { env: environment([NEW]), timeout: 20_000 });
    expect(refusal.status).toBe(1);
    expect(String(refusal.stderr)).toContain('BACKUP_KEYS lacks the key of 1 of the stored backups');

    await (await start(NEW, OLD)).stop();
    const { url, stop } = await start(NEW);
    expect(Buffer.from(await (await fetch(`${url}/backup`, { headers })).arrayBuffer())).toEqual(body);
    await stop();
  });
});
