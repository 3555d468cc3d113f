import { useLocale } from '#/i18n';
import { isolate } from '#/i18n/bidi';
import { Stepper } from '#/kit/controls/Stepper';
import { isTextLarge } from '#/kit/text/largeText';
import { MONTHS_IN_YEAR, twelveMonthsPeriod } from '#/lib/history/trends/periods';
import { ALL_TIME, isWithin, monthNumberOf, shiftMonth, yearOf, type Month } from '#/lib/time/days';

interface Props {
  first: Month;
  /** By how many months to move. */
  onMove: (months: number) => void;
}

/** Twelve months between two arrows. */
export function YearStepper({ first, onMove }: Props) {
  const { t, digits, monthNames } = useLocale();
  const last = shiftMonth(first, MONTHS_IN_YEAR - 1);
  // Enlarged, a month and its year outgrow one line, which would then break inside the year.
  const gap = isTextLarge() ? ' ' : '\u00a0';
  const nameOf = (month: Month) =>
    isolate(`${monthNames.short[monthNumberOf(month) - 1]}${gap}${digits(yearOf(month))}`);

  function step(years: number) {
    const { from, to } = twelveMonthsPeriod(shiftMonth(first, years * MONTHS_IN_YEAR));
    if (isWithin(from, ALL_TIME) && isWithin(to, ALL_TIME)) onMove(years * MONTHS_IN_YEAR);
  }
  return (
    <Stepper
      title={
        yearOf(first) === yearOf(last) ? digits(yearOf(first)) : `${nameOf(first)}\u00a0– ${nameOf(last)}`
      }
      previousLabel={t('common.previousYear')}
      nextLabel={t('common.nextYear')}
      onStep={step}
    />
  );
}
