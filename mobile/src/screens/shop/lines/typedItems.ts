import { MAX_LENGTH } from '@ledger/shared';
import type { Items } from '#/db/shop/lines/forCash';
import type { Locale } from '#/i18n';
import {
  readAmount,
  readAmountOrZero,
  readOptionalAmount,
  readQuantity,
  type NumberStyle,
} from '#/lib/money/amount';
import { accepted, readText, Refusal } from '#/lib/refusal';
import { linesTotal, type Line } from '#/lib/shop/lines';

/** What can become a line. A price that is not known is left for her to type. */
export type Offer = Omit<Line, 'price'> & { unit: string; price: number | null };

export type TypedLine = Omit<Offer, 'quantity' | 'price'> & { key: number; quantity: string; price: string };

/** What a form holds for the items of a sale. */
export interface ItemValues {
  lines: TypedLine[];
  discount: string;
}

export function typedLine({ amountText, quantityText }: Locale, offer: Offer, key: number): TypedLine {
  const { productId, name, unit, quantity, price } = offer;
  return {
    key,
    productId,
    name,
    unit,
    quantity: quantityText(quantity),
    price: price === null ? '' : amountText(price),
  };
}

export const typedItems = (locale: Locale, stored?: Items<Offer> | null): ItemValues => ({
  lines: stored?.lines.map((line, index) => typedLine(locale, line, index)) ?? [],
  discount: stored?.discount ? locale.amountText(stored.discount) : '',
});

export function readLine(line: TypedLine, style: NumberStyle, currency: string) {
  const quantity = readQuantity(line.quantity, style);
  return {
    quantity: quantity === 0 ? new Refusal('stock.zero') : quantity,
    price: readAmountOrZero(line.price, style, currency),
  };
}

/** Throws the refusal of the first field that cannot be read. */
export function readItems(values: ItemValues, style: NumberStyle, currency: string): Items {
  return {
    lines: values.lines.map((line) => {
      const { quantity, price } = readLine(line, style, currency);
      const { productId, name } = line;
      return { productId, name, quantity: accepted('lines', quantity), price: accepted('lines', price) };
    }),
    discount:
      values.lines.length === 0
        ? null
        : accepted('discount', readOptionalAmount(values.discount, style, currency)),
  };
}

/** `amount` is the money that moves: what the items come to after the discount or, with none, what was typed. */
export function readCashTrade(
  values: ItemValues & Record<'amount' | 'currency' | 'note', string>,
  style: NumberStyle,
) {
  const items = readItems(values, style, values.currency);
  const amount =
    items.lines.length > 0
      ? linesTotal(items.lines) - (items.discount ?? 0)
      : accepted('amount', readAmount(values.amount, style, values.currency));
  return { items, amount, note: accepted('note', readText(values.note, MAX_LENGTH.note)) };
}
