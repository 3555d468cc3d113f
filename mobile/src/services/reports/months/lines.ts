import type { Db } from '#/db/book';
import { readMonthTable, type TableLine } from '#/db/history/trends/table';
import { listCategories } from '#/db/money/categories';
import { listCustomers } from '#/db/shop/customers';
import type { Locale } from '#/i18n';
import { categoryName } from '#/i18n/names/money';
import { PARTY_OF, type Scope } from '#/lib/history/filter';
import { SIDE_NAMES } from '#/lib/history/totals';
import { SIDES, type Pictured } from '#/lib/history/trends/figures';
import type { Month } from '#/lib/time/days';

export interface NamedLine extends TableLine {
  /** The figure that it is, or that it is a part of. */
  figure: string;
  /** The category or party. Left out in a line that sums them. */
  group?: string;
}

const GROUP_NAMES = {
  personal: 'common.category',
  cash: 'common.category',
  business: 'ledger.customer',
  suppliers: 'suppliers.supplier',
} as const;

async function groupNames(db: Db, locale: Locale, scope: Scope): Promise<(id: string) => string> {
  const party = PARTY_OF[scope];
  if (!party) {
    const categories = new Map((await listCategories(db)).map((category) => [category.id, category]));
    return (id) => categoryName(locale, categories.get(id));
  }
  const names = new Map((await listCustomers(db, party)).map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? '';
}

/** The table by month in words, the same for its PDF and its CSV file. */
export async function monthLines(
  db: Db,
  locale: Locale,
  pictured: Pick<Pictured, 'scope' | 'currency'>,
  first: Month,
) {
  const { t } = locale;
  const { scope } = pictured;
  const { months, sides, reduced, net } = await readMonthTable(db, pictured, first);
  const nameOf = await groupNames(db, locale, scope);
  const lines = SIDES.flatMap((side): NamedLine[] => {
    const { groups, ...all } = sides[side];
    const figure = t(SIDE_NAMES[scope][side]);
    return [{ ...all, figure }, ...groups.map((line) => ({ ...line, figure, group: nameOf(line.groupId) }))];
  });
  if (reduced.total !== 0) lines.push({ ...reduced, figure: t('trends.reduced') });
  return {
    months,
    groupTitle: t(GROUP_NAMES[scope]),
    lines,
    net: { ...net, figure: t('history.net') } satisfies NamedLine,
    empty: lines.every(({ amounts }) => !amounts.some(Boolean)),
  };
}
