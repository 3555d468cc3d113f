import type { Language, LocaleSettings } from '#/i18n';
import { CONVENTIONS } from '#/i18n/cldr';
import { createLocale } from '#/i18n/createLocale';
import type { Messages } from '#/i18n/translate';

export const FORMATTED_LANGUAGES = Object.keys(CONVENTIONS) as Language[];

export const localeSettings = (language: string, changes: Partial<LocaleSettings> = {}): LocaleSettings => ({
  language,
  country: null,
  defaultCurrency: 'USD',
  dateFormat: 'language',
  digits: null,
  weekStart: null,
  ...changes,
});

export const conventionsOf = async (language: Language) => (await CONVENTIONS[language]()).default;

/** A language's real formats, with the test's own messages. */
export async function formatsOf(
  language: Language,
  changes: Partial<LocaleSettings> = {},
  messages: Messages = {},
) {
  return createLocale(language, localeSettings(language, changes), messages, await conventionsOf(language));
}

/** Text as the eye sees it: no direction marks, and one kind of space. */
export const visible = (text: string) =>
  text.replace(/[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '').replace(/\s/g, ' ');
