import type { Db } from '#/db/book';
import { countSpendingAgain, keepSpending } from '#/db/budgets/past';
import type { DeletionRules, Restoring } from '#/db/deletions/rule';
import { Refusal } from '#/lib/refusal';
import { categoryKey, listCategories } from './categories';

async function checkNamesFree(db: Db, ids: string[], { nameOf }: Restoring): Promise<void> {
  const all = await listCategories(db);
  const taken = new Set(
    all.flatMap((other) => (ids.includes(other.id) ? [] : categoryKey(other.kind, nameOf(other)))),
  );
  const clash = all.find((back) => ids.includes(back.id) && taken.has(categoryKey(back.kind, nameOf(back))));
  if (clash) throw new Refusal('deleted.nameTaken', { name: nameOf(clash) });
}

const ofCategory = (column: string) => `(SELECT ${column} FROM categories WHERE id = row.categoryId)`;

export const moneyDeletions = {
  transactions: {
    shown: {
      name: `coalesce(nullif(row.note, ''), ${ofCategory('name')})`,
      preset: `iif(row.note = '', ${ofCategory('preset')}, NULL)`,
      amount: 'row.amount',
      currency: 'row.currency',
      date: 'row.date',
    },
  },
  categories: {
    shown: { name: 'row.name', preset: 'row.preset' },
    takes: [{ kind: 'budgets', field: 'categoryId' }],
    frees: [
      { kind: 'transactions', field: 'categoryId', fits: 'row.type = owner.kind AND NOT row.opening' },
      { kind: 'budgetMonths', field: 'categoryId' },
    ],
    deleting: keepSpending,
    async restored(db, ids, restoring) {
      await checkNamesFree(db, ids, restoring);
      await countSpendingAgain(db, ids);
    },
  },
} satisfies DeletionRules;
