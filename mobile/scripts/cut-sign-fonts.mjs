// Cuts the currency signs that Geist lacks out of Noto Sans, whose whole files would add over a megabyte.
// Run from mobile/: npx tsx scripts/cut-sign-fonts.mjs
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const { otherScriptsIn } = require('../src/lib/text/scripts.ts');

const SOURCES = {
  signs: ['noto-sans', 'NotoSans'],
  dram: ['noto-sans-armenian', 'NotoSansArmenian'],
  riel: ['noto-sans-khmer', 'NotoSansKhmer'],
  lari: ['noto-sans-georgian', 'NotoSansGeorgian'],
};
const WEIGHTS = { 400: '400Regular', 700: '700Bold' };
const COPYRIGHT_AND_LICENCE = [0, 13, 14];
const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));

for (const [script, [folder, family]] of Object.entries(SOURCES)) {
  const kept = characters.filter((character) => otherScriptsIn(character).includes(script)).join('');
  for (const [weight, style] of Object.entries(WEIGHTS)) {
    const whole = await readFile(
      require.resolve(`@expo-google-fonts/${folder}/${style}/${family}_${style}.ttf`),
    );
    const cut = await subsetFont(whole, kept, {
      targetFormat: 'sfnt',
      preserveNameIds: COPYRIGHT_AND_LICENCE,
    });
    await writeFile(new URL(`../assets/fonts/${script}-${weight}.ttf`, import.meta.url), cut);
  }
}
