import { sql } from 'drizzle-orm';
import { afterEach, expect, test, vi } from 'vitest';
import { openBook } from '#/db/book';
import { wrongTotals } from '#/db/derived';
import { balanceOn } from '#/db/money/save';
import { listWallets } from '#/db/money/wallets';
import { pageClosings } from '#/db/shop/cash/closings';
import { ageing } from '#/db/shop/dues/ageing';
import { listProducts } from '#/db/stock/products';
import { loadLocale } from '#/i18n';
import { CURRENCIES, isTradedWhole } from '#/lib/money/currencies';
import { unwatched } from '#/lib/progress';
import { stillAgrees } from '#/lib/shop/cash';
import { setBookCalendar } from '#/lib/time/calendars';
import { shiftDay } from '#/lib/time/days';
import { connect, TEST_SETTINGS } from '#testing/sqlite';
import { fillSample } from './fill';
import { priceOf } from './prices';

afterEach(() => {
  vi.useRealTimers();
  setBookCalendar();
});

test.each([
  ['bn', 'BDT', '2026-03-01'],
  ['en', 'USD', '2028-02-29'],
  ['ar', 'IRR', '2026-12-31'],
  ['am', 'ETB', '2026-09-08', 'ethiopic'],
])(
  'the sample in %s and %s on %s adds up, and never runs out of money or goods',
  async (language, currency, today, calendar = 'gregorian') => {
    setBookCalendar(calendar);
    vi.useFakeTimers({ toFake: ['Date'], now: new Date(`${today}T12:00`) });
    const settings = { ...TEST_SETTINGS, language, defaultCurrency: currency, calendar };
    const book = await openBook(connect());
    await book.write(fillSample, settings, await loadLocale(settings), unwatched);

    expect(await book.read(wrongTotals)).toEqual([]);
    const [span] = await book.read((db) => db.values(sql`SELECT min(date), max(date) FROM transactions`));
    expect(span).toEqual([shiftDay(today, -365), today]);

    const wallets = await book.read(listWallets);
    for (const { id: walletId } of wallets)
      for (let ago = 0; ago <= 365; ago++)
        expect(
          await book.read(balanceOn, { walletId, currency, date: shiftDay(today, -ago) }),
        ).toBeGreaterThanOrEqual(0);

    const stock = (await book.read(listProducts)).map(({ inStock }) => inStock);
    expect(Math.min(...stock)).toBeGreaterThan(0);
    expect(stock.filter((left) => left <= 10_000)).toHaveLength(1);

    const box = wallets.find(({ scope }) => scope === 'business')!;
    const { rows: closed } = await book.read(pageClosings, box.id, null);
    expect(closed.filter(stillAgrees)).toHaveLength(10);
    expect(closed.flatMap(({ difference }) => difference || [])).toEqual([-priceOf(1, currency)]);

    expect((await book.read(ageing, currency, today)).overdue).toBeGreaterThan(0);
    expect((await book.read(ageing, currency, today, 'supplier')).bands[0]).toBeGreaterThan(0);
  },
);

test('prices have the size of their currency, and no coins where nobody uses them', () => {
  expect(['USD', 'BDT', 'IDR'].map((currency) => priceOf(2, currency))).toEqual([5_00, 100_00, 20_000_00]);
  for (const currency of CURRENCIES) expect(priceOf(0.64, currency)).toBeGreaterThan(0);
  for (const currency of CURRENCIES.filter(isTradedWhole)) expect(priceOf(0.64, currency) % 100).toBe(0);
});
