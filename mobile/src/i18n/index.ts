import { create } from 'zustand';
import { setBookCalendar } from '#/lib/time/calendars';
import { CONVENTIONS } from './cldr';
import { createLocale } from './createLocale';
import { LANGUAGES } from './languages';
import type { Locale, LocaleSettings } from './locale';

export type { Language } from './languages';
export type { Locale, LocaleSettings } from './locale';
export type { MessageKey } from './messages';

/** A language that this version lacks, as a newer version's backup may name, gives English. */
export async function loadLocale(settings: LocaleSettings): Promise<Locale> {
  const language = LANGUAGES.find(({ code }) => code === settings.language) ?? LANGUAGES[0];
  const [messages, conventions] = await Promise.all([language.messages(), CONVENTIONS[language.code]()]);
  return createLocale(language.code, settings, messages.default, conventions.default);
}

const useApplied = create<{ locale?: Locale }>(() => ({}));
let latest: Promise<Locale> | undefined;

/** Makes these settings the app's own. Of calls that overlap, the last wins, however slowly each loads. */
export async function applyLocale(settings: LocaleSettings): Promise<void> {
  latest = loadLocale(settings);
  for (let awaited; awaited !== latest;) {
    awaited = latest;
    const locale = await awaited;
    if (awaited !== latest) continue;
    setBookCalendar(locale.calendar);
    useApplied.setState({ locale });
  }
}

function applied({ locale }: { locale?: Locale }): Locale {
  if (!locale) throw new Error('No language is loaded: await applyLocale() first');
  return locale;
}

export const useLocale = (): Locale => useApplied(applied);
export const currentLocale = (): Locale => applied(useApplied.getState());
