import { openBook } from '#/db/book';
import { applyLocale, loadLocale } from '#/i18n';
import { storage } from '#/platform/storage';
import { refreshReads, sampleStore } from '#/stores/book';
import { withProgress } from '#/stores/job';
import { reloadSettings, settingsStore } from '#/stores/settings';

/** What she had chosen on the first screen, which is not stored anywhere yet. */
let chosen = settingsStore.getState();

/** The sample lives in memory alone, so no file of it can be backed up or left behind. */
export async function enterSample(): Promise<void> {
  chosen = settingsStore.getState();
  const { settings } = chosen;
  const book = await withProgress('sample.preparing', async (progress) => {
    const [{ fillSample }, locale] = await Promise.all([import('./fill'), loadLocale(settings)]);
    const opened = await openBook(await storage.connect(':memory:'));
    await opened.write(fillSample, settings, locale, progress).catch(async (error: unknown) => {
      await opened.close();
      throw error;
    });
    return opened;
  });
  sampleStore.setState({ book });
  refreshReads();
  await reloadSettings();
}

export async function leaveSample(): Promise<void> {
  const { book } = sampleStore.getState();
  if (!book) return;
  sampleStore.setState({ book: null, leaving: true });
  try {
    // Closing waits for whatever was still being read, so nothing of the sample arrives after her settings.
    await book.close().catch(() => undefined);
    await applyLocale(chosen.settings);
  } finally {
    settingsStore.setState(chosen, true);
    refreshReads();
    sampleStore.setState({ leaving: false });
  }
}
