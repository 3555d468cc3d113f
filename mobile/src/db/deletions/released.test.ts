import { expect, test } from 'vitest';
import { openBook } from '#/db/book';
import { FIRST_TABLES } from '#/db/migrations/005';
import { restore } from '#testing/deletions';
import { connect } from '#testing/sqlite';
import { pageDeletions } from './list';

test('a customer deleted in a released book comes back with her entries, less one deleted earlier', async () => {
  const connection = connect();
  const entry = (id, amount, deletedAt) => `INSERT INTO ledger_entries VALUES
    (NULL, '${id}', 1, ${deletedAt}, 1, 'c', 'credit', NULL, ${amount}, '2026-03-10', NULL, '', '')`;
  await connection.exec(`${FIRST_TABLES} PRAGMA user_version = 6;
    INSERT INTO customers (id, createdAt, updatedAt, deleted, name, currency, archived, fold)
      VALUES ('c', 1, 90007, 1, 'Debtor', 'USD', 0, 'debtor');
    ${entry('earlier', 200, 30_000)}; ${entry('along', 500, 90_000)}`);
  const book = await openBook(connection);

  const { rows } = await book.read(pageDeletions, null);
  expect(rows).toMatchObject([
    { kind: 'customers', name: 'Debtor' },
    { kind: 'ledgerEntries', amount: 200 },
  ]);
  await book.write(restore, rows[0]);
  expect(await connection.values('SELECT balance FROM customers WHERE NOT deleted')).toEqual([[500]]);
});
