/**
 * The characters of each script that has a font of its own, as ranges of code points, the tallest script first.
 * `latin` is everything else: Latin, Cyrillic, 0–9, punctuation, and the baht and shekel signs.
 */
const WRITTEN = {
  khmer: '1780-17DA 17DC-17FF',
  myanmar: '1000-109F',
  arabic: '0600-06FF 0750-077F 08A0-08FF FB50-FDFF FE70-FEFC',
  oriya: '0B00-0B7F',
  telugu: '0C00-0C7F',
  kannada: '0C80-0CFF',
  thai: '0E01-0E3A 0E40-0E5B',
  bengali: '0980-09FF',
  devanagari: '0900-0963 0966-097F',
  gujarati: '0A80-0AFF',
  gurmukhi: '0A00-0A7F',
  malayalam: '0D00-0D7F',
  sinhala: '0D80-0DFF',
  tamil: '0B80-0BFF',
  cjk: '1100-11FF 2E80-9FFF AC00-D7FF F900-FAFF FF00-FFEF',
  ethiopic: '1200-139F',
  hebrew: '0590-05FF FB1D-FB4F',
  greek: '0370-03FF',
};

/** Fonts that only lend what the Latin one lacks: currency signs, Hausa's hooked letters and Uzbek's comma. */
const LENT = {
  signs:
    '0181 018A 0198-0199 01B3-01B4 0253 0257 02BB 202F 20A0-20A9 20AB 20AD-20B0 20B2-20B3 20B5-20B8 20BA-20BC 20BE-20C0',
  dram: '058F',
  riel: '17DB',
  lari: '10DA',
};

const RANGES = { ...WRITTEN, ...LENT };

type OtherScript = keyof typeof RANGES;
export type Script = OtherScript | 'latin';

export interface Run {
  script: Script;
  text: string;
}

/** Joiners, the invisible space and the Indic full stops belong to the script before them. */
const FOLLOWERS = '0964-0965 200B-200D';
const OTHER_SCRIPTS = Object.keys(RANGES) as OtherScript[];
const WITH_INDIC_STOP: Script[] = ['bengali', 'devanagari', 'gujarati', 'gurmukhi', 'oriya'];

const isWritten = (script: Script): boolean => script in WRITTEN;

const rangesOf = (script: OtherScript) =>
  isWritten(script) ? `${RANGES[script]} ${FOLLOWERS}` : RANGES[script];
const characterClass = (ranges: string) => `[${ranges.replace(/\w{4}/g, '\\u$&').replace(/ /g, '')}]`;

/** In the form of CSS `unicode-range`. The Latin font has six Greek letters, which would stand out in a word. */
export const unicodeRange = (script: Script): string =>
  script === 'latin' ? 'U+0-36F,U+400-10FFFF' : `U+${rangesOf(script).replace(/ /g, ',U+')}`;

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
      otherScriptsIn(text).find((other) => WITH_INDIC_STOP.includes(other)) ??
      'devanagari';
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
