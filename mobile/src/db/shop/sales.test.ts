import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { upgraderFrom } from '#/db/backup/upgrades';
import { openBook } from '#/db/book';
import { deleteRecords } from '#/db/deletions/delete';
import { wrongTotals } from '#/db/derived';
import { FIRST_TABLES } from '#/db/migrations/005';
import { unwatched } from '#/lib/progress';
import { packBook } from '#/services/backup/backup';
import { restore as undo } from '#testing/deletions';
import { entryDraft } from '#testing/drafts';
import { restoreBytes, startedPhone } from '#testing/shelves';
import { addEntries, customerWith, payment, sale } from '#testing/shop';
import { connect, startedBook } from '#testing/sqlite';
import { getCustomer } from './customers';
import { ledgerDues } from './dues';
import { listEarlierVersions } from './edits';
import { getWholeEntry } from './sales';
import { saveEntry } from './saveEntry';
import { turnRound } from './turnRound';

const TODAY = '2026-06-30';
const partPaid = { ...sale(700), paidNow: { amount: 300 } };
const goodsBack = (amount, fields = {}) => ({ ...payment(amount), mark: 'return', ...fields });
const balanceOf = async (book, { id }) => (await book.read(getCustomer, id, TODAY)).balance;

test('a sale is moved, deleted and brought back with its “Paid now” and its return', async () => {
  const book = await startedBook();
  const first = await customerWith(book, {}, partPaid, goodsBack(50));
  const second = await customerWith(book, {});
  const [id] = first.entryIds;
  await book.write(saveEntry, id, entryDraft(second.id, sale(700, '2026-06-29')));
  expect([await balanceOf(book, first), await balanceOf(book, second)]).toEqual([0, 350]);
  expect(await book.read(getWholeEntry, id)).toMatchObject({ paidNow: { date: '2026-06-29' } });

  const deletion = await book.write(deleteRecords, 'ledgerEntries', [id]);
  expect(await book.read(getCustomer, second.id, TODAY)).toMatchObject({ balance: 0, entryCount: 0 });
  await book.write(undo, deletion);
  expect(await balanceOf(book, second)).toBe(350);
});

test('“Paid now” is changed and removed in its sale, which shows what it was', async () => {
  const book = await startedBook();
  const customer = await customerWith(book, {}, { ...partPaid, discount: { amount: 10 } });
  const [id] = customer.entryIds;
  const pay = (paidNow) => book.write(saveEntry, id, { ...entryDraft(customer.id, sale(700)), paidNow });
  await pay({ amount: 400 });
  expect(await balanceOf(book, customer)).toBe(290);
  expect(await book.read(listEarlierVersions, id)).toMatchObject([{ kind: 'payment', amount: 300 }]);
  const { paidNow } = await book.read(getWholeEntry, id);
  expect(await book.read(getWholeEntry, paidNow.id)).toMatchObject({ id });
  await pay(null);
  expect(await balanceOf(book, customer)).toBe(690);
});

test('a return names the latest sale unless another is picked, and never another customer’s', async () => {
  const book = await startedBook();
  const { id, entryIds: sales } = await customerWith(
    book,
    {},
    sale(100, '2026-06-01'),
    sale(200),
    sale(300, '2026-07-01'),
  );
  const returns = await book.write(addEntries, [
    entryDraft(id, goodsBack(1)),
    entryDraft(id, goodsBack(1, { saleId: sales[0] })),
  ]);
  const saleOf = async (entry) => (await book.read(getWholeEntry, entry)).saleId;
  expect([await saleOf(returns[0]), await saleOf(returns[1])]).toEqual([sales[1], sales[0]]);

  const deletion = await book.write(deleteRecords, 'ledgerEntries', [returns[1]]);
  await book.write(saveEntry, sales[0], entryDraft((await customerWith(book, {})).id));
  await book.write(undo, deletion);
  expect(await saleOf(returns[1])).toBeNull();
});

test('no receipt number comes twice: after a delete, an older backup, or on a new phone', async () => {
  const book = await startedPhone();
  const { id } = await customerWith(book, {}, partPaid);
  async function sellAndErase(phone) {
    const entry = await phone.write(saveEntry, undefined, entryDraft(id));
    const { number } = await phone.read(getWholeEntry, entry);
    await phone.write((db) => db.run(sql`DELETE FROM ledger_entries WHERE id = ${entry}`));
    return number;
  }
  expect([await sellAndErase(book), await sellAndErase(book)]).toEqual([2, 3]);
  const { bytes } = await packBook(book, unwatched);
  expect(await sellAndErase(book)).toBe(4);

  const newPhone = await startedPhone();
  for (const phone of [book, newPhone]) await restoreBytes(phone, bytes);
  expect([await sellAndErase(book), await sellAndErase(newPhone)]).toEqual([5, 4]);
});

test.each([
  ['as sales', false, [sale(700), payment(300)]],
  ['as money received', true, [payment(700), sale(300)]],
])(
  'a supplier whose goods were written %s is turned round, and leaves the customers’ totals',
  async (_how, swap, entries) => {
    const book = await startedBook();
    await customerWith(book, {}, sale(50));
    await book.write(turnRound, (await customerWith(book, {}, ...entries)).id, swap);
    expect(await book.read(ledgerDues, TODAY)).toMatchObject([
      { customers: 1, toCollect: 50, advances: 0, allTime: { sold: 50, collected: 0 } },
    ]);
    expect(await book.read(ledgerDues, TODAY, 'supplier')).toMatchObject([
      { toCollect: 400, allTime: { sold: 700, collected: 300 } },
    ]);
    expect(await book.read(wrongTotals)).toEqual([]);
  },
);

test.each([
  ['in the same write', {}, 'sale'],
  ['some seconds later', { createdAt: 5000 }, null],
  ['for another customer', { customerId: 'b' }, null],
  ['for another day', { date: '2026-07-01' }, null],
  ['as a discount', { mark: 'discount' }, null],
  ['and then deleted', { deleted: 1 }, null],
])(
  'in an older book and its backup, a payment written after a sale %s (%o) is part of: %s',
  async (_how, fields, saleId) => {
    const times = { createdAt: 1000, updatedAt: 1000, deleted: 0 };
    const sold = {
      id: 'sale',
      ...times,
      customerId: 'a',
      kind: 'credit',
      mark: null,
      amount: 7,
      date: TODAY,
      description: '',
      fold: '',
    };
    const paid = { ...sold, id: 'paid', kind: 'payment', createdAt: 1040, ...fields };
    const upgrade = upgraderFrom(1);
    expect([sold, paid].map((row) => upgrade.record('ledgerEntries', row).saleId)).toEqual([null, saleId]);

    const old = connect();
    const insert = (table, row) =>
      old.values(
        `INSERT INTO ${table} (${Object.keys(row)}) VALUES (${Object.keys(row).map(() => '?')})`,
        Object.values(row),
      );
    await old.exec(`${FIRST_TABLES} PRAGMA user_version = 5`);
    for (const id of ['a', 'b'])
      await insert('customers', { id, ...times, name: id, fold: id, currency: 'USD', archived: 0 });
    for (const row of [sold, paid]) await insert('ledger_entries', row);
    await openBook(old);
    expect(await old.values('SELECT saleId FROM ledger_entries ORDER BY seq')).toEqual([[null], [saleId]]);
  },
);
