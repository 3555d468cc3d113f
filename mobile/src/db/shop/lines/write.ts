import type { Party } from '@ledger/shared';
import type { Db } from '#/db/book';
import { changeRecord, eraseRecords, insertRecords, newRecord } from '#/db/records';
import { BY_HAND } from '#/db/stock/moves';
import { changeProduct } from '#/db/stock/products';
import type { Touched } from '#/db/stock/shortages';
import { Refusal } from '#/lib/refusal';
import type { Line } from '#/lib/shop/lines';
import { today } from '#/lib/time/clock';
import type { Day } from '#/lib/time/days';
import { belongsTo, linesOf, type Owner } from './read';
import { checkCurrencies } from './rules';

/** What every line of a record takes from it. */
export interface Trade {
  party: Party;
  isReturn: boolean;
  date: Day;
}

/** Makes these the record's lines. The caller checks the stock of what was touched, once all is written. */
export async function writeLines(
  db: Db,
  owner: Owner,
  { party, isReturn, date }: Trade,
  lines: readonly Line[],
): Promise<Touched> {
  const stored = await linesOf(db, owner);
  if (stored.length + lines.length === 0) return [];
  if (lines.some(({ quantity }) => quantity <= 0)) throw new Refusal('stock.zero');
  if (date > today() && lines.some(({ productId }) => productId))
    throw new Refusal('stock.futureDate', {}, 'date');

  const sign = (party === 'supplier') === isReturn ? -1 : 1;
  const moves = lines.map(({ productId, name, quantity, price }) => ({
    ...BY_HAND,
    ...owner,
    productId,
    reason: name,
    delta: sign * quantity,
    date,
    party,
    price,
  }));
  for (const { productId } of lines)
    if (productId && !stored.some((line) => line.productId === productId))
      await changeProduct(db, productId, { archived: false });

  // Lines are changed in place, so that an edit keeps a purchase's turn among those of its day.
  for (const [index, { id }] of stored.slice(0, moves.length).entries())
    await changeRecord(db, 'stockMoves', id, moves[index]!);
  const added = moves.slice(stored.length).map((move) => newRecord('stockMoves', move));
  await insertRecords(db, 'stockMoves', added);
  const dropped = stored.slice(moves.length).map(({ id }) => id);
  await eraseRecords(db, 'stockMoves', dropped);
  await checkCurrencies(db, belongsTo(owner));
  return [...stored, ...moves];
}
