import axe from 'axe-core';
import { expect, test } from './app';
import { measureTexts } from './languages/measure';
import { setTextSize, settle } from './phone';
import { SCREENS, visit } from './screens';
import { smallTargets } from './smallTargets';

async function seriousViolations(page) {
  // A report's preview is a frame in which no script runs.
  const { violations } = await page.evaluate(() =>
    window.axe.run({ iframes: false, resultTypes: ['violations'] }),
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`.replace(/\s+/g, ' ')),
    );
}

// Tall enough for a whole screen: axe skips what is scrolled away, and misreads a row that the edge cuts.
test.use({ viewport: { width: 390, height: 2000 } });

for (const screen of SCREENS) {
  test(`${screen.name} is accessible in light, in dark and with text at 200%`, async ({ app, page }) => {
    await visit(app, screen);
    await page.evaluate(axe.source);
    expect.soft(await smallTargets(page), 'targets under 48 dp').toEqual([]);

    for (const colorScheme of ['light', 'dark']) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      expect.soft(await seriousViolations(page), `axe in ${colorScheme}`).toEqual([]);
    }

    await page.setViewportSize({ width: 320, height: 640 });
    await setTextSize(page, 200);
    await settle(page);
    expect.soft(await smallTargets(page), 'targets under 48 dp at 320 px').toEqual([]);
    const overflowing = (await measureTexts(page)).filter(({ overflows }) => overflows);
    expect.soft(overflowing, 'text that overflows at 200%').toEqual([]);
  });
}
