import type { Locale } from '#/i18n/locale';
import { PARTY_OF, type Scope } from '#/lib/history/filter';
import { KINDS, kindsOf } from '#/lib/history/kinds';
import type { AmountWords, Frame } from '#/lib/history/search/amounts';
import type { Vocabulary } from '#/lib/history/search/terms';
import { readSignedAmount } from '#/lib/money/amount';
import { CURRENCIES } from '#/lib/money/currencies';
import { readPhoneSearch } from '#/lib/shop/phone';
import { fold } from '#/lib/text/fold';
import type { Day } from '#/lib/time/days';
import { calendarWords } from './searchCalendars';
import { listOf, spokenIn, type Spoken } from './searchWords';

function frameOf(pattern: string): Frame {
  const [before = '', after = ''] = fold(pattern).replace(/\.$/, '').split('#');
  return [before.trim(), after.trim()];
}

const bare = (sign: string) =>
  sign.replace(/[.\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').replace(/\s/g, ' ');

function currencyTest({ numberStyle, currencyName }: Locale, spoken: Spoken[]) {
  // Signs and codes keep their case, since "cup" and "pen" are codes too. A lone letter is more likely a unit.
  const signs = CURRENCIES.flatMap((code) => [code, ...numberStyle.signsOf(code)].map(bare));
  const names = [...listOf(spoken, 'currencies'), ...CURRENCIES.map(currencyName)].map((name) =>
    fold(bare(name)),
  );
  const [knownSigns, knownNames] = [new Set(signs.filter((sign) => !/^[a-z]$/i.test(sign))), new Set(names)];
  return (words: string) => knownSigns.has(bare(words)) || knownNames.has(fold(bare(words)));
}

function amountWords(locale: Locale, spoken: Spoken[]): Omit<AmountWords, 'until'> {
  // A keypad may have only the mark that the language does not use.
  const marks = locale.numberStyle.decimal === '.' ? (['.', ','] as const) : ([',', '.'] as const);
  const small = new Set(listOf(spoken, 'small').map(fold));
  return {
    readNumber(text) {
      const amount = marks
        .map((mark) => readSignedAmount(text, mark))
        .find((read) => typeof read === 'number');
      return amount !== undefined && amount >= 0 ? amount : null;
    },
    isCurrency: currencyTest(locale, spoken),
    isSmall: (word) => small.has(word),
    multiples: [...spoken]
      .reverse()
      .flatMap(({ multiples = {} }) => Object.entries(multiples))
      .map(([pattern, times]) => [frameOf(pattern), times]),
    bounds: {
      atLeast: ['>=#', '≥#', locale.t('history.atLeast', { amount: '#' }), ...listOf(spoken, 'atLeast')].map(
        frameOf,
      ),
      atMost: ['<=#', '≤#', locale.t('history.atMost', { amount: '#' }), ...listOf(spoken, 'atMost')].map(
        frameOf,
      ),
      above: ['>#', ...listOf(spoken, 'above')].map(frameOf),
      below: ['<#', ...listOf(spoken, 'below')].map(frameOf),
      exactly: [frameOf('=#')],
    },
  };
}

interface Book {
  scope: Scope;
  categories?: { id: string; name: string }[];
  wallets?: { id: string; name: string }[];
  /** Whose prefix a searched phone number may carry. */
  country?: string | null;
}

/** The words that search understands: English ones, and the language's own. */
export function searchVocabulary(locale: Locale, today: Day, book: Book): Vocabulary {
  const { scope, categories = [], wallets = [], country = null } = book;
  const spoken = spokenIn(locale);
  return {
    ...calendarWords(locale, today, spoken),
    ...amountWords(locale, spoken),
    categories: categories.map(({ id, name }) => ({ id, name: fold(name) })),
    wallets: wallets.map(({ id, name }) => ({ id, name: fold(name) })),
    kinds: kindsOf(scope).flatMap((id) =>
      KINDS[id].unnamed ? [] : { id, name: fold(locale.t(KINDS[id].name)) },
    ),
    promised: PARTY_OF[scope] ? fold(locale.t('ledger.promisedFor', { day: '' })) : undefined,
    readPhone: (text) => (PARTY_OF[scope] ? readPhoneSearch(text, country) : null),
  };
}
