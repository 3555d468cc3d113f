import { randomUUID } from 'node:crypto';
import type { AddressInfo } from 'node:net';
import type { Session } from '@ledger/shared';
import { createRemoteJWKSet } from 'jose';
import { OAuth2Server } from 'oauth2-mock-server';
import { createApp } from '../src/app';
import type { Connection } from '../src/db/database';
import { openPostgres } from '../src/db/postgres';
import { openPglite } from '../src/demo/pglite';
import { newKey } from '../src/encryption/cipher';
import { googleIssuer } from '../src/google';
import { listen } from '../src/listen';
import { POSTGRES, scratchDatabase } from './postgres';

export const ENGINES = POSTGRES ? ['PGlite', 'PostgreSQL'] : ['PGlite'];

/** Two instances of the API on one empty database, set up for Google but with a loopback issuer's keys. */
export async function startApi(engine: string) {
  const google = new OAuth2Server();
  await google.issuer.keys.generate('RS256');
  await google.start(0, '127.0.0.1');
  const keys = createRemoteJWKSet(new URL(`http://127.0.0.1:${google.address().port}/jwks`));
  const issuer = { ...googleIssuer({ android: 'android-client', web: 'web-client' }), keys };

  const scratch = engine === 'PostgreSQL' ? await scratchDatabase() : null;
  const keyring = [newKey()] as const;
  const connections: Connection[] = await Promise.all(
    scratch ? [openPostgres(scratch.url, keyring), openPostgres(scratch.url, keyring)] : [openPglite()],
  );
  const servers = await Promise.all(
    [connections[0]!, connections.at(-1)!].map((connection) =>
      listen(createApp({ issuer, store: async () => connection }), '127.0.0.1', 0),
    ),
  );
  const urls = servers.map((server) => `http://127.0.0.1:${(server.address() as AddressInfo).port}`);

  const idToken = (claims: object = {}) =>
    google.issuer.buildToken({
      scopesOrTransform: (_header, payload) => {
        const usual = { iss: 'https://accounts.google.com', aud: 'android-client', nonce: 'nonce' };
        Object.assign(payload, usual, { sub: randomUUID(), jti: randomUUID() }, claims);
      },
    });
  const present = (token: string, instance = 0) =>
    fetch(`${urls[instance]}/auth/google`, {
      method: 'POST',
      body: JSON.stringify({ idToken: token, nonce: 'nonce' }),
    });

  async function signIn(claims: object = {}) {
    const session = (await (await present(await idToken(claims))).json()) as Session;
    /** `route` reads like "PUT /backup". */
    const call = (route: string, { headers = {}, instance = 0, ...init } = {}) => {
      const [method, path] = route.split(' ');
      const all = { Authorization: `Bearer ${session.token}`, ...headers };
      return fetch(`${urls[instance]}${path}`, { method, headers: all, duplex: 'half', ...init });
    };
    const stored = async () => Buffer.from(await (await call('GET /backup')).arrayBuffer());
    return { ...session, call, stored };
  }

  async function close() {
    for (const server of servers) server.close().closeAllConnections();
    await Promise.all([google.stop(), ...connections.map((connection) => connection.close())]);
    await scratch?.drop();
  }

  // Calls go to the first instance unless they name the other.
  const store = connections[0]!;
  return { url: urls[0]!, store, db: store.db, issuer, idToken, present, signIn, close };
}

/** An answer as "412 conflict", or as its bare status when it is no error. */
export async function outcome(answer: Response | Promise<Response>): Promise<string> {
  const { status, headers, body } = await answer;
  await body?.cancel();
  return `${status} ${headers.get('Ledger-Error') ?? ''}`.trim();
}
