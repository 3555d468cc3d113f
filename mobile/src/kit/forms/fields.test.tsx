import { render, screen } from '@testing-library/react-native';
import { applyLocale } from '#/i18n';
import { see, startApp, tap, type } from '#testing/app';
import { TEST_SETTINGS } from '#testing/sqlite';
import { TextField } from './Field';

test("the phone's and the country's languages lead, and any is found by its own or its English name", async () => {
  await startApp({ country: 'AF' });
  await tap('More');
  await tap('Settings');
  await tap(/^Language, /);
  await see('پښتو');
  const [first, second] = screen.getAllByRole('radio', { name: /English|فارسی|العربية/ });
  expect(first).toHaveTextContent(/English/);
  expect(second).toHaveTextContent(/فارسی/);
  await type('Search', 'ozbek');
  await see('Oʻzbekcha');
  await type('Search', 'japanese');
  await see('日本語');
  expect(screen.queryByText('Deutsch')).toBeNull();
});

test('a sum in Arabic digits is shown in the order typed, and the form gets plain text', async () => {
  await applyLocale(TEST_SETTINGS);
  const onChange = jest.fn();
  render(<TextField label="Price" inputMode="decimal" value="١٢+5" onChange={onChange} />);
  expect(screen.getByLabelText('Price').props.value).toBe('١٢\u200e+5');
  await type('Price', '١٢\u200e');
  expect(onChange.mock.calls).toEqual([['١٢']]);
});
