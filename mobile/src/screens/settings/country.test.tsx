import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { addRecord } from '#/db/records';
import { choose, launch, see, startApp, tap } from '#testing/app';
import { customerDraft, entryDraft } from '#testing/drafts';
import { connect } from '#testing/sqlite';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' }],
}));

// Loaded only once the phone's SQLite has been replaced.
const { currentPhoneCountry, currentSettings, reloadSettings } = require('#/stores/settings');

const openURL = jest.spyOn(Linking, 'openURL');
beforeEach(() => openURL.mockReset().mockResolvedValue(true));

async function remind(settings, phone) {
  await startApp(settings, async (db) => {
    const id = await addRecord(db, 'customers', customerDraft({ name: 'Debtor', phone }));
    await addRecord(db, 'ledgerEntries', entryDraft(id));
  });
  for (const label of ['Ledger', /Debtor/, 'Remind']) await tap(label);
}

async function whatsAppNumber() {
  await tap('WhatsApp');
  await see(/Last reminded/);
  return /phone=(\d+)/.exec(openURL.mock.lastCall[0])?.[1];
}

test('onboarding shows the country, which follows the currency until she picks one', async () => {
  launch(connect());
  await choose('Currency', /BDT/);
  expect(await screen.findByText('Bangladesh', { includeHiddenElements: true })).toBeTruthy();
  await choose('Country', 'India');
  await choose('Currency', /PKR/);
  await waitFor(() => expect(screen.getByLabelText('Continue without sign-in')).toBeEnabled());
  await tap('Continue without sign-in');
  await screen.findByTestId('balance-PKR', {}, { timeout: 10_000 });
  expect([currentSettings().country, currentPhoneCountry()]).toEqual(['IN', 'IN']);
});

test('a stored book in taka on a British phone asks first, then shows the full number', async () => {
  await remind({ country: 'GB', defaultCurrency: 'BDT' }, '01700-000000');
  await see('Which country is your business in?');
  expect(screen.queryByLabelText('WhatsApp')).toBeNull();
  await tap('Save');
  await see('+880 1700 000000');
  expect(await whatsAppNumber()).toBe('8801700000000');
});

test('a country that she keeps against the currency is not asked for again', async () => {
  await remind({ country: 'KH', defaultCurrency: 'USD' }, '012 345 678');
  await tap('Save');
  expect(await whatsAppNumber()).toBe('85512345678');
  await waitFor(reloadSettings);
  await tap('Remind');
  await see('+855 12 345 678');
});

test('a number that is not valid in her country is never completed', async () => {
  await remind({ country: 'US', defaultCurrency: 'USD' }, '9876543210');
  await see(/WhatsApp needs the full number/);
  expect(await whatsAppNumber()).toBeUndefined();
});
