import { ALL_TIME, isWithin, type Day, type Period } from '#/lib/time/days';
import type { Scope, HistoryFilter, SearchTerm } from './filter';
import { periodAround, samePeriod, stepFrom, type Unit } from './periods';

/** What the chips choose. */
export type Picks = Pick<HistoryFilter, 'side' | 'groupIds' | 'currency' | 'amount' | 'projectId'>;

/** A day's rows, or a month's: alone, beneath its calendar, or as bars by category or customer. */
export type Mode = 'day' | 'month' | 'calendar' | 'groups';

/** All that the user has chosen on the History screen. */
export interface HistoryView {
  scope: Scope;
  mode: Mode;
  /** The day that is browsed, or a day in the month that is. */
  day: Day;
  /** A chosen period, which takes the place of browsing. */
  range: Period | null;
  search: string;
  picks: Picks;
}

export const firstView = (scope: Scope, today: Day): HistoryView => ({
  scope,
  mode: 'month',
  day: today,
  range: null,
  search: '',
  picks: {},
});

/** Whether the arrows decide the period. A search leaves them, and covers all time unless a period is chosen. */
export const isBrowsing = ({ range, search }: HistoryView): boolean => !range && !search.trim();

const unitOf = ({ mode }: HistoryView): Unit => (mode === 'day' ? 'day' : 'month');

/** The day or month that the arrows are at. */
export const browsedPeriod = (view: HistoryView): Period => periodAround(view.day, unitOf(view));

export const stepped = (view: HistoryView, steps: number): HistoryView => ({
  ...view,
  day: stepFrom(view.day, unitOf(view), steps),
});

export const periodOf = (view: HistoryView): Period =>
  isBrowsing(view) ? browsedPeriod(view) : (view.range ?? ALL_TIME);

export function filterOf(view: HistoryView, terms: SearchTerm[]): HistoryFilter {
  const period = periodOf(view);
  return { ...view.picks, terms, period: samePeriod(period, ALL_TIME) ? undefined : period };
}

/** Categories, customers and projects belong to one book, and so do its two sides. */
export function inScope(view: HistoryView, scope: Scope): HistoryView {
  if (scope === view.scope) return view;
  return { ...view, scope, picks: { currency: view.picks.currency, amount: view.picks.amount } };
}

/** A month opens at today when today is in it. */
export const inMode = (view: HistoryView, mode: Mode, today: Day): HistoryView => ({
  ...view,
  mode,
  day: isWithin(today, browsedPeriod(view)) ? today : view.day,
});

export const activePicks = (picks: Picks): (keyof Picks)[] =>
  (['amount', 'groupIds', 'projectId', 'side', 'currency'] as const).filter((name) =>
    name === 'groupIds' ? picks.groupIds?.length : picks[name],
  );

export const withoutFilters = (view: HistoryView): HistoryView => ({ ...view, picks: {}, range: null });
