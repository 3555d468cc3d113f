import { Geist_400Regular } from '@expo-google-fonts/geist/400Regular';
import { Geist_500Medium } from '@expo-google-fonts/geist/500Medium';
import { Geist_600SemiBold } from '@expo-google-fonts/geist/600SemiBold';
import { Geist_700Bold } from '@expo-google-fonts/geist/700Bold';
import { Geist_800ExtraBold } from '@expo-google-fonts/geist/800ExtraBold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import type { Script } from '#/lib/text/scripts';
import dram from '../../../assets/fonts/dram-400.ttf';
import dramBold from '../../../assets/fonts/dram-700.ttf';
import lari from '../../../assets/fonts/lari-400.ttf';
import lariBold from '../../../assets/fonts/lari-700.ttf';
import riel from '../../../assets/fonts/riel-400.ttf';
import rielBold from '../../../assets/fonts/riel-700.ttf';
import signs from '../../../assets/fonts/signs-400.ttf';
import signsBold from '../../../assets/fonts/signs-700.ttf';

/** Each script's font files, by weight. Every script has 400 and 700. */
export const typefaces: Record<Script, Record<number, number>> = {
  latin: {
    400: Geist_400Regular,
    500: Geist_500Medium,
    600: Geist_600SemiBold,
    700: Geist_700Bold,
    800: Geist_800ExtraBold,
  },
  arabic: { 400: NotoSansArabic_400Regular, 700: NotoSansArabic_700Bold },
  bengali: { 400: NotoSansBengali_400Regular, 700: NotoSansBengali_700Bold },
  devanagari: { 400: NotoSansDevanagari_400Regular, 700: NotoSansDevanagari_700Bold },
  tamil: { 400: NotoSansTamil_400Regular, 700: NotoSansTamil_700Bold },
  signs: { 400: signs, 700: signsBold },
  dram: { 400: dram, 700: dramBold },
  riel: { 400: riel, 700: rielBold },
  lari: { 400: lari, 700: lariBold },
};

export const allScripts = Object.keys(typefaces) as Script[];

export const familyOf = (script: Script): string => `ledger-${script}`;

/** A CSS font stack. The text's own script goes early, since it shares its full stop with others. */
export const fontStackFor = (script: Script): string =>
  [...new Set<Script>(['latin', script, ...allScripts])].map(familyOf).join(', ') + ', sans-serif';
