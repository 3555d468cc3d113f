import { ALL_TIME, isWithin, type Day, type Period } from '../days';
import type { BookName, HistoryFilter, SearchTerm } from './filter';
import { periodAround, samePeriod, type Unit } from './periods';

/** What the chips choose. */
export type Picks = Pick<HistoryFilter, 'side' | 'groupIds' | 'currency' | 'amount' | 'projectId'>;

/** All that the user has chosen on the History screen. */
export interface HistoryView {
  book: BookName;
  unit: Unit;
  /** The day that is browsed, or a day in the month that is. */
  day: Day;
  /** A chosen period, which takes the place of browsing. */
  range: Period | null;
  search: string;
  picks: Picks;
  /** What stands beneath the totals: the rows, a calendar and the rows, or bars by category or customer. */
  layout: 'rows' | 'calendar' | 'groups';
}

export const firstView = (book: BookName, today: Day): HistoryView => ({
  book,
  unit: 'month',
  day: today,
  range: null,
  search: '',
  picks: {},
  layout: 'rows',
});

/** Whether the arrows decide the period. A search leaves them, and covers all time unless a period is chosen. */
export const isBrowsing = ({ range, search }: HistoryView): boolean => !range && !search.trim();

export const periodOf = (view: HistoryView): Period =>
  isBrowsing(view) ? periodAround(view.day, view.unit) : (view.range ?? ALL_TIME);

export function filterOf(view: HistoryView, terms: SearchTerm[]): HistoryFilter {
  const period = periodOf(view);
  return { ...view.picks, terms, period: samePeriod(period, ALL_TIME) ? undefined : period };
}

/** Categories, customers and projects belong to one book, and so do its two sides. */
export function inBook(view: HistoryView, book: BookName): HistoryView {
  if (book === view.book) return view;
  return { ...view, book, picks: { currency: view.picks.currency, amount: view.picks.amount } };
}

/** A month opens at today when today is in it. */
export function inUnit(view: HistoryView, unit: Unit, today: Day): HistoryView {
  const opensToday = view.unit === 'month' && isWithin(today, periodAround(view.day, 'month'));
  return { ...view, unit, day: opensToday ? today : view.day };
}

export const activePicks = (picks: Picks): (keyof Picks)[] =>
  (['amount', 'groupIds', 'projectId', 'side', 'currency'] as const).filter((name) =>
    name === 'groupIds' ? picks.groupIds?.length : picks[name],
  );

export const withoutFilters = (view: HistoryView): HistoryView => ({ ...view, picks: {}, range: null });
