// Cuts Greek, and the signs and letters that Geist lacks, out of Noto Sans, whose whole files would add over a megabyte.
// Run from mobile/: npx tsx scripts/cut-fonts.mjs
import { readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const require = createRequire(import.meta.url);
const { otherScriptsIn } = require('../src/lib/text/scripts.ts');

const SOURCES = {
  greek: ['noto-sans', 'NotoSans'],
  signs: ['noto-sans', 'NotoSans', [400, 500, 600, 700]],
  dram: ['noto-sans-armenian', 'NotoSansArmenian'],
  riel: ['noto-sans-khmer', 'NotoSansKhmer'],
  lari: ['noto-sans-georgian', 'NotoSansGeorgian'],
};
const STYLES = { 400: '400Regular', 500: '500Medium', 600: '600SemiBold', 700: '700Bold' };
// A field has one font, and a run of Greek keeps its spaces and punctuation.
const ALSO = { greek: /[ -~\u00a0-\u00ff–—‘’“”…€−]/ };
const COPYRIGHT_AND_LICENCE = [0, 13, 14];
const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));

for (const [script, [folder, family, weights = [400, 700]]] of Object.entries(SOURCES)) {
  const kept = characters
    .filter((character) => otherScriptsIn(character).includes(script) || ALSO[script]?.test(character))
    .join('');
  for (const weight of weights) {
    const style = STYLES[weight];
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
