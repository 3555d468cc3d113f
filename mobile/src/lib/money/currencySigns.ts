import { CURRENCIES } from './currencies';

// A symbol, with the country letters that often go with it: US$, $ CA. Cents (¢) would change the value.
const SYMBOL = /(?:[A-Z]{2,3}|\b[RAC])?[$£¤¥֏؋৳฿៛﷼\u20a0-\u20c1](?: ?[A-Z]{2,3})?/g;
/** What shops write by hand, and CLDR does not list. */
const HANDWRITTEN = ['Rs', 'Tk', 'Rp', 'Ksh', 'Tsh', 'টাকা', 'रु', 'ரூ', 'روپے', 'руб'];

function patternOf(sign: string): string {
  // The dot of "Rs.50" belongs to the sign, and the K of "5K" is no sign at all.
  const text = sign.replace(/\.$/, '').replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  const endsInSymbol = sign.slice(-1).search(SYMBOL) === 0;
  return `${/^[a-z]$/i.test(sign) ? '\\b' : ''}${text}${endsInSymbol ? '' : '(?![a-z])\\.?'}`;
}

/**
 * Plain number text with `¤` for each currency sign. Letters count as a sign only when they are an
 * ISO code or one of `ownSigns`, so that "12abc" stays an error.
 */
export function markCurrencySigns(text: string, ownSigns: string[]): string {
  if (/^[\d.,+* -]*$/.test(text)) return text;
  const signs = [...ownSigns, ...HANDWRITTEN].sort((a, b) => b.length - a.length);
  return text
    .replace(new RegExp(signs.map(patternOf).join('|'), 'gi'), (sign) =>
      sign.length === 1 && sign.search(SYMBOL) === 0 ? sign : '¤',
    )
    .replace(/[A-Z]{3}\.?/g, (code) => (CURRENCIES.includes(code.slice(0, 3)) ? '¤' : code))
    .replace(SYMBOL, '¤')
    .replace(/\/[-=]$/, '¤');
}

/** A number without the marked signs on either side of it. */
export const withoutCurrencySigns = (text: string): string => text.replace(/^[¤ ]+|[¤ ]+$/g, '');
