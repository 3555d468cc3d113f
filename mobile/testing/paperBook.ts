import { daysBetween, shiftDay, type Day } from '#/lib/time/days';

/** `sale` is the one that a payment names. */
interface PaperEntry {
  kind: 'credit' | 'payment';
  amount: number;
  date: Day;
  promisedDate?: Day | null;
  sale?: PaperEntry;
}
type Sale = PaperEntry & { entry: PaperEntry; age: number; due: Day };

const total = (entries: PaperEntry[]) => entries.reduce((sum, { amount }) => sum + amount, 0);

function spend(money: number, on: Sale[]): number {
  for (const sale of on) {
    const cleared = Math.min(money, sale.amount);
    sale.amount -= cleared;
    money -= cleared;
  }
  return money;
}

/** Goes through one party's entries, in order of date, as one would on paper: with a list of sales and the money in hand. */
export function naiveStanding(entries: PaperEntry[], today: Day) {
  const ofKind = (wanted: PaperEntry['kind']) => entries.filter(({ kind }) => kind === wanted);
  const sales: Sale[] = [];
  let inHand = 0;
  for (const day of new Set(entries.map(({ date }) => date).filter((date) => date <= today))) {
    const made = ofKind('credit')
      .filter(({ date }) => date === day)
      .map((entry) => ({
        ...entry,
        entry,
        age: daysBetween(day, today),
        due: entry.promisedDate ?? shiftDay(day, 30),
      }));
    sales.push(...made);
    let loose = 0;
    for (const { amount, sale } of ofKind('payment').filter(({ date }) => date === day))
      loose += spend(
        amount,
        sales.filter(({ entry }) => entry === sale),
      );
    inHand = spend(
      spend(inHand, made) + loose,
      [...sales].sort((a, b) => daysBetween(b.due, a.due)),
    );
  }
  const open = sales.filter(({ amount }) => amount > 0);
  const bandOf = (age: number) => [30, 60, 90, Infinity].findIndex((end) => age <= end);
  return {
    balance: total(ofKind('credit')) - total(ofKind('payment')),
    overdue: total(open.filter(({ due }) => due < today)),
    bands: [0, 1, 2, 3].map((band) => total(open.filter(({ age }) => bandOf(age) === band))),
    oldestDue: open[0]?.date ?? null,
  };
}

/** For each line of a purchase, what goods of some worth at its price come to after its part of the discount. */
export function naiveNets(totals: number[], discount: number): ((worth: number) => number)[] {
  const upTo = (count: number) => totals.slice(0, count).reduce((sum, total) => sum + total, 0);
  const offUpTo = (count: number) => Math.round((discount * upTo(count)) / upTo(totals.length));
  return totals.map(
    (total, at) => (worth) => worth - Math.round(((offUpTo(at + 1) - offUpTo(at)) * worth) / total),
  );
}
