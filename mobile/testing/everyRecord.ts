import { sql } from 'drizzle-orm';
import type { Book, Db } from '#/db/book';
import { saveRefund } from '#/db/money/refunds';
import { addRepeat, pauseRepeat } from '#/db/money/repeats/save';
import { saveTransfer } from '#/db/money/transfers';
import { RECORD_KINDS, RECORD_TYPES } from '#/db/recordTypes';
import { addRecord, setDeleted } from '#/db/records';
import { readSettings, writeSettings } from '#/db/settings';
import { BY_HAND } from '#/db/stock/moves';
import { customerDraft, entryDraft, transactionDraft, transferDraft, walletDraft } from './drafts';

/**
 * Adds every kind of record, with optional fields both set and null, and `text` wherever a note goes.
 * The book gains a balance of USD 69.50 and BDT −1,200, and dues of BDT 400.
 */
export async function addEveryRecord(db: Db, text = 'চাল · أرز · 🍚 "a" \\ \n\u0000 end'): Promise<void> {
  const [date, currency] = ['2026-03-10', 'BDT'];
  await writeSettings(db, { businessName: 'দোকান', businessAddress: text, weekStart: 6 });

  const categoryId = await addRecord(db, 'categories', {
    name: 'Tea',
    kind: 'expense',
    preset: null,
    icon: 'tea',
    color: 'brown',
  });
  const projectId = await addRecord(db, 'projects', { name: 'A', client: 'B', status: 'active', currency });
  await addRecord(db, 'projects', { name: 'C', client: null, status: 'closed', currency });
  const budget = { name: 'Budget', amount: 10_000, currency, since: null, scope: 'personal' } as const;
  const monthly = { ...budget, categoryId, period: 'monthly', start: null, end: null } as const;
  const budgetId = await addRecord(db, 'budgets', { ...monthly, since: '2026-03' });
  await addRecord(db, 'budgetMonths', { ...monthly, budgetId, month: '2026-02', lastSpent: null });
  await addRecord(db, 'budgets', {
    ...budget,
    scope: 'business',
    categoryId: null,
    period: 'custom',
    start: date,
    end: date,
  });

  for (const fields of [
    { type: 'income', amount: 10_000, opening: true },
    { amount: 3050, note: text },
    { amount: 120_000, currency, categoryId, projectId },
  ] as const) {
    await addRecord(db, 'transactions', transactionDraft(fields));
  }
  await setDeleted(db, 'transactions', [await addRecord(db, 'transactions', transactionDraft())], true);

  const bank = await addRecord(db, 'wallets', walletDraft({ name: 'ব্যাংক', archived: true }));
  const [box, till] = [
    await addRecord(db, 'wallets', walletDraft({ kind: 'cash', scope: 'business' })),
    await addRecord(db, 'wallets', walletDraft({ kind: 'mobile', scope: 'business' })),
  ];
  await saveTransfer(db, undefined, transferDraft(box, till, 5000, { fee: 50, note: text }));
  const expenseId = await addRecord(db, 'transactions', transactionDraft({ walletId: bank }));
  await saveRefund(db, undefined, { expenseId, walletId: bank, amount: 1000, date, note: '' });
  const plan = { unit: 'month', every: 1, until: null, savesItself: false } as const;
  const rent = { transaction: transactionDraft({ categoryId, projectId, note: text }) };
  await addRepeat(
    db,
    rent,
    { ...plan, until: '2026-03-31' },
    { calendar: 'persian', start: date, settled: 1 },
  );
  const sweep = { transfer: transferDraft(box, till, 5000, { fee: 50 }) };
  await pauseRepeat(db, await addRepeat(db, sweep, { ...plan, savesItself: true }), date);

  const details = { phone: '+880 1700-000000', note: text, language: 'bn', creditLimit: 1, remindedAt: 1 };
  const customerId = await addRecord(db, 'customers', customerDraft({ name: 'রহিম', currency, ...details }));
  await addRecord(db, 'customers', customerDraft({ archived: true, party: 'supplier' }));
  const sale = entryDraft(customerId, { amount: 70_000, description: text, promisedDate: '2026-04-01' });
  const entryId = await addRecord(db, 'ledgerEntries', { ...sale, number: 1 });
  await addRecord(db, 'ledgerEdits', { ...sale, entryId, amount: 7000 });
  const discount = entryDraft(customerId, { kind: 'payment', mark: 'discount', amount: 20_000 });
  await addRecord(db, 'ledgerEntries', { ...discount, saleId: entryId });
  await addRecord(
    db,
    'ledgerEntries',
    entryDraft(customerId, { kind: 'payment', amount: 10_000, walletId: box }),
  );
  await addRecord(db, 'closings', { walletId: box, currency, date, counted: 10_000, transferId: null });
  await addRecord(db, 'counters', { name: 'receipt', last: 2 });

  const product = { name: 'Rice', unit: 'kg', currency, cost: 60, quantity: 5500, archived: false };
  const productId = await addRecord(db, 'products', { ...product, sku: 'R1', price: 80, lowStockAt: 1000 });
  await addRecord(db, 'products', {
    ...product,
    sku: null,
    price: null,
    cost: null,
    lowStockAt: null,
    archived: true,
  });
  const earlier = { sku: null, price: 70, lowStockAt: null };
  await addRecord(db, 'productEdits', { ...product, ...earlier, productId, changedOn: date });
  await addRecord(db, 'stockMoves', { ...BY_HAND, productId, delta: -250, reason: text, date });
  const line = { ...BY_HAND, party: 'customer', reason: 'চাল', delta: -1000, date } as const;
  await addRecord(db, 'stockMoves', { ...line, productId, entryId, price: 70_000 });
  const cashSale = transactionDraft({ type: 'income', walletId: box, scope: 'business' });
  const transactionId = await addRecord(db, 'transactions', cashSale);
  await addRecord(db, 'stockMoves', { ...line, productId: null, transactionId, price: 1000 });
  await addRecord(db, 'cashReceipts', { transactionId, number: 2 });
}

/** The settings and every stored column of every record, in order; read with no help from the backup code. */
export function contentsOf(book: Book): Promise<Record<string, unknown>> {
  return book.read(async (db) => {
    const contents: Record<string, unknown> = { settings: [await readSettings(db)] };
    for (const kind of RECORD_KINDS) {
      const rows = await db
        .select()
        .from(RECORD_TYPES[kind].table)
        .orderBy(sql`seq`);
      contents[kind] = rows.map((row) => ({ ...row, seq: undefined }));
    }
    return contents;
  });
}
