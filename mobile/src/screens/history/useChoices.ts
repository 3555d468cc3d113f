import type { Db } from '#/db/book';
import { totalsOf } from '#/db/history/totals';
import { listProjects } from '#/db/projects/projects';
import { listCustomers } from '#/db/shop/customers';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import type { Option } from '#/kit/overlays/PickerSheet';
import { UNCATEGORIZED, type Scope } from '#/lib/history/filter';
import type { Picks } from '#/lib/history/view';
import type { History } from './useHistory';
import { amountsText, SCOPE_WORDS } from './words';

type Choice = Option<string> & { caption?: string };

const customersOf = async (db: Db, scope: Scope) => (scope === 'business' ? listCustomers(db) : []);

/** The categories, or in the business book the customers. */
export function useGroups(scope: Scope, categories: History['categories']): Choice[] {
  const { t } = useLocale();
  const customers = useRead(customersOf, scope);
  if (scope === 'business')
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
export function useChoices({ view: { scope, picks }, categories }: History) {
  const locale = useLocale();
  const { t } = locale;
  const words = SCOPE_WORDS[scope];
  const options = {
    side: [
      { value: 'plus', label: t(words.plus) },
      { value: 'minus', label: t(words.minusRows) },
    ],
    groupIds: useGroups(scope, categories),
    currency: (useRead(totalsOf, scope, {}) ?? []).map(({ currency }) => ({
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
