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
const cut = (name, weights = [400, 700]) =>
  weights.map((weight) => open(`../../../assets/fonts/${name}-${weight}.ttf`));

const FONTS = {
  latin: family('geist', 'Geist', ['400Regular', '500Medium', '600SemiBold', '700Bold', '800ExtraBold']),
  greek: cut('greek'),
  signs: cut('signs', [400, 500, 600, 700]),
  dram: cut('dram'),
  riel: cut('riel'),
  lari: cut('lari'),
};

const fontsOf = (script) =>
  (FONTS[script] ??= family(`noto-sans-${script}`, `NotoSans${script[0].toUpperCase()}${script.slice(1)}`));

const stringsIn = (value) =>
  typeof value === 'object' ? Object.values(value ?? {}).flatMap(stringsIn) : [`${value}`];

/** Chinese, Japanese and Korean are left to the phone's own fonts. */
const runsIn = (value) =>
  stringsIn(value)
    .flatMap(splitByScript)
    .filter(({ script }) => script !== 'cjk');

/** The visible characters that the font chosen for them cannot draw in some weight. */
function missingFrom(value) {
  const missing = runsIn(value).flatMap(({ script, text }) =>
    [...text.replace(/[\p{Cf}\n]/gu, '')].filter(
      (character) => !fontsOf(script).every((font) => font.hasGlyphForCodePoint(character.codePointAt(0))),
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

test('names typed in each language’s alphabet can be drawn', () => {
  const vietnamese = [...'aăâeêioôơuưy'].flatMap((vowel) =>
    [...'\u0300\u0301\u0303\u0309\u0323'].map((tone) => (vowel + tone).normalize('NFC')),
  );
  const letters = `абвгдеёжзийклмнопрстуфхцчшщъыьэюя ${vietnamese.join('')}đ çğıİöşü ٹڈڑںہھےۓگچپژ
ɓɗƙƴ ə oʻgʼ ăâîșțşţ ąćęłńóśźż čďěňřšťůž ґєіїʼ әғқңөұүһ άέήίόύώϊϋς کیۀ ټځڅډړږښګڼېۍئ ৰৱ ךםןףץ׳״`;
  expect(missingFrom([letters, letters.toUpperCase(), '+−×÷·…'])).toEqual([]);
});

test.each([
  ['latin', '0123456789'],
  ['arabic', '٠١٢٣٤٥٦٧٨٩'],
  ['arabic', '۰۱۲۳۴۵۶۷۸۹'],
  ['bengali', '০১২৩৪৫৬৭৮৯'],
  ['devanagari', '०१२३४५६७८९'],
])('%s digits line up in columns', (script, digits) => {
  for (const font of fontsOf(script)) {
    const widths = [...digits].map((digit) => font.layout(digit, ['tnum']).advanceWidth);
    expect(new Set(widths).size).toBe(1);
  }
});
