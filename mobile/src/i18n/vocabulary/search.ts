import type { Locale } from '#/i18n/locale';
import type { MessageKey } from '#/i18n/messages';
import { OPENING } from '#/lib/history/filter';
import { namedPeriods, type PeriodName } from '#/lib/history/periods';
import type { Vocabulary } from '#/lib/history/search';
import { dateKey } from '#/lib/history/searchDates';
import { readSignedAmount } from '#/lib/money/amount';
import { CURRENCIES } from '#/lib/money/currencies';
import { fold } from '#/lib/text/fold';
import type { Day } from '#/lib/time/days';

const ENGLISH_MONTHS =
  'january february march april may june july august september october november december'.split(' ');

export const PERIOD_NAMES = {
  today: 'common.today',
  yesterday: 'common.yesterday',
  thisWeek: 'history.thisWeek',
  lastWeek: 'history.lastWeek',
  thisMonth: 'common.thisMonth',
  lastMonth: 'history.lastMonth',
  thisYear: 'history.thisYear',
  lastYear: 'history.lastYear',
} as const satisfies Record<PeriodName, MessageKey>;

/** The words that search understands: English ones, and the language's own, which win where both use a word. */
export function searchVocabulary(
  locale: Locale,
  today: Day,
  categories: { id: string; name: string }[],
): Vocabulary {
  const { long, short, inDates, shortInDates } = locale.monthNames;
  const months = [
    ENGLISH_MONTHS,
    ENGLISH_MONTHS.map((name) => name.slice(0, 3)),
    shortInDates,
    short,
    inDates,
    long,
  ].flatMap((names) => names.map((name, index) => [dateKey(name), index + 1] as const));
  const periods = Object.entries(namedPeriods(today, locale.weekStart)).flatMap(([name, period]) => {
    const english = name.replace(/[A-Z]/, ' $&');
    return [english, locale.t(PERIOD_NAMES[name as PeriodName])].map(
      (words) => [dateKey(words), period] as const,
    );
  });

  // A keypad may have only the mark that the language does not use.
  const marks = locale.numberStyle.decimal === '.' ? (['.', ','] as const) : ([',', '.'] as const);
  function readNumber(text: string): number | null {
    const amount = marks
      .map((mark) => readSignedAmount(text, mark))
      .find((reading) => typeof reading === 'number');
    return amount !== undefined && amount >= 0 ? amount : null;
  }

  // Case is kept, since "cup" and "pen" are codes too. A lone letter is more likely a unit.
  const bare = (sign: string) => sign.replace(/[.\u061c\u200e\u200f]/g, '');
  const isCurrency = (word: string) =>
    !/^[a-z]?$/i.test(bare(word)) &&
    CURRENCIES.some((code) => [code, ...locale.numberStyle.signsOf(code)].map(bare).includes(bare(word)));
  const opening = { id: OPENING, name: locale.t('transaction.opening') };

  return {
    today,
    dateOrder: locale.dateOrder,
    months: new Map([['sept', 9], ...months]),
    periods: new Map(periods),
    readNumber,
    isCurrency,
    categories: [...categories, opening].map(({ id, name }) => ({ id, name: fold(name) })),
  };
}
