import type { Category, Scope } from '@ledger/shared';
import type { Db } from '#/db/book';
import { listCategories } from '#/db/money/categories';
import { PLAIN } from '#/db/money/save';
import { saveTransfer } from '#/db/money/transfers';
import { insertRecords, newRecord, type Draft, type RecordOf } from '#/db/records';
import type { Locale } from '#/i18n';
import { MONEY } from '#/lib/money/figures';
import type { Day } from '#/lib/time/days';
import { priceOf } from './prices';

export const DAYS = 365;

export interface SampleDay {
  date: Day;
  /** 0 is today. */
  ago: number;
  ofMonth: number;
}

/** A wallet with what it holds so far, so that the sample never spends money that is not there. */
export interface Purse {
  walletId: string;
  scope: Scope;
  held: number;
}

type Fields = Partial<Draft<'transactions'>> & Pick<Draft<'transactions'>, 'type' | 'amount'>;

export type Preset = NonNullable<Category['preset']>;
export type Desk = Awaited<ReturnType<typeof openDesk>>;

/** What the household and the shop are both written with. Its dice fall the same way every time. */
export async function openDesk(db: Db, locale: Locale, currency: string) {
  const categories = await listCategories(db);
  const category = (preset: Preset) => categories.find((one) => one.preset === preset)!;
  const waiting: RecordOf<'transactions'>[] = [];
  let seed = 20_260_101;
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;

  function add(purse: Purse, date: Day, fields: Fields): void {
    const record = newRecord('transactions', { ...PLAIN, ...purse, currency, date, ...fields });
    const held = purse.held + MONEY.effectOf(record);
    if (held < 0) return;
    purse.held = held;
    waiting.push(record);
  }

  return {
    db,
    locale,
    currency,
    category,
    random,
    /** Amounts are given in kilos of rice: so many, or anything up to `most`. */
    price: (least: number, most = least) => priceOf(least + (most - least) * random(), currency),
    open(walletId: string, scope: Scope, date: Day, kilos: number): Purse {
      const purse = { walletId, scope, held: 0 };
      add(purse, date, { type: 'income', amount: priceOf(kilos, currency), opening: true });
      return purse;
    },
    /** An income or an expense, as its category is. */
    book(purse: Purse, date: Day, preset: Preset, amount: number, projectId: string | null = null): void {
      const { id, kind } = category(preset);
      add(purse, date, { type: kind, amount, categoryId: id, projectId });
    },
    async transfer(from: Purse, to: Purse, date: Day, amount: number): Promise<void> {
      if (from.held < amount) return;
      from.held -= amount;
      to.held += amount;
      const side = ({ walletId }: Purse) => ({ walletId, amount, currency });
      await saveTransfer(db, undefined, { from: side(from), to: side(to), fee: null, date, note: '' });
    },
    /** Plain transactions wait and are stored together, which spares a phone most of its trips to SQLite. */
    flush: () => insertRecords(db, 'transactions', waiting.splice(0)),
  };
}
