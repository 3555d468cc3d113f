import { toLatinDigits } from '#/lib/text/digits';

export type DecimalMark = '.' | ',';

/** An exact number as it was written: 12.50 is 1250 units with two places. */
export interface Decimal {
  units: bigint;
  places: number;
}

const INVISIBLE = /[\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
const FULL_WIDTH = /[\uff01-\uff5e\uffe0-\uffe6]/g;

/** Text with one spelling for each thing in a number: 0–9, a plain space, minus, comma, point and apostrophe. */
export function plainNumberText(text: string): string {
  return toLatinDigits(text.replace(INVISIBLE, ''))
    .replace(FULL_WIDTH, (sign) => sign.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .replace(/[\u2010-\u2014\u2212]/g, '-')
    .replace(/[،、]/g, ',')
    .replace(/。/g, '.')
    .replace(/[’ʼ‘ʻ]/g, "'")
    .trim();
}

const GROUPED = /^[1-9]\d{0,2}([.,٬' ])\d{3}(?:\1\d{3})*$|^[1-9]\d?([.,٬' ])(?:\d{2}\2)+\d{3}$/;

/**
 * One unsigned number in plain number text, given its decimal mark (`٫` is always one).
 * Any other mark must group it by thousands or by lakhs; if not, the result is null.
 */
export function parseNumber(text: string, decimal: DecimalMark): Decimal | null {
  const [whole = '', fraction = '', ...rest] = text.split(text.includes('٫') ? '٫' : decimal);
  const digits = (GROUPED.test(whole) ? whole.replace(/\D/g, '') : whole) + fraction;
  return rest.length === 0 && /^\d+$/.test(digits)
    ? { units: BigInt(digits), places: fraction.length }
    : null;
}
