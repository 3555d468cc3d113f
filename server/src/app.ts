import { BACKUP_HEADERS, ERROR_HEADER } from '@ledger/shared';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { ping } from './db/database';
import { answerError, ApiError } from './errors';
import { accountRoutes } from './routes/account';
import { backupRoutes } from './routes/backup';
import type { ApiEnv, Services } from './routes/context';

export function createApp(services: Services): Hono<ApiEnv> {
  return (
    new Hono<ApiEnv>()
      // Any origin may call: a session travels in a header, which no browser adds by itself.
      .use(cors({ exposeHeaders: [...Object.values(BACKUP_HEADERS), ERROR_HEADER], maxAge: 7200 }))
      .use(async (c, next) => {
        c.set('services', services);
        c.header('Cache-Control', 'no-store, no-transform');
        c.header('X-Content-Type-Options', 'nosniff');
        await next();
      })
      .get('/health', async (c) => {
        await ping((await services.store()).db);
        return c.json({ status: 'ok' });
      })
      .route('/', accountRoutes)
      .route('/', backupRoutes)
      .all('*', () => {
        throw new ApiError('not_found', 'There is no such endpoint.');
      })
      .onError(answerError)
  );
}
