import type { Category } from '@ledger/shared';
import { useMemo } from 'react';
import { listCategories } from '#/db/money/categories';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { categoryName } from '#/i18n/names/money';
import { lookOf, NO_CATEGORY, type CategoryLook } from '#/lib/money/categoryLook';

export interface Categories {
  /** In the language's order, each with its `name` as shown. */
  all: Category[];
  /** "Uncategorized" for null. */
  nameOf: (id: string | null) => string;
  lookOf: (id: string | null) => CategoryLook;
}

/** Undefined while they load. */
export function useCategories(): Categories | undefined {
  const locale = useLocale();
  const stored = useRead(listCategories);
  return useMemo(() => {
    if (!stored) return undefined;
    const all = stored
      .map((category) => ({ ...category, name: categoryName(locale, category) }))
      .sort((a, b) => locale.compare(a.name, b.name));
    const names = new Map<string | null, string>(all.map(({ id, name }) => [id, name]));
    const looks = new Map<string | null, CategoryLook>(
      all.map((category) => [category.id, lookOf(category)]),
    );
    return {
      all,
      nameOf: (id) => names.get(id) ?? categoryName(locale, undefined),
      lookOf: (id) => looks.get(id) ?? NO_CATEGORY,
    };
  }, [stored, locale]);
}

/** For one row of a list: it spares sorting all the names. */
export function useCategoryLook(id: string | null): CategoryLook | undefined {
  const category = useRead(listCategories)?.find((stored) => stored.id === id);
  return category && lookOf(category);
}
