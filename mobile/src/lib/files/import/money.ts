import { readSignedAmount } from '#/lib/money/amount';
import { CURRENCIES } from '#/lib/money/currencies';
import { plainNumberText, type DecimalMark } from '#/lib/money/numberText';
import { Refusal } from '#/lib/refusal';
import { toLatinDigits } from '#/lib/text/digits';
import { decideColumn, remembered, type Doubt } from './readings';
import { wordKey, type Vocabulary } from './words';

const LONGEST = 100;
/** Banks write "500.00 Dr" for money out, and "Cr" for money in. German ones write "S" and "H". */
const SIDE = /([\d ])([DdCc][Rr]\.?|[SH])$/;
const OUT = /[\d ]([Dd][Rr]\.?|S)$/;
/** A whole amount as German writes it by hand: "850,-". That dash is no minus. */
const NO_CENTS = /(\d)([,.])[-–—]{1,2}(?!\d)/;
const NUMBER = /\d(?:[\d.,٫٬' ]*\d)?/;

/** Statements put a dash in the column that a row does not use. */
export const isBlank = (cell: string): boolean => /^[-–— ]*$/.test(cell);

const withCents = (cell: string) => cell.replace(NO_CENTS, (_all, digit, mark) => `${digit}${mark}00`);

export const statesSide = (cell: string): boolean => SIDE.test(cell);

/** Written as `-5`, `5-`, `(5)` or `5 Dr`, and not zero. The dash of "500/-" is no minus. */
export function isNegative(cell: string): boolean {
  const text = plainNumberText(withCents(cell.slice(0, LONGEST)));
  return /[1-9]/.test(text) && (/^\D*[-(]\D*[\d.,٫٬' ]+\D*$|\d[^\d/]*-$/.test(text) || OUT.test(text));
}

/** Whether an amount says by itself which way the money went. */
export const isSigned = (cell: string): boolean =>
  isNegative(cell) || statesSide(cell) || cell.startsWith('+');

export function readMoney(cell: string, decimal: DecimalMark, signs: string[]): number | Refusal {
  const amount = readSignedAmount(withCents(cell).replace(SIDE, '$1').replace(/^'/, ''), decimal, signs);
  return OUT.test(cell) && typeof amount === 'number' ? -Math.abs(amount) : amount;
}

/** The digits and marks of a cell, without what stands around them. */
export const numberIn = (cell: string): string => {
  const text = plainNumberText(withCents(cell.slice(0, LONGEST)));
  return /^-?([.,]\d+)$/.exec(text)?.[1] ?? NUMBER.exec(text)?.[0] ?? '';
};

/** "1.234" alone does not tell: it may be one and a bit, although we could not store that. */
export function decideDecimal(cells: Iterable<string>): DecimalMark | Doubt<DecimalMark> {
  const byShape = new Map<string, string>();
  for (const cell of cells) {
    const shape = toLatinDigits(cell).replace(/[2-9]/g, '1');
    if (!byShape.has(shape)) byShape.set(shape, cell);
  }
  return decideColumn(byShape.values(), ['.', ','], (cell, mark) => {
    const amount = readSignedAmount(numberIn(cell), mark);
    if (typeof amount === 'number') return amount;
    return amount.key === 'amount.twoDecimals' || amount.key === 'amount.tooLarge' ? amount.key : null;
  });
}

/** What stands around an amount's number: "€", "USD", "Rs". */
export const signIn = (cell: string): string =>
  /^[\d.,+ -]*$/.test(cell)
    ? ''
    : plainNumberText(withCents(cell.slice(0, LONGEST)))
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
