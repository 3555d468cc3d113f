import type { Page } from '@playwright/test';
import axe from 'axe-core';
import type { App } from './driver';
import { showIn } from './languages/switch';

const TARGET = 48;
/** Seven days must fit the narrowest phone. */
const NARROW_DAY = { below: 336, width: 45 };

/** Controls that are too small for a thumb. */
const smallTargets = (page: Page): Promise<string[]> =>
  page
    .locator(
      ':is(button, a, input, textarea, select, [tabindex="0"][role]):visible:not([aria-hidden="true"] *)',
    )
    .evaluateAll(
      (controls, [target, narrowDay]) =>
        controls.flatMap((control) => {
          const { width, height } = control.getBoundingClientRect();
          const squeezed = innerWidth < narrowDay.below && control.dataset.testid === 'calendar-day';
          const leastWidth = squeezed ? narrowDay.width : target;
          if (Math.round(width) >= leastWidth && Math.round(height) >= target) return [];
          return `${control.ariaLabel ?? control.textContent} is ${Math.round(width)}×${Math.round(height)}`;
        }),
      [TARGET, NARROW_DAY] as const,
    );

/** With `runOnly`, by those rules alone. */
const seriousViolations = (page: Page, runOnly?: string[]): Promise<string[]> =>
  page.evaluate(async (rules) => {
    const { run } = (window as unknown as { axe: typeof axe }).axe;
    // A report's preview is a frame in which no script runs.
    const { violations } = await run({ iframes: false, resultTypes: ['violations'], runOnly: rules });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html}`.replace(/\s+/g, ' ')),
      );
  }, runOnly);

const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** What is wrong with the open screen, which starts 320 px wide: its targets, and axe in light and in dark. */
export async function accessibilityFaults({ page, settings }: App): Promise<string[]> {
  const faults: string[] = [];
  const note = (where: string, found: string[]) => faults.push(...found.map((fault) => `${where}: ${fault}`));

  await showIn(page, settings, 200);
  note('at 320 px and 200%', await smallTargets(page));

  // Tall enough for a whole screen: axe skips what is scrolled away, and misreads a row that the edge cuts.
  await page.setViewportSize({ width: 390, height: 2000 });
  await showIn(page, settings, 100);
  note('at 390 px', await smallTargets(page));

  await page.evaluate(axe.source);
  note('in light', await seriousViolations(page));
  await page.emulateMedia({ colorScheme: 'dark' });
  await showIn(page, settings, 100);
  note('in dark', await seriousViolations(page, COLOUR_RULES));
  return faults;
}
