import { eq, sql } from 'drizzle-orm';
import { now } from '#/lib/time/clock';
import type { Db } from './book';
import { device } from './schema/settings';

/** `count` rises with every write of a record or a setting. `at` is only for showing: a clock can be set back. */
export interface Changes {
  count: number;
  at: number | null;
  /** When the first change that is in no backup was made. */
  unsavedSince: number | null;
}

export async function countChange(db: Db): Promise<void> {
  const first: Changes = { count: 1, at: now(), unsavedSince: now() };
  await db.run(sql`INSERT INTO device VALUES ('changes', ${JSON.stringify(first)})
    ON CONFLICT DO UPDATE SET value = json_set(excluded.value, '$.count', (value ->> 'count') + 1,
      '$.unsavedSince', coalesce(value ->> 'unsavedSince', excluded.value ->> 'at'))`);
}

export async function restartUnsaved(db: Db, since: number | null): Promise<void> {
  await db.run(
    sql`UPDATE device SET value = json_set(value, '$.unsavedSince', ${since}) WHERE key = 'changes'`,
  );
}

export async function readChanges(db: Db): Promise<Changes> {
  const [stored] = await db.select().from(device).where(eq(device.key, 'changes'));
  return stored ? JSON.parse(stored.value) : { count: 0, at: null, unsavedSince: null };
}

export const changeCount = async (db: Db): Promise<number> => (await readChanges(db)).count;
