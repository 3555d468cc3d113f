import { STARTING_CATEGORIES } from '@ledger/shared';
import { loadLocale } from '#/i18n';
import { LANGUAGES } from '#/i18n/languages';
import type { Locale, LocaleSettings } from '#/i18n/locale';
import { categoryName } from '#/i18n/names/money';
import { EXPORTED_FIELDS, FIELD_NAMES, TYPE_NAMES, type Field } from '#/lib/files/import/fields';
import {
  COMMON_HEADERS,
  COMMON_TYPES,
  wordKey,
  type RowType,
  type Vocabulary,
} from '#/lib/files/import/words';
import { dateKey } from '#/lib/files/import/monthNames';
import { CURRENCIES } from '#/lib/money/currencies';
import type { Day } from '#/lib/time/days';

/** Spellings that CLDR lacks. German Excel writes March as "Mrz". */
const OTHER_MONTHS = Object.entries({ sept: 9, mrz: 3, maerz: 3, janner: 1 });

const otherHeaders = ({ t }: Locale): Partial<Record<Field, string[]>> => ({
  type: [t('common.income') + t('common.expense'), t('common.expense') + t('common.income')],
  debit: [t('common.expense')],
  credit: [t('common.income')],
  name: [t('ledger.customer')],
  due: [t('ledger.openingDue'), t('ledger.due'), t('common.balance'), t('common.amount')],
});

function headerWords(locales: Locale[]): Vocabulary['headers'] {
  const wordsOf = (field: Field) => [
    ...locales.map(({ t }) => t(FIELD_NAMES[field])),
    ...COMMON_HEADERS[field].split(','),
    ...locales.flatMap((locale) => otherHeaders(locale)[field] ?? []),
  ];
  const fields = Object.keys(FIELD_NAMES) as Field[];
  const entries = fields.map((field) => [field, wordsOf(field).map(wordKey)]);
  return Object.fromEntries(entries);
}

function typeWords(locales: Locale[]): Vocabulary['types'] {
  const words = [
    ...Object.entries(COMMON_TYPES).flatMap(([type, list]) =>
      list.split(',').map((word) => ({ type, word })),
    ),
    ...locales.flatMap(({ t }) => Object.entries(TYPE_NAMES).map(([type, key]) => ({ type, word: t(key) }))),
  ];
  return new Map(words.map(({ type, word }) => [wordKey(word.trim()), type as RowType]));
}

function presetsIn(locale: Locale) {
  return (['expense', 'income'] as const).flatMap((kind) =>
    STARTING_CATEGORIES[kind].map((preset) => ({
      kind,
      preset,
      name: categoryName(locale, { preset, name: preset }),
    })),
  );
}

/** A file may come from a phone set to any language. Where two use one word, the interface language wins. */
export async function importVocabulary(settings: LocaleSettings, today: Day): Promise<Vocabulary> {
  const own = await loadLocale(settings);
  const all = await Promise.all(LANGUAGES.map(({ code }) => loadLocale({ ...settings, language: code })));
  const ownLast = [...all].reverse().concat(own);

  function languageOf(header: string[]): Locale {
    const keys = header.map(wordKey);
    const matches = ({ t }: Locale) =>
      EXPORTED_FIELDS.transactions.filter((field) => keys.includes(wordKey(t(FIELD_NAMES[field])))).length;
    return all.reduce((best, locale) => (matches(locale) > matches(best) ? locale : best), own);
  }

  const months = ownLast.flatMap(({ monthNames: { long, short, inDates, shortInDates } }) =>
    [
      long.map((name) => name.slice(0, 3)).filter((name) => /^\w+$/.test(name)),
      shortInDates,
      short,
      inDates,
      long,
    ]
      .filter((names) => new Set(names).size === 12)
      .flatMap((names) => names.map((name, index) => [dateKey(name), index + 1] as const)),
  );
  const weekdays = all.flatMap(({ weekdayNames: { long, short } }) => [...long, ...short].map(dateKey));

  return {
    headers: headerWords([own, ...all]),
    types: typeWords(ownLast),
    dates: {
      today,
      dateOrder: own.dateOrder,
      months: new Map([...OTHER_MONTHS, ...months]),
      weekdays: new Set(weekdays),
    },
    currencyNames: new Map(
      [own, ...all.slice(0, 1)].flatMap(({ currencyName }) =>
        CURRENCIES.flatMap((code) =>
          [code, currencyName(code)].map((name) => [wordKey(name), code] as const),
        ),
      ),
    ),
    signsOf: (currency) => [...new Set(all.flatMap(({ numberStyle }) => numberStyle.signsOf(currency)))],
    presetsFor: (header) => presetsIn(languageOf(header)),
  };
}
