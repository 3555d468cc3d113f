import type { AmountRange, Reading, SearchWord } from '#/lib/history/filter';
import type { Kind } from '#/lib/history/kinds';
import type { PhoneSearch } from '#/lib/shop/phone';
import { toLatinDigits } from '#/lib/text/digits';
import { fold } from '#/lib/text/fold';
import { unspacedCuts } from '#/lib/text/unspaced';
import { readAmounts, type AmountWords } from './amounts';
import { readDates } from './dates';
import type { DateWords } from './dateWords';

/** What the search needs to know of the language and the book. Names are folded. */
export interface Vocabulary extends DateWords, AmountWords {
  categories: { id: string; name: string }[];
  wallets: { id: string; name: string }[];
  kinds: { id: Kind; name: string }[];
  promised?: string;
  readPhone: (text: string) => PhoneSearch | null;
}

export interface Term {
  /** The likeliest first. One of them is always its plain words. */
  readings: Reading[];
  typed: string;
  /** The search as it would be without this term. */
  without: string;
}

/** As in "del 12 de mar de 2026 a el 14 de mar de 2026". */
const LONGEST_PHRASE = 13;
/** Fewer digits would be found in most numbers. With spaces between them, they may be several amounts. */
const PHONE = /^\d{4,}$|^[+(0](?:[()./ +-]*\d){4,}$|^(?:[()./ -]*\d){9,}$/;

/** An amount with its currency before or after it: "4,35 €", "USD 20", "500 টাকা", "250.000đ", "5만원". */
function readPrice(typed: string, vocabulary: Vocabulary): AmountRange | undefined {
  const text = toLatinDigits(typed);
  if (!/\d/.test(text)) return undefined;
  const cuts = [...text.matchAll(/ |\d(?=\D)|\D(?=\d)/g)].map(({ index }) => index + 1);
  const priced = (figures: string, sign: string) =>
    vocabulary.isCurrency(sign.trim()) ? readAmounts(fold(figures).trim(), vocabulary) : undefined;
  return [...cuts, ...unspacedCuts(text)]
    .map((cut) => [text.slice(0, cut), text.slice(cut)] as const)
    .map(([start, end]) => priced(start, end) ?? priced(end, start))
    .find(Boolean);
}

const named = <Id>(things: { id: Id; name: string }[], text: string): Id[] =>
  things.filter(({ name }) => name.includes(text)).map(({ id }) => id);

const readWord = (text: string, { categories, wallets, kinds, promised }: Vocabulary): SearchWord => ({
  text,
  categoryIds: named(categories, text),
  walletIds: named(wallets, text),
  kinds: named(kinds, text),
  promised: promised?.includes(text),
});

function readingsOf(typed: string, words: string[], vocabulary: Vocabulary): Reading[] {
  const text = words.join(' ');
  const dates = readDates(text, vocabulary);
  const amount = readAmounts(text, vocabulary) ?? readPrice(typed, vocabulary);
  const phone = PHONE.test(text) && vocabulary.readPhone(text);
  const dated = (doubtful: boolean) =>
    dates
      .filter((reading) => Boolean(reading.doubtful) === doubtful)
      .map(({ dates, amount }) => ({ dates, amount }));
  const [asAmount, asPhone] = [amount ? [{ amount }] : [], phone ? [{ phone }] : []];
  const asWords = { words: words.map((word) => readWord(word, vocabulary)) };
  // Nobody types an amount with a zero in front.
  const figures = /^0\d/.test(text) ? [...asPhone, asWords, ...asAmount] : [...asAmount, ...asPhone, asWords];
  return [...dated(false), ...figures, ...dated(true)];
}

/** A sentence is not looked through for a date. */
const LONGEST_PARTED = 40;

/** Parts "3月12日牛奶" and "ข้าว500บาท" after the longest date or amount that they start with, or before one they end with. */
function parted(typed: string, vocabulary: Vocabulary): string[] {
  const cuts = typed.length > LONGEST_PARTED ? [] : unspacedCuts(typed.trimEnd());
  const isFigure = (part: string) => {
    const text = fold(part).trim();
    return text !== '' && !readingsOf(part.trim(), [text], vocabulary)[0]?.words;
  };
  if (cuts.length === 0 || isFigure(typed)) return [typed];
  const cut =
    cuts.findLast((at) => isFigure(typed.slice(0, at))) ?? cuts.find((at) => isFigure(typed.slice(at)));
  if (!cut) return [typed];
  return [typed.slice(0, cut), typed.slice(cut)].flatMap((part) => parted(part, vocabulary));
}

/** Parts what was typed into terms: each is the longest run of words that names dates or amounts, or one word. */
export function readSearch(typed: string, vocabulary: Vocabulary): Term[] {
  // Each keeps the space that followed it, if one did.
  const typedWords = typed
    .split(/\s+/)
    .flatMap((word) => parted(`${word} `, vocabulary))
    .filter((word) => fold(word).trim());
  const words = typedWords.map((word) => fold(word).trim());
  const typedFrom = (start: number, end?: number) => typedWords.slice(start, end).join('').trim();
  const terms: Term[] = [];

  for (let start = 0, end = 0; start < words.length; start = end) {
    let readings: Reading[];
    for (end = Math.min(start + LONGEST_PHRASE, words.length); ; end--) {
      readings = readingsOf(typedFrom(start, end), words.slice(start, end), vocabulary);
      if (readings.length > 1 || end === start + 1) break;
    }
    terms.push({
      readings,
      typed: typedFrom(start, end),
      without: `${typedFrom(0, start)} ${typedFrom(end)}`.trim(),
    });
  }
  return terms;
}
