import { act, render, screen } from '@testing-library/react-native';
import { loadAsync } from 'expo-font';
import { applyLocale } from '#/i18n';
import { loadFonts } from '#/platform/fonts/fonts';
import { palettes } from '#/theme/colors';
import { Text } from './Text';

jest.mock('expo-font', () => ({ loadAsync: jest.fn(async () => {}) }));

async function show(element, language = 'en') {
  await applyLocale({
    language,
    country: null,
    defaultCurrency: 'USD',
    dateFormat: 'language',
    digits: null,
    weekStart: null,
  });
  await loadFonts();
  render(element);
  await act(async () => {});
}

const loadedFaces = () => loadAsync.mock.calls.flatMap(([faces]) => Object.keys(faces));

test('English loads no other script’s font', async () => {
  await show(<Text>Rice</Text>);
  expect(screen.getByText('Rice')).toHaveStyle({
    fontFamily: 'ledger-latin-500',
    fontSize: 15,
    lineHeight: 20,
  });
  expect(loadedFaces().filter((face) => !face.includes('latin'))).toEqual([]);
});

test('a Bengali name in an English sentence gets its font and room for its height', async () => {
  await show(<Text variant="caption">Paid by রহিম</Text>);
  expect(screen.root).toHaveStyle({ fontFamily: 'ledger-bengali-400', fontSize: 13, lineHeight: 21 });
  expect(screen.getByText('Paid by')).toHaveStyle({ fontFamily: 'ledger-latin-400' });
});

test('a highlighted part keeps the size and colour around it', async () => {
  await show(
    <Text variant="heading" tone="lossInk">
      Bas<Text>mati</Text>
    </Text>,
  );
  expect(screen.getByText('mati')).toHaveStyle({ fontSize: 17, color: palettes.light.lossInk });
});

test('in Arabic, a line of only a name and an amount reads from the right', async () => {
  const line = '\u2068Rahim\u2069 · \u2068\u2066$\u20695\u2069';
  await show(<Text>{line}</Text>, 'ar');
  expect(screen.root).toHaveTextContent(`\u200f${line}`);
});

test('text stays readable in the phone’s own font when a font cannot be loaded', async () => {
  loadAsync.mockRejectedValueOnce(new Error('disk full'));
  await show(<Text variant="button">அரிசி</Text>);
  expect(screen.root).toHaveStyle({ fontWeight: 700 });
  expect(screen.root).not.toHaveStyle({ fontFamily: 'ledger-tamil-700' });
});
