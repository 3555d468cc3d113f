import { useState } from 'react';
import { typeOptions } from '#/components/money/TypeSegments';
import { addRepeat, changeRepeat } from '#/db/money/repeats/save';
import type { RepeatStart } from '#/db/money/repeats/start';
import type { ScreenProps } from '#/hooks/routes';
import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';
import { CalendarField } from '#/kit/forms/DateField';
import { FormScreen } from '#/kit/forms/FormScreen';
import { showToast } from '#/kit/overlays/Toast';
import { MoneyFields } from '#/screens/money/transactions/MoneyFields';
import type { Mode } from '#/screens/money/transactions/values';
import { writeBook } from '#/stores/book';
import { planValues, readPlan } from './plan';
import { PlanFields } from './PlanFields';
import { RepeatActions } from './RepeatActions';
import { useRepeatForm, useRepeatStart } from './useRepeatForm';

export function RepeatFormScreen({ route: { params } }: ScreenProps<'RepeatForm'>) {
  const start = useRepeatStart(params);
  return start ? <RepeatForm start={start} /> : null;
}

function RepeatForm({ start }: { start: RepeatStart }) {
  const locale = useLocale();
  const { t } = locale;
  const { wallets, repeat, booking, following } = start;
  const { form, choice, read } = useRepeatForm(start, planValues(locale, repeat ?? { unit: 'month' }));
  const [firstDate] = useState(form.values.date);

  async function store() {
    const [typed, plan] = [read(), readPlan(form.values)!];
    const moved = form.values.date !== firstDate;
    const follows = !moved && plan.unit === following?.unit && plan.every === following.every;
    if (repeat) await writeBook(changeRepeat, repeat.id, typed, plan, moved);
    else await writeBook(addRepeat, typed, plan, follows ? following : undefined);
  }

  async function save() {
    await store();
    form.close();
    if (following) showToast(t('repeat.nextOn', { day: locale.day(form.values.date) }));
  }

  const transfers = wallets.filter(({ archived }) => !archived).length > 1;
  const third = transfers ? [{ value: 'transfer' as const, label: t('transfer.one') }] : [];
  return (
    <FormScreen title={t(repeat ? 'repeat.edit' : 'repeat.add')} form={form} onSave={save}>
      {!booking && (
        <Segments<Mode>
          label={t('common.type')}
          options={[...typeOptions(locale), ...third]}
          {...form.field('mode')}
        />
      )}
      <MoneyFields
        form={form}
        wallets={wallets}
        choice={choice}
        autoFocus={!booking}
        onSubmit={() => void form.run(save)}
        dateField={
          <>
            <CalendarField label={t('repeat.nextDay')} {...form.field('date')} />
            <PlanFields form={form} />
          </>
        }
      />
      {repeat && <RepeatActions form={form} repeat={repeat} store={store} />}
    </FormScreen>
  );
}
