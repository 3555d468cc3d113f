import { chromium, type BrowserContextOptions } from '@playwright/test';
import { chromiumOptions } from '../scripts/chromium';
import { webBuild } from '../scripts/webBuild';
import { startLocal } from '../server/src/local';
import { App } from './driver';
import { PHONE } from './phone';

type NewApp = (options?: BrowserContextOptions) => Promise<App>;

/** Serves the app and opens a browser for a script. Each `newApp` is another phone. */
export async function withBrowser(work: (newApp: NewApp) => Promise<void>): Promise<void> {
  const server = await startLocal({ port: 0, webDir: webBuild() });
  const browser = await chromium.launch(chromiumOptions());
  try {
    await work(async (options) => {
      const context = await browser.newContext({ ...PHONE, baseURL: server.url, ...options });
      // tsx wraps named functions in this helper, those that are sent to the page included.
      await context.addInitScript('globalThis.__name = (value) => value');
      return new App(await context.newPage());
    });
  } finally {
    await browser.close();
    await server.close();
  }
}
