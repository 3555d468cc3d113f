import { useEffect, useState } from 'react';
import { readEssentials } from '#/db/backup/essentials';
import { restoreMayHelp } from '#/db/failures';
import { loadFonts } from '#/platform/fonts/fonts';
import { keepStorage, restart } from '#/platform/host';
import { followClock } from '#/platform/today';
import { loadLock } from '#/stores/appLock';
import { healthStore, HEALTHY, shelf } from '#/stores/book';
import { fallBackToDeviceSettings, reloadSettings } from '#/stores/settings';

type StartUp = { state: 'opening' | 'open' } | { state: 'failed'; error: unknown; retry: () => void };

/** Opens the book. One that cannot be opened is left as it is: an empty one never takes its place. */
export function useStartUp(): StartUp {
  const [startUp, setStartUp] = useState<StartUp>({ state: 'opening' });

  useEffect(() => {
    async function open() {
      const lock = loadLock();
      try {
        await Promise.all([reloadSettings(), lock, loadFonts()]);
        keepStorage();
        healthStore.setState(HEALTHY);
        setStartUp({ state: 'open' });
      } catch (error) {
        await Promise.all([lock, fallBackToDeviceSettings((await readEssentials(shelf.storage)).language)]);
        const unopened = { error, retry: () => restart(open) };
        if (!restoreMayHelp(error)) return setStartUp({ state: 'failed', ...unopened });
        healthStore.setState({ recovering: true, unopened });
        setStartUp({ state: 'open' });
      }
    }
    void open();
    return followClock();
  }, []);

  return startUp;
}
