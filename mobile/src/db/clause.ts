/** A piece of SQL and its parameters. Drizzle's builder takes longer to join these than SQLite to run them. */
export class Clause {
  constructor(
    readonly text: string,
    readonly params: unknown[] = [],
  ) {}
}

/** SQL of the app's own. Never what a user typed. */
export const raw = (text: string): Clause => new Clause(text);

/** Every value that is not a clause becomes a parameter. */
export function clause(texts: TemplateStringsArray, ...values: (Clause | string | number)[]): Clause {
  const parts = values.map((value) => (value instanceof Clause ? value : new Clause('?', [value])));
  return new Clause(texts.map((text, index) => text + (parts[index]?.text ?? '')).join(''), paramsOf(parts));
}

const paramsOf = (parts: Clause[]) => ([] as unknown[]).concat(...parts.map(({ params }) => params));

/** What is not a clause is left out. */
export type Condition = Clause | false | '' | undefined;

function joined(conditions: Condition[], operator: string): Clause {
  const given = conditions.filter((condition) => condition instanceof Clause);
  return new Clause(`(${given.map(({ text }) => text).join(operator)})`, paramsOf(given));
}
export const allOf = (conditions: Condition[]): Clause => joined(conditions, ' AND ');
export const anyOf = (conditions: Condition[]): Clause => joined(conditions, ' OR ');

export const among = (values: (string | number)[]): Clause =>
  clause`(SELECT value FROM json_each(${JSON.stringify(values)}))`;
