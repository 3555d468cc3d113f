import world from '#/lib/cldr.json';

const DECIMALS: Record<string, number> = world.currencyDecimals;

/** The ISO 4217 codes of all money in use, in alphabetical order. */
export const CURRENCIES: string[] = Object.keys(DECIMALS);

/** How many decimals prices have in this currency. Amounts are stored in hundredths whatever it says. */
export const decimalsOf = (currency: string): number => DECIMALS[currency] ?? 2;

/** They have small coins on paper, but hardly anyone pays with them. */
const TRADED_WHOLE = new Set(
  'AMD BDT BTN CDF CRC DZD INR KES KHR KZT LKR MNT MWK NGN NPR TZS UZS'.split(' '),
);

/** Whether a whole amount is written without decimals. */
export const isTradedWhole = (currency: string): boolean =>
  decimalsOf(currency) === 0 || TRADED_WHOLE.has(currency);
