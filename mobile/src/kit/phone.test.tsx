import { act, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Appearance, Modal, PixelRatio, Platform, View } from 'react-native';
import { applyLocale } from '#/i18n';
import { choose, see, startApp, tap, type } from '#testing/app';
import { TEST_SETTINGS } from '#testing/sqlite';
import { SelectField } from './forms/SelectField';
import { Sheet } from './overlays/Sheet';
import { showToast } from './overlays/Toast';

const OPTIONS = ['USD', 'BDT'].map((code) => ({ value: code, label: code }));
const onAndroid = Platform.OS === 'android' ? test : () => undefined;
const onIos = Platform.OS === 'ios' ? test : () => undefined;

beforeAll(() => applyLocale(TEST_SETTINGS));

function showPicker(value) {
  const onChange = jest.fn();
  render(<SelectField label="Currency" options={OPTIONS} value={value} onChange={onChange} />);
  return onChange;
}

test('picking what was chosen already changes nothing', async () => {
  const onChange = showPicker('USD');
  await choose('Currency', 'USD');
  await choose('Currency', 'BDT');
  expect(onChange.mock.calls).toEqual([['BDT']]);
});

onAndroid("TalkBack hears a picker's name and its choice", () => {
  showPicker('BDT');
  expect(screen.getByLabelText('Currency, BDT')).toBeOnTheScreen();
});

onIos('with nothing chosen, Done takes the row that the wheel rests on', async () => {
  const onChange = showPicker(null);
  await tap('Currency');
  await tap('Done');
  expect(onChange.mock.calls).toEqual([['USD']]);
});

onIos('a sheet waits until the one before it has left', async () => {
  const sheet = (title) => (
    <View>
      <Sheet key={title} title={title} onClose={jest.fn()}>
        {null}
      </Sheet>
    </View>
  );
  render(sheet('Category'));
  await see('Category');
  jest.useFakeTimers();
  await act(async () => screen.rerender(sheet('Add category')));
  const early = screen.queryByText('Add category');
  await act(() => jest.runOnlyPendingTimersAsync());
  jest.useRealTimers();
  expect(early).toBeNull();
  expect(screen.getByText('Add category')).toBeOnTheScreen();
});

onIos('VoiceOver reads out why a form was refused', async () => {
  await startApp();
  await tap('Add transaction');
  await type('Amount', '5/0');
  await tap('Save');
  const [spoken] = jest.mocked(AccessibilityInfo.announceForAccessibility).mock.lastCall;
  expect(screen.getByRole('alert')).toHaveTextContent(spoken);
});

onIos('with VoiceOver on, Undo is offered in a dialog', async () => {
  await startApp();
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
  const onPress = jest.fn();
  await act(async () => showToast('Deleted', { action: { label: 'Undo', onPress } }));
  expect(screen.UNSAFE_getByType(Modal).props['aria-label']).toBe('Deleted');
  await tap('Undo');
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a toast does not stay over a form that opens', async () => {
  await startApp();
  await act(async () => showToast('Deleted', { action: { label: 'Undo', onPress: jest.fn() } }));
  await see('Undo');
  await tap('Add transaction');
  await type('Amount', '5');
  expect(screen.queryByText('Undo')).toBeNull();
});

test.each([
  [1, 2],
  [2, 1],
])('with text at %i times its size, a form has %i Save and can be cancelled', async (scale, saves) => {
  jest.mocked(PixelRatio.getFontScale).mockReturnValue(scale);
  await startApp();
  await tap('Add transaction');
  await see('Amount');
  expect(screen.getAllByLabelText('Save')).toHaveLength(saves);
  await tap('Cancel');
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

test("the keyboard and pickers follow the app's theme", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await startApp({ theme: 'dark' });
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});
