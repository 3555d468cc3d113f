import { useState } from 'react';
import { useLocale } from '#/i18n';
import { PERIOD_NAMES } from '#/i18n/vocabulary/searchDates';
import { Button } from '#/kit/controls/Button';
import { Chip, Chips } from '#/kit/controls/Chip';
import { CalendarField } from '#/kit/forms/DateField';
import { Sheet } from '#/kit/overlays/Sheet';
import { namedPeriods, samePeriod } from '#/lib/history/periods';
import { browsedPeriod, periodOf, type HistoryView } from '#/lib/history/view';
import { ALL_TIME, type Period } from '#/lib/time/days';
import { useToday } from '#/platform/today';

const PRESETS = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth', 'thisYear', 'lastYear'] as const;

interface Props {
  view: HistoryView;
  onPick: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({ view, onPick, onClose }: Props) {
  const { t, weekStart } = useLocale();
  const named = namedPeriods(useToday(), weekStart);
  const current = periodOf(view);
  const [{ from, to }, setDays] = useState(samePeriod(current, ALL_TIME) ? browsedPeriod(view) : current);

  function pick(period: Period) {
    onClose();
    onPick(period);
  }
  const preset = (text: string, period: Period) => (
    <Chip key={text} text={text} selected={samePeriod(period, current)} onPress={() => pick(period)} />
  );

  return (
    <Sheet title={t('history.dates')} onClose={onClose}>
      <Chips>
        {PRESETS.map((name) => preset(t(PERIOD_NAMES[name]), named[name]))}
        {preset(t('history.allTime'), ALL_TIME)}
      </Chips>
      <CalendarField
        label={t('history.firstDay')}
        value={from}
        onChange={(day) => setDays({ from: day, to })}
      />
      <CalendarField
        label={t('history.lastDay')}
        value={to}
        onChange={(day) => setDays({ from, to: day })}
        error={to < from ? t('history.datesReversed') : undefined}
      />
      <Button label={t('history.apply')} disabled={to < from} onPress={() => pick({ from, to })} />
    </Sheet>
  );
}
