import world from '#/lib/cldr.json';

const DECIMALS: Record<string, number> = world.currencyDecimals;

/** The ISO 4217 codes of all money in use, in alphabetical order. */
export const CURRENCIES: string[] = Object.keys(DECIMALS);

/** How many decimals prices have in this currency. Amounts are stored in hundredths whatever it says. */
export const decimalsOf = (currency: string): number => DECIMALS[currency] ?? 2;
