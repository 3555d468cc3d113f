import { MAX_LENGTH, type Transaction } from '@ledger/shared';
import { AmountCard } from '#/components/money/AmountField';
import { DeleteTransaction } from '#/components/money/DeleteTransaction';
import { WalletField } from '#/components/money/WalletField';
import type { OfferedWallet } from '#/db/money/formStart';
import { saveRefund, type RefundedExpense } from '#/db/money/refunds';
import { useCategories } from '#/hooks/money/useCategories';
import { useFormStart } from '#/hooks/money/useFormStart';
import type { ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useLocale } from '#/i18n';
import { DateField } from '#/kit/forms/DateField';
import { TextField } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { Card } from '#/kit/layout/Card';
import { Figure } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { readAmount } from '#/lib/money/amount';
import { accepted, readText } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { writeBook } from '#/stores/book';

export function RefundFormScreen({ route: { params } }: ScreenProps<'RefundForm'>) {
  const start = useFormStart(params.expenseId);
  return start?.refunded ? <RefundForm refunded={start.refunded} wallets={start.wallets} /> : null;
}

interface Props {
  refunded: RefundedExpense;
  wallets: OfferedWallet[];
  /** The refund to edit. */
  stored?: Transaction;
}

/** It starts as a refund of all that is left, into the wallet that paid. */
export function RefundForm({ refunded: { expense, left }, wallets, stored }: Props) {
  const { t, amountText, numberStyle } = useLocale();
  const categories = useCategories();
  const { currency } = expense;
  const paidInto = (stored ?? expense).walletId;
  const form = useForm({
    amount: amountText(stored?.amount ?? left),
    walletId: paidInto,
    date: stored?.date ?? (expense.date > today() ? expense.date : today()),
    note: (stored ?? expense).note,
  });

  async function save() {
    const amount = accepted('amount', readAmount(form.values.amount, numberStyle, currency));
    const note = accepted('note', readText(form.values.note, MAX_LENGTH.note));
    await writeBook(saveRefund, stored?.id, { ...form.values, amount, note, expenseId: expense.id });
    form.close();
  }

  const offered = wallets.filter(
    ({ id, scope, archived }) => id === paidInto || (scope === expense.scope && !archived),
  );
  return (
    <FormScreen title={t('refund.one')} form={form} onSave={save}>
      <AmountCard
        {...form.field('amount')}
        currency={currency}
        autoFocus
        selectOnFocus={form.values.amount === amountText(left)}
        onSubmit={() => void form.run(save)}
      />
      <WalletField offered={offered} {...form.field('walletId')} />
      <Card>
        <Figure
          label={expense.note || (categories?.nameOf(expense.categoryId) ?? '')}
          value={expense.amount}
          currency={currency}
        />
        <Figure label={t('refund.left')} value={left + (stored?.amount ?? 0)} currency={currency} />
        <Text variant="label" tone="inkSoft">
          {t('refund.hint')}
        </Text>
      </Card>
      <DateField {...form.field('date')} />
      <TextField label={t('common.note')} {...form.field('note')} />
      {stored && <DeleteTransaction form={form} stored={stored} />}
    </FormScreen>
  );
}
