type Sign = 1 | -1;

/** A record that has the fields of `when` adds its amount to `figure`, or with a `sign` of −1 takes it away. */
export interface Case<Row, Figure> {
  when?: Partial<Row>;
  figure: Figure;
  sign?: Sign;
}

interface Declaration<Row, By extends keyof Row, Figure extends string> {
  /** What each figure does to the balance. */
  toBalance: Record<Figure, Sign>;
  by: By;
  /** For every value of the field `by`, so that a new kind cannot be forgotten. The first case that fits counts. */
  cases: Record<Row[By] & string, Case<Row, NoInfer<Figure>>[]>;
}

/** How records of one kind add up. Kept totals, filtered totals, reports and exports all derive from this. */
export interface Figures<Row, Figure extends string> {
  names: Figure[];
  toBalance: Record<Figure, Sign>;
  cases: Required<Case<Row, Figure>>[];
  /** The totals of no records. */
  none: Record<Figure, number>;
  /** The one figure that a record counts in, and what it adds to it. */
  shareOf: (row: Row & { amount: number }) => { figure: Figure; amount: number };
  /** What a record adds to the balance. */
  effectOf: (row: Row & { amount: number }) => number;
  balanceOf: (totals: Record<Figure, number>) => number;
}

export function declareFigures<Row, By extends keyof Row, Figure extends string>(
  declared: Declaration<Row, By, Figure>,
): Figures<Row, Figure> {
  const { toBalance, by } = declared;
  const names = Object.keys(toBalance) as Figure[];
  const cases = Object.entries<Case<Row, Figure>[]>(declared.cases).flatMap(([kind, ofKind]) =>
    ofKind.map(({ when, figure, sign = 1 }) => ({
      when: { [by]: kind, ...when } as Partial<Row>,
      figure,
      sign,
    })),
  );

  function shareOf(row: Row & { amount: number }) {
    const fits = ({ when }: (typeof cases)[number]) =>
      (Object.keys(when) as (keyof Row)[]).every((field) => row[field] === when[field]);
    const { figure, sign } = cases.find(fits)!;
    return { figure, amount: sign * row.amount };
  }

  return {
    names,
    toBalance,
    cases,
    none: Object.fromEntries(names.map((name) => [name, 0])) as Record<Figure, number>,
    shareOf,
    effectOf(row) {
      const { figure, amount } = shareOf(row);
      return toBalance[figure] * amount;
    },
    balanceOf: (totals) => names.reduce((sum, name) => sum + toBalance[name] * totals[name], 0),
  };
}
