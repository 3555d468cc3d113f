import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Colors, type Scheme } from './colors';

export { tint, type ColorName, type Colors, type Scheme } from './colors';
export * from './measures';

export const SchemeContext = createContext<Scheme>('light');

export const useColors = (): Colors => palettes[useContext(SchemeContext)];

/** Turns a style sheet that needs colours into a hook. Each scheme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  const sheetFor = (scheme: Scheme) => (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])));
  return function useStyles() {
    return sheetFor(useContext(SchemeContext));
  };
}
