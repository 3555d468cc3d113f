import type { MessageKey } from '#/i18n/messages';

export type ImportKind = 'transactions' | 'customers';

/** What a column can hold, under the name that the screen shows and an export writes. */
export const FIELD_NAMES = {
  date: 'common.date',
  amount: 'common.amount',
  type: 'common.type',
  debit: 'import.debit',
  credit: 'import.credit',
  currency: 'common.currency',
  category: 'common.category',
  project: 'project.one',
  note: 'common.note',
  name: 'ledger.name',
  phone: 'common.phone',
  due: 'ledger.outstanding',
} as const satisfies Record<string, MessageKey>;

export type Field = keyof typeof FIELD_NAMES;

export const FIELDS_OF: Record<ImportKind, Field[]> = {
  transactions: ['date', 'amount', 'type', 'debit', 'credit', 'currency', 'category', 'project', 'note'],
  customers: ['name', 'phone', 'due', 'date', 'currency', 'note'],
};

/** The columns of our own files, in order. */
export const EXPORTED_FIELDS: Record<ImportKind, Field[]> = {
  transactions: ['date', 'type', 'amount', 'currency', 'category', 'project', 'note'],
  customers: ['name', 'phone', 'due', 'currency', 'note'],
};

/** The words of a type column in our own files. */
export const TYPE_NAMES = {
  income: 'common.income',
  expense: 'common.expense',
  opening: 'transaction.opening',
} as const;

/** The place of each field's column in the file. */
export type Columns = Partial<Record<Field, number>>;

/** An amount is in one column or in a debit and a credit column, so choosing one way clears the other. */
export function withColumn(columns: Columns, field: Field, column: number | undefined): Columns {
  const changed = { ...columns, [field]: column };
  if (column === undefined) return changed;
  if (field === 'amount') return { ...changed, debit: undefined, credit: undefined };
  return field === 'debit' || field === 'credit' ? { ...changed, amount: undefined } : changed;
}

/** The first field that an import cannot do without, and that has no column. */
export function missingField(kind: ImportKind, { name, date, amount, debit, credit }: Columns): Field | null {
  if (kind === 'customers') return name === undefined ? 'name' : null;
  if (date === undefined) return 'date';
  return (amount ?? debit ?? credit) === undefined ? 'amount' : null;
}
