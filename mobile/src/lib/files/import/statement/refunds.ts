import { fold } from '#/lib/text/fold';
import type { ImportedTransaction } from './lines';

/** How far back the expense of a refund is looked for. */
const MOST_TRIED = 300;

const wordsOf = (note: string) =>
  fold(note)
    .split(/[^\p{L}\p{M}]+/u)
    .filter((word) => word.length > 3);

/** Gives each refund the earlier expense that it most likely returns. `drafts` are oldest first. */
export function linkRefunds(drafts: ImportedTransaction[]): void {
  if (!drafts.some(({ mark }) => mark === 'refund')) return;
  const expenses = new Map<string, ImportedTransaction[]>();
  const refunded = new Map<ImportedTransaction, number>();
  const leftOf = (expense: ImportedTransaction) => -expense.change - (refunded.get(expense) ?? 0);
  // A refund is filed where its expense is, so one that has a place of its own keeps it.
  const placeOf = ({ currency, category, project }: ImportedTransaction) =>
    `${currency}\n${category}\n${project}`;

  for (const draft of drafts) {
    if (draft.change < 0 && !draft.mark && !draft.opening)
      if (!expenses.get(placeOf(draft))?.push(draft)) expenses.set(placeOf(draft), [draft]);
    if (draft.mark !== 'refund') continue;
    const words = wordsOf(draft.note);
    const open = (expenses.get(placeOf(draft)) ?? [])
      .slice(-MOST_TRIED)
      .reverse()
      .filter((it) => leftOf(it) >= draft.change);
    const sharesWord = ({ note }: ImportedTransaction) => words.some((word) => fold(note).includes(word));
    const exact = open.filter((it) => leftOf(it) === draft.change);
    draft.expense =
      exact.find(sharesWord) ?? open.find(sharesWord) ?? exact[0] ?? (draft.category ? open[0] : undefined);
    if (draft.expense) refunded.set(draft.expense, (refunded.get(draft.expense) ?? 0) + draft.change);
  }
}
