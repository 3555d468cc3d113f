import { settingsSchema, type Settings } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import type { Db } from './book';
import { countChange } from './changes';
import { addStartingCategories } from './money/categories';
import { addFirstWallet } from './money/wallets';
import { device, settings } from './schema/settings';

type KeyValueTable = typeof settings | typeof device;

async function readValues(db: Db, table: KeyValueTable): Promise<Record<string, unknown>> {
  const rows = await db.select().from(table);
  return Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

async function writeValues(db: Db, table: KeyValueTable, values: object): Promise<void> {
  await db
    .insert(table)
    .values(Object.entries(values).map(([key, value]) => ({ key, value: JSON.stringify(value) })))
    .onConflictDoUpdate({ target: table.key, set: { value: sql`excluded.value` } });
}

/** Null until onboarding has started the book. */
export async function readSettings(db: Db): Promise<Settings | null> {
  const values = await readValues(db, settings);
  return 'language' in values ? (values as Settings) : null;
}

export async function writeSettings(db: Db, changes: Partial<Settings>): Promise<void> {
  await writeValues(db, settings, settingsSchema.partial().parse(changes));
  await countChange(db);
}

export async function startBook(db: Db, chosen: Settings): Promise<void> {
  if (!(await readSettings(db))) await addStartingCategories(db);
  await addFirstWallet(db);
  await writeSettings(db, chosen);
}

/** Each feature that keeps something on the device names its own keys, as `Values`. */
export async function readDeviceValues<Values extends object>(db: Db): Promise<Partial<Values>> {
  return (await readValues(db, device)) as Partial<Values>;
}

export const writeDeviceValues = (db: Db, changes: object): Promise<void> => writeValues(db, device, changes);
