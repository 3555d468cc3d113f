import type { Settings } from '@ledger/shared';
import type { Db } from '#/db/book';
import { startBook } from '#/db/settings';
import type { Locale } from '#/i18n';
import type { Progress } from '#/lib/progress';
import { today } from '#/lib/time/clock';
import { numbersOf, shiftDay } from '#/lib/time/days';
import { DAYS, openDesk } from './desk';
import { openHousehold } from './household';
import { openShop } from './shop';

/** Makes an empty book a year of a small grocery and its owner's household, up to today. */
export async function fillSample(
  db: Db,
  settings: Settings,
  locale: Locale,
  progress: Progress,
): Promise<void> {
  // The name heads every PDF and signs every message, so these too say what they are.
  await startBook(db, { ...settings, businessName: locale.t('sample.title') });
  const last = today();
  const first = shiftDay(last, -DAYS);
  const desk = await openDesk(db, locale, settings.defaultCurrency);
  const household = await openHousehold(desk, first, last);
  const keepShop = await openShop(desk, first, household.cash);

  for (let ago = DAYS; ago >= 0; ago--) {
    const date = shiftDay(last, -ago);
    const numbers = numbersOf(date);
    // Ethiopia's thirteenth month has no rent or wages.
    const day = { date, ago, ofMonth: numbers.month > 12 ? 0 : numbers.date };
    await household.live(day);
    await keepShop(day);
    if (ago % 30 === 0) await desk.flush();
    await progress(1 - ago / DAYS);
  }
}
