import { useEffect, useState, type ReactNode } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { LockContext } from '#/kit/overlays/Sheet';
import { AboveEverything, hideFromRecents } from '#/platform/screenLock';
import { followAppState, lockStore, useLockStatus } from '#/stores/appLock';
import { LockScreen } from './LockScreen';

/** Keeps the app out of sight until the phone's owner has unlocked it. */
export function LockGate({ children }: { children: ReactNode }) {
  const status = useLockStatus();
  const enabled = lockStore((lock) => lock.enabled);
  const hidden = status !== 'open';
  // Once entered, the app stays mounted behind the lock, so a half-filled form is still there.
  const [entered, setEntered] = useState(!hidden);
  if (!entered && !hidden) setEntered(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', followAppState);
    return () => subscription.remove();
  }, []);

  // It fails only while the app has no window, so it is asked for again on each return.
  useEffect(() => void hideFromRecents(enabled).catch(() => {}), [enabled, hidden]);

  return (
    <>
      <View aria-hidden={hidden} collapsable={false} style={[styles.app, hidden && styles.hidden]}>
        <LockContext value={status}>{entered && children}</LockContext>
      </View>
      {hidden && (
        <AboveEverything>
          <LockScreen locked={status === 'locked'} />
        </AboveEverything>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
