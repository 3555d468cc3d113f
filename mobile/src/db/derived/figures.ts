import type { Figures } from '#/lib/figures';

// The declared figures as SQL. `row` is the name under which a query knows the record.

function isEqual(column: string, value: unknown): string {
  return `${column} IS ${typeof value === 'string' ? `'${value}'` : value === null ? 'NULL' : Number(value)}`;
}

type Fields = Record<string, unknown>;

const canBothFit = (one: Fields, other: Fields) =>
  Object.keys(one).every((field) => !(field in other) || one[field] === other[field]);

/** A record's amount times the weight of the first case that it fits. */
function weighted<Row, Figure extends string>(
  { cases }: Figures<Row, Figure>,
  row: string,
  weightOf: (figure: Figure) => number,
): string {
  const all = cases.map(({ when, figure, sign }) => ({
    when: when as Fields,
    weight: sign * weightOf(figure),
  }));
  // A case that weighs nothing matters only where it keeps a record from a later one that does.
  const needed = all.filter(({ when }, index) =>
    all.slice(index).some((later) => later.weight && canBothFit(when, later.when)),
  );
  const arms = needed.map(({ when, weight }) => {
    // The last field is the rarest, so most records fail at the first test.
    const tests = Object.entries(when).map(([field, value]) => isEqual(`${row}.${field}`, value));
    return `WHEN ${tests.reverse().join(' AND ')} THEN ${weight} * ${row}.amount`;
  });
  return `CASE ${arms.join(' ')} ELSE 0 END`;
}

const forEach = <Figure extends string>(names: Figure[], valueOf: (name: Figure) => string) =>
  Object.fromEntries(names.map((name) => [name, valueOf(name)])) as Record<Figure, string>;

/** What a record adds to each figure. */
export const sharesOf = <Row, Figure extends string>(figures: Figures<Row, Figure>, row = 'row') =>
  forEach(figures.names, (name) => weighted(figures, row, (figure) => Number(figure === name)));

/** Each figure over the records of a group; 0 over none. */
export function sumsOf<Row, Figure extends string>(figures: Figures<Row, Figure>, row = 'row') {
  const shares = sharesOf(figures, row);
  return forEach(figures.names, (name) => `coalesce(sum(${shares[name]}), 0)`);
}

/** Each figure over some rows of a kept total; 0 over none. */
export const keptSumsOf = <Row, Figure extends string>({ names }: Figures<Row, Figure>) =>
  forEach(names, (name) => `coalesce(sum(${name}), 0)`);

/** What a record adds to the balance. */
export const effectOf = <Row, Figure extends string>(figures: Figures<Row, Figure>, row = 'row'): string =>
  weighted(figures, row, (figure) => figures.toBalance[figure]);

/** The balance of one row of a kept total. */
export const keptBalanceOf = <Row, Figure extends string>({
  names,
  toBalance,
}: Figures<Row, Figure>): string => `(${names.map((name) => `${toBalance[name]} * ${name}`).join(' + ')})`;
