import type { Party } from '@ledger/shared';
import type { ReactNode } from 'react';
import type { Db } from '#/db/book';
import { holdsLines } from '#/db/shop/lines/onCredit';
import { returnableLines } from '#/db/shop/lines/returnable';
import type { Return } from '#/db/shop/sales';
import { useRead } from '#/hooks/useRead';
import type { Form } from '#/kit/forms/form';
import { ItemsField } from '#/screens/shop/lines/ItemsField';
import { typedKind, type EntryValues } from './entryValues';

interface Props {
  form: Form<EntryValues>;
  party: Party;
  currency: string;
  /** Of a stored entry. */
  id?: string;
  /** The amount's field. */
  children: ReactNode;
}

const linesLeft = async (db: Db, back: Return | null, id?: string) => back && returnableLines(db, back, id);

/** The amount or, on a sale, a purchase or a return, its items. */
export function EntryItems({ id, ...field }: Props) {
  const { customerId, date, saleId } = field.form.values;
  const entry = typedKind(field.form.values);
  const isReturn = entry.mark === 'return';
  const those = useRead(linesLeft, isReturn && customerId ? { customerId, date, saleId } : null, id) ?? null;
  return (
    <ItemsField {...field} amountOnly={!holdsLines(entry)} returning={isReturn ? { those } : undefined} />
  );
}
