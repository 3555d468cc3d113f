import { expect, test } from 'vitest';
import { deleteRecords } from '#/db/deletions/delete';
import { wrongTotals } from '#/db/derived';
import { balances } from '#/db/money/totals';
import { addRecord } from '#/db/records';
import { ALL_TIME, monthPeriod } from '#/lib/time/days';
import { transactionDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { getProject, pageProjects, projectsDuring } from './projects';

async function bookWithProject() {
  const book = await startedBook();
  const projectId = await book.write(addRecord, 'projects', {
    name: 'A',
    client: null,
    status: 'active',
    currency: 'USD',
  });
  const add = (fields) => book.write(addRecord, 'transactions', transactionDraft({ projectId, ...fields }));
  await add({ type: 'income', amount: 1000_00 });
  await add({ amount: 400_00, date: '2026-04-01' });
  await add({ amount: 500_00, currency: 'EGP' });
  return { book, projectId };
}

test('an expense in another currency is its own line, and leaves the profit alone', async () => {
  const { book, projectId } = await bookWithProject();
  const lines = [
    { currency: 'USD', income: 1000_00, expense: 400_00, profit: 600_00 },
    { currency: 'EGP', income: 0, expense: 500_00, profit: -500_00 },
  ];
  expect((await book.read(getProject, projectId)).lines).toEqual(lines);
  expect((await book.read(pageProjects, 'active', null)).rows).toMatchObject([{ lines }]);
});

test('the list pages through each project of a status once, newest first', async () => {
  const book = await startedBook();
  for (let index = 0; index < 50; index++) {
    const status = index % 2 ? 'closed' : 'active';
    await book.write(addRecord, 'projects', { name: `${index}`, client: null, status, currency: 'USD' });
  }
  const first = await book.read(pageProjects, 'closed', null);
  const second = await book.read(pageProjects, 'closed', first.next);
  expect([...first.rows, ...second.rows].map(({ name }) => Number(name))).toEqual(
    Array.from({ length: 25 }, (_project, index) => 49 - 2 * index),
  );
  expect(second.next).toBeNull();
});

test('a period counts only its own transactions', async () => {
  const { book } = await bookWithProject();
  expect(await book.read(projectsDuring, monthPeriod('2026-04'))).toMatchObject([
    { lines: [{ income: 0, profit: -400_00 }] },
  ]);
});

test('a deleted project’s transactions stay in the balance, untagged', async () => {
  const { book, projectId } = await bookWithProject();
  const before = await book.read(balances);
  await book.write(deleteRecords, 'projects', [projectId]);
  expect((await book.read(pageProjects, 'active', null)).rows).toEqual([]);
  expect(await book.read(balances)).toEqual(before);
  expect(await book.read(wrongTotals)).toEqual([]);
});

test('an opening balance tagged to a project is in neither its screen’s figures nor its report’s', async () => {
  const { book, projectId } = await bookWithProject();
  await book.write(addRecord, 'transactions', transactionDraft({ projectId, type: 'income', opening: true }));
  const { lines } = await book.read(getProject, projectId);
  expect(lines[0]).toMatchObject({ income: 1000_00, profit: 600_00 });
  expect(await book.read(projectsDuring, ALL_TIME)).toMatchObject([{ lines }]);
});
