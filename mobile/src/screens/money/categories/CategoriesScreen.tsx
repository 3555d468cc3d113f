import type { Category, TransactionType } from '@ledger/shared';
import { useState } from 'react';
import { CategoryDisc } from '#/components/money/CategoryDisc';
import { TypeSegments } from '#/components/money/TypeSegments';
import { categoryUse } from '#/db/money/categories';
import { attempt, deleteWithUndo } from '#/hooks/actions';
import { useCategories } from '#/hooks/money/useCategories';
import { useLocale } from '#/i18n';
import { IconButton } from '#/kit/controls/Button';
import { Line, Stack } from '#/kit/layout/Layout';
import { List } from '#/kit/layout/List';
import { Row } from '#/kit/layout/Row';
import { Screen } from '#/kit/layout/Screen';
import { EmptyState } from '#/kit/layout/Status';
import { confirmDelete } from '#/kit/overlays/questions';
import { lookOf } from '#/lib/money/categoryLook';
import { readBook } from '#/stores/book';
import { CategorySheet } from './CategorySheet';

export function CategoriesScreen() {
  const { t } = useLocale();
  const [kind, setKind] = useState<TransactionType>('expense');
  const [editing, setEditing] = useState<{ category?: Category } | null>(null);
  const categories = useCategories()?.all.filter((category) => category.kind === kind);

  async function remove({ id, name }: Category) {
    const use = await readBook(categoryUse, id);
    const message = [
      ...(use.transactions ? [t('category.deleteMoves', { count: use.transactions })] : []),
      ...(use.budgets ? [t('category.deleteTakesBudgets', { count: use.budgets })] : []),
    ];
    const title = t('common.deleteQuestion', { name });
    if (await confirmDelete(title, message)) await deleteWithUndo('categories', [id]);
  }

  return (
    <Screen
      list
      title={t('category.title')}
      add={{ label: t('category.add'), onPress: () => setEditing({}) }}
    >
      <List
        header={<TypeSegments value={kind} onChange={setKind} />}
        rows={categories}
        keyOf={({ id }) => id}
        empty={<EmptyState text={t('category.empty')} />}
        renderRow={(category) => (
          <Line gap="none">
            <Stack grow>
              <Row
                leading={<CategoryDisc {...lookOf(category)} />}
                title={category.name}
                label={t('category.editNamed', { name: category.name })}
                end="edit"
                onPress={() => setEditing({ category })}
              />
            </Stack>
            <IconButton
              icon="delete"
              tone="inkSoft"
              label={t('category.deleteNamed', { name: category.name })}
              onPress={() => void attempt(() => remove(category))}
            />
          </Line>
        )}
      />
      {editing && <CategorySheet kind={kind} category={editing.category} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
