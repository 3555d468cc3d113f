import type { LedgerEntry } from '@ledger/shared';
import { Button } from '../../components/Button';
import { DeleteButton } from '../../components/DeleteButton';
import { Line } from '../../components/Layout';
import { deleteEntries, restoreEntries } from '../../db/ledgerEntries';
import { offerUndo } from '../../hooks/actions';
import type { Form } from '../../hooks/useForm';
import { useLocale } from '../../i18n';
import { writeBook } from '../../stores/book';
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
        onDelete={async () =>
          offerUndo(t('ledger.entryDeleted'), restoreEntries, await writeBook(deleteEntries, [entry.id]))
        }
      />
    </Line>
  );
}
