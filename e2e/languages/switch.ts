import type { Page } from '@playwright/test';
import type { Locale, LocaleSettings } from '#/i18n/locale';

type Call = (...parameters: unknown[]) => unknown;
type Props = Record<string, unknown>;

declare global {
  /** What `reachIntoApp` finds and adds. */
  var inApp: typeof import('#/i18n') & { listening: boolean; reworded: (text: unknown) => string };
}

/**
 * Watches Metro define its modules, and keeps what the app's i18n exports. A dialog, a toast or an error keeps the
 * words that it opened with, so this also notes how each text was made, and has `Text` make it anew.
 */
function reachIntoApp(): void {
  const made = new Map<unknown, { by: keyof Locale; from: unknown[] }>();
  function remade(value: unknown): unknown {
    if (value?.constructor === Object)
      return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, remade(part)]));
    const { by, from = [] } = made.get(value) ?? {};
    return by ? (inApp.currentLocale()[by] as Call)(...from.map(remade)) : value;
  }
  // Only messages: a figure that ignores the language is a fault.
  const reworded = (text: unknown) => (!inApp.listening && made.get(text)?.by === 't' ? remade(text) : text);
  Object.assign(window, { inApp: { reworded, listening: true } });

  function noting(locale: Props): Props {
    for (const by of ['t', 'money', 'quantity', 'number', 'day', 'moment'] as const) {
      const make = locale[by] as Call;
      locale[by] = (...from: unknown[]) => {
        const text = make(...from);
        if (inApp.listening && !made.has(text) && !JSON.stringify(from).includes(JSON.stringify(text)))
          made.set(text, { by, from });
        return text;
      };
    }
    return locale;
  }

  function adapt(module: { exports: Props }) {
    const { exports } = module;
    if (!(exports instanceof Object)) return;
    if ('applyLocale' in exports) Object.setPrototypeOf(inApp, exports);
    if ('createLocale' in exports) {
      const create = exports.createLocale as Call;
      module.exports = { ...exports, createLocale: (...from: unknown[]) => noting(create(...from) as Props) };
    }
    if (Object.keys(exports).join() === 'Text') {
      const memo = exports.Text as { type: (props: Props) => unknown };
      const draw = memo.type;
      memo.type = (props) => draw({ ...props, children: reworded(props.children) });
    }
  }

  let define: Call;
  const watching =
    (factory: Call): Call =>
    (...parameters) => {
      factory(...parameters);
      adapt(parameters[4] as { exports: Props });
    };
  Object.defineProperty(window, '__d', {
    set: (metros) => (define = metros),
    get:
      () =>
      (factory: Call, ...rest: unknown[]) =>
        define(watching(factory), ...rest),
  });
}

/** From the next load on, `showIn` works on any screen. */
export const allowSwitching = (page: Page): Promise<unknown> => page.addInitScript(reachIntoApp);

/**
 * Does what choosing a language in Settings does, without leaving the screen, and waits for the layout. Going to
 * each screen once, and not once in each language, is what keeps the walk within minutes.
 */
export const showIn = (page: Page, settings: LocaleSettings, textSize: number): Promise<void> =>
  page.evaluate(
    async ([chosen, percent]) => {
      let changed = true;
      const watcher = new MutationObserver(() => (changed = true));
      watcher.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      inApp.listening = false;
      document.documentElement.style.fontSize = `${percent}%`;
      await inApp.applyLocale(chosen);
      // A script's font comes late, and lists measure after that.
      while (changed) {
        await new Promise(requestAnimationFrame);
        changed = false;
        await new Promise((idle) => requestIdleCallback(idle, { timeout: 200 }));
        changed ||= document.fonts.status !== 'loaded';
        await document.fonts.ready;
      }
      watcher.disconnect();
    },
    [settings, textSize] as const,
  );

interface Fiber {
  child?: Fiber;
  sibling?: Fiber;
  stateNode?: { render?: () => null; forceUpdate: () => void; constructor: object };
}

/** Stops the timers, so that a toast stays, and empties the screens beneath the top one, which are most of the work. */
export const holdTopScreen = (page: Page): Promise<void> =>
  page.evaluate(() => {
    for (let timer = window.setTimeout(() => {}); timer > 0; timer--) clearTimeout(timer);

    function empty(fiber?: Fiber): void {
      for (; fiber; fiber = fiber.sibling) {
        const guard = fiber.stateNode;
        if (!guard || !('getDerivedStateFromError' in guard.constructor)) empty(fiber.child);
        else Object.assign(guard, { render: () => null }).forceUpdate();
      }
    }
    for (const covered of document.querySelectorAll('#root [aria-hidden="true"]')) {
      empty(Object.entries(covered).find(([name]) => name.startsWith('__reactFiber'))?.[1].child);
    }
  });
