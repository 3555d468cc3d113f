import type { Product } from '@ledger/shared';
import { havePast } from '#/db/stock/past';
import { changeProduct, getProduct } from '#/db/stock/products';
import { retireProduct, undoRetiring } from '#/db/stock/retire';
import { deleteWithUndo, offerUndo } from '#/hooks/actions';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { ArchiveButton } from '#/kit/forms/ArchiveButton';
import { DeleteButton } from '#/kit/forms/DeleteButton';
import type { FormActions } from '#/kit/forms/form';
import { Line } from '#/kit/layout/Layout';
import { writeBook } from '#/stores/book';
import { quantityIn } from '#/i18n/names/stock';

interface Props {
  product: Product;
  form: FormActions;
  /** Stores what has been typed. */
  onSave: () => Promise<void>;
}

export function StoredProductActions({ product: { id, name, unit, archived }, form, onSave }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const hasPast = useRead(havePast, [id]);
  const left = useRead(getProduct, id)?.inStock;
  const done = t('stock.archivedNamed', { name });
  // What Delete does and says depends on these.
  if (hasPast === undefined || left === undefined) return null;

  async function toggleArchived() {
    await onSave();
    await writeBook(changeProduct, id, { archived: !archived });
    if (!archived) offerUndo(done, changeProduct, id, { archived: false });
    form.close();
  }

  const retire = async () => offerUndo(done, undoRetiring, id, await writeBook(retireProduct, id));
  const retiring = [
    t('stock.hasPast'),
    ...(left ? [t('stock.leftIsRemoved', { quantity: quantityIn(locale, left, unit) })] : []),
  ];
  return (
    <Line wrap>
      <ArchiveButton archived={archived} onToggle={() => form.run(toggleArchived)} />
      {!(hasPast && archived && !left) && (
        <DeleteButton
          form={form}
          question={t('common.deleteQuestion', { name })}
          message={hasPast ? retiring.join(' ') : undefined}
          onDelete={hasPast ? retire : () => deleteWithUndo('products', [id])}
        />
      )}
    </Line>
  );
}
