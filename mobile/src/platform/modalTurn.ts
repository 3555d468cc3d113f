import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const DISMISSAL_MS = 100;
let lastDismissal: Promise<unknown> = Promise.resolve();

/** Whether a modal may show yet. iOS can refuse one while another is leaving, and is never asked again. */
export function useModalTurn(): boolean {
  const [mayShow, setMayShow] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    void lastDismissal.then(() => setMayShow(true));
    return () => {
      lastDismissal = new Promise((resolve) => setTimeout(resolve, DISMISSAL_MS));
    };
  }, []);
  return mayShow;
}
