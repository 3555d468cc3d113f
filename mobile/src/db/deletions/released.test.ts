import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { openBook } from '#/db/book';
import { FIRST_TABLES } from '#/db/migrations/005';
import { listCustomers } from '#/db/shop/customers';
import { unwatched } from '#/lib/progress';
import { packBook } from '#/services/backup/backup';
import { restore } from '#testing/deletions';
import { newPhone, restoreBytes } from '#testing/shelves';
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

async function fromReleasedBackup(edit) {
  const file = join(__dirname, '../../../testing/fixtures/database-6/snapshot.json.gz');
  const document = JSON.parse(gunzipSync(readFileSync(file)).toString());
  edit(document.tables);
  return restoreBytes(newPhone(), gzipSync(JSON.stringify(document)));
}

test('a customer who is deleted in a released backup is one line, which brings back her entries', async () => {
  const before = await (await fromReleasedBackup(() => undefined)).read(listCustomers);
  const phone = await fromReleasedBackup(({ customers, ledgerEntries }) => {
    for (const entry of ledgerEntries) Object.assign(entry, { deleted: true, updatedAt: 90_000 });
    Object.assign(customers[0], { deleted: true, updatedAt: 90_007 });
  });
  const lines = (await phone.read(pageDeletions, null)).rows.filter(({ kind }) => kind !== 'transactions');
  expect(lines).toMatchObject([{ kind: 'customers' }]);
  await phone.write(restore, lines[0]);
  expect(await phone.read(listCustomers)).toEqual(before);
});

test('a deleted project that a released record still names is in no new backup', async () => {
  const phone = await fromReleasedBackup(({ projects }) =>
    Object.assign(projects[0], { deleted: true, client: 'Secret' }),
  );
  expect(gunzipSync((await packBook(phone, unwatched)).bytes).toString()).not.toContain('Secret');
});
