import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select } from '#/db/select';
import { WALLETS_OF, type Scope } from '#/lib/history/filter';
import { KINDS, kindsOf, type Kind } from '#/lib/history/kinds';

/** A book's kinds, without the transfers, fees, refunds or counts of which it has none. */
export async function kindsOffered(db: Db, scope: Scope): Promise<Kind[]> {
  if (!WALLETS_OF[scope]) return kindsOf(scope);
  const used = await select<{ mark: string }>(
    db,
    columns('mark'),
    sql`mark_totals WHERE scope = ${WALLETS_OF[scope]}`,
  );
  return kindsOf(scope).filter((kind) => {
    const { mark } = KINDS[kind].when;
    return !mark || used.some((one) => one.mark === mark);
  });
}
