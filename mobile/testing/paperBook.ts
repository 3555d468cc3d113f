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
