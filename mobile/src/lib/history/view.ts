import { ALL_TIME, isWithin, type Day, type Period } from '#/lib/time/days';
import { activePicks, IN_BOTH_BOOKS, type HistoryFilter, type Picks, type Scope } from './filter';
import { periodAround, samePeriod, stepFrom, type Unit } from './periods';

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
  /** For a typed term with several readings, the place of the one that she chose. */
  readings: Record<string, number>;
  picks: Picks;
  /** The picture whose bar or day was tapped, to which going back returns. */
  origin: HistoryView | null;
}

/** What another screen opens History at. */
export type HistoryStart = Partial<Pick<HistoryView, 'scope' | 'range' | 'picks'>>;

export const firstView = (
  { scope = 'personal', range = null, picks = {} }: HistoryStart,
  today: Day,
): HistoryView => ({
  scope,
  mode: 'month',
  day: today,
  range,
  search: '',
  readings: {},
  picks,
  origin: null,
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

/** All of the filter but the search. */
export function filterOf(view: HistoryView): HistoryFilter {
  const period = periodOf(view);
  return { ...view.picks, period: samePeriod(period, ALL_TIME) ? undefined : period };
}

export function inScope(view: HistoryView, scope: Scope): HistoryView {
  if (scope === view.scope) return view;
  const kept = activePicks(view.picks).filter((name) => IN_BOTH_BOOKS[name]);
  const picks = Object.fromEntries(kept.map((name) => [name, view.picks[name]]));
  return { ...view, scope, picks, readings: {}, origin: null };
}

/** The records behind a part of a picture. */
export const opened = (view: HistoryView, changes: Partial<HistoryView>): HistoryView => ({
  ...view,
  ...changes,
  origin: view,
});

/** A month opens at today when today is in it. */
export const inMode = (view: HistoryView, mode: Mode, today: Day): HistoryView => ({
  ...view,
  mode,
  origin: null,
  day: isWithin(today, browsedPeriod(view)) ? today : view.day,
});

export const withoutFilters = (view: HistoryView): HistoryView => ({
  ...view,
  picks: {},
  range: null,
  origin: null,
});
