import { AmountCard } from '#/components/money/AmountField';
import { DeleteTransaction } from '#/components/money/DeleteTransaction';
import { WalletField } from '#/components/money/WalletField';
import { saveCashTrade, tradesWith, type CashTrade } from '#/db/shop/lines/forCash';
import { useWallets } from '#/hooks/money/useWallets';
import { useFrontNavigation } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useLocale } from '#/i18n';
import { ActionButton } from '#/kit/forms/ActionButton';
import { DateField } from '#/kit/forms/DateField';
import { TextField } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { Line } from '#/kit/layout/Layout';
import { ProjectField } from '#/screens/money/transactions/ProjectField';
import { ItemsField } from './ItemsField';
import { saveWithStock } from './saveWithStock';
import { readCashTrade, typedItems } from './typedItems';

/** Changes a cash sale, or a purchase for cash, that has items. */
export function CashTradeForm({ stored }: { stored: CashTrade }) {
  const locale = useLocale();
  const { t } = locale;
  const front = useFrontNavigation();
  const { id, type, scope, currency, categoryId, walletId, projectId, date, note } = stored;
  const amount = locale.amountText(stored.amount);
  const form = useForm({ ...typedItems(locale, stored), amount, currency, walletId, projectId, date, note });
  const isSale = type === 'income';
  const wallets = useWallets()?.all.filter(
    (wallet) => wallet.id === walletId || (wallet.scope === scope && !wallet.archived),
  );

  async function save() {
    const { items, ...read } = readCashTrade(form.values, locale.numberStyle);
    await saveWithStock(
      saveCashTrade,
      id,
      { ...form.values, ...read, type, categoryId, opening: false },
      items,
    );
    form.close();
  }

  const openReceipt = () => save().then(() => front.navigate('CashReceipt', { transactionId: id }));
  return (
    <FormScreen title={t(isSale ? 'cash.sale' : 'preset.supplies')} form={form} onSave={save}>
      <ItemsField form={form} party={tradesWith(type)} currency={currency}>
        <AmountCard {...form.field('amount')} currency={currency} />
      </ItemsField>
      <WalletField
        label={t(isSale ? 'cash.paidInto' : 'cash.paidFrom')}
        offered={wallets ?? []}
        {...form.field('walletId')}
      />
      <TextField label={t('common.note')} {...form.field('note')} />
      <DateField {...form.field('date')} />
      <ProjectField {...form.field('projectId')} />
      <Line wrap>
        {isSale && (
          <ActionButton form={form} icon="message" label={t('ledger.receipt')} action={openReceipt} />
        )}
        <DeleteTransaction form={form} stored={stored} />
      </Line>
    </FormScreen>
  );
}
