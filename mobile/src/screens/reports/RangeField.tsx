import { CalendarField } from '../../components/DateField';
import { Line, Stack } from '../../components/Layout';
import { SelectField } from '../../components/SelectField';
import { useLocale, type MessageKey } from '../../i18n';
import { PERIOD_NAMES } from '../../i18n/searchVocabulary';
import { ALL_TIME, type Period } from '../../lib/days';
import { namedPeriods, samePeriod } from '../../lib/history/periods';
import { useToday } from '../../stores/today';

const PRESETS = ['today', 'thisWeek', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

interface Props {
  value: Period;
  onChange: (period: Period) => void;
}

/** A named period, or any two days. A day moved past the other takes it along, so a range is never backwards. */
export function RangeField({ value, onChange }: Props) {
  const { t, weekStart } = useLocale();
  const named = namedPeriods(useToday(), weekStart);
  const presets = PRESETS.map((name): [MessageKey, Period] => [PERIOD_NAMES[name], named[name]]);
  presets.push(['history.allTime', ALL_TIME]);
  if (!presets.some(([, period]) => samePeriod(period, value))) presets.push(['reports.chosenDates', value]);

  const { from, to } = value;
  return (
    <>
      <SelectField
        label={t('history.dates')}
        options={presets.map(([key], index) => ({ value: index, label: t(key) }))}
        value={presets.findIndex(([, period]) => samePeriod(period, value))}
        onChange={(index) => onChange(presets[index]![1])}
      />
      <Line wrap gap="md">
        <Stack style={half}>
          <CalendarField
            label={t('history.firstDay')}
            value={from === ALL_TIME.from ? null : from}
            onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
            onClear={() => onChange({ from: ALL_TIME.from, to })}
          />
        </Stack>
        <Stack style={half}>
          <CalendarField
            label={t('history.lastDay')}
            value={to === ALL_TIME.to ? null : to}
            onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
            onClear={() => onChange({ from, to: ALL_TIME.to })}
          />
        </Stack>
      </Line>
    </>
  );
}

const half = { flexGrow: 1, flexBasis: 150 };
