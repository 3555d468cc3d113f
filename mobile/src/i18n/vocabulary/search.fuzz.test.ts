import { DATE_FORMATS, MAX_AMOUNT } from '@ledger/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { findRows } from '#/db/history/rows';
import { loadLocale } from '#/i18n';
import { dateWriter } from '#/i18n/dates';
import { LANGUAGES } from '#/i18n/languages';
import { shortAmount } from '#/i18n/shortAmount';
import { readSearch } from '#/lib/history/search/terms';
import { dayOf, dayPeriod, monthOf, monthPeriod, shiftDay, weekdayOf } from '#/lib/time/days';
import { fuzzRuns } from '#testing/fuzz';
import { localeSettings } from '#testing/locales';
import { startedBook } from '#testing/sqlite';
import { searchVocabulary } from './search';

const RUNS = fuzzRuns({ seed: 5, numRuns: 400 });
const TODAY = '2026-06-30';

const CODES = LANGUAGES.map(({ code }) => code);
const RUNS_EACH = { ...RUNS, numRuns: Math.ceil(RUNS.numRuns * 0.03) };

const settingsIn = (...codes) =>
  fc
    .record({
      language: fc.constantFrom(...codes),
      country: fc.constantFrom(
        null,
        'US',
        'IN',
        'BD',
        'CH',
        'CA',
        'MX',
        'EG',
        'MA',
        'PT',
        'ZA',
        'AR',
        'CO',
        'GT',
        'SY',
        'DZ',
        'AT',
        'AF',
        'HK',
        'SG',
      ),
      digits: fc.constantFrom(null, 'local', 'latin'),
      dateFormat: fc.constantFrom(...DATE_FORMATS),
    })
    .map(({ language, ...changes }) => localeSettings(language, changes));

async function searchIn(settings) {
  const locale = await loadLocale(settings);
  const vocabulary = searchVocabulary(locale, TODAY, { scope: 'business' });
  return { locale, vocabulary, read: (typed) => readSearch(typed, vocabulary) };
}

const isRealDay = (day) => new Date(day).toISOString().startsWith(day);

test.each(CODES)('in %s, a date typed as the app prints it is read as that date', async (code) => {
  const moments = fc.date({ min: new Date('2007-01-02'), max: new Date('2027-11-01'), noInvalidDate: true });
  const property = fc.asyncProperty(
    settingsIn(code),
    moments,
    fc.nat(50),
    async (settings, moment, length) => {
      const { locale, read } = await searchIn(settings);
      const day = dayOf(moment);
      const [, month, date] = day.split('-').map(Number);
      const period = { from: day, to: shiftDay(day, length) };
      const printed = {
        day: [locale.day(day), dayPeriod(day)],
        dayAs: [locale.dayAs(day, 'yyyy-MM-dd'), dayPeriod(day)],
        dayInFull: [locale.dayInFull(day), dayPeriod(day)],
        // Portugal's short form is "1/02", and in figures a chosen date format decides which part leads.
        dayAndMonth: settings.dateFormat === 'language' && [locale.dayAndMonth(day), { month, date }],
        month: [locale.month(monthOf(day)), monthPeriod(monthOf(day))],
        monthNames: [locale.monthNames.long[month - 1], { month }],
        weekdayNames: [locale.weekdayNames.long[weekdayOf(day)], { weekday: weekdayOf(day) }],
        period: [locale.period(period), period],
        moment: [locale.moment(moment.getTime()), dayPeriod(day)],
      };
      expect(Object.keys(printed).concat('dateOrder').sort()).toEqual(
        Object.keys(dateWriter({}, { dateFormat: 'yyyy-MM-dd' })).sort(),
      );
      for (const [typed, dates] of Object.values(printed).filter(Boolean))
        expect([typed, read(typed).map(({ readings }) => readings[0].dates)]).toEqual([typed, [dates]]);
    },
  );
  await fc.assert(property, RUNS_EACH);
});

test.each(CODES)('in %s, an amount typed as printed finds itself, and none a unit away', async (code) => {
  const amounts = fc.oneof(
    fc.integer({ min: 1, max: 300_000 }),
    fc.integer({ min: 1, max: 30_000 }).map((units) => units * 100),
    fc.integer({ min: 1, max: MAX_AMOUNT }),
  );
  const property = fc.asyncProperty(settingsIn(code), amounts, async (settings, amount) => {
    const { locale, read } = await searchIn(settings);
    for (const typed of [
      locale.amountText(amount),
      locale.quantity(amount * 10),
      locale.money(amount, 'EUR'),
    ]) {
      const [term, ...others] = read(typed);
      const range = term.readings.find((reading) => reading.amount)?.amount;
      const finds = range && range.min === amount && range.max - amount < 100;
      expect([typed, others, finds]).toEqual([typed, [], true]);
    }
  });
  await fc.assert(property, RUNS_EACH);
});

test.each(CODES)('in %s, a short amount is searched as about itself', async (code) => {
  const { locale, read } = await searchIn(localeSettings(code));
  for (let amount = 1_234_567; amount < MAX_AMOUNT; amount *= 10) {
    const typed = shortAmount(locale, amount);
    const found = read(typed).map(({ readings }) => readings.find((it) => it.amount)?.amount.min / amount);
    expect(found, typed).toEqual([expect.closeTo(1, 1)]);
  }
});

test('whatever is typed gives real dates and whole amounts, and a search that runs', async () => {
  const book = await startedBook();
  const figures = fc.oneof(fc.nat(32), fc.nat(2100), fc.maxSafeNat()).map(String);
  const marks = fc.constantFrom(
    ...`   -–−+/.,٫٬'<>=≤()%_*?[\\"\0`,
    ' of ',
    'th',
    'e9',
    '00',
    '১২',
    '万',
    '年',
    'ข้',
    '٢٠٢٦',
  );
  const anything = fc.string({ unit: 'binary', maxLength: 2 });
  const pieces = fc.array(fc.oneof(figures, figures, marks, marks, fc.nat(400), anything), { maxLength: 14 });
  const property = fc.asyncProperty(settingsIn(...CODES), pieces, async (settings, parts) => {
    const { vocabulary, read } = await searchIn(settings);
    const known = [...vocabulary.meanings.keys(), 'to', '–'];
    const terms = read(
      parts.map((part) => (typeof part === 'number' ? ` ${known[part % known.length]} ` : part)).join(''),
    );
    const readings = terms.flatMap((term) => term.readings);
    for (const { dates, amount } of readings) {
      if (amount) expect([amount.min, amount.max].every(Number.isSafeInteger)).toBe(true);
      if (dates?.from) expect([dates.from, dates.to].every(isRealDay) && dates.from <= dates.to).toBe(true);
      if (dates?.month)
        expect(new Date(2000, dates.month - 1, dates.date ?? 1).getMonth() + 1).toBe(dates.month);
    }
    expect((await book.read(findRows, 'business', { terms: readings }, {})).rows).toEqual([]);
  });
  await fc.assert(property, RUNS);
});
