import { useState } from 'react';
import type { KeyedTotals } from '#/lib/history/totals';
import { makeMonth, monthsInYear, yearOfMonth } from '#/lib/time/days';
import { useSettings } from '#/stores/settings';
import { CurrencyChips } from './trends/CurrencyChips';

/** One year of the monthly totals, as a picture draws it: in one currency, with chips that choose another. */
export function useYear(totals: KeyedTotals[], year: number) {
  const [wanted, setWanted] = useState(useSettings().defaultCurrency);
  const ofYear = totals.filter(({ key }) => yearOfMonth(key) === year);
  const currencies = [...new Set(ofYear.map(({ currency }) => currency))].sort();
  const currency = currencies.includes(wanted) ? wanted : (currencies[0] ?? wanted);
  const drawn = ofYear.filter((figures) => figures.currency === currency);
  return {
    currency,
    largest: Math.max(1, ...drawn.flatMap(({ plus, minus }) => [plus, minus])),
    months: Array.from({ length: monthsInYear() }, (_month, index) => {
      const month = makeMonth(year, index + 1);
      return { month, totals: drawn.find(({ key }) => key === month) };
    }),
    currencyChips: <CurrencyChips currencies={currencies} currency={currency} onChange={setWanted} />,
  };
}
