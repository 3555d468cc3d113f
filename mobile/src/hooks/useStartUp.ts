import { useEffect, useState } from 'react';
import { loadFonts } from '#/platform/fonts/fonts';
import { keepStorage, restart } from '#/platform/host';
import { followClock } from '#/platform/today';
import { loadLock } from '#/stores/appLock';
import { fallBackToDeviceSettings, reloadSettings } from '#/stores/settings';

type StartUp = { state: 'opening' | 'open' } | { state: 'failed'; error: unknown; retry: () => void };

/** Opens the book. One that cannot be opened is left as it is: an empty one never takes its place. */
export function useStartUp(): StartUp {
  const [startUp, setStartUp] = useState<StartUp>({ state: 'opening' });

  useEffect(() => {
    async function open() {
      try {
        await Promise.all([reloadSettings(), loadLock(), loadFonts()]);
        keepStorage();
        setStartUp({ state: 'open' });
      } catch (error) {
        await fallBackToDeviceSettings();
        setStartUp({ state: 'failed', error, retry: () => restart(open) });
      }
    }
    void open();
    return followClock();
  }, []);

  return startUp;
}
