import type { Scope, Transaction } from '@ledger/shared';
import { useRef, type ReactNode } from 'react';
import type { Form } from '#/kit/forms/form';
import { CategoryField } from './CategoryField';
import { NoteField } from './NoteField';
import { ProjectField } from './ProjectField';
import type { Values } from './values';

interface Props {
  form: Form<Values>;
  opening: boolean;
  scope: Scope;
  keptProject?: string | null;
  date: ReactNode;
}

/** What an income, an expense or an opening balance has beside its amount and wallet. */
export function EntryFields({ form, opening, scope, keptProject, date }: Props) {
  const type = form.values.mode === 'income' ? 'income' : 'expense';
  const category = form.field(`${type}Category`);
  const suggestedCategory = useRef<string>(null);

  function chooseCategory(categoryId: string | null) {
    suggestedCategory.current = null;
    category.onChange(categoryId);
  }

  /** An earlier note brings its category, but never in place of one that was chosen. */
  function takeSuggestion({ note, categoryId }: Pick<Transaction, 'note' | 'categoryId'>) {
    form.set({ note });
    if (!categoryId || (category.value && category.value !== suggestedCategory.current)) return;
    suggestedCategory.current = categoryId;
    category.onChange(categoryId);
  }

  return (
    <>
      {!opening && (
        <CategoryField kind={type} scope={scope} value={category.value} onChange={chooseCategory} />
      )}
      {date}
      <NoteField
        {...form.field('note')}
        type={opening ? null : type}
        scope={scope}
        onSuggestion={takeSuggestion}
      />
      {!opening && <ProjectField keeps={keptProject} {...form.field('projectId')} />}
    </>
  );
}
