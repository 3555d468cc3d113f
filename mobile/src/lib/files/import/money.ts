import { CURRENCIES } from '#/lib/money/currencies';
import { markCurrencySigns, withoutCurrencySigns } from '#/lib/money/currencySigns';
import { parseNumber, plainNumberText, type DecimalMark } from '#/lib/money/numberText';
import { Refusal } from '#/lib/refusal';
import { remembered, type Doubt } from './readings';
import { wordKey, type Vocabulary } from './words';

const LONGEST = 100;
/** Banks write "500.00 Dr" for money out, and "Cr" for money in. German ones write "S" and "H". */
const SIDE = /([\d ])([DdCc][Rr]\.?|[SH])$/;
const OUT = /[\d ]([Dd][Rr]\.?|S)$/;
/** A whole amount as German writes it by hand: "850,-". That dash is no minus. */
const NO_CENTS = /(\d)([,.])[-–—]{1,2}(?!\d)/;
const NUMBER = /\d(?:[\d.,٫٬' ]*\d)?(?:[Ee][-+]?\d\d?\b)?/;
/** Most cells are like this, and need none of the work below. */
const SIMPLE = /^-?\d{1,12}(?:[.,]\d\d?)?$/;
const SCIENTIFIC = /^(\d(?:[.,]\d+)?)[Ee]([-+]?\d\d?)$/;
const NEGATIVE = /^-(.*)$|^(.*)-$|^\((.*)\)$/;

/** Statements put a dash in the column that a row does not use. */
export const isBlank = (cell: string): boolean => /^[-–— ]*$/.test(cell);

const tidy = (cell: string) =>
  plainNumberText(cell.slice(0, LONGEST).replace(/[．＋－（）]/g, (wide) => wide.normalize('NFKC')))
    .replace(NO_CENTS, (_all, digit, mark) => `${digit}${mark}00`)
    .replace(/^'/, '');

export const statesSide = (cell: string): boolean => SIDE.test(cell);

/** A number in hundredths or thousandths. `lost` counts the decimals, up to the last that is not zero, that were rounded away. */
export interface Reading {
  value: number;
  lost: number;
}

function unsignedNumber(text: string, decimal: DecimalMark) {
  const [, digits, power] = SCIENTIFIC.exec(text) ?? [];
  const either = (figures: string) =>
    parseNumber(figures, decimal) ?? parseNumber(figures, decimal === '.' ? ',' : '.');
  if (!digits) return either(text);
  const number = either(digits.replace(',', '.').replace('.', decimal));
  return number && { units: number.units, places: number.places - Number(power) };
}

/** Negative as `-5`, `5-`, `(5)` or `5 Dr`. `decimal` decides only where a number has two readings. */
export function readNumber(
  cell: string,
  decimal: DecimalMark,
  kept: number,
  signs: string[] = [],
): Reading | null {
  if (SIMPLE.test(cell))
    return { value: Math.round(Number(cell.replace(',', '.')) * 10 ** kept) + 0, lost: 0 };
  if (cell.length > LONGEST) return null;
  const text = tidy(cell);
  const signed = withoutCurrencySigns(
    markCurrencySigns(text.replace(SIDE, '$1').trim(), signs.map(plainNumberText)),
  );
  const negated = NEGATIVE.exec(signed)?.slice(1).join('');
  const number = unsignedNumber(withoutCurrencySigns(negated ?? signed.replace(/^\+|\+$/, '')), decimal);
  if (!number) return null;

  const extra = number.places - kept;
  const digits = String(number.units).padStart(extra + 1, '0') + '0'.repeat(Math.max(-extra, 0));
  const cut = digits.length - Math.max(extra, 0);
  const value = Number(digits.slice(0, cut)) + Number(digits.charAt(cut) >= '5');
  const lost = digits.slice(cut).replace(/0+$/, '').length;
  return { value: value > 0 && (negated || OUT.test(text)) ? -value : value, lost };
}

/** The digits and marks of a cell, without what stands around them. */
export function numberIn(cell: string): string {
  const text = SIMPLE.test(cell) ? cell : tidy(cell);
  return /^-?([.,]\d+)$/.exec(text)?.[1] ?? NUMBER.exec(text)?.[0] ?? '';
}

/** "1.234" alone does not tell. It is in doubt unless other cells show one mark, and only that one, for decimals. */
export function decideDecimal(cells: Iterable<string>): DecimalMark | Doubt<DecimalMark> {
  const shown = new Set<DecimalMark>();
  let doubtful: string | undefined;
  for (const cell of cells) {
    const [point, comma] = [parseNumber(numberIn(cell), '.'), parseNumber(numberIn(cell), ',')];
    if (!point !== !comma) shown.add(point ? '.' : ',');
    else if (point?.places !== comma?.places) doubtful ??= cell;
  }
  return doubtful && shown.size !== 1 ? { ways: ['.', ','], text: doubtful } : ([...shown][0] ?? '.');
}

/** What stands around an amount's number: "€", "USD", "Rs". */
export const signIn = (cell: string): string =>
  /^[\d.,+ -]*$/.test(cell)
    ? ''
    : tidy(cell)
        .replace(SIDE, '$1')
        .replace(NUMBER, '')
        .replace(/[-+()' ]|\/[-=]?$/g, '');

/**
 * Gives the currency that a code, name or sign stands for. A sign of the `assumed` currency means that one,
 * and a sign that only other currencies share is refused. Null is for words that we do not know.
 */
export function currencyReader({ currencyNames, signsOf }: Vocabulary) {
  const ownersOf = remembered((sign) => CURRENCIES.filter((code) => signsOf(code).includes(sign)));
  const named = remembered((text) => currencyNames.get(wordKey(text)));
  const isSymbol = (sign: string) => /\p{Sc}/u.test(sign);

  return (text: string, assumed: string): string | null | Refusal => {
    const owners = ownersOf(text);
    if (owners.includes(assumed)) return assumed;
    if (!isSymbol(text)) return named(text) ?? null;
    const code = owners.length === 1 ? owners[0] : named(text.replace(/\p{Sc}/gu, ''));
    return code ?? new Refusal('import.otherCurrency', { sign: text, currency: assumed });
  };
}

/** A number with no more around it than a currency's sign. */
export const isAmount = (cell: string): boolean => readNumber(cell, '.', 2) !== null;
