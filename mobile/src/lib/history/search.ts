import { MAX_AMOUNT } from '@ledger/shared/limits';
import { fold } from '#/lib/text/fold';
import type { AmountRange, Reading, SearchTerm, SearchWord } from './filter';
import { findMonth, readDates, type DateWords } from './searchDates';

/** What the search needs to know of the language and the book. */
export interface Vocabulary extends DateWords {
  /** Hundredths, or null when the text is not one number. */
  readNumber: (text: string) => number | null;
  /** Whether a word, as typed, is a currency's sign or code. */
  isCurrency: (word: string) => boolean;
  /** Names are folded. */
  categories: { id: string; name: string }[];
}

export interface TypedTerm extends SearchTerm {
  readings: Reading[];
  typed: string;
  /** The search as it would be without this term. */
  without: string;
}

/** As in "12 de marzo de 2026". */
const LONGEST_PHRASE = 5;

const exactly = (amount: number): AmountRange => ({ min: amount, max: amount });

function readComparison(text: string, { readNumber }: Vocabulary): AmountRange | null {
  const [, sign, figures = ''] = /^([<>]=?|[≤≥=]) ?(\S+)$/.exec(text) ?? [];
  const amount = sign ? readNumber(figures) : null;
  if (!sign || amount === null) return null;
  if (sign === '=') return exactly(amount);
  const gap = sign === '<' || sign === '>' ? 1 : 0;
  return /[>≥]/.test(sign) ? { min: amount + gap, max: MAX_AMOUNT } : { min: 0, max: amount - gap };
}

function readRange(text: string, { readNumber }: Vocabulary): AmountRange | null {
  const [, low, high] = /^([^\s–-]+) ?[–-] ?([^\s–-]+)$/.exec(text) ?? [];
  const [min, max] = low && high ? [readNumber(low), readNumber(high)] : [null, null];
  return min !== null && max !== null && min <= max ? { min, max } : null;
}

/** A list shows expenses with a minus, so a sign is allowed. A whole number also finds its cents: 30 finds 30.50. */
function readFigure(text: string, { readNumber }: Vocabulary): AmountRange | null {
  const amount = readNumber(text.replace(/^[-−+]|[.,٫]$/g, ''));
  if (amount === null) return null;
  return amount % 100 > 0 || /[.,٫]\d\d?\D*$/.test(text)
    ? exactly(amount)
    : { min: amount, max: amount + 99 };
}

function readingsOf(text: string, vocabulary: Vocabulary): Reading[] {
  const dates = readDates(text, vocabulary);
  if (dates) {
    // "25 march" could also be an amount of 25, in March.
    const { month, numbers: [number, ...others] = [] } = findMonth(text, vocabulary) ?? {};
    const amount = number && others.length === 0 ? vocabulary.readNumber(number) : null;
    return month && amount ? [{ dates }, { dates: { month }, amount: exactly(amount) }] : [{ dates }];
  }
  return amountsOf(text, vocabulary);
}

function amountsOf(text: string, vocabulary: Vocabulary): Reading[] {
  const isOneFigure = /^\S+$|^\d{1,3}( \d{3})+([.,]\d\d?)?$/.test(text);
  const amount =
    readComparison(text, vocabulary) ??
    readRange(text, vocabulary) ??
    (isOneFigure ? readFigure(text, vocabulary) : null);
  return amount ? [{ amount }] : [];
}

/** An amount with its currency as a word of its own, as lists print it: "4,35 €", "USD 20". */
function pricesOf(typedWords: string[], vocabulary: Vocabulary): Reading[] {
  const [first = '', last = ''] = [typedWords[0], typedWords.at(-1)];
  const priced = (figures: string[], sign: string) => {
    const readings = amountsOf(fold(figures.join(' ')), vocabulary);
    return readings.length > 0 && vocabulary.isCurrency(sign) ? readings : undefined;
  };
  return priced(typedWords.slice(0, -1), last) ?? priced(typedWords.slice(1), first) ?? [];
}

function readWord(text: string, vocabulary: Vocabulary): SearchWord {
  const categoryIds = vocabulary.categories.filter(({ name }) => name.includes(text)).map(({ id }) => id);
  return { text, categoryIds, amount: readFigure(text, vocabulary) ?? undefined };
}

/** Parts what was typed into terms: each is the longest run of words that names dates or amounts, or one word. */
export function readSearch(typed: string, vocabulary: Vocabulary): TypedTerm[] {
  const typedWords = typed.split(/\s+/).filter((word) => fold(word).trim());
  const words = typedWords.map((word) => fold(word).trim());
  const terms: TypedTerm[] = [];

  for (let start = 0, end = 0; start < words.length; start = end) {
    let readings: Reading[] = [];
    for (end = Math.min(start + LONGEST_PHRASE, words.length); ; end--) {
      readings = readingsOf(words.slice(start, end).join(' '), vocabulary);
      if (readings.length === 0) readings = pricesOf(typedWords.slice(start, end), vocabulary);
      if (readings.length > 0 || end === start + 1) break;
    }
    terms.push({
      words: words.slice(start, end).map((word) => readWord(word, vocabulary)),
      readings,
      typed: typedWords.slice(start, end).join(' '),
      without: [...typedWords.slice(0, start), ...typedWords.slice(end)].join(' '),
    });
  }
  return terms;
}
