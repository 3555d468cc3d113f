import type { Scope } from '@ledger/shared';
import type { Db } from '#/db/book';
import { listCategories } from '#/db/money/categories';
import { filedNotes } from '#/db/money/transactions';
import type { Locale } from '#/i18n';
import { categoryName } from '#/i18n/names/money';
import type { ImportedTransaction } from '#/lib/files/import/statement/lines';
import type { Wallets } from './wallets';

const SCOPES: Scope[] = ['personal', 'business'];

/** Gives a draft the category that its note last had, as the form does. An expense must come before its refund. */
export async function categoryByNote(db: Db, { walletOf }: Wallets, locale: Locale) {
  const categories = new Map((await listCategories(db)).map((it) => [it.id, it]));
  const names = new Map<string, string>();
  for (const scope of SCOPES)
    for (const { note, categoryId } of await filedNotes(db, scope)) {
      const category = categories.get(categoryId!);
      if (category) names.set(`${scope} ${category.kind} ${note}`, categoryName(locale, category));
    }

  return (draft: ImportedTransaction): void => {
    const { wallet, change, note, expense, mark, opening } = draft;
    if (expense) draft.category = expense.category;
    else if (names.size > 0 && !mark && !opening)
      draft.category =
        names.get(`${walletOf(wallet).scope} ${change > 0 ? 'income' : 'expense'} ${note}`) ?? '';
  };
}
