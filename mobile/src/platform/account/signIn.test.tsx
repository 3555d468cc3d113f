import { createHash } from 'node:crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import { askForCredential } from './signIn';

jest.mock('expo-application', () => ({ applicationId: 'app.ledger' }));
jest.mock('expo-web-browser', () => ({ maybeCompleteAuthSession() {}, openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: crypto.randomUUID,
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const provider = {
  clientId: 'phone-client',
  authorizationEndpoint: 'https://issuer.invalid/authorize',
  tokenEndpoint: 'https://issuer.invalid/token',
  demo: false,
};
const fieldsOf = (query) => Object.fromEntries(new URLSearchParams(query));

let asked;
function browserAnswers(fields) {
  openAuthSessionAsync.mockImplementation(async (url, redirect) => {
    asked = fieldsOf(url.split('?')[1]);
    return { type: 'success', url: `${redirect}?${new URLSearchParams({ state: asked.state, ...fields })}` };
  });
}

beforeEach(() => {
  global.fetch = jest.fn(async () => ({
    ok: true,
    headers: new Map([['content-type', 'application/json']]),
    json: async () => ({ access_token: 'unused', id_token: 'id-token' }),
  }));
});

test('a phone exchanges its code with PKCE and no secret, and returns the nonce that it sent', async () => {
  browserAnswers({ code: 'code' });
  expect(await askForCredential(provider)).toEqual({ idToken: 'id-token', nonce: asked.nonce });
  const client = { client_id: 'phone-client', redirect_uri: 'app.ledger:/oauthredirect' };
  expect(asked).toMatchObject({ ...client, response_type: 'code', prompt: 'select_account' });

  const { code_verifier: verifier, ...grant } = fieldsOf(fetch.mock.calls[0][1].body);
  expect(grant).toEqual({ ...client, grant_type: 'authorization_code', code: 'code' });
  expect(createHash('sha256').update(verifier).digest('base64url')).toBe(asked.code_challenge);
});

test('closing the browser or declining is no error', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });
  expect(await askForCredential(provider)).toBeNull();
  browserAnswers({ error: 'access_denied' });
  expect(await askForCredential(provider)).toBeNull();
});

test('an answer to some other request is refused', async () => {
  browserAnswers({ code: 'code', state: 'other' });
  await expect(askForCredential(provider)).rejects.toMatchObject({ code: 'state_mismatch' });
  expect(fetch).not.toHaveBeenCalled();
});

test('a code exchange that hangs is given up', async () => {
  jest.useFakeTimers();
  browserAnswers({ code: 'code' });
  fetch.mockReturnValue(new Promise(() => {}));
  const failed = expect(askForCredential(provider)).rejects.toThrow('did not answer');
  await jest.advanceTimersByTimeAsync(15_000);
  await failed;
  jest.useRealTimers();
});
