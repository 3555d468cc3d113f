import type { Deletion } from '#/db/deletions/list';
import type { DeletableKind } from '#/db/deletions/rules';
import type { Locale } from '#/i18n';
import { joinFacts } from '#/i18n/facts';
import type { MessageKey } from '#/i18n/messages';
import { deletionName } from '#/i18n/names/deletions';
import type { IconName } from '#/kit/text/Icon';

/** Where in the app each kind belongs. */
const PLACES: Record<DeletableKind, { icon: IconName; label: MessageKey }> = {
  transactions: { icon: 'history', label: 'reports.transactions' },
  categories: { icon: 'category', label: 'common.category' },
  wallets: { icon: 'wallet', label: 'wallet.one' },
  repeats: { icon: 'repeat', label: 'repeat.title' },
  customers: { icon: 'customer', label: 'ledger.customer' },
  ledgerEntries: { icon: 'ledger', label: 'tab.ledger' },
  closings: { icon: 'lock', label: 'cash.closed' },
  products: { icon: 'stock', label: 'tab.stock' },
  stockMoves: { icon: 'stock', label: 'stock.history' },
  projects: { icon: 'projects', label: 'project.one' },
  budgets: { icon: 'budget', label: 'budget.title' },
};

export function describe(locale: Locale, deletion: Deletion) {
  const { kind, count, date } = deletion;
  const { icon, label } = PLACES[kind];
  return {
    icon,
    name: deletionName(locale, deletion),
    caption: joinFacts(locale, [locale.t(label), count === 1 && date && locale.day(date)]),
  };
}
