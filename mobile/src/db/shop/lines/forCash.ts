import type { Party, Transaction, TransactionType } from '@ledger/shared';
import { eq } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { saveTransaction, type TransactionInput } from '#/db/money/save';
import { addRecord, getRecord } from '#/db/records';
import { cashReceipts } from '#/db/schema/stock';
import { takeReceiptNumber } from '#/db/shop/numbers';
import { checkStock } from '#/db/stock/shortages';
import { linesTotal, ownWords, withItems, type Line } from '#/lib/shop/lines';
import { linesOf, type StoredLine } from './read';
import { amountOf, checkDiscount } from './rules';
import { writeLines } from './write';

// A sale with no customer is an income in a shop wallet, and a purchase with no supplier is an expense.
// Its amount is the money that moved, so its discount is whatever its lines come to beyond that.

export interface Items<Item = Line> {
  lines: readonly Item[];
  discount: number | null;
}

/** `note` is her own words. `number` is that of a sale's receipt. */
export type CashTrade = Transaction & Items<StoredLine> & { number: number | null };

export const tradesWith = (type: TransactionType): Party => (type === 'income' ? 'customer' : 'supplier');

export async function getCashTrade(db: Db, transactionId: string): Promise<CashTrade | null> {
  const transaction = await getRecord(db, 'transactions', transactionId);
  if (!transaction) return null;
  const lines = await linesOf(db, { transactionId });
  const [receipt] = await db.select().from(cashReceipts).where(eq(cashReceipts.transactionId, transactionId));
  return {
    ...transaction,
    lines,
    note: ownWords(transaction.note, lines),
    discount: Math.max(0, linesTotal(lines) - transaction.amount) || null,
    number: receipt?.number ?? null,
  };
}

/** With lines, they decide the amount, and `input.amount` is not read. Returns the transaction's id. */
export async function saveCashTrade(
  db: Db,
  id: string | undefined,
  input: TransactionInput,
  { lines, discount }: Items,
): Promise<string> {
  if (lines.length > 0) checkDiscount(discount, amountOf(lines));
  const amount = lines.length > 0 ? amountOf(lines) - (discount ?? 0) : input.amount;
  const fields = { ...input, amount, note: withItems(input.note, lines) };
  const transactionId = await saveTransaction(db, id, fields, { withLines: true });

  const trade = { party: tradesWith(input.type), isReturn: false, date: input.date };
  await checkStock(db, await writeLines(db, { transactionId }, trade, lines));
  if (trade.party === 'customer' && lines.length > 0 && !(await getCashTrade(db, transactionId))!.number)
    await addRecord(db, 'cashReceipts', { transactionId, number: await takeReceiptNumber(db) });
  return transactionId;
}
