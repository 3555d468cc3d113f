import { fold } from '../fold';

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

const EXCERPT_WORDS = 12;
const WORDS_BEFORE_MATCH = 2;

/** The part of a long text around its first match, which the few lines of a row could otherwise hide. */
export function excerpt(text: string, words: readonly string[]): string {
  const parts = text.split(/\s+/);
  if (parts.length <= EXCERPT_WORDS) return text;
  const match = parts.findIndex((part) => words.some((word) => fold(part).includes(word)));
  const start = Math.max(0, match - WORDS_BEFORE_MATCH);
  const end = start + EXCERPT_WORDS;
  return `${start > 0 ? '… ' : ''}${parts.slice(start, end).join(' ')}${end < parts.length ? ' …' : ''}`;
}
