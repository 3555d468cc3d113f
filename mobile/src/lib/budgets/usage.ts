interface Spending {
  amount: number;
  spent: number;
}

/** Decided on the exact amounts: `near` from 80% of the limit, `over` above all of it. */
export function budgetLevel({ amount, spent }: Spending): 'within' | 'near' | 'over' {
  if (spent > amount) return 'over';
  return spent * 5 >= amount * 4 ? 'near' : 'within';
}

/** Rounded so as to agree with the level: 79.99% is not yet 80%, and 100.01% is already 101%. Refunds stop at 0%. */
export function percentSpent({ amount, spent }: Spending): number {
  const percent = (Math.max(spent, 0) * 100) / amount;
  return spent > amount ? Math.max(Math.round(percent), 101) : Math.floor(percent);
}
