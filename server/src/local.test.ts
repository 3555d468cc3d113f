import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { demoCredential } from '../testing/demoSignIn';
import { packed } from '../testing/snapshots';
import { startLocal } from './local';

const dir = mkdtempSync(join(tmpdir(), 'ledger-local-'));
afterAll(() => rmSync(dir, { recursive: true }));

test('the web app is served as one page, with the types that browsers insist on', async () => {
  for (const name of ['index.html', 'sqlite.wasm', 'font.ttf']) writeFileSync(join(dir, name), name);
  const { url, close } = await startLocal({ port: 0, webDir: dir });
  onTestFinished(close);
  const page = await fetch(`${url}/ledger/customer`, { headers: { Accept: 'text/html' } });
  expect(await page.text()).toBe('index.html');
  expect(page.headers.has('Cross-Origin-Opener-Policy')).toBe(false);
  expect((await fetch(`${url}/sqlite.wasm`)).headers.get('Content-Type')).toBe('application/wasm');
  expect((await fetch(`${url}/font.ttf`)).headers.get('Content-Type')).toBe('font/ttf');
  expect((await fetch(`${url}/missing.js`)).status).toBe(404);
});

test('the demo sign-in says that it is not Google, and hands its token to no other site', async () => {
  const { url, close } = await startLocal({ port: 0 });
  onTestFinished(close);
  const { authorizationEndpoint, demo } = await (await fetch(`${url}/auth/provider?platform=web`)).json();
  expect(demo).toBe(true);
  expect(await (await fetch(authorizationEndpoint)).text()).toContain('This is not Google');
  const query = new URLSearchParams({ redirect_uri: 'http://localhost.example/', state: 's', nonce: 'n' });
  const form = { method: 'POST', body: new URLSearchParams({ name: 'demo' }), redirect: 'manual' };
  expect((await fetch(`${authorizationEndpoint}?${query}`, form)).status).toBe(400);
});

test('a demo account and its backup are still there after a restart', async () => {
  const book = packed();
  async function signInOnce(name, upload) {
    const { url, close } = await startLocal({ port: 0, dataDir: join(dir, 'data', 'pglite') });
    const body = JSON.stringify(await demoCredential(url, name));
    const { userId, token } = await (await fetch(`${url}/auth/google`, { method: 'POST', body })).json();
    const headers = { Authorization: `Bearer ${token}` };
    if (upload) await fetch(`${url}/backup`, { method: 'PUT', headers, body: upload });
    expect(Buffer.from(await (await fetch(`${url}/backup`, { headers })).arrayBuffer())).toEqual(book);
    await close();
    return userId;
  }
  const userId = await signInOnce('দোকান Shop', book);
  expect(userId).toBeTruthy();
  expect(await signInOnce(' দোকান shop ')).toBe(userId);
});
