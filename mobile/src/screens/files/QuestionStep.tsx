import { useLocale, type Locale } from '#/i18n';
import { SectionTitle } from '#/kit/layout/Card';
import { Row } from '#/kit/layout/Row';
import { readDay } from '#/lib/files/import/dates';
import { numberIn } from '#/lib/files/import/money';
import { parseNumber } from '#/lib/money/numberText';
import type { ImportFile } from '#/services/files/import/file';
import { StepFrame } from './StepFrame';
import type { Answers, StepProps } from './useImport';

const ORDERS = { dmy: 'import.dayFirst', mdy: 'import.monthFirst', ymd: 'import.yearFirst' } as const;
const MARKS = { '.': 'import.decimalPoint', ',': 'import.decimalComma' } as const;

interface Question {
  title: string;
  /** `reading` is what the example means if this is the answer. */
  options: { way: string; reading?: string; answer: Partial<Answers> }[];
}

function firstQuestion(locale: Locale, file: ImportFile, { order, decimal }: Answers): Question {
  const { t } = locale;
  if (typeof order !== 'string') {
    const options = order.ways.map((way) => {
      const day = readDay(order.text, way, file.vocabulary.dates);
      return {
        way: t(ORDERS[way]),
        reading: day ? locale.dayInFull(day) : undefined,
        answer: { order: way },
      };
    });
    return { title: t('import.askDate', { text: order.text }), options };
  }
  if (typeof decimal !== 'string') {
    const options = decimal.ways.map((way) => {
      const number = parseNumber(numberIn(decimal.text), way);
      const thousandths = number && Math.round(Number(number.units) * 10 ** (3 - number.places));
      const reading = thousandths ? locale.quantityText(thousandths) : undefined;
      return { way: t(MARKS[way]), reading, answer: { decimal: way } };
    });
    return { title: t('import.askDecimal', { text: decimal.text }), options };
  }
  return {
    title: t('import.askDirection'),
    options: [
      { way: t('import.allExpenses'), answer: { direction: 'expense' } },
      { way: t('import.allIncome'), answer: { direction: 'income' } },
    ],
  };
}

/** Asks what the file cannot tell. No answer is preselected, since a guess could misread every row. */
export function QuestionStep({ flow, step: { file, answers } }: StepProps<'question'>) {
  const { title, options } = firstQuestion(useLocale(), file, answers);
  return (
    <StepFrame error={flow.error}>
      <SectionTitle title={title} />
      {options.map(({ way, reading, answer }) => (
        <Row
          card
          key={way}
          title={reading ?? way}
          caption={reading && way}
          label={reading ? `${reading}, ${way}` : way}
          end="next"
          onPress={() => flow.answer(file, { ...answers, ...answer })}
        />
      ))}
    </StepFrame>
  );
}
