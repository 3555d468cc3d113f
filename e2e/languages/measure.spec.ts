import { expect, test } from '../app';
import { localeFor } from '../locale';
import { layoutFaults, wordingFaults } from './faults';
import { measureTexts } from './measure';

test('the language walk notices each kind of fault, and passes sound text', async ({ app, page }) => {
  await page.setContent(`<style>div { width: 90px; font: 16px/20px monospace }</style>
    <div>sound text that wraps ১২৩ R-25</div>
    <div><div style="width: 200px">wide</div></div>
    <div style="height: 20px"><div>much too tall</div></div>
    <div style="overflow: hidden; white-space: nowrap; text-overflow: ellipsis">one long line</div>
    <div style="overflow: hidden; height: 20px">only one line</div>
    <div style="overflow-wrap: anywhere">Einstellungen</div>
    <input style="width: 40px" placeholder="a long hint">
    <div>tab.home</div> <div>{count}</div> <button aria-label="১2"></button>`);
  const bengali = localeFor({ ...app.settings, language: 'bn' });
  const faults = (await measureTexts(page)).flatMap((shown) => [
    ...layoutFaults(shown, false),
    ...wordingFaults(shown, bengali, { 'tab.home': 'Home' }),
  ]);
  expect(faults).toEqual([
    '"wide" overflows',
    '"much too tall" overflows',
    '"one long line" is cut off at "line"',
    '"only one line" is cut off at "line"',
    '"Einstellungen" breaks inside "Einstellungen"',
    '"tab.home" holds a raw key',
    '"{count}" holds an unfilled value',
    '"a long hint" is cut off at "a long hint"',
    '"১2" is not in the digits ০১২৩৪৫৬৭৮৯',
  ]);
});
