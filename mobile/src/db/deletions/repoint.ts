import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { tableOf } from '#/db/recordTypes';
import { changeRecords, type RecordKind } from '#/db/records';

/** Points records elsewhere for a deletion or its restore. An earlier deletion that had moved them follows them there. */
export async function repoint(
  db: Db,
  stamp: number,
  { kind, field }: { kind: RecordKind; field: string },
  where: SQL,
  to: string | null,
): Promise<void> {
  await db.run(sql`UPDATE deletion_links SET became = ${to}
    WHERE stamp < ${stamp} AND kind = ${kind} AND field = ${field}
      AND (id, became) IN (SELECT id, ${sql.identifier(field)} FROM ${tableOf(kind)} WHERE ${where})`);
  await changeRecords(db, kind, where, { [field]: to });
}
