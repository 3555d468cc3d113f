import { expect, test } from 'vitest';
import { unwatched } from '#/lib/progress';
import { packBook } from '#/services/backup/backup';
import { restoreBytes, restoredFrom, startedPhone } from '#testing/shelves';
import { takeReceiptNumber } from './numbers';

test('no receipt number comes again on a new phone that goes back to an older backup', async () => {
  const old = await startedPhone();
  const { bytes } = await packBook(old, unwatched);
  await old.write(takeReceiptNumber);
  await old.write(takeReceiptNumber);
  const phone = await restoreBytes(await restoredFrom(old), bytes);
  expect(await phone.write(takeReceiptNumber)).toBe(3);
});
