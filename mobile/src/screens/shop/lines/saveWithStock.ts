import type { Db, Query } from '#/db/book';
import { saveMove } from '#/db/stock/moves';
import { NotEnoughStock, type Shortage } from '#/db/stock/shortages';
import { currentLocale } from '#/i18n';
import { quantityIn } from '#/i18n/names/stock';
import { confirm } from '#/kit/overlays/Dialog';
import { writeBook } from '#/stores/book';

function mayAdd(shortages: Shortage[]): Promise<boolean> {
  const locale = currentLocale();
  return confirm({
    title: locale.t('stock.notEnough'),
    message: shortages.map(({ name, missing, unit }) =>
      locale.t('items.missing', { name, quantity: quantityIn(locale, missing, unit) }),
    ),
    yes: locale.t('items.addMissing'),
  });
}

/** Saves a record with lines. Where stock is short, it offers to add what is missing, in the same write. */
export async function saveWithStock<Args extends unknown[], Result>(
  save: Query<Args, Result>,
  ...args: Args
): Promise<Result> {
  try {
    return await writeBook(save, ...args);
  } catch (error) {
    if (!(error instanceof NotEnoughStock && (await mayAdd(error.shortages)))) throw error;
    return writeBook(async (db: Db) => {
      for (const { productId, missing, date } of error.shortages)
        await saveMove(db, undefined, { productId, delta: missing, reason: '', date });
      return save(db, ...args);
    });
  }
}
