import { act, screen } from '@testing-library/react-native';
import { addRecord } from '#/db/records';
import { today } from '#/lib/time/clock';
import { launch, see, startApp, tap, type } from '#testing/app';
import { transactionDraft } from '#testing/drafts';
import { connect, startedBook } from '#testing/sqlite';

const adding =
  (...rows) =>
  async (db) => {
    for (const fields of rows)
      await addRecord(db, 'transactions', transactionDraft({ date: today(), ...fields }));
  };

test('a slow answer to an earlier search never replaces the newer one', async () => {
  const connection = connect();
  const book = await startedBook({}, connection);
  await book.write(
    adding({ note: 'Rice', amount: 11_00 }, { note: 'Rent', amount: 22_00 }, { note: 'Rent', amount: 33_00 }),
  );
  const { values } = connection;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  connection.values = async (text, params) => {
    if (params?.includes('rice')) await held;
    return values(text, params);
  };

  launch(connection);
  await tap('History');
  await type('Search', 'rice');
  await type('Search', 'rent');
  await act(async () => release());
  await see('2 records');
  expect(screen.getByText('$55.00')).toBeTruthy();
  expect(screen.queryByLabelText(/^Rice/)).toBeNull();
});

test('totals cover every match, and not only the loaded page', async () => {
  await startApp({}, adding(...Array.from({ length: 120 }, () => ({ note: 'Tea', amount: 1_00 }))));
  await tap('History');
  await type('Search', 'tea');
  await see('120 records');
  expect(screen.getByText('$120.00')).toBeTruthy();
});

test('amounts the wrong way round are refused beside the field, and stay typed', async () => {
  await startApp({}, adding({}));
  await tap('History');
  await tap('Amount');
  await type('Lowest amount', '200');
  await type('Highest amount', '100');
  await tap('Show records');
  await see('The highest amount is below the lowest.');
  expect(screen.getByLabelText('Lowest amount').props.value).toBe('200');
});

test('a selected row that a search has hidden is not deleted', async () => {
  const { database } = await startApp({}, adding({ note: 'Rice' }, { note: 'Rent' }));
  await tap('History');
  await see('Net');
  await tap('More actions');
  await tap('Select records');
  await tap(/^Rice/);
  await tap(/^Rent/);
  await type('Search', 'rice');
  await see('Selected: 1');
  await tap('Delete');
  await tap('Delete');
  await see(/^Deleted: .*Rice/);
  expect(database.prepare('SELECT note FROM transactions WHERE NOT deleted').all()).toEqual([
    { note: 'Rent' },
  ]);
});
