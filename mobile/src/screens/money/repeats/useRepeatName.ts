import type { Repeat } from '@ledger/shared';
import { useCategories } from '#/hooks/money/useCategories';
import { useWallets } from '#/hooks/money/useWallets';
import { useLocale } from '#/i18n';

/** Its note, else its category or the way that a transfer takes. */
export function useRepeatName({ type, note, categoryId, walletId, toWalletId }: Repeat): string {
  const { t } = useLocale();
  const categories = useCategories();
  const wallets = useWallets();
  if (note || !categories || !wallets) return note;
  if (toWalletId)
    return t('transfer.route', { from: wallets.nameOf(walletId), to: wallets.nameOf(toWalletId) });
  return categoryId
    ? categories.nameOf(categoryId)
    : t(type === 'income' ? 'common.income' : 'common.expense');
}
