import type { MessageKey } from '#/i18n/messages';

export type ImportKind = 'transactions' | 'customers' | 'products';

/** What a column can hold, under the name that the screen shows and an export writes. */
export const FIELD_NAMES = {
  date: 'common.date',
  amount: 'common.amount',
  type: 'common.type',
  debit: 'import.debit',
  credit: 'import.credit',
  fee: 'transfer.fee',
  balance: 'common.balance',
  status: 'import.status',
  currency: 'common.currency',
  wallet: 'wallet.one',
  otherWallet: 'import.otherWallet',
  category: 'common.category',
  project: 'project.one',
  note: 'common.note',
  name: 'ledger.name',
  phone: 'common.phone',
  due: 'ledger.outstanding',
  toGet: 'ledger.toCollect',
  toGive: 'suppliers.willGive',
  unpaid: 'import.unpaid',
  sku: 'stock.sku',
  unit: 'stock.unit',
  price: 'stock.price',
  cost: 'stock.cost',
  quantity: 'stock.quantity',
  lowStockAt: 'stock.lowAt',
} as const satisfies Record<string, MessageKey>;

export type Field = keyof typeof FIELD_NAMES;

/** Where a name fits two fields, the earlier takes it. */
export const FIELDS_OF: Record<ImportKind, Field[]> = {
  transactions: [
    'date',
    'amount',
    'type',
    'debit',
    'credit',
    'fee',
    'balance',
    'status',
    'currency',
    'wallet',
    'otherWallet',
    'category',
    'project',
    'note',
  ],
  customers: ['name', 'phone', 'type', 'toGet', 'toGive', 'due', 'date', 'currency', 'note', 'unpaid'],
  products: ['name', 'sku', 'unit', 'price', 'cost', 'quantity', 'lowStockAt', 'currency'],
};

export const NUMBER_FIELDS: Field[] = [
  'amount',
  'debit',
  'credit',
  'fee',
  'balance',
  'due',
  'toGet',
  'toGive',
  'price',
  'cost',
  'quantity',
  'lowStockAt',
];

/** The columns that each of our own files starts with, in order. */
export const EXPORTED_FIELDS = {
  transactions: ['date', 'type', 'amount', 'currency', 'category', 'project', 'note'],
  customers: ['name', 'phone', 'due', 'currency', 'note'],
} satisfies Record<string, Field[]>;

/** The place of each field's column in the file. */
export type Columns = Partial<Record<Field, number>>;

/** A figure is in one column or in two, so choosing one way clears the other. */
const RIVALS: Partial<Record<Field, Field[]>> = {
  amount: ['debit', 'credit'],
  debit: ['amount'],
  credit: ['amount'],
  due: ['toGet', 'toGive'],
  toGet: ['due'],
  toGive: ['due'],
};

/** A column holds one field, so it leaves the field that had it. */
export function withColumn(columns: Columns, field: Field, column: number | undefined): Columns {
  const rivals = column === undefined ? [] : (RIVALS[field] ?? []);
  const kept = Object.entries(columns).filter(
    ([other, place]) => place !== column && !rivals.includes(other as Field),
  );
  return { ...Object.fromEntries(kept), [field]: column };
}

/** The first field that an import cannot do without, and that has no column. */
export function missingField(kind: ImportKind, { name, date, amount, debit, credit }: Columns): Field | null {
  if (kind !== 'transactions') return name === undefined ? 'name' : null;
  if (date === undefined) return 'date';
  return (amount ?? debit ?? credit) === undefined ? 'amount' : null;
}
