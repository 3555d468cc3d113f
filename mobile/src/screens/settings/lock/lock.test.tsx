import { act, fireEvent, screen } from '@testing-library/react-native';
import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import { AppState, Platform } from 'react-native';
import { readDeviceValues, writeDeviceValues } from '#/db/settings';
import { launch, see, startApp, tap, type } from '#testing/app';
import { connect, startedBook } from '#testing/sqlite';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

const mockWindow = { secure: false };
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const secureWindow = { setSecure: async (secure) => void (mockWindow.secure = secure) };
  return {
    ...expo,
    requireOptionalNativeModule: (name) =>
      name === 'SecureWindow'
        ? require('react-native').Platform.select({ android: secureWindow, default: null })
        : expo.requireOptionalNativeModule(name),
  };
});

const listeners = new Set();
const phoneAnswers = (success) => authenticateAsync.mockResolvedValue({ success });
const turnOn = (db) => writeDeviceValues(db, { appLock: true });
const become = (state) => act(async () => [...listeners].forEach((listener) => listener(state)));
const balances = (options) => screen.queryAllByTestId(/^balance-/, options);
let clockShift = 0;

async function leaveFor(seconds) {
  await become('background');
  clockShift += seconds * 1000;
  await become('active');
}

async function launchLocked() {
  const connection = connect();
  await (await startedBook({}, connection)).write(turnOn);
  launch(connection);
  await see('The app is locked');
}

async function openSettings() {
  await tap(/^More/);
  await tap(/^Settings/);
}

beforeAll(() => {
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + clockShift);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((event, listener) => {
    if (event === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

beforeEach(() => {
  clockShift = 0;
  authenticateAsync.mockReset();
  getEnrolledLevelAsync.mockResolvedValue(1);
  phoneAnswers(true);
});

test('the lock is off at first, and goes on only once the owner has proved herself', async () => {
  const { book } = await startApp();
  await leaveFor(600);
  expect(authenticateAsync).not.toHaveBeenCalled();

  await openSettings();
  phoneAnswers(false);
  await tap('On');
  expect((await book.read(readDeviceValues)).appLock).toBeUndefined();
  phoneAnswers(true);
  await tap('On');
  expect((await book.read(readDeviceValues)).appLock).toBe(true);
  expect(screen.getByLabelText('On')).toBeChecked();
});

test('a phone without a screen lock is told to set one', async () => {
  getEnrolledLevelAsync.mockResolvedValue(0);
  await startApp();
  await openSettings();
  await tap('On');
  await see('First set a screen lock in your phone’s settings.');
  expect(screen.getByLabelText('Off')).toBeChecked();
});

test('nothing of the book is drawn at start until the phone is unlocked', async () => {
  phoneAnswers(false);
  await launchLocked();
  // Entering a passcode sends an older Android to the background. That must not ask again and again.
  await leaveFor(5);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
  expect(balances({ includeHiddenElements: true })).toEqual([]);

  phoneAnswers(true);
  await tap('Unlock');
  expect(await screen.findAllByTestId(/^balance-/)).toHaveLength(1);
});

test('the owner is let in after removing the phone’s screen lock', async () => {
  phoneAnswers(false);
  await launchLocked();
  getEnrolledLevelAsync.mockResolvedValue(0);
  await tap('Unlock');
  expect(await screen.findAllByTestId(/^balance-/)).toHaveLength(1);
});

test('the app switcher shows nothing, and a short absence needs no unlocking', async () => {
  await startApp({}, turnOn);
  await become('inactive');
  expect(balances()).toEqual([]);
  await leaveFor(30);
  expect(balances()).toHaveLength(1);
  expect(authenticateAsync).toHaveBeenCalledTimes(1);
});

test('Android takes no picture of the app from a locked start until the lock is turned off', async () => {
  const isAndroid = Platform.OS === 'android';
  mockWindow.secure = false;
  await startApp({}, turnOn);
  expect(mockWindow.secure).toBe(isAndroid);
  await openSettings();
  await tap('Off');
  expect(mockWindow.secure).toBe(false);
  await tap('On');
  expect(mockWindow.secure).toBe(isAndroid);
});

test.each([60, -3600])(
  'after %i seconds away it locks, and keeps a form and its question',
  async (seconds) => {
    await startApp({}, turnOn);
    await tap('Add transaction');
    await type('Amount', '125');
    await tap('Cancel');
    await see(/^Discard/);

    phoneAnswers(false);
    await leaveFor(seconds);
    await see('The app is locked');
    expect(screen.queryByLabelText('Amount')).toBeNull();
    expect(screen.queryAllByText(/^Discard/, { includeHiddenElements: true })).toEqual([]);

    phoneAnswers(true);
    // Not `tap`, which would look inside the hidden question.
    await act(async () => fireEvent.press(screen.getByLabelText('Unlock')));
    await see(/^Discard/);
    expect(screen.getByDisplayValue('125', { includeHiddenElements: true })).toBeTruthy();
  },
);
