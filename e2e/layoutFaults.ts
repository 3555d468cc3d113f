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
      const texts = [...element.childNodes].filter((node) => node instanceof Text);
      if (texts.length === 0 || getComputedStyle(element).textOverflow === 'ellipsis') return [];

      let slides = false;
      for (let outer = element.parentElement; outer; outer = outer.parentElement) {
        slides ||= outer.scrollWidth > outer.clientWidth && getComputedStyle(outer).overflowX === 'auto';
      }
      const control = element.closest('button, a, [tabindex="0"]')?.getBoundingClientRect();
      const bounds = [control, !slides && { left: 0, right: innerWidth }].filter((box) => !!box);

      // Word by word, since the space that ends a line hangs outside it, unseen.
      const words = texts.flatMap((text) =>
        [...text.data.matchAll(/\S+/g)].map(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(text, index);
          range.setEnd(text, index + word.length);
          return range.getBoundingClientRect();
        }),
      );
      const fits = words.every(({ left, right }) =>
        bounds.every((box) => left >= box.left - 1 && right <= box.right + 1),
      );
      return fits ? [] : element.textContent;
    }),
  );
