/**
 * A letter with its marks, in a script whose words and figures need no space between them: Thai, Burmese, Khmer,
 * kana, Han and Hangul. The source of a regular expression with the `u` flag.
 */
export const UNSPACED_LETTER = String.raw`(?:(?=\p{L})[\u0e00-\u0e7f\u1000-\u109f\u1780-\u17ff\u3005-\u9fff\uac00-\ud7af]\p{M}*)`;

const ANY = new RegExp(UNSPACED_LETTER, 'u');
const EACH = new RegExp(UNSPACED_LETTER, 'gu');

export const isUnspaced = (text: string): boolean => ANY.test(text);

/** The places inside a text at which a word may end though no space follows, in order. */
export function unspacedCuts(text: string): number[] {
  const edges = [...text.matchAll(EACH)].flatMap(({ index, 0: letter }) => [index, index + letter.length]);
  return [...new Set(edges)].filter((cut) => cut > 0 && cut < text.length);
}
