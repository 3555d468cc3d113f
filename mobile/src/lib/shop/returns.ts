import { Refusal } from '#/lib/refusal';
import { itemKey, linesTotal, type Line } from './lines';

/** With lines, they decide what it is worth. Without, its amount was typed. */
export interface Return {
  id?: string;
  amount: number;
  lines: readonly Line[];
}

/** A sale or purchase that has lines, with its returns in the order in which they were entered. */
export interface ReturnedSale<Item extends Line = Line> {
  lines: Item[];
  /** After its discount. */
  charged: number;
  returns: Return[];
}

/** The lines that these returns have not taken back. */
export function linesKept<Item extends Line>(lines: Item[], returns: Return[]): Item[] {
  const returned = new Map<string, number>();
  for (const line of returns.flatMap((back) => back.lines))
    returned.set(itemKey(line), (returned.get(itemKey(line)) ?? 0) + line.quantity);

  return lines.flatMap((line) => {
    const gone = returned.get(itemKey(line)) ?? 0;
    returned.set(itemKey(line), Math.max(0, gone - line.quantity));
    return gone < line.quantity ? { ...line, quantity: line.quantity - gone } : [];
  });
}

/** `left` is what was charged, less the returns before the last of `soFar`. */
function creditOf(sale: ReturnedSale, soFar: Return[], left: number): number {
  const { lines, amount } = soFar.at(-1)!;
  if (lines.length === 0) return amount;
  if (left <= 0) throw new Refusal('items.returnedTooMuch', { name: lines[0]!.name });

  const [worth, kept] = [linesTotal(lines), linesKept(sale.lines, soFar)];
  if (kept.length === 0) {
    // Each line was rounded by itself, so the parts of a sale can fall a few hundredths short of the whole.
    const rounding = soFar.flatMap((back) => back.lines).length;
    return left - worth < rounding ? left : worth;
  }
  // What is kept must keep a share of the charge, or it could not be returned in its turn.
  return worth < left ? worth : Math.max(1, Math.floor(left * (worth / (worth + linesTotal(kept)))));
}

/** What each return takes off the due: its lines in full, until the returns add up to what was charged. */
export function creditsOf(sale: ReturnedSale): number[] {
  let left = sale.charged;
  return sale.returns.map((_back, index) => {
    const credit = creditOf(sale, sale.returns.slice(0, index + 1), left);
    left -= credit;
    return credit;
  });
}

/** What a new or changed return will be worth, and how much more its sale's other returns then will. */
export function priceReturn(sale: ReturnedSale, back: Return): { credit: number; toOthers: number } {
  const returns = sale.returns.map((stored) => (stored.id === back.id ? back : stored));
  if (!returns.includes(back)) returns.push(back);
  const credits = creditsOf({ ...sale, returns });
  return {
    credit: credits[returns.indexOf(back)]!,
    toOthers: returns.reduce((sum, one, index) => sum + (one === back ? 0 : credits[index]! - one.amount), 0),
  };
}
