import { randomUUID } from 'node:crypto';
import { API_LIMITS } from '@ledger/shared';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import XMLHttpRequest from 'xhr2';
import { createMemoryBackend, credentialFor } from '#testing/memoryBackend';
import { startLocal } from '../../../server/src/local';
import { demoCredential } from '../../../server/testing/demoSignIn';
import { HEAD, packed } from '../../../server/testing/snapshots';
import { createHttpBackend } from './httpBackend';

vi.stubGlobal('XMLHttpRequest', XMLHttpRequest);

const SUBJECTS = {
  async 'the stand-in'() {
    const backend = createMemoryBackend();
    return { backend, credential: credentialFor, setOnline: (on) => (backend.fault = on ? null : 'offline') };
  },
  async 'the real server'() {
    const { url, close } = await startLocal({ port: 0 });
    // Loads the database now, so that no call waits for it.
    await fetch(`${url}/health`);
    let online = true;
    const backend = createHttpBackend(`${url}/`, async () => online);
    return {
      backend,
      credential: (name) => demoCredential(url, name),
      setOnline: (on) => (online = on),
      close,
    };
  },
};

const failure = (call) =>
  call.then(
    () => 'none',
    (error) => error.kind,
  );

describe.each(Object.keys(SUBJECTS))('%s', (subject) => {
  let backend, credential, setOnline, close;
  beforeAll(async () => {
    ({ backend, credential, setOnline, close } = await SUBJECTS[subject]());
    return close;
  }, 60_000);
  afterEach(() => vi.useRealTimers());

  const signIn = async (name = randomUUID()) => ({ name, ...(await backend.signIn(await credential(name))) });
  async function withBackup() {
    const [session, bytes] = [await signIn(), packed()];
    return { ...session, bytes, info: await backend.putBackup(session.token, { bytes, replaces: null }) };
  }

  test('says that its sign-in is a demo', async () => {
    expect(await backend.signInProvider('android')).toMatchObject({ demo: true, tokenEndpoint: null });
  });

  test('takes a credential once, and only with its own nonce', async () => {
    const once = await credential('once');
    expect(await failure(backend.signIn({ ...once, nonce: 'other' }))).toBe('signedOut');
    expect((await backend.signIn(once)).email).toBe('once@demo.invalid');
    expect(await failure(backend.signIn(once))).toBe('signedOut');
  });

  test("gives a backup to its owner's new phone, and to nobody else", async () => {
    const { name, userId, bytes, info } = await withBackup();
    const [newPhone, stranger, onProgress] = [await signIn(name), await signIn(), vi.fn()];
    expect(newPhone.userId).toBe(userId);
    expect(await backend.describeBackup(stranger.token)).toBeNull();
    expect(await backend.getBackup(stranger.token)).toBeNull();
    expect(await failure(backend.putBackup(stranger.token, { bytes, replaces: info.etag }))).toBe('conflict');
    await backend.deleteBackup(stranger.token);
    const backup = await backend.getBackup(newPhone.token, onProgress);
    expect([backup.info, Buffer.from(backup.bytes)]).toEqual([info, bytes]);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('describes a backup by its live records, even one from a newer app', async () => {
    const { token } = await signIn();
    const tables = {
      settings: [{ language: 'bn' }],
      categories: [{ id: 1 }],
      transactions: [
        { id: 2, deleted: false, note: '\0😀' },
        { id: 3, deleted: true },
      ],
      customers: [],
      invoices: [{ id: 4 }],
    };
    const info = await backend.putBackup(token, {
      bytes: packed({ schemaVersion: 99, tables }),
      replaces: null,
    });
    expect(info).toEqual({ ...HEAD, schemaVersion: 99, records: 2, etag: expect.any(String) });
    expect(await backend.describeBackup(token)).toEqual(info);
  });

  test('replaces only the backup that the upload names', async () => {
    const { token, info } = await withBackup();
    const put = (replaces) => failure(backend.putBackup(token, { bytes: packed(), replaces }));
    expect([await put(null), await put(info.etag), await put(info.etag)]).toEqual([
      'conflict',
      'none',
      'conflict',
    ]);
  });

  test('keeps the backup when an upload is damaged or too large', async () => {
    const { token, info } = await withBackup();
    const put = (bytes) => failure(backend.putBackup(token, { bytes, replaces: info.etag }));
    expect(await put(packed().subarray(0, 30))).toBe('rejected');
    expect(await put(packed({ deviceId: null }))).toBe('rejected');
    expect(await put(new Uint8Array(API_LIMITS.compressedBytes + 1))).toBe('tooLarge');
    expect(await backend.describeBackup(token)).toEqual(info);
  });

  test('deletes a backup and keeps the account', async () => {
    const { token } = await withBackup();
    await backend.deleteBackup(token);
    expect(await backend.getBackup(token)).toBeNull();
  });

  test('signs one phone out and leaves the other signed in', async () => {
    const { name, token, info } = await withBackup();
    const other = await signIn(name);
    await backend.signOut(token);
    expect(await failure(backend.describeBackup(token))).toBe('signedOut');
    expect(await backend.describeBackup(other.token)).toEqual(info);
  });

  test("signs a lost phone out from a new one, and nobody else's", async () => {
    const [lost, stranger] = [await withBackup(), await withBackup()];
    const { token } = await signIn(lost.name);
    await backend.signOutOthers(token);
    for (const call of ['getBackup', 'deleteBackup', 'signOutOthers', 'deleteAccount']) {
      expect(await failure(backend[call](lost.token)), call).toBe('signedOut');
    }
    expect(await backend.describeBackup(token)).toEqual(lost.info);
    expect(await backend.describeBackup(stranger.token)).toEqual(stranger.info);
  });

  test('tells every phone that its account was deleted, even once it has been opened anew', async () => {
    const { name, token } = await withBackup();
    const other = await signIn(name);
    await backend.deleteAccount(token);
    const anew = await signIn(name);
    for (const old of [token, other.token]) {
      expect(await failure(backend.describeBackup(old))).toBe('accountDeleted');
      expect(await failure(backend.deleteAccount(old))).toBe('none');
    }
    expect(await backend.describeBackup(anew.token)).toBeNull();
  });

  test('deletes an account only after a recent sign-in, with its backup and every session', async () => {
    const { name, token, info } = await withBackup();
    vi.setSystemTime(Date.now() + API_LIMITS.recentSignInMs + 1000);
    expect(await failure(backend.deleteAccount(token))).toBe('signInTooOld');
    expect(await backend.describeBackup(token)).toEqual(info);
    await backend.deleteAccount((await signIn(name)).token);
    expect(await failure(backend.getBackup(token))).toBe('accountDeleted');
    expect(await backend.getBackup((await signIn(name)).token)).toBeNull();
  });

  test('changes nothing while offline', async () => {
    const { token, info } = await withBackup();
    setOnline(false);
    expect(await failure(backend.putBackup(token, { bytes: packed(), replaces: info.etag }))).toBe('offline');
    expect(await failure(backend.deleteAccount(token))).toBe('offline');
    setOnline(true);
    expect(await backend.describeBackup(token)).toEqual(info);
  });
});
