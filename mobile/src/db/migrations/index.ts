import type { Db } from '#/db/book';
import { buildDerived, dropDerived } from '#/db/derived';
import { FIRST_TABLES } from './005';
import { TO_VERSION_7 } from './007';

/** The steps that bring the records' tables up to each `user_version`. A released one never changes. */
const MIGRATIONS: [version: number, steps: ((db: Db) => Promise<void>)[]][] = [
  [5, [(db) => db.exec(FIRST_TABLES)]],
  [7, TO_VERSION_7],
];

/** Runs the migrations that a file of `version` has not had, and builds what is derived again. One transaction. */
export async function migrate(db: Db, version: number): Promise<void> {
  await dropDerived(db);
  const due = MIGRATIONS.filter(([reached]) => reached > version);
  for (const [reached, steps] of due) {
    for (const step of steps) await step(db);
    await db.exec(`PRAGMA user_version = ${reached}`);
  }
  await buildDerived(db);
}

export const DATABASE_VERSION = MIGRATIONS.at(-1)![0];
