import { sql } from 'drizzle-orm';
import { ApiError } from '../errors';
import type { Database } from './database';
import { rateWindows } from './schema';

/** Per account, not per address: a mobile carrier puts whole towns behind one address. */
export const RATES = {
  'sign-ins': { limit: 30, seconds: 60 },
  calls: { limit: 300, seconds: 60 },
  uploads: { limit: 60, seconds: 3600 },
  downloads: { limit: 60, seconds: 3600 },
} as const;

/** Counts one action in the database, so that the limit holds across instances, and refuses past the limit. */
export async function countAction(db: Database, userId: string, action: keyof typeof RATES): Promise<void> {
  const { limit, seconds } = RATES[action];
  const now = Date.now();
  const ended = sql`${rateWindows.endsAt} <= ${new Date(now).toISOString()}`;
  const [window] = await db
    .insert(rateWindows)
    .values({ userId, action, hits: 1, endsAt: new Date(now + seconds * 1000) })
    .onConflictDoUpdate({
      target: [rateWindows.userId, rateWindows.action],
      set: {
        hits: sql`CASE WHEN ${ended} THEN 1 ELSE ${rateWindows.hits} + 1 END`,
        endsAt: sql`CASE WHEN ${ended} THEN excluded.ends_at ELSE ${rateWindows.endsAt} END`,
      },
    })
    .returning();
  if (window!.hits <= limit) return;
  const wait = String(Math.ceil((window!.endsAt.getTime() - now) / 1000));
  throw new ApiError('rate_limited', `An account may make ${limit} ${action} in ${seconds} seconds.`, {
    'Retry-After': wait,
  });
}
