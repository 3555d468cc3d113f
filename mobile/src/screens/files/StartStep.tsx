import { useState } from 'react';
import { undoableImport, undoImport, type LastImport } from '#/db/files/imports';
import { act, say } from '#/hooks/job';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { Segments } from '#/kit/controls/Segments';
import { Card } from '#/kit/layout/Card';
import { Notice } from '#/kit/layout/Status';
import { confirmDelete } from '#/kit/overlays/questions';
import { Text } from '#/kit/text/Text';
import type { ImportKind } from '#/lib/files/import/fields';
import { writeBook } from '#/stores/book';
import { jobStore } from '#/stores/job';
import { StepFrame } from './StepFrame';
import type { ImportFlow } from './useImport';

const WORDS = {
  transactions: {
    name: 'files.transactions',
    hint: 'import.transactionsHint',
    undo: 'import.undoTransactions',
  },
  customers: { name: 'files.customers', hint: 'import.customersHint', undo: 'import.undoCustomers' },
  products: { name: 'tab.stock', hint: 'import.productsHint', undo: 'import.undoProducts' },
} as const;

function LastImportCard({ kind, fileName, count }: LastImport) {
  const { t } = useLocale();
  const busy = jobStore((state) => state.busy);

  async function undo() {
    if (!(await confirmDelete(t('import.undo'), t(WORDS[kind].undo)))) return;
    await writeBook(undoImport);
    say('import.undone');
  }

  return (
    <Card>
      <Text>{fileName}</Text>
      <Notice kind="done" text={t('import.done', { rows: count })} />
      <Button
        look="secondary"
        icon="undo"
        label={t('import.undo')}
        disabled={busy}
        onPress={() => act(undo)}
      />
    </Card>
  );
}

export function StartStep({ flow }: { flow: ImportFlow }) {
  const { t } = useLocale();
  const [kind, setKind] = useState<ImportKind>('transactions');
  const last = useRead(undoableImport);
  return (
    <StepFrame
      error={flow.error}
      action={{ label: t('import.chooseFile'), onPress: () => flow.choose(kind) }}
    >
      {last && <LastImportCard {...last} />}
      <Segments
        label={t('import.kind')}
        value={kind}
        onChange={setKind}
        options={(Object.keys(WORDS) as ImportKind[]).map((value) => ({
          value,
          label: t(WORDS[value].name),
        }))}
      />
      <Text tone="inkSoft">{t(WORDS[kind].hint)}</Text>
    </StepFrame>
  );
}
