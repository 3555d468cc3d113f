// No layout engine is at hand where a report is cut into pages, so these guess, and guess high:
// a page may end a little early, but does not run over.

/** In ems, of bold type. The first that matches counts. */
const WIDTHS: [RegExp, number][] = [
  [/\p{Cf}|\p{Mn}/u, 0],
  [/[ \u00a0\u202f.,:'ijlI\u066b\u066c]/, 0.33],
  [/[frt()/-]/, 0.47],
  [/[mwMW@%жмфшщыюЖМФШЩЫЮ\u0633-\u0636]/, 1.05],
  [/[!-?a-z\u0600-\u06ff]/, 0.67],
  [/[\u0900-\u0aff!-\u05ff\u0e00-\u0e7f\u1040-\u1049\u1e00-\u1eff\u20a0-\u20c1]/, 0.8],
  // Oriya, Ethiopic, Khmer, and the square letters of Chinese, Japanese and Korean.
  [/[\u0b00-\u0b7f\u1200-\u139f\u1780-\u17ff\u2e80-\ud7ff\uff00-\uffef]/, 1.05],
];
const WIDEST = 1.3;
const known: number[] = [];

function emsOf(text: string): number {
  let ems = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    ems += known[code] ??= WIDTHS.find(([pattern]) => pattern.test(text[at]!))?.[1] ?? WIDEST;
  }
  return ems;
}

/** The width that a text needs on one line. */
export const widthFor = (text: string, fontSize: number): number => Math.ceil(emsOf(text) * fontSize);

/** The number of lines that a text needs, wrapped at spaces, and within a word that is longer than a line. */
export function linesFor(text: string, fontSize: number, width: number): number {
  const room = width / fontSize;
  if (emsOf(text) <= room) return 1;
  let lines = 1;
  let used = 0;
  for (const word of text.split(/[ \t\r\n]+/)) {
    const ems = emsOf(`${word} `);
    if (used > 0 && used + ems > room) [lines, used] = [lines + 1, 0];
    for (used += ems; used > room; used -= room - WIDEST) lines++;
  }
  return lines;
}
