import type { Transaction } from '@ledger/shared';
import { useNavigation } from '@react-navigation/native';
import { DeleteTransaction } from '#/components/money/DeleteTransaction';
import { projectIfOpen } from '#/db/money/filing';
import type { FormStart } from '#/db/money/formStart';
import { refundedExpense } from '#/db/money/refunds';
import { useRead } from '#/hooks/useRead';
import { useLocale } from '#/i18n';
import { Button } from '#/kit/controls/Button';
import { ActionButton } from '#/kit/forms/ActionButton';
import type { Form } from '#/kit/forms/form';
import { Line } from '#/kit/layout/Layout';
import { Figure } from '#/kit/text/Amount';
import { today } from '#/lib/time/clock';
import { readBook } from '#/stores/book';
import type { Values } from './values';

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
            <ActionButton
              form={form}
              icon="duplicate"
              label={t('transaction.duplicate')}
              action={duplicate}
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
