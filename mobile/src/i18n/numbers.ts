import { toLatinDigits } from '#/lib/text/digits';
import { isolate } from './bidi';
import type { NumberConventions } from './conventions';

export interface Signed {
  signed?: boolean;
}

export type NumberWriter = ReturnType<typeof numberWriter>;

/** Writes integers by hand: `Intl` differs between phones, and is slow for long lists. */
export function numberWriter(conventions: NumberConventions, rightToLeft: boolean) {
  const { decimal, group, groupSize, groupFrom } = conventions;
  const localise =
    conventions.digits[0] === '0'
      ? (text: string) => text
      : (text: string) => text.replace(/\d/g, (digit) => conventions.digits.charAt(Number(digit)));

  function grouped(whole: string): string {
    if (whole.length < groupFrom) return whole;
    let text = whole.slice(-3);
    for (let end = whole.length - 3; end > 0; end -= groupSize) {
      text = whole.slice(Math.max(0, end - groupSize), end) + group + text;
    }
    return text;
  }

  /** The size of a count of hundredths or thousandths, with at least `fewest` decimals. */
  function unsigned(units: number, places: number, fewest: number, grouping: boolean): string {
    const text = String(Math.abs(units)).padStart(places + 1, '0');
    const point = text.length - places;
    let end = text.length;
    while (end > point + fewest && text[end - 1] === '0') end--;
    const whole = grouping ? grouped(text.slice(0, point)) : text.slice(0, point);
    return localise(end > point ? whole + decimal + text.slice(point, end) : whole);
  }

  function signOf(value: number, options?: Signed): string {
    if (value < 0) return conventions.minus;
    return options?.signed && value > 0 ? conventions.plus : '';
  }

  function withSign(value: number, text: string, options?: Signed): string {
    const sign = signOf(value, options);
    return sign && rightToLeft ? isolate(sign + text) : sign + text;
  }

  const quantity = (thousandths: number, options?: Signed) =>
    withSign(thousandths, unsigned(thousandths, 3, 0, true), options);

  return {
    unsigned,
    signOf,
    quantity,
    quantityText: (thousandths: number) => withSign(thousandths, unsigned(thousandths, 3, 0, false)),
    amountText: (amount: number) => withSign(amount, unsigned(amount, 2, amount % 100 ? 2 : 0, false)),
    number: (value: number) =>
      Number.isInteger(value)
        ? withSign(value, unsigned(value, 0, 0, true))
        : quantity(Math.round(value * 1000)),
    percent(value: number, options?: Signed) {
      const whole = Math.round(value);
      return withSign(whole, conventions.percent.replace('#', unsigned(whole, 0, 0, true)), options);
    },
    digits: (text: string | number) => localise(toLatinDigits(String(text))),
  };
}
