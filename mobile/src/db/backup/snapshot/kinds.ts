import { UNCOUNTED_TABLES } from '@ledger/shared';
import { getTableName, sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import type { RecordKind } from '#/db/records';
import { RECORD_KINDS, RECORD_TYPES } from '#/db/recordTypes';
import { select } from '#/db/select';

export const COUNTED_KINDS = RECORD_KINDS.filter((kind) => !UNCOUNTED_TABLES.includes(kind));

export const fieldsOf = (kind: RecordKind): string[] => Object.keys(RECORD_TYPES[kind].schema.shape);

/** `field` of `kind` holds the id of a `target`. With `cascades`, the record goes when its target does. */
export interface Reference {
  kind: RecordKind;
  field: string;
  target: RecordKind;
  cascades: boolean;
}

export async function listReferences(db: Db): Promise<Reference[]> {
  const kindOf = new Map(
    RECORD_KINDS.map((kind) => [getTableName(RECORD_TYPES[kind].table) as string, kind]),
  );
  const rows = await select<Record<'source' | 'field' | 'target' | 'onDelete', string>>(
    db,
    { source: 'source.value', field: 'link."from"', target: 'link."table"', onDelete: 'link.on_delete' },
    sql`json_each(${JSON.stringify([...kindOf.keys()])}) AS source,
        pragma_foreign_key_list(source.value) AS link`,
  );
  return rows.map(({ source, field, target, onDelete }) => ({
    kind: kindOf.get(source)!,
    field,
    target: kindOf.get(target)!,
    cascades: onDelete === 'CASCADE',
  }));
}
