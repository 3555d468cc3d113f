import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type LaunchOptions,
} from '@playwright/test';
import { chromiumOptions } from '../scripts/chromium';
import { webBuild } from '../scripts/webBuild';
import { startLocal } from '../server/src/local';
import { App } from './driver';
import { PHONE } from './phone';

type NewApp = (options?: BrowserContextOptions & LaunchOptions) => Promise<App>;

/** Serves the app to a script. Each `newApp` is another phone. */
export async function withBrowser(
  work: (newApp: NewApp) => Promise<void>,
  webDir = webBuild(),
): Promise<void> {
  const server = await startLocal({ port: 0, webDir });
  const phones: BrowserContext[] = [];
  try {
    await work(async (options) => {
      // A temporary profile on disk. A private window keeps its files in memory, where large writes crawl.
      const settings = { ...chromiumOptions(), ...PHONE, baseURL: server.url, ...options };
      const phone = await chromium.launchPersistentContext('', settings);
      phones.push(phone);
      // tsx wraps named functions in this helper, those that are sent to the page included.
      await phone.addInitScript('globalThis.__name = (value) => value');
      return new App(await phone.newPage());
    });
  } finally {
    for (const phone of phones) await phone.close();
    await server.close();
  }
}
