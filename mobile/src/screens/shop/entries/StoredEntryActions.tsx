import type { WholeEntry } from '#/db/shop/sales';
import { deleteWithUndo } from '#/hooks/actions';
import { ActionButton } from '#/kit/forms/ActionButton';
import type { Form } from '#/kit/forms/form';
import { useLocale } from '#/i18n';
import { DeleteButton } from '#/kit/forms/DeleteButton';
import { Line } from '#/kit/layout/Layout';
import type { EntryValues } from './entryValues';

interface Props {
  entry: WholeEntry;
  currency: string;
  form: Form<EntryValues>;
  /** Saves what has been typed, then opens the receipt. A supplier gets none. */
  onReceipt?: () => Promise<void>;
}

export function StoredEntryActions({ entry, currency, form, onReceipt }: Props) {
  const { t, money } = useLocale();

  return (
    <Line wrap>
      {onReceipt && (
        <ActionButton form={form} icon="message" label={t('ledger.receipt')} action={onReceipt} />
      )}
      <DeleteButton
        form={form}
        question={t('ledger.deleteEntryQuestion', { amount: money(entry.amount, currency) })}
        message={
          entry.paidNow || entry.discount || entry.returns.length > 0 ? t('ledger.deleteLinked') : undefined
        }
        onDelete={() => deleteWithUndo('ledgerEntries', [entry.id])}
      />
    </Line>
  );
}
