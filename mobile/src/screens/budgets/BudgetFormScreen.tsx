import { MAX_LENGTH, type Budget } from '@ledger/shared';
import { AmountField } from '../../components/AmountField';
import { CurrencyField } from '../../components/CurrencyField';
import { CalendarField } from '../../components/DateField';
import { DeleteButton } from '../../components/DeleteButton';
import { TextField } from '../../components/Field';
import { FormScreen } from '../../components/FormScreen';
import { SelectField } from '../../components/SelectField';
import { deleteBudget } from '../../db/budgets';
import { saveRecord } from '../../db/records';
import type { ScreenProps } from '../../hooks/routes';
import { useCategories } from '../../hooks/useCategories';
import { useForm } from '../../hooks/useForm';
import { useRecord } from '../../hooks/useRecord';
import { useLocale } from '../../i18n';
import { readAmount } from '../../lib/amount';
import { today } from '../../lib/clock';
import { monthOf, monthPeriod } from '../../lib/days';
import { accepted, readName, Refusal } from '../../lib/refusal';
import { writeBook } from '../../stores/book';
import { useSettings } from '../../stores/settings';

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
    categoryId: stored?.categoryId ?? null,
    amount: stored ? amountText(stored.amount) : '',
    currency: stored?.currency ?? defaultCurrency,
    period: stored?.period ?? 'monthly',
    start: stored?.start ?? today(),
    end: stored?.end ?? monthPeriod(monthOf(today())).to,
  });
  const { values } = form;
  const custom = values.period === 'custom';

  async function save() {
    const name = accepted('name', readName(values.name, MAX_LENGTH.name));
    const amount = accepted('amount', readAmount(values.amount, numberStyle, values.currency));
    if (custom && values.end < values.start) throw new Refusal('budget.endsBeforeStart', {}, 'end');
    const days = custom ? {} : { start: null, end: null };
    await writeBook(saveRecord<'budgets'>, 'budgets', stored?.id, { ...values, name, amount, ...days });
    form.close();
  }

  return (
    <FormScreen title={t(stored ? 'budget.edit' : 'budget.add')} form={form} onSave={save}>
      <TextField label={t('common.name')} {...form.field('name')} autoFocus={!stored} />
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
          onDelete={() => writeBook(deleteBudget, stored.id)}
        />
      )}
    </FormScreen>
  );
}
