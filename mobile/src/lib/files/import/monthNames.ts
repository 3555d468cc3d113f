import { fold } from '#/lib/text/fold';

export interface MonthNames {
  /** From 1 to 12, by the name as `dateKey` writes it. */
  months: Map<string, number>;
  /** Words that a date may hold besides: "of", "year". */
  small: Set<string>;
}

/** Dots and commas are dropped, since "Mar." and "March 12, 2026" are typed with and without them. */
export const dateKey = (text: string): string =>
  fold(text).replace(/[.,،]/g, ' ').replace(/’/g, "'").replace(/\s+/g, ' ').trim();

const YEAR = /^\d{4}$/;
const DATE = /^(\d{1,2})(?:st|nd|rd|th|er|o|ই|শে|লা|রা|ঠা)?$/;
const LINKING_WORD = / (?:of|de|del)(?= )/g;
/** "Year", as Vietnamese writes it before the figures and Russian after them. */
const YEAR_WORD = / nam( \d{4})|(\d{4}) (?:г|года?)$/;

/** A month's name, and the numbers typed before and after it. */
export function findMonth(
  text: string,
  { months, small }: MonthNames,
): { month: number; numbers: string[] } | null {
  const padded = ` ${dateKey(text)
    .replace(/(\D)[-/](?=\d)|(\d)[-/](?=\D)/g, '$1$2 ')
    .replace(LINKING_WORD, '')
    .replace(YEAR_WORD, '$1$2')} `;
  for (const [name, month] of months) {
    if (!padded.includes(` ${name} `)) continue;
    const numbers = padded
      .replace(` ${name} `, ' ')
      .split(' ')
      .filter((word) => word && !small.has(word));
    if (numbers.every((number) => YEAR.test(number) || DATE.test(number))) return { month, numbers };
  }
  return null;
}
