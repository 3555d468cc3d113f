import { MAX_LENGTH, type Budget } from '@ledger/shared';
import { CurrencyField } from '#/components/money/CurrencyField';
import { saveBudget } from '#/db/budgets/past';
import { deleteWithUndo } from '#/hooks/actions';
import { useCategories } from '#/hooks/money/useCategories';
import type { ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useRecord } from '#/hooks/useRecord';
import { useShopWallets } from '#/hooks/shop/useShopWallets';
import { useLocale } from '#/i18n';
import { AmountField } from '#/components/money/AmountField';
import { CalendarField } from '#/kit/forms/DateField';
import { DeleteButton } from '#/kit/forms/DeleteButton';
import { TextField } from '#/kit/forms/Field';
import { FormScreen } from '#/kit/forms/FormScreen';
import { SelectField } from '#/kit/forms/SelectField';
import { readAmount } from '#/lib/money/amount';
import { accepted, readName, Refusal } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { monthOf, monthPeriod } from '#/lib/time/days';
import { writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';

export function BudgetFormScreen({ route }: ScreenProps<'BudgetForm'>) {
  const stored = useRecord('budgets', route.params?.id);
  return stored === undefined ? null : <BudgetForm stored={stored} />;
}

function BudgetForm({ stored }: { stored: Budget | null }) {
  const { t, amountText, numberStyle } = useLocale();
  const { defaultCurrency } = useSettings();
  const expenses = useCategories()?.all.filter(({ kind }) => kind === 'expense') ?? [];
  const form = useForm({
    name: stored?.name ?? '',
    scope: stored?.scope ?? 'personal',
    categoryId: stored?.categoryId ?? null,
    amount: stored ? amountText(stored.amount) : '',
    currency: stored?.currency ?? defaultCurrency,
    period: stored?.period ?? 'monthly',
    start: stored?.start ?? today(),
    end: stored?.end ?? monthPeriod(monthOf(today())).to,
  });
  const hasShop = !!useShopWallets()?.length;
  const { values } = form;
  const category = expenses.find(({ id }) => id === values.categoryId);
  const custom = values.period === 'custom';

  async function save() {
    const name = accepted('name', readName(values.name.trim() || (category?.name ?? ''), MAX_LENGTH.name));
    const amount = accepted('amount', readAmount(values.amount, numberStyle, values.currency));
    if (custom && values.end < values.start) throw new Refusal('budget.endsBeforeStart', {}, 'end');
    const days = custom ? {} : { start: null, end: null };
    await writeBook(saveBudget, stored?.id, { ...values, name, amount, ...days });
    form.close();
  }

  return (
    <FormScreen title={t(stored ? 'budget.edit' : 'budget.add')} form={form} onSave={save}>
      <TextField
        label={t('common.name')}
        {...form.field('name')}
        placeholder={category?.name}
        autoFocus={!stored}
      />
      {hasShop && (
        <SelectField
          label={t('history.book')}
          options={[
            { value: 'personal', label: t('history.personal') },
            { value: 'business', label: t('history.business') },
          ]}
          {...form.field('scope')}
        />
      )}
      <SelectField
        label={t('common.category')}
        options={[
          { value: null, label: t('budget.allExpenses') },
          ...expenses.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        {...form.field('categoryId')}
      />
      <AmountField label={t('common.amount')} currency={values.currency} {...form.field('amount')} />
      <CurrencyField {...form.field('currency')} />
      <SelectField
        label={t('budget.period')}
        options={[
          { value: 'monthly', label: t('budget.monthly') },
          { value: 'custom', label: t('budget.custom') },
        ]}
        {...form.field('period')}
      />
      {custom && <CalendarField label={t('budget.start')} {...form.field('start')} />}
      {custom && <CalendarField label={t('budget.end')} {...form.field('end')} />}
      {stored && (
        <DeleteButton
          form={form}
          question={t('common.deleteQuestion', { name: stored.name })}
          onDelete={() => deleteWithUndo('budgets', [stored.id])}
        />
      )}
    </FormScreen>
  );
}
