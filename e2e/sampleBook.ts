import type { Db } from '#/db/book';
import { listCategories } from '#/db/money/categories';
import { addRecord, type Draft } from '#/db/records';
import { saveMove } from '#/db/stock/moves';
import { today } from '#/lib/time/clock';
import { shiftDay } from '#/lib/time/days';
import { customerDraft, entryDraft, transactionDraft } from '#testing/drafts';

/** Names in the sample book, by which a test finds a record. */
export const SAMPLE = {
  note: 'Rice and lentils',
  customer: 'Corner Tea Stall',
  customerInAdvance: 'Green Pharmacy',
  product: 'Rice',
  lowProduct: 'Mustard oil',
  project: 'Wedding catering',
  closedProject: 'School fair',
  budget: 'Groceries',
};

const daysAgo = (days: number) => shiftDay(today(), -days);

async function addPersonal(db: Db, currency: string): Promise<void> {
  const categories = await listCategories(db);
  const category = (preset: string) => categories.find((one) => one.preset === preset)!;
  const add = (preset: string, amount: number, age: number, fields: Partial<Draft<'transactions'>>) => {
    const { id: categoryId, kind: type } = category(preset);
    const draft = transactionDraft({ type, categoryId, amount, currency, date: daysAgo(age), ...fields });
    return addRecord(db, 'transactions', draft);
  };

  const project = { name: SAMPLE.project, client: 'Riverside Hall', status: 'active', currency } as const;
  const projectId = await addRecord(db, 'projects', project);
  await addRecord(db, 'projects', { name: SAMPLE.closedProject, client: null, status: 'closed', currency });

  await add('sales', 1_250_000, 70, { opening: true, categoryId: null });
  await add('sales', 840_000, 35, { note: 'Counter sales' });
  await add('rent', 300_000, 33, { note: 'Shop rent' });
  await add('services', 45_000, 4, { note: 'Label design', currency: currency === 'EUR' ? 'USD' : 'EUR' });
  await add('services', 600_000, 3, { note: 'First instalment', projectId });
  await add('supplies', 215_050, 2, { note: 'Spices and flour', projectId });
  await add('bills', 68_000, 1, { note: 'Electricity' });
  await add('transport', 12_000, 0, {});
  await add('sales', 392_500, 0, { note: 'Counter sales' });
  await add('food', 127_550, 0, { note: SAMPLE.note });

  const monthly = { currency, scope: 'personal', period: 'monthly', start: null, end: null } as const;
  const food = category('food').id;
  await addRecord(db, 'budgets', {
    ...monthly,
    name: SAMPLE.budget,
    categoryId: food,
    amount: 150_000,
    since: null,
  });
  const season = {
    currency,
    scope: 'personal',
    period: 'custom',
    start: daysAgo(40),
    end: daysAgo(-20),
  } as const;
  await addRecord(db, 'budgets', {
    ...season,
    name: 'This season',
    categoryId: null,
    amount: 1_500_000,
    since: null,
  });
}

async function addLedger(db: Db, currency: string): Promise<void> {
  async function addCustomer(
    fields: Partial<Draft<'customers'>>,
    entries: Partial<Draft<'ledgerEntries'>>[],
  ) {
    const id = await addRecord(db, 'customers', customerDraft({ currency, ...fields }));
    for (const entry of entries) await addRecord(db, 'ledgerEntries', entryDraft(id, entry));
  }
  await addCustomer({ name: SAMPLE.customer, phone: '+1 202 555 0100', creditLimit: 500_000 }, [
    { amount: 80_000, date: daysAgo(95), mark: 'opening' },
    { amount: 250_000, date: daysAgo(45), description: 'Tea and sugar' },
    { amount: 150_000, date: daysAgo(12), kind: 'payment' },
    { amount: 5_000, date: daysAgo(12), kind: 'payment', mark: 'discount' },
    { amount: 64_000, date: daysAgo(0), description: 'Milk powder', promisedDate: daysAgo(-7) },
  ]);
  await addCustomer({ name: 'Station Road Bakery' }, [
    { amount: 118_000, date: daysAgo(5), description: 'Flour', promisedDate: daysAgo(0) },
  ]);
  await addCustomer({ name: SAMPLE.customerInAdvance }, [
    { amount: 30_000, date: daysAgo(20), description: 'Paper bags' },
    { amount: 50_000, date: daysAgo(1), kind: 'payment' },
  ]);
}

async function addStock(db: Db, currency: string): Promise<void> {
  const rice = {
    name: SAMPLE.product,
    sku: 'R-25',
    unit: 'kg',
    price: 6_500,
    cost: 5_800,
    quantity: 120_000,
  };
  const productId = await addRecord(db, 'products', {
    ...rice,
    currency,
    lowStockAt: 25_000,
    archived: false,
  });
  await saveMove(db, undefined, { productId, delta: 50_000, reason: 'Delivery', date: daysAgo(6) });
  await saveMove(db, undefined, { productId, delta: -12_500, reason: 'Counter sales', date: daysAgo(1) });
  const oil = { name: SAMPLE.lowProduct, sku: null, unit: 'L', price: 18_000, cost: null, quantity: 4_000 };
  await addRecord(db, 'products', { ...oil, currency, lowStockAt: 5_000, archived: false });
}

/** A small shop's book, ending today, with something on every screen. */
export async function addSampleRecords(db: Db, currency: string): Promise<void> {
  await addPersonal(db, currency);
  await addLedger(db, currency);
  await addStock(db, currency);
}
