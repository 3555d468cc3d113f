import type { Db } from '#/db/book';
import { dueRepeats, type DueRepeat } from '#/db/money/repeats/list';
import { comingDues, type ComingDue } from '#/db/shop/dues/coming';
import type { Day } from '#/lib/time/days';

export type Due = { key: string; day: Day } & ({ repeat: DueRepeat } | { bill: ComingDue });

/** The repeats that are due, and the coming week's repeats, promised dues and suppliers' bills, oldest first. */
export async function dueAndComing(db: Db, today: Day): Promise<Due[]> {
  const repeats = (await dueRepeats(db, today)).map((repeat) => ({
    key: repeat.id,
    day: repeat.next,
    repeat,
  }));
  const bills = (await comingDues(db, today)).map((bill) => ({
    key: bill.customerId + bill.dueDate,
    day: bill.dueDate,
    bill,
  }));
  return [...repeats, ...bills].sort((a, b) => Number(a.day > b.day) - Number(a.day < b.day));
}
