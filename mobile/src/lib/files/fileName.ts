import { nameKey } from '#/lib/text/namesakes';

// File systems allow 255 bytes, and a character takes up to four. The rest is for the extension and a number.
const LONGEST = 56;
const NOT_KEPT = /[^\p{L}\p{M}\p{N}\u200c-\u200d-]+/gu;
const FALLBACK = 'ledger';

/** A name that any file system and share sheet accepts, from words in any script: `Rahim-2027-02.pdf`. */
export function safeFileName(words: string, extension: string): string {
  const joined = words.normalize('NFC').replace(NOT_KEPT, '-').replace(/-+/g, '-').replace(/^-/, '');
  const stem = [...joined].slice(0, LONGEST).join('').replace(/-$/, '');
  return `${stem || FALLBACK}.${extension}`;
}

/** The name, numbered if need be, so that saving never replaces a file. */
export function freeFileName(name: string, taken: string[]): string {
  const used = new Set(taken.map(nameKey));
  let free = name;
  for (let copy = 2; used.has(nameKey(free)); copy++) free = name.replace(/(\.[^.]*)?$/, `-${copy}$1`);
  return free;
}
