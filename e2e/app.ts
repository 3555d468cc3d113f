import { test as base, expect, type BrowserContext } from '@playwright/test';
import { App } from './driver';
import { PHONE } from './phone';

export { expect };
export type { App } from './driver';
export { SAMPLE } from './sampleBook';

interface Fixtures {
  app: App;
  /** Another phone, with storage of its own. */
  otherPhone: App;
}

async function failOnPageErrors(context: BrowserContext, test: () => Promise<void>): Promise<void> {
  const errors: string[] = [];
  context.on('weberror', (event) => errors.push(event.error().stack ?? event.error().message));
  await test();
  expect(errors, 'errors that the app did not catch').toEqual([]);
}

export const test = base.extend<Fixtures>({
  context: ({ context }, use) => failOnPageErrors(context, () => use(context)),
  app: ({ page }, use) => use(new App(page)),
  otherPhone: async ({ browser, baseURL }, use) => {
    const context = await browser.newContext({ ...PHONE, baseURL });
    await failOnPageErrors(context, async () => use(new App(await context.newPage())));
    await context.close();
  },
});
