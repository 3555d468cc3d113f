import type { Scope } from '@ledger/shared';
import { useState } from 'react';
import { moveTransactions } from '#/db/money/move';
import { attempt, offerUndo } from '#/hooks/actions';
import { useWallets } from '#/hooks/money/useWallets';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { PickerSheet } from '#/kit/overlays/PickerSheet';
import type { Selection } from '#/screens/history/useSelection';
import { writeBook } from '#/stores/book';

/** Moves the selected transactions to another wallet of their scope. Absent while there is only one. */
export function MoveToWallet({ scope, selection }: { scope: Scope; selection: Selection }) {
  const { t } = useLocale();
  const wallets = useWallets();
  const [asking, setAsking] = useState(false);
  const offered = wallets?.all.filter((wallet) => wallet.scope === scope) ?? [];
  if (!wallets || offered.length < 2) return null;

  const move = async (walletId: string) => {
    const undo = await writeBook(moveTransactions, [{ ids: [...selection.ids], walletId }]);
    offerUndo(t('wallet.recordsMoved', { name: wallets.nameOf(walletId) }), moveTransactions, undo);
    selection.end();
  };
  return (
    <>
      <IconButton
        icon="wallet"
        label={t('wallet.moveRecords')}
        onPress={() => setAsking(true)}
        disabled={selection.ids.size === 0}
      />
      {asking && (
        <PickerSheet
          title={t('wallet.moveRecords')}
          options={offered.flatMap(({ id, name, archived }) => (archived ? [] : { value: id, label: name }))}
          selected={[]}
          onPick={(walletId) => void attempt(() => move(walletId))}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
