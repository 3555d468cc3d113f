import type { Wallet } from '@ledger/shared';
import { useState } from 'react';
import { walletHasRepeats } from '#/db/money/repeats/list';
import { getWallet } from '#/db/money/walletPage';
import { archiveWallet, checkNotLast } from '#/db/money/wallets';
import { deleteWithUndo } from '#/hooks/actions';
import { useWallets } from '#/hooks/money/useWallets';
import { useLocale } from '#/i18n';
import { walletName } from '#/i18n/names/wallets';
import { ActionButton } from '#/kit/forms/ActionButton';
import { ArchiveButton } from '#/kit/forms/ArchiveButton';
import type { FormActions } from '#/kit/forms/form';
import { Line } from '#/kit/layout/Layout';
import { PickerSheet } from '#/kit/overlays/PickerSheet';
import { confirmDelete } from '#/kit/overlays/questions';
import { readBook, writeBook } from '#/stores/book';

/** Archive and Delete. A wallet with records or repeats asks which other one takes them. */
export function WalletActions({ wallet, form }: { wallet: Wallet; form: FormActions }) {
  const locale = useLocale();
  const { t } = locale;
  const [asking, setAsking] = useState(false);
  const { id, scope, archived } = wallet;
  const others =
    useWallets()?.all.filter((other) => other.scope === scope && other.id !== id && !other.archived) ?? [];

  const remove = (heirId: string) => deleteWithUndo('wallets', [id], heirId).then(form.close);

  async function startDeleting() {
    await readBook(checkNotLast, wallet);
    const title = t('common.deleteQuestion', { name: walletName(locale, wallet) });
    if ((await readBook(getWallet, id))?.records || (await readBook(walletHasRepeats, id))) setAsking(true);
    else if (await confirmDelete(title)) await remove(others[0]!.id);
  }

  return (
    <Line wrap>
      <ArchiveButton
        archived={archived}
        onToggle={() => form.run(() => writeBook(archiveWallet, id, !archived).then(form.close))}
      />
      <ActionButton
        form={form}
        look="danger"
        icon="delete"
        label={t('common.delete')}
        action={startDeleting}
      />
      {asking && (
        <PickerSheet
          title={t('wallet.whereTo', { name: walletName(locale, wallet) })}
          options={others.map((other) => ({ value: other.id, label: other.name }))}
          selected={[]}
          onPick={(heirId) => void form.run(() => remove(heirId))}
          onClose={() => setAsking(false)}
        />
      )}
    </Line>
  );
}
