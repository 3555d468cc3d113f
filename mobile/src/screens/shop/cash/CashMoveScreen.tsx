import { AmountCard } from '#/components/money/AmountField';
import { WalletField } from '#/components/money/WalletField';
import { addCashMove } from '#/db/shop/cash/moves';
import { tradesWith } from '#/db/shop/lines/forCash';
import { useWallets } from '#/hooks/money/useWallets';
import { useFrontNavigation, type ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useLocale } from '#/i18n';
import { DateField } from '#/kit/forms/DateField';
import { TextField } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { showToast } from '#/kit/overlays/Toast';
import { CASH_MOVES } from '#/lib/shop/cash';
import { CategoryField } from '#/screens/money/transactions/CategoryField';
import { ProjectField } from '#/screens/money/transactions/ProjectField';
import { ItemsField } from '#/screens/shop/lines/ItemsField';
import { saveWithStock } from '#/screens/shop/lines/saveWithStock';
import { readCashTrade, typedItems } from '#/screens/shop/lines/typedItems';

/** Adds one kind of money in or out. What it saves is edited like any other transaction or transfer. */
export function CashMoveScreen({ route: { params } }: ScreenProps<'CashMove'>) {
  const locale = useLocale();
  const { t, money, numberStyle } = locale;
  const front = useFrontNavigation();
  const form = useForm({
    ...params,
    ...typedItems(locale),
    amount: '',
    note: '',
    ownWalletId: undefined as string | undefined,
    categoryId: null as string | null,
    projectId: null as string | null,
  });
  const { values } = form;
  const { name, type, preset, owner } = CASH_MOVES[params.kind];
  const inUse = useWallets()?.all.filter(({ archived }) => !archived) ?? [];
  const own = inUse.filter(({ scope }) => scope === 'personal');

  async function save() {
    const { amount, items, note } = readCashTrade(values, numberStyle);
    const transactionId = await saveWithStock(addCashMove, { ...values, amount, items, note });
    form.close();
    const receipt = {
      label: t('ledger.receipt'),
      onPress: () => front.navigate('CashReceipt', { transactionId }),
    };
    showToast(t('transaction.saved', { amount: money(amount, values.currency) }), {
      action: params.kind === 'sale' && items.lines.length > 0 ? receipt : undefined,
    });
  }

  return (
    <FormScreen title={t(name)} form={form} onSave={save}>
      <ItemsField form={form} party={tradesWith(type)} currency={values.currency} amountOnly={!preset}>
        <AmountCard
          {...form.field('amount')}
          currency={values.currency}
          onCurrencyChange={(currency) => form.set({ currency })}
          autoFocus
          onSubmit={() => void form.run(save)}
        />
      </ItemsField>
      <WalletField
        label={t(type === 'income' ? 'cash.paidInto' : 'cash.paidFrom')}
        offered={inUse.filter(({ scope }) => scope === 'business')}
        {...form.field('walletId')}
      />
      {owner && (
        <WalletField
          label={t(type === 'income' ? 'transfer.from' : 'transfer.to')}
          offered={own}
          {...form.field('ownWalletId')}
          value={values.ownWalletId ?? own[0]?.id ?? ''}
        />
      )}
      {!owner && !preset && <CategoryField kind={type} scope="business" {...form.field('categoryId')} />}
      <TextField label={t('common.note')} {...form.field('note')} />
      <DateField {...form.field('date')} />
      {!owner && <ProjectField {...form.field('projectId')} />}
    </FormScreen>
  );
}
