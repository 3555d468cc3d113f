import { and, ne } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { countSpendingAgain, keepSpending } from '#/db/budgets/past';
import type { DeletionRules, Restoring } from '#/db/deletions/rule';
import { isAmong } from '#/db/schema/columns';
import { wallets } from '#/db/schema/money';
import { Refusal } from '#/lib/refusal';
import { categoryKey, listCategories } from './categories';
import { settleAdded, settleLinks } from './links';
import { checkNameFree, liveWallet } from './wallets';

async function checkNamesFree(db: Db, ids: string[], { nameOf }: Restoring): Promise<void> {
  const all = await listCategories(db);
  const taken = new Set(
    all.flatMap((other) => (ids.includes(other.id) ? [] : categoryKey(other.kind, nameOf(other)))),
  );
  const clash = all.find((back) => ids.includes(back.id) && taken.has(categoryKey(back.kind, nameOf(back))));
  if (clash) throw new Refusal('deleted.nameTaken', { name: nameOf(clash) });
}

/** Every transaction lies in a wallet, so one in use, of the same scope, must take them over. */
async function checkHeir(db: Db, ids: string[], moveTo: string | null): Promise<void> {
  const heir = await liveWallet(db, moveTo ?? '');
  const strangers = await db.$count(wallets, and(isAmong(wallets.id, ids), ne(wallets.scope, heir.scope)));
  if (heir.archived || strangers > 0) throw new Refusal('wallet.gone');
}

const ofCategory = (column: string) => `(SELECT ${column} FROM categories WHERE id = row.categoryId)`;

const NAME_AND_AMOUNT = {
  name: `coalesce(nullif(row.note, ''), ${ofCategory('name')})`,
  preset: `iif(row.note = '', ${ofCategory('preset')}, NULL)`,
  amount: 'row.amount',
  currency: 'row.currency',
};

export const moneyDeletions = {
  transactions: {
    shown: { ...NAME_AND_AMOUNT, date: 'row.date' },
    // A transfer goes whole from either side, and an expense takes its refunds.
    takes: [
      { kind: 'transactions', field: 'linkId', key: "iif(mark = 'transfer', linkId, id)" },
      { kind: 'stockMoves', field: 'transactionId' },
      { kind: 'cashReceipts', field: 'transactionId' },
    ],
    restored: settleLinks,
  },
  repeats: { shown: NAME_AND_AMOUNT },
  wallets: {
    shown: { name: 'row.name', wallet: "json_object('kind', row.kind, 'scope', row.scope)" },
    takes: [{ kind: 'closings', field: 'walletId' }],
    frees: [
      { kind: 'transactions', field: 'walletId' },
      { kind: 'ledgerEntries', field: 'walletId' },
      { kind: 'repeats', field: 'walletId' },
      { kind: 'repeats', field: 'toWalletId' },
    ],
    deleting: checkHeir,
    async restored(db, ids, { walletNameOf }) {
      for (const id of ids) await checkNameFree(db, await liveWallet(db, id), walletNameOf);
      await settleAdded('walletId')(db, ids);
    },
  },
  categories: {
    shown: { name: 'row.name', preset: 'row.preset' },
    takes: [{ kind: 'budgets', field: 'categoryId' }],
    frees: [
      { kind: 'transactions', field: 'categoryId', fits: 'row.type = owner.kind AND NOT row.opening' },
      { kind: 'budgetMonths', field: 'categoryId' },
      { kind: 'repeats', field: 'categoryId', fits: 'row.type = owner.kind' },
    ],
    deleting: keepSpending,
    async restored(db, ids, restoring) {
      await checkNamesFree(db, ids, restoring);
      await settleAdded('categoryId')(db, ids);
      await countSpendingAgain(db, ids);
    },
  },
} satisfies DeletionRules;
