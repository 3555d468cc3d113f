import type { Party } from '@ledger/shared';
import { sql } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { effectOf } from '#/db/derived/figures';
import { isActiveAfter } from '#/db/derived/shop';
import { walletsWithBalances } from '#/db/money/wallets';
import { select, selectValue, selectValues } from '#/db/select';
import { TRADE } from '#/lib/shop/figures';
import type { Standing } from '#/lib/shop/profit';
import type { Day } from '#/lib/time/days';
import { DAILY_MOVES, DAYS_CHANGE } from './day';

async function cashOn(db: Db, day: Day, currency: string): Promise<number> {
  let cash = 0;
  for (const { id, balances } of await walletsWithBalances(db, 'business')) {
    const later = await selectValue<number>(
      db,
      `coalesce(sum(${DAYS_CHANGE}), 0)`,
      sql`${DAILY_MOVES} WHERE walletId = ${id} AND currency = ${currency} AND date > ${day}`,
    );
    cash += (balances.find((held) => held.currency === currency)?.balance ?? 0) - later;
  }
  return cash;
}

/** The kept sum of what each party owes, corrected if there are later entries: today costs least. */
async function owedOn(db: Db, day: Day, currency: string): Promise<Partial<Record<Party, number>>> {
  const later = sql`ledger_entries AS row WHERE row.deleted = 0 AND date > ${day}`;
  const theirs = sql`SELECT coalesce(sum(${sql.raw(effectOf(TRADE))}), 0) FROM ${later} AND customerId = customers.id`;
  const rows = await select<{ party: Party; owed: number }>(
    db,
    { party: 'party', owed: 'sum(owed)' },
    sql`(
    SELECT party, toCollect AS owed FROM due_totals WHERE currency = ${currency}
    UNION ALL SELECT party, max(balance - (${theirs}), 0) - max(balance, 0) FROM customers
      WHERE currency = ${currency} AND EXISTS (SELECT 1 FROM ${later}) AND ${isActiveAfter(day)}
  ) GROUP BY party`,
  );
  return Object.fromEntries(rows.map(({ party, owed }) => [party, owed]));
}

/** How the shop stood at the end of a day. */
export async function standingOn(db: Db, day: Day, currency: string): Promise<Standing> {
  const { customer = 0, supplier = 0 } = await owedOn(db, day, currency);
  return { cash: await cashOn(db, day, currency), willGet: customer, willGive: supplier };
}

/** Those that the shop has transactions or entries in. */
export const shopCurrencies = (db: Db): Promise<string[]> =>
  selectValues(
    db,
    'currency',
    sql`currency_totals WHERE scope = 'business' UNION SELECT currency FROM ledger_totals`,
  );
