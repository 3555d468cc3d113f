import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listCategories } from '#/db/money/categories';
import { latestTransactions } from '#/db/money/transactions';
import { addRecord } from '#/db/records';
import { today } from '#/lib/time/clock';
import { shiftDay } from '#/lib/time/days';
import { choose, see, startApp, tap, type } from '#testing/app';
import { transactionDraft } from '#testing/drafts';

const stored = (book) => book.read(latestTransactions, 50);
const balanceIs = (text, currency = 'USD') =>
  waitFor(() => expect(screen.getByTestId(`balance-${currency}`)).toHaveTextContent(text, { exact: false }));
const withLunch = async (db) => {
  const [food] = await listCategories(db);
  await addRecord(
    db,
    'transactions',
    transactionDraft({ amount: 12_50, note: 'Lunch', categoryId: food.id }),
  );
};

test('an expense is "+", the digits and Save, and one more tap files it', async () => {
  await startApp();
  await tap('Add transaction');
  await type('Amount', '120');
  await tap('Plus');
  await type('Amount', `${screen.getByLabelText('Amount').props.value}45*2`);
  await see('= $210.00');
  await tap('Food');
  await tap('Save');
  await balanceIs('-$210.00');
  expect(screen.getByLabelText('Food, Today, -$210.00')).toBeOnTheScreen();
});

test('two quick taps on Save make one record; the same entry made twice makes two', async () => {
  const { book } = await startApp();
  for (const count of [1, 2]) {
    await tap('Add transaction');
    await type('Amount', '5');
    await act(async () => screen.getAllByLabelText('Save').forEach((save) => fireEvent.press(save)));
    await balanceIs(`-$${count * 5}.00`);
    expect(await stored(book)).toHaveLength(count);
  }
});

test('"Save and add another" keeps the date and the currency', async () => {
  const { book } = await startApp();
  await tap('Add transaction');
  await tap('Yesterday');
  await choose('Currency', /EUR/);
  await type('Amount', '1');
  await tap('Save and add another');
  await see('Saved €1.00');
  await type('Amount', '2');
  expect(screen.queryByText('Saved €1.00')).toBeNull();
  await tap('Save');
  await balanceIs('-€3.00', 'EUR');
  expect((await stored(book)).map(({ date }) => date)).toEqual(Array(2).fill(shiftDay(today(), -1)));
});

test('an earlier note is suggested, and brings its category', async () => {
  await startApp({}, withLunch);
  await tap('Add transaction');
  await type('Amount', '3');
  await type('Note', 'lu');
  await tap(/^Use the earlier note “Lunch”/);
  await tap('Save');
  expect(await screen.findByLabelText('Lunch, Food, Today, -$3.00')).toBeOnTheScreen();
});

test('a chosen category stays through a suggested note, and a look at the other type', async () => {
  await startApp({}, withLunch);
  await tap('Add transaction');
  await type('Amount', '3');
  await tap('Health');
  await type('Note', 'lu');
  await tap(/^Use the earlier note “Lunch”/);
  await tap('Income');
  await tap('Expense');
  await tap('Save');
  expect(await screen.findByLabelText('Lunch, Health, Today, -$3.00')).toBeOnTheScreen();
});

test('the form says when its date is in the future', async () => {
  await startApp();
  await tap('Add transaction');
  await tap('Other day');
  await tap('Next month');
  expect(screen.queryByText(/in the future/)).toBeNull();
  await tap(/ 15, /);
  await see(/^This date is in the future/);
});

test('a duplicate is a new entry dated today, and the first stays', async () => {
  const { book } = await startApp({}, withLunch);
  await tap(/^Lunch/);
  await tap('Duplicate');
  await tap('Save');
  await balanceIs('-$25.00');
  expect((await stored(book)).map(({ date }) => date)).toEqual([today(), '2026-03-10']);
});

test('Delete asks, then offers Undo', async () => {
  await startApp({}, withLunch);
  await tap(/^Lunch/);
  await tap('Delete');
  await see('Delete this transaction of $12.50?');
  await tap('Delete');
  await balanceIs('$0.00');
  await tap('Undo');
  await balanceIs('-$12.50');
});

test('leaving a changed form asks, and keeping it keeps the text', async () => {
  const { book } = await startApp();
  await tap('Add transaction');
  await type('Amount', '77');
  await tap('Cancel');
  await tap('Keep editing');
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('77');
  await tap('Cancel');
  await tap('Discard');
  await see(/^No transactions yet/);
  expect(await stored(book)).toEqual([]);
});

test('a write that fails says so and keeps the text, and Save works once there is room', async () => {
  const { database } = await startApp();
  database.exec(`CREATE TEMP TRIGGER no_room BEFORE INSERT ON transactions
    BEGIN SELECT RAISE(ROLLBACK, 'database or disk is full'); END`);
  await tap('Add transaction');
  await type('Amount', '9');
  await tap('Save');
  await see(/storage is full/);
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9');
  database.exec('DROP TRIGGER no_room');
  await tap('Save');
  await balanceIs('-$9.00');
});

test('an opening balance counts in the balance, and not as this month’s income', async () => {
  await startApp();
  await tap('Add opening balance');
  await type('Amount', '500');
  await tap('Save');
  await balanceIs('$500.00');
  expect(screen.getByTestId('flow-month')).not.toHaveTextContent(/500/);
  await tap('Add opening balance');
  await see('You already have an opening balance of $500.00. This one is added to it.');
});

test('a category can be added from the form, but not twice', async () => {
  await startApp();
  await tap('Add transaction');
  await type('Amount', '4');
  await choose('Category', 'Add category');
  await type('Name', ' FOOD ');
  await tap('Save');
  await see('There is already a category named “Food”.');
  await type('Name', 'Tea');
  await tap('Save');
  await tap('Save');
  expect(await screen.findByLabelText('Tea, Today, -$4.00')).toBeOnTheScreen();
});
