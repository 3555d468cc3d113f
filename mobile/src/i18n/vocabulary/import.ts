import { STARTING_CATEGORIES, WALLET_KINDS } from '@ledger/shared';
import { loadLocale } from '#/i18n';
import type { Locale, LocaleSettings } from '#/i18n/locale';
import type { MessageKey } from '#/i18n/messages';
import { MEANING_NAMES } from '#/i18n/names/files';
import { categoryName } from '#/i18n/names/money';
import { KIND_NAMES, walletName } from '#/i18n/names/wallets';
import { EXPORTED_FIELDS, FIELD_NAMES, type Field } from '#/lib/files/import/fields';
import { dateKey } from '#/lib/files/import/monthNames';
import { wordKey, type Meaning, type Vocabulary } from '#/lib/files/import/words';
import { CURRENCIES } from '#/lib/money/currencies';
import type { Day } from '#/lib/time/days';
import FILE_LANGUAGES from './fileLanguages.json';
import SHARED from './importWords.json';
import { listOf, spellings } from './searchWords';

// A language's words for an import are its messages and its `spoken` words. `importWords.json` adds what banks and
// other apps write to users of any language.

const OTHER_HEADERS: Partial<Record<Field, MessageKey[]>> = {
  debit: ['common.expense'],
  credit: ['common.income'],
  note: ['ledger.description'],
  name: ['ledger.customer', 'suppliers.supplier'],
  due: ['ledger.openingDue', 'ledger.due', 'common.balance', 'common.amount'],
  quantity: ['stock.inStock'],
};

const keysIn = (list = '') => spellings(list).map(wordKey);

/** The language that has the most of these cells as column names. Its own wins a tie. */
function languageOf(cells: string[], own: string): string {
  const keys = new Set(cells.map(wordKey));
  const scores = new Map(
    Object.entries(FILE_LANGUAGES).map(([code, names]) => [
      code,
      keysIn(names).filter((key) => keys.has(key)).length,
    ]),
  );
  return [...scores].reduce(
    (best, [code, score]) => (score > Math.max(scores.get(best) ?? 0, 1) ? code : best),
    own,
  );
}

function headerWords(locales: Locale[]): Vocabulary['headers'] {
  const shared: Record<string, string> = SHARED.headers;
  const said = (keys: MessageKey[] = []) => locales.flatMap(({ t }) => keys.map((key) => wordKey(t(key))));
  const written = (field: string) =>
    [shared, ...locales.map(({ spoken }) => spoken.headers)].flatMap((words) => keysIn(words?.[field]));
  const fields = Object.entries(FIELD_NAMES).map(([field, key]) => [
    field,
    [...said([key]), ...written(field), ...said(OTHER_HEADERS[field as Field])],
  ]);
  return { ...Object.fromEntries(fields), reference: written('reference') };
}

const meaningsIn = (locales: Locale[]) =>
  new Map([
    ...[SHARED, ...locales.map(({ spoken }) => spoken)]
      .flatMap(({ meanings = {} }) => Object.entries(meanings))
      .flatMap(([meaning, list]) => keysIn(list).map((key) => [key, meaning])),
    ...locales.flatMap(({ t }) => [
      [wordKey(t('ledger.broughtForward')), 'opening'],
      ...Object.entries(MEANING_NAMES).map(([meaning, key]) => [wordKey(t(key)), meaning]),
    ]),
  ] as [string, Meaning][]);

const monthsIn = (locales: Locale[]) =>
  new Map([
    ...SHARED.months.flatMap((names, index) => keysIn(names).map((name) => [name, index + 1] as const)),
    ...locales
      .flatMap(({ spoken }) => Object.entries(spoken.months ?? {}))
      .flatMap(([month, names]) => spellings(names).map((name) => [dateKey(name), Number(month)] as const)),
    ...locales.flatMap(
      ({
        spoken,
        gregorian: {
          monthNames: { long, short, inDates, shortInDates },
        },
      }) =>
        [
          long.map((name) => name.slice(0, 3)).filter((name) => /^\w+$/.test(name)),
          shortInDates,
          short,
          inDates,
          long,
        ]
          .filter((names) => new Set(names).size === 12)
          .flatMap((names) =>
            ['', ...spellings(spoken.beginnings)].flatMap((start) =>
              names.map((name, index) => [dateKey(start + name), index + 1] as const),
            ),
          ),
    ),
  ]);

function walletCalled(locale: Locale, written: string): ReturnType<Vocabulary['walletCalled']> {
  const { t } = locale;
  const [before = '', after = ''] = t('wallet.ofShop', { name: '\n' })
    .replace(/[\u2066-\u2069]/g, '')
    .split('\n');
  const isShops =
    written.startsWith(before) && written.endsWith(after) && written.length > (before + after).length;
  const name = isShops ? written.slice(before.length, written.length - after.length) : written;
  const shared: Record<string, string> = SHARED.wallets;
  const fits = (kind: keyof typeof KIND_NAMES) =>
    [wordKey(t(KIND_NAMES[kind])), ...keysIn(shared[kind])].some((word) => wordKey(name).includes(word));
  const scope = isShops ? 'business' : 'personal';
  const plain = WALLET_KINDS.find((kind) => walletName(locale, { name: null, kind, scope }) === name);
  return { name, kind: plain ?? WALLET_KINDS.find(fits) ?? 'bank', scope, isPlain: !!plain };
}

function exportWith({ t }: Locale, header: string[]): ReturnType<Vocabulary['exportWith']> {
  const keys = header.map(wordKey);
  const has = (key: MessageKey) => keys.includes(wordKey(t(key)));
  if (has('export.promised') && has('common.amount') && has('common.type')) return 'entries';
  return (['transactions', 'customers'] as const).find((kind) =>
    EXPORTED_FIELDS[kind].every((field, column) => keys[column] === wordKey(t(FIELD_NAMES[field]))),
  );
}

/** Loads the language in use, and that of the file if its first `cells` show another. The file's wins a clash. */
export async function importVocabulary(
  settings: LocaleSettings,
  today: Day,
  cells: string[] = [],
): Promise<Vocabulary> {
  const own = await loadLocale(settings);
  const language = languageOf(cells, own.language);
  const ofFile = language === own.language ? own : await loadLocale({ ...settings, language });
  const locales = [...new Set([own, ofFile])];
  const weekdays = locales.flatMap(({ weekdayNames: { long, short } }) => [...long, ...short].map(dateKey));

  return {
    headers: headerWords([...locales].reverse()),
    meanings: meaningsIn(locales),
    dates: {
      today,
      dateOrder: own.dateOrder,
      months: monthsIn(locales),
      weekdays: new Set([...keysIn(SHARED.weekdays), ...weekdays]),
      small: new Set(
        listOf(
          locales.map(({ spoken }) => spoken),
          'small',
        ).flatMap((word) => dateKey(word).split(' ')),
      ),
    },
    currencyNames: new Map(
      locales.flatMap(({ currencyName }) =>
        CURRENCIES.flatMap((code) =>
          [code, currencyName(code)].map((name) => [wordKey(name), code] as const),
        ),
      ),
    ),
    signsOf: (currency) => [...new Set(locales.flatMap(({ numberStyle }) => numberStyle.signsOf(currency)))],
    presets: (['expense', 'income'] as const).flatMap((kind) =>
      STARTING_CATEGORIES[kind].map((preset) => ({
        kind,
        preset,
        name: categoryName(ofFile, { preset, name: preset }),
      })),
    ),
    walletCalled: (name) => walletCalled(ofFile, name),
    exportWith: (header) => exportWith(ofFile, header),
  };
}
