import { loadAsync } from 'expo-font';
import { useEffect } from 'react';
import type { TextProps, TextStyle } from 'react-native';
import { create } from 'zustand';
import { lacksDirection, sideOf, type Align, type Direction } from '#/lib/text/alignment';
import { otherScriptsIn, splitByScript, type Script } from '#/lib/text/scripts';
import { familyOf, isBundled, typefaces } from './typefaces';

const useLoaded = create<Partial<Record<Script, true>>>(() => ({}));
const loading: Partial<Record<Script, Promise<void>>> = {};

// A font loaded while the app runs is a family of one weight.
const faceName = (script: Script, weight: number | string) => `${familyOf(script)}-${weight}`;

function load(script: Script): Promise<void> {
  const faces = Object.entries(typefaces[script]).map(([weight, file]) => [faceName(script, weight), file]);
  return (loading[script] ??= loadAsync(Object.fromEntries(faces)).then(
    () => useLoaded.setState({ [script]: true }),
    // On a full disk the file cannot be unpacked. The phone's own font keeps the book readable.
    () => undefined,
  ));
}

/** Only the Latin font is awaited. Another is loaded when its script is first shown. */
export const loadFonts = (): Promise<void> => load('latin');

/** Loads the fonts that a text needs, and gives the style that selects one of them. */
export function useFonts(text: string): (script: Script, weight: number) => TextStyle {
  const loaded = useLoaded();
  useEffect(() => otherScriptsIn(text).filter(isBundled).forEach(load), [text]);
  return (script, weight) => {
    if (!loaded[script]) return { fontWeight: weight as TextStyle['fontWeight'] };
    const nearest = weight in typefaces[script] ? weight : weight > 500 ? 700 : 400;
    return { fontFamily: faceName(script, nearest) };
  };
}

/** Phones have no font stacks, so each script's part of a text names its own font. */
export const fontRuns = splitByScript;

/** The phone scales these by its text size setting, up to the `maxFontSizeMultiplier` prop. */
export const textSize = (metrics: { size: number; leading: number; mostScale?: number }): TextStyle => ({
  fontSize: metrics.size,
  lineHeight: Math.ceil(metrics.size * metrics.leading),
});

/** Native text swaps left and right by itself in a right-to-left layout. */
export const textSide = (align: Align, _direction: Direction): TextStyle['textAlign'] => sideOf(align, 'ltr');

const WHOLE_KOREAN_WORDS: TextProps = { lineBreakStrategyIOS: 'hangul-word' };

/** A phone takes a paragraph's direction from its first letter outside isolates. Without one, a mark leads. */
export const paragraph = (text: string, direction: Direction): { mark?: string; props?: object } => ({
  mark: direction === 'rtl' && lacksDirection(text) ? '\u200f' : undefined,
  props: WHOLE_KOREAN_WORDS,
});
