import { currenciesOf, hasLocale, tableOf } from './source.mjs';
import { CURRENCIES } from './world.mjs';

/** A currency's sign in a locale, unless that is only its code. */
function signIn(locale, code, kind = 'symbol') {
  const sign = hasLocale(locale) ? currenciesOf(locale)[code]?.[kind] : undefined;
  // The wide yen stands apart from its digits, and in another font.
  const visible = sign
    ?.replace(/[\u200b-\u200f]/g, '')
    .replace(/\s/g, '\u00a0')
    .replace('￥', '¥');
  return visible && visible !== code ? visible : undefined;
}

/** The sign that people use at home: "$" for the peso, "Ksh" for the Kenyan shilling. */
function shortSign(language, code) {
  const country = code.slice(0, 2);
  const usual = signIn(language, code);
  const inOwnScript = usual && /[^\p{Script=Latin}\P{Letter}]/u.test(usual) ? usual : undefined;
  return (
    signIn(`${language}-${country}`, code) ??
    inOwnScript ??
    signIn(language, code, 'symbol-alt-narrow') ??
    usual ??
    signIn(`en-${country}`, code) ??
    code
  );
}

const usedOnce = (signs, sign) => Object.values(signs).filter((other) => other === sign).length === 1;

export function currencyConventions(language) {
  const short = tableOf(CURRENCIES, (code) => shortSign(language, code));
  const usual = tableOf(CURRENCIES, (code) => signIn(language, code) ?? code);
  // A symbol such as ৳ or ₦ belongs to one currency, so it is clear anywhere. Letters such as "R" are not.
  const wanted = tableOf(CURRENCIES, (code) =>
    /^\p{Sc}$/u.test(short[code]) && usedOnce(short, short[code]) ? short[code] : usual[code],
  );
  const own = tableOf(CURRENCIES, (code) => (usedOnce(wanted, wanted[code]) ? wanted[code] : code));

  return {
    currencies: tableOf(CURRENCIES, (code) => {
      const name = currenciesOf(language)[code]?.displayName ?? code;
      if (short[code] !== own[code]) return [name, own[code], short[code]];
      return own[code] === code ? [name] : [name, own[code]];
    }),
    spareSigns: tableOf(CURRENCIES, (code) => {
      const spare = signIn('und', code);
      return usedOnce(short, own[code]) || Object.values(own).includes(spare) ? undefined : spare;
    }),
  };
}
