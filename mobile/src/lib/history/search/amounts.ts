import { MAX_AMOUNT } from '@ledger/shared/limits';
import type { AmountRange } from '#/lib/history/filter';
import { isUnspaced } from '#/lib/text/unspaced';

/** What stands before and after a number, folded: "over " and "", or "" and " lakh". */
export type Frame = readonly [before: string, after: string];

export interface AmountWords {
  /** Hundredths, or null when the text is not one number. */
  readNumber: (text: string) => number | null;
  /** Whether some words, as typed, are a currency's name, sign or code. */
  isCurrency: (words: string) => boolean;
  multiples: (readonly [Frame, times: number])[];
  bounds: Record<keyof typeof BOUNDS, Frame[]>;
  until: RegExp;
  /** "From" and "between", which may lead a range. */
  isSmall: (word: string) => boolean;
}

const exactly = (amount: number): AmountRange => ({ min: amount, max: amount });

/** A whole number also finds its cents: 30 finds 30.50. */
export const wholeUnit = (amount: number): AmountRange => ({ min: amount, max: amount + 99 });

const BOUNDS = {
  atLeast: (amount: number) => ({ min: amount, max: MAX_AMOUNT }),
  atMost: (amount: number) => ({ min: 0, max: amount }),
  above: (amount: number) => ({ min: amount + 1, max: MAX_AMOUNT }),
  below: (amount: number) => ({ min: 0, max: amount - 1 }),
  exactly,
};

const within = (text: string, [before, after]: Frame): string =>
  text.startsWith(before) && text.endsWith(after)
    ? text.slice(before.length, text.length - after.length).trim()
    : '';

/** "1万5000" or "3만 5천". Not "1万5", which is 15,000 in Chinese and 10,005 in Japanese. */
function readCompound(text: string, words: AmountWords): number | null {
  const [, figures, unit = '', rest = ''] = /^(\d+)(\p{L}+) ?(\d{3}.*|\d+\p{L}.*)$/u.exec(text) ?? [];
  const step = isUnspaced(unit) ? readSize(`1${unit}`, words) : null;
  const [large, small] = step ? [readSize(figures + unit, words), readSize(rest, words)] : [];
  return step && large && small && small < step && large + small <= MAX_AMOUNT ? large + small : null;
}

/** "1,250.50", "1 250", "5k" or "2 lakh". */
function readSize(text: string, words: AmountWords): number | null {
  const { readNumber, multiples } = words;
  if (!/\d/.test(text)) return null;
  const plain = /^\S+$|^\d{1,3}( \d{3})+([.,]\d\d?)?$/.test(text) ? readNumber(text) : null;
  if (plain !== null) return plain;
  for (const [frame, times] of multiples) {
    const figures = within(text.replace(/\.$/, ''), frame);
    const amount = /^[\d.,٫]+$/.test(figures) ? readNumber(figures) : null;
    if (amount !== null && amount * times <= MAX_AMOUNT) return amount * times;
  }
  return readCompound(text, words);
}

function readBound(text: string, words: AmountWords): AmountRange | undefined {
  for (const bound of Object.keys(BOUNDS) as (keyof typeof BOUNDS)[]) {
    for (const frame of words.bounds[bound]) {
      const amount = readSize(within(text, frame), words);
      if (amount !== null) return BOUNDS[bound](amount);
    }
  }
  return undefined;
}

function readRange(text: string, words: AmountWords): AmountRange | undefined {
  const bare = text.replace(/^\S+ | \S+$/g, (word) => (words.isSmall(word.trim()) ? '' : word));
  const ends = [bare.split(words.until), bare.split('-')].find(({ length }) => length === 2) ?? [];
  const [min = null, max = null] = ends.map((end) => readSize(end.trim(), words));
  return min !== null && max !== null && min <= max ? { min, max } : undefined;
}

/** A list shows expenses with a minus, so a sign is allowed. */
function readFigure(text: string, words: AmountWords): AmountRange | undefined {
  const amount = readSize(text.replace(/^[-−+]|[.,٫]$/g, ''), words);
  if (amount === null) return undefined;
  return amount % 100 > 0 || /[.,٫]\d\d?\D*$/.test(text) ? exactly(amount) : wholeUnit(amount);
}

/** The amounts that the whole of some folded text names. */
export const readAmounts = (text: string, words: AmountWords): AmountRange | undefined =>
  /\d/.test(text) ? (readBound(text, words) ?? readRange(text, words) ?? readFigure(text, words)) : undefined;
