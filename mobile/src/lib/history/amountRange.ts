import { MAX_AMOUNT } from '@ledger/shared/limits';
import { readAmount, type NumberStyle } from '#/lib/money/amount';
import { Refusal } from '#/lib/refusal';
import type { AmountRange } from './filter';

/** An end that is left empty is open; undefined when both are. */
export function readAmountRange(
  typed: Record<keyof AmountRange, string>,
  style: NumberStyle,
  currency: string,
): AmountRange | undefined | Refusal {
  const min = typed.min.trim() ? readAmount(typed.min, style, currency) : 0;
  const max = typed.max.trim() ? readAmount(typed.max, style, currency) : MAX_AMOUNT;
  // No record has an amount of zero, but "from 0" is how people say "from the lowest".
  if (min instanceof Refusal)
    return min.key === 'amount.zero'
      ? readAmountRange({ ...typed, min: '' }, style, currency)
      : min.at('min');
  if (max instanceof Refusal) return max.at('max');
  if (min > max) return new Refusal('history.amountsReversed', {}, 'max');
  return min === 0 && max === MAX_AMOUNT ? undefined : { min, max };
}
