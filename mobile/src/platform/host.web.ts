import type { DimensionValue, ViewProps } from 'react-native';

export function prepareHost(): void {}

export const directionProps = (direction: 'ltr' | 'rtl', language: string): ViewProps =>
  ({ style: { flex: 1 }, dir: direction, lang: language }) as ViewProps;

export function applyTheme(_theme: 'system' | 'light' | 'dark'): void {}

export const textScale = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const textRoom = (dp: number) => `${dp / 16}rem` as DimensionValue;

/** Asks the browser not to evict the book when the disk runs low. */
export function keepStorage(): void {
  void navigator.storage?.persist();
}

export function describePage({ language, title }: { language: string; title: string }): void {
  document.documentElement.lang = language;
  document.title = title;
}

/** SQLite's worker stays broken after a failed start, so trying again needs a fresh page. */
export const restart = (_retry: () => void): void => location.reload();
