import { MAX_LENGTH } from '@ledger/shared/limits';
import { sumBy } from '#/lib/lists';

/** An item of a sale, a purchase or a return. With no product it is free text. */
export interface Line {
  productId: string | null;
  name: string;
  quantity: number;
  /** Of one unit. */
  price: number;
}

/** Rounded half up to the hundredth. Whole units are taken apart, so that no product of two passes 2^53 unseen. */
export const lineTotal = ({ quantity, price }: Pick<Line, 'quantity' | 'price'>): number =>
  Math.floor(quantity / 1000) * price + Math.floor(((quantity % 1000) * price + 500) / 1000);

export const linesTotal = (lines: readonly Pick<Line, 'quantity' | 'price'>[]): number =>
  sumBy(lines, lineTotal);

/** `amount` × `part` ÷ `whole`, rounded half up. The product may pass 2^53. */
export const shareOf = (amount: number, part: number, whole: number): number =>
  Number((BigInt(amount) * BigInt(part) + BigInt(Math.floor(whole / 2))) / BigInt(whole));

/** Shares of an amount in proportion to the weights, which add up to it exactly. */
export function spread(amount: number, weights: readonly number[]): number[] {
  const whole = sumBy(weights, Number);
  let soFar = 0;
  return weights.map((weight) => {
    soFar += weight;
    return shareOf(amount, soFar, whole) - shareOf(amount, soFar - weight, whole);
  });
}

/** What makes two lines the same item. */
export const itemKey = ({ productId, name }: Pick<Line, 'productId' | 'name'>): string => productId ?? name;

const THEN = ' — ';

/** A record's text: her own words, then what was sold. So every list, search and export says it too. */
export function withItems(words: string, lines: readonly Pick<Line, 'name'>[]): string {
  const items = [...new Set(lines.map(({ name }) => name))].join(', ');
  const text = [words, items].filter(Boolean).join(THEN);
  return text.slice(0, MAX_LENGTH.note).replace(/[\ud800-\udbff]$/, '');
}

/** Takes back `withItems`. */
export function ownWords(text: string, lines: readonly Pick<Line, 'name'>[]): string {
  const parts = text.split(THEN);
  const starts = parts.map((_part, count) => parts.slice(0, count).join(THEN));
  return starts.find((words) => withItems(words, lines) === text) ?? text;
}
