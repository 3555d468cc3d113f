const DAY_MS = 86_400_000;
/** The day 1970-01-01 as a spreadsheet counts it, from 1900 or, on old Macs, from 1904. */
const EPOCH = { usual: 25_569, from1904: 24_107 };
/** Far enough for a Buddhist year, such as 2569, that was typed into a Gregorian sheet. */
const LAST_DAY = 300_000;

/** The date formats that every spreadsheet knows by number. */
const isBuiltInDate = (id: number) =>
  (id >= 14 && id <= 22) || (id >= 27 && id <= 36) || (id >= 45 && id <= 47) || (id >= 50 && id <= 58);

export interface NumberFormat {
  isDate: boolean;
  /** A currency's sign or code that the cell shows. */
  sign: string;
  /** The fewest digits shown: a format of zeros keeps a phone number's leading zero. */
  digits: number;
}

export function numberFormat(id: number, code: string | undefined): NumberFormat {
  if (code === undefined) return { isDate: isBuiltInDate(id), sign: '', digits: 0 };
  const bare = code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*].|General/gi, '');
  const shown = /\[\$([^\]-]+)|"\s*([A-Z]{3})\s*"|(\p{Sc})/u.exec(code.replace(/\[\$-[^\]]*\]|_./g, ''));
  return {
    isDate: /[dmyhs]/i.test(bare),
    sign: shown?.slice(1).join('') ?? '',
    digits: /^0+$/.test(code) ? code.length : 0,
  };
}

/** A number's cell as a CSV file would hold it, in a form that has one reading. */
export function numberCell(value: string, format: NumberFormat | undefined, from1904: boolean): string {
  // A spreadsheet shows 15 digits. Those after them are the noise of binary fractions.
  const number = Number(Number(value).toPrecision(15));
  if (!value || !Number.isFinite(number)) return value;
  if (format?.isDate && number >= 0 && number < LAST_DAY) {
    const seconds = Math.round((number - (from1904 ? EPOCH.from1904 : EPOCH.usual)) * (DAY_MS / 1000));
    const [day = '', time = ''] = new Date(seconds * 1000).toISOString().split('T');
    return number < 1 ? time.slice(0, 5) : day;
  }
  const text = String(number)
    .replace(/\.\d{3}$/, '$&0')
    .padStart(number < 0 ? 0 : (format?.digits ?? 0), '0');
  return format?.sign ? `${text} ${format.sign}` : text;
}

/** XML cannot hold control characters, so a workbook writes them as `_x000D_`. */
export const textCell = (text: string): string =>
  text
    .replace(/_x([\da-f]{4})_/gi, (_all, code) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\r\n?/g, '\n');

/** The place of the column in a reference such as `AB12`, from 0. */
export function columnOf(reference: string): number {
  let column = 0;
  for (let index = 0; reference.charCodeAt(index) > 64; index++)
    column = column * 26 + (reference.charCodeAt(index) & 31);
  return column - 1;
}
