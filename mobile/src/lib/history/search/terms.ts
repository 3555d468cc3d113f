import type { AmountRange, Reading, SearchWord } from '#/lib/history/filter';
import type { Kind } from '#/lib/history/kinds';
import type { PhoneSearch } from '#/lib/shop/phone';
import { toLatinDigits } from '#/lib/text/digits';
import { fold } from '#/lib/text/fold';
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

/** An amount with its currency before or after it: "4,35 €", "USD 20", "500 টাকা", "250.000đ". */
function readPrice(typed: string, vocabulary: Vocabulary): AmountRange | undefined {
  const text = toLatinDigits(typed);
  if (!/\d/.test(text)) return undefined;
  const cuts = [...text.matchAll(/ |\d(?=\D)|\D(?=\d)/g)].map(({ index }) => index + 1);
  const priced = (figures: string, sign: string) =>
    vocabulary.isCurrency(sign.trim()) ? readAmounts(fold(figures).trim(), vocabulary) : undefined;
  return cuts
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

function readingsOf(typedWords: string[], words: string[], vocabulary: Vocabulary): Reading[] {
  const text = words.join(' ');
  const dates = readDates(text, vocabulary);
  const amount = readAmounts(text, vocabulary) ?? readPrice(typedWords.join(' '), vocabulary);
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

/** Parts what was typed into terms: each is the longest run of words that names dates or amounts, or one word. */
export function readSearch(typed: string, vocabulary: Vocabulary): Term[] {
  const typedWords = typed.split(/\s+/).filter((word) => fold(word).trim());
  const words = typedWords.map((word) => fold(word).trim());
  const terms: Term[] = [];

  for (let start = 0, end = 0; start < words.length; start = end) {
    let readings: Reading[];
    for (end = Math.min(start + LONGEST_PHRASE, words.length); ; end--) {
      readings = readingsOf(typedWords.slice(start, end), words.slice(start, end), vocabulary);
      if (readings.length > 1 || end === start + 1) break;
    }
    terms.push({
      readings,
      typed: typedWords.slice(start, end).join(' '),
      without: [...typedWords.slice(0, start), ...typedWords.slice(end)].join(' '),
    });
  }
  return terms;
}
