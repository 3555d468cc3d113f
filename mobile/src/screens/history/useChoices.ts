import type { Db } from '#/db/book';
import { totalsOf } from '#/db/history/totals';
import { listProjects } from '#/db/projects/projects';
import { listCustomers } from '#/db/shop/customers';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import type { Option } from '#/kit/overlays/PickerSheet';
import { UNCATEGORIZED, type BookName } from '#/lib/history/filter';
import type { Picks } from '#/lib/history/view';
import type { History } from './useHistory';
import { amountsText, BOOK_WORDS } from './words';

type Choice = Option<string> & { caption?: string };

const customersOf = async (db: Db, book: BookName) => (book === 'business' ? listCustomers(db) : []);

/** The categories, or in the business book the customers. */
export function useGroups(book: BookName, categories: History['categories']): Choice[] {
  const { t } = useLocale();
  const customers = useRead(customersOf, book);
  if (book === 'business')
    return (
      customers?.map(({ id, name, phone }) => ({ value: id, label: name, caption: phone ?? undefined })) ?? []
    );
  const named = (categories?.all ?? []).map(({ id, name, kind }) => ({
    value: id,
    label: name,
    caption: t(kind === 'income' ? 'common.income' : 'common.expense'),
  }));
  return [...named, { value: UNCATEGORIZED, label: t('category.none') }];
}

/** What each chip offers, and what it says once something is chosen. */
export function useChoices({ view: { book, picks }, categories }: History) {
  const locale = useLocale();
  const { t } = locale;
  const words = BOOK_WORDS[book];
  const options = {
    side: [
      { value: 'plus', label: t(words.plus) },
      { value: 'minus', label: t(words.minusRows) },
    ],
    groupIds: useGroups(book, categories),
    currency: (useRead(totalsOf, book, {}) ?? []).map(({ currency }) => ({
      value: currency,
      label: currency,
      caption: locale.currencyName(currency),
    })),
    projectId: (useRead(listProjects) ?? []).map(({ id, name }) => ({ value: id, label: name })),
  } satisfies Record<string, Choice[]>;
  const titles = {
    side: t('common.type'),
    groupIds: t(words.group),
    currency: t('common.currency'),
    amount: t('common.amount'),
    projectId: t('project.one'),
  };

  function chosenText(name: keyof Picks): string | undefined {
    if (name === 'amount') return picks.amount && amountsText(locale, picks.amount);
    const [first, ...others] = [picks[name] ?? []].flat();
    if (first === undefined) return undefined;
    const label = options[name].find(({ value }) => value === first)?.label ?? titles[name];
    return others.length > 0 ? `${label} +${locale.number(others.length)}` : label;
  }
  return { options, titles, chosenText };
}
