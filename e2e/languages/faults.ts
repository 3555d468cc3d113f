import type { Locale } from '#/i18n/locale';
import type { Messages } from '#/i18n/translate';
import type { Shown } from './measure';

const INVISIBLE = /\p{Cf}/gu;
/** Digits that belong to a name and keep their script: R-25, UTF-8, ledger-2027.csv, an e-mail address. */
const NAME_WITH_DIGITS = /\S+@\S+|[A-Za-z][-_.]?\d[\w.-]*/g;

/** What is wrong with the room that a text has. Enlarged, it may break words or outgrow a field, never a number. */
export function layoutFaults(
  { text, hint, overflows, cut = [], broken = [] }: Shown,
  enlarged: boolean,
): string[] {
  const split = enlarged ? broken.filter((word) => /\p{N}/u.test(word)) : broken;
  return [
    overflows && `"${text}" overflows`,
    cut.length > 0 && !(hint && enlarged) && `"${text}" is cut off at "${cut[0]}"`,
    split.length > 0 && `"${text}" breaks inside "${split[0]}"`,
  ].filter((fault) => typeof fault === 'string');
}

/** What is wrong with a text's wording in this locale. */
export function wordingFaults(shown: Shown, locale: Locale, english: Messages): string[] {
  const text = shown.text.replace(INVISIBLE, '');
  const ownDigits = locale.digits('0123456789');
  // The digits setting shows one sample of each choice.
  const digits = text === '123' ? [] : [...text.replace(NAME_WITH_DIGITS, '').matchAll(/\p{Nd}/gu)];
  return [
    text.match(/[a-z]+\.[a-z.]*[a-z]/gi)?.some((word) => word in english) && `"${text}" holds a raw key`,
    /\{\w+\}|\bundefined\b|\bNaN\b|\[object /.test(text) && `"${text}" holds an unfilled value`,
    digits.some(([digit]) => !ownDigits.includes(digit)) && `"${text}" is not in the digits ${ownDigits}`,
  ].filter((fault) => typeof fault === 'string');
}

/** The texts that are English sentences of the app's. A single word could be the user's own. */
export function englishAmong(texts: Shown[], english: Messages): string[] {
  const patterns = Object.values(english)
    .flatMap((message) => (typeof message === 'string' ? message : Object.values(message)))
    .filter((message) => message.includes(' ') && /[a-z]{5}/i.test(message.replace(/\{\w+\}/g, '')))
    .map((message) => message.replace(/[$()*+.?[\\\]^|]/g, '\\$&').replace(/\{\w+\}/g, '.+'));
  const sentence = new RegExp(`^(${patterns.join('|')})$`);
  const lines = texts.flatMap(({ text }) => text.replace(INVISIBLE, '').split('\n'));
  return lines.filter((line) => sentence.test(line));
}
