import { useState } from 'react';
import { CurrencyField } from '#/components/money/CurrencyField';
import { useLocale } from '#/i18n';
import { SelectField } from '#/kit/forms/SelectField';
import { SectionTitle } from '#/kit/layout/Card';
import { Text } from '#/kit/text/Text';
import { FIELD_NAMES, FIELDS_OF, missingField, withColumn } from '#/lib/files/import/fields';
import { cellOf } from '#/lib/files/import/rows';
import { StepFrame } from './StepFrame';
import type { StepProps } from './useImport';

const SHOWN_LENGTH = 60;
const EXAMPLE_ROWS = 50;

export function ColumnsStep({ flow, step: { file } }: StepProps<'columns'>) {
  const { t } = useLocale();
  const { kind, table, proposal } = file;
  const [columns, setColumns] = useState(proposal.columns);
  const [currency, setCurrency] = useState(proposal.currency);
  const [tried, setTried] = useState(false);
  const missing = missingField(kind, columns);

  const options = [
    { value: undefined, label: t('import.noColumn') },
    ...table.header.map((name, column) => ({
      value: column,
      label: name.slice(0, SHOWN_LENGTH) || t('import.column', { number: column + 1 }),
    })),
  ];
  function exampleOf(column: number | undefined): string | undefined {
    const cells = table.rows.slice(0, EXAMPLE_ROWS).map((row) => cellOf(row, column));
    const text = cells.find((cell) => cell && cell !== '0')?.slice(0, SHOWN_LENGTH);
    return text && t('import.example', { text });
  }
  function proceed() {
    setTried(true);
    if (!missing) void flow.match(file, columns, currency);
  }

  return (
    <StepFrame
      error={tried && missing ? t('import.columnNeeded', { name: t(FIELD_NAMES[missing]) }) : flow.error}
      action={{ label: t('import.continue'), onPress: proceed }}
    >
      <SectionTitle title={file.name} />
      {table.rows.some((row) => !/^[A-Z]{3}$/.test(cellOf(row, columns.currency))) && (
        <CurrencyField label={t('import.defaultCurrency')} value={currency} onChange={setCurrency} />
      )}
      <Text tone="inkSoft">{t('import.columnsHint')}</Text>
      {FIELDS_OF[kind].map((field) => (
        <SelectField
          key={field}
          label={t(FIELD_NAMES[field])}
          options={options}
          value={columns[field]}
          hint={exampleOf(columns[field])}
          onChange={(column) => setColumns(withColumn(columns, field, column))}
        />
      ))}
    </StepFrame>
  );
}
