import { MAX_AMOUNT, MAX_QUANTITY } from '@ledger/shared/limits';
import { Refusal } from '#/lib/refusal';
import { decimalsOf } from './currencies';
import { markCurrencySigns, markOwnSigns, withoutCurrencySigns } from './currencySigns';
import { parseNumber, plainNumberText, type Decimal, type DecimalMark } from './numberText';
import { calculate, roundTo } from './sums';

/** What the readers need to know about the language in use. */
export interface NumberStyle {
  /** The marks that the language uses with 0–9. */
  decimal: DecimalMark;
  group: string;
  /** Thousandths as a field holds them, to name a reading in a refusal. */
  write: (thousandths: number) => string;
  /** Every sign that the language prints for a currency. */
  signsOf: (currency: string) => string[];
  nameOf: (currency: string) => string;
}

interface Rules {
  places: 2 | 3;
  /** Prices are written with three decimals, so a zero may follow the two that are kept. */
  thirdZero?: boolean;
  /** What a lone mark before three digits means. Any other mark there has two readings. */
  thousandsMark?: string;
  decimalMark?: string;
}

const MAX_TEXT_LENGTH = 200;
const MARK_BEFORE_THREE_DIGITS = /^(\d{0,9})([.,])(\d{3})$/;

function twoReadings(units: number, style: NumberStyle, rules: Rules): Refusal {
  const [small, large] = [style.write(units), style.write(units * 1000)];
  const bothAllowed = rules.places === 3 || units % 10 === 0;
  return new Refusal(bothAllowed ? 'amount.twoReadings' : 'amount.twoReadingsTwoDecimals', { small, large });
}

function readOperand(text: string, style: NumberStyle, rules: Rules): Decimal | Refusal {
  const [, whole = '', mark, digits] = MARK_BEFORE_THREE_DIGITS.exec(text) ?? [];
  if (mark) {
    const units = Number(`${whole}${digits}`);
    const wellGrouped = /^[1-9]\d{0,2}$/.test(whole);
    if (wellGrouped && mark === rules.thousandsMark) return { units: BigInt(units), places: 0 };
    if (wellGrouped ? mark !== rules.decimalMark : mark === style.group)
      return twoReadings(units, style, rules);
  }
  const number = parseNumber(text, mark === ',' ? ',' : '.') ?? parseNumber(text, ',');
  if (!number) return malformed(text);
  if (number.places <= rules.places) return number;
  if (rules.thirdZero && number.places === 3 && number.units % 10n === 0n) return number;
  return new Refusal(rules.places === 2 ? 'amount.twoDecimals' : 'amount.threeDecimals');
}

function malformed(text: string): Refusal {
  return new Refusal(/^[\d.,٫٬' ]+$/.test(text) ? 'amount.misplacedMark' : 'amount.notANumber');
}

/** `marked` has `¤` for its currency signs. */
function readSum(marked: string, style: NumberStyle, rules: Rules): number | Refusal {
  if (marked.length > MAX_TEXT_LENGTH) return new Refusal('amount.tooLong');
  const sum = marked.replace(/^[¤ ]+(?=[-+])/, '');
  const value = calculate(sum, (operand) => readOperand(withoutCurrencySigns(operand), style, rules));
  if (value instanceof Refusal) return value;
  return value.top < 0n ? new Refusal('amount.negative') : roundTo(value, rules.places);
}

/** A typed amount or sum, in hundredths. */
export function readAmount(text: string, style: NumberStyle, currency: string): number | Refusal {
  const plain = plainNumberText(text);
  if (!plain) return new Refusal('amount.needed');
  // Where prices have three decimals, 1.500 is one and a half, and 1,500 may well be too.
  const rules: Rules =
    decimalsOf(currency) === 3
      ? { places: 2, thirdZero: true, decimalMark: style.decimal }
      : { places: 2, thousandsMark: style.group };
  const signs = style.signsOf(currency).map(plainNumberText);
  const amount = readSum(markOwnSigns(plain, currency, signs), style, rules);
  if (amount instanceof Refusal) {
    const readsInAnother = !(readSum(markCurrencySigns(plain, signs), style, rules) instanceof Refusal);
    return readsInAnother
      ? new Refusal('amount.otherCurrency', { currency: style.nameOf(currency) })
      : amount;
  }
  if (amount === 0) return new Refusal('amount.zero');
  return amount > MAX_AMOUNT ? new Refusal('amount.tooLarge', { most: MAX_AMOUNT / 100 }) : amount;
}

/** As `readAmount`, where zero is an answer: an empty cash box, a free item. An empty field is still refused. */
export function readAmountOrZero(text: string, style: NumberStyle, currency: string): number | Refusal {
  const amount = readAmount(text, style, currency);
  return amount instanceof Refusal && amount.key === 'amount.zero' ? 0 : amount;
}

/** As `readAmount`, for a field that may be left empty. Zero is a way to leave it so. */
export function readOptionalAmount(
  text: string,
  style: NumberStyle,
  currency: string,
): number | null | Refusal {
  const amount = readAmount(text, style, currency);
  return amount instanceof Refusal && ['amount.needed', 'amount.zero'].includes(amount.key) ? null : amount;
}

/** A typed quantity or sum, in thousandths. Zero is a quantity. */
export function readQuantity(text: string, style: NumberStyle): number | Refusal {
  const plain = plainNumberText(text);
  if (!plain) return new Refusal('amount.quantityNeeded');
  const rules: Rules = { places: 3, thousandsMark: style.group, decimalMark: style.decimal };
  const quantity = readSum(plain, style, rules);
  if (quantity instanceof Refusal || quantity <= MAX_QUANTITY) return quantity;
  return new Refusal('amount.tooLarge', { most: MAX_QUANTITY / 1000 });
}

const NEGATIVE = /^-(.*)$|^(.*)-$|^\((.*)\)$/;

/**
 * One amount from a file or a search, in hundredths, where the decimal mark is known and nothing is a sum.
 * It may be zero, or negative as `-5`, `5-` or `(5)`. Zeros past the second decimal are let through.
 */
export function readSignedAmount(text: string, decimal: DecimalMark, signs: string[] = []): number | Refusal {
  const plain = plainNumberText(text);
  if (!plain) return new Refusal('amount.needed');
  if (plain.length > MAX_TEXT_LENGTH) return new Refusal('amount.tooLong');
  const signed = withoutCurrencySigns(markCurrencySigns(plain, signs.map(plainNumberText)));
  const negated = NEGATIVE.exec(signed)?.slice(1).join('');
  const unsigned = withoutCurrencySigns(negated ?? signed.replace(/^\+/, ''));
  const number = parseNumber(unsigned, decimal);
  if (!number) return malformed(unsigned);

  const scale = BigInt(`1${'0'.repeat(number.places)}`);
  if ((number.units * 100n) % scale !== 0n) return new Refusal('amount.twoDecimals');
  const amount = Number((number.units * 100n) / scale);
  if (amount > MAX_AMOUNT) return new Refusal('amount.tooLarge', { most: MAX_AMOUNT / 100 });
  return negated && amount > 0 ? -amount : amount;
}
