import type { Db } from '#/db/book';
import { readDeviceValues, writeDeviceValues } from '#/db/settings';
import type { LastingAnswers } from '#/lib/files/import/questions';

/** What she answered about a file with these headers. */
export interface KnownLayout {
  key: string;
  encoding?: string;
  answers: LastingAnswers;
}

const MOST_KEPT = 20;

/** The latest first. */
export const knownLayouts = async (db: Db): Promise<KnownLayout[]> =>
  (await readDeviceValues<{ importLayouts: KnownLayout[] }>(db)).importLayouts ?? [];

async function keepLayouts(db: Db, without: string | undefined, added: KnownLayout[]): Promise<void> {
  const others = (await knownLayouts(db)).filter(({ key }) => key !== without);
  await writeDeviceValues(db, { importLayouts: [...added, ...others].slice(0, MOST_KEPT) });
}

export const rememberLayout = (db: Db, layout: KnownLayout): Promise<void> =>
  keepLayouts(db, layout.key, [layout]);
export const forgetLayout = (db: Db, key: string | undefined): Promise<void> => keepLayouts(db, key, []);
