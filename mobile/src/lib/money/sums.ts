import { Refusal } from '#/lib/refusal';
import type { Decimal } from './numberText';

/** An exact value; `bottom` is above zero. */
export interface Fraction {
  top: bigint;
  bottom: bigint;
}

const OPERATOR = /([-+*×xX/÷])/;

const add = (a: Fraction, b: Fraction): Fraction => ({
  top: a.top * b.bottom + b.top * a.bottom,
  bottom: a.bottom * b.bottom,
});

/** Works out `120+45*2` exactly, × and ÷ before + and −. `readOperand` reads each number in it. */
export function calculate(
  text: string,
  readOperand: (text: string) => Decimal | Refusal,
): Fraction | Refusal {
  const parts = (/^[-+]/.test(text) ? text : `+${text}`).split(OPERATOR);
  let total: Fraction = { top: 0n, bottom: 1n };
  let term = total;

  for (let at = 1; at < parts.length; at += 2) {
    const [operator, operandText = ''] = parts.slice(at, at + 2);
    if (!operandText.trim()) return new Refusal('amount.unfinishedSum');
    const operand = readOperand(operandText);
    if (operand instanceof Refusal) return operand;
    const { units } = operand;
    const scale = BigInt(`1${'0'.repeat(operand.places)}`);

    if (operator === '+' || operator === '-') {
      total = add(total, term);
      term = { top: operator === '-' ? -units : units, bottom: scale };
    } else if (operator === '/' || operator === '÷') {
      if (units === 0n) return new Refusal('amount.dividedByZero');
      term = { top: term.top * scale, bottom: term.bottom * units };
    } else {
      term = { top: term.top * units, bottom: term.bottom * scale };
    }
  }
  return add(total, term);
}

/** A value of zero or more as a count of hundredths or thousandths; a half rounds up. */
export function roundTo({ top, bottom }: Fraction, places: number): number {
  return Number((2n * top * BigInt(10 ** places) + bottom) / (2n * bottom));
}
