import type { Db } from '#/db/book';
import { listCategories } from '#/db/money/categories';
import { addRecord } from '#/db/records';
import { today } from '#/lib/time/clock';
import { monthOf, monthPeriod, shiftMonth } from '#/lib/time/days';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';
import type { App } from '../driver';

/** The first day of a month before this one. It is counted, whatever today's date is. */
export const monthsAgo = (months: number): string => monthPeriod(shiftMonth(monthOf(today()), -months)).from;

/** Whole units, this month's first. */
const AMOUNTS = {
  salary: [420, 380, 510, 360, 395, 440, 300, 350, 470, 330, 340, 310, 350],
  food: [180, 120, 160, 140, 210, 130, 150, 190, 120, 140, 110, 130, 90],
  transport: [45, 30, 20, 60, 35, 25, 40, 30, 55, 20, 30, 25, 30],
  bills: [90, 100, 110, 380, 95, 90, 260, 85, 80, 90, 100, 95, 80],
};

async function addThirteenMonths(db: Db, currency: string): Promise<void> {
  const categories = await listCategories(db);
  const customerId = await addRecord(db, 'customers', customerDraft({ name: 'Rahim', currency }));
  for (const [name, amounts] of Object.entries(AMOUNTS)) {
    const { id: categoryId, kind: type } = categories.find(({ preset }) => preset === name)!;
    for (const [ago, units] of amounts.entries()) {
      const shared = { date: monthsAgo(ago), amount: units * 100_00 };
      await addRecord(db, 'transactions', transactionDraft({ ...shared, type, categoryId, currency }));
      const kind = type === 'income' ? 'credit' : 'payment';
      await addRecord(db, 'ledgerEntries', entryDraft(customerId, { ...shared, kind }));
    }
  }
}

export const startWithYear = (app: App): Promise<void> =>
  app.start({}, (db) => addThirteenMonths(db, app.settings.defaultCurrency));
