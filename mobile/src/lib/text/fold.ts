import { toLatinDigits } from './digits';

// Only marks that leave the word the same, as the dot of सब्ज़ी does. Vowel signs stay: চাল is rice and চুল is hair.
const IGNORED =
  // eslint-disable-next-line no-misleading-character-class -- combining marks are matched one by one
  /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed\u0640\u093c\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufe0f]/g;

const VARIANTS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  '\u0671': '\u0627',
  '\u0649': '\u064a',
  '\u06cc': '\u064a',
  '\u06d2': '\u064a',
  '\u06a9': '\u0643',
  '\u0629': '\u0647',
  '\u06be': '\u0647',
  '\u06c1': '\u0647',
  '\u06c3': '\u0647',
  '\u06d5': '\u0647',
  // Spelt either way: गेहूँ and गेहूं, বাড়ী and বাড়ি.
  '\u0901': '\u0902',
  '\u09c0': '\u09bf',
  '\u09c2': '\u09c1',
  '\u09ce': '\u09a4\u09cd',
};
const VARIANT = new RegExp(Object.keys(VARIANTS).join('|'), 'g');
const PLAIN_ASCII = /^[ -~]*$/;

/**
 * Text as search compares it: without case, accents, Arabic letter variants or the script of its digits.
 * Folded text is stored, so a change here needs a migration that folds every row again.
 */
export function fold(text: string): string {
  if (PLAIN_ASCII.test(text)) return text.toLowerCase();
  const letters = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED, '')
    .replace(VARIANT, (letter) => VARIANTS[letter] ?? letter);
  // Composing again keeps দে from matching inside দোকান.
  return toLatinDigits(letters).normalize('NFC');
}
