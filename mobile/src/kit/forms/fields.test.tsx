import { render, screen } from '@testing-library/react-native';
import { applyLocale } from '#/i18n';
import { see, startApp, tap, type } from '#testing/app';
import { TEST_SETTINGS } from '#testing/sqlite';
import { TextField } from './Field';

test('a language is found by its English name', async () => {
  await startApp();
  await tap('More');
  await tap('Settings');
  await tap(/^Language, /);
  await type('Search', 'bengali');
  await see('বাংলা');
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
