import { readQuantity, type NumberStyle } from '#/lib/money/amount';
import { plainNumberText } from '#/lib/money/numberText';
import { Refusal } from '#/lib/refusal';

/** 1 or −1 when the text starts with a sign. */
export function typedSign(text: string): number | undefined {
  const mark = plainNumberText(text)[0];
  return mark === '+' ? 1 : mark === '-' ? -1 : undefined;
}

/** A change of stock in thousandths. Text with a sign reads as arithmetic does, so `-5-2` removes 7. */
export function readAdjustment(text: string, chosenSign: number, style: NumberStyle): number | Refusal {
  const sign = typedSign(text);
  const opposite = () => plainNumberText(text).replace(/[-+]/g, (mark) => (mark === '-' ? '+' : '-'));
  const quantity = readQuantity(sign === -1 ? opposite() : text, style);
  return quantity instanceof Refusal ? quantity : (sign ?? chosenSign) * quantity;
}
