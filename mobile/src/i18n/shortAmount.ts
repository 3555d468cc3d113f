import type { Locale } from './locale';

/** Below this, whole units are as short as a rounded figure. */
const ROUNDED_FROM = 10_000;

/** Hundredths where there is room for about five characters, without sign or currency: "1275", "13K", "2.5M". */
export function shortAmount({ spoken, quantityText }: Locale, amount: number): string {
  const units = amount / 100;
  const { compact = {} } = spoken;
  const size = Object.keys(compact).findLast((from) => units >= Math.max(Number(from), ROUNDED_FROM));
  const figure = units / Number(size ?? 1);
  const step = figure < 10 ? (figure < 1 ? 10 : 100) : 1000;
  const text = quantityText(Math.round((figure * 1000) / step) * step);
  return size ? (compact[size] ?? '#').replace('#', text) : text;
}

/** With its sign. In large text, the figure drops beneath the sign and stays whole. */
export const shortChange = (locale: Locale, change: number): string =>
  `${change < 0 ? '−' : '+'}\u200b${shortAmount(locale, Math.abs(change))}`;
