import { setBookCalendar } from '#/lib/time/calendars';
import { accessibilityFaults } from './accessibility';
import { expect, test } from './app';
import { allowSwitching, holdTopScreen } from './languages/switch';
import { faultsIn, languageFaults, WALKED } from './languages/walk';
import { SCREENS, visit } from './screens';

test.use({ viewport: { width: 320, height: 640 } });

// Opening a screen costs as much as twenty languages do, so both checks share one visit.
// The slowest are last in the list, and would hold up the end of the run.
for (const screen of SCREENS.toReversed()) {
  test(`${screen.name} is accessible, and whole in ${WALKED.length} languages`, async ({ app, page }) => {
    test.setTimeout(120_000 + WALKED.length * 15_000);
    await allowSwitching(page);
    const open = (settings) => visit(app, screen, settings).then(() => holdTopScreen(page));
    await open();
    // An import quotes the file's own cells, digits and all.
    const quotesAFile = screen.name.startsWith('import-');
    const faults = await languageFaults(app, open);
    expect.soft(faults.filter((fault) => !(quotesAFile && fault.includes('not in the digits')))).toEqual([]);
    expect(await accessibilityFaults(app)).toEqual([]);
  });
}

const WITH_MONTHS = [
  'history',
  'history-calendar',
  'history-year',
  'transaction-calendar',
  'trends',
  'reports',
];

// A change of calendar closes the open pages, so these cannot be switched in place.
for (const [language, calendar] of [
  ['fa', 'persian'],
  ['ne', 'bikram'],
  ['am', 'ethiopic'],
]) {
  test(`the screens that name months are whole in ${language}, in its calendar`, async ({ app, page }) => {
    test.slow();
    await allowSwitching(page);
    setBookCalendar(calendar);
    for (const name of WITH_MONTHS) {
      await visit(
        app,
        SCREENS.find((screen) => screen.name === name),
        { language, calendar },
      );
      await holdTopScreen(page);
      expect.soft(await faultsIn(app, app.settings), name).toEqual([]);
    }
  });
}

test.afterEach(() => setBookCalendar('gregorian'));
