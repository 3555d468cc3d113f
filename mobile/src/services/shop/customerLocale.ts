import type { Customer, Settings } from '@ledger/shared';
import { loadLocale, type Locale } from '#/i18n';

/** The language of what a customer reads. Choosing 0–9 holds in any language; choosing local digits only in the app's. */
export function customerLocale(
  settings: Settings,
  { language }: Pick<Customer, 'language'>,
): Promise<Locale> {
  if (!language || language === settings.language) return loadLocale(settings);
  return loadLocale({ ...settings, language, digits: settings.digits === 'latin' ? 'latin' : null });
}
