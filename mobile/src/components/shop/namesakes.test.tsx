import { screen } from '@testing-library/react-native';
import { today } from '#/lib/time/clock';
import { startApp, tap } from '#testing/app';
import { addAccount, sale } from '#testing/shop';

test('customers of one name are told apart in History, and in the picker', async () => {
  await startApp({}, async (db) => {
    await addAccount(db, { name: 'Rahim', note: 'Tailor' }, sale(5_00, today()));
    await addAccount(db, { name: 'Rahim' }, sale(5_00, today()));
  });
  await tap('History');
  await tap('Business');
  expect(await screen.findByLabelText(/^Rahim \(2\), Credit sale/)).toBeOnTheScreen();
  await tap(/^Rahim \(Tailor\), Credit sale/);
  await tap('Customer, Rahim (Tailor)');
  await tap('Rahim (2), $5.00 due');
  expect(await screen.findByLabelText('Customer, Rahim (2)')).toBeOnTheScreen();
});
