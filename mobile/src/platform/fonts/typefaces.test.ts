import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import * as fontkit from 'fontkit';
import { expect, test } from 'vitest';
import { CONVENTIONS } from '#/i18n/cldr';
import { LANGUAGES } from '#/i18n/languages';
import { splitByScript } from '#/lib/text/scripts';
import { leadingOf } from '#/theme/type';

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

/** A letter with its marks, and with the letters that a virama stacks on it. */
const SYLLABLE = /\p{L}(?:[\u094d\u09cd\u0a4d\u0acd\u0b4d\u0c4d\u0ccd\u0d4d\u1039\u17d2]\p{L}|\p{M})*/gu;
/** In ems: about a pixel. */
const UNSEEN = 0.075;

test.each(LANGUAGES)('no letter of $code reaches past its line', async ({ messages }) => {
  const syllables = new Set(
    stringsIn((await messages()).default)
      .join(' ')
      .match(SYLLABLE),
  );
  const clipped = runsIn([...syllables]).filter(({ script, text }) => {
    const bold = fontsOf(script).at(-1);
    const { minY, maxY } = bold.layout(text).bbox;
    const middle = (bold.ascent + bold.descent) / 2;
    return Math.max(maxY - middle, middle - minY) / bold.unitsPerEm > leadingOf(script) / 2 + UNSEEN;
  });
  expect(clipped).toEqual([]);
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
