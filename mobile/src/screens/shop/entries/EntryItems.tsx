import type { Party } from '@ledger/shared';
import type { ReactNode } from 'react';
import { holdsLines } from '#/db/shop/lines/onCredit';
import { saleToPickFrom, type StoredSale } from '#/db/shop/lines/returns';
import { useRead } from '#/hooks/useRead';
import type { Form } from '#/kit/forms/form';
import type { Line } from '#/lib/shop/lines';
import { linesKept, priceReturn } from '#/lib/shop/returns';
import { ItemsField } from '#/screens/shop/lines/ItemsField';
import { typedKind, type EntryValues } from './entryValues';

interface Props {
  form: Form<EntryValues>;
  party: Party;
  currency: string;
  /** Of a stored entry. */
  id?: string;
  sale: StoredSale | null;
  /** The amount's field. */
  children: ReactNode;
}

/** The sale whose lines the form takes back, if it holds a return. */
export function useReturnedSale(values: EntryValues, id?: string): StoredSale | null {
  const { customerId, date, saleId } = values;
  const back = typedKind(values).mark === 'return' && customerId ? { customerId, date, saleId } : null;
  const sale = useRead(saleToPickFrom, back, id);
  return (back && sale) ?? null;
}

/** The amount or, on a sale, a purchase or a return, its items. */
export function EntryItems({ id, sale, ...field }: Props) {
  const entry = typedKind(field.form.values);
  const others = sale?.returns.filter((back) => back.id !== id) ?? [];
  const returning = {
    those: sale && linesKept(sale.lines, others),
    worth: sale && ((lines: readonly Line[]) => priceReturn(sale, { id, lines, amount: 0 }).credit),
  };
  return (
    <ItemsField
      {...field}
      amountOnly={!holdsLines(entry)}
      returning={entry.mark === 'return' ? returning : undefined}
    />
  );
}
