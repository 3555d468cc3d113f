import { TurboModuleRegistry } from 'react-native';

// NetInfo's and Bugsnag's own JavaScript run here, over the answers that the native module gives.
jest.unmock('@react-native-community/netinfo');
jest.mock('expo-secure-store', () => ({ getItem: () => null, setItem: () => {} }));

const { getCurrentState } = TurboModuleRegistry.get('RNCNetInfo');

test('with crash reports on, nothing polls Google', async () => {
  // iOS does not say whether the internet is reachable, which is what sets the polling off.
  getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });
  global.fetch = jest.fn(() => new Promise(() => {}));
  process.env.EXPO_PUBLIC_BUGSNAG_KEY = '0123456789abcdef0123456789abcdef';
  require('#/platform/crashes').startCrashReports();
  await new Promise(setImmediate);
  expect(getCurrentState).toHaveBeenCalled();
  expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
  [{ type: 'unknown', isConnected: false, isInternetReachable: false }, true],
  [{ type: 'cellular', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('with the connection %j, a backup is tried: %s', async (state, tried) => {
  getCurrentState.mockResolvedValue(state);
  expect(await require('./network').isOnline()).toBe(tried);
});
