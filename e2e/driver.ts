import type { Settings } from '@ledger/shared';
import type { Locator, Page } from '@playwright/test';
import path from 'node:path';
import type { Db } from '#/db/book';
import type { Locale } from '#/i18n/locale';
import type { MessageKey, MessageValues } from '#/i18n/messages';
import { TEST_SETTINGS } from '#testing/sqlite';
import { inScratchFolder } from '../scripts/scratch';
import { installBookFile, writeBookFile } from './bookFile';
import { localeFor } from './locale';
import { addSampleRecords } from './sampleBook';

const TABS = {
  home: 'tab.home',
  ledger: 'tab.ledger',
  stock: 'tab.stock',
  projects: 'tab.projects',
  more: 'tab.more',
} as const;

const TAPPED_ROLES = ['radio', 'checkbox', 'switch', 'link'] as const;

/**
 * Runs in the page. A test clicks faster than a person can, and the app would take two clicks in one place for a
 * double tap. So each click is stamped a second after the last, and only that of a real double click sooner.
 */
function stampClicksAsAPerson(): void {
  let time = 0;
  // On the document, so that the benchmark, which listens on the window, sees the true time.
  document.addEventListener(
    'click',
    (click) => {
      if (click.detail === 0) return;
      time += click.detail > 1 ? 200 : 1000;
      Object.defineProperty(click, 'timeStamp', { value: time, configurable: true });
    },
    true,
  );
}

/** Uses the app as a person does: it finds controls by their role and by their label in the book's language. */
export class App {
  /** Prints as the app does. A test that changes a setting through the screen calls `expectSettings`. */
  locale: Locale = localeFor(TEST_SETTINGS);
  settings: Settings = TEST_SETTINGS;

  private paced?: Promise<unknown>;

  constructor(readonly page: Page) {}

  t = (key: MessageKey, values?: MessageValues): string => this.locale.t(key, values);

  /** Hundredths, in the book's default currency unless another is given. */
  money = (
    amount: number,
    currency = this.settings.defaultCurrency,
    options?: { signed?: boolean },
  ): string => this.locale.money(amount, currency, options);

  expectSettings(changes: Partial<Settings>): void {
    this.settings = { ...this.settings, ...changes };
    this.locale = localeFor(this.settings);
  }

  /** Opens Home in a book that is past onboarding. `fill` adds records with the app's own queries. */
  async start<Result = undefined>(
    settings: Partial<Settings> = {},
    fill?: (db: Db) => Promise<Result>,
  ): Promise<Result> {
    this.expectSettings(settings);
    return inScratchFolder(async (folder) => {
      const file = path.join(folder, 'book.db');
      const result = await writeBookFile(file, this.settings, async (db) => fill?.(db));
      await this.startFromFile(file);
      return result as Result;
    });
  }

  startWithSample(settings: Partial<Settings> = {}): Promise<void> {
    return this.start(settings, (db) => addSampleRecords(db, this.settings.defaultCurrency));
  }

  private async putBook(file: string | null): Promise<void> {
    await (this.paced ??= this.page.addInitScript(stampClicksAsAPerson));
    await installBookFile(this.page, file);
  }

  async startFromFile(file: string): Promise<void> {
    await this.putBook(file);
    await this.reload();
  }

  /** Opens a fresh install, at its first screen. */
  async install(): Promise<void> {
    await this.putBook(null);
    await this.page.goto('/');
  }

  /** Opens a fresh install and goes through onboarding, keeping what it took from the device. */
  async onboard(): Promise<void> {
    await this.install();
    await this.tap('onboarding.continue');
    await this.tab('home').waitFor();
  }

  /** Closes the app and opens it again, on Home. */
  async reload(): Promise<void> {
    await this.page.goto('/');
    await this.tab('home').waitFor();
  }

  /** Screens beneath the top one are hidden from assistive technology, and so from these locators. */
  control(role: Parameters<Page['getByRole']>[0], key: MessageKey, values?: MessageValues): Locator {
    return this.page.getByRole(role, { name: this.t(key, values), exact: true });
  }

  /** Of several with one label, the last: a dialog's button, or the Save above the keyboard. */
  button(key: MessageKey, values?: MessageValues): Locator {
    return TAPPED_ROLES.reduce(
      (found, role) => found.or(this.control(role, key, values)),
      this.control('button', key, values),
    ).last();
  }

  field(key: MessageKey, values?: MessageValues): Locator {
    return this.control('textbox', key, values).or(this.control('searchbox', key, values));
  }

  heading(key: MessageKey, values?: MessageValues): Locator {
    return this.control('heading', key, values);
  }

  /** A list's row, or any button, whose label holds this text. */
  row(text: string | RegExp): Locator {
    return this.page.getByRole('button', { name: text });
  }

  /** Exactly this text, on the top screen. */
  text(text: string | RegExp): Locator {
    const onTop = this.page.locator(':visible:not([aria-hidden="true"] *)');
    return this.page.getByText(text, { exact: true }).and(onTop);
  }

  message(key: MessageKey, values?: MessageValues): Locator {
    return this.text(this.t(key, values));
  }

  tab(name: keyof typeof TABS): Locator {
    return this.control('tab', TABS[name]);
  }

  tap(key: MessageKey, values?: MessageValues): Promise<void> {
    return this.button(key, values).click();
  }

  /** Opens a tab, then taps each label in turn. */
  async go(tab: keyof typeof TABS, ...keys: MessageKey[]): Promise<void> {
    await this.tab(tab).click();
    for (const key of keys) await this.tap(key);
  }

  type(key: MessageKey, text: string): Promise<void> {
    return this.field(key).fill(text);
  }

  /** Chooses in the platform's picker, by an option's value or its label. */
  async choose(key: MessageKey, option: string): Promise<void> {
    await this.control('combobox', key).selectOption(option);
  }
}
