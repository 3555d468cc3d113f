import { eq, sql } from 'drizzle-orm';
import { now } from '#/lib/time/clock';
import type { Db } from './book';
import { device } from './schema/settings';

/** `count` rises with every write of a record or a setting. `at` is only for showing: a clock can be set back. */
export interface Changes {
  count: number;
  at: number | null;
}

export async function countChange(db: Db): Promise<void> {
  await db.run(sql`INSERT INTO device VALUES ('changes', ${JSON.stringify({ count: 1, at: now() })})
    ON CONFLICT DO UPDATE SET value = json_set(excluded.value, '$.count', (value ->> 'count') + 1)`);
}

export async function readChanges(db: Db): Promise<Changes> {
  const [stored] = await db.select().from(device).where(eq(device.key, 'changes'));
  return stored ? JSON.parse(stored.value) : { count: 0, at: null };
}

export const changeCount = async (db: Db): Promise<number> => (await readChanges(db)).count;
