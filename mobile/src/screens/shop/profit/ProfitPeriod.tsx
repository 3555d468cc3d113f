import { useState } from 'react';
import { useLocale } from '#/i18n';
import { nearDay } from '#/i18n/nearDay';
import { Segments } from '#/kit/controls/Segments';
import { Stepper } from '#/kit/controls/Stepper';
import type { FieldProps } from '#/kit/forms/form';
import { Stack } from '#/kit/layout/Layout';
import { periodAround, stepFrom, type Unit } from '#/lib/history/periods';
import { isWithin, monthOf, type Period } from '#/lib/time/days';
import { useToday } from '#/platform/today';
import { RangeField } from '#/screens/reports/RangeField';

/** A day or a month between arrows, or any range. It starts at a day. */
export function ProfitPeriod({ value, onChange }: FieldProps<Period>) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const [unit, setUnit] = useState<Unit | null>('day');

  function choose(chosen: Unit | null) {
    setUnit(chosen);
    if (chosen) onChange(periodAround(isWithin(today, value) ? today : value.from, chosen));
  }

  const isDay = unit === 'day';
  return (
    <Stack gap={unit ? 'none' : 'md'}>
      <Segments<Unit | null>
        label={t('ledger.period')}
        options={[
          { value: 'day', label: t('history.day') },
          { value: 'month', label: t('history.month') },
          { value: null, label: t('history.dates') },
        ]}
        value={unit}
        onChange={choose}
      />
      {unit ? (
        <Stepper
          title={isDay ? nearDay(locale, value.from, today) : locale.month(monthOf(value.from))}
          previousLabel={t(isDay ? 'history.previousDay' : 'common.previousMonth')}
          nextLabel={t(isDay ? 'history.nextDay' : 'common.nextMonth')}
          onStep={(step) => onChange(periodAround(stepFrom(value.from, unit, step), unit))}
        />
      ) : (
        <RangeField value={value} onChange={onChange} />
      )}
    </Stack>
  );
}
