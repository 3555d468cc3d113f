import { expect, test } from 'vitest';
import { closeDay } from '#/db/shop/cash/closings';
import { loadLocale } from '#/i18n';
import { today } from '#/lib/time/clock';
import { addShopDay } from '#testing/shopDay';
import { startedBook, TEST_SETTINGS } from '#testing/sqlite';
import { daySummary } from './daySummary';

test('a day’s summary says what was sold and owed, and what each wallet holds', async () => {
  const book = await startedBook();
  const { box } = await book.write(addShopDay, 'USD');
  await book.write(closeDay, { walletId: box, currency: 'USD', date: today(), counted: 3420_00 });
  const text = await book.read(daySummary, await loadLocale(TEST_SETTINGS), TEST_SETTINGS, today());
  expect(
    text
      .split('\n\n')
      .slice(1)
      .map((part) => part.replaceAll('\n', ' | ')),
  ).toEqual([
    'Sales: $3,840.00 | Collected: $1,400.00 | You will get: $470.00 | You will give: $7,200.00',
    'Cash box | Opening: $5,000.00 | In: $3,900.00 | Out: $5,600.00 | Should be there: $3,300.00 | Counted: $3,420.00 | $120.00 more than expected',
    'Mobile money | Opening: $0.00 | In: $1,350.00 | Out: $1,018.50 | Should be there: $331.50',
  ]);
});
