import { useLocale } from '#/i18n';
import { SectionTitle } from '#/kit/layout/Card';
import { Row } from '#/kit/layout/Row';
import { Text } from '#/kit/text/Text';
import type { Opening } from '#/services/files/import/file';
import { StepFrame } from './StepFrame';
import type { StepProps } from './useImport';
import { worded, type Worded } from './wording';

interface Props<Answer> extends Worded<Answer> {
  error: string | undefined;
  onAnswer: (answer: Answer) => void;
}

/** No answer is preselected, since a guess could misread every row. */
function Asked<Answer>({ title, hint, options, error, onAnswer }: Props<Answer>) {
  return (
    <StepFrame error={error}>
      <SectionTitle title={title} />
      {hint && <Text tone="inkSoft">{hint}</Text>}
      {options.map(({ answer, ...words }, index) => (
        <Row card key={`${title} ${index}`} {...words} end="next" onPress={() => onAnswer(answer)} />
      ))}
    </StepFrame>
  );
}

export function QuestionStep({ flow, step: { file, question } }: StepProps<'question'>) {
  return (
    <Asked
      {...worded(useLocale(), file, question)}
      error={flow.error}
      onAnswer={(answer) => flow.answer(file, answer)}
    />
  );
}

export function OpeningStep({ flow, step: { opening, question } }: StepProps<'opening'>) {
  const { t } = useLocale();
  const words: Worded<Partial<Opening>> =
    question.about === 'sheet'
      ? {
          title: t('import.askSheet'),
          options: question.sheets.map((title, sheet) => ({ title, answer: { sheet } })),
        }
      : {
          title: t('import.askEncoding'),
          options: question.samples.map(({ text, encoding }) => ({
            title: text,
            caption: encoding,
            answer: { encoding },
          })),
        };
  return (
    <Asked {...words} error={flow.error} onAnswer={(answer) => flow.reopen({ ...opening, ...answer })} />
  );
}
