import { getRandomValues } from 'expo-crypto';
import { Appearance, PixelRatio, type DimensionValue, type ViewProps } from 'react-native';

/** Hermes has no `crypto`, which record ids need. */
export function prepareHost(): void {
  globalThis.crypto ??= { getRandomValues } as Crypto;
}

/** What a view needs so that everything inside it is laid out in this direction. */
export const directionProps = (direction: 'ltr' | 'rtl', _language: string): ViewProps => ({
  style: { flex: 1, direction },
});

/** What the phone draws for the app, such as the keyboard and pickers, follows the app's theme. */
export const applyTheme = (theme: 'system' | 'light' | 'dark'): void =>
  Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);

/** How many times its usual size the user has made text. */
export const textScale = (): number => PixelRatio.getFontScale();

/** A length that grows with the user's text size. */
export const textRoom = (dp: number): DimensionValue => dp * textScale();

/** A phone's files are never evicted, and only one copy of the app runs: there is nothing to ask for. */
export function keepStorage(): void {}

export function describePage(_page: { language: string; title: string }): void {}

export const restart = (retry: () => void): void => retry();
