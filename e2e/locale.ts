import type { Settings } from '@ledger/shared';
import { createRequire } from 'node:module';
import { createLocale } from '#/i18n/createLocale';
import type { Language } from '#/i18n/languages';
import type { Locale } from '#/i18n/locale';
import type { Messages } from '#/i18n/translate';

const load = createRequire(__filename);

export const messagesOf = (language: string): Messages => load(`../mobile/src/i18n/locales/${language}.json`);

/** The app's own locale. It loads languages with `import()`, which only its bundler resolves. */
export const localeFor = (settings: Settings): Locale =>
  createLocale(
    settings.language as Language,
    settings,
    messagesOf(settings.language),
    load(`../mobile/src/i18n/cldr/${settings.language}.json`),
  );
