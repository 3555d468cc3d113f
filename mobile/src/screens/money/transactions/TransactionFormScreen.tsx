import { FIRST_WALLET_ID, MAX_LENGTH, type Transaction } from '@ledger/shared';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { TypeSegments } from '#/components/money/TypeSegments';
import { saveTransaction } from '#/db/money/save';
import { getRecord } from '#/db/records';
import { deleteWithUndo } from '#/hooks/actions';
import type { Routes, ScreenProps } from '#/hooks/routes';
import { useForm } from '#/hooks/useForm';
import { useRecord } from '#/hooks/useRecord';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { AmountCard } from '#/components/money/AmountField';
import { DateField } from '#/kit/forms/DateField';
import { DeleteButton } from '#/kit/forms/DeleteButton';
import { FormScreen } from '#/kit/forms/FormScreen';
import { Line } from '#/kit/layout/Layout';
import { Notice } from '#/kit/layout/Status';
import { readAmount } from '#/lib/money/amount';
import { accepted, readText } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { readBook, writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';
import { CategoryField } from './CategoryField';
import { NoteField } from './NoteField';
import { OpeningHint } from './OpeningHint';
import { ProjectField } from './ProjectField';

export function TransactionFormScreen({ route: { params = {} } }: ScreenProps<'TransactionForm'>) {
  const stored = useRecord('transactions', params.id);
  return stored === undefined ? null : <TransactionForm stored={stored} preset={params} />;
}

interface Props {
  stored: Transaction | null;
  preset: NonNullable<Routes['TransactionForm']>;
}

function TransactionForm({ stored, preset }: Props) {
  const { t, money, amountText, numberStyle } = useLocale();
  const { defaultCurrency } = useSettings();
  const opening = stored?.opening ?? preset.opening ?? false;
  const form = useForm({
    type: stored?.type ?? (opening ? 'income' : 'expense'),
    amount: stored ? amountText(stored.amount) : '',
    currency: stored?.currency ?? preset.currency ?? defaultCurrency,
    // Each type keeps its own, so that a look at the other loses nothing.
    expenseCategory: stored?.type === 'expense' ? stored.categoryId : null,
    incomeCategory: stored?.type === 'income' ? stored.categoryId : null,
    projectId: stored?.projectId ?? preset.projectId ?? null,
    date: stored?.date ?? preset.date ?? today(),
    note: stored?.note ?? '',
  });
  const { values } = form;
  const [id, setId] = useState(stored?.id);
  const category = form.field(`${values.type}Category`);
  const suggestedCategory = useRef<string>(null);
  // Once it has been used, "Save and add another" stays above the keyboard.
  const [repeating, setRepeating] = useState(false);
  const amountInput = useRef<TextInput>(null);

  async function store(): Promise<number> {
    const amount = accepted('amount', readAmount(values.amount, numberStyle, values.currency));
    const note = accepted('note', readText(values.note, MAX_LENGTH.note));
    const { type, currency, projectId, date } = values;
    const draft = { type, amount, currency, categoryId: category.value, projectId, date, note, opening };
    await writeBook(saveTransaction, id, { ...draft, walletId: stored?.walletId ?? FIRST_WALLET_ID });
    return amount;
  }

  const save = () => store().then(form.close);

  async function saveAndAddAnother() {
    const amount = await store();
    form.reset(
      { ...values, amount: '', expenseCategory: null, incomeCategory: null, note: '' },
      t('transaction.saved', { amount: money(amount, values.currency) }),
    );
    setRepeating(true);
    amountInput.current?.focus();
  }

  async function duplicate() {
    // A copy is a new transaction, which a closed project does not take.
    const project = values.projectId
      ? await readBook(getRecord<'projects'>, 'projects', values.projectId)
      : null;
    setId(undefined);
    form.set({ date: today(), projectId: project?.status === 'active' ? project.id : null });
  }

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

  const addAnother = !id && !opening && (
    <Button
      look="secondary"
      icon="add"
      label={t('transaction.saveAndAdd')}
      onPress={() => void form.run(saveAndAddAnother)}
    />
  );
  return (
    <FormScreen
      title={t(opening ? 'transaction.opening' : id ? 'transaction.edit' : 'transaction.add')}
      form={form}
      onSave={save}
      footer={
        <>
          {stored && !id && !repeating && <Notice kind="done" text={t('transaction.copying')} />}
          {repeating && addAnother}
        </>
      }
    >
      {opening ? (
        <OpeningHint currency={values.currency} isNew={!id} />
      ) : (
        <TypeSegments {...form.field('type')} />
      )}
      <AmountCard
        {...form.field('amount')}
        currency={values.currency}
        onCurrencyChange={(currency) => form.set({ currency })}
        autoFocus
        onSubmit={() => void form.run(save)}
        inputRef={amountInput}
      />
      {!opening && <CategoryField kind={values.type} value={category.value} onChange={chooseCategory} />}
      <DateField {...form.field('date')} />
      <NoteField {...form.field('note')} type={opening ? null : values.type} onSuggestion={takeSuggestion} />
      {!opening && <ProjectField keeps={id && stored?.projectId} {...form.field('projectId')} />}
      {!repeating && addAnother}
      {id && stored && (
        <Line wrap>
          {!opening && (
            <Button
              grow
              look="secondary"
              icon="duplicate"
              label={t('transaction.duplicate')}
              onPress={() => void form.run(duplicate)}
            />
          )}
          <DeleteButton
            form={form}
            question={t('transaction.deleteQuestion', { amount: money(stored.amount, stored.currency) })}
            onDelete={() => deleteWithUndo('transactions', [id])}
          />
        </Line>
      )}
    </FormScreen>
  );
}
