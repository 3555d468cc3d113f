import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_700Bold } from '@expo-google-fonts/noto-sans-bengali/700Bold';
import { NotoSansDevanagari_400Regular } from '@expo-google-fonts/noto-sans-devanagari/400Regular';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';
import { NotoSansEthiopic_400Regular } from '@expo-google-fonts/noto-sans-ethiopic/400Regular';
import { NotoSansEthiopic_700Bold } from '@expo-google-fonts/noto-sans-ethiopic/700Bold';
import { NotoSansGujarati_400Regular } from '@expo-google-fonts/noto-sans-gujarati/400Regular';
import { NotoSansGujarati_700Bold } from '@expo-google-fonts/noto-sans-gujarati/700Bold';
import { NotoSansGurmukhi_400Regular } from '@expo-google-fonts/noto-sans-gurmukhi/400Regular';
import { NotoSansGurmukhi_700Bold } from '@expo-google-fonts/noto-sans-gurmukhi/700Bold';
import { NotoSansHebrew_400Regular } from '@expo-google-fonts/noto-sans-hebrew/400Regular';
import { NotoSansHebrew_700Bold } from '@expo-google-fonts/noto-sans-hebrew/700Bold';
import { NotoSansKannada_400Regular } from '@expo-google-fonts/noto-sans-kannada/400Regular';
import { NotoSansKannada_700Bold } from '@expo-google-fonts/noto-sans-kannada/700Bold';
import { NotoSansKhmer_400Regular } from '@expo-google-fonts/noto-sans-khmer/400Regular';
import { NotoSansKhmer_700Bold } from '@expo-google-fonts/noto-sans-khmer/700Bold';
import { NotoSansMalayalam_400Regular } from '@expo-google-fonts/noto-sans-malayalam/400Regular';
import { NotoSansMalayalam_700Bold } from '@expo-google-fonts/noto-sans-malayalam/700Bold';
import { NotoSansMyanmar_400Regular } from '@expo-google-fonts/noto-sans-myanmar/400Regular';
import { NotoSansMyanmar_700Bold } from '@expo-google-fonts/noto-sans-myanmar/700Bold';
import { NotoSansOriya_400Regular } from '@expo-google-fonts/noto-sans-oriya/400Regular';
import { NotoSansOriya_700Bold } from '@expo-google-fonts/noto-sans-oriya/700Bold';
import { NotoSansSinhala_400Regular } from '@expo-google-fonts/noto-sans-sinhala/400Regular';
import { NotoSansSinhala_700Bold } from '@expo-google-fonts/noto-sans-sinhala/700Bold';
import { NotoSansTamil_400Regular } from '@expo-google-fonts/noto-sans-tamil/400Regular';
import { NotoSansTamil_700Bold } from '@expo-google-fonts/noto-sans-tamil/700Bold';
import { NotoSansTelugu_400Regular } from '@expo-google-fonts/noto-sans-telugu/400Regular';
import { NotoSansTelugu_700Bold } from '@expo-google-fonts/noto-sans-telugu/700Bold';
import { NotoSansThai_400Regular } from '@expo-google-fonts/noto-sans-thai/400Regular';
import { NotoSansThai_700Bold } from '@expo-google-fonts/noto-sans-thai/700Bold';

/** The Noto Sans families that are bundled whole. */
export const noto = {
  arabic: { 400: NotoSansArabic_400Regular, 700: NotoSansArabic_700Bold },
  bengali: { 400: NotoSansBengali_400Regular, 700: NotoSansBengali_700Bold },
  devanagari: { 400: NotoSansDevanagari_400Regular, 700: NotoSansDevanagari_700Bold },
  ethiopic: { 400: NotoSansEthiopic_400Regular, 700: NotoSansEthiopic_700Bold },
  gujarati: { 400: NotoSansGujarati_400Regular, 700: NotoSansGujarati_700Bold },
  gurmukhi: { 400: NotoSansGurmukhi_400Regular, 700: NotoSansGurmukhi_700Bold },
  hebrew: { 400: NotoSansHebrew_400Regular, 700: NotoSansHebrew_700Bold },
  kannada: { 400: NotoSansKannada_400Regular, 700: NotoSansKannada_700Bold },
  khmer: { 400: NotoSansKhmer_400Regular, 700: NotoSansKhmer_700Bold },
  malayalam: { 400: NotoSansMalayalam_400Regular, 700: NotoSansMalayalam_700Bold },
  myanmar: { 400: NotoSansMyanmar_400Regular, 700: NotoSansMyanmar_700Bold },
  oriya: { 400: NotoSansOriya_400Regular, 700: NotoSansOriya_700Bold },
  sinhala: { 400: NotoSansSinhala_400Regular, 700: NotoSansSinhala_700Bold },
  tamil: { 400: NotoSansTamil_400Regular, 700: NotoSansTamil_700Bold },
  telugu: { 400: NotoSansTelugu_400Regular, 700: NotoSansTelugu_700Bold },
  thai: { 400: NotoSansThai_400Regular, 700: NotoSansThai_700Bold },
};
