import type { Category } from '@ledger/shared';
import { useState } from 'react';
import { recategorize, typesAmong } from '#/db/history/recategorize';
import { listedIds, stillKept } from '#/db/history/selection';
import { attempt, deleteWithUndo, offerUndo } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { Line } from '#/kit/layout/Layout';
import { PickerSheet } from '#/kit/overlays/PickerSheet';
import { confirmDelete } from '#/kit/overlays/questions';
import { Text } from '#/kit/text/Text';
import { Refusal } from '#/lib/refusal';
import { WALLETS_OF } from '#/lib/history/filter';
import type { History, HistoryPages } from '#/screens/history/useHistory';
import type { Selection } from '#/screens/history/useSelection';
import { readBook, writeBook } from '#/stores/book';
import { textRoom } from '#/platform/host';
import { space, themedStyles } from '#/theme';
import { MoveToWallet } from './MoveToWallet';

interface Props {
  history: History;
  pages: HistoryPages;
  selection: Selection;
}

/** What can be done to the selected rows, whether or not they are still in sight. */
export function SelectionBar({ history, pages, selection }: Props) {
  const { t } = useLocale();
  const styles = useStyles();
  const [fitting, setFitting] = useState<Category['kind'] | null>(null);
  const { scope } = history.view;
  const { size } = selection.ids;
  const selected = () => readBook(stillKept, scope, [...selection.ids]);

  async function remove() {
    const ids = await selected();
    if (!(await confirmDelete(t('history.deleteTitle', { count: ids.length })))) return;
    await deleteWithUndo(WALLETS_OF[scope] ? 'transactions' : 'ledgerEntries', ids);
    selection.end();
  }
  async function offerCategories() {
    const [type, ...others] = await readBook(typesAmong, await selected());
    if (!type || others.length > 0) throw new Refusal('history.mixedTypes');
    setFitting(type);
  }
  async function file(categoryId: string | null) {
    const undo = await writeBook(recategorize, [{ ids: await selected(), categoryId }]);
    offerUndo(t('history.categoryChanged'), recategorize, undo);
    selection.end();
  }
  const selectAll = async () => selection.add(await readBook(listedIds, pages.filter));
  const does = (action: () => Promise<void>) => () => void attempt(action);
  const categories = history.categories?.all.filter(({ kind }) => kind === fitting) ?? [];

  return (
    <Line gap="none" wrap style={styles.bar}>
      <IconButton icon="close" label={t('common.cancel')} onPress={selection.end} />
      <Text variant={size > 0 ? 'button' : 'label'} aria-live="polite" style={styles.count}>
        {size > 0 ? t('history.selected', { number: size }) : t('history.selectHint')}
      </Text>
      <Line gap="none">
        <IconButton icon="select" label={t('history.selectAll')} onPress={does(selectAll)} />
        {WALLETS_OF[scope] && (
          <IconButton
            icon="category"
            label={t('history.changeCategory')}
            onPress={does(offerCategories)}
            disabled={size === 0}
          />
        )}
        {WALLETS_OF[scope] && <MoveToWallet scope={WALLETS_OF[scope]} selection={selection} />}
        <IconButton
          icon="delete"
          tone="lossInk"
          label={t('common.delete')}
          onPress={does(remove)}
          disabled={size === 0}
        />
      </Line>
      {fitting && (
        <PickerSheet<string | null>
          title={t('history.changeCategory')}
          options={[
            ...categories.map(({ id, name }) => ({ value: id, label: name })),
            { value: null, label: t('category.none') },
          ]}
          selected={[]}
          onPick={(categoryId) => void attempt(() => file(categoryId))}
          onClose={() => setFitting(null)}
        />
      )}
    </Line>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: {
    justifyContent: 'flex-end',
    padding: space.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.panel,
  },
  count: { flexGrow: 1, flexBasis: textRoom(104) },
}));
