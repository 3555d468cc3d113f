import type { Settings } from '@ledger/shared';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { readSettings, startBook, writeSettings } from '#/db/settings';
import { applyLocale } from '#/i18n';
import { deviceDefaults } from '#/i18n/defaults';
import { readBook, writeBook } from './book';

const firstSettings = (): Settings => ({
  ...deviceDefaults(getLocales()),
  dateFormat: 'language',
  digits: null,
  weekStart: null,
  theme: 'system',
  businessName: '',
  businessPhone: '',
  businessAddress: '',
});

/** Until onboarding has `started` the book, its settings live here alone. */
export const settingsStore = create(() => ({ settings: firstSettings(), started: false }));

export const useSettings = (): Settings => settingsStore((state) => state.settings);
export const currentSettings = (): Settings => settingsStore.getState().settings;

async function adopt(stored: Settings | null, unsaved: Settings): Promise<void> {
  const settings = { ...unsaved, ...stored };
  await applyLocale(settings);
  settingsStore.setState({ settings, started: stored !== null });
}

/** The device's own language, for what must be said when the book cannot be read. */
export const fallBackToDeviceSettings = (): Promise<void> => adopt(null, firstSettings());

/** At start, and after anything that replaces the book. */
export async function reloadSettings(): Promise<void> {
  await adopt(await readBook(readSettings), firstSettings());
}

export async function changeSettings(changes: Partial<Settings>): Promise<void> {
  const { settings, started } = settingsStore.getState();
  if (!started) {
    settingsStore.setState({ settings: { ...settings, ...changes } });
    return applyLocale(currentSettings());
  }
  await writeBook(writeSettings, changes);
  await reloadSettings();
}

export async function finishOnboarding(): Promise<void> {
  await writeBook(startBook, currentSettings());
  await reloadSettings();
}
