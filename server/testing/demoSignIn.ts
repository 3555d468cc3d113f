import { randomUUID } from 'node:crypto';
import type { Credential } from '@ledger/shared';

/** Fills in the demo sign-in page of the local server at `url`, as a browser would. */
export async function demoCredential(url: string, name: string): Promise<Credential> {
  const nonce = randomUUID();
  const query = new URLSearchParams({ redirect_uri: `${url}/`, state: 'state', nonce });
  const answer = await fetch(`${url}/demo/authorize?${query}`, {
    method: 'POST',
    body: new URLSearchParams({ name }),
    redirect: 'manual',
  });
  const fragment = new URL(answer.headers.get('Location')!).hash.slice(1);
  return { idToken: new URLSearchParams(fragment).get('id_token')!, nonce };
}
