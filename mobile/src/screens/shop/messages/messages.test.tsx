import { screen, waitFor } from '@testing-library/react-native';
import { sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';
import { addRecord, getRecord } from '#/db/records';
import { choose, see, startApp, tap, type } from '#testing/app';
import { customerDraft, entryDraft } from '#testing/drafts';

jest.mock('expo-sms', () => ({ sendSMSAsync: jest.fn() }));

const openURL = jest.spyOn(Linking, 'openURL');
const share = jest.spyOn(Share, 'share');
beforeEach(() => {
  sendSMSAsync.mockReset().mockResolvedValue({ result: 'unknown' });
  openURL.mockReset().mockResolvedValue(true);
  share.mockReset().mockResolvedValue({ action: Share.sharedAction });
});

async function openLedger(...names) {
  const ids = [];
  const { book } = await startApp(
    { country: 'BD', defaultCurrency: 'BDT', businessName: 'Corner Grocery' },
    async (db) => {
      for (const [index, name] of names.entries()) {
        const id = await addRecord(db, 'customers', customerDraft({ name, phone: `01700-00000${index}` }));
        ids.push(id);
        await addRecord(
          db,
          'ledgerEntries',
          entryDraft(id, { amount: 900_00 - index * 100_00, date: '2020-01-01' }),
        );
      }
    },
  );
  await tap('Ledger');
  return async () => {
    const customers = await Promise.all(ids.map((id) => book.read(getRecord, 'customers', id)));
    return customers.filter(({ remindedAt }) => remindedAt).map(({ name }) => name);
  };
}

async function openReminder() {
  const reminded = await openLedger('A & B');
  await tap(/A & B/);
  await tap('Remind');
  await screen.findByLabelText('Message');
  return reminded;
}

const message = () => screen.getByLabelText('Message').props.value;

test('WhatsApp gets the completed number and the whole edited text', async () => {
  const reminded = await openReminder();
  await type('Message', 'A & B: 5% + ৳10?\n#1');
  await tap('WhatsApp');
  await see(/Last reminded/);
  expect(openURL.mock.calls).toEqual([
    ['whatsapp://send?phone=8801700000000&text=A%20%26%20B%3A%205%25%20%2B%20%E0%A7%B310%3F%0A%231'],
  ]);
  expect(await reminded()).toEqual(['A & B']);
});

test('without WhatsApp the share sheet opens; a cancelled or failed message is no reminder', async () => {
  const reminded = await openReminder();
  await type('Message', 'Please call');
  openURL.mockRejectedValue(new Error('No Activity found'));
  share.mockResolvedValue({ action: Share.dismissedAction });
  await tap('WhatsApp');
  expect(share.mock.calls).toEqual([[{ message: 'Please call' }]]);

  sendSMSAsync.mockRejectedValue(new Error('SMS service not available'));
  await tap('SMS');
  await see('The other app did not open. Try another way.');
  expect([message(), await reminded()]).toEqual(['Please call', []]);
});

test('choosing the customer’s language rewrites the message, and leaves the app’s alone', async () => {
  await openReminder();
  await choose('Language of messages and statements', 'বাংলা');
  await waitFor(() => expect(message()).toContain('আপনার মোট বাকি'));
  await tap('Call');
  expect(openURL.mock.calls).toEqual([['tel:01700000000']]);
});

test('the overdue are reminded in turn, and one customer’s text never goes to the next', async () => {
  const reminded = await openLedger('First', 'Second', 'Third');
  for (const label of ['Filter and sort', 'Overdue', 'Remind all in turn']) await tap(label);
  await type('Message', 'Only for the first');
  await tap('SMS');
  await see('Customer 2 of 3');
  expect(message()).toMatch(/Second[^]*800\.00[^]*Corner Grocery/);

  await type('Message', 'Only for the second');
  await tap('Skip this customer');
  await tap('Discard');
  await see('Customer 3 of 3');
  await tap('SMS');
  await see(/Reminders opened: 2 of 3/);
  expect(sendSMSAsync.mock.calls).toEqual([
    [['01700000000'], 'Only for the first'],
    [['01700000002'], expect.stringMatching(/Third[^]*700\.00/)],
  ]);
  expect(await reminded()).toEqual(['First', 'Third']);
});

test('a round that was broken off carries on with those not yet reminded', async () => {
  await openLedger('First', 'Second');
  for (const label of ['Filter and sort', 'Overdue', 'Remind all in turn', 'SMS']) await tap(label);
  await see('Customer 2 of 2');
  await tap('Back');
  expect(await screen.findByLabelText(/^First, .*Last reminded: Today/)).toBeOnTheScreen();
  await tap('Remind all in turn');
  await see('Customer 1 of 2');
  expect(message()).toMatch(/Second/);
});
