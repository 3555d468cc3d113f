import type { Page } from '@playwright/test';

const TARGET = 48;
/** Seven days must fit the narrowest phone. */
const NARROW_DAY = { below: 336, width: 45 };

/** Controls that are too small for a thumb. */
export const smallTargets = (page: Page): Promise<string[]> =>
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
