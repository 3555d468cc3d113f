import FROM_CLDR from '#/i18n/cldr/spoken.json';
import EVERYDAY from './searchWords.json';

/** How a language says dates and amounts. In each text `|` parts the spellings, and `#` is a number. */
export interface Spoken {
  /** Left out of a date: "on", "de", the "th" of "12th". */
  small?: string;
  endings?: string;
  until?: string;
  above?: string;
  below?: string;
  halvesOfDay?: string;
  currencies?: string;
  /** By the month's number, or the weekday's from 0 for Sunday. */
  months?: Record<string, string>;
  weekdays?: Record<string, string>;
  lastWeekdays?: Record<string, string>;
  periods?: Record<string, string>;
  multiples?: Record<string, number>;
  /** From which size each short form is used: `{ 1000: '#K' }`. */
  compact?: Record<string, string>;
}

const SOURCES: Record<string, Spoken>[] = [FROM_CLDR, EVERYDAY];

/** English, and then the language's own. CLDR alone serves a language that has no everyday words yet. */
export const spokenIn = (language: string): Spoken[] =>
  [...new Set(['en', language])].flatMap((code) => SOURCES.flatMap((source) => source[code] ?? []));

export const spellings = (text = ''): string[] => text.split('|').filter(Boolean);

type Listed = 'small' | 'endings' | 'until' | 'above' | 'below' | 'halvesOfDay' | 'currencies';

export const listOf = (spoken: Spoken[], name: Listed): string[] =>
  spoken.flatMap((words) => spellings(words[name]));
