import { expect, test } from 'vitest';
import { openBook } from '#/db/book';
import { FIRST_TABLES } from '#/db/migrations/005';
import { fold } from '#/lib/text/fold';
import { connect } from '#testing/sqlite';

test('names in a released book are found by spellings that it did not fold together', async () => {
  const connection = connect();
  const names = { Ɗanjuma: 'danjuma', Yoʻldosh: "yo'ldosh", タナカ: 'たなか' };
  await connection.exec(`${FIRST_TABLES} PRAGMA user_version = 6`);
  for (const name of Object.keys(names)) {
    await connection.exec(`INSERT INTO customers (id, createdAt, updatedAt, deleted, name, currency, archived, fold)
      VALUES ('${name}', 1, 1, 0, '${name}', 'USD', 0, '${name.toLowerCase()}')`);
  }
  await openBook(connection);
  const stored = await connection.values('SELECT fold FROM customers ORDER BY seq');
  expect(stored.flat()).toEqual(Object.values(names).map(fold));
});
