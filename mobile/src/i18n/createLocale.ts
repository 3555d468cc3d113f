import type { Calendar } from '@ledger/shared';
import { likelyCountryOf, weekStartOf } from '#/lib/countries';
import { nameOrder } from '#/lib/text/names';
import { leftToRight } from './bidi';
import { monthNamesIn } from './calendars';
import type { Conventions } from './conventions';
import { dateWriter } from './dates';
import type { Language } from './languages';
import type { Locale, LocaleSettings } from './locale';
import { currencySigns, moneyWriter } from './money';
import { numberWriter } from './numbers';
import { translator, type Messages } from './translate';

function regionalConventions(conventions: Conventions, country: string) {
  const [numbersAt = 0, datesAt = 0] = conventions.regions[country] ?? conventions.elsewhere;
  const systems = conventions.numbers[numbersAt];
  const dates = conventions.dates[datesAt];
  if (!systems || !dates) throw new Error(`The locale data has no entry for ${country}`);
  return { systems, dates };
}

export function createLocale(
  language: Language,
  settings: LocaleSettings,
  messages: Messages,
  conventions: Conventions,
): Locale {
  const country = settings.country ?? likelyCountryOf(language) ?? '';
  const { systems, dates } = regionalConventions(conventions, country);
  const system = ((settings.digits ?? systems.usual) === 'local' && systems.local) || systems.latin;
  const rightToLeft = conventions.direction === 'rtl';
  const numbers = numberWriter(system, rightToLeft);
  const { signOf, signsOf } = currencySigns(conventions, settings.defaultCurrency);
  const { calendar = 'gregorian', dateFormat } = settings;
  function datesIn(calendar: Calendar) {
    const months = monthNamesIn(calendar, conventions.calendars, country) ?? dates.months;
    return dateWriter({ ...dates, months }, { calendar, dateFormat }, numbers.digits, rightToLeft);
  }
  const currencyName = (currency: string) => conventions.currencies[currency]?.[0] ?? currency;

  return {
    language,
    direction: rightToLeft ? 'rtl' : 'ltr',
    t: translator(language, messages, numbers, rightToLeft),

    numberStyle: {
      decimal: systems.latin.decimal === ',' ? ',' : '.',
      group: systems.latin.group,
      write: numbers.quantityText,
      signsOf,
      nameOf: currencyName,
    },
    money: moneyWriter(system, numbers, signOf, rightToLeft),
    amountText: numbers.amountText,
    quantity: numbers.quantity,
    quantityText: numbers.quantityText,
    number: numbers.number,
    percent: numbers.percent,
    digits: numbers.digits,
    localDigits: systems.local?.digits ?? null,
    phone: (text) => (rightToLeft ? leftToRight(numbers.digits(text)) : numbers.digits(text)),

    calendar,
    gregorian: datesIn('gregorian'),
    ...datesIn(calendar),
    weekStart: settings.weekStart ?? weekStartOf(country),

    currencyName,
    currencySign: signOf,
    countryName: (code) => conventions.countries[code] ?? code,
    calendarNames: conventions.calendars.names,
    spoken: conventions.spoken,
    compare: nameOrder(language),
  };
}
