import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import { API_LIMITS } from '@ledger/shared';
import { eq, sql } from 'drizzle-orm';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { ENGINES, outcome, startApi } from '../../testing/api';
import { HEAD, packed, packedBook } from '../../testing/snapshots';
import { findBackup, readChunks, startUpload } from '../db/backups';
import { RATES } from '../db/rates';
import { uploads } from '../db/schema';
import { sweep } from '../db/sweep';

// Large enough to be stored as several chunks.
const BOOKS = Array.from({ length: 6 }, () => packedBook(8000));
const [BOOK, OTHER_BOOK] = BOOKS;

describe.each(ENGINES)('backups on %s', (engine) => {
  let api;
  beforeAll(async () => (api = await startApi(engine)).close, 60_000);
  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });

  async function withBackup(book = BOOK, claims = {}) {
    const user = await api.signIn(claims);
    const etag = (await user.call('PUT /backup', { body: book })).headers.get('ETag');
    const uploadCount = () => api.db.$count(uploads, eq(uploads.userId, user.userId));
    async function expectUnchanged() {
      expect((await user.stored()).equals(book)).toBe(true);
      expect(await uploadCount()).toBe(1);
    }
    function beginUpload(length, headers = {}) {
      const all = { Authorization: `Bearer ${user.token}`, 'Content-Length': length, ...headers };
      return request(`${api.url}/backup`, { method: 'PUT', headers: all }).on('error', () => {});
    }
    return { ...user, etag, uploadCount, expectUnchanged, beginUpload };
  }

  test('a backup comes back byte for byte, from any instance', async () => {
    const { call, etag } = await withBackup();
    const answer = await call('GET /backup', { instance: 1 });
    expect(Object.fromEntries(answer.headers)).toMatchObject({ etag, 'backup-records': '8000' });
    expect(answer.headers.get('Cache-Control')).toContain('no-store');
    expect(Buffer.from(await answer.arrayBuffer()).equals(BOOK)).toBe(true);
  });

  test('conditions decide whether a backup is replaced or deleted', async () => {
    const { call, etag, expectUnchanged, uploadCount } = await withBackup();
    const put = (headers) => outcome(call('PUT /backup', { body: packed(), headers }));
    for (const headers of [
      { 'If-None-Match': '*' },
      { 'If-None-Match': etag },
      { 'If-Match': '"old"' },
      { 'If-Match': '' },
    ]) {
      expect(await put(headers)).toBe('412 conflict');
      expect(await outcome(call('DELETE /backup', { headers }))).toBe('412 conflict');
    }
    await expectUnchanged();
    expect(await put({ 'If-Match': `"old", ${etag}` })).toBe('200');
    expect(await put({ 'If-Match': '*' })).toBe('200');
    expect(await uploadCount()).toBe(1);
    expect(await outcome(call('DELETE /backup'))).toBe('204');
    expect(await uploadCount()).toBe(0);
    expect(await put({ 'If-Match': '*' })).toBe('412 conflict');
  });

  test.each([
    ['an empty body', Buffer.alloc(0)],
    ['uncompressed JSON', Buffer.from(JSON.stringify({ ...HEAD, tables: {} }))],
    ['a truncated file', OTHER_BOOK.subarray(0, -4)],
    ['a wrong checksum', Buffer.concat([OTHER_BOOK.subarray(0, -8), Buffer.alloc(8)])],
    ['bytes after the end', Buffer.concat([packed(), Buffer.alloc(600_000)])],
    [
      'text that is not UTF-8',
      gzipSync(Buffer.from(JSON.stringify({ ...HEAD, tables: { a: [{ b: 'é' }] } }), 'latin1')),
    ],
    ['JSON that stops halfway', gzipSync('{"schemaVersion":1,"tables":{"a":[{"id":1},')],
    ['no tables', packed({ tables: undefined })],
    ['a line break in the device id', packed({ deviceId: 'a\r\nb' })],
  ])('%s is refused, and the backup stays', async (_, body) => {
    const { call, expectUnchanged } = await withBackup(packed());
    expect(await outcome(call('PUT /backup', { body }))).toBe('400 invalid_snapshot');
    await expectUnchanged();
  });

  test('an upload declared too large is refused before it is sent', async () => {
    const { beginUpload, expectUnchanged } = await withBackup(packed());
    const upload = beginUpload(API_LIMITS.compressedBytes + 1);
    upload.flushHeaders();
    expect((await once(upload, 'response'))[0].statusCode).toBe(413);
    upload.destroy();
    await expectUnchanged();
  });

  test('an app closed in mid-upload leaves the last backup whole, and nothing else', async () => {
    const { beginUpload, uploadCount, expectUnchanged } = await withBackup();
    const upload = beginUpload(OTHER_BOOK.length);
    upload.write(OTHER_BOOK.subarray(0, 600_000));
    await expect.poll(uploadCount, { timeout: 20_000 }).toBe(2);
    upload.destroy();
    await expect.poll(uploadCount, { timeout: 20_000 }).toBe(1);
    await expectUnchanged();
  });

  test('a slow upload cannot replace a backup made while it was under way', async () => {
    const { call, etag, beginUpload, uploadCount, stored } = await withBackup();
    const [slow, quick] = [beginUpload(OTHER_BOOK.length, { 'If-Match': etag }), packed()];
    slow.write(OTHER_BOOK.subarray(0, 1000));
    await expect.poll(uploadCount, { timeout: 20_000 }).toBe(2);
    await call('PUT /backup', { body: quick });
    expect((await once(slow.end(OTHER_BOOK.subarray(1000)), 'response'))[0].statusCode).toBe(412);
    expect(await stored()).toEqual(quick);
  });

  test('an account deleted in mid-upload keeps nothing, and the upload is told so', async () => {
    const { call, beginUpload, uploadCount } = await withBackup(packed());
    const slow = beginUpload(BOOK.length);
    slow.write(BOOK.subarray(0, 1000));
    await expect.poll(uploadCount, { timeout: 20_000 }).toBe(2);
    await call('DELETE /account');
    const [{ statusCode, headers }] = await once(slow.end(BOOK.subarray(1000)), 'response');
    expect([statusCode, headers['ledger-error']]).toEqual([401, 'account_deleted']);
    expect(await uploadCount()).toBe(0);
  });

  test('a lost phone that is signed out in mid-upload replaces nothing', async () => {
    const [book, sub] = [packed(), 'lost a phone'];
    const { beginUpload, uploadCount } = await withBackup(book, { sub });
    const [slow, newPhone] = [beginUpload(BOOK.length), await api.signIn({ sub })];
    slow.write(BOOK.subarray(0, 1000));
    await expect.poll(uploadCount, { timeout: 20_000 }).toBe(2);
    await newPhone.call('POST /auth/signout-others');
    expect((await once(slow.end(BOOK.subarray(1000)), 'response'))[0].statusCode).toBe(401);
    expect(await newPhone.stored()).toEqual(book);
  });

  test.each([
    ['first backups', () => ({ 'If-None-Match': '*' }), 1],
    ['replacements', (etag) => ({ 'If-Match': etag }), 1],
    ['unconditional uploads', () => ({}), BOOKS.length],
  ])('%s racing on two instances leave exactly one whole snapshot', async (kind, condition, winners) => {
    const { call, etag, stored, uploadCount } = await withBackup(packed());
    if (kind === 'first backups') await call('DELETE /backup');
    const answers = await Promise.all(
      BOOKS.map((body, index) =>
        call('PUT /backup', { body, headers: condition(etag), instance: index % 2 }),
      ),
    );
    expect(answers.map(({ status }) => status).sort()).toEqual(
      BOOKS.map((_, index) => (index < winners ? 200 : 412)),
    );
    const kept = (await call('HEAD /backup')).headers.get('ETag');
    const winner = answers.findIndex(({ headers }) => headers.get('ETag') === kept);
    expect((await stored()).equals(BOOKS[winner])).toBe(true);
    expect(await uploadCount()).toBe(1);
  });

  test('a download overtaken by a new backup fails rather than joining the two', async () => {
    const { call, userId } = await withBackup();
    const download = readChunks(api.store, await findBackup(api.db, userId));
    await download.next();
    await call('PUT /backup', { body: OTHER_BOOK });
    await expect(download.next()).rejects.toThrow('replaced');
  });

  test('a download that cannot be finished breaks its connection', async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {});
    const { etag, stored } = await withBackup();
    await api.db.execute(
      sql`DELETE FROM encrypted_chunks WHERE upload_id = ${JSON.parse(etag)} AND position > 0`,
    );
    await expect(stored()).rejects.toThrow();
  });

  test('the upload limit holds across instances, for one account, for an hour', async () => {
    vi.setSystemTime(Date.now());
    const [{ call }, neighbour] = [await api.signIn(), await api.signIn()];
    const put = (instance) => call('PUT /backup', { body: packed(), instance });
    for (let count = 0; count < RATES.uploads.limit; count++)
      expect(await outcome(put(count % 2))).toBe('200');
    const refusal = await put(0);
    expect([await outcome(refusal), refusal.headers.get('Retry-After')]).toEqual([
      '429 rate_limited',
      '3600',
    ]);
    expect(await outcome(call('GET /backup'))).toBe('200');
    expect(await outcome(neighbour.call('PUT /backup', { body: packed() }))).toBe('200');
    vi.setSystemTime(Date.now() + 3_600_000);
    expect(await outcome(put(1))).toBe('200');
  });

  test("a dead instance's upload is swept away, and no backup with it", async () => {
    const { userId, expectUnchanged } = await withBackup();
    await startUpload(api.db, userId);
    vi.setSystemTime(Date.now() + 25 * 3_600_000);
    await sweep(api.db);
    await expectUnchanged();
  });

  test('a database failure keeps the backup, and logs neither token nor book', async () => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    const { call, token, userId, expectUnchanged } = await withBackup();
    await api.db.execute(sql`ALTER TABLE backups ADD CHECK (device_id <> 'private-words')`);
    expect(await outcome(call('PUT /backup', { body: packed({ deviceId: 'private-words' }) }))).toBe(
      '500 internal',
    );
    await expectUnchanged();
    const logged = JSON.stringify(log.mock.calls);
    expect(logged).toContain('23514');
    for (const secret of ['private-words', token, userId]) expect(logged).not.toContain(secret);
  });
});
