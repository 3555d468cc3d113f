import type { Db } from '#/db/book';
import { deleteForGood, deleteRecords } from '#/db/deletions/delete';
import { today } from '#/lib/time/clock';
import { saveMove } from './moves';
import { changeProduct, getProduct } from './products';

/** Takes out what is left and archives the product. Returns the id of that removal, if there was one. */
export async function retireProduct(db: Db, productId: string): Promise<string | null> {
  const left = (await getProduct(db, productId))?.inStock;
  const removal = left
    ? await saveMove(db, undefined, { productId, delta: -left, reason: '', date: today() })
    : null;
  await changeProduct(db, productId, { archived: true });
  return removal;
}

export async function undoRetiring(db: Db, productId: string, removal: string | null): Promise<void> {
  await changeProduct(db, productId, { archived: false });
  if (removal) await deleteForGood(db, (await deleteRecords(db, 'stockMoves', [removal])).stamp);
}
