import { createElement, type ReactNode } from 'react';
import { CategoryDisc } from '#/components/money/CategoryDisc';
import type { Db } from '#/db/book';
import { kindsOffered } from '#/db/history/marks';
import { totalsOf } from '#/db/history/totals';
import { listProjects } from '#/db/projects/projects';
import { listCustomers } from '#/db/shop/customers';
import { useWallets } from '#/hooks/money/useWallets';
import { useRead } from '#/hooks/useRead';
import { useCustomerName } from '#/hooks/shop/useCustomerName';
import { useLocale } from '#/i18n';
import type { Option } from '#/kit/overlays/PickerSheet';
import { PARTY_OF, UNCATEGORIZED, WALLETS_OF, type Picks, type Scope } from '#/lib/history/filter';
import { KINDS } from '#/lib/history/kinds';
import type { History } from './useHistory';
import { amountsText, SCOPE_WORDS } from './words';

type Choice = Option<string> & { caption?: string; leading?: ReactNode };

const customersOf = async (db: Db, scope: Scope) =>
  PARTY_OF[scope] ? listCustomers(db, PARTY_OF[scope]) : [];

/** The categories, or in the business book the customers. */
export function useGroups(scope: Scope, categories: History['categories']): Choice[] {
  const { t } = useLocale();
  const nameOf = useCustomerName(!!PARTY_OF[scope]);
  const customers = useRead(customersOf, scope);
  if (PARTY_OF[scope])
    return (
      customers?.map(({ id, name, phone }) => ({
        value: id,
        label: nameOf(id, name),
        caption: phone ?? undefined,
      })) ?? []
    );
  const discOf = (id: string) => categories && createElement(CategoryDisc, categories.lookOf(id));
  const named = (categories?.all ?? []).map(({ id, name, kind }) => ({
    value: id,
    label: name,
    leading: discOf(id),
    caption: t(kind === 'income' ? 'common.income' : 'common.expense'),
  }));
  return [...named, { value: UNCATEGORIZED, label: t('category.none'), leading: discOf(UNCATEGORIZED) }];
}

interface Offer {
  title: string;
  /** A chip without any is not shown. */
  options?: Choice[];
  /** Left out, the pick is one value. Otherwise it is a list, of which the sheet ticks one or several. */
  takes?: 'one' | 'several';
  byName?: boolean;
}

/** `chosen` names what is picked. */
export type Choices = Record<keyof Picks, Offer & { chosen: string[] }>;

/** The chips, in their order: what each offers, and what it says once something is chosen. */
export function useChoices({ view: { scope, picks }, categories }: History): Choices {
  const locale = useLocale();
  const { t } = locale;
  const groups = useGroups(scope, categories);
  const used = (useRead(totalsOf, scope, {}) ?? []).map(({ currency }) => currency);
  // One that was picked in the other book may have no rows in this.
  const currencies = [...new Set(used.concat(picks.currency ?? []))];
  const kinds = [...new Set((useRead(kindsOffered, scope) ?? []).concat(picks.kinds ?? []))];
  const projects = useRead(listProjects) ?? [];
  const wallets = useWallets()?.all.filter((wallet) => wallet.scope === WALLETS_OF[scope]) ?? [];

  function chip(name: Exclude<keyof Picks, 'amount'>, offer: Offer) {
    const nameOf = (picked: string) =>
      offer.options?.find(({ value }) => value === picked)?.label ?? offer.title;
    return { ...offer, chosen: [picks[name] ?? []].flat().map(nameOf) };
  }
  return {
    kinds: chip('kinds', {
      title: t('common.type'),
      takes: 'one',
      options: kinds.map((kind) => ({ value: kind, label: t(KINDS[kind].name) })),
    }),
    groupIds: chip('groupIds', {
      title: t(SCOPE_WORDS[scope].group),
      takes: 'several',
      options: groups,
      byName: !!PARTY_OF[scope],
    }),
    walletId: chip('walletId', {
      title: t('wallet.one'),
      options: wallets.length > 1 ? wallets.map(({ id, name }) => ({ value: id, label: name })) : [],
    }),
    currency: chip('currency', {
      title: t('common.currency'),
      options: currencies.map((code) => ({ value: code, label: code, caption: locale.currencyName(code) })),
    }),
    amount: { title: t('common.amount'), chosen: picks.amount ? [amountsText(locale, picks.amount)] : [] },
    projectId: chip('projectId', {
      title: t('project.one'),
      options: WALLETS_OF[scope] ? projects.map(({ id, name }) => ({ value: id, label: name })) : [],
    }),
  };
}
