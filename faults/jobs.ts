import { sql } from 'drizzle-orm';
import type { Shelf } from '#/db/backup/shelf';
import type { Book, Db } from '#/db/book';
import { deleteRecords } from '#/db/deletions/delete';
import { FIRST_TABLES } from '#/db/migrations/005';
import { addRecord, changeRecord, getRecord, setDeleted } from '#/db/records';
import { startCashBox } from '#/db/shop/cash/wallets';
import { saveCashTrade } from '#/db/shop/lines/forCash';
import { saveEntry } from '#/db/shop/saveEntry';
import { unwatched } from '#/lib/progress';
import type { Line } from '#/lib/shop/lines';
import { packBook } from '#/services/backup/backup';
import { fromFile, fromKeptBook, restore } from '#/services/backup/restore';
import { importCsv } from '#testing/csv';
import { entryDraft, transactionDraft } from '#testing/drafts';
import { connect, startedBook } from '#testing/sqlite';
import { seedBook } from '../bench/seededBook';
import { seededRandom, type Random } from '../scripts/random';

/** One thing that a user does, and is told is saved. */
export type Step = (book: Shelf) => Promise<unknown>;

/** Opening the book comes before the first step. The same seed gives the same book and the same steps. */
export interface Job {
  createBook(file: string, seed: number): Promise<void>;
  steps(seed: number): Promise<Step[]>;
}

async function seeded(size: number, seed: number, file?: string): Promise<Book> {
  const book = await startedBook({}, connect(file));
  await book.write(seedBook, { size, seed, shape: 'ordinary' });
  return book;
}

const createSeededBook = async (file: string, seed: number) => (await seeded(500, seed, file)).close();

async function anyId(db: Db, random: Random, table: string): Promise<string> {
  return random.pick(
    await db.values<[string]>(sql.raw(`SELECT id FROM ${table} WHERE deleted = 0 ORDER BY seq`)),
  )[0];
}

const anyAmount = (random: Random) => 1 + random.below(100_000);
const LONG_NOTE = 'ধার '.repeat(100);

/** Writes of one statement and of several. */
const WRITES: ((db: Db, random: Random) => Promise<unknown>)[] = [
  (db, random) =>
    addRecord(db, 'transactions', transactionDraft({ amount: anyAmount(random), note: LONG_NOTE })),
  async (db, random) =>
    changeRecord(db, 'transactions', await anyId(db, random, 'transactions'), { amount: anyAmount(random) }),
  async (db, random) => setDeleted(db, 'transactions', [await anyId(db, random, 'transactions')], true),
  async (db, random) => {
    const sale = entryDraft(await anyId(db, random, 'customers'), { amount: anyAmount(random) });
    return saveEntry(db, undefined, { ...sale, paidNow: { amount: anyAmount(random) } });
  },
  async (db, random) => {
    const entry = (await getRecord(db, 'ledgerEntries', await anyId(db, random, 'ledger_entries')))!;
    return saveEntry(
      db,
      entry.saleId ?? entry.id,
      entryDraft(entry.customerId, { amount: anyAmount(random) }),
    );
  },
  async (db, random) => deleteRecords(db, 'customers', [await anyId(db, random, 'customers')]),
  async (db, random) => deleteRecords(db, 'categories', [await anyId(db, random, 'categories')]),
];
const ROUNDS = 8;

const roundsOf = (writes: typeof WRITES): Job => ({
  createBook: createSeededBook,
  steps: async (seed) =>
    Array.from({ length: ROUNDS * writes.length }, (_item, index) => {
      return (book) => book.write(writes[index % writes.length]!, seededRandom(seed + index));
    }),
});

async function anyLines(db: Db, random: Random): Promise<Line[]> {
  const stocked = sql`SELECT id, name FROM products WHERE quantity > 10000 ORDER BY seq`;
  const products = await db.values<[string, string]>(stocked);
  return Array.from({ length: 2 + random.below(4) }, () => {
    const [productId, name] = random.pick(products);
    return { productId, name, quantity: 100 + random.below(100), price: 100 + anyAmount(random) };
  });
}

/** Sells on credit with a discount and a part paid, or changes the sale with that id. */
async function sellItems(db: Db, random: Random, id?: string): Promise<string> {
  const [customerId] = await db.get<[string]>(sql`SELECT id FROM customers ORDER BY seq`);
  const walletId = await startCashBox(db, { currency: 'USD', date: '2026-03-01', balance: 0 });
  const parts = { discount: { amount: 1 }, paidNow: { amount: anyAmount(random), walletId } };
  return saveEntry(db, id, { ...entryDraft(customerId), ...parts, lines: await anyLines(db, random) });
}

const latestSale = async (db: Db) =>
  (
    await db.get<[string]>(
      sql`SELECT entryId FROM stock_moves WHERE entryId NOT NULL AND deleted = 0 ORDER BY seq DESC`,
    )
  )[0];

/** Each moves several of a due, a wallet and the stock. */
const SALES: typeof WRITES = [
  sellItems,
  async (db, random) => sellItems(db, random, await latestSale(db)),
  async (db, random) => {
    const [walletId] = await db.get<[string]>(sql`SELECT id FROM wallets WHERE scope = 'business'`);
    const items = { lines: await anyLines(db, random), discount: 1 };
    return saveCashTrade(db, undefined, transactionDraft({ type: 'income', walletId }), items);
  },
  sellItems,
  async (db) => deleteRecords(db, 'ledgerEntries', [await latestSale(db)]),
];

const [writing, selling] = [roundsOf(WRITES), roundsOf(SALES)];

const ROWS_PER_FILE = 2500;

/** Imports transactions that bring new categories, then customers with their dues. */
const importing: Job = {
  createBook: createSeededBook,
  async steps(seed) {
    const random = seededRandom(seed);
    const csv = (header: string, rowAt: (index: number) => string) =>
      [header, ...Array.from({ length: ROWS_PER_FILE }, (_item, index) => rowAt(index))].join('\n');
    const expenses = csv(
      'Date,Type,Amount,Category,Note',
      (index) => `2026-03-25,Expense,${anyAmount(random)}.50,Kind ${Math.floor(index / 100)},Row ${index}`,
    );
    const customers = csv('Name,Due', (index) => `Imported ${index},${anyAmount(random)}.50`);
    return [(book) => importCsv(book, expenses), (book) => importCsv(book, customers, { kind: 'customers' })];
  },
};

async function restoreStep(size: number, seed: number): Promise<Step> {
  const { bytes } = await packBook(await seeded(size, seed), unwatched);
  return async (book) => restore(book, await fromFile(book, bytes, unwatched));
}

const undoRestore: Step = async (book) => restore(book, await fromKeptBook(book));

/** Restores a larger book, undoes that, and restores again, which drops the book that was kept. */
const restoring: Job = {
  createBook: createSeededBook,
  async steps(seed) {
    const restoreOther = await restoreStep(1500, seed + 1);
    return [restoreOther, undoRestore, await restoreStep(100, seed + 2)];
  },
};

/** Little but swaps, so that kills land inside them. A save after each tells every state from the others. */
const swapping: Job = {
  createBook: createSeededBook,
  async steps(seed) {
    const rounds = Array.from({ length: 2 * ROUNDS }, (_item, index): Step[] => [
      (book) => book.write(WRITES[0]!, seededRandom(seed + index)),
      undoRestore,
    ]);
    return [await restoreStep(10, seed + 1), ...rounds.flat()];
  },
};

/** Opens a book of the first release. */
const migrating: Job = {
  async createBook(file, seed) {
    const current = `${file}.current`;
    await createSeededBook(current, seed);
    const old = connect(file);
    await old.exec(FIRST_TABLES);
    await old.values('ATTACH ? AS current', [current]);
    for (const table of ['settings', 'categories', 'projects', 'budgets', 'transactions']) {
      const columns = await old.values(`SELECT '"' || name || '"' FROM pragma_table_info(?, 'main')`, [
        table,
      ]);
      await old.exec(`INSERT INTO ${table} SELECT ${columns.join()} FROM current.${table}`);
    }
    await old.exec('PRAGMA user_version = 5');
    await old.close();
  },
  steps: async () => [],
};

export const JOBS = { writing, selling, importing, restoring, swapping, migrating };
export type JobName = keyof typeof JOBS;
