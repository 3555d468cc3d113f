import { getLocales } from 'expo-localization';
import { useMemo } from 'react';
import { languagesFor } from '#/i18n/defaults';
import { useSettings } from '#/stores/settings';

/** Each language under its own name, and in English for a search. The phone's and the country's come first. */
export function useLanguageOptions(): { value: string; label: string; keywords: string }[] {
  const { country } = useSettings();
  return useMemo(
    () =>
      languagesFor(getLocales(), country).map(({ code, name, english }) => ({
        value: code,
        label: name,
        keywords: english,
      })),
    [country],
  );
}
