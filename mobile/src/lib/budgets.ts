import { monthOf, monthPeriod, shiftDay, shiftMonth, type Period } from './days';

interface Spending {
  amount: number;
  spent: number;
}

/** Decided on the exact amounts: `near` from 80% of the limit, `over` above all of it. */
export function budgetLevel({ amount, spent }: Spending): 'within' | 'near' | 'over' {
  if (spent > amount) return 'over';
  return spent * 5 >= amount * 4 ? 'near' : 'within';
}

/** Rounded so as to agree with the level: 79.99% is not yet 80%, and 100.01% is already 101%. */
export function percentSpent({ amount, spent }: Spending): number {
  return (spent > amount ? Math.ceil : Math.floor)((spent * 100) / amount);
}

/** A period cut into its whole months, whose totals are kept, and the days before and after them. */
export function splitAtMonths(period: Period): Period[] {
  const from = `${shiftMonth(monthOf(shiftDay(period.from, -1)), 1)}-01`;
  const { to } = monthPeriod(shiftMonth(monthOf(shiftDay(period.to, 1)), -1));
  if (from > to) return [period];
  const parts = [
    { from: period.from, to: shiftDay(from, -1) },
    { from, to },
    { from: shiftDay(to, 1), to: period.to },
  ];
  return parts.filter((part) => part.from <= part.to);
}
