import { CURRENCIES } from './currencies';

// A symbol, with the country letters that often go with it: US$, $ CA. Cents (¢) would change the value.
const SYMBOL = /(?:[A-Z]{2,3}|\b[RAC])?[$£¤¥֏؋৳฿៛﷼\u20a0-\u20c1](?: ?[A-Z]{2,3})?/g;
/** What shops write by hand, and CLDR does not list. */
const HANDWRITTEN = [
  {
    signs: ['Rs', '₨', 'रु', 'रू', 'ரூ', 'రూ', 'ರೂ', 'രൂപ', 'રૂ', 'ਰੁ', 'රු', 'روپے'],
    currencies: ['INR', 'PKR', 'NPR', 'LKR', 'MUR', 'SCR'],
  },
  { signs: ['টাকা', 'টকা', 'ଟଙ୍କା'], currencies: ['BDT', 'INR'] },
  { signs: ['Tk'], currencies: ['BDT'] },
  { signs: ['Rp'], currencies: ['IDR'] },
  { signs: ['Ksh'], currencies: ['KES'] },
  { signs: ['Tsh'], currencies: ['TZS'] },
  { signs: ['руб'], currencies: ['RUB', 'BYN'] },
  { signs: ['грн'], currencies: ['UAH'] },
  { signs: ['тг', 'теңге', 'тенге'], currencies: ['KZT'] },
  { signs: ["so'm", 'сум', 'сўм'], currencies: ['UZS'] },
  { signs: ['zł'], currencies: ['PLN'] },
  { signs: ['Kč'], currencies: ['CZK'] },
  { signs: ['lei'], currencies: ['RON', 'MDL'] },
  { signs: ['RM'], currencies: ['MYR'] },
  { signs: ['ብር', 'birr'], currencies: ['ETB'] },
  { signs: ['ש"ח', 'ש״ח'], currencies: ['ILS'] },
  { signs: ['افغانی', 'افغانۍ'], currencies: ['AFN'] },
  { signs: ['บาท'], currencies: ['THB'] },
  { signs: ['រៀល'], currencies: ['KHR'] },
  { signs: ['ကျပ်', 'Ks'], currencies: ['MMK'] },
  { signs: ['元', '块'], currencies: ['CNY', 'TWD', 'HKD', 'MOP'] },
  { signs: ['円'], currencies: ['JPY'] },
  { signs: ['원'], currencies: ['KRW'] },
];
const ANY_HANDWRITTEN = HANDWRITTEN.flatMap(({ signs }) => signs);
const NO_SIGN = /^[\d.,+* -]*$/;
/** "500/-" names no currency. */
const CLOSING_STROKE = /\/[-=]$/;

function patternOf(sign: string): string {
  // The dot of "Rs.50" belongs to the sign, and the K of "5K" is no sign at all.
  const text = sign.replace(/\.$/, '').replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  const endsInSymbol = sign.slice(-1).search(SYMBOL) === 0;
  return `${/^[a-z]$/i.test(sign) ? '\\b' : ''}${text}${endsInSymbol ? '' : '(?![a-z])\\.?'}`;
}

const anyOf = (signs: string[]) =>
  new RegExp(
    [...signs]
      .sort((a, b) => b.length - a.length)
      .map(patternOf)
      .join('|'),
    'gi',
  );

/** Plain number text with `¤` for each sign of this currency. `printed` are those that the language prints. */
export function markOwnSigns(text: string, currency: string, printed: string[]): string {
  if (NO_SIGN.test(text)) return text;
  const handwritten = HANDWRITTEN.flatMap(({ signs, currencies }) =>
    currencies.includes(currency) ? signs : [],
  );
  return text.replace(anyOf([currency, ...printed, ...handwritten]), '¤').replace(CLOSING_STROKE, '¤');
}

/**
 * Plain number text with `¤` for each currency sign. Letters count as a sign only when they are an
 * ISO code or one of `ownSigns`, so that "12abc" stays an error.
 */
export function markCurrencySigns(text: string, ownSigns: string[]): string {
  if (NO_SIGN.test(text)) return text;
  return text
    .replace(anyOf([...ownSigns, ...ANY_HANDWRITTEN]), (sign) =>
      sign.length === 1 && sign.search(SYMBOL) === 0 ? sign : '¤',
    )
    .replace(/[A-Z]{3}\.?/g, (code) => (CURRENCIES.includes(code.slice(0, 3)) ? '¤' : code))
    .replace(SYMBOL, '¤')
    .replace(CLOSING_STROKE, '¤');
}

/** A number without the marked signs on either side of it. */
export const withoutCurrencySigns = (text: string): string => text.replace(/^[¤ ]+|[¤ ]+$/g, '');
