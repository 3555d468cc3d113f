import type { Category } from '@ledger/shared';
import { useMemo } from 'react';
import { listCategories } from '#/db/money/categories';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { categoryName } from '#/i18n/names/money';

export interface Categories {
  /** In the language's order, each with its `name` as shown. */
  all: Category[];
  /** "Uncategorized" for null. */
  nameOf: (id: string | null) => string;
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
    return { all, nameOf: (id) => names.get(id) ?? categoryName(locale, undefined) };
  }, [stored, locale]);
}
