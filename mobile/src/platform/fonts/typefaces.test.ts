import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import * as fontkit from 'fontkit';
import { expect, test } from 'vitest';
import { CONVENTIONS } from '#/i18n/cldr';
import { LANGUAGES } from '#/i18n/languages';
import { splitByScript } from '#/lib/text/scripts';

const require = createRequire(import.meta.url);
const open = (file) => fontkit.create(readFileSync(require.resolve(file)));
const family = (folder, name, styles = ['400Regular', '700Bold']) =>
  styles.map((style) => open(`@expo-google-fonts/${folder}/${style}/${name}_${style}.ttf`));
const cut = (name) => [400, 700].map((weight) => open(`../../../assets/fonts/${name}-${weight}.ttf`));

const FONTS = {
  latin: family('geist', 'Geist', ['400Regular', '500Medium', '600SemiBold', '700Bold', '800ExtraBold']),
  arabic: family('noto-sans-arabic', 'NotoSansArabic'),
  bengali: family('noto-sans-bengali', 'NotoSansBengali'),
  devanagari: family('noto-sans-devanagari', 'NotoSansDevanagari'),
  tamil: family('noto-sans-tamil', 'NotoSansTamil'),
  signs: cut('signs'),
  dram: cut('dram'),
  riel: cut('riel'),
  lari: cut('lari'),
};

const stringsIn = (value) =>
  typeof value === 'object' ? Object.values(value ?? {}).flatMap(stringsIn) : [`${value}`];

/** The visible characters that the font chosen for them cannot draw in some weight. */
function missingFrom(value) {
  const runs = stringsIn(value).flatMap(splitByScript);
  const missing = runs.flatMap(({ script, text }) =>
    [...text.replace(/[\p{Cf}\n]/gu, '')].filter(
      (character) => !FONTS[script].every((font) => font.hasGlyphForCodePoint(character.codePointAt(0))),
    ),
  );
  return [...new Set(missing)].map((character) => `${character} U+${character.codePointAt(0).toString(16)}`);
}

test.each(Object.keys(CONVENTIONS))('the digits, signs and names of %s can all be drawn', async (code) => {
  expect(missingFrom((await CONVENTIONS[code]()).default)).toEqual([]);
});

test.each(LANGUAGES)('the messages of $code can all be drawn', async ({ name, messages }) => {
  expect(missingFrom([name, (await messages()).default])).toEqual([]);
});

test('names typed in Russian, Vietnamese, Turkish and Urdu can be drawn', () => {
  const vietnamese = [...'aăâeêioôơuưy'].flatMap((vowel) =>
    [...'\u0300\u0301\u0303\u0309\u0323'].map((tone) => (vowel + tone).normalize('NFC')),
  );
  const letters = `абвгдеёжзийклмнопрстуфхцчшщъыьэюя ${vietnamese.join('')}đ çğıİöşü ٹڈڑںہھےۓگچپژ`;
  expect(missingFrom([letters, letters.toUpperCase(), '+−×÷·…'])).toEqual([]);
});

test.each([
  ['latin', '0123456789'],
  ['arabic', '٠١٢٣٤٥٦٧٨٩'],
  ['bengali', '০১২৩৪৫৬৭৮৯'],
  ['devanagari', '०१२३४५६७८९'],
])('%s digits line up in columns', (script, digits) => {
  for (const font of FONTS[script]) {
    const widths = [...digits].map((digit) => font.layout(digit, ['tnum']).advanceWidth);
    expect(new Set(widths).size).toBe(1);
  }
});
