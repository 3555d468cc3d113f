import type { HttpBindings } from '@hono/node-server';
import { createMiddleware } from 'hono/factory';
import { resumeSession, type StoredSession } from '../db/accounts';
import type { Database } from '../db/database';
import { countAction } from '../db/rates';
import { ApiError } from '../errors';
import type { Issuer } from '../identity';

export interface Services {
  issuer: Issuer;
  database(): Promise<Database>;
}

export interface ApiEnv {
  Bindings: HttpBindings;
  Variables: { services: Services; db: Database; session: StoredSession };
}

/** Routes behind this take the user from the session alone, never from the request. */
export const signedIn = createMiddleware<ApiEnv>(async (c, next) => {
  const token = /^Bearer (\S+)$/i.exec(c.req.header('Authorization') ?? '')?.[1];
  const db = await c.var.services.database();
  const session = token && (await resumeSession(db, token));
  if (!session) throw new ApiError('signed_out', 'Sign in first.', { 'WWW-Authenticate': 'Bearer' });
  await countAction(db, session.userId, 'calls');
  c.set('db', db);
  c.set('session', session);
  await next();
});
