import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLocale, type MessageKey } from '#/i18n';
import { PERIOD_NAMES } from '#/i18n/vocabulary/searchDates';
import { PeriodFields } from '#/kit/forms/PeriodFields';
import { SelectField } from '#/kit/forms/SelectField';
import { Line, Stack } from '#/kit/layout/Layout';
import { namedPeriods, samePeriod } from '#/lib/history/periods';
import { ALL_TIME, type Period } from '#/lib/time/days';
import { useToday } from '#/platform/today';

const PRESETS = ['today', 'thisWeek', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

interface Props {
  value: Period;
  onChange: (period: Period) => void;
  /** A field to stand beside the period's name. */
  children?: ReactNode;
}

/** A named period, or any two days. */
export function RangeField({ value, onChange, children }: Props) {
  const { t, weekStart } = useLocale();
  const named = namedPeriods(useToday(), weekStart);
  const presets = PRESETS.map((name): [MessageKey, Period] => [PERIOD_NAMES[name], named[name]]);
  presets.push(['history.allTime', ALL_TIME]);
  if (!presets.some(([, period]) => samePeriod(period, value))) presets.push(['reports.chosenDates', value]);

  return (
    <>
      <Line wrap gap="md">
        <Stack style={styles.half}>
          <SelectField
            label={t('history.dates')}
            options={presets.map(([key], index) => ({ value: index, label: t(key) }))}
            value={presets.findIndex(([, period]) => samePeriod(period, value))}
            onChange={(index) => onChange(presets[index]![1])}
          />
        </Stack>
        {children && <Stack style={styles.half}>{children}</Stack>}
      </Line>
      <PeriodFields
        openEnded
        labels={{ from: t('history.firstDay'), to: t('history.lastDay') }}
        value={value}
        onChange={onChange}
      />
    </>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: 150 } });
