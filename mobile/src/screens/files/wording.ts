import type { Locale } from '#/i18n';
import { MEANING_NAMES } from '#/i18n/names/files';
import { readDay } from '#/lib/files/import/dates';
import { FIELD_NAMES, withColumn } from '#/lib/files/import/fields';
import { numberIn } from '#/lib/files/import/money';
import type { Answers, Direction, Example, Question } from '#/lib/files/import/questions';
import { profileOf } from '#/lib/files/import/unused';
import { parseNumber } from '#/lib/money/numberText';
import type { ImportFile } from '#/services/files/import/file';

const ORDERS = { dmy: 'import.dayFirst', mdy: 'import.monthFirst', ymd: 'import.yearFirst' } as const;
const MARKS = { '.': 'import.decimalPoint', ',': 'import.decimalComma' } as const;
const SHOWN_LENGTH = 60;

export interface Worded<Answer> {
  title: string;
  hint?: string;
  options: { title: string; caption?: string; answer: Answer }[];
}

export const columnName = ({ t }: Locale, { table }: ImportFile, column: number): string =>
  table.header[column]?.slice(0, SHOWN_LENGTH) || t('import.column', { number: column + 1 });

/** A question in words, with what each of its answers changes. */
export function worded(locale: Locale, file: ImportFile, question: Question): Worded<Partial<Answers>> {
  const { t, money } = locale;
  const { columns, meanings, passed } = file.answers;
  const rowOf = ({ text, amount, currency }: Example) =>
    [text.slice(0, SHOWN_LENGTH), money(amount, currency)].filter(Boolean).join(', ');
  const examplesOf = (column: number) =>
    t('import.example', {
      text: profileOf(file.table, column, file.vocabulary)
        .cells.slice(0, 3)
        .join(' · ')
        .slice(0, SHOWN_LENGTH),
    });

  switch (question.about) {
    case 'calendar':
      return {
        title: t('import.askDate', { text: question.text }),
        options: question.ways.map((calendar) => ({
          title: locale.calendarNames[calendar],
          answer: { calendar },
        })),
      };
    case 'order':
      return {
        title: t('import.askDate', { text: question.text }),
        options: question.ways.map((order) => {
          const words = { ...file.vocabulary.dates, calendar: question.calendar };
          const [day, way] = [readDay(question.text, order, words), t(ORDERS[order])];
          return {
            ...(day ? { title: locale.dayInFull(day), caption: way } : { title: way }),
            answer: { order },
          };
        }),
      };
    case 'decimal':
      return {
        title: t('import.askDecimal', { text: question.text }),
        options: question.ways.map((decimal) => {
          const { units, places } = parseNumber(numberIn(question.text), decimal)!;
          const title = locale.quantityText(Math.round(Number(units) * 10 ** (3 - places)));
          return { title, caption: t(MARKS[decimal]), answer: { decimal } };
        }),
      };
    case 'fee':
      return {
        title: t('import.askFee', {
          row: rowOf(question.example),
          fee: money(question.fee, question.example.currency),
        }),
        options: [
          { title: t('import.feeOnTop'), answer: { feeInside: false } },
          { title: t('import.feeInside'), answer: { feeInside: true } },
        ],
      };
    case 'column':
      return {
        title: t('import.askColumn', { name: columnName(locale, file, question.column) }),
        hint: examplesOf(question.column),
        options: [
          { title: t('import.noFigure'), answer: { passed: [...passed, question.column] } },
          ...question.fields.map((field) => ({
            title: t(FIELD_NAMES[field]),
            answer: { columns: withColumn(columns, field, question.column) },
          })),
        ],
      };
    case 'word':
    case 'row':
      return {
        title: t(question.about === 'word' ? 'import.askWord' : 'import.askRow', {
          text: question.text.slice(0, 2 * SHOWN_LENGTH),
        }),
        options: question.meanings.map((meaning) => ({
          title: t(MEANING_NAMES[meaning]),
          answer: { meanings: { ...meanings, [question.key]: meaning } },
        })),
      };
    default: {
      const isDebt = question.about === 'debt';
      const answerFor = (way: number) => {
        const direction = (way * question.moneyIn) as Direction;
        return question.about === 'firstDirection'
          ? { firstDirection: direction }
          : { direction, signs: question.signs };
      };
      return {
        title: t(isDebt ? 'import.askDebt' : 'import.askWay', { row: rowOf(question.example) }),
        hint: question.about === 'firstDirection' ? undefined : t('import.directionHint'),
        options: [
          { title: t(isDebt ? 'suppliers.willGive' : 'import.moneyOut'), answer: answerFor(-1) },
          { title: t(isDebt ? 'ledger.toCollect' : 'import.moneyIn'), answer: answerFor(1) },
          ...question.columns.map((column) => ({
            title: t('import.columnTells', { name: columnName(locale, file, column) }),
            caption: examplesOf(column),
            answer: { columns: withColumn(columns, 'type', column) },
          })),
        ],
      };
    }
  }
}
