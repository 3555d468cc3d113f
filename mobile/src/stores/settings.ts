import { STARTING_SETTINGS, type Settings } from '@ledger/shared';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import type { Db } from '#/db/book';
import { readDeviceValues, readSettings, startBook, writeDeviceValues, writeSettings } from '#/db/settings';
import { applyLocale } from '#/i18n';
import { deviceDefaults, placeFrom } from '#/i18n/defaults';
import { currencyOfCountry } from '#/lib/countries';
import { bookCalendar, calendarOfCountry } from '#/lib/time/calendars';
import { readBook, refreshReads, writeBook } from './book';

const firstSettings = (): Settings => ({ ...deviceDefaults(getLocales()), ...STARTING_SETTINGS });

/** Only a new book takes it: one that has no such setting has always been Gregorian. */
function withCountrysCalendar(settings: Settings): Settings {
  const calendar = settings.calendar ?? calendarOfCountry(settings.country);
  return calendar ? { ...settings, calendar } : settings;
}

interface SettingsState {
  settings: Settings;
  /** Until onboarding has started the book, its settings live here alone. */
  started: boolean;
  /** What the user has chosen herself at onboarding. The rest follows it. */
  picked: Partial<Settings>;
  /** The country that she last chose herself. It is kept on the device, so a restored book may ask again. */
  confirmedCountry?: string | null;
}

export const settingsStore = create<SettingsState>(() => ({
  settings: firstSettings(),
  started: false,
  picked: {},
}));

export const useSettings = (): Settings => settingsStore((state) => state.settings);
export const currentSettings = (): Settings => settingsStore.getState().settings;

const trustedCountry = ({ settings: { country, defaultCurrency }, confirmedCountry }: SettingsState) =>
  country && (country === confirmedCountry || currencyOfCountry(country) === defaultCurrency)
    ? country
    : null;

/** The country that may complete a phone number: one that she chose, or whose currency the book is kept in. */
export const usePhoneCountry = (): string | null => settingsStore(trustedCountry);
export const currentPhoneCountry = (): string | null => trustedCountry(settingsStore.getState());

async function adopt(stored: Settings | null, confirmedCountry?: string | null): Promise<void> {
  const settings = stored ? { ...firstSettings(), ...stored } : withCountrysCalendar(firstSettings());
  const calendar = bookCalendar();
  await applyLocale(settings);
  // What was read since the setting was stored still had the old months.
  if (bookCalendar() !== calendar) refreshReads();
  settingsStore.setState({ settings, started: stored !== null, picked: {}, confirmedCountry });
}

/** For what must be said when the book cannot be read: in its language if that is known, or else the device's. */
export async function fallBackToDeviceSettings(language?: string): Promise<void> {
  await adopt(null);
  if (language) await changeSettings({ language });
}

/** At start, and after anything that replaces the book. */
export async function reloadSettings(): Promise<void> {
  const [stored, { confirmedCountry }] = await Promise.all([
    readBook(readSettings),
    readBook(readDeviceValues<Pick<SettingsState, 'confirmedCountry'>>),
  ]);
  await adopt(stored, confirmedCountry);
}

async function confirmCountry(db: Db, { country }: Partial<Settings>): Promise<void> {
  if (country) await writeDeviceValues(db, { confirmedCountry: country });
}

export async function changeSettings(changes: Partial<Settings>): Promise<void> {
  const state = settingsStore.getState();
  if (!state.started) {
    const [device, picked] = [firstSettings(), { ...state.picked, ...changes }];
    const settings = withCountrysCalendar({ ...device, ...picked, ...placeFrom(picked, device) });
    settingsStore.setState({ picked, settings });
    return applyLocale(currentSettings());
  }
  await writeBook(async (db) => {
    await writeSettings(db, changes);
    await confirmCountry(db, changes);
  });
  await reloadSettings();
}

export async function finishOnboarding(): Promise<void> {
  const { settings, picked } = settingsStore.getState();
  await writeBook(async (db) => {
    await startBook(db, settings);
    await confirmCountry(db, picked);
  });
  await reloadSettings();
}
