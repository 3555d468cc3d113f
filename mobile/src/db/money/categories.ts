import { STARTING_CATEGORIES, type Category, type Scope, type TransactionType } from '@ledger/shared';
import { and, count, desc, eq, gte } from 'drizzle-orm';
import type { Db } from '#/db/book';
import { insertRecords, newRecord, saveRecord } from '#/db/records';
import { isLive, sumOf } from '#/db/schema/columns';
import { categories, categoryTotals } from '#/db/schema/money';
import { budgets } from '#/db/schema/budgets';
import { lookOf, USUAL_LOOK, type CategoryLook } from '#/lib/money/categoryLook';
import { Refusal } from '#/lib/refusal';
import { nameKey } from '#/lib/text/namesakes';
import { firstDayOf, keptMonthOf, shiftMonth, type Month } from '#/lib/time/days';

export async function addStartingCategories(db: Db): Promise<void> {
  const records = (['expense', 'income'] as const).flatMap((kind) =>
    STARTING_CATEGORIES[kind].map((preset) =>
      newRecord('categories', { kind, name: preset, preset, ...USUAL_LOOK }),
    ),
  );
  await insertRecords(db, 'categories', records);
}

/** In the order that they were made. */
export async function listCategories(db: Db): Promise<Category[]> {
  return db.select().from(categories).where(isLive(categories)).orderBy(categories.seq);
}

const FAVOURITES = 24;

/** For each kind, the ids of the categories most used in the half year up to `month`, then the oldest. */
export async function favouriteCategories(
  db: Db,
  month: Month,
  scope: Scope = 'personal',
): Promise<Record<TransactionType, string[]>> {
  const ranked = await db
    .select({ id: categories.id, kind: categories.kind })
    .from(categories)
    .leftJoin(
      categoryTotals,
      and(
        eq(categoryTotals.scope, scope),
        eq(categoryTotals.categoryId, categories.id),
        gte(categoryTotals.month, keptMonthOf(firstDayOf(shiftMonth(month, -5)))),
      ),
    )
    .where(isLive(categories))
    .groupBy(categories.seq)
    .orderBy(desc(sumOf(categoryTotals.count)), categories.seq);
  const topOf = (kind: TransactionType) =>
    ranked.flatMap((category) => (category.kind === kind ? [category.id] : [])).slice(0, FAVOURITES);
  return { expense: topOf('expense'), income: topOf('income') };
}

/** Names that differ only in case are one category. Accents count: in Vietnamese they make another word. */
export const categoryKey = (kind: TransactionType, name: string): string => `${kind} ${nameKey(name)}`;

/** Adds or changes. `nameOf` gives a category's name as the user sees it. Returns the id. */
export async function saveCategory(
  db: Db,
  { id, kind, name, look }: { id?: string; kind: TransactionType; name: string; look?: CategoryLook },
  nameOf: (category: Category) => string,
): Promise<string> {
  const all = await listCategories(db);
  const namesake = all.find((other) => categoryKey(other.kind, nameOf(other)) === categoryKey(kind, name));
  if (namesake && namesake.id !== id)
    throw new Refusal('category.duplicate', { name: nameOf(namesake) }, 'name');
  const stored = all.find((category) => category.id === id);
  // A starting category that is renamed keeps its picture.
  const shown = look ?? (stored ? lookOf(stored) : USUAL_LOOK);
  if (stored && nameOf(stored) === name)
    return saveRecord(db, 'categories', id, { kind, name: stored.name, preset: stored.preset, ...shown });
  const preset = stored?.preset === 'sales' || stored?.preset === 'supplies' ? stored.preset : null;
  return saveRecord(db, 'categories', id, { kind, name, preset, ...shown });
}

/** The category of the shop's cash sales, or of the goods that it buys. It is made again if she has deleted it. */
export async function shopCategory(db: Db, preset: 'sales' | 'supplies'): Promise<string> {
  const stored = (await listCategories(db)).find((category) => category.preset === preset);
  const kind = preset === 'sales' ? 'income' : 'expense';
  return stored?.id ?? saveRecord(db, 'categories', undefined, { kind, name: preset, preset, ...USUAL_LOOK });
}

export async function categoryUse(db: Db, id: string): Promise<{ transactions: number; budgets: number }> {
  const [inTransactions] = await db
    .select({ count: sumOf(categoryTotals.count) })
    .from(categoryTotals)
    .where(eq(categoryTotals.categoryId, id));
  const [inBudgets] = await db
    .select({ count: count() })
    .from(budgets)
    .where(and(eq(budgets.categoryId, id), isLive(budgets)));
  return { transactions: inTransactions?.count ?? 0, budgets: inBudgets?.count ?? 0 };
}
