import { UNCOUNTED_TABLES } from '@ledger/shared';
import { getTableName, sql } from 'drizzle-orm';
import type { Db } from '../book';
import { RECORD_TYPES, type RecordKind } from '../records';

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

export async function summarizeBook(db: Db): Promise<BookSummary> {
  const parts = COUNTED_KINDS.map((kind) =>
    isSoftDeleted(kind)
      ? sql`SELECT max(updatedAt) AS at, sum(NOT deleted) AS records FROM ${RECORD_TYPES[kind].table}`
      : sql`SELECT max(createdAt) AS at, count(*) AS records FROM ${RECORD_TYPES[kind].table}`,
  );
  const [at, records] = await db.get<[number | null, number]>(
    sql`SELECT max(at), coalesce(sum(records), 0) FROM (${sql.join(parts, sql` UNION ALL `)})`,
  );
  return { at, records };
}
