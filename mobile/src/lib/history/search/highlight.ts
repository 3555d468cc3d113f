import { fold } from '#/lib/text/fold';
import { UNSPACED_LETTER } from '#/lib/text/unspaced';

export interface TextRun {
  text: string;
  matched: boolean;
}

/** A letter with its marks, and the letters that a virama joins to it: parting these breaks their shape. */
const CLUSTER =
  /(?:[og]['`ʻʼ‘’]|[^])(?:[\u094d\u09cd\u0a4d\u0acd\u0b4d\u0c4d\u0ccd\u0d4d\u1039\u17d2]\p{L}|[\p{M}\u0e33\uff9e\uff9f]|\u200c|\u200d[^]?)*/giu;

/** Cuts text into the runs that hold one of the folded words, and the runs between them. */
export function highlight(text: string, words: readonly string[]): TextRun[] {
  const plain = fold(text);
  if (!words.some((word) => plain.includes(word))) return [{ text, matched: false }];

  const clusters = text.match(CLUSTER) ?? [];
  const folded = clusters.map(fold);
  const whole = folded.join('');
  const hits: boolean[] = new Array(whole.length).fill(false);
  for (const word of words) {
    for (let at = whole.indexOf(word); at >= 0; at = whole.indexOf(word, at + 1))
      hits.fill(true, at, at + word.length);
  }

  const runs: TextRun[] = [];
  let offset = 0;
  clusters.forEach((cluster, index) => {
    const start = offset;
    offset += folded[index]?.length ?? 0;
    const last = runs.at(-1);
    const matched = start === offset ? Boolean(last?.matched) : hits.slice(start, offset).includes(true);
    if (last?.matched === matched) last.text += cluster;
    else runs.push({ text: cluster, matched });
  });
  return runs;
}

/** About as much as the lines of a row hold. A Chinese, Japanese or Korean letter takes the room of two. */
const SHOWN_WHOLE = 100;
const WIDE = /[\u3000-\ud7af]/g;
const [WORDS_BEFORE, WORDS_AFTER] = [2, 10];
/** With the space after it. A number written in groups, as 1 250 000, is one word, and so are three unspaced letters. */
const WORD = new RegExp(
  String.raw`(?:${UNSPACED_LETTER}{1,3}|(?:\p{Nd}\s(?=\p{Nd})|(?!${UNSPACED_LETTER})\S)+)\s*`,
  'gu',
);

/** The part of a long text in which the folded words are first found, or else its start. */
export function excerpt(text: string, words: readonly string[]): string {
  if (text.replace(WIDE, '..').length <= SHOWN_WHOLE) return text;
  const parts = (text.match(WORD) ?? []).map((part) => part.replace(/\s+$/, ' '));
  const folded = parts.map(fold);
  const partAt = folded.flatMap((part, place) => new Array<number>(part.length).fill(place));
  const found = words.flatMap((word) => partAt[folded.join('').indexOf(word)] ?? []);
  const start = found.length > 0 ? Math.max(0, Math.min(...found) - WORDS_BEFORE) : 0;
  const end = Math.max(start + WORDS_BEFORE, ...found) + 1 + WORDS_AFTER;
  return `${start > 0 ? '… ' : ''}${parts.slice(start, end).join('').trim()}${end < parts.length ? ' …' : ''}`;
}
