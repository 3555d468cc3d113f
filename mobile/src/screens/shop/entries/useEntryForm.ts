import { useState } from 'react';
import { addCustomers, getCustomer, type CustomerStanding } from '#/db/shop/customers';
import type { WholeEntry } from '#/db/shop/sales';
import { saveEntry } from '#/db/shop/saveEntry';
import { useFrontNavigation, type Routes } from '#/hooks/routes';
import { useShopWallets } from '#/hooks/shop/useShopWallets';
import { useForm } from '#/hooks/useForm';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { showToast } from '#/kit/overlays/Toast';
import { Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { blankCustomer, readCustomer } from '#/screens/shop/customers/customerValues';
import { saveWithStock } from '#/screens/shop/lines/saveWithStock';
import { writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';
import { useReturnedSale } from './EntryItems';
import { chosenWallet, netEffect, readEntry, startValues, typedEffect } from './entryValues';

export type EntryPreset = NonNullable<Routes['EntryForm']>;

/** The state and the actions of the entry form. Null until its customer and the wallets have been read. */
export function useEntryForm(stored: WholeEntry | null, preset: EntryPreset) {
  const locale = useLocale();
  const { t, numberStyle } = locale;
  const front = useFrontNavigation();
  const { defaultCurrency } = useSettings();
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

  return {
    form,
    customer,
    party,
    currency,
    sale,
    wallets,
    /** What saving would add to the balance. Null while the amount cannot be read. */
    change: effect === null ? null : effect - replaced,
    save,
    saveForReceipt: hasReceipt ? async () => (await store()).openReceipt() : undefined,
    addCustomer,
  };
}
