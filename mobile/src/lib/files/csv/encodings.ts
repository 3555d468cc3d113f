import { decodeText } from './read';

/** What spreadsheets and banks write, the commonest first. */
export const ENCODINGS = [
  'UTF-8',
  'Windows-1252',
  'Windows-1250',
  'Windows-1251',
  'Windows-1253',
  'Windows-1254',
  'Windows-1255',
  'Windows-1256',
  'Windows-1257',
  'Windows-1258',
  'Windows-874',
  'GB18030',
  'Big5',
  'Shift_JIS',
  'EUC-KR',
  'Macintosh',
  'IBM866',
  'KOI8-R',
  'UTF-16LE',
  'UTF-16BE',
];

/** The languages in which Windows saves a file in another encoding than the commonest. */
const USUAL_IN: Record<string, string[]> = {
  'Windows-1250': ['cs', 'pl', 'ro'],
  'Windows-1251': ['kk', 'ru', 'uk', 'uz'],
  'Windows-1253': ['el'],
  'Windows-1254': ['az', 'tr'],
  'Windows-1255': ['he'],
  'Windows-1256': ['ar', 'fa', 'ps', 'ur'],
  'Windows-1258': ['vi'],
  'Windows-874': ['th'],
  GB18030: ['zh-Hans'],
  Big5: ['zh-Hant'],
  Shift_JIS: ['ja'],
  'EUC-KR': ['ko'],
};

const SAMPLE_BYTES = 20_000;
const SAMPLE_LENGTH = 80;

/** Bytes that the encoding has no letter for, or NULs in the first line, which no text has. */
export const isGarbled = (text: string): boolean =>
  text.includes('\ufffd') || /^\s*[^\n\0]*\0/.test(text.slice(0, 1000));

export interface EncodingSample {
  encoding: string;
  text: string;
}

/**
 * The file's own words in each encoding, her language's first, for the user to say which read right.
 * Those that read alike show once.
 */
export async function encodingSamples(bytes: Uint8Array, language = ''): Promise<EncodingSample[]> {
  const wide = bytes.subarray(0, 100).includes(0);
  const start = wide ? 0 : Math.max(bytes.findIndex((byte) => byte > 127) - 20, 0);
  const samples = new Map<string, EncodingSample>();
  const usual = ENCODINGS.filter((name) => USUAL_IN[name]?.includes(language));
  for (const encoding of [...usual, ...ENCODINGS].filter((name) => name.startsWith('UTF-16') === wide)) {
    const all = await decodeText(bytes.subarray(start, start + SAMPLE_BYTES), encoding);
    const words = all.split(/[\s,;|"]+/).filter((word) => wide || /[^ -~]/.test(word));
    const text = [...new Set(words)].join(' ').slice(0, SAMPLE_LENGTH);
    if (!samples.has(all)) samples.set(all, { encoding, text });
  }
  // Stable, so the readable ones keep their order.
  return [...samples.values()].sort((a, b) => Number(isGarbled(a.text)) - Number(isGarbled(b.text)));
}
