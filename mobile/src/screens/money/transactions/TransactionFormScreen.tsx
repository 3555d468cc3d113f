import { MAX_LENGTH, type Transaction } from '@ledger/shared';
import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { TypeSegments } from '#/components/money/TypeSegments';
import { getRecord, saveRecord } from '#/db/records';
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
import { Text } from '#/kit/text/Text';
import { readAmount } from '#/lib/money/amount';
import { accepted, readText } from '#/lib/refusal';
import { today } from '#/lib/time/clock';
import { readBook, writeBook } from '#/stores/book';
import { useSettings } from '#/stores/settings';
import { CategoryField } from './CategoryField';
import { NoteField } from './NoteField';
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
    categoryId: stored?.categoryId ?? null,
    projectId: stored?.projectId ?? preset.projectId ?? null,
    date: stored?.date ?? preset.date ?? today(),
    note: stored?.note ?? '',
  });
  const { values } = form;
  const [id, setId] = useState(stored?.id);
  const [notice, setNotice] = useState<string>();
  // Once it has been used, "Save and add another" stays above the keyboard.
  const [repeating, setRepeating] = useState(false);
  const amountInput = useRef<TextInput>(null);

  async function store(): Promise<number> {
    const amount = accepted('amount', readAmount(values.amount, numberStyle, values.currency));
    const note = accepted('note', readText(values.note, MAX_LENGTH.note));
    setNotice(undefined);
    await writeBook(saveRecord<'transactions'>, 'transactions', id, { ...values, amount, note, opening });
    return amount;
  }

  const save = () => store().then(form.close);

  async function saveAndAddAnother() {
    const amount = await store();
    form.reset({ ...values, amount: '', categoryId: null, note: '' });
    setNotice(t('transaction.saved', { amount: money(amount, values.currency) }));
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
    setNotice(t('transaction.copying'));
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
          {notice && <Notice kind="done" text={notice} />}
          {repeating && addAnother}
        </>
      }
    >
      {opening ? (
        <Text tone="inkSoft">{t('transaction.openingHint')}</Text>
      ) : (
        <TypeSegments
          value={values.type}
          onChange={(type) => type !== values.type && form.set({ type, categoryId: null })}
        />
      )}
      <AmountCard
        {...form.field('amount')}
        currency={values.currency}
        onCurrencyChange={(currency) => form.set({ currency })}
        autoFocus
        onSubmit={() => void form.run(save)}
        inputRef={amountInput}
      />
      {!opening && <CategoryField kind={values.type} {...form.field('categoryId')} />}
      <DateField {...form.field('date')} />
      <NoteField
        {...form.field('note')}
        type={opening ? null : values.type}
        onSuggestion={({ note, categoryId }) =>
          form.set({ note, categoryId: categoryId ?? values.categoryId })
        }
      />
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
            onDelete={() => deleteWithUndo('transactions', [id], t('transaction.deleted'))}
          />
        </Line>
      )}
    </FormScreen>
  );
}
