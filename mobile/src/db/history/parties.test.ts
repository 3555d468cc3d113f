import { expect, test } from 'vitest';
import { addRecord, insertRecords, newRecord } from '#/db/records';
import { customerDraft, entryDraft } from '#testing/drafts';
import { startedBook } from '#testing/sqlite';
import { listByDay } from './browse';
import { FEW } from './parties';
import { countRows } from './rows';

test('a name or a number finds all of a customer’s entries, whether they are few or many', async () => {
  const book = await startedBook();
  for (const [name, phone, length] of [
    ['Rahim', '01711 111111', 3],
    ['Karim', '01722 222222', FEW + 1],
    ['Salma', '01733 333333', 0],
  ]) {
    const id = await book.write(addRecord, 'customers', customerDraft({ name, phone }));
    const entries = Array.from({ length }, () => newRecord('ledgerEntries', entryDraft(id)));
    await book.write(insertRecords, 'ledgerEntries', entries);
  }

  for (const [reading, expected] of [
    [{ words: [{ text: 'rahim' }] }, 3],
    [{ words: [{ text: 'im' }] }, FEW + 4],
    [{ words: [{ text: 'salma' }] }, 0],
    [{ phone: { digits: '111111', starts: [] } }, 3],
    [{ phone: { digits: '222222', starts: [] } }, FEW + 1],
  ]) {
    const filter = { terms: [reading] };
    let [listed, after] = [0, null];
    do {
      const page = await book.read(listByDay, { scope: 'business', filter }, after);
      listed += page.rows.filter((row) => 'id' in row).length;
      after = page.next;
    } while (after);
    expect([listed, await book.read(countRows, 'business', filter)]).toEqual([expected, expected]);
  }
});
