import { act, screen } from '@testing-library/react-native';
import { addRecord } from '#/db/records';
import { today } from '#/lib/time/clock';
import { monthOf, shiftMonth } from '#/lib/time/days';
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

async function startSelecting(...rows) {
  const { database } = await startApp({}, adding(...rows));
  await tap('History');
  await see('Net');
  await tap('More actions');
  await tap('Select records');
  return (where) =>
    database
      .prepare(`SELECT note FROM transactions WHERE ${where} ORDER BY note`)
      .all()
      .map(({ note }) => note);
}

test('rows ticked in one month, and in the month before, change category together', async () => {
  const date = `${shiftMonth(monthOf(today()), -1)}-05`;
  const notes = await startSelecting(
    { note: 'One' },
    { note: 'Two' },
    { note: 'Left' },
    { note: 'Three', date },
  );
  await tap(/^One/);
  await tap(/^Two/);
  await tap('Previous month');
  await tap(/^Three/);
  await see('Selected: 3');
  await tap('Change category');
  await tap('Food');
  await see('Category changed');
  expect(notes('categoryId IS NOT NULL')).toEqual(['One', 'Three', 'Two']);
});

test('all that a search lists can be selected, beyond the loaded page and beside what was ticked before', async () => {
  const notes = await startSelecting(...Array(70).fill({ note: 'Tea' }), { note: 'Rice' }, { note: 'Rent' });
  await tap(/^Rice/);
  await type('Search', 'tea');
  await see('70 records');
  await tap('Select all that are listed');
  await see('Selected: 71');
  await tap('Delete');
  await see('Delete 71 records?');
  await tap('Delete');
  await see(/^Deleted: .*71/);
  expect(notes('NOT deleted')).toEqual(['Rent']);
});

test('the other reading of a word is a chip with its count, and a tap applies it alone', async () => {
  await startApp({}, adding({ note: 'Oil', amount: 30_00 }, { note: 'Invoice 1307' }, { note: 'Room 30' }));
  await tap('History');
  await type('Search', '30');
  await see('1 record');
  await tap('Or: Text “30” (2)');
  await see('2 records');
  await see('Or: 30 to 30.99 (1)');
  expect(screen.queryByLabelText(/^Oil/)).toBeNull();
});

test('a currency chip keeps its name in a book that has none of that currency', async () => {
  await startApp({}, adding({ currency: 'EUR' }));
  await tap('History');
  await tap('Currency');
  await tap(/^EUR/);
  await tap('Business');
  await see('No records match.');
  expect(screen.getByLabelText('Currency, EUR')).toBeTruthy();
});
