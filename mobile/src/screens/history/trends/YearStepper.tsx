import { useLocale } from '#/i18n';
import { isolate } from '#/i18n/bidi';
import { Stepper } from '#/kit/controls/Stepper';
import { isTextLarge } from '#/kit/text/largeText';
import { yearPeriodFrom } from '#/lib/history/trends/periods';
import {
  ALL_TIME,
  isWithin,
  monthNumberOf,
  shiftMonth,
  shiftMonthByYears,
  yearOfMonth,
  type Month,
} from '#/lib/time/days';

interface Props {
  first: Month;
  /** By how many years to move. */
  onMove: (years: number) => void;
}

/** A year of months between two arrows. */
export function YearStepper({ first, onMove }: Props) {
  const { t, digits, monthNames } = useLocale();
  const last = shiftMonth(shiftMonthByYears(first, 1), -1);
  // Enlarged, a month and its year outgrow one line, which would then break inside the year.
  const gap = isTextLarge() ? ' ' : '\u00a0';
  const nameOf = (month: Month) =>
    isolate(`${monthNames.short[monthNumberOf(month) - 1]}${gap}${digits(yearOfMonth(month))}`);

  function step(years: number) {
    const { from, to } = yearPeriodFrom(shiftMonthByYears(first, years));
    if (isWithin(from, ALL_TIME) && isWithin(to, ALL_TIME)) onMove(years);
  }
  return (
    <Stepper
      title={
        yearOfMonth(first) === yearOfMonth(last)
          ? digits(yearOfMonth(first))
          : `${nameOf(first)}\u00a0– ${nameOf(last)}`
      }
      previousLabel={t('common.previousYear')}
      nextLabel={t('common.nextYear')}
      onStep={step}
    />
  );
}
