import type { MessageKey } from '#/i18n/messages';
import type { ImportedParty } from '#/lib/files/import/lists/parties';
import type { ImportedTransaction } from '#/lib/files/import/statement/lines';

/** The figures of one currency, under their names and in the order to show them. */
export type Figures = Partial<Record<MessageKey, number>>;

function tally(start: Figures) {
  const totals: Record<string, Figures> = {};
  function add(currency: string, name: MessageKey, amount: number): void {
    const figures = (totals[currency] ??= { ...start });
    if (amount) figures[name] = (figures[name] ?? 0) + amount;
  }
  return { totals, add };
}

export function statementTotals(drafts: ImportedTransaction[]): Record<string, Figures> {
  const { totals, add } = tally({ 'common.income': 0, 'common.expense': 0 });
  for (const { currency, change, fee, opening, mark, other } of drafts) {
    add(currency, 'common.expense', fee);
    if (other) add(other.currency, 'common.expense', other.fee);
    else if (opening) add(currency, 'transaction.opening', change);
    else if (change > 0 && mark !== 'refund') add(currency, 'common.income', change);
    else add(currency, 'common.expense', -change);
    if (mark === 'refund') add(currency, 'refund.done', change);
  }
  return totals;
}

export function partyTotals(drafts: ImportedParty[]): Record<string, Figures> {
  const { totals, add } = tally({ 'ledger.toCollect': 0 });
  const names = {
    customer: ['ledger.toCollect', 'ledger.advancesHeld'],
    supplier: ['suppliers.willGive', 'suppliers.advancesPaid'],
  } as const;
  for (const { currency, party, balance } of drafts)
    add(currency, names[party][balance < 0 ? 1 : 0], Math.abs(balance));
  return totals;
}

/** What the import does to each wallet, in each currency. */
export function walletChanges(drafts: ImportedTransaction[], nameOf: (wallet: string) => string) {
  const changes = new Map<string, { name: string; currency: string; change: number }>();
  function add({ wallet, currency, change, fee }: NonNullable<ImportedTransaction['other']>) {
    const name = nameOf(wallet);
    const sum = changes.get(currency + name) ?? { name, currency, change: 0 };
    sum.change += change - fee;
    changes.set(currency + name, sum);
  }
  for (const draft of drafts) {
    add(draft);
    if (draft.other) add(draft.other);
  }
  return [...changes.values()];
}
