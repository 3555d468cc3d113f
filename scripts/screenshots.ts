import { calendarSchema } from '@ledger/shared';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { likelyCountryOf } from '#/lib/countries';
import { calendarOfCountry, setBookCalendar } from '#/lib/time/calendars';
import { PHONE, setTextSize } from '../e2e/phone';
import { SCREENS, visit } from '../e2e/screens';
import { withBrowser } from '../e2e/standalone';

const option = (fallback: string) => ({ type: 'string', default: fallback }) as const;
const { values } = parseArgs({
  options: {
    language: option('en'),
    scheme: option('light'),
    width: option(String(PHONE.viewport.width)),
    height: option(String(PHONE.viewport.height)),
    text: option('100'),
    currency: option('USD'),
    calendar: option(''),
    only: option(''),
    out: option(path.join(tmpdir(), 'ledger-screenshots')),
  },
});

const schemes = z.array(z.enum(['light', 'dark'])).parse(values.scheme.split(','));
const screens = SCREENS.filter(({ name }) => values.only.split(',').some((start) => name.startsWith(start)));
if (screens.length === 0) throw new Error(`The screens are: ${SCREENS.map(({ name }) => name).join(', ')}`);

withBrowser(async (newApp) => {
  for (const language of values.language.split(',')) {
    const viewport = { width: Number(values.width), height: Number(values.height) };
    const app = await newApp({ viewport, locale: language, deviceScaleFactor: 2 });
    await setTextSize(app.page, Number(values.text));
    const country = likelyCountryOf(language) ?? null;
    const calendar = calendarSchema.parse(values.calendar || (calendarOfCountry(country) ?? 'gregorian'));
    setBookCalendar(calendar);
    const settings = {
      language,
      country,
      calendar,
      defaultCurrency: values.currency,
    };

    for (const screen of screens) {
      for (const colorScheme of schemes) {
        await app.page.emulateMedia({ colorScheme });
        await visit(app, screen, settings);
        const name = [screen.name, language, colorScheme, values.width, values.text].join('-');
        const file = path.resolve(values.out, `${name}.png`);
        await app.page.screenshot({ path: file, animations: 'disabled' });
        console.log(file);
      }
    }
  }
});
