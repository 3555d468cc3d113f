import { monthOf, monthPeriod, type Period } from '../days';

/** Whether the period runs from the first day of a month to the last day of one. */
export const isWholeMonths = ({ from, to }: Period): boolean =>
  from.endsWith('-01') && to === monthPeriod(monthOf(to)).to;
