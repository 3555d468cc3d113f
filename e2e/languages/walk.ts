import type { Settings } from '@ledger/shared';
import { expect } from '@playwright/test';
import { LANGUAGES } from '#/i18n/languages';
import type { App } from '../driver';
import { localeFor, messagesOf } from '../locale';
import { englishAmong, layoutFaults, wordingFaults } from './faults';
import { measureTexts, type Shown } from './measure';
import { showIn } from './switch';

/** A language of each script, and the longest Latin ones. */
const USUAL = 'en,de,fr,nl,so,el,ru,bn,hi,gu,pa,or,ta,te,kn,ml,si,ar,he,am,th,km,my,zh-Hans,ja,ko';
/** Those of them that are also walked with large text. Languages that are asked for all are. */
const USUALLY_LARGE = ['en', 'de', 'bn', 'ar', 'ta', 'my'];

const wanted = process.env.LANGUAGES ?? USUAL;
export const WALKED = LANGUAGES.map(({ code }) => code).filter(
  (code) => wanted === 'all' || wanted.split(',').includes(code),
);

const ENGLISH = messagesOf('en');

async function textsIn({ page }: App, settings: Settings, textSize: number): Promise<Shown[]> {
  await showIn(page, settings, textSize);
  const texts = await measureTexts(page);
  expect(texts.length).toBeGreaterThan(1);
  return texts;
}

/** What is wrong with the open screen in these settings. */
export async function faultsIn(app: App, settings: Settings): Promise<string[]> {
  const { language } = settings;
  const locale = localeFor(settings);
  const faults: string[] = [];
  for (const size of process.env.LANGUAGES || USUALLY_LARGE.includes(language) ? [100, 200] : [100]) {
    const texts = await textsIn(app, settings, size);
    faults.push(
      ...texts.flatMap((shown) => layoutFaults(shown, size > 100)).map((fault) => `${fault} at ${size}%`),
      ...texts.flatMap((shown) => wordingFaults(shown, locale, ENGLISH)),
      ...(language === 'bn' ? englishAmong(texts, ENGLISH) : []).map((text) => `"${text}" is English`),
    );
  }
  return [...new Set(faults)].map((fault) => `${language}: ${fault}`);
}

/** What is wrong with the open screen in each language. It is left as it was found. */
export async function languageFaults(
  app: App,
  open: (settings: Settings) => Promise<void>,
): Promise<string[]> {
  const start = app.settings;
  const settingsIn = (language: string): Settings => ({ ...start, language, country: null, digits: 'local' });
  const headings = () =>
    showIn(app.page, start, 100).then(() => app.page.locator('[role=heading]').allTextContents());
  const [title] = await headings();
  // Words that were joined before they were shown stay as they are, so such a screen is opened anew.
  const keepsItsWords = englishAmong(await textsIn(app, settingsIn('bn'), 100), ENGLISH).length > 0;

  const faults: string[] = [];
  for (const settings of WALKED.map(settingsIn)) {
    if (keepsItsWords) await open(settings);
    faults.push(...(await faultsIn(app, settings)));
  }
  if (keepsItsWords) await open(start);
  expect((await headings())[0], 'the screen that was walked to the end').toBe(title);
  return faults;
}
