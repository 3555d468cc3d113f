import { expect, test } from '../app';
import { localeFor } from '../locale';
import { SCREENS, visit } from '../screens';
import { layoutFaults, wordingFaults } from './faults';
import { measureTexts } from './measure';
import { allowSwitching, holdTopScreen, showIn } from './switch';

test('the language walk notices each kind of fault, and passes sound text', async ({ app, page }) => {
  await page.setContent(`<style>div { width: 90px; font: 16px/20px monospace }</style>
    <div>sound text that wraps ১২৩ R-25</div>
    <div><div style="width: 200px">wide</div></div>
    <div style="height: 20px"><div>much too tall</div></div>
    <div style="overflow: hidden; white-space: nowrap; text-overflow: ellipsis">one long line</div>
    <div style="overflow: hidden; height: 20px">only one line</div>
    <div style="overflow-wrap: anywhere">Einstellungen</div>
    <div style="overflow-wrap: anywhere">残高はまだありません ขายเชื่อให้ลูกค้าวันนี้</div>
    <div style="overflow-wrap: anywhere; width: 30px">ธนาคาร</div>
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
    '"ธนาคาร" breaks inside "ธนาคาร"',
    '"tab.home" holds a raw key',
    '"{count}" holds an unfilled value',
    '"a long hint" is cut off at "a long hint"',
    '"১2" is not in the digits ০১২৩৪৫৬৭৮৯',
  ]);
});

test('a switch in place lays a screen and its dialog out as opening them in that language does', async ({
  app,
  page,
}) => {
  const screen = SCREENS.find(({ name }) => name === 'transaction-delete');
  const laidOut = () =>
    page
      .locator('div[dir]:visible')
      .evaluateAll((texts) =>
        texts
          .filter((text) => !text.children.length)
          .map((text) => [
            text.textContent,
            text.getBoundingClientRect().left,
            text.clientWidth,
            text.clientHeight,
          ]),
      );
  await allowSwitching(page);
  await visit(app, screen);
  await holdTopScreen(page);
  await showIn(page, { ...app.settings, language: 'ar' }, 100);
  const switched = await laidOut();

  await visit(app, screen, { language: 'ar' });
  expect(switched.length).toBeGreaterThan(10);
  expect(switched).toEqual(await laidOut());
});
