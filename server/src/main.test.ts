import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { POSTGRES, scratchDatabase } from '../testing/postgres';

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
])('production refuses to start with %j', (env, reason) => {
  const { status, stderr } = spawnSync(process.execPath, [BUNDLE], { env, encoding: 'utf8' });
  expect(status).toBe(1);
  expect(stderr).toContain(reason);
  expect(stderr).not.toContain('secret');
});

test.runIf(POSTGRES)(
  'production starts on PostgreSQL, outlives lost connections and stops cleanly',
  async () => {
    const database = await scratchDatabase();
    const env = { DATABASE_URL: database.url, GOOGLE_WEB_CLIENT_ID, PORT: '0' };
    const server = spawn(process.execPath, [BUNDLE], { env });
    onTestFinished(async () => {
      server.kill();
      await database.drop();
    });
    const url = `http://${String(await once(server.stdout, 'data'))
      .trim()
      .split(' ')
      .at(-1)}`;
    expect((await (await fetch(`${url}/auth/provider?platform=web`)).json()).demo).toBe(false);
    await database.dropConnections();
    await expect.poll(async () => (await fetch(`${url}/health`)).status, { timeout: 20_000 }).toBe(200);
    server.kill('SIGTERM');
    expect((await once(server, 'exit'))[0]).toBe(0);
  },
);
