import { type AppPlatform, platformSchema } from '@ledger/shared';
import { createRemoteJWKSet } from 'jose';
import type { Issuer } from './identity';

export function googleIssuer(clientIds: Partial<Record<AppPlatform, string>>): Issuer {
  const providers: Issuer['providers'] = {};
  for (const platform of platformSchema.options) {
    const clientId = clientIds[platform];
    if (!clientId) continue;
    providers[platform] = {
      clientId,
      authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
      // A web client needs its secret to exchange a code, so browsers ask for the ID token itself.
      tokenEndpoint: platform === 'web' ? null : 'https://oauth2.googleapis.com/token',
      demo: false,
    };
  }
  return {
    names: ['https://accounts.google.com', 'accounts.google.com'],
    keys: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    providers,
  };
}
