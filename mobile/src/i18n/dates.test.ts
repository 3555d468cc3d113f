import { DATE_FORMATS } from '@ledger/shared';
import { expect, test } from 'vitest';
import { conventionsOf, FORMATTED_LANGUAGES, formatsOf, visible } from '#testing/locales';

const DAY = '2027-03-05';
const EVENING = new Date(2027, 2, 5, 18, 7).getTime();

test.each([
  ['en', 'US', 'Mar 5, 2027', 'Friday, March 5, 2027', 'March 2027', 'mdy', 0],
  ['en', 'BD', '5 Mar 2027', 'Friday, 5 March 2027', 'March 2027', 'dmy', 0],
  ['de', 'DE', '5. März 2027', 'Freitag, 5. März 2027', 'März 2027', 'dmy', 1],
  ['es', 'MX', '5 mar 2027', 'viernes, 5 de marzo de 2027', 'marzo de 2027', 'dmy', 0],
  ['ru', null, '5 мар. 2027 г.', 'пятница, 5 марта 2027 г.', 'март 2027 г.', 'dmy', 1],
  ['bn', 'BD', '৫ মার্চ, ২০২৭', 'শুক্রবার, ৫ মার্চ, ২০২৭', 'মার্চ ২০২৭', 'dmy', 0],
  ['ar', 'EG', '٥ مارس ٢٠٢٧', 'الجمعة، ٥ مارس ٢٠٢٧', 'مارس ٢٠٢٧', 'dmy', 6],
  ['ar', 'JO', '٥ آذار ٢٠٢٧', 'الجمعة، ٥ آذار ٢٠٢٧', 'آذار ٢٠٢٧', 'dmy', 6],
])('%s in %s writes %s', async (language, country, day, inFull, month, order, weekStart) => {
  const locale = await formatsOf(language, { country });
  expect([locale.day(DAY), locale.dayInFull(DAY), locale.month('2027-03')].map(visible)).toEqual([
    day,
    inFull,
    month,
  ]);
  expect([locale.dateOrder, locale.weekStart]).toEqual([order, weekStart]);
});

test('the date format and first day that the user chose win over the language', async () => {
  const locale = await formatsOf('en', { dateFormat: 'yyyy-MM-dd', weekStart: 6 });
  expect(DATE_FORMATS.map((format) => locale.dayAs(DAY, format))).toEqual([
    'Mar 5, 2027',
    '05/03/2027',
    '03/05/2027',
    '2027-03-05',
    '05.03.2027',
  ]);
  expect(locale.period({ from: DAY, to: DAY })).toBe('2027-03-05');
  expect(locale.period({ from: DAY, to: '2027-04-01' })).toBe('2027-03-05 – 2027-04-01');
  expect(visible(locale.moment(EVENING))).toBe('2027-03-05, 6:07 PM');
  expect(visible(locale.moment(new Date(2027, 2, 5, 0, 0).getTime()))).toBe('2027-03-05, 12:00 AM');
  expect([locale.dateOrder, locale.weekStart]).toEqual(['ymd', 6]);
});

test.each(FORMATTED_LANGUAGES)(
  '%s writes every date in the chosen digits and its own script',
  async (language) => {
    const countries = [null, ...Object.keys((await conventionsOf(language)).regions)];
    for (const [country, digits] of countries.flatMap((country) => [
      [country, 'local'],
      [country, 'latin'],
    ])) {
      const locale = await formatsOf(language, { country, digits });
      const allowed = (digits === 'local' && locale.localDigits) || '0123456789';
      const text = [
        ...DATE_FORMATS.map((format) => locale.dayAs(DAY, format)),
        ...[locale.dayInFull(DAY), locale.dayAndMonth(DAY), locale.month('2027-03'), locale.moment(EVENING)],
      ].join(' ');
      expect(
        text.match(/\p{Nd}/gu).filter((digit) => !allowed.includes(digit)),
        text,
      ).toEqual([]);
      if (!/[a-z]/i.test(locale.monthNames.long[0])) expect(text).not.toMatch(/[a-z]/i);
    }
  },
);

test.each(FORMATTED_LANGUAGES)('%s uses no date field that the app cannot write', async (language) => {
  for (const { day, dayInFull, dayAndMonth, month, time } of (await conventionsOf(language)).dates) {
    const fields = [day, dayInFull, dayAndMonth, month, time].join(' ').replace(/'[^']+'/g, '');
    expect(fields.replace(/y|M{1,4}|LLLL|dd?|EEEE|HH?|hh?|mm|a/g, '')).not.toMatch(/[a-z']/i);
  }
});
