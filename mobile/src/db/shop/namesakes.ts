import type { Customer } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { columns, select } from '#/db/select';

/** The customers whose name another has, or nearly so, oldest first. */
export const listNamesakes = (db: Db): Promise<Pick<Customer, 'id' | 'name' | 'phone' | 'note'>[]> =>
  select(
    db,
    columns('id', 'name', 'phone', 'note'),
    sql`customers WHERE deleted = 0
      AND (party, fold) IN (SELECT party, fold FROM customers WHERE deleted = 0 GROUP BY fold, party HAVING count(*) > 1)
      ORDER BY seq`,
  );
