import { useLocale, type MessageKey } from '#/i18n';
import { PERIOD_NAMES } from '#/i18n/vocabulary/searchDates';
import { PeriodFields } from '#/kit/forms/PeriodFields';
import { SelectField } from '#/kit/forms/SelectField';
import { namedPeriods, samePeriod } from '#/lib/history/periods';
import { ALL_TIME, type Period } from '#/lib/time/days';
import { useToday } from '#/platform/today';

const PRESETS = ['today', 'thisWeek', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

interface Props {
  value: Period;
  onChange: (period: Period) => void;
}

/** A named period, or any two days. */
export function RangeField({ value, onChange }: Props) {
  const { t, weekStart } = useLocale();
  const named = namedPeriods(useToday(), weekStart);
  const presets = PRESETS.map((name): [MessageKey, Period] => [PERIOD_NAMES[name], named[name]]);
  presets.push(['history.allTime', ALL_TIME]);
  if (!presets.some(([, period]) => samePeriod(period, value))) presets.push(['reports.chosenDates', value]);

  return (
    <>
      <SelectField
        label={t('history.dates')}
        options={presets.map(([key], index) => ({ value: index, label: t(key) }))}
        value={presets.findIndex(([, period]) => samePeriod(period, value))}
        onChange={(index) => onChange(presets[index]![1])}
      />
      <PeriodFields
        openEnded
        labels={{ from: t('history.firstDay'), to: t('history.lastDay') }}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
