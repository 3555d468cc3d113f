import {
  createRemoteJWKSet,
  decodeJwt,
  decodeProtectedHeader,
  generateKeyPair,
  SignJWT,
  UnsecuredJWT,
} from 'jose';
import { afterEach, beforeAll, describe, expect, test, vi } from 'vitest';
import { ENGINES, outcome, startApi } from '../../testing/api';
import { packed } from '../../testing/snapshots';
import { RATES } from '../db/rates';
import * as schema from '../db/schema';
import { sweep } from '../db/sweep';

const DAY = 24 * 3_600_000;
const secondsAgo = (seconds) => Math.floor(Date.now() / 1000) - seconds;
const wait = (ms) => vi.setSystemTime(Date.now() + ms);

describe.each(ENGINES)('accounts on %s', (engine) => {
  let api;
  beforeAll(async () => (api = await startApi(engine)).close, 60_000);
  afterEach(() => {
    vi.useRealTimers();
    vi.restoreAllMocks();
  });
  const everything = async () =>
    JSON.stringify(await Promise.all(Object.values(schema).map((table) => api.db.select().from(table))));

  test('the health check passes, and an unknown path says so', async () => {
    expect(await outcome(fetch(`${api.url}/health`))).toBe('200');
    expect(await outcome(fetch(`${api.url}/demo/authorize`))).toBe('404 not_found');
  });

  test('each platform is told its own client, and phones exchange a code', async () => {
    const ask = (platform) => fetch(`${api.url}/auth/provider?platform=${platform}`);
    expect(await (await ask('web')).json()).toMatchObject({
      clientId: 'web-client',
      tokenEndpoint: null,
      demo: false,
    });
    expect((await (await ask('android')).json()).tokenEndpoint).toBe('https://oauth2.googleapis.com/token');
    expect(await outcome(ask('ios'))).toBe('404 not_found');
    expect(await outcome(ask('constructor'))).toBe('400 invalid_request');
  });

  test('an account follows the subject, whatever the email, client or spelling of the issuer', async () => {
    const first = await api.signIn({ sub: 'one', email: 'old@example.com' });
    const again = await api.signIn({
      sub: 'one',
      email: 'new@example.com',
      aud: 'web-client',
      iss: 'accounts.google.com',
    });
    const other = await api.signIn({ sub: 'two', email: 'old@example.com' });
    expect(again).toMatchObject({ userId: first.userId, email: 'new@example.com' });
    expect(other.userId).not.toBe(first.userId);
  });

  test.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another app', { aud: 'other-client' }],
    ['an expiry in the past', { exp: secondsAgo(60) }],
    ['no expiry', { exp: undefined }],
    ['a date in the future', { iat: secondsAgo(-3000) }],
    ['another nonce', { nonce: 'other' }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
  ])('an ID token with %s is refused', async (_, claims) => {
    expect(await outcome(api.present(await api.idToken(claims)))).toBe('401 invalid_id_token');
  });

  test("an ID token that the issuer's key did not sign is refused", async () => {
    const real = await api.idToken();
    const [header, claims] = [decodeProtectedHeader(real), decodeJwt(real)];
    const { privateKey } = await generateKeyPair('RS256');
    for (const forged of [
      await new SignJWT(claims).setProtectedHeader(header).sign(privateKey),
      await new SignJWT(claims).setProtectedHeader({ ...header, kid: 'unknown' }).sign(privateKey),
      await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32)),
      new UnsecuredJWT(claims).encode(),
      'nonsense',
    ]) {
      expect(await outcome(api.present(forged))).toBe('401 invalid_id_token');
    }
  });

  test('an ID token signs in once, across instances and however its signature is spelled', async () => {
    const token = await api.idToken();
    const outcomes = await Promise.all([0, 1, 0, 1].map((instance) => outcome(api.present(token, instance))));
    expect(outcomes.filter((result) => result === '200')).toHaveLength(1);
    // The last letter of an RS256 signature has bits to spare.
    const respelled = token.slice(0, -1) + String.fromCharCode(token.charCodeAt(token.length - 1) + 1);
    await sweep(api.db);
    expect(await outcome(api.present(respelled))).toBe('401 invalid_id_token');
  });

  test('a malformed or oversized sign-in is refused', async () => {
    const post = (body) => outcome(fetch(`${api.url}/auth/google`, { method: 'POST', body }));
    for (const body of ['', '{', 'null', '{"idToken":"x"}'])
      expect(await post(body)).toBe('400 invalid_request');
    expect(await post('x'.repeat(20_000))).toBe('413 too_large');
  });

  test("when the issuer's keys cannot be fetched, the answer is to try again", async () => {
    vi.spyOn(console, 'error').mockImplementation(() => {});
    vi.spyOn(api.issuer, 'keys').mockImplementation(createRemoteJWKSet(new URL(`${api.url}/no-keys`)));
    expect(await outcome(api.present(await api.idToken()))).toBe('503 unavailable');
  });

  test('the database holds no token and no email', async () => {
    const idToken = await api.idToken({ email: 'grocer@example.com' });
    const { token } = await (await api.present(idToken)).json();
    const held = await everything();
    for (const secret of [token, idToken.split('.')[1], 'grocer']) expect(held).not.toContain(secret);
  });

  test.each([
    'GET /backup',
    'HEAD /backup',
    'PUT /backup',
    'DELETE /backup',
    'DELETE /account',
    'POST /auth/signout',
    'POST /auth/signout-others',
  ])('%s needs a session', async (route) => {
    const { call } = await api.signIn();
    for (const Authorization of ['', 'Bearer', 'Bearer guess']) {
      expect(await outcome(call(route, { headers: { Authorization } }))).toBe('401 signed_out');
    }
  });

  test('a session lasts while it is used, and ends after 90 idle days', async () => {
    const { call } = await api.signIn();
    for (const [days, expected] of [
      [89, '404 no_backup'],
      [89, '404 no_backup'],
      [91, '401 signed_out'],
    ]) {
      wait(days * DAY);
      expect(await outcome(call('HEAD /backup'))).toBe(expected);
    }
  });

  test('an ID token kept for later does not count as a recent sign-in', async () => {
    const { call } = await api.signIn({ iat: secondsAgo(301) });
    expect(await outcome(call('DELETE /account'))).toBe('403 sign_in_too_old');
  });

  test("deleting an account leaves no trace of it, and spares other people's", async () => {
    const [leaver, stayer, book] = [await api.signIn({ sub: 'leaver' }), await api.signIn(), packed()];
    await stayer.call('PUT /backup', { body: book });
    const etag = (await leaver.call('PUT /backup', { body: packed() })).headers.get('ETag');
    expect(await outcome(leaver.call('DELETE /account'))).toBe('204');
    const held = await everything();
    for (const trace of ['leaver', leaver.userId, JSON.parse(etag)]) expect(held).not.toContain(trace);
    expect(await stayer.stored()).toEqual(book);
  });

  test('the phones of a deleted account are told so for a year', async () => {
    const [phone, other] = [await api.signIn({ sub: 'gone' }), await api.signIn({ sub: 'gone' })];
    await phone.call('DELETE /account');
    for (const [days, expected] of [
      [364, '401 account_deleted'],
      [3, '401 signed_out'],
    ]) {
      wait(days * DAY);
      await sweep(api.db);
      expect(await outcome(other.call('HEAD /backup', { instance: 1 }))).toBe(expected);
    }
  });

  test('one account signing in too often is told to wait', async () => {
    vi.setSystemTime(Date.now());
    for (let count = 0; count < RATES['sign-ins'].limit; count++) await api.signIn({ sub: 'eager' });
    expect(await outcome(api.present(await api.idToken({ sub: 'eager' })))).toBe('429 rate_limited');
  });

  test('expired sessions and spent ID tokens are swept away', async () => {
    await api.signIn();
    wait(400 * DAY);
    await sweep(api.db);
    expect([await api.db.$count(schema.sessions), await api.db.$count(schema.usedIdTokens)]).toEqual([0, 0]);
  });
});
