import { API_LIMITS, credentialSchema, platformSchema, type Session } from '@ledger/shared';
import { Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import {
  deleteUser,
  endOtherSessions,
  endSession,
  findOrAddUser,
  spendIdToken,
  startSession,
} from '../db/accounts';
import { countAction } from '../db/rates';
import { ApiError } from '../errors';
import { invalidIdToken, verifyIdToken } from '../identity';
import { type ApiEnv, signedIn } from './context';

const SIGN_IN_BYTES = 16 * 1024;

const smallBody = bodyLimit({
  maxSize: SIGN_IN_BYTES,
  onError() {
    throw new ApiError('too_large', `A sign-in may hold ${SIGN_IN_BYTES} bytes.`);
  },
});

export const accountRoutes = new Hono<ApiEnv>()
  .get('/auth/provider', (c) => {
    const { data: platform } = platformSchema.safeParse(c.req.query('platform'));
    if (!platform) throw new ApiError('invalid_request', 'The platform must be android, ios or web.');
    const provider = c.var.services.issuer.providers[platform];
    if (!provider) throw new ApiError('not_found', `This server has no Google client for ${platform}.`);
    return c.json(provider);
  })

  .post('/auth/google', smallBody, async (c) => {
    const { data: credential } = credentialSchema.safeParse(await c.req.json().catch(() => null));
    if (!credential) throw new ApiError('invalid_request', 'The body must be JSON with idToken and nonce.');
    const person = await verifyIdToken(c.var.services.issuer, credential);
    const { db } = await c.var.services.store();
    if (!(await spendIdToken(db, person.signedPart, person.expiresAt))) {
      throw invalidIdToken('it has been used before');
    }
    const userId = await findOrAddUser(db, person.subject);
    await countAction(db, userId, 'sign-ins');
    const token = await startSession(db, userId, person.issuedAt);
    return c.json({ token, userId, email: person.email } satisfies Session);
  })

  .post('/auth/signout', signedIn, async (c) => {
    await endSession(c.var.db, c.var.session);
    return c.body(null, 204);
  })

  .post('/auth/signout-others', signedIn, async (c) => {
    await endOtherSessions(c.var.db, c.var.session);
    return c.body(null, 204);
  })

  .delete('/account', signedIn, async (c) => {
    const { userId, signedInAt } = c.var.session;
    if (Date.now() - signedInAt.getTime() > API_LIMITS.recentSignInMs) {
      throw new ApiError('sign_in_too_old', 'Sign in again to delete the account.');
    }
    await deleteUser(c.var.db, userId);
    return c.body(null, 204);
  });
