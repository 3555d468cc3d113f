import { Refusal } from '#/lib/refusal';
import { readAmount, readAmountOrZero, type NumberStyle } from './amount';
import { plainNumberText } from './numberText';

/** Whether a balance is money that she has, or a debt. A number pad may have no minus. */
export type Standing = 'have' | 'owe';

const LONE_MINUS = /^-(?=[^-+]+$)/;

/** A typed balance in hundredths. It may be zero, and is below zero when it is owed or typed with a minus. */
export function readBalance(
  text: string,
  standing: Standing,
  style: NumberStyle,
  currency: string,
): number | Refusal {
  const amount = readAmountOrZero(text, style, currency);
  if (!(amount instanceof Refusal)) return standing === 'owe' && amount > 0 ? -amount : amount;
  const owed =
    amount.key === 'amount.negative' &&
    readAmount(plainNumberText(text).replace(LONE_MINUS, ''), style, currency);
  return typeof owed === 'number' ? -owed : amount;
}

/**
 * What one unit of the dearer currency cost in an exchange, in thousandths of the other. Which way round
 * it is put keeps the figure at 1 or above, as rates are spoken.
 */
export function impliedRate<Side extends { amount: number }>(from: Side, to: Side) {
  const [dear, cheap] = from.amount <= to.amount ? [from, to] : [to, from];
  return { dear, cheap, thousandths: Math.round((cheap.amount / dear.amount) * 1000) };
}
