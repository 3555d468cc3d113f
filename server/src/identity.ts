import type { AppPlatform, Credential, SignInProvider } from '@ledger/shared';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { ApiError, logFault } from './errors';

const CLOCK_TOLERANCE_SECONDS = 30;

/** The OpenID issuer whose ID tokens sign people in. */
export interface Issuer {
  /** The values that `iss` may take. */
  names: string[];
  keys: JWTVerifyGetKey;
  providers: Partial<Record<AppPlatform, SignInProvider>>;
}

const claimsSchema = z.object({
  sub: z.string().regex(/^[ -~]{1,255}$/),
  iat: z.number(),
  exp: z.number(),
  nonce: z.string(),
  email: z.string().optional(),
});

export const invalidIdToken = (cause: string) =>
  new ApiError('invalid_id_token', `The ID token was refused: ${cause}.`);

/** Keys that cannot be fetched are our failure, and must not read as a bad token. */
const keysOf =
  (issuer: Issuer): JWTVerifyGetKey =>
  async (header, token) => {
    try {
      return await issuer.keys(header, token);
    } catch (error) {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) {
        throw error;
      }
      logFault("fetching the issuer's keys", error);
      throw new ApiError('unavailable', 'The sign-in provider cannot be reached. Try again.');
    }
  };

export async function verifyIdToken(issuer: Issuer, { idToken, nonce }: Credential) {
  const { payload } = await jwtVerify(idToken, keysOf(issuer), {
    algorithms: ['RS256'],
    issuer: issuer.names,
    audience: Object.values(issuer.providers).map((provider) => provider.clientId),
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
    maxTokenAge: '1 hour',
  }).catch((error) => {
    throw error instanceof errors.JOSEError ? invalidIdToken(error.message) : error;
  });
  const { data: claims } = claimsSchema.safeParse(payload);
  if (!claims) throw invalidIdToken('it lacks a subject, an expiry or a nonce');
  if (claims.nonce !== nonce) throw invalidIdToken('its nonce is not the one sent');
  return {
    subject: claims.sub,
    email: claims.email ?? null,
    issuedAt: new Date(claims.iat * 1000),
    expiresAt: new Date(claims.exp * 1000),
    // A signature can be spelled in several ways, so a token is known by what was signed.
    signedPart: idToken.slice(0, idToken.lastIndexOf('.')),
  };
}
