import { MAX_AMOUNT, MAX_LENGTH } from '@ledger/shared';
import type { CsvRow } from '#/lib/files/csv/read';
import { decimalsOf } from '#/lib/money/currencies';
import { inSteps, stepOf, type Progress } from '#/lib/progress';
import { readText, Refusal } from '#/lib/refusal';
import { bookCalendar } from '#/lib/time/calendars';
import type { Day } from '#/lib/time/days';
import { DATE_ORDERS, dateText, LIKE_CALENDARS, readDay } from './dates';
import { NUMBER_FIELDS, type Field } from './fields';
import { currencyReader, decideDecimal, isBlank, readNumber, signIn } from './money';
import { ask, meaningKey } from './questions';
import { decideColumn, remembered, type Doubt } from './readings';
import { cellOf, reject, rejectCell, type Source } from './rows';
import { textColumns } from './unused';
import { localDay } from './utcDays';
import { wordKey, type Meaning } from './words';

/** What programs write where there is nothing. */
const NOTHING = /^(null|nil|none|n\/?a|nan|#n\/a|undefined|true|false|0x[\da-f]+|[-–—]+)$/i;

/** What the file itself shows outranks an answer, which may be remembered from another file. */
const settled = <Way extends string>(found: Way | Doubt<Way>, answer: Way | undefined) =>
  typeof found === 'string' ? found : (found.ways.find((way) => way === answer) ?? found);

/** In any other book, each date's own year tells. */
function calendarOfDates(days: Set<string>, { answers, vocabulary: { dates } }: Source) {
  if (bookCalendar() !== 'ethiopic') return undefined;
  const found = decideColumn(
    days,
    LIKE_CALENDARS,
    (text, calendar) =>
      DATE_ORDERS.map((order) => readDay(text, order, { ...dates, calendar })).join('') || null,
  );
  const calendar = settled(found, answers.calendar);
  if (typeof calendar !== 'string') ask({ about: 'calendar', ...calendar });
  return calendar;
}

async function spellingOf(source: Source, progress: Progress) {
  const { kind, table, answers, vocabulary } = source;
  const { columns } = answers;
  const numberColumns = NUMBER_FIELDS.flatMap((field) => columns[field] ?? []);
  const [dates, numbers] = [new Set<string>(), new Map<string, string>()];
  function gather(row: CsvRow) {
    const date = cellOf(row, columns.date);
    // A row of totals has no date, and its figures say nothing about the others.
    if (kind === 'transactions' && !/\p{Nd}/u.test(date)) return;
    dates.add(date);
    for (const column of numberColumns) {
      // Which digits an amount has says nothing of its marks, so one of each shape will do.
      const [text, shape] = [cellOf(row, column), cellOf(row, column).replace(/[2-9]/g, '1')];
      if (!numbers.has(shape)) numbers.set(shape, text);
    }
  }
  await inSteps(table.rows, gather, progress);
  const days = new Set(await inSteps([...dates], dateText, progress));
  await progress(1);
  const dateWords = { ...vocabulary.dates, calendar: calendarOfDates(days, source), isOwn: source.isOwn };
  const readingsOf = remembered((text) => DATE_ORDERS.map((way) => readDay(text, way, dateWords)));
  await inSteps([...days], readingsOf, progress);
  const found = decideColumn(
    days,
    DATE_ORDERS,
    (text, way) => readingsOf(text)[DATE_ORDERS.indexOf(way)] ?? null,
  );
  const [order, decimal] = [
    settled(found, answers.order),
    settled(decideDecimal(numbers.values()), answers.decimal),
  ];
  if (typeof order !== 'string') ask({ about: 'order', calendar: dateWords.calendar, ...order });
  if (typeof decimal !== 'string') ask({ about: 'decimal', ...decimal });
  return { order, decimal, dateWords };
}

/** The readers of single cells, which all kinds of import share. Those that cannot read reject the row. */
export async function cellReaders(source: Source, progress: Progress) {
  const { table, answers, vocabulary } = source;
  const { columns, currency: assumed } = answers;
  const { order, decimal, dateWords } = await spellingOf(source, stepOf(progress, 0, 0));
  const cell = (row: CsvRow, field: Field) => cellOf(row, columns[field]);
  const isUtc = /\b(utc|gmt)\b(?! ?[+-])/i.test(table.header[columns.date ?? -1] ?? '');
  const dayOfText = remembered((text) => readDay(text, order, dateWords));
  const dayIn = remembered((text): Day | null => {
    const day = dayOfText(dateText(text));
    return day && localDay(day, text, isUtc);
  });
  const signsOf = remembered(vocabulary.signsOf);
  const currencyOf = currencyReader(vocabulary);
  const keyOf = remembered(wordKey);
  await progress(0);
  const otherTexts = textColumns(source);
  /** The lines on which something was changed to fit. */
  const changed = {
    rounded: new Set<number>(),
    shortened: new Set<number>(),
    thirdDecimal: new Set<number>(),
  };

  function named(text: string, otherwise: string): string | null {
    const code = text ? currencyOf(text, otherwise) : otherwise;
    return code instanceof Refusal ? reject({ key: code.key, values: code.values }) : code;
  }
  const currencyIn = remembered((text) => named(text, assumed));

  function fitted(row: CsvRow, text: string, most: number): string {
    if (text.length > most) changed.shortened.add(row.line);
    return text && (readText(text.slice(0, most), most) as string);
  }

  /** An empty cell is zero. The currency comes from its own column, or else from the amount's sign. */
  function money(row: CsvRow, field: Field, text = cell(row, field)): { amount: number; currency: string } {
    const stated = cell(row, 'currency');
    const ofRow = currencyIn(stated) ?? rejectCell('currency', stated);
    if (isBlank(text) || text === 'null') return { amount: 0, currency: ofRow };
    const sign = signIn(text);
    const ofSign = named(sign, ofRow);
    const currency = ofSign ?? ofRow;
    if (stated && currency !== ofRow)
      reject({ key: 'import.otherCurrency', values: { sign, currency: ofRow } });
    // Spreadsheets show zero as a dash, beside the currency's sign.
    if (sign && isBlank(text.replace(/\p{Sc}/gu, ''))) return { amount: 0, currency };
    const signs = sign ? [...signsOf(currency), ...(ofSign ? [sign] : [])] : [];
    const { value, lost } = readNumber(text, decimal, 2, signs) ?? rejectCell(field, text);
    if (Math.abs(value) > MAX_AMOUNT) reject({ key: 'amount.tooLarge', values: { most: MAX_AMOUNT / 100 } });
    if (lost) changed.rounded.add(row.line);
    if (
      lost &&
      field !== 'balance' &&
      decimalsOf(currency) === 3 &&
      readNumber(text, decimal, 3, signs)!.value % 10
    )
      changed.thirdDecimal.add(row.line);
    return { amount: value, currency };
  }

  return {
    cell,
    changed,
    decimal,
    money,
    dayIn,
    day: (row: CsvRow): Day => dayIn(cell(row, 'date')) ?? rejectCell('date', cell(row, 'date')),

    /** Her answer about a word, or else what the vocabulary has. */
    meaning: (field: Field, word: string): Meaning | undefined =>
      word
        ? (answers.meanings[meaningKey(field, keyOf(word))] ?? vocabulary.meanings.get(keyOf(word)))
        : undefined,

    name(row: CsvRow, field: Field, most: number): string {
      const text = cell(row, field);
      return !text || text === 'null' ? '' : fitted(row, text.replace(/\s+/g, ' '), most);
    },

    /** The note, then `more` and the text of every column that has no other use. */
    note(row: CsvRow, more = ''): string {
      const texts = [cell(row, 'note')];
      if (more) texts.push(more);
      for (const column of otherTexts) {
        const text = cellOf(row, column);
        if (text && !NOTHING.test(text) && !texts.includes(text) && text !== cell(row, 'category'))
          texts.push(text);
      }
      return fitted(row, texts.filter(Boolean).join(' · '), MAX_LENGTH.note);
    },
  };
}

export type Cells = Awaited<ReturnType<typeof cellReaders>>;
