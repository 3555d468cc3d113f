import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listCustomers } from '#/db/shop/customers';
import { ledgerDues } from '#/db/shop/dues';
import { today } from '#/lib/time/clock';
import { see, startApp, tap, type } from '#testing/app';
import { addAccount, payment, sale } from '#testing/shop';

const shows = (testId, text) =>
  waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(text, { exact: false }));
const trade = async (book) => (await book.read(ledgerDues, today()))[0].allTime;

async function openCustomer(details, ...entries) {
  const app = await startApp({}, async (db) => {
    await addAccount(db, { name: 'Mina' });
    await addAccount(db, { name: 'Euro shop', currency: 'EUR' });
    await addAccount(db, { name: 'Rahim', ...details }, ...entries);
  });
  await tap('Ledger');
  await tap(/^Rahim, /);
  return app;
}

test('two quick taps on Save make one sale, and a receipt is offered', async () => {
  const { book } = await openCustomer({});
  await tap('Credit sale');
  await type('Amount', '500');
  await act(async () => screen.getAllByLabelText('Save').forEach((save) => fireEvent.press(save)));
  await shows('customer-balance', '$500.00due');
  expect(await trade(book)).toMatchObject({ sold: 500_00 });
  expect(screen.getByLabelText('Send receipt')).toBeOnTheScreen();
});

test('“bought 500, paid 200” is one form, which shows the balance before and after', async () => {
  const { book } = await openCustomer({}, sale(100_00));
  await tap('Credit sale');
  await type('Amount', '500');
  await type('Paid now (optional)', '2oo');
  await tap('Save');
  expect(await trade(book)).toMatchObject({ sold: 100_00, collected: 0 });

  await type('Paid now (optional)', '200');
  await shows('balance-before', '$100.00 due');
  await shows('balance-after', '$400.00 due');
  await tap('Save');
  await shows('customer-balance', '$400.00due');
  expect(await trade(book)).toMatchObject({ sold: 600_00, collected: 200_00 });
});

test('the full amount is one tap; overpaying warns and is allowed', async () => {
  await openCustomer({}, sale(400_00));
  await tap('Payment received');
  await tap('Full amount: $400.00');
  await shows('balance-after', 'Settled');
  await type('Amount', '450');
  await see('More than is owed: $50.00 stays as an advance.');
  await tap('Save');
  await shows('customer-balance', '$50.00advance');
});

test('a sale warns only when it passes the credit limit', async () => {
  await openCustomer({ creditLimit: 500_00 }, sale(400_00));
  await tap('Credit sale');
  await type('Amount', '100');
  expect(screen.queryByText(/passes the credit limit/)).toBeNull();
  await type('Amount', '100.01');
  await see('This passes the credit limit of $500.00.');
});

test('a discount is not collected, and its mark does not follow a switch to a sale', async () => {
  const { book } = await openCustomer({}, sale(100_00));
  for (const kind of ['Payment received', 'Credit sale']) {
    await tap('Payment received');
    await type('Amount', '20');
    await tap('Discount');
    await tap(kind);
    await tap('Save');
  }
  await see('Credit sale');
  expect(await trade(book)).toMatchObject({ sold: 120_00, collected: 0, discounts: 20_00 });
  expect(screen.getAllByLabelText(/^Discount/)).toHaveLength(1);
});

test('an edited entry is marked and shows what it was; it moves only within its currency', async () => {
  await openCustomer({}, { ...sale(500_00), description: 'Rice' });
  await tap(/^Rice/);
  await type('Amount', '50');
  await shows('balance-after', '$50.00 due');
  await tap('Save');
  await tap(/^Rice.*Edited/);
  await shows('earlier-version', '$500.00');

  await tap('Customer, Rahim');
  await see('Mina');
  expect(screen.queryByText('Euro shop')).toBeNull();
  await tap('Mina, Settled');
  await tap('Save');
  await shows('customer-balance', 'Settled');
});

test('a sale is moved with its “Paid now”, and the receipt on offer shows both to the right customer', async () => {
  await openCustomer({});
  await tap('Credit sale');
  await type('Amount', '700');
  await type('Paid now (optional)', '300');
  await tap('Save');
  await tap(/^Payment received, Today/);
  await tap('Customer, Rahim');
  await tap('Mina, Settled');
  await tap('Save');
  await see('Saved for Mina');
  await tap('Send receipt');
  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    /Mina[^]*sale: \$700\.00\sPayment received: \$300\.00[^]*balance due is \$400\.00/,
  );
});

test('a sale can be moved to a new customer, who takes its currency', async () => {
  const { book } = await openCustomer({ currency: 'EUR' }, { ...sale(500_00), description: 'Rice' });
  await tap(/^Rice/);
  await tap('Customer, Rahim');
  await type('Name or phone', 'Rahi');
  await tap('Add “Rahi”');
  await screen.findByLabelText('Customer, Rahi');
  await tap('Save');
  await see('Saved for Rahi');
  expect(await book.read(listCustomers)).toContainEqual(
    expect.objectContaining({ name: 'Rahi', currency: 'EUR', balance: 500_00 }),
  );
});

test('a payment dated before the balance from the paper book warns', async () => {
  await openCustomer({}, { ...sale(500_00, today()), mark: 'opening' });
  await tap('Payment received');
  expect(screen.queryByText(/paper book/)).toBeNull();
  await tap('Yesterday');
  await see(/comes before the balance from your paper book/);
});

test('a payment dated ahead is in the balance, and today’s balance stands beside it', async () => {
  await openCustomer({}, sale(500_00), payment(200_00, '2199-01-01'));
  await shows('customer-balance', '$300.00due');
  await see('Includes $200.00 dated after today. Today: $500.00 due');
});

test('deleting an entry asks, then offers Undo', async () => {
  await openCustomer({}, { ...sale(500_00), description: 'Rice', paidNow: { amount: 200_00 } });
  await tap(/^Rice/);
  await tap('Delete');
  await see('Delete this entry of $500.00?');
  await tap('Delete');
  await shows('customer-balance', 'Settled');
  await tap('Undo');
  await shows('customer-balance', '$300.00due');
});
