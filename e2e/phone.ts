import type { BrowserContextOptions, Page } from '@playwright/test';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
} satisfies BrowserContextOptions;

/** Stands in for the phone's text size setting, now and after each load. */
export async function setTextSize(page: Page, percent: number): Promise<void> {
  const resize = `document.documentElement.style.fontSize = '${percent}%'`;
  await page.addInitScript(`document.addEventListener('readystatechange', () => ${resize})`);
  await page.evaluate(resize);
}

/** Waits until fonts are in and the screen has stopped changing. */
export const settle = (page: Page): Promise<void> =>
  page.evaluate(async () => {
    for (let before = ''; before !== document.body.innerHTML;) {
      before = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(resolve, 150));
      await document.fonts.ready;
      const endless = (animation: Animation) => animation.effect?.getTiming().iterations === Infinity;
      await Promise.allSettled(document.getAnimations().map((one) => endless(one) || one.finished));
    }
  });
