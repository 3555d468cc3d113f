import { MAX_AMOUNT } from '@ledger/shared';
import { useState } from 'react';
import { CustomerField } from '#/components/shop/CustomerField';
import { addCustomers, getCustomer, type CustomerStanding } from '#/db/shop/customers';
import { getWholeEntry, type WholeEntry } from '#/db/shop/sales';
import { saveEntry } from '#/db/shop/saveEntry';
import { useFrontNavigation, type Routes, type ScreenProps } from '#/hooks/routes';
import { useShopWallets } from '#/hooks/shop/useShopWallets';
import { useForm } from '#/hooks/useForm';
import { useRead } from '#/hooks/useRead';
import { useStored } from '#/hooks/useRecord';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { AmountCard } from '#/components/money/AmountField';
import { FormScreen } from '#/kit/forms/FormScreen';
import { showToast } from '#/kit/overlays/Toast';
import { isTextLarge } from '#/kit/text/largeText';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { blankCustomer, readCustomer } from '#/screens/shop/customers/customerValues';
import { saveWithStock } from '#/screens/shop/lines/saveWithStock';
import { writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';
import { BalancePreview } from './BalancePreview';
import { EarlierVersions } from './EarlierVersions';
import { EntryDetails } from './EntryDetails';
import { EntryItems, useReturnedSale } from './EntryItems';
import { chosenWallet, netEffect, readEntry, startValues, typedEffect } from './entryValues';
import { KindSegments } from './KindSegments';
import { StoredEntryActions } from './StoredEntryActions';

export function EntryFormScreen({ route: { params = {} } }: ScreenProps<'EntryForm'>) {
  const stored = useStored(getWholeEntry, params.id);
  return stored === undefined ? null : <EntryForm stored={stored} preset={params} />;
}

interface Props {
  stored: WholeEntry | null;
  preset: NonNullable<Routes['EntryForm']>;
}

function EntryForm({ stored, preset }: Props) {
  const locale = useLocale();
  const { t, money, amountText, numberStyle } = locale;
  const front = useFrontNavigation();
  const { defaultCurrency } = useSettings();
  const largeText = isTextLarge();
  const form = useForm(startValues(locale, stored, preset));
  const wallets = useShopWallets();
  const values = { ...form.values, walletId: chosenWallet(form.values, wallets ?? []) };

  // Held from the save onwards, or the closing form would count the entry twice.
  const [asSaved, setAsSaved] = useState<CustomerStanding>();
  const latest = useRead(getCustomer, values.customerId ?? '', today());
  const customer = asSaved ?? latest;
  const sale = useReturnedSale(values, stored?.id);
  if (customer === undefined || !wallets) return null;

  const currency = customer?.currency ?? defaultCurrency;
  const party = customer?.party ?? preset.party ?? 'customer';
  const hasReceipt = party === 'customer';
  const replaced = stored && stored.customerId === customer?.id ? netEffect(stored) : 0;
  const effect = typedEffect(values, numberStyle, currency, { sale, id: stored?.id });
  const owed = customer?.balance ?? 0;

  /** Closes the form, and gives a way to open the receipt. */
  async function store() {
    if (customer?.id !== values.customerId)
      throw new Refusal(
        party === 'customer' ? 'ledger.chooseCustomer' : 'suppliers.choose',
        {},
        'customerId',
      );
    const entryId = await saveWithStock(saveEntry, stored?.id, readEntry(values, numberStyle, customer));
    setAsSaved(customer);
    form.close();
    return {
      name: customer.name,
      openReceipt: () => front.navigate('CustomerMessage', { customerId: customer.id, entryId }),
    };
  }

  async function save() {
    const { name, openReceipt } = await store();
    // A moved entry vanishes from the page beneath, so it too says where it went.
    if (stored?.customerId !== values.customerId)
      showToast(t('ledger.saved', { name }), {
        action: hasReceipt ? { label: t('ledger.receipt'), onPress: openReceipt } : undefined,
      });
  }

  async function addCustomer(name: string) {
    const details = readCustomer(
      { ...blankCustomer(stored ? currency : defaultCurrency, party), name },
      numberStyle,
    );
    const [customerId] = await writeBook(addCustomers, [details]);
    form.set({ customerId });
  }

  const offersAll =
    values.kind === 'payment' &&
    !stored &&
    effect === null &&
    !values.amount &&
    owed > 0 &&
    owed <= MAX_AMOUNT;
  const preview = customer && (
    <BalancePreview customer={customer} change={effect === null ? null : effect - replaced}>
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
      <KindSegments party={party} opening={values.mark === 'opening'} {...form.field('kind')} />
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
        <StoredEntryActions
          entry={stored}
          currency={currency}
          form={form}
          onReceipt={hasReceipt ? async () => (await store()).openReceipt() : undefined}
        />
      )}
    </FormScreen>
  );
}
