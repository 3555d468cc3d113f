import { useState } from 'react';
import { recategorize } from '#/db/history/recategorize';
import { attempt, deleteWithUndo, offerUndo } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { Line } from '#/kit/layout/Layout';
import { confirm } from '#/kit/overlays/Dialog';
import { PickerSheet } from '#/kit/overlays/PickerSheet';
import { showToast } from '#/kit/overlays/Toast';
import { Text } from '#/kit/text/Text';
import type { History, HistoryPages } from '#/screens/history/useHistory';
import type { Selection } from '#/screens/history/useSelection';
import { writeBook } from '#/stores/book';
import { space, themedStyles } from '#/theme';

interface Props {
  history: History;
  pages: HistoryPages;
  selection: Selection;
}

/** What can be done to the selected rows. */
export function SelectionBar({ history, pages, selection }: Props) {
  const { t } = useLocale();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const personal = pages.filter.scope === 'personal';
  const ids = selection.rows.map(({ id }) => id);
  const count = ids.length;
  const types = new Set(selection.rows.flatMap((row) => ('type' in row && !row.opening ? row.type : [])));

  async function apply(action: () => Promise<void>) {
    if (await attempt(action)) selection.end();
  }

  async function remove() {
    const question = {
      title: t('history.deleteTitle', { count }),
      yes: t('common.delete'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    await apply(() => deleteWithUndo(personal ? 'transactions' : 'ledgerEntries', ids));
  }

  const file = (categoryId: string | null) =>
    apply(async () =>
      offerUndo(
        t('history.categoryChanged'),
        recategorize,
        await writeBook(recategorize, [{ ids, categoryId }]),
      ),
    );
  const pick = () =>
    types.size > 1 ? showToast(t('history.mixedTypes'), { failed: true }) : setPicking(true);
  const fitting = history.categories?.all.filter(({ kind }) => types.has(kind)) ?? [];

  return (
    <Line gap="none" style={styles.bar}>
      <IconButton icon="close" label={t('common.cancel')} onPress={selection.end} />
      <Text variant="button" aria-live="polite" style={styles.count}>
        {count > 0 ? t('history.selected', { number: count }) : t('history.selectHint')}
      </Text>
      {personal && (
        <IconButton
          icon="category"
          label={t('history.changeCategory')}
          onPress={pick}
          disabled={types.size === 0}
        />
      )}
      <IconButton
        icon="delete"
        tone="lossInk"
        label={t('common.delete')}
        onPress={() => void remove()}
        disabled={count === 0}
      />
      {picking && (
        <PickerSheet<string | null>
          title={t('history.changeCategory')}
          options={[
            ...fitting.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('category.none') },
          ]}
          selected={[]}
          onPick={file}
          onClose={() => setPicking(false)}
        />
      )}
    </Line>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { padding: space.xs, borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.panel },
  count: { flex: 1 },
}));
