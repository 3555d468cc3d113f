import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';
import { Stepper } from '#/kit/controls/Stepper';
import { PeriodFields } from '#/kit/forms/PeriodFields';
import { ALL_TIME, monthOf, monthPeriod, shiftMonth, type Period } from '#/lib/time/days';
import { useToday } from '#/platform/today';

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
        <PeriodFields
          labels={{ from: t('ledger.from'), to: t('ledger.to') }}
          value={period}
          onChange={(days) => onChange({ by, period: days })}
        />
      )}
    </>
  );
}
