import type { Deletion } from '#/db/deletions/list';
import { joinFacts } from '#/i18n/facts';
import type { Locale } from '#/i18n/locale';
import { categoryName } from './money';
import { walletName } from './wallets';

const MOST_LETTERS = 40;

function shortened(text: string): string {
  const letters = [...text.replace(/\s+/g, ' ')];
  return letters.slice(0, MOST_LETTERS).join('') + (letters.length > MOST_LETTERS ? '…' : '');
}

/** What was deleted, as a person knows it: "Food · $12.00", or "3 records". */
export function deletionName(locale: Locale, deletion: Deletion): string {
  const { count, name, preset, wallet, amount, currency, quantity } = deletion;
  if (count > 1) return locale.t('history.records', { count });
  if (wallet) return shortened(walletName(locale, { ...wallet, name }));
  return joinFacts(locale, [
    name && shortened(categoryName(locale, { name, preset })),
    amount !== null && currency && locale.money(amount, currency),
    quantity !== null && locale.quantity(quantity, { signed: true }),
  ]);
}
