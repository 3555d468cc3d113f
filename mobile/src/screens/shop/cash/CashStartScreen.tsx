import { AmountCard } from '#/components/money/AmountField';
import { startCashBox } from '#/db/shop/cash/wallets';
import { useForm } from '#/hooks/useForm';
import { useLocale } from '#/i18n';
import { FormScreen } from '#/kit/forms/FormScreen';
import { Text } from '#/kit/text/Text';
import { readAmountOrZero } from '#/lib/money/amount';
import { accepted } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';

export function CashStartScreen() {
  const { t, numberStyle } = useLocale();
  const form = useForm({ amount: '', currency: useSettings().defaultCurrency });
  const { amount, currency } = form.values;

  async function save() {
    const balance = accepted('amount', readAmountOrZero(amount, numberStyle, currency));
    await writeBook(startCashBox, { balance, currency, date: today() });
    form.close();
  }

  return (
    <FormScreen title={t('wallet.cashBox')} form={form} onSave={save}>
      <Text variant="heading">{t('cash.question')}</Text>
      <AmountCard
        {...form.field('amount')}
        currency={currency}
        onCurrencyChange={(chosen) => form.set({ currency: chosen })}
        autoFocus
        onSubmit={() => void form.run(save)}
      />
    </FormScreen>
  );
}
