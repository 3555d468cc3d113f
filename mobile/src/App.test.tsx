import { screen, waitFor } from '@testing-library/react-native';
import { choose, launch, see, startApp, tap, type } from '#testing/app';
import { transactionDraft } from '#testing/drafts';
import { connect } from '#testing/sqlite';
import { listCategories } from './db/money/categories';
import { addRecord } from './db/records';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'bn-BD', languageCode: 'bn', regionCode: 'BD', currencyCode: 'BDT' }],
}));

const withFoodExpense = async (db) => {
  const [food] = await listCategories(db);
  await addRecord(db, 'transactions', transactionDraft({ categoryId: food.id, note: 'Lunch' }));
};

test('onboarding starts from the device’s language and currency', async () => {
  launch(connect());
  const start = 'সাইন ইন ছাড়াই শুরু করুন';
  await see(start);
  // It is off for a moment, while a stored session is looked for.
  await waitFor(() => expect(screen.getByLabelText(start)).toBeEnabled());
  await tap(start);
  expect(await screen.findByTestId('balance-BDT', {}, { timeout: 10_000 })).toHaveTextContent(/[^.০]০.?৳/);
});

test('a book that cannot be opened says why, and no empty one is started', async () => {
  const connection = connect();
  connection.database.pragma('user_version = 999');
  launch(connection);
  await see(/অ্যাপ আপডেট করুন/);
  expect(screen.queryByLabelText('সাইন ইন ছাড়াই শুরু করুন')).toBeNull();
});

test('a screen that fails offers a way back, and works again after Try again', async () => {
  const { database } = await startApp();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  database.exec('ALTER TABLE category_totals RENAME TO hidden');
  await tap('Add transaction');
  await see('This screen could not be shown');
  expect(screen.getByLabelText('Back')).toBeOnTheScreen();
  database.exec('ALTER TABLE hidden RENAME TO category_totals');
  await tap('Try again');
  expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
});

test('starting categories follow the language until they are renamed', async () => {
  await startApp();
  await tap('More');
  await tap('Categories');
  await tap('Edit Food');
  await type('Name', 'Meals');
  await tap('Save');
  await tap('Back');
  await tap('Settings');
  await tap(/^Language/);
  await tap('العربية');
  await tap('رجوع');
  await tap('الفئات');
  await see('مواصلات');
  expect(screen.getByText(/Meals/)).toBeOnTheScreen();
});

test('deleting a category in use asks, and leaves its transactions uncategorized', async () => {
  await startApp({}, withFoodExpense);
  await tap('More');
  await tap('Categories');
  await tap('Delete Food');
  await see('1 transaction in it will become Uncategorized.');
  await tap('Delete');
  await tap('Home');
  expect(await screen.findByLabelText(/^Lunch, Uncategorized/)).toBeOnTheScreen();
});

test('the date format and the default currency hold on other screens', async () => {
  await startApp({}, withFoodExpense);
  await tap('More');
  await tap('Settings');
  await choose('Date format', /^31\.12\./);
  await choose('Default currency', /EUR/);
  await tap('Home');
  await see(/10\.03\.2026/);
  await tap('Add transaction');
  await type('Amount', '2');
  await waitFor(() => expect(screen.getByText('= €2.00')).toBeOnTheScreen());
});
