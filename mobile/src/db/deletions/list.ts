import { sql } from 'drizzle-orm';
import type { Db, Page } from '#/db/book';
import { tableOf } from '#/db/recordTypes';
import { selectOne, selectValue, selectValues } from '#/db/select';
import type { Shown } from './rule';
import { ruleOf, type DeletableKind } from './rules';
import { ofEveryKind, wholeDeletion } from './stamps';

/** `count` records of `kind`, with all that went along. The rest describes the first of them. */
export interface Deletion extends Shown {
  stamp: number;
  kind: DeletableKind;
  count: number;
}

const NOTHING = {
  name: 'NULL',
  preset: 'NULL',
  wallet: 'NULL',
  amount: 'NULL',
  currency: 'NULL',
  quantity: 'NULL',
  date: 'NULL',
};

export async function getDeletion(db: Db, stamp: number): Promise<Deletion | null> {
  const whole = await wholeDeletion(db, stamp);
  if (!whole) return null;
  const { kind, count, facts } = whole;
  const { shown, takes = [] } = ruleOf(kind);
  const first = await selectOne<Shown>(
    db,
    { ...NOTHING, ...shown },
    sql`${tableOf(kind)} AS row, (SELECT ${JSON.stringify(facts)} AS facts)
      WHERE row.deleted AND row.updatedAt = ${stamp} ORDER BY row.seq`,
  );
  // Rows of one kind that go together, such as the two sides of a transfer, are one record to a person.
  const together = takes.find((link) => link.kind === kind);
  const things = together
    ? await selectValue<number>(
        db,
        sql`count(DISTINCT coalesce(${sql.identifier(together.field)}, id))`,
        sql`${tableOf(kind)} WHERE deleted AND updatedAt = ${stamp}`,
      )
    : count;
  return { ...first!, stamp, kind: kind as DeletableKind, count: things };
}

const PAGE_SIZE = 20;

/** Latest first. The cursor is the stamp of the next deletion. */
export async function pageDeletions(db: Db, from: number | null): Promise<Page<Deletion, number>> {
  const latest = sql`ORDER BY updatedAt DESC LIMIT ${PAGE_SIZE + 1}`;
  const ofKinds = ofEveryKind(
    (deleted) =>
      sql`SELECT DISTINCT updatedAt FROM ${deleted} AND updatedAt <= ${from ?? Number.MAX_SAFE_INTEGER} ${latest}`,
  );
  const stamps = await selectValues<number>(db, 'DISTINCT updatedAt', sql`(${ofKinds}) ${latest}`);
  const rows = [];
  for (const stamp of stamps.slice(0, PAGE_SIZE)) rows.push(await getDeletion(db, stamp));
  return { rows: rows.filter((row) => row !== null), next: stamps[PAGE_SIZE] ?? null };
}
