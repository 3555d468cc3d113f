import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { msUntilTomorrow, today } from '#/lib/time/clock';
import type { Day } from '#/lib/time/days';
import { followZone } from '#/lib/time/zone';

const todayStore = create(today);

/** Today, which changes at midnight. */
export const useToday = (): Day => todayStore();

const LONGEST_WAIT = 60_000;

/** Keeps `useToday` true until the returned function is called. */
export function followClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  // Timers sleep with the phone and miss a change of clock or zone, so look often, and on every return.
  function look() {
    clearTimeout(timer);
    followZone(getCalendars()[0].timeZone);
    todayStore.setState(today());
    timer = setTimeout(look, Math.min(msUntilTomorrow(), LONGEST_WAIT));
  }
  look();
  const subscription = AppState.addEventListener('change', look);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}
