// The names of the calendars and of their months. No package of this CLDR version holds them, but Node's Intl does.
import { BIKRAM } from './bikram.mjs';
import { calendarOf, regionsOf, tableOf } from './source.mjs';

const DAY = 24 * 60 * 60 * 1000;
/** A day in each one's first month, from which steps of thirty days meet every month once. */
const YEARS = {
  persian: { start: Date.UTC(2026, 3, 5), months: 12 },
  ethiopic: { start: Date.UTC(2025, 8, 11), months: 13 },
};

function namesByIntl(locale, calendar) {
  const { start, months } = YEARS[calendar];
  const names = (options) => {
    const format = new Intl.DateTimeFormat([locale, 'en'], { ...options, calendar, timeZone: 'UTC' });
    return Array.from({ length: months }, (_name, index) =>
      // Dari's names come with the ending that joins them to a year.
      format
        .formatToParts(start + index * 30 * DAY)
        .find(({ type }) => type === 'month')
        .value.replace(/\u0654$/, ''),
    );
  };
  const long = names({ month: 'long' });
  // CLDR calls Farvardin "January" in Somali, and in German spells Ethiopia's months as scholars do: Ḫədar.
  if (long[0] === calendarOf(locale).months.format.wide[1] || /Ḫ/.test(long))
    return namesByIntl('en', calendar);
  return {
    long,
    short: names({ month: 'short' }),
    inDates: names({ month: 'long', day: 'numeric' }),
  };
}

const bikramOf = (locale) => (BIKRAM[locale.split('-')[0]] ?? BIKRAM.en).split('|');

/** A language that numbers its months, as in 3月, numbers those of every calendar. */
function numberedNames(locale, count) {
  const { format, 'stand-alone': alone } = calendarOf(locale).months;
  if (!/\d/.test(alone.abbreviated[1])) return undefined;
  const like = (january) =>
    Array.from({ length: count }, (_name, index) =>
      (/\d/.test(january) ? january : alone.abbreviated[1]).replace(/\d+/, index + 1),
    );
  return { long: like(alone.wide[1]), short: like(alone.abbreviated[1]), inDates: like(format.wide[1]) };
}

/** Each list is one text, and a form that is the same as the long one is left out. */
function monthsOf(locale, calendar) {
  const named = () =>
    calendar === 'bikram' ? { long: bikramOf(locale).slice(1) } : namesByIntl(locale, calendar);
  const names = numberedNames(locale, YEARS[calendar]?.months ?? 12) ?? named();
  return tableOf(Object.keys(names), (form) =>
    form !== 'long' && String(names[form]) === String(names.long) ? undefined : names[form].join('|'),
  );
}

export function calendarWords(locale) {
  const names = new Intl.DisplayNames([locale, 'en'], { type: 'calendar' });
  const nameOf = (calendar) => {
    const name =
      calendar === 'bikram' ? bikramOf(locale)[0] : names.of(calendar.replace('gregorian', 'gregory'));
    return name[0].toLocaleUpperCase(locale) + name.slice(1);
  };
  return {
    names: tableOf(['gregorian', 'persian', 'bikram', 'ethiopic', 'buddhist'], nameOf),
    months: {
      ...tableOf(['persian', 'bikram', 'ethiopic'], (calendar) => monthsOf(locale, calendar)),
      // There they have the zodiac's names.
      ...(regionsOf(locale).includes('AF') && { 'persian-AF': monthsOf(`${locale}-AF`, 'persian') }),
    },
  };
}
