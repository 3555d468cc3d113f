import type { Transaction } from '@ledger/shared';
import { deleteWithUndo } from '#/hooks/actions';
import { useLocale } from '#/i18n';
import { DeleteButton } from '#/kit/forms/DeleteButton';
import type { FormActions } from '#/kit/forms/form';

interface Props {
  form: FormActions;
  stored: Pick<Transaction, 'id' | 'amount' | 'currency'>;
  message?: string;
}

export function DeleteTransaction({ stored: { id, amount, currency }, ...button }: Props) {
  const { t, money } = useLocale();
  return (
    <DeleteButton
      {...button}
      question={t('transaction.deleteQuestion', { amount: money(amount, currency) })}
      onDelete={() => deleteWithUndo('transactions', [id])}
    />
  );
}
