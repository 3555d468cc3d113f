import { screen, waitFor } from '@testing-library/react-native';
import { presentContactPickerAsync, requestPermissionsAsync } from 'expo-contacts/legacy';
import { Platform } from 'react-native';
import { ledgerDues } from '#/db/shop/dues';
import { shiftDay } from '#/lib/time/days';
import { today } from '#/lib/time/clock';
import { choose, see, startApp, tap, type } from '#testing/app';
import { addAccount, payment, sale } from '#testing/shop';

jest.mock('expo-contacts/legacy', () => ({
  presentContactPickerAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

async function openLedger(...entries) {
  const app = await startApp({ country: 'BD' }, (db) =>
    addAccount(db, { name: 'Rahim', phone: '+880 1700-000000' }, ...entries),
  );
  await tap('Ledger');
  return app;
}

test('a name that matches nobody is added, with an advance from the paper book', async () => {
  const { book } = await openLedger();
  await type('Name or phone', 'Mina');
  await tap('Add “Mina”');
  await type('Balance from your paper book (optional)', '80');
  await tap('Opening advance');
  await tap('Save');
  await waitFor(() => expect(screen.getByTestId('customer-balance')).toHaveTextContent('$80.00advance'));
  expect(await book.read(ledgerDues, today())).toMatchObject([{ advances: 80_00, day: { collected: 0 } }]);
});

test('while a paper book is copied, Since and the language are kept, and a balance may be 0', async () => {
  const { database } = await openLedger();
  const copy = async (name, balance) => {
    await type('Name', name);
    await type('Balance from your paper book (optional)', balance);
  };
  await tap('Add customer');
  await copy('Mina', '80');
  await tap('Yesterday');
  await choose('Language of messages and statements', 'বাংলা');
  await tap('Save and add another');
  await copy('Karim', '0');
  await tap('Save');
  await tap('Back');
  await tap('Add customer');
  await copy('Salma', '30');
  await tap('Save');
  await screen.findByTestId('customer-balance');
  const copied = database.prepare(`SELECT name, language, date FROM customers
    LEFT JOIN ledger_entries ON customerId = customers.id WHERE name <> 'Rahim' ORDER BY customers.seq`);
  const date = shiftDay(today(), -1);
  expect(copied.all()).toEqual([
    { name: 'Mina', language: 'bn', date },
    { name: 'Karim', language: 'bn', date: null },
    { name: 'Salma', language: 'bn', date },
  ]);
});

test('a contact fills in name and phone, and a number that another customer has warns', async () => {
  jest.mocked(requestPermissionsAsync).mockReset().mockResolvedValue({ granted: false });
  jest
    .mocked(presentContactPickerAsync)
    .mockResolvedValue({ name: 'Karim', phoneNumbers: [{ number: '01700 000000' }] });
  await openLedger();
  await tap('Add customer');
  await see('Choose from contacts');
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  if (Platform.OS === 'android') {
    await tap('Choose from contacts');
    await see(/not allowed to read contacts/);
    jest.mocked(requestPermissionsAsync).mockResolvedValue({ granted: true });
  }
  await tap('Choose from contacts');
  await see('“Rahim” has the same phone number.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Karim');
});

test('deleting a customer states what is outstanding, and Undo brings it all back', async () => {
  await openLedger(sale(700_00), payment(300_00));
  await tap(/^Rahim, /);
  await tap('Edit customer');
  await see('The currency cannot change once there are entries.');
  await tap('Delete');
  await see(/^Outstanding: \$400\.00 due\./);
  await tap('Delete');
  await see(/^No customers yet/);
  await tap('Undo');
  expect(await screen.findByLabelText(/^Rahim, \$400\.00 due/)).toBeOnTheScreen();
});

test('an archived customer leaves the list, and stays in the totals', async () => {
  await openLedger(sale(700_00), payment(700_00));
  await tap(/^Rahim, /);
  await tap('Archive');
  await tap('Back');
  await see('Nothing matches.');
  expect(screen.getByLabelText(/Total dues \$700\.00, Total collected \$700\.00/)).toBeOnTheScreen();
  await tap('Filter and sort');
  await tap('Archived');
  expect(await screen.findByLabelText(/^Rahim, Settled, Archived/)).toBeOnTheScreen();
});
