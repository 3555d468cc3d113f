import { isTradedWhole } from '#/lib/money/currencies';
import { isolate, leftToRight, turnsText } from './bidi';
import type { Conventions, NumberConventions } from './conventions';
import type { NumberWriter, Signed } from './numbers';

/** The default currency has first claim to its short sign; no two currencies ever share one. */
export function currencySigns({ currencies, spareSigns }: Conventions, defaultCurrency: string) {
  const ownSign = (currency: string) => currencies[currency]?.[1] ?? currency;
  const shortSign = (currency: string) => currencies[currency]?.[2] ?? ownSign(currency);
  const spareSign = (currency: string) => spareSigns[currency] ?? currency;
  const claimed = shortSign(defaultCurrency);

  return {
    signOf(currency: string): string {
      if (currency === defaultCurrency) return claimed;
      return [ownSign(currency), spareSign(currency)].find((sign) => sign !== claimed) ?? currency;
    },
    signsOf: (currency: string) => [ownSign(currency), shortSign(currency), spareSign(currency)],
  };
}

const SYMBOL = /[$¢-¥֏؋৳฿៛﷼\u20a0-\u20c1]/;

/** The text on each side of the number. As CLDR asks, a space keeps a sign's letters off the digits. */
function affixes(pattern: string, sign: string, rightToLeft: boolean): string[] {
  // Left loose in right-to-left text, US$ would show as $US.
  const kept = rightToLeft && !turnsText(sign) ? leftToRight(sign) : sign;
  return pattern
    .replace('¤#', SYMBOL.test(sign.slice(-1)) ? '¤#' : '¤\u00a0#')
    .replace('#¤', SYMBOL.test(sign.charAt(0)) ? '#¤' : '#\u00a0¤')
    .split('#')
    .map((affix) => affix.replace('¤', () => kept));
}

export interface MoneyOptions extends Signed {
  /** Gives a whole amount its decimals in any currency, to line up with others that have them. */
  decimals?: boolean;
}

export function moneyWriter(
  conventions: NumberConventions,
  numbers: NumberWriter,
  signOf: (currency: string) => string,
  rightToLeft: boolean,
) {
  const layouts = new Map<string, (number: string) => string>();

  function makeLayout(currency: string, plusOrMinus: string) {
    const pattern = plusOrMinus ? conventions.signedMoney.replace('-', plusOrMinus) : conventions.money;
    const sign = signOf(currency);
    const [before, after] = affixes(pattern, sign, rightToLeft);
    const layout =
      rightToLeft || turnsText(sign)
        ? (number: string) => isolate(`${before}${number}${after}`)
        : (number: string) => `${before}${number}${after}`;
    layouts.set(currency + plusOrMinus, layout);
    return layout;
  }

  return (amount: number, currency: string, options?: MoneyOptions): string => {
    const plusOrMinus = numbers.signOf(amount, options);
    const layout = layouts.get(currency + plusOrMinus) ?? makeLayout(currency, plusOrMinus);
    const decimals = amount % 100 === 0 && !options?.decimals && isTradedWhole(currency) ? 0 : 2;
    return layout(numbers.unsigned(amount, 2, decimals, true));
  };
}
