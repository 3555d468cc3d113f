import { UNCOUNTED_TABLES } from '@ledger/shared';
import { getTableName, sql, type Table } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { RECORD_TYPES, type RecordKind } from '#/db/records';
import { currencyTotals } from '#/db/schema/money';
import { ledgerTotals } from '#/db/schema/shop';

/** A kind comes after those that it points to. */
export const KINDS = Object.keys(RECORD_TYPES) as RecordKind[];

export const COUNTED_KINDS = KINDS.filter((kind) => !UNCOUNTED_TABLES.includes(kind));

export const fieldsOf = (kind: RecordKind): string[] => Object.keys(RECORD_TYPES[kind].schema.shape);
export const isSoftDeleted = (kind: RecordKind): boolean => fieldsOf(kind).includes('deleted');

/** What a person is shown of a book or a backup before one replaces the other. */
export interface BookSummary {
  /** When it was last changed or backed up; null for a book with no records. */
  at: number | null;
  records: number;
}

/** `field` of `kind` holds the id of a `target`. With `cascades`, the record goes when its target does. */
export interface Reference {
  kind: RecordKind;
  field: string;
  target: RecordKind;
  cascades: boolean;
}

export async function listReferences(db: Db): Promise<Reference[]> {
  const kindOf = new Map(KINDS.map((kind) => [getTableName(RECORD_TYPES[kind].table) as string, kind]));
  const rows = await db.values<[string, string, string, string]>(
    sql`SELECT source.value, link."from", link."table", link.on_delete
      FROM json_each(${JSON.stringify([...kindOf.keys()])}) AS source,
        pragma_foreign_key_list(source.value) AS link`,
  );
  return rows.map(([source, field, target, onDelete]) => ({
    kind: kindOf.get(source)!,
    field,
    target: kindOf.get(target)!,
    cascades: onDelete === 'CASCADE',
  }));
}

/** The two largest tables are counted as they change. */
const KEPT_COUNTS: Partial<Record<RecordKind, Table>> = {
  transactions: currencyTotals,
  ledgerEntries: ledgerTotals,
};

export async function summarizeBook(db: Db): Promise<BookSummary> {
  const parts = COUNTED_KINDS.map((kind) => {
    const { table } = RECORD_TYPES[kind];
    const [changed, live] = isSoftDeleted(kind) ? ['updatedAt', 'NOT deleted'] : ['createdAt', 'TRUE'];
    const kept = KEPT_COUNTS[kind];
    const count = kept ? sql`sum(count) FROM ${kept}` : sql`sum(${sql.raw(live)}) FROM ${table}`;
    return sql`SELECT (SELECT max(${sql.raw(changed)}) FROM ${table}) AS at, (SELECT ${count}) AS records`;
  });
  const [at, records] = await db.get<[number | null, number]>(
    sql`SELECT max(at), coalesce(sum(records), 0) FROM (${sql.join(parts, sql` UNION ALL `)})`,
  );
  return { at, records };
}
