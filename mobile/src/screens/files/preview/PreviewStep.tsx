import { useMemo, useState } from 'react';
import { useLocale } from '#/i18n';
import { Segments } from '#/kit/controls/Segments';
import { SectionTitle } from '#/kit/layout/Card';
import { List } from '#/kit/layout/List';
import { Notice } from '#/kit/layout/Status';
import { Text } from '#/kit/text/Text';
import { StepFrame } from '#/screens/files/StepFrame';
import type { StepProps } from '#/screens/files/useImport';
import { Findings } from './Findings';
import { ItemRow, type AnyItem } from './ItemRow';

export function PreviewStep({ flow, step: { file, preview } }: StepProps<'preview'>) {
  const { t, period } = useLocale();
  const { drafts, repeats } = preview;
  const { chosen, keepRepeats } = file.answers;
  const [onlyLeftOut, setOnlyLeftOut] = useState(false);
  const items: AnyItem[] = preview.items;
  // The second row of a transfer comes in with the first.
  const isLeftOut = ({ cause }: AnyItem) => !!cause && cause.key !== 'import.otherSide';
  const leftOut = useMemo(() => items.filter(isLeftOut), [items]);
  const toggle = ({ id, cause }: AnyItem) => flow.answer(file, { chosen: { ...chosen, [id]: !!cause } });

  const header = (
    <>
      <SectionTitle title={t('import.ready', { rows: drafts.length })} />
      {preview.period && <Text tone="inkSoft">{period(preview.period)}</Text>}
      {leftOut.length > 0 && <Notice kind="warning" text={t('import.leftOut', { rows: leftOut.length })} />}
      {repeats > 0 && (
        <>
          <Notice kind="warning" text={t('import.repeats', { rows: repeats })} />
          <Segments
            label={t('import.repeats', { rows: repeats })}
            value={keepRepeats}
            onChange={(keep) => flow.answer(file, { keepRepeats: keep })}
            options={[
              { value: false, label: t('import.skipRepeats') },
              { value: true, label: t('import.keepRepeats') },
            ]}
          />
        </>
      )}
      <Findings preview={preview} />
      <Text tone="inkSoft">{t('import.rowsHint')}</Text>
      {(leftOut.length > 0 || onlyLeftOut) && (
        <Segments
          label={t('ledger.show')}
          value={onlyLeftOut}
          onChange={setOnlyLeftOut}
          options={[
            { value: false, label: t('ledger.all') },
            { value: true, label: t('import.onlyLeftOut') },
          ]}
        />
      )}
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
        rows={onlyLeftOut ? leftOut : items}
        keyOf={({ id }) => String(id)}
        renderRow={(item) => <ItemRow item={item} onToggle={() => toggle(item)} />}
        header={header}
      />
    </StepFrame>
  );
}
