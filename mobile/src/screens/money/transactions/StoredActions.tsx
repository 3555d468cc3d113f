import type { Transaction } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import { projectIfOpen } from '#/db/money/filing';
import type { FormStart } from '#/db/money/formStart';
import { refundedExpense } from '#/db/money/refunds';
import { deleteWithUndo } from '#/hooks/actions';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { DeleteButton } from '#/kit/forms/DeleteButton';
import type { Form } from '#/kit/forms/form';
import { Line } from '#/kit/layout/Layout';
import { Figure } from '#/kit/text/Amount';
import { today } from '#/lib/time/clock';
import { readBook } from '#/stores/book';
import type { Values } from './values';

interface DeleteProps {
  form: Pick<Form<unknown>, 'run' | 'close'>;
  stored: Pick<Transaction, 'id' | 'amount' | 'currency'>;
  message?: string;
}

export function DeleteTransaction({ stored: { id, amount, currency }, ...button }: DeleteProps) {
  const { t, money } = useLocale();
  return (
    <DeleteButton
      {...button}
      question={t('transaction.deleteQuestion', { amount: money(amount, currency) })}
      onDelete={() => deleteWithUndo('transactions', [id])}
    />
  );
}

interface Props {
  form: Form<Values>;
  start: FormStart;
  stored: Transaction;
  /** The form is to save a new record from here on. */
  onCopy: () => void;
}

/** Refund, Duplicate, Repeat and Delete, beneath a saved record. */
export function StoredActions({ form, start: { transfer }, stored, onCopy }: Props) {
  const { t } = useLocale();
  const navigation = useNavigation();
  const refunded = useRead(refundedExpense, stored.id);
  const hasRefunds = Boolean(refunded?.refunds.length);

  async function duplicate() {
    const projectId = await readBook(projectIfOpen, form.values.projectId);
    onCopy();
    form.set({ date: today(), projectId });
  }

  return (
    <>
      {refunded && hasRefunds && (
        <Figure
          label={t('refund.done')}
          value={refunded.expense.amount - refunded.left}
          currency={stored.currency}
        />
      )}
      <Line wrap>
        {!!refunded?.left && (
          <Button
            grow
            look="secondary"
            icon="undo"
            label={t('refund.one')}
            onPress={() => navigation.navigate('RefundForm', { expenseId: stored.id })}
          />
        )}
        {!stored.opening && stored.mark !== 'count' && stored.mark !== 'refund' && (
          <>
            <Button
              grow
              look="secondary"
              icon="duplicate"
              label={t('transaction.duplicate')}
              onPress={() => void form.run(duplicate)}
            />
            <Button
              grow
              look="secondary"
              icon="repeat"
              label={t('repeat.one')}
              onPress={() => navigation.navigate('RepeatForm', { like: stored.id })}
            />
          </>
        )}
        <DeleteTransaction
          form={form}
          stored={transfer ? { ...transfer.from, id: stored.linkId! } : stored}
          message={hasRefunds ? t('refund.goesToo') : undefined}
        />
      </Line>
    </>
  );
}
