import type { HttpBindings } from '@hono/node-server';
import type { HonoRequest } from 'hono';
import { createMiddleware } from 'hono/factory';
import { accountWasDeleted, resumeSession, type StoredSession } from '../db/accounts';
import type { Database, Store } from '../db/database';
import { countAction } from '../db/rates';
import { ApiError } from '../errors';
import type { Issuer } from '../identity';

export interface Services {
  issuer: Issuer;
  store(): Promise<Store>;
}

export interface ApiEnv {
  Bindings: HttpBindings;
  Variables: Store & { services: Services; session: StoredSession };
}

export async function requireSession(db: Database, request: HonoRequest): Promise<StoredSession> {
  const token = /^Bearer (\S+)$/i.exec(request.header('Authorization') ?? '')?.[1];
  const session = token && (await resumeSession(db, token));
  if (session) return session;
  const challenge = { 'WWW-Authenticate': 'Bearer' };
  throw token && (await accountWasDeleted(db, token))
    ? new ApiError('account_deleted', 'The account has been deleted, with its backup.', challenge)
    : new ApiError('signed_out', 'Sign in first.', challenge);
}

/** Routes behind this take the user from the session alone, never from the request. */
export const signedIn = createMiddleware<ApiEnv>(async (c, next) => {
  const { db, keys } = await c.var.services.store();
  const session = await requireSession(db, c.req);
  await countAction(db, session.userId, 'calls');
  c.set('db', db);
  c.set('keys', keys);
  c.set('session', session);
  await next();
});
