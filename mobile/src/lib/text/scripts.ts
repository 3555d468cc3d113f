/**
 * The characters that each of the other fonts draws, as ranges of code points. `latin` is everything else:
 * Latin, Cyrillic, 0–9 and punctuation. The last four hold only the signs that the Latin font lacks.
 */
const RANGES = {
  arabic: '0600-06FF 0750-077F 08A0-08FF FB50-FDFF FE70-FEFC',
  bengali: '0980-09FF',
  devanagari: '0900-0963 0966-097F',
  tamil: '0B80-0BFF',
  signs: '02BB 202F 20A0-20A9 20AB 20AD-20B0 20B2-20B3 20B5-20B8 20BA-20BC 20BE-20C0',
  dram: '058F',
  riel: '17DB',
  lari: '10DA',
};

type OtherScript = keyof typeof RANGES;
export type Script = OtherScript | 'latin';

export interface Run {
  script: Script;
  text: string;
}

/** Joiners and the Indic full stops belong to the script before them. */
const FOLLOWERS = '0964-0965 200C-200D';
const OTHER_SCRIPTS = Object.keys(RANGES) as OtherScript[];
const WRITTEN_SCRIPTS: Script[] = ['arabic', 'bengali', 'devanagari', 'tamil'];

/** False for the fonts that only lend a sign. */
const isWritten = (script: Script): boolean => WRITTEN_SCRIPTS.includes(script);

const rangesOf = (script: OtherScript) =>
  isWritten(script) ? `${RANGES[script]} ${FOLLOWERS}` : RANGES[script];
const characterClass = (ranges: string) => `[${ranges.replace(/\w{4}/g, '\\u$&').replace(/ /g, '')}]`;

/** In the form of CSS `unicode-range`. */
export const unicodeRange = (script: Script): string =>
  script === 'latin' ? 'U+0-10FFFF' : `U+${rangesOf(script).replace(/ /g, ',U+')}`;

const DIRECTION_MARK = characterClass('200E-200F 202A-202E 2066-2069');

// Spaces, plain punctuation and direction marks stay in the run around them, so that a sentence is one run.
function runPattern(script: OtherScript): string {
  const first = characterClass(RANGES[script]);
  if (!isWritten(script)) return `(${first}+)`;
  const next = `[ \\u00a0,.:/-]{0,3}(?:${characterClass(rangesOf(script))}|${DIRECTION_MARK})`;
  return `(${DIRECTION_MARK}{0,4}${first}(?:${next})*)`;
}

// The last choice is an Indic full stop after something Latin, such as an amount in 0–9.
const RUN = new RegExp([...OTHER_SCRIPTS.map(runPattern), '([।॥])'].join('|'), 'g');

/** Cuts text into pieces that one font can draw. */
export function splitByScript(text: string): Run[] {
  const runs: Run[] = [];
  let done = 0;
  for (let match = RUN.exec(text); match; match = RUN.exec(text)) {
    if (match.index > done) runs.push({ script: 'latin', text: text.slice(done, match.index) });
    const script =
      OTHER_SCRIPTS[match.indexOf(match[0], 1) - 1] ??
      (otherScriptsIn(text).includes('bengali') ? 'bengali' : 'devanagari');
    runs.push({ script, text: match[0] });
    done = RUN.lastIndex;
  }
  if (done < text.length) runs.push({ script: 'latin', text: text.slice(done) });
  return runs;
}

const PRESENCE = OTHER_SCRIPTS.map((script) => ({
  script,
  pattern: new RegExp(characterClass(RANGES[script])),
}));
const ANY_OTHER = new RegExp(characterClass(Object.values(RANGES).join(' ')));

/** The scripts in a text besides `latin`, the tallest first. */
export const otherScriptsIn = (text: string): Script[] =>
  ANY_OTHER.test(text)
    ? PRESENCE.filter(({ pattern }) => pattern.test(text)).map(({ script }) => script)
    : [];

/** The script that decides how much room a text needs. */
export const tallestScript = (text: string): Script => otherScriptsIn(text).find(isWritten) ?? 'latin';
