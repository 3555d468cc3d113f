import { StyleSheet } from 'react-native';
import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';
import { SelectField } from '#/kit/forms/SelectField';
import { Card, SectionTitle } from '#/kit/layout/Card';
import { Stack } from '#/kit/layout/Layout';
import { List } from '#/kit/layout/List';
import { Notice } from '#/kit/layout/Status';
import { Figure } from '#/kit/text/Amount';
import { Text } from '#/kit/text/Text';
import { FIELD_NAMES, type ImportKind } from '#/lib/files/import/fields';
import { hasLoneAmount, type Direction } from '#/lib/files/import/questions';
import type { LeftOut } from '#/lib/files/import/rows';
import type { Choices, ImportTotal } from '#/services/files/import/preview';
import { space } from '#/theme';
import { StepFrame } from './StepFrame';
import type { StepProps } from './useImport';

const SHOWN_LENGTH = 200;

function TotalCard({ kind, currency, plus, minus, opening }: ImportTotal & { kind: ImportKind }) {
  const { t } = useLocale();
  const customers = kind === 'customers';
  return (
    <Card>
      <Text variant="label">{currency}</Text>
      <Figure label={t(customers ? 'ledger.toCollect' : 'common.income')} value={plus} currency={currency} />
      <Figure
        label={t(customers ? 'ledger.advancesHeld' : 'common.expense')}
        value={minus}
        currency={currency}
      />
      {opening !== 0 && <Figure label={t('transaction.opening')} value={opening} currency={currency} />}
      {!customers && <Figure label={t('history.net')} value={plus - minus + opening} currency={currency} />}
    </Card>
  );
}

function LeftOutRow({ row, cause: { key, values, field } }: LeftOut) {
  const { t } = useLocale();
  const cause = t(key, field ? { ...values, name: t(FIELD_NAMES[field]) } : values);
  return (
    <Stack accessible gap="xs" style={styles.leftOut}>
      <Text>{t('import.line', { line: row.line, cause })}</Text>
      <Text variant="caption" tone="inkSoft">
        {row.cells.filter(Boolean).join(' · ').slice(0, SHOWN_LENGTH)}
      </Text>
    </Stack>
  );
}

export function PreviewStep({ flow, step: { file, choices, preview } }: StepProps<'preview'>) {
  const { t, period } = useLocale();
  const { kind, drafts, totals, leftOut, repeats, newCategories, newProjects } = preview;
  const change = (changes: Partial<Choices>) => flow.answer(file, { ...choices, ...changes });

  const header = (
    <>
      <SectionTitle title={t('import.ready', { rows: drafts.length })} />
      {leftOut.length > 0 && <Notice kind="warning" text={t('import.leftOut', { rows: leftOut.length })} />}
      {preview.period && <Text tone="inkSoft">{period(preview.period)}</Text>}
      {repeats > 0 && (
        <>
          <Notice kind="warning" text={t('import.repeats', { rows: repeats })} />
          <Segments
            label={t('import.repeats', { rows: repeats })}
            value={choices.keepRepeats}
            onChange={(keepRepeats) => change({ keepRepeats })}
            options={[
              { value: false, label: t('import.skipRepeats') },
              { value: true, label: t('import.keepRepeats') },
            ]}
          />
        </>
      )}
      {totals.map((total) => (
        <TotalCard key={total.currency} kind={kind} {...total} />
      ))}
      {hasLoneAmount(choices.columns) && (
        <SelectField<Direction>
          label={t('import.askDirection')}
          value={choices.direction}
          onChange={(direction) => change({ direction })}
          options={[
            { value: 'signed', label: t('import.bySign') },
            { value: 'expense', label: t('import.allExpenses') },
            { value: 'income', label: t('import.allIncome') },
          ]}
        />
      )}
      {newCategories ? (
        <Text tone="inkSoft">{t('import.newCategories', { number: newCategories })}</Text>
      ) : null}
      {newProjects ? <Text tone="inkSoft">{t('import.newProjects', { number: newProjects })}</Text> : null}
      {leftOut.length > 0 && <SectionTitle title={t('import.leftOut', { rows: leftOut.length })} />}
    </>
  );

  return (
    <StepFrame
      list
      error={flow.error}
      action={{
        label: t('import.confirm'),
        disabled: drafts.length === 0,
        onPress: () => flow.store(file, preview),
      }}
    >
      <List
        rows={leftOut}
        keyOf={({ row }) => String(row.line)}
        renderRow={(left) => <LeftOutRow {...left} />}
        header={header}
      />
    </StepFrame>
  );
}

const styles = StyleSheet.create({ leftOut: { paddingVertical: space.sm } });
