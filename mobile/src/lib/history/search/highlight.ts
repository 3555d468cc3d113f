import { fold } from '#/lib/text/fold';

export interface TextRun {
  text: string;
  matched: boolean;
}

/** A letter with its marks, and the letters that an Indic virama joins to it: parting these breaks their shape. */
const CLUSTER = /[^](?:[\u094d\u09cd][\u0915-\u0939\u0995-\u09b9]|\p{M}|\u200c|\u200d[^]?)*/gu;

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

/** About as much as the lines of a row hold. */
const SHOWN_WHOLE = 100;
const [WORDS_BEFORE, WORDS_AFTER] = [2, 10];
/** A number written in groups, as 1 250 000, is one word. */
const WORD = /(?:\p{Nd}\s(?=\p{Nd})|\S)+/gu;

/** The part of a long text in which the folded words are first found, or else its start. */
export function excerpt(text: string, words: readonly string[]): string {
  if (text.length <= SHOWN_WHOLE) return text;
  const parts = text.match(WORD) ?? [];
  const found = words
    .map((word) => parts.findIndex((part) => fold(part).includes(word)))
    .filter((place) => place >= 0);
  const start = found.length > 0 ? Math.max(0, Math.min(...found) - WORDS_BEFORE) : 0;
  const end = Math.max(start + WORDS_BEFORE, ...found) + 1 + WORDS_AFTER;
  return `${start > 0 ? '… ' : ''}${parts.slice(start, end).join(' ')}${end < parts.length ? ' …' : ''}`;
}
