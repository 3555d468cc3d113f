import type { MessageKey } from '#/i18n/messages';
import type { Meaning } from '#/lib/files/import/words';

/** The word for each meaning, which a question offers and an export writes. */
export const MEANING_NAMES = {
  total: 'reports.total',
  balance: 'common.balance',
  closing: 'ledger.closing',
  record: 'import.record',
  done: 'import.happened',
  failed: 'import.failed',
  customer: 'ledger.customer',
  supplier: 'suppliers.supplier',
  transferOut: 'import.transferOut',
  transferIn: 'import.transferIn',
  transfer: 'transfer.one',
  fee: 'transfer.feeRow',
  count: 'count.row',
  refund: 'refund.one',
  opening: 'transaction.opening',
  income: 'common.income',
  expense: 'common.expense',
} as const satisfies Record<Meaning, MessageKey>;
