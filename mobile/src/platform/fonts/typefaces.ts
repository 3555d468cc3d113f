import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { Geist_800ExtraBold } from '@expo-google-fonts/geist/800ExtraBold';
import type { Script } from '#/lib/text/scripts';
import dram from '../../../assets/fonts/dram-400.ttf';
import dramBold from '../../../assets/fonts/dram-700.ttf';
import greek from '../../../assets/fonts/greek-400.ttf';
import greekBold from '../../../assets/fonts/greek-700.ttf';
import lari from '../../../assets/fonts/lari-400.ttf';
import lariBold from '../../../assets/fonts/lari-700.ttf';
import riel from '../../../assets/fonts/riel-400.ttf';
import rielBold from '../../../assets/fonts/riel-700.ttf';
import signs from '../../../assets/fonts/signs-400.ttf';
import signsMedium from '../../../assets/fonts/signs-500.ttf';
import signsSemiBold from '../../../assets/fonts/signs-600.ttf';
import signsBold from '../../../assets/fonts/signs-700.ttf';
import { noto } from './noto';

/** Each script's font files, by weight. A script that has any has 400 and 700. */
export const typefaces: Record<Script, Record<number, number>> = {
  latin: {
    400: Geist_400Regular,
    500: Geist_500Medium,
    600: Geist_600SemiBold,
    700: Geist_700Bold,
    800: Geist_800ExtraBold,
  },
  ...noto,
  greek: { 400: greek, 700: greekBold },
  // The device's own fonts draw Chinese, Japanese and Korean: each would add several megabytes.
  cjk: {},
  // Its letters stand within Latin words, so it follows their weights.
  signs: { 400: signs, 500: signsMedium, 600: signsSemiBold, 700: signsBold },
  dram: { 400: dram, 700: dramBold },
  riel: { 400: riel, 700: rielBold },
  lari: { 400: lari, 700: lariBold },
};

export const isBundled = (script: Script): boolean => 400 in typefaces[script];

export const bundledScripts = (Object.keys(typefaces) as Script[]).filter(isBundled);

export const familyOf = (script: Script): string => `ledger-${script}`;

/** A CSS font stack. The text's own script goes early, since it shares its full stop with others. */
export const fontStackFor = (script: Script): string =>
  [...new Set<Script>(['latin', script, ...bundledScripts])].filter(isBundled).map(familyOf).join(', ') +
  ', sans-serif';
