import type { AppStateStatus } from 'react-native';
import { create } from 'zustand';
import { readEssentials } from '#/db/backup/essentials';
import { readDeviceValues, writeDeviceValues } from '#/db/settings';
import { currentLocale } from '#/i18n';
import { Refusal } from '#/lib/refusal';
import { now } from '#/lib/time/clock';
import { askForOwner, canLock } from '#/platform/screenLock';
import { shelf } from './book';

const GRACE_MS = 60_000;

interface AppLock {
  enabled: boolean;
  /** `away` hides the book from the app switcher, and needs no unlocking after a short absence. */
  status: 'open' | 'away' | 'locked';
  leftAt: number | null;
}

const OPEN = { status: 'open', leftAt: null } as const;

export const lockStore = create<AppLock>(() => ({ enabled: false, ...OPEN }));

export const useLockStatus = (): AppLock['status'] => lockStore((lock) => lock.status);

/** At start, before anything of the book is drawn. Damage to the book never opens the lock. */
export async function loadLock(): Promise<void> {
  const [stored, beside] = await Promise.all([
    shelf.read(readDeviceValues<{ appLock: boolean }>).catch(() => null),
    readEssentials(shelf.storage),
  ]);
  const appLock = stored?.appLock ?? beside.appLock ?? (canLock && stored === null);
  lockStore.setState({ enabled: appLock, status: appLock ? 'locked' : 'open', leftAt: null });
}

export function followAppState(appState: AppStateStatus): void {
  const { enabled, status, leftAt } = lockStore.getState();
  if (!enabled || status === 'locked') return;
  if (appState !== 'active') return lockStore.setState({ status: 'away', leftAt: leftAt ?? now() });
  const absence = leftAt === null ? 0 : now() - leftAt;
  // Less than nothing means that the clock was set back.
  lockStore.setState(absence < 0 || absence >= GRACE_MS ? { status: 'locked', leftAt: null } : OPEN);
}

/** A phone whose screen lock was removed can prove nobody. Only its owner could remove it, so the book opens. */
export async function unlock(): Promise<void> {
  if ((await askForOwner(currentLocale().t('lock.locked'))) !== 'refused') lockStore.setState(OPEN);
}

/** Asks first, so that the lock is never turned on by someone who cannot open it. */
export async function setLockEnabled(enabled: boolean): Promise<void> {
  const answer = await askForOwner(currentLocale().t('lock.title'));
  if (answer === 'refused') return;
  if (enabled && answer === 'noScreenLock') throw new Refusal('lock.needsScreenLock');
  await shelf.write(writeDeviceValues, { appLock: enabled });
  lockStore.setState({ enabled, ...OPEN });
}
