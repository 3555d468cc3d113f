import { toLatinDigits } from './digits';

// Only marks that leave the word the same, as the dot of सब्ज़ी does. Vowel signs stay: চাল is rice and চুল is hair.
const IGNORED =
  // eslint-disable-next-line no-misleading-character-class -- combining marks are matched one by one
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u0640\u093c\u0a3c\u0b3c\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufe00-\ufe0f]/g;

/** Each letter of the first text is read as the one at its place in the second. */
const ALIKE: [string, string][] = [
  ['ıøłđəɓɗƙƴς', 'ioldebdkyσ'],
  // Kazakh and Ukrainian, as typed on a Russian keyboard.
  ['әғқңөұүһґ', 'агкноуухг'],
  ['`ʻʼ‘’\u05f3\u05f4\u05be〜', `''''''"-~`],
  // Hebrew's final letters.
  ['\u05da\u05dd\u05df\u05e3\u05e5', '\u05db\u05de\u05e0\u05e4\u05e6'],
  // Alef, yeh, kaf, gaf and heh, as Arabic, Persian, Pashto and Urdu keyboards give them.
  ['\u0671\u0649\u06cc\u06cd\u06d0\u06d2\u06a9\u06ab', '\u0627\u064a\u064a\u064a\u064a\u064a\u0643\u06af'],
  ['\u0629\u06be\u06c1\u06c3\u06d5', '\u0647\u0647\u0647\u0647\u0647'],
  // Spelt either way: गेहूँ and गेहूं, বাড়ী and বাড়ি, ৰাম and রাম.
  ['\u0901\u09c0\u09c2\u09f0', '\u0902\u09bf\u09c1\u09b0'],
  // Amharic letters that sound the same.
  ['ሐሑሒሓሔሕሖኀኁኂኃኄኅኆሃ', 'ሀሁሂሀሄህሆሀሁሂሀሄህሆሀ'],
  ['ሠሡሢሣሤሥሦዐዑዒዓዔዕዖኣፀፁፂፃፄፅፆ', 'ሰሱሲሳሴስሶአኡኢአኤእኦአጸጹጺጻጼጽጾ'],
];

const VARIANTS: Record<string, string> = {
  ...Object.fromEntries(ALIKE.flatMap(([from, to]) => [...from].map((letter, at) => [letter, to[at]]))),
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  // Two spellings with one look: Bengali ৎ, Malayalam's chillus, and a Khmer subscript.
  '\u09ce': '\u09a4\u09cd',
  '\u0d7a': '\u0d23\u0d4d',
  '\u0d7b': '\u0d28\u0d4d',
  '\u0d7c': '\u0d30\u0d4d',
  '\u0d7d': '\u0d32\u0d4d',
  '\u0d7e': '\u0d33\u0d4d',
  '\u17d2\u178a': '\u17d2\u178f',
};
const VARIANT = new RegExp(Object.keys(VARIANTS).join('|'), 'g');
const KATAKANA = /[\u30a1-\u30f6]/g;
const toHiragana = (kana: string) => String.fromCharCode(kana.charCodeAt(0) - 0x60);
/** In Uzbek oʻ and gʻ the apostrophe is an accent, and is often left out. */
const TURNED_COMMA = /([og])'+/g;
/** ASCII, but for its two apostrophes. */
const PLAIN = /^[ -&(-_a-~]*$/;

/**
 * Text as search compares it: without case, accents, letter variants, width or the script of its digits.
 * Folded text is stored, so a change here needs a migration that folds every row again.
 */
export function fold(text: string): string {
  if (PLAIN.test(text)) return text.toLowerCase();
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT, (letter) => VARIANTS[letter] ?? letter)
    .replace(KATAKANA, toHiragana)
    .replace(TURNED_COMMA, '$1');
  // Composing again keeps দে from matching inside দোকান, and か inside が.
  return toLatinDigits(letters).normalize('NFC');
}
