import { StyleSheet } from 'react-native';
import { CalendarField } from '../../components/DateField';
import { Line, Stack } from '../../components/Layout';
import { Segments } from '../../components/Segments';
import { Stepper } from '../../components/Stepper';
import { useLocale } from '../../i18n';
import { ALL_TIME, monthOf, monthPeriod, shiftMonth, type Day, type Period } from '../../lib/days';
import { useToday } from '../../stores/today';

export interface PeriodChoice {
  by: 'all' | 'month' | 'dates';
  period: Period;
}

interface Props {
  choice: PeriodChoice;
  onChange: (choice: PeriodChoice) => void;
}

export function PeriodFilter({ choice: { by, period }, onChange }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const month = monthOf(by === 'all' ? today : period.to);
  const setDates = (from: Day, to: Day) => onChange({ by, period: { from, to } });

  return (
    <>
      <Segments<PeriodChoice['by']>
        label={t('ledger.period')}
        options={[
          { value: 'all', label: t('ledger.all') },
          { value: 'month', label: t('ledger.month') },
          { value: 'dates', label: t('ledger.dates') },
        ]}
        value={by}
        onChange={(next) =>
          next !== by && onChange({ by: next, period: next === 'all' ? ALL_TIME : monthPeriod(month) })
        }
      />
      {by === 'month' && (
        <Stepper
          title={locale.month(month)}
          previousLabel={t('common.previousMonth')}
          nextLabel={t('common.nextMonth')}
          onStep={(step) => onChange({ by, period: monthPeriod(shiftMonth(month, step)) })}
        />
      )}
      {by === 'dates' && (
        // An end that is moved past the other takes it along, so that the period is never backwards.
        <Line wrap>
          <Stack style={styles.end}>
            <CalendarField
              label={t('ledger.from')}
              value={period.from}
              onChange={(from) => setDates(from, from > period.to ? from : period.to)}
            />
          </Stack>
          <Stack style={styles.end}>
            <CalendarField
              label={t('ledger.to')}
              value={period.to}
              onChange={(to) => setDates(to < period.from ? to : period.from, to)}
            />
          </Stack>
        </Line>
      )}
    </>
  );
}

const styles = StyleSheet.create({ end: { flexGrow: 1, minWidth: 140 } });
