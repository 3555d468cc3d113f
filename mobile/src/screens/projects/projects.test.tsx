import { screen } from '@testing-library/react-native';
import { addRecord } from '#/db/records';
import { choose, see, startApp, tap, type } from '#testing/app';

test('a project added under Closed is in view once it is saved', async () => {
  await startApp();
  await tap('Projects');
  await tap('Closed');
  await tap('Add project');
  await type('Name', 'Roof');
  await tap('Save');
  expect(await screen.findByLabelText(/^Roof, /)).toBeOnTheScreen();
});

test('two projects of one name are told apart in the picker', async () => {
  await startApp({}, async (db) => {
    for (const client of ['Das', 'Khan'])
      await addRecord(db, 'projects', { name: 'Roof', client, status: 'active', currency: 'USD' });
  });
  await tap('Add transaction');
  await type('Amount', '5');
  await screen.findAllByLabelText(/^Project/);
  await choose('Project', 'Roof (Das)');
  await tap('Save');
  await tap('Projects');
  await see('Khan');
  expect(screen.getByLabelText(/^Roof, Das, .*Expense, \$5\.00/)).toBeOnTheScreen();
});
