import { fold } from '#/lib/text/fold';
import { UNSPACED_LETTER } from '#/lib/text/unspaced';
import type { Period } from '#/lib/time/days';
import type { Reckoning } from './dateFigures';

/** What a word, or a few words, of a date stand for. A small word, as "on" or the "th" of "12th", for nothing. */
export interface Meaning {
  month?: number;
  weekday?: number;
  period?: Period;
  /** An abbreviation, which alone is more likely the start of a name. */
  short?: boolean;
}

export interface DateWords extends Reckoning {
  /** In a book of another calendar, for what its own words cannot read. */
  gregorian?: DateWords;
  /** By `dateKey`. */
  meanings: Map<string, Meaning>;
  /** What the language joins to a name: the ে of মার্চে. */
  endings: string[];
  /** And before it: the ב of במרץ. */
  beginnings: string[];
  /** Parts the two ends of a range, of days or of amounts. */
  until: RegExp;
  timeOfDay: RegExp;
}

/** Where no spaces part the words, each letter is a piece, and the longest known run of them is a word. */
const PIECE = new RegExp(String.raw`\d+|${UNSPACED_LETTER}|(?:(?!${UNSPACED_LETTER})[\p{L}\p{M}])+`, 'gu');

/** Without the differences that spelling allows: सितम्बर is सितंबर, 03月 is 3月, and 26年 is 2026年. */
const piecesOf = (folded: string): string[] =>
  folded
    .replace(/[ङञणनम]्(?=[क-भ])/g, 'ं')
    .replace(/\b0(?=\d ?[月월])/, '')
    .replace(/\b\d\d ?[年년]/, '20$&')
    .match(PIECE) ?? [];

export const dateKey = (text: string): string => piecesOf(fold(text)).join(' ');

/** In pieces, as in วันพฤหัสบดีที่แล้ว. */
const LONGEST_NAME = 16;

function meaningOf(key: string, { meanings, endings, beginnings }: DateWords): Meaning | undefined {
  const beginning = beginnings.find(
    (start) => key.startsWith(start) && meanings.has(key.slice(start.length)),
  );
  const stems = endings
    .filter((ending) => key.endsWith(ending))
    .map((ending) => key.slice(0, -ending.length));
  // A stem must be a whole name, or "marta" would be March.
  return (
    meanings.get(key) ??
    meanings.get(key.slice(beginning?.length)) ??
    stems.map((stem) => meanings.get(stem)).find((stem) => stem && !stem.short)
  );
}

export interface DateParts extends Meaning {
  numbers: string[];
  /** How many of the numbers stand before the month's name. */
  leading: number;
}

/** Null when some word of the folded text is no part of a date, or two words name a month. */
export function dateParts(text: string, words: DateWords): DateParts | null {
  const pieces = piecesOf(text);
  const parts: DateParts = { numbers: [], leading: 0 };
  for (let start = 0, end = 0; start < pieces.length; start = end) {
    let meaning: Meaning | undefined;
    for (end = Math.min(start + LONGEST_NAME, pieces.length); ; end--) {
      meaning = meaningOf(pieces.slice(start, end).join(' '), words);
      if (meaning || end === start + 1) break;
    }
    const piece = pieces[start] ?? '';
    if (meaning) {
      if (Object.keys(meaning).some((part) => part !== 'short' && part in parts)) return null;
      if (meaning.month) parts.leading = parts.numbers.length;
      Object.assign(parts, meaning);
    } else if (/^\d/.test(piece)) parts.numbers.push(piece);
    else return null;
  }
  return parts;
}
