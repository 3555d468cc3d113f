import type { Transaction } from '@ledger/shared';
import type { Db } from '#/db/book';
import { getRecord, saveRecord } from '#/db/records';
import { sumBy } from '#/lib/lists';
import { Refusal } from '#/lib/refusal';
import { linkedTo, settleLinks } from './links';
import { liveWallet, placeIn } from './wallets';

/** Its currency, category and project are its expense's. */
export type Refund = Pick<Transaction, 'walletId' | 'amount' | 'date' | 'note'> & { expenseId: string };

const isRefundable = ({ type, opening, mark }: Pick<Transaction, 'type' | 'opening' | 'mark'>): boolean =>
  type === 'expense' && !opening && mark === null;

export interface RefundedExpense {
  expense: Transaction;
  refunds: Transaction[];
  /** What can still be refunded. */
  left: number;
}

/** Null for anything but a live expense. */
export async function refundedExpense(db: Db, id: string): Promise<RefundedExpense | null> {
  const expense = await getRecord(db, 'transactions', id);
  if (!expense || !isRefundable(expense)) return null;
  const refunds = await linkedTo(db, id);
  return { expense, refunds, left: expense.amount - sumBy(refunds, ({ amount }) => amount) };
}

/** Changes the refund with that id, or adds one when there is no id. Returns the id. */
export async function saveRefund(
  db: Db,
  id: string | undefined,
  { expenseId, walletId, ...refund }: Refund,
): Promise<string> {
  const expense = await getRecord(db, 'transactions', expenseId);
  if (!expense || !isRefundable(expense)) throw new Refusal('refund.expenseGone');
  const { type, currency, categoryId, projectId, opening } = expense;
  const saved = await saveRecord(db, 'transactions', id, {
    ...{ type, currency, categoryId, projectId, opening },
    ...refund,
    ...placeIn(await liveWallet(db, walletId)),
    mark: 'refund',
    linkId: expenseId,
  });
  await settleLinks(db, [saved]);
  return saved;
}
