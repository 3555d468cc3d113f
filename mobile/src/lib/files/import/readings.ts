/** A column that can be read in more than one way, with a cell that shows the difference. */
export interface Doubt<Way> {
  ways: Way[];
  text: string;
}

/**
 * The one way in which a whole column is written. `read` gives null for a cell that cannot be written in
 * that way. A column that fits several ways with different results, or that mixes them, is in doubt.
 */
export function decideColumn<Way extends string>(
  texts: Iterable<string>,
  ways: readonly [Way, ...Way[]],
  read: (text: string, way: Way) => string | number | null,
): Way | Doubt<Way> {
  const telling = [...texts]
    .map((text) => ({ text, readings: new Map(ways.map((way) => [way, read(text, way)])) }))
    .filter(({ readings }) => new Set(readings.values()).size > 1);
  const fits = (way: Way) => (cell: (typeof telling)[number]) => cell.readings.get(way) !== null;

  const fitAll = ways.filter((way) => telling.every(fits(way)));
  const open = fitAll.length > 0 ? fitAll : ways.filter((way) => telling.some(fits(way)));
  const differing = telling.filter(({ readings }) => new Set(open.map((way) => readings.get(way))).size > 1);
  const example = differing.find((cell) => open.every((way) => fits(way)(cell))) ?? differing[0];
  return example ? { ways: open, text: example.text } : (open[0] ?? ways[0]);
}

/** Columns repeat themselves, so each different text is read once. */
export function remembered<Result>(read: (text: string) => Result): (text: string) => Result {
  const results = new Map<string, Result>();
  return (text) => {
    if (!results.has(text)) results.set(text, read(text));
    return results.get(text) as Result;
  };
}
