import { useState } from 'react';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { SelectField } from '#/kit/forms/SelectField';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Text } from '#/kit/text/Text';
import { ENCODINGS } from '#/lib/files/csv/encodings';
import { FIELD_NAMES, FIELDS_OF, missingField, withColumn } from '#/lib/files/import/fields';
import type { Answers } from '#/lib/files/import/questions';
import { cellOf } from '#/lib/files/import/rows';
import { Destination } from './Destination';
import { StepFrame } from './StepFrame';
import type { StepProps } from './useImport';
import { columnName } from './wording';

const SHOWN_LENGTH = 60;
const EXAMPLE_ROWS = 50;

export function ColumnsStep({ flow, step: { file } }: StepProps<'columns'>) {
  const locale = useLocale();
  const { t } = locale;
  const { kind, table, opening } = file;
  const [edited, setEdited] = useState({ file, answers: file.answers });
  const answers = edited.file === file ? edited.answers : file.answers;
  const change = (changes: Partial<Answers>) => setEdited({ file, answers: { ...answers, ...changes } });
  const [tried, setTried] = useState(false);
  const { columns } = answers;
  const missing = missingField(kind, columns);

  const options = [
    { value: undefined, label: t('import.noColumn') },
    ...table.header.map((_name, column) => ({ value: column, label: columnName(locale, file, column) })),
  ];
  function exampleOf(column: number | undefined): string | undefined {
    const cells = table.rows.slice(0, EXAMPLE_ROWS).map((row) => cellOf(row, column));
    const text = cells.find((cell) => cell && cell !== '0')?.slice(0, SHOWN_LENGTH);
    return text && t('import.example', { text });
  }
  function proceed() {
    setTried(true);
    if (!missing) void flow.answer(file, answers);
  }

  return (
    <StepFrame
      error={tried && missing ? t('import.columnNeeded', { name: t(FIELD_NAMES[missing]) }) : flow.error}
      action={{ label: t('import.continue'), onPress: proceed }}
    >
      <SectionTitle title={opening.picked.name} />
      {file.isRemembered && (
        <Card>
          <Text>{t('import.remembered')}</Text>
          <Button look="secondary" label={t('import.askAgain')} onPress={() => flow.forget(file)} />
        </Card>
      )}
      <Destination file={file} answers={answers} onChange={change} />
      <Text tone="inkSoft">{t('import.columnsHint')}</Text>
      {FIELDS_OF[kind]
        .filter((field) => field !== 'unpaid' || file.isOwn)
        .map((field) => (
          <SelectField
            key={field}
            label={t(FIELD_NAMES[field])}
            options={options}
            value={columns[field]}
            hint={exampleOf(columns[field])}
            onChange={(column) => change({ columns: withColumn(columns, field, column) })}
          />
        ))}
      {file.format === 'csv' && (
        <SelectField
          label={t('import.encodingName')}
          hint={t('import.encodingHint')}
          options={ENCODINGS.map((value) => ({ value, label: value }))}
          value={opening.encoding ?? 'UTF-8'}
          onChange={(encoding) => flow.reopen({ ...opening, encoding })}
        />
      )}
    </StepFrame>
  );
}
