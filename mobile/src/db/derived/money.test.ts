import { expect, test } from 'vitest';
import { findRows } from '#/db/history/rows';
import { walletRows } from '#/db/money/walletPage';
import { addRecord, insertRecords, newRecord } from '#/db/records';
import { transactionDraft, walletDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';

test('wallets and projects whose ids end alike each list only their own rows', async () => {
  const book = await startedBook();
  const ids = ['1', '2'].map((first) => `${first}1a2ebd8-18de-76aa-b2ca-8533284147ee`);
  const project = { name: 'Roof', client: null, status: 'active', currency: 'USD' };
  for (const id of ids) {
    await book.write(insertRecords, 'wallets', [{ ...newRecord('wallets', walletDraft()), id }]);
    await book.write(insertRecords, 'projects', [{ ...newRecord('projects', project), id }]);
    await book.write(addRecord, 'transactions', transactionDraft({ walletId: id, projectId: id, note: id }));
  }

  for (const id of ids) {
    for (const { rows } of [
      await book.read(walletRows, id, null),
      await book.read(findRows, 'personal', { walletId: id }),
      await book.read(findRows, 'personal', { projectId: id }),
    ])
      expect(rows.map(({ note }) => note)).toEqual([id]);
  }
});
