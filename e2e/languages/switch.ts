import type { Page } from '@playwright/test';
import type { LocaleSettings } from '#/i18n/locale';
import type { Messages } from '#/i18n/translate';

type Factory = (...parameters: unknown[]) => void;
type I18n = typeof import('#/i18n') & typeof import('#/i18n/languages');

declare const i18n: I18n;

/** Watches Metro define its modules, and keeps what the app's i18n exports. */
function exposeI18n(): void {
  const found = {};
  Object.assign(window, { i18n: found });
  let define: (factory: Factory, ...rest: unknown[]) => void;
  const watching =
    (factory: Factory): Factory =>
    (...parameters) => {
      factory(...parameters);
      const { exports } = parameters[4] as { exports: unknown };
      if (!(exports instanceof Object)) return;
      for (const name of ['applyLocale', 'LANGUAGES'].filter((wanted) => wanted in exports)) {
        Object.defineProperty(found, name, { get: () => Reflect.get(exports, name), configurable: true });
      }
    };
  Object.defineProperty(window, '__d', {
    set: (metros) => (define = metros),
    get:
      () =>
      (factory: Factory, ...rest: unknown[]) =>
        define(watching(factory), ...rest),
  });
}

/** From the next load on, `switchLanguage` works on any screen. */
export const allowSwitching = (page: Page): Promise<unknown> => page.addInitScript(exposeI18n);

/**
 * Does what choosing a language in Settings does, without leaving the screen. Going to each screen once, and
 * not once in each language, is what keeps the walk within minutes.
 */
export async function switchLanguage(page: Page, settings: LocaleSettings): Promise<void> {
  await page.evaluate((chosen) => i18n.applyLocale(chosen), settings);
}

/** Sets the text size, and waits for the layout: a script's font comes late, and lists measure after that. */
export const layOutAt = (page: Page, percent: number): Promise<void> =>
  page.evaluate(async (size) => {
    document.documentElement.style.fontSize = `${size}%`;
    for (let before = ''; before !== document.body.innerHTML || document.fonts.status !== 'loaded';) {
      before = document.body.innerHTML;
      await document.fonts.ready;
      for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
    }
  }, percent);

export const englishMessages = (page: Page): Promise<Messages> =>
  page.evaluate(async () => (await i18n.LANGUAGES[0].messages()).default);
