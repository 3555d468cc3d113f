import { Asset } from 'expo-asset';
import type { TextStyle } from 'react-native';
import { isComposed, sideOf } from '#/lib/text/alignment';
import { unicodeRange, type Script } from '#/lib/text/scripts';
import type * as Phone from './fonts';
import { bundledScripts, familyOf, fontStackFor, typefaces } from './typefaces';

const ROOT_SIZE = 16;

function declare(script: Script): FontFace[] {
  return Object.entries(typefaces[script]).map(([weight, file]) => {
    const source = `url(${JSON.stringify(Asset.fromModule(file).uri)})`;
    const face = new FontFace(familyOf(script), source, {
      weight,
      unicodeRange: unicodeRange(script),
      display: 'swap',
    });
    document.fonts.add(face);
    return face;
  });
}

/** The browser fetches a font when a character in its range is first shown. Only the Latin one is awaited. */
export const loadFonts: typeof Phone.loadFonts = async () => {
  const latin = bundledScripts.flatMap(declare).filter((face) => face.family === familyOf('latin'));
  await Promise.allSettled(latin.map((face) => face.load()));
};

const stacks = {} as Record<Script, string>;
const fontOf = (script: Script, weight: number) =>
  ({ fontFamily: (stacks[script] ??= fontStackFor(script)), fontWeight: weight }) as TextStyle;

export const useFonts: typeof Phone.useFonts = () => fontOf;

/** The font stack does the splitting. */
export const fontRuns: typeof Phone.fontRuns = () => [];

/** In rem, to follow the browser's text size. React Native's types know only numbers. */
export const textSize: typeof Phone.textSize = ({ size, leading, mostScale }) => {
  const scaled = `${size / ROOT_SIZE}rem`;
  const fontSize = mostScale ? `min(${scaled}, ${size * mostScale}px)` : scaled;
  return { fontSize, lineHeight: String(leading) } as unknown as TextStyle;
};

export const textSide: typeof Phone.textSide = sideOf;

/** A browser would take the direction from a name at the start of a sentence, isolated or not. */
export const paragraph: typeof Phone.paragraph = (text, direction) =>
  isComposed(text) ? { props: { dir: direction } } : {};
