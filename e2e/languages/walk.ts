import type { Settings } from '@ledger/shared';
import { LANGUAGES } from '#/i18n/languages';
import { likelyCountryOf } from '#/lib/countries';
import { calendarOfCountry } from '#/lib/time/calendars';
import type { App } from '../driver';
import { localeFor, messagesOf } from '../locale';
import { englishAmong, layoutFaults, wordingFaults } from './faults';
import { measureTexts, type Shown } from './measure';
import { showIn } from './switch';

/** A language of each script, and the longest Latin ones. */
const USUAL = 'en,de,fr,nl,so,el,ru,bn,hi,gu,pa,or,ta,te,kn,ml,si,ar,he,am,th,km,my,zh-Hans,ja,ko';

const wanted = process.env.LANGUAGES ?? USUAL;
export const WALKED = LANGUAGES.map(({ code }) => code).filter(
  (code) => wanted === 'all' || wanted.split(',').includes(code),
);

const ENGLISH = messagesOf('en');

async function textsIn({ page }: App, settings: Settings, textSize: number): Promise<Shown[]> {
  await showIn(page, settings, textSize);
  const texts = await measureTexts(page);
  if (texts.length < 2) throw new Error(`The screen is empty in ${settings.language}`);
  return texts;
}

/** What is wrong with the open screen in each language, with text at 100% and 200%. */
export async function languageFaults(
  app: App,
  open: (settings: Settings) => Promise<void>,
): Promise<string[]> {
  const start = app.settings;
  const settingsIn = (language: string): Settings => ({
    ...start,
    language,
    country: null,
    digits: 'local',
    calendar: calendarOfCountry(likelyCountryOf(language) ?? null),
  });
  const faults = new Set<string>();
  // Words that were joined before they were shown stay as they are, so such a screen is opened anew.
  const keepsItsWords = englishAmong(await textsIn(app, settingsIn('bn'), 100), ENGLISH).length > 0;

  for (const language of WALKED) {
    const settings = settingsIn(language);
    const locale = localeFor(settings);
    if (keepsItsWords) await open(settings);
    for (const size of [100, 200]) {
      const texts = await textsIn(app, settings, size);
      [
        ...texts.flatMap((shown) => layoutFaults(shown, size > 100)).map((fault) => `${fault} at ${size}%`),
        ...texts.flatMap((shown) => wordingFaults(shown, locale, ENGLISH)),
        ...(language === 'bn' ? englishAmong(texts, ENGLISH) : []).map((text) => `"${text}" is English`),
      ].forEach((fault) => faults.add(`${language}: ${fault}`));
    }
  }
  if (keepsItsWords) await open(start);
  return [...faults];
}
