const LEFT_TO_RIGHT = '\u2066';
const FROM_FIRST_LETTER = '\u2068';
const END = '\u2069';
const TURNS_TEXT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u200f\u202a-\u202e\u2066-\u2069]/;

/** Whether text could reorder its neighbours in a left-to-right line. */
export const turnsText = (text: string): boolean => TURNS_TEXT.test(text);

/** Text that takes its direction from its first letter, and neither moves its neighbours nor is moved by them. */
export const isolate = (text: string): string => FROM_FIRST_LETTER + text + END;

/** Strictly left to right. An isolate alone would still swap groups of Arabic digits around a space or dash. */
export const leftToRight = (text: string): string => `${LEFT_TO_RIGHT}\u202d${text}\u202c${END}`;

/** A chat app directs each line by its first letter outside an isolate, and "name: value" has none. */
export const chatLines = (lines: string[], direction: 'ltr' | 'rtl'): string =>
  lines
    .map((line) => (direction === 'rtl' && line.startsWith(FROM_FIRST_LETTER) ? `\u200f${line}` : line))
    .join('\n');
