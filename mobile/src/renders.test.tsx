import { rendersDuring } from '#testing/renders';
import { act } from '@testing-library/react-native';
import { addRecord } from '#/db/records';
import { today } from '#/lib/time/clock';
import { sumBy } from '#/lib/lists';
import { see, startApp, tap, type } from '#testing/app';
import { transactionDraft } from '#testing/drafts';
import { addAccount, sale } from '#testing/shop';

// Unlike times, these counts do not vary with load. Each limit is about a fifth above today's count.

/** Until what follows a read or a write has been drawn too. */
const settled = () => act(() => new Promise((resolve) => setTimeout(resolve, 200)));

async function renders(action) {
  await settled();
  const counts = await rendersDuring(() => action().then(settled));
  return { ...counts, all: sumBy(Object.values(counts), Number) };
}

const startBusyShop = () =>
  startApp({}, async (db) => {
    const sales = Array.from({ length: 60 }, () => sale(1_00));
    await addAccount(db, { name: 'Rahim' }, ...sales);
    for (let index = 0; index < 60; index++) {
      await addAccount(db, { name: `Neighbour ${index}` });
      await addRecord(db, 'transactions', transactionDraft({ date: today(), note: `Tea ${index}` }));
    }
  });

test('a key in Amount redraws no other field, and Save redraws only what changed on Home', async () => {
  await startBusyShop();
  await tap('Add transaction');
  await type('Amount', '1');
  expect((await renders(() => type('Amount', '12'))).all).toBeLessThan(55);
  expect((await renders(() => tap('Save'))).Home).toBeLessThan(190);
  await see(/12\.00/);
});

test('opening History draws one screenful of rows, once', async () => {
  await startBusyShop();
  expect((await renders(() => tap('History'))).History).toBeLessThan(1490);
  await see('Tea 59');
});

test('saving a sale draws nothing in the screens beneath, which catch up when they are back in front', async () => {
  await startBusyShop();
  expect((await renders(() => tap('Ledger'))).Ledger).toBeLessThan(830);
  await type('Name or phone', 'Rahim');
  expect((await renders(() => tap(/^Rahim, /))).CustomerDetail).toBeLessThan(960);
  await tap('Credit sale');
  await type('Amount', '4');
  expect((await renders(() => type('Amount', '40'))).all).toBeLessThan(60);

  const { Home = 0, Ledger = 0, CustomerDetail } = await renders(() => tap('Save'));
  // The navigator's own frame around each.
  expect(Home + Ledger).toBeLessThanOrEqual(2);
  expect(CustomerDetail).toBeLessThan(140);

  await tap('Back');
  await see('$100.00 due');
  await see('Neighbour 0');
});
