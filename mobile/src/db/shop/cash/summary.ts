import type { Db } from '#/db/book';
import { listWallets } from '#/db/money/wallets';
import { salesOf, type Standing } from '#/lib/shop/profit';
import { dayPeriod, type Day } from '#/lib/time/days';
import { takingsDuring } from './profit';
import { shopCurrencies, standingOn } from './standing';

/** `cash` is null until the shop has a wallet. */
export type ShopDay = Omit<Standing, 'cash'> & {
  currency: string;
  cash: number | null;
  sales: number;
  collected: number;
};

/** One for each currency that the shop has records in. */
export async function shopDay(db: Db, day: Day): Promise<ShopDay[]> {
  const hasWallet = (await listWallets(db, 'business')).length > 0;
  const days = [];
  for (const currency of await shopCurrencies(db)) {
    const takings = await takingsDuring(db, dayPeriod(day), currency);
    const { cash, ...owed } = await standingOn(db, day, currency);
    days.push({
      ...owed,
      currency,
      cash: hasWallet ? cash : null,
      sales: salesOf(takings),
      collected: takings.customers.collected,
    });
  }
  return days;
}
