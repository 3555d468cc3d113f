import ENGLISH from '#/i18n/cldr/spokenEnglish.json';
import type { Spoken } from '#/i18n/conventions';
import type { Locale } from '#/i18n/locale';

export type { Spoken };

/** English, and then the language's own. */
export const spokenIn = ({ spoken }: Locale): Spoken[] => [ENGLISH, spoken];

export const spellings = (text = ''): string[] => text.split('|').filter(Boolean);

type Listed = {
  [Name in keyof Spoken]-?: Spoken[Name] extends string | undefined ? Name : never;
}[keyof Spoken];

export const listOf = (spoken: Spoken[], name: Listed): string[] =>
  spoken.flatMap((words) => spellings(words[name]));
