import type { LedgerEntry } from '@ledger/shared';
import { Button } from '../../components/Button';
import { confirm } from '../../components/Dialog';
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

  async function remove() {
    const title = t('ledger.deleteEntryQuestion', { amount: money(entry.amount, currency) });
    if (!(await confirm({ title, yes: t('common.delete'), destructive: true }))) return;
    offerUndo(t('ledger.entryDeleted'), restoreEntries, await writeBook(deleteEntries, [entry.id]));
    form.close();
  }

  return (
    <Line wrap>
      <Button
        grow
        look="secondary"
        icon="message"
        label={t('ledger.receipt')}
        onPress={() => void form.run(onReceipt)}
      />
      <Button
        grow
        look="danger"
        icon="delete"
        label={t('common.delete')}
        onPress={() => void form.run(remove)}
      />
    </Line>
  );
}
