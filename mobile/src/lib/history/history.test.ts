import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { ALL_TIME, monthPeriod } from '#/lib/time/days';
import { breakdowns } from './breakdown';
import { excerpt, highlight } from './search/highlight';
import { namedPeriods, stepFrom } from './periods';
import { readSearch } from './search/terms';
import { firstView, inScope, inMode, periodOf } from './view';

afterEach(() => vi.unstubAllEnvs());

describe.each(['UTC', 'Asia/Dhaka', 'America/Los_Angeles', 'Europe/Berlin', 'America/Santiago'])(
  'in %s',
  (zone) => {
    function walk(day, unit, steps) {
      vi.stubEnv('TZ', zone);
      return steps.map((step) => (day = stepFrom(day, unit, step)));
    }

    test('two months on and two back from 31 January skip no month', () => {
      const months = walk('2027-01-31', 'month', [1, 1, -1, -1]).map((day) => day.slice(0, 7));
      expect(months).toEqual(['2027-02', '2027-03', '2027-02', '2027-01']);
    });

    test('stepping by day meets every date once, across each change of the clocks', () => {
      const year = Array.from({ length: 365 }, (_day, index) =>
        new Date(Date.UTC(2026, 0, index + 1)).toISOString().slice(0, 10),
      );
      expect(
        walk(
          '2025-12-31',
          'day',
          year.map(() => 1),
        ),
      ).toEqual(year);
      expect(
        walk(
          '2027-01-01',
          'day',
          year.map(() => -1),
        ),
      ).toEqual(year.reverse());
    });

    test('last month, seen from 31 March, is February', () => {
      vi.stubEnv('TZ', zone);
      expect(namedPeriods('2026-03-31', 1).lastMonth).toEqual({ from: '2026-02-01', to: '2026-02-28' });
    });
  },
);

test('a search covers all time unless a period is chosen, and clearing it returns to the month', () => {
  const view = firstView({ scope: 'personal' }, '2026-03-10');
  const range = monthPeriod('2025-01');
  expect(periodOf({ ...view, search: 'rent' })).toEqual(ALL_TIME);
  expect(periodOf({ ...view, search: 'rent', range })).toEqual(range);
  expect(periodOf({ ...view, search: ' ' })).toEqual(monthPeriod('2026-03'));
});

test('the Day view of this month opens at today', () => {
  const view = firstView({ scope: 'personal' }, '2026-03-01');
  expect(inMode(view, 'day', '2026-03-10').day).toBe('2026-03-10');
  expect(inMode(view, 'day', '2026-04-10').day).toBe('2026-03-01');
});

test('a category chosen in one book does not empty the other', () => {
  const view = {
    ...firstView({ scope: 'personal' }, '2026-03-10'),
    picks: { groupIds: ['a'], projectId: 'b', currency: 'USD' },
  };
  expect(inScope(view, 'business').picks).toEqual({ currency: 'USD' });
});

test.each([
  ['Straße 5', ['strasse'], '[Straße] 5'],
  ['Shop rent', ['ren', 'ent', 'sh'], '[Sh]op [rent]'],
  ['Cafe\u0301 ১২', ['cafe', '2'], '[Cafe\u0301] ১[২]'],
  ['লক্ষ্মী', ['ক'], 'ল[ক্ষ্মী]'],
  ['أَحمد', ['اح'], '[أَح]مد'],
])('in %s, %j is marked as %s', (text, words, marked) => {
  expect(
    highlight(text, words)
      .map((run) => (run.matched ? `[${run.text}]` : run.text))
      .join(''),
  ).toBe(marked);
});

const LONG_NOTE =
  'Paid 1 250 000 for rice to the mill in town, with the rest to follow next week when the Äpfel have come in and been sold';

test.each([
  ['rice', '… 1 250 000 for rice to the mill in town, with the rest to follow …'],
  ['apf', '… when the Äpfel have come in and been sold'],
  [
    'sold town',
    '… mill in town, with the rest to follow next week when the Äpfel have come in and been sold',
  ],
  ['30', 'Paid 1 250 000 for rice to the mill in town, with the rest to …'],
])('of a long note, a search for %s shows "%s"', (typed, shown) => {
  expect(excerpt(LONG_NOTE, typed.split(' '))).toBe(shown);
});

test('a note that fits its row is shown whole', () => {
  expect(excerpt(LONG_NOTE.slice(0, 100), ['week'])).toBe(LONG_NOTE.slice(0, 100));
});

test('whatever is typed, each word lands in one term, and highlighting leaves the text whole', () => {
  const vocabulary = {
    today: '2026-06-30',
    dateOrder: 'dmy',
    meanings: new Map([
      ['march', { month: 3 }],
      ['of', {}],
      ['last month', { period: monthPeriod('2026-05') }],
    ]),
    endings: [],
    beginnings: [],
    until: / - /,
    timeOfDay: / \d:\d\d$/,
    multiples: [],
    bounds: { atLeast: [], atMost: [], above: [['>', '']], below: [], exactly: [] },
    kinds: [],
    isSmall: (word) => word === 'of',
    readPhone: () => null,
    readNumber: (text) => (/^\d{1,9}$/.test(text) ? Number(text) * 100 : null),
    isCurrency: (word) => word === '€',
    wallets: [],
    categories: [],
  };
  const piece = fc.constantFrom(
    'march',
    'last',
    'month',
    'of',
    '12',
    '2026',
    '0',
    '>',
    '-',
    '/',
    '.',
    ' ',
    ' ',
    ' ',
  );
  const typing = fc
    .array(fc.oneof(piece, piece, fc.string({ unit: 'binary', maxLength: 2 })))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(typing, (typed) => {
      const wordsIn = ({ readings }) => readings.find(({ words }) => words).words.map(({ text }) => text);
      const wordsOf = (text) => readSearch(text, vocabulary).flatMap(wordsIn);
      const all = wordsOf(typed);
      expect(all).not.toContain('');
      for (const term of readSearch(typed, vocabulary))
        expect(wordsOf(term.without)).toHaveLength(all.length - wordsIn(term).length);
      expect(
        highlight(typed, all)
          .map(({ text }) => text)
          .join(''),
      ).toBe(typed);
    }),
    { seed: 5, numRuns: 2000 },
  );
});

test.each([
  ['Mol goʻshti', 'gosht', 'goʻsht'],
  ['ﾊﾞﾅﾅとパン', 'ばなな', 'ﾊﾞﾅﾅ'],
  ['ត្រីងៀត', 'ត', 'ត្រី'],
  ['పచ్చడి', 'పచ', 'పచ్చ'],
])('in %s, a search for %s marks whole letters: %s', (text, word, marked) => {
  expect(highlight(text, [word]).find(({ matched }) => matched).text).toBe(marked);
});

test('a long note without spaces is cut to the part that was found', () => {
  const shown = excerpt(`${'米と水'.repeat(30)}、牛乳${'米と水'.repeat(30)}`, ['牛乳']);
  expect(shown).toMatch(/^… .{1,9}牛乳.{1,40} …$/);
});

test('each category shows its share of its own currency and side, and its change from the month before', () => {
  const group = (key, currency, minus, plus = 0) => ({
    key,
    currency,
    plus,
    minus,
    reduced: 0,
    opening: 0,
    count: 1,
  });
  const now = [
    group('food', 'USD', 25_00),
    group('rent', 'USD', 75_00),
    group('food', 'EUR', 5_00),
    group('pay', 'USD', 0, 9_00),
  ];
  const found = breakdowns(now, [group('food', 'USD', 20_00)], ['minus', 'plus']);
  expect(found.map(({ currency, side, total }) => [currency, side, total])).toEqual([
    ['EUR', 'minus', 5_00],
    ['USD', 'minus', 100_00],
    ['USD', 'plus', 9_00],
  ]);
  expect(found[1].shares).toEqual([
    { groupId: 'rent', amount: 75_00, percent: 75, change: null },
    { groupId: 'food', amount: 25_00, percent: 25, change: 25 },
  ]);
});
