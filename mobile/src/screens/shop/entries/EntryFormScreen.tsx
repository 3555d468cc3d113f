import { MAX_AMOUNT } from '@ledger/shared';
import { CustomerField } from '#/components/shop/CustomerField';
import { getWholeEntry, type WholeEntry } from '#/db/shop/sales';
import type { ScreenProps } from '#/hooks/routes';
import { useStored } from '#/hooks/useRecord';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { AmountCard } from '#/components/money/AmountField';
import { FormScreen } from '#/kit/forms/FormScreen';
import { isTextLarge } from '#/kit/text/largeText';
import { BalancePreview } from './BalancePreview';
import { EarlierVersions } from './EarlierVersions';
import { EntryDetails } from './EntryDetails';
import { EntryItems } from './EntryItems';
import { KindSegments } from './KindSegments';
import { StoredEntryActions } from './StoredEntryActions';
import { useEntryForm, type EntryPreset } from './useEntryForm';

export function EntryFormScreen({ route: { params = {} } }: ScreenProps<'EntryForm'>) {
  const stored = useStored(getWholeEntry, params.id);
  return stored === undefined ? null : <EntryForm stored={stored} preset={params} />;
}

interface Props {
  stored: WholeEntry | null;
  preset: EntryPreset;
}

function EntryForm({ stored, preset }: Props) {
  const { t, money, amountText } = useLocale();
  const entry = useEntryForm(stored, preset);
  if (!entry) return null;
  const { form, customer, party, currency, sale, wallets, change, save, saveForReceipt, addCustomer } = entry;
  const { kind, mark, amount } = form.values;
  const largeText = isTextLarge();

  const owed = customer?.balance ?? 0;
  const awaitsPayment = !stored && kind === 'payment' && change === null && !amount;
  const offersAll = awaitsPayment && owed > 0 && owed <= MAX_AMOUNT;
  const preview = customer && (
    <BalancePreview customer={customer} change={change}>
      {offersAll && (
        <Button
          grow
          look="secondary"
          label={t('ledger.fullAmount', { amount: money(owed, currency) })}
          onPress={() => form.set({ amount: amountText(owed) })}
        />
      )}
    </BalancePreview>
  );
  return (
    <FormScreen
      title={stored ? t('ledger.editEntry') : (customer?.name ?? t('ledger.newEntry'))}
      form={form}
      onSave={save}
      footer={!largeText && preview}
    >
      {stored && <EarlierVersions entry={stored} currency={currency} party={party} />}
      {!preset.customerId && (
        <CustomerField
          {...form.field('customerId')}
          party={party}
          currency={stored ? currency : undefined}
          autoOpen={!stored}
          onAdd={(name) => void form.run(() => addCustomer(name))}
        />
      )}
      <KindSegments party={party} opening={mark === 'opening'} {...form.field('kind')} />
      <EntryItems form={form} sale={sale} party={party} currency={currency} id={stored?.id}>
        <AmountCard
          {...form.field('amount')}
          currency={currency}
          autoFocus={!!preset.customerId}
          onSubmit={() => void form.run(save)}
        />
      </EntryItems>
      {largeText && preview}
      <EntryDetails form={form} currency={currency} party={party} wallets={wallets} id={stored?.id} />
      {stored && (
        <StoredEntryActions entry={stored} currency={currency} form={form} onReceipt={saveForReceipt} />
      )}
    </FormScreen>
  );
}
