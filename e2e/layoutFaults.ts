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

/** Text that runs off the screen's side or out of its control. Text that slides or ends in an ellipsis may. */
export const overflowingText = (page: Page): Promise<string[]> =>
  page.locator('[dir]:visible:not([aria-hidden="true"] *)').evaluateAll((elements) =>
    elements.flatMap((element) => {
      const { textOverflow } = getComputedStyle(element);
      if (![...element.childNodes].some((node) => node instanceof Text) || textOverflow === 'ellipsis')
        return [];

      const range = document.createRange();
      range.selectNodeContents(element);
      const text = range.getBoundingClientRect();
      let slides = false;
      for (let outer = element.parentElement; outer; outer = outer.parentElement) {
        slides ||= outer.scrollWidth > outer.clientWidth && getComputedStyle(outer).overflowX === 'auto';
      }
      const control = element.closest('button, a, [tabindex="0"]')?.getBoundingClientRect();
      const offScreen = !slides && (text.left < -1 || text.right > innerWidth + 1);
      const offControl = control && (text.left < control.left - 1 || text.right > control.right + 1);
      return offScreen || offControl ? element.textContent : [];
    }),
  );
