import { REPEAT_UNITS } from '@ledger/shared';
import { useLocale } from '#/i18n';
import { rhythmName } from '#/i18n/names/repeats';
import { Segments } from '#/kit/controls/Segments';
import { CalendarField } from '#/kit/forms/DateField';
import { Field, TextField } from '#/kit/forms/Field';
import type { Form } from '#/kit/forms/form';
import { SelectField } from '#/kit/forms/SelectField';
import { readEvery } from '#/lib/money/repeats';
import { Refusal } from '#/lib/refusal';
import type { Values } from '#/screens/money/transactions/values';

/** How often, until when, and whether it asks. An `optional` one is a single field until a rhythm is chosen. */
export function PlanFields({ form, optional }: { form: Form<Values>; optional?: boolean }) {
  const locale = useLocale();
  const { t } = locale;
  const { unit, savesItself } = form.values;
  const every = readEvery(form.values.every);
  const rhythms = REPEAT_UNITS.map((value) => ({
    value,
    label: rhythmName(locale, { unit: value, every: every instanceof Refusal ? 1 : every }),
  }));
  const never = optional ? [{ value: null, label: t('repeat.never') }] : [];
  return (
    <>
      <SelectField<Values['unit']>
        label={t('repeat.one')}
        options={[...never, ...rhythms]}
        {...form.field('unit')}
      />
      {unit && (
        <>
          <TextField
            label={t('repeat.every')}
            hint={t('repeat.everyHint')}
            inputMode="numeric"
            {...form.field('every')}
          />
          <CalendarField
            label={t('repeat.until')}
            {...form.field('until')}
            onClear={() => form.set({ until: null })}
          />
          <Field label={t('repeat.whenDue')} hint={t(savesItself ? 'repeat.itselfHint' : 'repeat.askHint')}>
            <Segments
              label={t('repeat.whenDue')}
              options={[
                { value: false, label: t('repeat.ask') },
                { value: true, label: t('repeat.savesItself') },
              ]}
              {...form.field('savesItself')}
            />
          </Field>
        </>
      )}
    </>
  );
}
