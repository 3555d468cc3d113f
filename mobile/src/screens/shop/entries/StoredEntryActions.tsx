import type { LedgerEntry } from '@ledger/shared';
import { deleteWithUndo } from '#/hooks/actions';
import type { Form } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { DeleteButton } from '#/kit/forms/DeleteButton';
import { Line } from '#/kit/layout/Layout';
import type { EntryValues } from './entryValues';

interface Props {
  entry: LedgerEntry;
  currency: string;
  form: Form<EntryValues>;
  /** Saves what has been typed, then opens the receipt. */
  onReceipt: () => Promise<void>;
}

export function StoredEntryActions({ entry, currency, form, onReceipt }: Props) {
  const { t, money } = useLocale();

  return (
    <Line wrap>
      <Button
        grow
        look="secondary"
        icon="message"
        label={t('ledger.receipt')}
        onPress={() => void form.run(onReceipt)}
      />
      <DeleteButton
        form={form}
        question={t('ledger.deleteEntryQuestion', { amount: money(entry.amount, currency) })}
        onDelete={() => deleteWithUndo('ledgerEntries', [entry.id])}
      />
    </Line>
  );
}
