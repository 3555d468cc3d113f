import { MAX_LENGTH, type Category, type TransactionType } from '@ledger/shared';
import { saveCategory } from '#/db/money/categories';
import { useForm } from '#/hooks/useForm';
import { useLocale } from '#/i18n';
import { categoryName } from '#/i18n/names/money';
import { Button } from '#/kit/controls/Button';
import { TextField } from '#/kit/forms/Field';
import { Notice } from '#/kit/layout/Status';
import { Sheet } from '#/kit/overlays/Sheet';
import { lookOf, type CategoryLook } from '#/lib/money/categoryLook';
import { accepted, readName, Refusal } from '#/lib/refusal';
import { nameKey } from '#/lib/text/namesakes';
import { writeBook } from '#/stores/book';
import { LookFields } from './LookFields';

interface Props {
  kind: TransactionType;
  /** The one to change, with its name as shown. */
  category?: Category;
  onSaved?: (id: string) => void;
  onClose: () => void;
}

const NEW_LOOK: CategoryLook = { icon: 'other', color: 'blue' };

/** Adds a category, or changes its name, picture and colour. */
export function CategorySheet({ kind, category, onSaved, onClose }: Props) {
  const locale = useLocale();
  const { t } = locale;
  const form = useForm({ name: category?.name ?? '', ...(category ? lookOf(category) : NEW_LOOK) });
  const look = { icon: form.values.icon, color: form.values.color };

  const save = () =>
    void form.run(async () => {
      const name = accepted('name', readName(form.values.name, MAX_LENGTH.category));
      const none = t('category.none');
      if (nameKey(name) === nameKey(none)) throw new Refusal('category.duplicate', { name: none }, 'name');
      const id = await writeBook(saveCategory, { id: category?.id, kind, name, look }, (other) =>
        categoryName(locale, other),
      );
      onClose();
      onSaved?.(id);
    });

  return (
    <Sheet
      title={t(category ? 'category.edit' : 'category.add')}
      onClose={onClose}
      action={<Button label={t('common.save')} onPress={save} />}
    >
      <TextField
        label={t('common.name')}
        {...form.field('name')}
        autoFocus={!category}
        onSubmitEditing={save}
      />
      <LookFields value={look} onChange={form.set} />
      {form.error && <Notice kind="error" text={form.error} />}
    </Sheet>
  );
}
