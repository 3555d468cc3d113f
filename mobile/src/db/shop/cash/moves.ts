import type { Transaction } from '@ledger/shared';
import type { Db } from '#/db/book';
import { shopCategory } from '#/db/money/categories';
import { PLAIN, saveTransaction } from '#/db/money/save';
import { saveTransfer } from '#/db/money/transfers';
import { firstWallet } from '#/db/money/wallets';
import { saveCashTrade, type Items } from '#/db/shop/lines/forCash';
import { CASH_MOVES, type CashMoveKind } from '#/lib/shop/cash';

/** Money into or out of a shop wallet, with no customer or supplier. */
export interface CashMove
  extends
    Pick<Transaction, 'walletId' | 'amount' | 'currency' | 'date'>,
    Partial<Pick<Transaction, 'note' | 'categoryId' | 'projectId'>> {
  kind: CashMoveKind;
  /** The personal wallet that the owner took to or gave from; the first unless given. */
  ownWalletId?: string;
  /** Of a sale, or of goods bought. */
  items?: Items;
}

/** The category that a kind is always filed under, if it has one. */
export async function categoryOfMove(db: Db, kind: CashMoveKind): Promise<string | null> {
  const { preset } = CASH_MOVES[kind];
  return preset ? shopCategory(db, preset) : null;
}

/** Returns the id of the transaction or transfer. */
export async function addCashMove(db: Db, { kind, ownWalletId, items, ...move }: CashMove): Promise<string> {
  const { type, owner } = CASH_MOVES[kind];
  if (!owner) {
    const categoryId = (await categoryOfMove(db, kind)) ?? move.categoryId ?? null;
    const input = { ...PLAIN, ...move, type, categoryId };
    return items ? saveCashTrade(db, undefined, input, items) : saveTransaction(db, undefined, input);
  }
  const { walletId, amount, currency, date, note = '' } = move;
  const shop = { walletId, amount, currency };
  const own = { ...shop, walletId: ownWalletId ?? (await firstWallet(db)).id };
  const [from, to] = type === 'income' ? [own, shop] : [shop, own];
  return saveTransfer(db, undefined, { from, to, fee: null, date, note });
}
