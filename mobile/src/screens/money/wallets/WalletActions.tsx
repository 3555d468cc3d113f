import type { Wallet } from '@ledger/shared';
import { useState } from 'react';
import { walletHasRepeats } from '#/db/money/repeats/list';
import { getWallet } from '#/db/money/walletPage';
import { archiveWallet, checkNotLast } from '#/db/money/wallets';
import { deleteWithUndo } from '#/hooks/actions';
import { useWallets } from '#/hooks/money/useWallets';
import { useLocale } from '#/i18n';
import { walletName } from '#/i18n/names/wallets';
import { Button } from '#/kit/controls/Button';
import { ArchiveButton } from '#/kit/forms/ArchiveButton';
import type { Form } from '#/kit/forms/form';
import { Line } from '#/kit/layout/Layout';
import { confirm } from '#/kit/overlays/Dialog';
import { PickerSheet } from '#/kit/overlays/PickerSheet';
import { readBook, writeBook } from '#/stores/book';

/** Archive and Delete. A wallet with records or repeats asks which other one takes them. */
export function WalletActions({
  wallet,
  form,
}: {
  wallet: Wallet;
  form: Pick<Form<unknown>, 'run' | 'close'>;
}) {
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
    else if (await confirm({ title, yes: t('common.delete'), destructive: true }))
      await remove(others[0]!.id);
  }

  return (
    <Line wrap>
      <ArchiveButton
        archived={archived}
        onToggle={() => form.run(() => writeBook(archiveWallet, id, !archived).then(form.close))}
      />
      <Button
        grow
        look="danger"
        icon="delete"
        label={t('common.delete')}
        onPress={() => void form.run(startDeleting)}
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
